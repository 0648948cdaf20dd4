import type { Call } from '@yamabiko/schema';
import { useStore } from 'zustand';

import { useAppServices } from '@/context';
import { localizeField, useLanguage } from '@/i18n';

import { CALL_STRINGS } from '../strings';

interface PlayToggle {
  isPlaying: boolean;
  actionLabel: string;
  togglePlayback(): void;
}

export function usePlayToggle(call: Call): PlayToggle {
  const { callPlayer } = useAppServices();
  const language = useLanguage();
  const { formatPauseLabel, formatPlayLabel } = CALL_STRINGS[language];
  const label = localizeField(call, 'label', language);
  const isPlaying = useStore(
    callPlayer.store,
    (state) => state.isPlaying && state.selectedCall === call,
  );
  return {
    isPlaying,
    actionLabel: isPlaying ? formatPauseLabel(label) : formatPlayLabel(label),
    togglePlayback: () => (isPlaying ? callPlayer.pausePlayback() : callPlayer.playCall(call)),
  };
}
