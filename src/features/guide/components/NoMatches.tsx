import { useNavigation } from '@react-navigation/native';
import type { SpeciesKind } from '@yamabiko/schema';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button, EmptyState } from '@/components/ui';
import type { PackCatalog } from '@/features/content-pack';
import { COMMON_STRINGS, useLanguage } from '@/i18n';

import { searchSpecies } from '../domain/searchSpecies';
import type { GuideScreenProps } from '../hooks/useRequestedQuery';
import { useSpeciesIndex } from '../hooks/useSpeciesIndex';
import { GUIDE_STRINGS } from '../strings';

const OTHER_GUIDES = {
  bird: { kind: 'plant', routeName: 'Plants', icon: 'leaf-outline' },
  plant: { kind: 'bird', routeName: 'Birds', icon: 'bird-outline' },
} as const;

/** Small enough to leave the first button above the keyboard. */
const ILLUSTRATION_SIZE = 88;

interface NoMatchesProps {
  catalog: PackCatalog;
  kind: SpeciesKind;
  query: string;
  hasFilters: boolean;
  /** The number of species that match `query` but not the filters. */
  hiddenCount: number;
  onClearFilters(): void;
  onClearAll(): void;
}

/** Says where the matches are: behind the filters, in the other guide or nowhere. */
export function NoMatches(props: NoMatchesProps): ReactElement {
  const strings = GUIDE_STRINGS[useLanguage()];
  const { kind, hiddenCount, onClearFilters } = props;
  if (hiddenCount === 0) return <NoQueryMatches {...props} />;
  return (
    <EmptyState
      illustration="noMatches"
      illustrationSize={ILLUSTRATION_SIZE}
      title={strings.noMatches[kind]}
      message={strings.formatHiddenCount(hiddenCount)}
    >
      <Button label={strings.clearFilters} onPress={onClearFilters} style={styles.button} />
    </EmptyState>
  );
}

function NoQueryMatches({
  catalog,
  kind,
  query,
  hasFilters,
  onClearAll,
}: NoMatchesProps): ReactElement {
  const navigation = useNavigation<GuideScreenProps['navigation']>();
  const language = useLanguage();
  const strings = GUIDE_STRINGS[language];
  const otherGuide = OTHER_GUIDES[kind];
  const otherGuideName = COMMON_STRINGS[language][`${otherGuide.kind}s`];
  const otherMatchCount = searchSpecies(useSpeciesIndex(catalog, otherGuide.kind), query).length;
  const hasOtherMatches = otherMatchCount > 0;
  return (
    <EmptyState
      illustration="noMatches"
      illustrationSize={ILLUSTRATION_SIZE}
      title={strings.noMatches[kind]}
      message={
        hasOtherMatches
          ? strings.formatOtherGuideHint(otherGuideName, otherMatchCount)
          : strings.searchHint
      }
    >
      {hasOtherMatches && (
        <Button
          icon={otherGuide.icon}
          label={strings.formatOpenGuide(otherGuideName)}
          onPress={() => navigation.navigate(otherGuide.routeName, { query })}
          style={styles.button}
        />
      )}
      <Button
        variant={hasOtherMatches ? 'outlined' : 'filled'}
        label={hasFilters ? strings.clearSearchAndFilters : strings.clearSearch}
        onPress={onClearAll}
        style={styles.button}
      />
    </EmptyState>
  );
}

const styles = StyleSheet.create({ button: { minWidth: 220 } });
