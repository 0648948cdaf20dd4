import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText, Button } from '@/components/ui';
import { getSpeciesName } from '@/features/content-pack';
import { localizeField, useLanguage, useLocalizedStrings } from '@/i18n';
import { openAreaMap } from '@/navigation/routes';
import { defineThemedStyles, SPACING, useThemedStyles } from '@/theme';

import type { GuidanceTarget } from '../domain/guidanceDelivery';
import { GUIDANCE_STRINGS } from '../strings';

/** The target's name, also in Japanese as on signposts, and the button that opens it. */
export function TargetLink({ target }: { target: GuidanceTarget }): ReactElement {
  const styles = useThemedStyles(themedStyles);
  const strings = useLocalizedStrings(GUIDANCE_STRINGS);
  const language = useLanguage();
  const navigation = useNavigation();
  const isPoint = target.type === 'poi';
  const [name, japaneseName] = isPoint
    ? [localizeField(target.point, 'title', language), target.point.title]
    : [getSpeciesName(target.species, language), target.species.nameJa];

  function openTarget(): void {
    if (isPoint) openAreaMap(navigation, { areaId: target.point.areaId, pointId: target.point.id });
    else navigation.navigate('SpeciesDetail', { speciesId: target.species.id });
  }

  return (
    <View style={styles.link}>
      <View style={styles.names}>
        <AppText variant="rowTitle" color="onAction">
          {name}
        </AppText>
        {name !== japaneseName && (
          <AppText variant="detail" color="onAction">
            {japaneseName}
          </AppText>
        )}
      </View>
      <Button
        variant="inverse"
        icon={isPoint ? 'map-outline' : 'book-outline'}
        label={isPoint ? strings.showOnMap : strings.openGuide}
        onPress={openTarget}
      />
    </View>
  );
}

const themedStyles = defineThemedStyles(({ colors }) => ({
  link: {
    gap: SPACING.md,
    marginTop: SPACING.sm,
    paddingTop: SPACING.lg,
    borderTopWidth: 1,
    borderTopColor: colors.headerButtonBackground,
  },
  names: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.sm },
}));
