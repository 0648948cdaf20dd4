export interface SoundStatus {
  isLoaded: boolean;
  isPlaying: boolean;
  positionSec: number;
  /** True on the one update that reports the end of the file. */
  didFinish: boolean;
  /** Set when the file cannot be loaded or decoded. */
  errorMessage: string | null;
}

/** One loaded file. No method may be called after `release`. */
export interface Sound {
  play(): void;
  pause(): void;
  seekTo(positionSec: number): Promise<void>;
  /** Changes the speed and keeps the pitch. */
  setPlaybackRate(rate: number): void;
  release(): void;
}

export interface AudioPlayer {
  configureSession(options: { playsInSilentMode: boolean }): Promise<void>;
  /** Starts loading. It takes no audio focus, and calls `onStatus` only after it has returned. */
  createSound(uri: string, onStatus: (status: SoundStatus) => void): Sound;
}
