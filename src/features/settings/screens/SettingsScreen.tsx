import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, LanguagePicker, Screen, ScrollPage } from '@/components/ui';
import { ContentPackSection } from '@/features/content-pack/ui';
import { PERMISSION_NAMES } from '@/features/permissions';
import { COMMON_STRINGS, useLanguage } from '@/i18n';
import type { RootScreenProps } from '@/navigation/routes';
import { SPACING, useThemedStyles } from '@/theme';

import { AboutCard } from '../components/AboutCard';
import { PermissionRow } from '../components/PermissionRow';
import { LinkRow, ROW_STYLES } from '../components/SettingsRow';
import { ToggleRow } from '../components/ToggleRow';
import { SETTINGS_STRINGS } from '../strings';

export function SettingsScreen({ navigation }: RootScreenProps<'Settings'>): ReactElement {
  const rowStyles = useThemedStyles(ROW_STYLES);
  const language = useLanguage();
  const strings = SETTINGS_STRINGS[language];
  return (
    <Screen title={COMMON_STRINGS[language].settings} hasBackButton>
      <ScrollPage contentContainerStyle={styles.page}>
        <SettingsSection title={strings.togglesHeading}>
          <ToggleRow preferenceKey="beaconNotifications" icon="radio-outline" iconTone="accent" />
          <ToggleRow preferenceKey="offRouteAlert" icon="trail-sign-outline" />
          <ToggleRow preferenceKey="audioAutoplay" icon="volume-high-outline" />
        </SettingsSection>
        <SettingsSection title={strings.permissionsHeading}>
          {PERMISSION_NAMES.map((name) => (
            <PermissionRow key={name} name={name} />
          ))}
        </SettingsSection>
        <SettingsSection title={strings.contentHeading}>
          <ContentPackSection />
        </SettingsSection>
        <SettingsSection title={COMMON_STRINGS[language].language}>
          <View style={rowStyles.surface}>
            <LanguagePicker />
          </View>
        </SettingsSection>
        <SettingsSection title={strings.aboutHeading}>
          <AboutCard />
          <LinkRow
            icon="images-outline"
            label={strings.mediaCredits}
            help={strings.mediaCreditsHelp}
            onPress={() => navigation.navigate('MediaCredits')}
          />
          <LinkRow
            icon="document-text-outline"
            label={strings.licences}
            help={strings.licencesHelp}
            onPress={() => navigation.navigate('Licences')}
          />
        </SettingsSection>
        <SettingsSection title={strings.staffHeading}>
          <LinkRow
            icon="construct-outline"
            iconTone="accent"
            label={strings.beaconCheck}
            help={strings.beaconCheckHelp}
            onPress={() => navigation.navigate('BeaconCheck')}
          />
        </SettingsSection>
      </ScrollPage>
    </Screen>
  );
}

function SettingsSection({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View style={styles.section}>
      <AppText role="heading" variant="section">
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ page: { gap: SPACING.xxl }, section: { gap: SPACING.sm } });
