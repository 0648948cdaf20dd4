import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import {
  Button,
  EmptyState,
  IconButton,
  LoadingIndicator,
  Screen,
  StatusLine,
  useAsyncAction,
} from '@/components/ui';
import { useAppServices } from '@/context';
import { COMMON_STRINGS, useLanguage, useLocalizedStrings } from '@/i18n';
import { openTab } from '@/navigation/routes';

import { SightingTimeline } from '../components/SightingTimeline';
import { useSightingCount } from '../hooks/useSightingCount';
import { useSightingList } from '../hooks/useSightingList';
import { SIGHTING_STRINGS } from '../strings';

const INITIAL_ROW_COUNT = 50;

export function MySightingsScreen(): ReactElement {
  const { sightings } = useAppServices();
  const language = useLanguage();
  const strings = SIGHTING_STRINGS[language];
  const hasSightings = useSightingCount() > 0;
  const csvExport = useAsyncAction('exportSightings', () => sightings.exportSightings(language));
  return (
    <Screen
      title={COMMON_STRINGS[language].mySightings}
      headerAction={
        hasSightings && (
          <IconButton
            variant="header"
            icon="share-outline"
            accessibilityLabel={strings.exportCsv}
            isDisabled={csvExport.isPending}
            onPress={csvExport.runAction}
          />
        )
      }
    >
      {hasSightings && csvExport.hasFailed && (
        <StatusLine
          tone="error"
          icon="alert-circle"
          message={strings.exportFailed}
          action={{ label: COMMON_STRINGS[language].retry, onPress: csvExport.runAction }}
        />
      )}
      {hasSightings ? <StoredSightings /> : <NoSightings />}
    </Screen>
  );
}

function StoredSightings(): ReactElement {
  const language = useLanguage();
  const { data, hasFailed, retryQuery, loadMore } = useSightingList(INITIAL_ROW_COUNT);
  if (hasFailed) {
    return (
      <EmptyState illustration="error" title={SIGHTING_STRINGS[language].loadFailed}>
        <Button label={COMMON_STRINGS[language].retry} onPress={retryQuery} style={styles.button} />
      </EmptyState>
    );
  }
  if (!data) return <LoadingIndicator />;
  return <SightingTimeline sightings={data.sightings} onEndReached={loadMore} />;
}

function NoSightings(): ReactElement {
  const navigation = useNavigation();
  const strings = useLocalizedStrings(SIGHTING_STRINGS);
  return (
    <EmptyState illustration="noSightings" title={strings.emptyList}>
      <Button
        icon="bird-outline"
        label={strings.browseBirds}
        onPress={() => openTab(navigation, { screen: 'Birds' })}
        style={styles.button}
      />
      <Button
        variant="outlined"
        icon="leaf-outline"
        label={strings.browsePlants}
        onPress={() => openTab(navigation, { screen: 'Plants' })}
        style={styles.button}
      />
    </EmptyState>
  );
}

const styles = StyleSheet.create({ button: { minWidth: 220 } });
