import { MAX_RATING, MAX_TEXT_ANSWER_LENGTH, MIN_RATING } from '@yamabiko/schema';

import { defineStrings, formatEnglishCount, formatInteger } from '@/i18n';

const TEXT_LIMIT = formatInteger(MAX_TEXT_ANSWER_LENGTH);

export const SURVEY_STRINGS = defineStrings({
  en: {
    downloadPrompt: 'Download content to answer the questionnaire',
    noItemsTitle: 'No questionnaire at the moment',
    noItemsMessage: 'When the park has questions for you, they arrive with a content update.',
    introductionTitle: 'Tell us about your visit',
    introduction: 'It is anonymous, and you can answer without a signal.',
    formatItemNumber: (itemNumber: number) => `Q${itemNumber}`,
    required: 'Required',
    optional: 'Optional',
    clear: 'Clear',
    formatClearLabel: (itemLabel: string) => `Clear: ${itemLabel}`,
    multipleChoiceHint: 'Choose all that apply',
    formatRating: (rating: number) => `${rating} out of ${MAX_RATING}`,
    notRated: 'Not rated',
    textPlaceholder: 'Please leave out names and contact details',
    problems: {
      required: 'An answer is required',
      ratingOutOfRange: `Choose a rating from ${MIN_RATING} to ${MAX_RATING}`,
      textTooLong: `Use at most ${TEXT_LIMIT} characters`,
    },
    submit: 'Submit',
    submitFailed: 'Could not save your answers. Free some storage and submit again.',
    thankYouTitle: 'Thank you!',
    thankYouMessage: 'Your answers help us look after the park.',
    answerAgain: 'Answer again',
    resend: 'Resend',
    statuses: {
      queued: {
        label: 'Queued',
        detail: 'Saved on this phone. The app sends it when it can reach the park.',
      },
      sent: { label: 'Sent', detail: 'The park has received your answers.' },
      failed: {
        label: 'Failed',
        detail: 'Your answers could not be sent. They are still saved on this phone.',
      },
    },
    formatUnsentCount: (responseCount: number) =>
      `${formatEnglishCount(responseCount, 'response')} not sent yet`,
    viewStatus: 'View',
  },
  ja: {
    downloadPrompt: '回答するには\nダウンロードが必要です',
    noItemsTitle: '現在アンケートはありません',
    noItemsMessage: '新しいアンケートは、コンテンツの更新とともに届きます。',
    introductionTitle: 'ご感想をお聞かせください',
    introduction: '無記名のアンケートです。圏外でも回答できます。',
    formatItemNumber: (itemNumber) => `問${itemNumber}`,
    required: '必須',
    optional: '任意',
    clear: 'クリア',
    formatClearLabel: (itemLabel) => `クリア：${itemLabel}`,
    multipleChoiceHint: 'あてはまるものをすべて選んでください',
    formatRating: (rating) => `${MAX_RATING}段階中${rating}`,
    notRated: '未選択',
    textPlaceholder: 'お名前や連絡先は書かないでください',
    problems: {
      required: 'この質問への回答は必須です',
      ratingOutOfRange: `${MIN_RATING}〜${MAX_RATING}の中から選んでください`,
      textTooLong: `${TEXT_LIMIT}文字以内で入力してください`,
    },
    submit: '送信する',
    submitFailed: '回答を保存できませんでした。空き容量を確認して、もう一度送信してください。',
    thankYouTitle: 'ありがとうございました',
    thankYouMessage: 'ご回答は公園づくりに役立てます。',
    answerAgain: 'もう一度回答する',
    resend: '再送信',
    statuses: {
      queued: {
        label: '送信待ち',
        detail: '端末に保存しました。通信できるようになると自動で送信します。',
      },
      sent: { label: '送信済み', detail: '回答が公園に届きました。' },
      failed: { label: '送信失敗', detail: '送信できませんでした。回答は端末に残っています。' },
    },
    formatUnsentCount: (responseCount) => `未送信の回答が${responseCount}件あります`,
    viewStatus: '確認',
  },
});
