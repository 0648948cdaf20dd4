import { defineStrings } from '@/i18n';

export const SIGHTING_STRINGS = defineStrings({
  en: { emptyList: 'No sightings yet — mark a species as seen from the guide.' },
  ja: { emptyList: '観察記録はまだありません。図鑑から、見つけた生きものを記録しましょう。' },
});
