/** Plays one call at a time, and decides when it starts and stops. */
import type { Call } from '@yamabiko/schema';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AppAdapters, Unsubscribe } from '@/adapters';
import type { ContentPackService, PackCatalog } from '@/features/content-pack';
import type { PreferencesService } from '@/preferences';
import { reportError } from '@/utils';

import { type CallPlayback, createCallPlayback, type PlaybackDependencies } from './callPlayback';
import { clampSeekPosition } from '../domain/timeline';

/**
 * Neither platform reports silent mode. iOS plays without sound, so it is `possible` after any play
 * request that respects it. Android does not start, which makes it `detected`.
 */
type SilentModeHint = 'none' | 'possible' | 'detected';

interface CallPlayerState {
  selectedCall: Call | null;
  /** What the player reports, never what was requested. */
  isPlaying: boolean;
  positionSec: number;
  playbackRate: number;
  failedCallIds: readonly string[];
  silentModeHint: SilentModeHint;
}

export interface CallPlayerService {
  store: StoreApi<CallPlayerState>;
  /**
   * Makes `calls` the only playable ones and preloads one, until the returned function is called.
   * `isReturnVisit` keeps the selection and the speed, and suppresses autoplay.
   */
  openCalls(calls: readonly Call[], options: { isReturnVisit: boolean }): Unsubscribe;
  /** Loads a call that is about to be played, in place of the next clip. */
  preloadCall(call: Call): void;
  /** Resumes the selected call, or starts another from 0:00. */
  playCall(call: Call): void;
  pausePlayback(): void;
  seekTo(positionSec: number): void;
  setPlaybackRate(playbackRate: number): void;
}

interface CallPlayerDependencies extends PlaybackDependencies, Pick<AppAdapters, 'appLifecycle'> {
  contentPack: ContentPackService;
  preferences: PreferencesService;
}

/** Long enough to read a `possible` hint, after which the field manners return. */
const HINT_DURATION_MS = 8000;

const STOPPED_STATE = { isPlaying: false, positionSec: 0, silentModeHint: 'none' } as const;
const INITIAL_STATE: CallPlayerState = {
  ...STOPPED_STATE,
  selectedCall: null,
  playbackRate: 1,
  failedCallIds: [],
};

