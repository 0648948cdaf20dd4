import type { Park, Species } from '@yamabiko/schema';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText, Card } from '@/components/ui';
import { getHabitatName } from '@/features/content-pack';
import { localizeField, useLanguage } from '@/i18n';
import { defineThemedStyles, RADII, SPACING, useThemedStyles } from '@/theme';

import { formatSize } from '../domain/speciesFacts';
import { SPECIES_DETAIL_STRINGS } from '../strings';

export function AboutCard({ park, species }: { park: Park; species: Species }): ReactElement {
  const styles = useThemedStyles(themedStyles);
  const language = useLanguage();
  const strings = SPECIES_DETAIL_STRINGS[language];
  const description = localizeField(species, 'description', language);
  const habitats = species.habitats.map((name) => getHabitatName(park, name, language));
  const facts = [
    { label: strings.family, value: localizeField(species, 'family', language) },
    { label: strings.size[species.kind], value: formatSize(species) },
    { label: strings.habitat, value: habitats.join(strings.listSeparator) },
  ].filter(({ value }) => value !== '');
  return (
    <Card title={strings.about}>
      {description !== '' && <AppText>{description}</AppText>}
      <View style={styles.facts}>
        {facts.map(({ label, value }) => (
          <View key={label} accessible style={styles.fact}>
            <AppText variant="caption" color="secondaryText">
              {label}
            </AppText>
            <AppText variant="label">{value}</AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}

const themedStyles = defineThemedStyles(({ colors }) => ({
  facts: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  fact: {
    flexGrow: 1,
    maxWidth: '100%',
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.insetBackground,
  },
}));
