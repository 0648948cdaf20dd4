import { useNavigation } from '@react-navigation/native';
import type { Species, SpeciesKind } from '@yamabiko/schema';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Scenery } from '@/components/artwork';
import { SpeciesPhoto, useCatalog } from '@/features/content-pack/ui';
import { COMMON_STRINGS, useLanguage } from '@/i18n';
import { openTab } from '@/navigation/routes';

import { HomeTile } from './HomeTile';
import { HOME_STRINGS } from '../strings';

const GUIDE_TILES = {
  bird: { screen: 'Birds', icon: 'bird', edgeColor: 'information' },
  plant: { screen: 'Plants', icon: 'leaf', edgeColor: 'success' },
} as const;

function hasPhoto(species: Species): boolean {
  return species.photoIds.length > 0;
}

export function GuideTile({ kind }: { kind: SpeciesKind }): ReactElement {
  const navigation = useNavigation();
  const language = useLanguage();
  const strings = HOME_STRINGS[language];
  const species = useCatalog()?.listSpecies(kind);
  const coverSpecies = species?.find(hasPhoto);
  const { screen, icon, edgeColor } = GUIDE_TILES[kind];
  return (
    <HomeTile
      title={COMMON_STRINGS[language][`${kind}s`]}
      detail={species ? strings.formatSpeciesCount(species.length) : strings[`${kind}sTagline`]}
      icon={icon}
      edgeColor={edgeColor}
      picture={
        coverSpecies ? (
          <SpeciesPhoto
            species={coverSpecies}
            isThumbnail={false}
            style={StyleSheet.absoluteFill}
          />
        ) : (
          <Scenery name={kind} style={StyleSheet.absoluteFill} />
        )
      }
      onPress={() => openTab(navigation, { screen })}
    />
  );
}
