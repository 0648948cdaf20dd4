import { defineStrings } from '@/i18n';

export const BEACON_STRINGS = defineStrings({
  en: {
    guidance: 'Guidance',
    unavailable: 'Guidance notifications unavailable',
    showOnMap: 'Show on map',
    openGuide: 'Open in the guide',
  },
  ja: {
    guidance: '案内',
    unavailable: '案内通知を利用できません',
    showOnMap: '地図で見る',
    openGuide: '図鑑で見る',
  },
});
