import { defineStrings } from '@/i18n';

export const SURVEY_STRINGS = defineStrings({
  en: { downloadPrompt: 'Download content to answer the questionnaire' },
  ja: { downloadPrompt: 'アンケートに回答するにはコンテンツをダウンロードしてください' },
});
