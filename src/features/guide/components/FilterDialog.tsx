import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Badge, Button, Chip, Dialog, Icon, Touchable } from '@/components/ui';
import { useLocalizedStrings } from '@/i18n';
import { SPACING } from '@/theme';

import { FILTER_GROUPS, type FilterGroup } from '../domain/speciesFilters';
import type { SpeciesFilters } from '../hooks/useSpeciesFilters';
import { GUIDE_STRINGS } from '../strings';

interface FilterDialogProps {
  filters: SpeciesFilters;
  resultCount: number;
  onClose(): void;
}

/** Each change applies at once. */
export function FilterDialog({ filters, resultCount, onClose }: FilterDialogProps): ReactElement {
  const strings = useLocalizedStrings(GUIDE_STRINGS);
  return (
    <Dialog
      title={strings.filters}
      onClose={onClose}
      headerAction={
        filters.selectedOptions.length > 0 && (
          <Button
            variant="text"
            isCompact
            label={strings.clearAll}
            onPress={filters.clearOptions}
            style={styles.clearButton}
          />
        )
      }
      footer={
        <Button
          label={strings.formatShowResults(resultCount)}
          onPress={onClose}
          style={styles.showButton}
        />
      }
    >
      <View style={styles.sections}>
        {FILTER_GROUPS.map((group) => (
          <FilterSection key={group} group={group} filters={filters} />
        ))}
      </View>
    </Dialog>
  );
}

function FilterSection({
  group,
  filters,
}: {
  group: FilterGroup;
  filters: SpeciesFilters;
}): ReactElement | null {
  const strings = useLocalizedStrings(GUIDE_STRINGS);
  const [isExpanded, setIsExpanded] = useState(true);
  const options = filters.options.filter((option) => option.group === group);
  if (options.length === 0) return null;
  const title = strings.groupTitles[group];
  const selectedCount = filters.selectedOptions.filter((option) => option.group === group).length;
  return (
    <View>
      <Touchable
        aria-label={title}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.sectionHeader}
      >
        <View style={styles.sectionTitle}>
          <AppText variant="rowTitle">{title}</AppText>
          {selectedCount > 0 && (
            <Badge tone="action" label={strings.formatSelectedCount(selectedCount)} />
          )}
        </View>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="secondaryText" />
      </Touchable>
      {isExpanded && (
        <View role="group" aria-label={title} style={styles.options}>
          {options.map((option) => (
            <View
              key={option.id}
              style={group === 'seasonMonths' ? styles.monthOption : styles.option}
            >
              <Chip
                label={option.label}
                isSelected={filters.selectedOptions.includes(option)}
                onPress={() => filters.toggleOption(option.id)}
              />
            </View>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  clearButton: { maxWidth: '40%' },
  showButton: { marginTop: SPACING.sm },
  sections: { gap: SPACING.sm },
  sectionHeader: { flexDirection: 'row', alignItems: 'center' },
  sectionTitle: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  option: { maxWidth: '100%' },
  // Four equal columns, or fewer where the labels need more width.
  monthOption: { flexGrow: 1, minWidth: '22.5%' },
});
