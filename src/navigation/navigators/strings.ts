import { defineStrings } from '@/i18n';

export const TAB_LABELS = defineStrings({
  en: { Home: 'Home', Birds: 'Birds', Plants: 'Plants', Maps: 'Maps', Sightings: 'Sightings' },
  ja: { Home: 'ホーム', Birds: '野鳥', Plants: '植物', Maps: 'マップ', Sightings: '記録' },
});
