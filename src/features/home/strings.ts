import { defineStrings, formatEnglishCount, formatInteger } from '@/i18n';

export const HOME_STRINGS = defineStrings({
  en: {
    mapsTagline: 'Find your way with no signal',
    birdsTagline: 'With calls',
    plantsTagline: 'By season',
    sightingsTagline: 'None yet',
    questionnaireTagline: 'Tell the park',
    inSeasonNow: 'In season now',
    formatRemaining: (distance: string, time: string) => `${distance} to go, about ${time}`,
    formatAreaCount: (count: number) => formatEnglishCount(count, 'area'),
    formatSpeciesCount: (count: number) => `${formatInteger(count)} species`,
    formatSightingCount: (count: number) => formatEnglishCount(count, 'record'),
    formatQuestionCount: (count: number) => formatEnglishCount(count, 'question'),
  },
  ja: {
    mapsTagline: '圏外でも現在地がわかります',
    birdsTagline: '鳴き声つき図鑑',
    plantsTagline: '季節の草木図鑑',
    sightingsTagline: 'まだありません',
    questionnaireTagline: 'ご感想を公園へ',
    inSeasonNow: 'いまが見ごろ',
    formatRemaining: (distance, time) => `残り${distance}・約${time}`,
    formatAreaCount: (count) => `${formatInteger(count)}エリア`,
    formatSpeciesCount: (count) => `${formatInteger(count)}種`,
    formatSightingCount: (count) => `${formatInteger(count)}件`,
    formatQuestionCount: (count) => `全${formatInteger(count)}問`,
  },
});
