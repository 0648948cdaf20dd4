import { defineStrings } from '@/i18n';

export const MAP_STRINGS = defineStrings({
  en: {
    downloadPrompt: 'Download content to use the maps',
    locationOff: 'Location is off',
    yourPosition: 'Your position',
    stop: 'Stop',
  },
  ja: {
    downloadPrompt: '地図を使うにはコンテンツをダウンロードしてください',
    locationOff: '位置情報がオフです',
    yourPosition: '現在地',
    stop: '終了',
  },
});
