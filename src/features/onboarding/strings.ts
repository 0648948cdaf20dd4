import { defineStrings } from '@/i18n';

export const ONBOARDING_STRINGS = defineStrings({
  en: {
    welcomeTitle: 'Welcome to Yamabiko',
    welcomeMessage:
      'Walking maps, bird calls and a plant guide for the mountain. Download once, and they work without a signal.',
    getStarted: 'Get started',
    allow: 'Allow',
    skip: 'Skip',
    formatStep: (stepNumber: number, stepCount: number) => `Step ${stepNumber} of ${stepCount}`,
    permissions: {
      location: {
        title: 'See where you are',
        purpose:
          'Location shows your position on the walking map, and tells you when you leave the route.',
        note: 'The app never sends your position.',
      },
      bluetooth: {
        title: 'Find the trail beacons',
        purpose:
          'Bluetooth picks up small beacons beside the trail, which point out turns, birds and plants nearby.',
        note: 'Guidance runs only during a walk.',
      },
      notifications: {
        title: 'Walk with your head up',
        purpose:
          'Notifications bring you that guidance as you pass, even with your phone in your pocket.',
        note: 'You can change these in Settings.',
      },
    },
  },
  ja: {
    welcomeTitle: 'やまびこへようこそ',
    welcomeMessage:
      '散策マップ、野鳥の声、植物図鑑をひとつに。ダウンロードすれば圏外でも使えます。',
    getStarted: 'はじめる',
    allow: '許可する',
    skip: 'スキップ',
    formatStep: (stepNumber, stepCount) => `ステップ ${stepNumber}／${stepCount}`,
    permissions: {
      location: {
        title: '現在地がわかります',
        purpose: '位置情報でマップに現在地を表示し、コースを外れたときにお知らせします。',
        note: 'アプリが現在地を送信することはありません。',
      },
      bluetooth: {
        title: '見どころをご案内',
        purpose: 'Bluetoothで道ぞいのビーコンを見つけ、道順や近くの野鳥・植物をご案内します。',
        note: 'ご案内するのは散策中だけです。',
      },
      notifications: {
        title: '景色を楽しみながら',
        purpose: 'スマートフォンをポケットに入れたままでも、見どころに近づくと通知が届きます。',
        note: 'どの許可も、あとから設定で変更できます。',
      },
    },
  },
});
