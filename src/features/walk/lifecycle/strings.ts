import { defineStrings } from '@/i18n';

export const WALK_STRINGS = defineStrings({
  en: { startWalk: 'Start walk' },
  ja: { startWalk: '散策を開始' },
});