export function createCallPlayerService(dependencies: CallPlayerDependencies): CallPlayerService {
  const { appLifecycle, clock, contentPack, preferences } = dependencies;
  const store = createStore(() => INITIAL_STATE);
  let currentVisit: { calls: readonly Call[] } | null = null;
  let playback: CallPlayback | null = null;
  /** Loaded ahead, because visitors usually go down the list. It receives no command. */
  let nextClip: { call: Call; playback: CallPlayback } | null = null;
  let cancelHintTimeout: Unsubscribe | undefined;

  function releaseNextClip(): void {
    nextClip?.playback.release();
    nextClip = null;
  }

  function stopPlayback(): void {
    cancelHintTimeout?.();
    releaseNextClip();
    playback?.release();
    playback = null;
    store.setState(STOPPED_STATE);
  }

  function resetPlayer(): void {
    stopPlayback();
    store.setState(INITIAL_STATE);
  }

  function setCallFailure(callId: string, hasFailed: boolean): void {
    const { failedCallIds } = store.getState();
    if (failedCallIds.includes(callId) === hasFailed) return;
    const otherIds = failedCallIds.filter((id) => id !== callId);
    store.setState({ failedCallIds: hasFailed ? [...otherIds, callId] : otherIds });
  }

  function replaceHint(currentHint: SilentModeHint, nextHint: SilentModeHint): void {
    if (store.getState().silentModeHint !== currentHint) return;
    store.setState({ silentModeHint: nextHint });
    cancelHintTimeout?.();
    if (nextHint === 'possible')
      cancelHintTimeout = clock.scheduleTimeout(
        () => replaceHint('possible', 'none'),
        HINT_DURATION_MS,
      );
  }

  function isCallVisible(call: Call): boolean {
    return Boolean(currentVisit?.calls.includes(call)) && appLifecycle.getState() === 'active';
  }

  function preloadCall(call: Call): void {
    const { catalog } = contentPack.store.getState();
    const { selectedCall, failedCallIds } = store.getState();
    if (!catalog || !isCallVisible(call) || failedCallIds.includes(call.id)) return;
    if (call === selectedCall || call === nextClip?.call) return;
    releaseNextClip();
    nextClip = { call, playback: createPlayback(call, catalog) };
  }

  function preloadNextClip(currentCall: Call): void {
    const calls = currentVisit?.calls ?? [currentCall];
    if (!nextClip) preloadCall(calls[(calls.indexOf(currentCall) + 1) % calls.length]);
  }

  function createPlayback(call: Call, catalog: PackCatalog): CallPlayback {
    const isSelected = (): boolean => store.getState().selectedCall === call;
    return createCallPlayback(dependencies, catalog.getStorePath(call.localPath), {
      onLoad: () => setCallFailure(call.id, false),
      onProgress(progress): void {
        if (!isSelected()) return;
        store.setState(progress);
        if (progress.isPlaying) replaceHint('detected', 'possible');
        preloadNextClip(call);
      },
      onPlayIgnored: () => replaceHint('possible', 'detected'),
      onFailure(error): void {
        reportError('playCall', error);
        if (isSelected()) stopPlayback();
        else releaseNextClip();
        setCallFailure(call.id, true);
      },
    });
  }

  /** Selects `call` and returns its playback, or null when its screen is not in the foreground. */
  function loadCall(call: Call): CallPlayback | null {
    const { catalog } = contentPack.store.getState();
    const { selectedCall, playbackRate } = store.getState();
    if (!catalog || !isCallVisible(call)) return null;
    if (playback && call === selectedCall) return playback;

    const preloadedPlayback = nextClip?.call === call ? nextClip.playback : null;
    if (preloadedPlayback) nextClip = null;
    stopPlayback();
    store.setState({ selectedCall: call });
    playback = preloadedPlayback ?? createPlayback(call, catalog);
    playback.setPlaybackRate(playbackRate);
    return playback;
  }

  function playCall(call: Call): void {
    const callPlayback = loadCall(call);
    if (!callPlayback) return;
    const playsInSilentMode = preferences.store.getState().audioAutoplay;
    if (!playsInSilentMode) replaceHint('none', 'possible');
    callPlayback.play({ playsInSilentMode });
  }

  appLifecycle.subscribe((state) => state === 'background' && stopPlayback());
  contentPack.store.subscribe(
    (state, previous) => state.catalog !== previous.catalog && resetPlayer(),
  );

  return {
    store,
    openCalls(calls, { isReturnVisit }): Unsubscribe {
      const visit = { calls };
      currentVisit = visit;
      const retainedCall = calls.find(
        (call) => isReturnVisit && call === store.getState().selectedCall,
      );
      if (retainedCall) stopPlayback();
      else resetPlayer();
      loadCall(retainedCall ?? calls[0]);
      if (!isReturnVisit && preferences.store.getState().audioAutoplay) playCall(calls[0]);
      return () => {
        // A new screen can gain focus before the previous one is told that it lost it.
        if (currentVisit !== visit) return;
        currentVisit = null;
        stopPlayback();
      };
    },
    preloadCall,
    playCall,
    pausePlayback: () => playback?.pause(),
    seekTo(positionSec): void {
      const { selectedCall } = store.getState();
      if (!selectedCall) return;
      loadCall(selectedCall)?.seekTo(clampSeekPosition(positionSec, selectedCall.durationSec));
    },
    setPlaybackRate(playbackRate): void {
      store.setState({ playbackRate });
      playback?.setPlaybackRate(playbackRate);
    },
  };
}
