import { defineStrings } from '@/i18n';

import { WALK_TIME_LIMIT_HOURS } from './domain/walk';

export const WALK_STRINGS = defineStrings({
  en: {
    startWalk: 'Start walk',
    continueWalk: 'Continue walk',
    replaceTitle: 'End your current walk?',
    formatReplaceMessage: (areaName: string) =>
      `Your walk in ${areaName} is still in progress. Starting a walk here ends it.`,
    replaceConfirm: 'End and start',
    failureTitle: 'Could not start the walk',
    failureMessage:
      'The walk could not be saved. Free up some storage on your phone and try again.',
    foregroundService: {
      title: 'Walk in progress',
      body: 'Yamabiko follows your walk while the screen is off.',
    },
    expiryNotification: {
      title: `Walk paused after ${WALK_TIME_LIMIT_HOURS} hours`,
      body: 'Guidance and location have stopped to save battery. Open the map to continue.',
    },
  },
  ja: {
    startWalk: '散策を開始',
    continueWalk: '散策を再開',
    replaceTitle: 'いまの散策を終了しますか？',
    formatReplaceMessage: (areaName) =>
      `「${areaName}」の散策が途中です。ここで新しく始めると、その散策は終了します。`,
    replaceConfirm: '終了して開始',
    failureTitle: '散策を開始できませんでした',
    failureMessage: '保存に失敗しました。端末の空き容量を増やして、もう一度お試しください。',
    foregroundService: {
      title: '散策中',
      body: '画面を消している間も、現在地を確認しています。',
    },
    expiryNotification: {
      title: `${WALK_TIME_LIMIT_HOURS}時間たったため散策を一時停止しました`,
      body: '電池を節約するため、案内と位置の確認を止めました。地図から再開できます。',
    },
  },
});
