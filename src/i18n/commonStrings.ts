/** Text that more than one feature shows. */
import { defineStrings } from './localizedStrings';

export const COMMON_STRINGS = defineStrings({
  en: {
    appName: 'Yamabiko',
    home: 'Home',
    birds: 'Birds',
    plants: 'Plants',
    walkingMaps: 'Walking Maps',
    mySightings: 'My Sightings',
    questionnaire: 'Questionnaire',
    settings: 'Settings',
    back: 'Back',
    cancel: 'Cancel',
    close: 'Close',
    delete: 'Delete',
    retry: 'Retry',
    loading: 'Loading',
    formatMinutes: (minuteCount: number) => `${minuteCount} min`,
  },
  ja: {
    appName: 'やまびこ',
    home: 'ホーム',
    birds: '野鳥',
    plants: '植物',
    walkingMaps: '散策マップ',
    mySightings: '観察記録',
    questionnaire: 'アンケート',
    settings: '設定',
    back: '戻る',
    cancel: 'キャンセル',
    close: '閉じる',
    delete: '削除',
    retry: '再試行',
    loading: '読み込み中',
    formatMinutes: (minuteCount) => `${minuteCount}分`,
  },
});
