import { type ReactElement, useState } from 'react';
import { Keyboard, View } from 'react-native';

import { AppText, Icon, OptionRow, Touchable } from '@/components/ui';
import { useLanguage } from '@/i18n';
import { buildFieldFrame, defineThemedStyles, SPACING, useThemedStyles } from '@/theme';

import type { AreaSnapshot } from '../domain/sighting';
import { getAreaLabel } from '../domain/sightingLabels';
import { SIGHTING_STRINGS } from '../strings';

interface AreaSelectProps {
  areas: readonly AreaSnapshot[];
  selectedAreaId: string | null;
  onChange(areaId: string | null): void;
}

/** A field that expands to the list of areas, so that the whole form fits on a phone. */
export function AreaSelect({ areas, selectedAreaId, onChange }: AreaSelectProps): ReactElement {
  const styles = useThemedStyles(themedStyles);
  const language = useLanguage();
  const strings = SIGHTING_STRINGS[language];
  const [isExpanded, setIsExpanded] = useState(false);
  const selectedArea = areas.find(({ id }) => id === selectedAreaId) ?? null;
  const selectedLabel = getAreaLabel(selectedArea, language);

  function toggleOptions(): void {
    Keyboard.dismiss();
    setIsExpanded(!isExpanded);
  }

  function selectArea(area: AreaSnapshot | null): void {
    onChange(area?.id ?? null);
    setIsExpanded(false);
  }

  return (
    <>
      <Touchable
        aria-label={`${strings.area}, ${selectedLabel}`}
        aria-expanded={isExpanded}
        onPress={toggleOptions}
        style={styles.field}
      >
        <AppText style={styles.value}>{selectedLabel}</AppText>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />
      </Touchable>
      {isExpanded && (
        <View role="radiogroup" aria-label={strings.area} style={styles.options}>
          {[...areas, null].map((area) => (
            <OptionRow
              key={area?.id ?? ''}
              role="radio"
              label={getAreaLabel(area, language)}
              isSelected={area === selectedArea}
              onPress={() => selectArea(area)}
            />
          ))}
        </View>
      )}
    </>
  );
}

const themedStyles = defineThemedStyles(({ colors }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    ...buildFieldFrame(colors),
  },
  value: { flex: 1 },
  options: { gap: SPACING.sm },
}));
