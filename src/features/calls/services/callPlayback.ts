/** The sound of one call. It accepts commands while it loads, and drops them once it is released. */
import type { AppAdapters, Sound, SoundStatus, Unsubscribe } from '@/adapters';

export interface CallPlayback {
  play(session: { playsInSilentMode: boolean }): void;
  pause(): void;
  seekTo(positionSec: number): void;
  setPlaybackRate(rate: number): void;
  release(): void;
}

export type PlaybackDependencies = Pick<AppAdapters, 'audioPlayer' | 'clock' | 'packFileStore'>;

interface PlaybackListener {
  onLoad(): void;
  onProgress(progress: { isPlaying?: boolean; positionSec?: number }): void;
  /** The player accepted `play` and did not start, as Android's does in silent mode. */
  onPlayIgnored(): void;
  onFailure(error: unknown): void;
}

const START_TIMEOUT_MS = 700;

export function createCallPlayback(
  { audioPlayer, clock, packFileStore }: PlaybackDependencies,
  storePath: string,
  listener: PlaybackListener,
): CallPlayback {
  let sound: Sound | undefined;
  let isReleased = false;
  let playRequestId = 0;
  let pendingSeekCount = 0;
  let cancelStartTimeout: Unsubscribe | undefined;
  let resolveLoadedSound: (loadedSound: Sound) => void;
  const loading = new Promise<Sound>((resolve) => (resolveLoadedSound = resolve));

  function reportFailure(error: unknown): void {
    if (!isReleased) listener.onFailure(error);
  }

  function runWhenLoaded(command: (loadedSound: Sound) => unknown): void {
    loading.then((loadedSound) => !isReleased && command(loadedSound)).catch(reportFailure);
  }

  function cancelPlayRequest(): void {
    playRequestId += 1;
    cancelStartTimeout?.();
  }

  function pausePlayback(): void {
    cancelPlayRequest();
    runWhenLoaded((loadedSound) => loadedSound.pause());
  }

  function seekTo(positionSec: number): void {
    pendingSeekCount += 1;
    listener.onProgress({ positionSec });
    runWhenLoaded(async (loadedSound) => {
      await loadedSound.seekTo(positionSec);
      pendingSeekCount -= 1;
    });
  }

  function handleStatus(status: SoundStatus): void {
    const { isLoaded, isPlaying, positionSec, didFinish, errorMessage } = status;
    if (errorMessage !== null) {
      reportFailure(new Error(`cannot play "${storePath}": ${errorMessage}`));
      return;
    }
    if (isLoaded && sound) resolveLoadedSound(sound);
    if (isPlaying) cancelStartTimeout?.();
    // Until a seek completes, a status can still carry the previous position.
    listener.onProgress(pendingSeekCount > 0 ? { isPlaying } : { isPlaying, positionSec });
    if (didFinish) {
      // Without the pause, Android plays again after the seek.
      pausePlayback();
      seekTo(0);
    }
  }

  async function loadSound(): Promise<void> {
    const uri = await packFileStore.resolveUri(storePath);
    if (!isReleased) sound = audioPlayer.createSound(uri, handleStatus);
  }

  loadSound().catch(reportFailure);
  runWhenLoaded(listener.onLoad);

  return {
    play(session): void {
      cancelPlayRequest();
      const requestId = playRequestId;
      runWhenLoaded(async (loadedSound) => {
        await audioPlayer.configureSession(session);
        if (requestId !== playRequestId) return;
        cancelStartTimeout = clock.scheduleTimeout(listener.onPlayIgnored, START_TIMEOUT_MS);
        loadedSound.play();
      });
    },
    pause: pausePlayback,
    seekTo,
    setPlaybackRate: (rate) => runWhenLoaded((loadedSound) => loadedSound.setPlaybackRate(rate)),
    release(): void {
      isReleased = true;
      cancelPlayRequest();
      sound?.release();
    },
  };
}
