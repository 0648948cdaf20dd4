import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';

import { AppText, Icon, Touchable } from '@/components/ui';
import { formatDate, useLanguage } from '@/i18n';
import {
  buildFieldFrame,
  defineThemedStyles,
  MIN_TOUCH_TARGET,
  SPACING,
  useDesignTokens,
  useThemedStyles,
} from '@/theme';

import type { DatePickerProps } from '../../datePicker';

export function DatePicker({
  value,
  onChange,
  accessibilityLabel,
  isInvalid,
}: DatePickerProps): ReactElement {
  const { scheme, colors } = useDesignTokens();
  const styles = useThemedStyles(themedStyles);
  const language = useLanguage();
  const fieldStyle = [styles.field, isInvalid && styles.invalidField];
  const pickerProps = {
    mode: 'date',
    // dayjs parses a date as local midnight, whereas `new Date` parses it as UTC.
    value: dayjs(value).toDate(),
    onValueChange: (_event: unknown, date: Date): void =>
      onChange(dayjs(date).format('YYYY-MM-DD')),
  } as const;

  if (Platform.OS === 'android') {
    const dateText = formatDate(value, language);
    return (
      <Touchable
        aria-label={`${accessibilityLabel}, ${dateText}`}
        style={fieldStyle}
        onPress={() => DateTimePickerAndroid.open(pickerProps)}
      >
        <Icon name="calendar-outline" color="secondaryText" />
        <AppText style={styles.dateText}>{dateText}</AppText>
      </Touchable>
    );
  }
  return (
    <View style={fieldStyle}>
      <Icon name="calendar-outline" color="secondaryText" />
      <DateTimePicker
        {...pickerProps}
        accessibilityLabel={accessibilityLabel}
        display="compact"
        locale={language}
        themeVariant={scheme}
        accentColor={colors.actionText}
      />
    </View>
  );
}

const themedStyles = defineThemedStyles(({ colors }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_TARGET,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    ...buildFieldFrame(colors),
  },
  invalidField: { borderColor: colors.error },
  dateText: { flex: 1 },
}));
