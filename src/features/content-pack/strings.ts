import { defineStrings } from '@/i18n';

export const CONTENT_PACK_STRINGS = defineStrings({
  en: {
    download: 'Download',
    update: 'Update',
    missingTitle: 'Content not downloaded',
    formatMissingDetail: (size: string | null) =>
      `Get the maps and guides${size ? ` (${size})` : ''} to use them with no signal.`,
    downloadingTitle: 'Downloading content',
    connecting: 'Connecting…',
    updateTitle: 'Update available',
    updateDetail: 'The park has revised its maps and guides.',
    failureTitle: 'Download failed',
    failureReasons: {
      connection: 'No connection. Try again where you have a signal.',
      server: 'The park’s server has a problem. Try again later.',
      invalidPack: 'The content arrived damaged. Try again.',
      storage: 'The content could not be saved. Free some space and try again.',
    },
  },
  ja: {
    download: 'ダウンロード',
    update: '更新',
    missingTitle: 'コンテンツが未取得です',
    formatMissingDetail: (size) =>
      `地図と図鑑${size ? `（${size}）` : ''}を保存すると、圏外でも使えます。`,
    downloadingTitle: 'ダウンロード中',
    connecting: '接続しています…',
    updateTitle: '更新があります',
    updateDetail: '地図と図鑑の新しい版が公開されました。',
    failureTitle: 'ダウンロードできませんでした',
    failureReasons: {
      connection: '通信できません。電波の届く場所でお試しください。',
      server: '公園のサーバーに問題があります。時間をおいてお試しください。',
      invalidPack: '受信したデータが壊れています。もう一度お試しください。',
      storage: '保存できませんでした。空き容量を増やしてお試しください。',
    },
  },
});
