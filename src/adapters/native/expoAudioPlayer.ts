import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import type { AudioPlayer, Sound, SoundStatus } from '../audioPlayer';

const STATUS_INTERVAL_MS = 100;

function createSound(uri: string, onStatus: (status: SoundStatus) => void): Sound {
  const player = createAudioPlayer({ uri }, { updateInterval: STATUS_INTERVAL_MS });
  let wasFinished = false;
  const subscription = player.addListener('playbackStatusUpdate', (status) => {
    // A browser repeats `didJustFinish` until the position leaves the end of the file.
    const didFinish = status.didJustFinish && !wasFinished;
    wasFinished = status.didJustFinish;
    onStatus({
      isLoaded: status.isLoaded,
      // A browser's status says paused during a seek, although playback continues.
      isPlaying: status.playing || player.playing,
      positionSec: status.currentTime,
      didFinish,
      errorMessage: status.error ?? null,
    });
  });

  return {
    play: () => player.play(),
    pause: () => player.pause(),
    // The default seek tolerance on iOS is infinite.
    seekTo: (positionSec) => player.seekTo(positionSec, 0, 0),
    setPlaybackRate: (rate) => player.setPlaybackRate(rate, 'high'),
    release() {
      subscription.remove();
      player.pause();
      // `remove` only unregisters the player; `release` frees the decoder.
      player.remove();
      player.release();
    },
  };
}

export function createExpoAudioPlayer(): AudioPlayer {
  return {
    // Calls do not merge and the defaults differ by platform, so every field is passed.
    configureSession: ({ playsInSilentMode }) =>
      setAudioModeAsync({
        playsInSilentMode,
        interruptionMode: 'doNotMix',
        allowsRecording: false,
        shouldPlayInBackground: false,
        shouldRouteThroughEarpiece: false,
      }),
    createSound,
  };
}
