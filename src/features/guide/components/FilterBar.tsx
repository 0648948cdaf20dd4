import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText, Icon, Touchable, useLiveRegionAnnouncement } from '@/components/ui';
import { useLocalizedStrings } from '@/i18n';
import { defineThemedStyles, ICON_SIZES, RADII, SPACING, useThemedStyles } from '@/theme';

import { GUIDE_STRINGS } from '../strings';

interface FilterBarProps {
  resultCount: number;
  seenCount: number;
  filterCount: number;
  onOpenFilters(): void;
}

export function FilterBar({
  resultCount,
  seenCount,
  filterCount,
  onOpenFilters,
}: FilterBarProps): ReactElement {
  const styles = useThemedStyles(themedStyles);
  const strings = useLocalizedStrings(GUIDE_STRINGS);
  const countText = strings.formatSpeciesCount(resultCount);
  useLiveRegionAnnouncement(countText);
  return (
    <View style={styles.bar}>
      <View aria-live="polite" style={styles.counts}>
        <AppText variant="rowTitle">{countText}</AppText>
        {seenCount > 0 && (
          <AppText variant="detail" color="secondaryText">
            {strings.formatSeenCount(seenCount)}
          </AppText>
        )}
      </View>
      <FilterButton filterCount={filterCount} onOpenFilters={onOpenFilters} />
    </View>
  );
}

const FilterButton = memo(function FilterButton({
  filterCount,
  onOpenFilters,
}: Pick<FilterBarProps, 'filterCount' | 'onOpenFilters'>): ReactElement {
  const styles = useThemedStyles(themedStyles);
  const strings = useLocalizedStrings(GUIDE_STRINGS);
  const isActive = filterCount > 0;
  return (
    <Touchable
      aria-label={
        isActive
          ? `${strings.filters}, ${strings.formatSelectedCount(filterCount)}`
          : strings.filters
      }
      onPress={() => onOpenFilters()}
      style={[styles.button, isActive && styles.activeButton]}
    >
      <Icon
        name={isActive ? 'funnel' : 'funnel-outline'}
        size={ICON_SIZES.inline}
        color={isActive ? 'selection' : 'primaryText'}
      />
      <AppText variant="label">{strings.filters}</AppText>
      {isActive && (
        <View style={styles.badge}>
          <AppText variant="badge" color="onSelection" isCentered>
            {filterCount}
          </AppText>
        </View>
      )}
    </Touchable>
  );
});

const BADGE_SIZE = 20;

const themedStyles = defineThemedStyles(({ colors }) => ({
  bar: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  counts: {
    flex: 1,
    minWidth: '48%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.sm,
    paddingLeft: SPACING.xs,
  },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.pill,
    borderWidth: 1.5,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surfaceBackground,
  },
  activeButton: { borderColor: colors.selection },
  badge: {
    justifyContent: 'center',
    minWidth: BADGE_SIZE,
    minHeight: BADGE_SIZE,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: colors.selection,
  },
}));
