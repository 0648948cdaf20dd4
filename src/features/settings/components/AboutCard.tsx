import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Logo } from '@/components/artwork';
import { AppText } from '@/components/ui';
import { useAppServices } from '@/context';
import { COMMON_STRINGS, useLanguage } from '@/i18n';
import { defineThemedStyles, SPACING, useThemedStyles } from '@/theme';

import { ROW_STYLES, RowContent } from './SettingsRow';
import { SETTINGS_STRINGS } from '../strings';

/** The app's version and its privacy statement. */
export function AboutCard(): ReactElement {
  const { appVersion } = useAppServices().configuration;
  const rowStyles = useThemedStyles(ROW_STYLES);
  const styles = useThemedStyles(themedStyles);
  const language = useLanguage();
  const strings = SETTINGS_STRINGS[language];
  return (
    <View style={[rowStyles.surface, styles.card]}>
      <View style={rowStyles.row}>
        <Logo size={48} />
        <RowContent
          label={COMMON_STRINGS[language].appName}
          help={strings.formatAppVersion(appVersion)}
        />
      </View>
      <View style={styles.privacy}>
        <AppText role="heading" variant="label">
          {strings.privacyTitle}
        </AppText>
        {strings.privacyStatement.map((paragraph) => (
          <AppText key={paragraph} variant="detail" color="secondaryText">
            {paragraph}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const themedStyles = defineThemedStyles(({ colors }) => ({
  card: { gap: SPACING.lg, paddingVertical: SPACING.lg },
  privacy: {
    gap: SPACING.sm,
    paddingTop: SPACING.lg,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
}));
