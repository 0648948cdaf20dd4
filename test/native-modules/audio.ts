import { File } from 'expo-file-system';

import { registerExpoModule } from './moduleRegistry';

/** The players that have not been released. */
export const audioPlayers = new Set<AudioPlayer>();

class AudioPlayer extends globalThis.expo.SharedObject {
  playing = false;
  uri: string;

  constructor({ uri }) {
    super();
    this.uri = uri;
    audioPlayers.add(this);
    this.emitStatus();
  }

  emitStatus() {
    const isLoaded = new File(this.uri).exists;
    const error = isLoaded ? null : `${this.uri} does not exist`;
    const status = { isLoaded, error, playing: this.playing, currentTime: 0, didJustFinish: false };
    queueMicrotask(() => this.emit('playbackStatusUpdate', status));
  }

  play() {
    this.playing = true;
    this.emitStatus();
  }

  pause() {
    this.playing = false;
    this.emitStatus();
  }

  setPlaybackRate() {}

  remove() {}

  release() {
    audioPlayers.delete(this);
  }
}

registerExpoModule('ExpoAudio', {
  AudioPlayer,
  AudioRecorder: class {},
  async setAudioModeAsync() {},
});
