import { defineStrings } from '@/i18n';

export const CALL_STRINGS = defineStrings({
  en: {
    calls: 'Calls',
    halfSpeed: '0.5×',
    halfSpeedLabel: '0.5× speed',
    position: 'Playback position',
    playbackFailed:
      'This recording could not be played. Try again, or download the content again in Settings.',
    silentModeDetected: 'Silent mode',
    silentModeHint: 'Silent mode mutes calls. Turn it off, or turn on autoplay in Settings.',
    fieldManners: 'Played calls disturb wild birds. Keep the volume low or use earphones.',
    formatPlayLabel: (label: string) => `Play ${label}`,
    formatPauseLabel: (label: string) => `Pause ${label}`,
    formatProgress: (position: string, duration: string) => `${position} of ${duration}`,
  },
  ja: {
    calls: '鳴き声',
    halfSpeed: '0.5倍',
    halfSpeedLabel: '0.5倍速',
    position: '再生位置',
    playbackFailed:
      'この録音を再生できませんでした。もう一度試すか、設定からコンテンツをダウンロードし直してください。',
    silentModeDetected: 'マナーモード中',
    silentModeHint:
      'マナーモード中は音が出ません。解除するか、設定で自動再生をオンにしてください。',
    fieldManners: '再生音は野鳥を驚かせます。音量を下げるか、イヤホンをお使いください。',
    formatPlayLabel: (label) => `${label}を再生`,
    formatPauseLabel: (label) => `${label}を一時停止`,
    formatProgress: (position, duration) => `${duration}中${position}`,
  },
});
