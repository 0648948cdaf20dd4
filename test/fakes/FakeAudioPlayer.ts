/** Behaves as Android's player does, which is the stricter of the two platforms. */
import type { AudioPlayer, Sound, SoundStatus } from '@/adapters';

class FakeSound implements Sound {
  isReleased = false;
  wasUsedAfterRelease = false;
  playbackRate = 1;
  status: SoundStatus = {
    isLoaded: false,
    isPlaying: false,
    positionSec: 0,
    didFinish: false,
    errorMessage: null,
  };
  /** Stays set at the end of the file, so a seek without a pause plays again. */
  private playsWhenReady = false;

  constructor(
    private readonly player: FakeAudioPlayer,
    readonly uri: string,
    private readonly onStatus: (status: SoundStatus) => void,
  ) {}

  play() {
    this.recordUse();
    if (this.player.isSilentModeOn && !this.player.playsInSilentMode) return;
    this.playsWhenReady = true;
    this.emitStatus({ isPlaying: true });
  }

  pause() {
    this.recordUse();
    this.playsWhenReady = false;
    this.emitStatus({ isPlaying: false });
  }

  async seekTo(positionSec: number) {
    this.recordUse();
    await this.player.waitForDevice();
    this.emitStatus({ positionSec, isPlaying: this.playsWhenReady });
  }

  setPlaybackRate(rate: number) {
    this.recordUse();
    this.playbackRate = rate;
  }

  release() {
    this.recordUse();
    this.isReleased = true;
  }

  emitStatus(changes: Partial<SoundStatus>) {
    if (this.isReleased) return;
    this.status = { ...this.status, didFinish: false, ...changes };
    this.onStatus(this.status);
  }

  private recordUse() {
    this.wasUsedAfterRelease ||= this.isReleased;
  }
}

export class FakeAudioPlayer implements AudioPlayer {
  readonly sounds: FakeSound[] = [];
  /** Null until the session is configured. */
  playsInSilentMode: boolean | null = null;
  isSilentModeOn = false;
  corruptUriPattern: RegExp | null = null;

  /** Loading, seeking and configuring wait for it. Replace it to make them slow. */
  waitForDevice = async (): Promise<void> => undefined;

  configureSession: AudioPlayer['configureSession'] = async (options) => {
    await this.waitForDevice();
    this.playsInSilentMode = options.playsInSilentMode;
  };

  createSound: AudioPlayer['createSound'] = (uri, onStatus) => {
    const sound = new FakeSound(this, uri, onStatus);
    const isCorrupt = this.corruptUriPattern?.test(uri);
    this.sounds.push(sound);
    void this.waitForDevice().then(() =>
      sound.emitStatus(isCorrupt ? { errorMessage: 'Source error' } : { isLoaded: true }),
    );
    return sound;
  };

  listUnreleasedSounds() {
    return this.sounds.filter((sound) => !sound.isReleased);
  }

  listPlayingUris() {
    return this.listUnreleasedSounds()
      .filter((sound) => sound.status.isPlaying)
      .map((sound) => sound.uri);
  }
}
