import type { Species } from '@yamabiko/schema';
import { memo, type ReactElement } from 'react';

import { Icon, Touchable } from '@/components/ui';
import { getSpeciesName } from '@/features/content-pack';
import { SpeciesSummaryCells } from '@/features/sightings/ui';
import { useLanguage } from '@/i18n';
import { defineThemedStyles, ICON_SIZES, RADII, SHADOWS, SPACING, useThemedStyles } from '@/theme';

import { GUIDE_STRINGS } from '../strings';

const SEEN_ICON = <Icon name="checkmark-circle" size={ICON_SIZES.header} color="success" />;
const CHEVRON_ICON = <Icon name="chevron-forward" color="secondaryText" />;

interface SpeciesRowProps {
  species: Species;
  isSeen: boolean;
  onPress(speciesId: string): void;
}

export const SpeciesRow = memo(function SpeciesRow({
  species,
  isSeen,
  onPress,
}: SpeciesRowProps): ReactElement {
  const styles = useThemedStyles(themedStyles);
  const language = useLanguage();
  const labelParts = [getSpeciesName(species, language), species.scientificName];
  if (isSeen) labelParts.push(GUIDE_STRINGS[language].seen);
  return (
    <Touchable
      testID="species-row"
      aria-label={labelParts.join(', ')}
      onPress={() => onPress(species.id)}
      style={styles.row}
    >
      <SpeciesSummaryCells species={species}>
        {isSeen ? SEEN_ICON : CHEVRON_ICON}
      </SpeciesSummaryCells>
    </Touchable>
  );
});

const themedStyles = defineThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginBottom: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADII.row,
    backgroundColor: colors.surfaceBackground,
    boxShadow: SHADOWS.row,
  },
}));
