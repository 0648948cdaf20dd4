import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState, Screen } from '@/components/ui';
import type { PackCatalog } from '@/features/content-pack';
import { DownloadPrompt, PackPhoto, useCatalog } from '@/features/content-pack/ui';
import { useLanguage, useLocalizedStrings } from '@/i18n';
import { RADII, useThemedStyles } from '@/theme';
import { groupByKey } from '@/utils';

import { SectionedList } from '../components/SectionedList';
import { ROW_STYLES, RowContent } from '../components/SettingsRow';
import { listMediaCredits, type MediaCredit } from '../domain/mediaCredits';
import { SETTINGS_STRINGS } from '../strings';

const KIND_ICONS = { map: 'map-outline', photo: 'image-outline', call: 'mic-outline' } as const;

export function MediaCreditsScreen(): ReactElement {
  const strings = useLocalizedStrings(SETTINGS_STRINGS);
  const catalog = useCatalog();
  return (
    <Screen title={strings.mediaCredits} hasBackButton>
      {catalog ? (
        <CreditList catalog={catalog} />
      ) : (
        <DownloadPrompt title={strings.creditsDownloadPrompt} />
      )}
    </Screen>
  );
}

function CreditList({ catalog }: { catalog: PackCatalog }): ReactElement {
  const language = useLanguage();
  const { mediaKinds, noCredits } = SETTINGS_STRINGS[language];
  const sections = useMemo(() => {
    const creditsByKind = groupByKey(listMediaCredits(catalog, language), ({ kind }) => kind);
    return Array.from(creditsByKind, ([kind, items]) => ({ title: mediaKinds[kind], items }));
  }, [catalog, language, mediaKinds]);
  if (sections.length === 0) return <EmptyState illustration="noMatches" title={noCredits} />;
  return <SectionedList sections={sections} renderRow={(credit) => <CreditRow {...credit} />} />;
}

function CreditRow({ kind, subject, credit, photoId }: MediaCredit): ReactElement {
  const rowStyles = useThemedStyles(ROW_STYLES);
  return (
    <View accessible style={[rowStyles.surface, rowStyles.row]}>
      <PackPhoto
        photoId={photoId}
        isThumbnail
        fallbackIcon={KIND_ICONS[kind]}
        style={styles.thumbnail}
      />
      <RowContent label={subject} help={credit} />
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 48, height: 48, borderRadius: RADII.control },
});
