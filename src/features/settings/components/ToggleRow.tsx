import type { ReactElement } from 'react';
import { Pressable, Switch, View } from 'react-native';

import { FieldError, useAsyncAction } from '@/components/ui';
import { useAppServices } from '@/context';
import { COMMON_STRINGS, useLanguage } from '@/i18n';
import { usePreference } from '@/preferences';
import { useDesignTokens, useThemedStyles } from '@/theme';

import { ROW_STYLES, RowContent, type RowContentProps } from './SettingsRow';
import { SETTINGS_STRINGS } from '../strings';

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
  // react-native-web has a separate prop for the thumb of a switch that is on.
  const thumbProps = { thumbColor: colors.onAction, activeThumbColor: colors.onAction };
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => toggle.runAction()}
      style={styles.surface}
    >
      <View style={styles.row}>
        <RowContent {...iconProps} label={label} help={help} />
        <Switch
          {...thumbProps}
          accessibilityLabel={label}
          value={isEnabled}
          onValueChange={() => toggle.runAction()}
          trackColor={{ false: colors.controlBorder, true: colors.actionText }}
          ios_backgroundColor={colors.controlBorder}
        />
      </View>
      {toggle.hasFailed && <FieldError message={COMMON_STRINGS[language].settingNotSaved} />}
    </Pressable>
  );
}
