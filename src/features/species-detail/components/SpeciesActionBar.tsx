import type { Species } from '@yamabiko/schema';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText, Button, Icon, Touchable } from '@/components/ui';
import { getSpeciesName } from '@/features/content-pack';
import { useLanguage } from '@/i18n';
import { defineThemedStyles, MAX_CONTENT_WIDTH, SPACING, useThemedStyles } from '@/theme';

import { SPECIES_DETAIL_STRINGS } from '../strings';

interface SpeciesActionBarProps {
  species: Species;
  listedSpecies: readonly Species[];
  onSelectSpecies(species: Species): void;
  onMarkAsSeen(): void;
}

/** Stays under the thumb, so that stepping through similar birds needs no scrolling. */
export function SpeciesActionBar({
  species,
  listedSpecies,
  onSelectSpecies,
  onMarkAsSeen,
}: SpeciesActionBarProps): ReactElement {
  const styles = useThemedStyles(themedStyles);
  const insets = useSafeAreaInsets();
  const language = useLanguage();
  const strings = SPECIES_DETAIL_STRINGS[language];
  const listIndex = listedSpecies.indexOf(species);
  const hasNeighbors = listIndex >= 0 && listedSpecies.length > 1;

  function renderStepButton(
    direction: 'previous' | 'next',
    target: Species | undefined,
  ): ReactElement {
    const label = strings[direction];
    return (
      <Touchable
        aria-label={target ? `${label}: ${getSpeciesName(target, language)}` : label}
        disabled={!target}
        onPress={() => target && onSelectSpecies(target)}
        style={styles.stepButton}
      >
        <Icon name={direction === 'next' ? 'arrow-forward' : 'arrow-back'} />
        <AppText variant="badge" maxFontSizeMultiplier={1.3}>
          {label}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View style={styles.row}>
        {hasNeighbors && renderStepButton('previous', listedSpecies[listIndex - 1])}
        <Button label={strings.markAsSeen} onPress={onMarkAsSeen} style={styles.mainButton} />
        {hasNeighbors && renderStepButton('next', listedSpecies[listIndex + 1])}
      </View>
    </View>
  );
}

const themedStyles = defineThemedStyles(({ colors }) => ({
  bar: {
    alignItems: 'center',
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surfaceBackground,
  },
  row: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    flexDirection: 'row',
    gap: SPACING.xs,
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
  stepButton: {
    minWidth: 76,
    marginHorizontal: -SPACING.xs,
    alignItems: 'center',
    justifyContent: 'center',
  },
  mainButton: { flex: 1, paddingHorizontal: SPACING.sm },
}));
