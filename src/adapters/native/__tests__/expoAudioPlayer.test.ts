import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import { createExpoAudioPlayer } from '../expoAudioPlayer';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));

function createSound() {
  const calls = [];
  const player = {
    playing: false,
    addListener: jest.fn(() => ({ remove: () => calls.push(['removeListener']) })),
  };
  for (const name of ['play', 'pause', 'seekTo', 'setPlaybackRate', 'remove', 'release']) {
    player[name] = (...parameters) => calls.push([name, ...parameters]);
  }
  createAudioPlayer.mockReturnValue(player);
  const onStatus = jest.fn();
  const sound = createExpoAudioPlayer().createSound('file:///call.mp3', onStatus);
  return { player, sound, calls, onStatus, emitStatus: player.addListener.mock.lastCall[1] };
}

test.each([true, false])(
  'sets the whole audio mode with playsInSilentMode %s',
  async (playsInSilentMode) => {
    await createExpoAudioPlayer().configureSession({ playsInSilentMode });
    expect(setAudioModeAsync.mock.lastCall[0]).toMatchObject({
      playsInSilentMode,
      interruptionMode: 'doNotMix',
      shouldPlayInBackground: false,
    });
  },
);

test('seeks exactly, keeps the pitch, and silences the player before releasing it', async () => {
  const { sound, calls } = createSound();
  sound.play();
  await sound.seekTo(1.5);
  sound.setPlaybackRate(0.5);
  sound.release();
  expect(calls).toEqual([
    ['play'],
    ['seekTo', 1.5, 0, 0],
    ['setPlaybackRate', 0.5, 'high'],
    ['removeListener'],
    ['pause'],
    ['remove'],
    ['release'],
  ]);
});

test('reports each end of the file once', () => {
  const { onStatus, emitStatus } = createSound();
  [true, true, false, true].forEach((didJustFinish) => emitStatus({ didJustFinish }));
  expect(onStatus.mock.calls.map(([status]) => status.didFinish)).toEqual([
    true,
    false,
    false,
    true,
  ]);
});

test('reports playback as continuing during a seek', () => {
  const { player, onStatus, emitStatus } = createSound();
  player.playing = true;
  emitStatus({ playing: false });
  expect(onStatus.mock.lastCall[0].isPlaying).toBe(true);
});

test('reports a decoding error', () => {
  const { onStatus, emitStatus } = createSound();
  emitStatus({
    isLoaded: false,
    playing: false,
    currentTime: 0,
    didJustFinish: false,
    error: 'Source error',
  });
  expect(onStatus).toHaveBeenCalledWith({
    isLoaded: false,
    isPlaying: false,
    positionSec: 0,
    didFinish: false,
    errorMessage: 'Source error',
  });
});
