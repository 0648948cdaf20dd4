import { defineStrings } from '@/i18n';

export const NOTIFICATION_STRINGS = defineStrings({
  en: { channelName: 'Walk guidance', dismiss: 'Dismiss' },
  ja: { channelName: '散策中の案内', dismiss: '案内を閉じる' },
});
