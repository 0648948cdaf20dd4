import type { AudioPlayer, Sound, SoundStatus } from '@/adapters';

class FakeSound implements Sound {
  isReleased = false;
  playbackRate = 1;
  status: SoundStatus = {
    isLoaded: true,
    isPlaying: false,
    positionSec: 0,
    didFinish: false,
    errorMessage: null,
  };

  constructor(
    readonly uri: string,
    private readonly onStatus: (status: SoundStatus) => void,
  ) {}

  play = () => this.emitStatus({ isPlaying: true });
  pause = () => this.emitStatus({ isPlaying: false });
  seekTo = async (positionSec: number) => this.emitStatus({ positionSec });
  setPlaybackRate = (rate: number) => void (this.playbackRate = rate);
  release = () => void (this.isReleased = true);

  emitStatus(changes: Partial<SoundStatus>) {
    if (this.isReleased) throw new Error(`sound ${this.uri} was used after release`);
    this.status = { ...this.status, didFinish: false, ...changes };
    this.onStatus(this.status);
  }
}

export class FakeAudioPlayer implements AudioPlayer {
  readonly sounds: FakeSound[] = [];
  playsInSilentMode: boolean | null = null;

  configureSession: AudioPlayer['configureSession'] = async (options) =>
    void (this.playsInSilentMode = options.playsInSilentMode);

  createSound: AudioPlayer['createSound'] = (uri, onStatus) => {
    const sound = new FakeSound(uri, onStatus);
    this.sounds.push(sound);
    return sound;
  };

  listPlayingUris() {
    return this.sounds
      .filter((sound) => sound.status.isPlaying && !sound.isReleased)
      .map((sound) => sound.uri);
  }
}
