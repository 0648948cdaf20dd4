import { defineStrings, formatEnglishCount, formatInteger } from '@/i18n';

export const GUIDE_STRINGS = defineStrings({
  en: {
    downloadPrompt: 'Download content to use the guides',
    searchLabels: { bird: 'Search birds', plant: 'Search plants' },
    searchPlaceholder: 'Search name or family',
    clearSearchField: 'Clear text',
    formatSpeciesCount: (count: number) => `${formatInteger(count)} species`,
    formatSeenCount: (count: number) => `${formatInteger(count)} seen`,
    seen: 'Seen',

    filters: 'Filters',
    groupTitles: { seasonMonths: 'Months', habitats: 'Habitat', areaIds: 'Area' },
    formatSelectedCount: (count: number) => `${count} selected`,
    inSeasonNow: 'In season now',
    thisArea: 'This area',
    formatRemoveLabel: (label: string) => `Remove filter: ${label}`,
    clearAll: 'Clear all',
    formatShowResults: (count: number) => `Show ${formatInteger(count)} species`,

    noMatches: { bird: 'No matching birds', plant: 'No matching plants' },
    emptyGuide: 'This guide has no species yet',
    searchHint: 'Try part of a name in English, Japanese or romaji, or the scientific name.',
    formatHiddenCount: (count: number) => `The filters hide ${formatInteger(count)} species.`,
    formatOtherGuideHint: (guideName: string, count: number) =>
      `Found ${formatEnglishCount(count, 'match', 'matches')} in ${guideName}.`,
    formatOpenGuide: (guideName: string) => `Search in ${guideName}`,
    clearSearch: 'Clear search',
    clearFilters: 'Clear filters',
    clearSearchAndFilters: 'Clear search and filters',
  },
  ja: {
    downloadPrompt: '図鑑を使うには\nダウンロードが必要です',
    searchLabels: { bird: '野鳥を検索', plant: '植物を検索' },
    searchPlaceholder: '名前・学名・科で検索',
    clearSearchField: '入力を消去',
    formatSpeciesCount: (count) => `${formatInteger(count)}種`,
    formatSeenCount: (count) => `観察済み ${formatInteger(count)}種`,
    seen: '観察済み',

    filters: '絞り込み',
    groupTitles: { seasonMonths: '見られる月', habitats: '環境', areaIds: 'エリア' },
    formatSelectedCount: (count) => `${count}件選択中`,
    inSeasonNow: 'いまが見ごろ',
    thisArea: 'このエリア',
    formatRemoveLabel: (label) => `条件を解除：${label}`,
    clearAll: 'すべて解除',
    formatShowResults: (count) => `${formatInteger(count)}種を表示`,

    noMatches: { bird: '該当する野鳥が見つかりません', plant: '該当する植物が見つかりません' },
    emptyGuide: 'この図鑑にはまだ掲載がありません',
    searchHint: '名前の一部やローマ字でも検索できます。',
    formatHiddenCount: (count) => `絞り込みを解除すると${formatInteger(count)}種が表示されます。`,
    formatOtherGuideHint: (guideName, count) =>
      `${guideName}図鑑に${formatInteger(count)}種見つかりました。`,
    formatOpenGuide: (guideName) => `${guideName}図鑑で見る`,
    clearSearch: '検索をクリア',
    clearFilters: '絞り込みを解除',
    clearSearchAndFilters: '検索と絞り込みをクリア',
  },
});
