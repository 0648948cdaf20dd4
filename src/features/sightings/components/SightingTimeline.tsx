import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { type ReactElement, useCallback, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, useListPadding } from '@/components/ui';
import { formatDate, useLanguage } from '@/i18n';
import { SPACING } from '@/theme';

import { DeleteSightingDialog } from './DeleteSightingDialog';
import { SightingCard } from './SightingCard';
import { SightingSummary } from './SightingSummary';
import { insertDayHeadings, type Sighting } from '../domain/sighting';

/** A string is the date of a day heading. */
type TimelineItem = string | Sighting;

interface SightingTimelineProps {
  sightings: readonly Sighting[];
  onEndReached(): void;
}

/** Sightings grouped by day, beneath the summary. */
export function SightingTimeline({ sightings, onEndReached }: SightingTimelineProps): ReactElement {
  const language = useLanguage();
  const listPadding = useListPadding();
  const listRef = useRef<FlashListRef<TimelineItem>>(null);
  useScrollToTop(listRef);
  const items = useMemo(() => insertDayHeadings(sightings), [sightings]);
  const [sightingToDelete, setSightingToDelete] = useState<Sighting | null>(null);
  const renderItem = useCallback(
    ({ item }: ListRenderItemInfo<TimelineItem>) =>
      typeof item === 'string' ? (
        <AppText role="heading" variant="label" style={styles.dayHeading}>
          {formatDate(item, language)}
        </AppText>
      ) : (
        <SightingCard sighting={item} onRequestDelete={setSightingToDelete} />
      ),
    [language],
  );
  return (
    <>
      <FlashList
        ref={listRef}
        testID="sighting-list"
        data={items}
        renderItem={renderItem}
        keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
        getItemType={(item) => typeof item}
        ListHeaderComponent={SightingSummary}
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={onEndReached}
        onEndReachedThreshold={2}
        contentContainerStyle={listPadding}
      />
      {sightingToDelete && (
        <DeleteSightingDialog
          sighting={sightingToDelete}
          onClose={() => setSightingToDelete(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  dayHeading: { paddingTop: SPACING.xl, paddingBottom: SPACING.sm, paddingHorizontal: SPACING.xs },
});
