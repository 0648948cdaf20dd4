/** Plays one call at a time. */
import type { Call } from '@yamabiko/schema';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AppAdapters, Sound } from '@/adapters';
import type { ContentPackService } from '@/features/content-pack';
import type { PreferencesService } from '@/preferences';

export interface CallPlayerService {
  store: StoreApi<{ playingCallId: string | null }>;
  playCall(call: Call): Promise<void>;
  stopPlayback(): void;
}

interface CallPlayerDependencies extends Pick<AppAdapters, 'audioPlayer' | 'packFileStore'> {
  contentPack: ContentPackService;
  preferences: PreferencesService;
}

export function createCallPlayerService({
  audioPlayer,
  contentPack,
  packFileStore,
  preferences,
}: CallPlayerDependencies): CallPlayerService {
  const store = createStore<{ playingCallId: string | null }>(() => ({ playingCallId: null }));
  let sound: Sound | null = null;
  let generation = 0;

  function stopPlayback(): void {
    generation += 1;
    sound?.release();
    sound = null;
    store.setState({ playingCallId: null });
  }

  return {
    store,
    stopPlayback,
    async playCall(call): Promise<void> {
      stopPlayback();
      const requestGeneration = generation;
      const { catalog } = contentPack.store.getState();
      if (!catalog) return;
      await audioPlayer.configureSession({
        playsInSilentMode: preferences.store.getState().audioAutoplay,
      });
      const uri = await packFileStore.resolveUri(catalog.getStorePath(call.localPath));
      if (requestGeneration !== generation) return;
      sound = audioPlayer.createSound(uri, ({ isPlaying }) =>
        store.setState({ playingCallId: isPlaying ? call.id : null }),
      );
      sound.play();
    },
  };
}
