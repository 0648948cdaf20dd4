import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip, type IconName } from '@/components/ui';
import { useCurrentMonth } from '@/features/content-pack/ui';
import { useWalkAreaId } from '@/features/sightings/ui';
import { useLocalizedStrings } from '@/i18n';
import { SPACING } from '@/theme';

import { getFilterId } from '../domain/speciesFilters';
import type { SpeciesFilters } from '../hooks/useSpeciesFilters';
import { GUIDE_STRINGS } from '../strings';

/** Shortcuts for the current month and the walk's area, then a removable chip for each other filter. */
export const FilterChips = memo(function FilterChips({
  filters,
}: {
  filters: SpeciesFilters;
}): ReactElement {
  const strings = useLocalizedStrings(GUIDE_STRINGS);
  const month = useCurrentMonth();
  const areaId = useWalkAreaId();
  const { selectedOptions, toggleOption } = filters;
  const shortcuts: { id: string; label: string; icon: IconName }[] = [
    {
      id: getFilterId('seasonMonths', month),
      label: strings.inSeasonNow,
      icon: 'calendar-outline',
    },
  ];
  if (areaId !== null) {
    shortcuts.push({
      id: getFilterId('areaIds', areaId),
      label: strings.thisArea,
      icon: 'location-outline',
    });
  }
  const otherOptions = selectedOptions.filter(
    (option) => !shortcuts.some(({ id }) => id === option.id),
  );
  return (
    <View style={styles.chips}>
      {shortcuts.map(({ id, label, icon }) => (
        <Chip
          key={id}
          label={label}
          icon={icon}
          isSelected={selectedOptions.some((option) => option.id === id)}
          onPress={() => toggleOption(id)}
        />
      ))}
      {otherOptions.map(({ id, label }) => (
        <Chip
          key={id}
          role="button"
          isSelected
          label={label}
          trailingIcon="close"
          accessibilityLabel={strings.formatRemoveLabel(label)}
          onPress={() => toggleOption(id)}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
