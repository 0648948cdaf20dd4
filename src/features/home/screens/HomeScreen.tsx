import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Logo } from '@/components/artwork';
import { IconButton, Screen, ScrollPage } from '@/components/ui';
import { ContentPackBanner, useCatalog } from '@/features/content-pack/ui';
import { useSightingCount } from '@/features/sightings/ui';
import { COMMON_STRINGS, useLocalizedStrings } from '@/i18n';
import { openTab } from '@/navigation/routes';
import { ICON_SIZES, SPACING } from '@/theme';

import { CurrentWalkCard } from '../components/CurrentWalkCard';
import { GuideTile } from '../components/GuideTile';
import { HomeTile } from '../components/HomeTile';
import { InSeasonSection } from '../components/InSeasonSection';
import { WalkingMapsCard } from '../components/WalkingMapsCard';
import { HOME_STRINGS } from '../strings';

export function HomeScreen(): ReactElement {
  const navigation = useNavigation();
  const strings = useLocalizedStrings(HOME_STRINGS);
  const commonStrings = useLocalizedStrings(COMMON_STRINGS);
  const catalog = useCatalog();
  const sightingCount = useSightingCount();
  return (
    <Screen
      title={commonStrings.appName}
      titleIcon={<Logo size={ICON_SIZES.large} />}
      headerAction={
        <IconButton
          variant="header"
          icon="settings-outline"
          accessibilityLabel={commonStrings.settings}
          onPress={() => navigation.navigate('Settings')}
        />
      }
    >
      <ScrollPage contentContainerStyle={styles.page}>
        <CurrentWalkCard />
        <ContentPackBanner />
        <WalkingMapsCard />
        <View style={styles.tileRow}>
          <GuideTile kind="bird" />
          <GuideTile kind="plant" />
        </View>
        <View style={styles.tileRow}>
          <HomeTile
            title={commonStrings.mySightings}
            detail={
              sightingCount > 0
                ? strings.formatSightingCount(sightingCount)
                : strings.sightingsTagline
            }
            icon="checkmark-circle"
            edgeColor="warning"
            onPress={() => openTab(navigation, { screen: 'Sightings' })}
          />
          <HomeTile
            title={commonStrings.questionnaire}
            detail={
              catalog
                ? strings.formatQuestionCount(catalog.survey.length)
                : strings.questionnaireTagline
            }
            icon="chatbox-ellipses"
            edgeColor="actionText"
            onPress={() => navigation.navigate('Questionnaire')}
          />
        </View>
        <InSeasonSection />
      </ScrollPage>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { gap: SPACING.md },
  tileRow: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
});
