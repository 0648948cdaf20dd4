import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui';
import { localizeField, useLanguage } from '@/i18n';
import { SPACING } from '@/theme';

import type { AreaSnapshot } from '../domain/sighting';
import { SIGHTING_STRINGS } from '../strings';

interface AreaOptionsProps {
  areas: readonly AreaSnapshot[];
  selectedAreaId: string | null;
  onChange(areaId: string | null): void;
}

export function AreaOptions({ areas, selectedAreaId, onChange }: AreaOptionsProps): ReactElement {
  const language = useLanguage();
  const strings = SIGHTING_STRINGS[language];
  const options = [
    { id: null, label: strings.noArea },
    ...areas.map((area) => ({ id: area.id, label: localizeField(area, 'name', language) })),
  ];
  return (
    <View role="radiogroup" aria-label={strings.area} style={styles.options}>
      {options.map(({ id, label }) => (
        <Chip
          key={id ?? ''}
          role="radio"
          label={label}
          isSelected={id === selectedAreaId}
          onPress={() => onChange(id)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
