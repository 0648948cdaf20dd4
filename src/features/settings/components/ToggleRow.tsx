import type { ReactElement } from 'react';
import { Platform, Pressable, Switch, View } from 'react-native';

import { FieldError, useAsyncAction } from '@/components/ui';
import { useAppServices } from '@/context';
import { COMMON_STRINGS, useLanguage } from '@/i18n';
import { usePreference } from '@/preferences';
import { MIN_TOUCH_TARGET, useDesignTokens, useThemedStyles } from '@/theme';

import { ROW_STYLES, RowContent, type RowContentProps } from './SettingsRow';
import { SETTINGS_STRINGS } from '../strings';

/** A browser has no native switch. react-native-web draws one whose thumb is `height` wide. */
const WEB_SWITCH_STYLE = {
  height: 26,
  minHeight: MIN_TOUCH_TARGET,
  justifyContent: 'center',
  paddingHorizontal: 2,
} as const;

interface ToggleRowProps extends Pick<RowContentProps, 'icon' | 'iconTone'> {
  preferenceKey: keyof typeof SETTINGS_STRINGS.en.toggles;
}

/** The whole row is the touch target. For a screen reader or a keyboard, the switch is the control. */
export function ToggleRow({ preferenceKey, ...iconProps }: ToggleRowProps): ReactElement {
  const { preferences } = useAppServices();
  const { colors } = useDesignTokens();
  const styles = useThemedStyles(ROW_STYLES);
  const language = useLanguage();
  const { label, help } = SETTINGS_STRINGS[language].toggles[preferenceKey];
  const isEnabled = usePreference(preferenceKey);
  const toggle = useAsyncAction('updatePreferences', () =>
    preferences.updatePreferences({ [preferenceKey]: !isEnabled }),
  );
  const webProps = Platform.select({
    web: { activeThumbColor: colors.onAction, style: WEB_SWITCH_STYLE },
  });
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => toggle.runAction()}
      style={styles.surface}
    >
      <View style={[styles.row, styles.wrappingRow]}>
        <RowContent {...iconProps} label={label} help={help} />
        <Switch
          {...webProps}
          accessibilityLabel={label}
          value={isEnabled}
          onValueChange={() => toggle.runAction()}
          thumbColor={colors.onAction}
          trackColor={{ false: colors.controlBorder, true: colors.actionText }}
          ios_backgroundColor={colors.controlBorder}
        />
      </View>
      {toggle.hasFailed && <FieldError message={COMMON_STRINGS[language].settingNotSaved} />}
    </Pressable>
  );
}
