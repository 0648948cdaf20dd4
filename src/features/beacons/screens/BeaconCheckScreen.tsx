import { useFocusEffect } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { Beacon } from '@yamabiko/schema';
import { type ReactElement, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { AppText, EmptyState, Screen, StatusLine } from '@/components/ui';
import { useAppServices } from '@/context';
import { DownloadPrompt, useCatalog } from '@/features/content-pack/ui';
import { useLocalizedStrings } from '@/i18n';
import { MAX_CONTENT_WIDTH, SPACING } from '@/theme';

import { BeaconCheckCard } from '../components/BeaconCheckCard';
import { type BeaconCheckRow, buildCheckRows } from '../domain/beaconCheck';
import { listBeaconUuids } from '../domain/beaconIdentity';
import { useScanProblem } from '../hooks/useScanProblem';
import { CHECK_STRINGS } from '../strings';

/** A string is a section heading. */
type ListItem = BeaconCheckRow | string;

/** For park staff: the live signal of each beacon against its trigger. */
export function BeaconCheckScreen(): ReactElement {
  const strings = useLocalizedStrings(CHECK_STRINGS);
  const beacons = useCatalog()?.beacons;
  return (
    <Screen title={strings.title} hasBackButton>
      {!beacons && <DownloadPrompt title={strings.downloadTitle} />}
      {beacons?.length === 0 && (
        <EmptyState
          illustration="bluetooth"
          title={strings.noBeacons}
          message={strings.noBeaconsDetail}
        />
      )}
      {beacons && beacons.length > 0 && <BeaconList beacons={beacons} />}
    </Screen>
  );
}

function renderItem({ item }: { item: ListItem }): ReactElement {
  return (
    <View style={styles.item}>
      {typeof item === 'string' ? (
        <AppText role="heading" variant="section" style={styles.heading}>
          {item}
        </AppText>
      ) : (
        <BeaconCheckCard row={item} />
      )}
    </View>
  );
}

function BeaconList({ beacons }: { beacons: readonly Beacon[] }): ReactElement {
  const strings = useLocalizedStrings(CHECK_STRINGS);
  const insets = useSafeAreaInsets();
  const { beaconCheck } = useAppServices().guidance;
  const scanProblem = useScanProblem();
  useFocusEffect(
    useCallback(() => beaconCheck.startCheck(listBeaconUuids(beacons)), [beaconCheck, beacons]),
  );
  const rows = buildCheckRows(beacons, useStore(beaconCheck.store));
  const items = (['detected', 'undetected'] as const).flatMap((section): ListItem[] =>
    rows[section].length > 0 ? [strings.sections[section], ...rows[section]] : [],
  );
  return (
    <>
      {scanProblem ? (
        <StatusLine
          {...scanProblem}
          tone="warning"
          icon="warning-outline"
          message={strings.unavailable}
        />
      ) : (
        <StatusLine
          tone="accent"
          icon="radio-outline"
          message={strings.formatScanning(beacons.length - rows.undetected.length, beacons.length)}
          detail={strings.scanningDetail}
        />
      )}
      <FlashList
        data={items}
        renderItem={renderItem}
        keyExtractor={(item) => (typeof item === 'string' ? item : item.key)}
        getItemType={(item) => typeof item}
        // A newly detected beacon must come into view at the top.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingBottom: SPACING.xxl + insets.bottom }}
        // The rows contain no control, so a keyboard scrolls the list by focusing it.
        tabIndex={0}
      />
    </>
  );
}

const styles = StyleSheet.create({
  item: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingTop: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
  heading: { marginTop: SPACING.md },
});
