import { defineStrings } from '@/i18n';

export const GUIDE_STRINGS = defineStrings({
  en: { downloadPrompt: 'Download content to use the guides' },
  ja: { downloadPrompt: '図鑑を使うにはコンテンツをダウンロードしてください' },
});
