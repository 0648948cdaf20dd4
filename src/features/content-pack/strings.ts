import { defineStrings } from '@/i18n';

import type { PackFailureReason } from './domain/packInstallError';

export const CONTENT_PACK_STRINGS = defineStrings({
  en: {
    download: 'Download',
    update: 'Update',
    missingTitle: 'Content not downloaded',
    formatMissingDetail: (size: string | undefined) =>
      `Get the maps and guides${size ? ` (${size})` : ''} to use them with no signal.`,
    formatRemainingSize: (size: string) => `${size} left`,
    downloadingTitle: 'Downloading content',
    installingTitle: 'Installing the update',
    connecting: 'Connecting…',
    formatInstalling: (percent: number) => `No signal needed now · ${percent}%`,
    updateTitle: 'Update available',
    formatUpdateDetail: (size: string | undefined) =>
      `The park has revised its maps and guides${size ? ` (${size})` : ''}.`,
    failureTitle: 'Download failed',
    updateFailureTitle: 'Update failed',
    formatUpdateFailure: (cause: string) => `${cause} Your current maps and guides still work.`,
    formatRequiredSpace: (cause: string, size: string) => `${cause} The download needs ${size}.`,
    failureReasons: {
      connection: 'No connection. Try again where you have a signal.',
      timeout: 'The connection stalled. Try again where the signal is stronger.',
      captivePortal:
        'A web page arrived instead of the content. This Wi-Fi may need you to sign in.',
      notPublished: 'The content was not found on the park’s server. Try again later.',
      server: 'The park’s server could not send the content. Try again later.',
      corruptArchive: 'The content arrived damaged or incomplete. Try again.',
      unsafePath: 'The content has a file that is not safe to save. Please tell the park staff.',
      invalidContent: 'The park’s data has errors. If this continues, please tell the park staff.',
      missingMedia: 'A photo or call is missing from the content. Please tell the park staff.',
      unsupportedFormat: 'This content needs a newer version of the app. Update Yamabiko first.',
      limitExceeded: 'The content is too large for this app. Please tell the park staff.',
      insufficientSpace: 'There is not enough free space on this phone.',
      storage: 'The content could not be saved. Free some space and try again.',
    } satisfies Record<PackFailureReason, string>,
    readyTitle: 'Ready to use offline',
    version: 'Version',
    size: 'Size',
    downloadedOn: 'Downloaded',
    deleteContent: 'Delete content',
    deleteTitle: 'Delete the content?',
    deleteMessage:
      'The maps, guides and calls are removed from this phone until you download them again. Your sightings stay.',
    deleteFailure: 'The content could not be deleted. Try again.',
  },
  ja: {
    download: 'ダウンロード',
    update: '更新',
    missingTitle: 'コンテンツが未取得です',
    formatMissingDetail: (size) =>
      `地図と図鑑${size ? `（${size}）` : ''}を保存すると、圏外でも使えます。`,
    formatRemainingSize: (size) => `残り${size}`,
    downloadingTitle: 'ダウンロード中',
    installingTitle: '更新を適用中',
    connecting: '接続しています…',
    formatInstalling: (percent) => `通信は完了しました · ${percent}%`,
    updateTitle: '更新があります',
    formatUpdateDetail: (size) =>
      `地図と図鑑の新しい版${size ? `（${size}）` : ''}が公開されました。`,
    failureTitle: 'ダウンロードできませんでした',
    updateFailureTitle: '更新できませんでした',
    formatUpdateFailure: (cause) => `${cause}今の地図と図鑑はそのまま使えます。`,
    formatRequiredSpace: (cause, size) => `${cause}${size}の空きが必要です。`,
    failureReasons: {
      connection: '通信できません。電波の届く場所でお試しください。',
      timeout: '通信が途中で止まりました。電波の良い場所でお試しください。',
      captivePortal:
        'コンテンツの代わりにウェブページが届きました。Wi-Fiへのログインが必要かご確認ください。',
      notPublished: '公園のサーバーにコンテンツが見つかりません。時間をおいてお試しください。',
      server: '公園のサーバーに問題があります。時間をおいてお試しください。',
      corruptArchive: '受信したデータが壊れています。もう一度お試しください。',
      unsafePath: '安全に保存できないファイルが含まれています。公園のスタッフにお知らせください。',
      invalidContent: '公園のデータに誤りがあります。続く場合は公園のスタッフにお知らせください。',
      missingMedia: '写真または鳴き声が足りません。公園のスタッフにお知らせください。',
      unsupportedFormat: '新しいバージョンのアプリが必要です。先に「やまびこ」を更新してください。',
      limitExceeded: 'コンテンツが大きすぎて扱えません。公園のスタッフにお知らせください。',
      insufficientSpace: '端末の空き容量が足りません。',
      storage: '保存できませんでした。空き容量を増やしてお試しください。',
    },
    readyTitle: '圏外でも使えます',
    version: 'バージョン',
    size: 'サイズ',
    downloadedOn: '取得日',
    deleteContent: 'コンテンツを削除',
    deleteTitle: 'コンテンツの削除',
    deleteMessage:
      '地図・図鑑・鳴き声をこの端末から削除します。もう一度ダウンロードすれば使えます。観察記録は残ります。',
    deleteFailure: '削除できませんでした。もう一度お試しください。',
  },
});
