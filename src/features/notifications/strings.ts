import { defineStrings, formatEnglishCount } from '@/i18n';

export const NOTIFICATION_STRINGS = defineStrings({
  en: {
    channelName: 'Walk guidance',
    dismiss: 'Dismiss',
    dismissAll: 'Dismiss all',
    formatQueuedCount: (count: number) => formatEnglishCount(count, 'more message'),
  },
  ja: {
    channelName: '散策中の案内',
    dismiss: '案内を閉じる',
    dismissAll: 'すべて閉じる',
    formatQueuedCount: (count) => `ほかに${count}件`,
  },
});
