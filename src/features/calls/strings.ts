import { defineStrings } from '@/i18n';

export const CALL_STRINGS = defineStrings({
  en: {
    calls: 'Calls',
    formatPlayLabel: (label: string) => `Play ${label}`,
    formatPauseLabel: (label: string) => `Pause ${label}`,
  },
  ja: {
    calls: '鳴き声',
    formatPlayLabel: (label) => `${label}を再生`,
    formatPauseLabel: (label) => `${label}を一時停止`,
  },
});
