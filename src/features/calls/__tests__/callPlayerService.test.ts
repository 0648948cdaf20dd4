import { FakeDevice, flushPromises } from '../../../../test/fakes';

let device, services, callPlayer, audioPlayer, song, contactCall, otherBirdSong;

beforeEach(async () => {
  device = new FakeDevice();
  services = await device.completeSetup();
  ({ callPlayer } = services);
  ({ audioPlayer } = device);
  [song, contactCall, otherBirdSong] = services.contentPack.store.getState().catalog.calls;
});

const getState = () => callPlayer.store.getState();
const getSound = () =>
  audioPlayer.sounds.findLast(({ uri }) => uri.endsWith(getState().selectedCall.localPath));
const openBird = (isReturnVisit = false) =>
  callPlayer.openCalls([song, contactCall], { isReturnVisit });

async function playCall(call) {
  callPlayer.playCall(call);
  await flushPromises();
}

async function expectPlayingCalls(...calls) {
  await flushPromises();
  expect(audioPlayer.listPlayingUris()).toEqual(
    calls.map(({ localPath }) => expect.stringContaining(localPath)),
  );
  expect(getState().isPlaying).toBe(calls.length > 0);
}

test("leaves the audio session, and so the user's music, alone until a call plays", async () => {
  openBird();
  callPlayer.seekTo(2);
  callPlayer.setPlaybackRate(0.5);
  await expectPlayingCalls();
  expect(audioPlayer.playsInSilentMode).toBeNull();

  await playCall(song);
  expect(audioPlayer.playsInSilentMode).toBe(false);
  expect(audioPlayer.sounds).toMatchObject([
    { playbackRate: 0.5, status: { positionSec: 2 } },
    { status: { isLoaded: true, isPlaying: false } },
  ]);
});

test('a preloaded call replaces the next clip, and plays without loading again', async () => {
  const thirdCall = otherBirdSong;
  callPlayer.openCalls([song, contactCall, thirdCall], { isReturnVisit: false });
  await playCall(song);
  callPlayer.preloadCall(thirdCall);
  await expectPlayingCalls(song);
  expect(audioPlayer.sounds.map(({ isReleased }) => isReleased)).toEqual([false, true, false]);

  await playCall(thirdCall);
  await expectPlayingCalls(thirdCall);
  expect(getSound()).toBe(audioPlayer.sounds[2]);
});

test('after leaving one bird mid-call, only the next bird sounds, from 0:00 at full speed', async () => {
  const closeFirstBird = openBird();
  callPlayer.setPlaybackRate(0.5);
  await playCall(song);
  getSound().emitStatus({ positionSec: 3 });

  callPlayer.openCalls([otherBirdSong], { isReturnVisit: false });
  callPlayer.playCall(otherBirdSong);
  closeFirstBird();
  callPlayer.playCall(song);

  await expectPlayingCalls(otherBirdSong);
  expect(getSound()).toMatchObject({ playbackRate: 1, status: { positionSec: 0 } });
  expect(getState().positionSec).toBe(0);
});

test('a paused call resumes at its position, and the next clip keeps the speed', async () => {
  openBird();
  await playCall(song);
  getSound().emitStatus({ positionSec: 3 });
  callPlayer.setPlaybackRate(0.5);
  callPlayer.pausePlayback();
  await expectPlayingCalls();
  await playCall(song);
  expect(getState()).toMatchObject({ isPlaying: true, positionSec: 3 });

  await playCall(contactCall);
  await expectPlayingCalls(contactCall);
  expect(getSound()).toMatchObject({ playbackRate: 0.5, status: { positionSec: 0 } });
});

test('a finished call returns to 0:00, and plays again only on request', async () => {
  openBird();
  await playCall(song);
  getSound().emitStatus({ positionSec: 6, isPlaying: false, didFinish: true });
  await expectPlayingCalls();
  expect(getState().positionSec).toBe(0);
  await playCall(song);
  expect(getState()).toMatchObject({ isPlaying: true, positionSec: 0 });
});

test('a position reported during a seek does not move the progress back', async () => {
  openBird();
  await playCall(song);
  callPlayer.seekTo(5);
  getSound().emitStatus({ positionSec: 1 });
  expect(getState().positionSec).toBe(5);
});

test('a return visit keeps the selected clip', async () => {
  const closeBird = openBird();
  await playCall(contactCall);
  closeBird();
  openBird(true);
  await expectPlayingCalls();
  expect(getState().selectedCall).toBe(contactCall);
});

test('the silent-mode hint gives way to the field manners 8 s after a play tap', async () => {
  openBird();
  await playCall(song);
  await device.clock.advanceTime(7999);
  expect(getState().silentModeHint).toBe('possible');
  await device.clock.advanceTime(1);
  expect(getState().silentModeHint).toBe('none');
});

test('silent mode is respected and explained only while autoplay is off', async () => {
  audioPlayer.isSilentModeOn = true;
  openBird();
  await playCall(song);
  expect(getState()).toMatchObject({ isPlaying: false, silentModeHint: 'possible' });
  await device.clock.advanceTime(1000);
  expect(getState().silentModeHint).toBe('detected');

  audioPlayer.isSilentModeOn = false;
  await playCall(song);
  await device.clock.advanceTime(1000);
  expect(getState()).toMatchObject({ isPlaying: true, silentModeHint: 'possible' });

  audioPlayer.isSilentModeOn = true;
  await services.preferences.updatePreferences({ audioAutoplay: true });
  openBird();
  await expectPlayingCalls(song);
  expect(getState().silentModeHint).toBe('none');
});

test.each([
  ['the URI lookup', () => jest.spyOn(device.packFileStore, 'resolveUri')],
  ['creating the sound', () => jest.spyOn(audioPlayer, 'createSound')],
  ['configuring the session', () => jest.spyOn(audioPlayer, 'configureSession')],
])('an error in %s marks the clip, and a retry clears the mark', async (_name, createSpy) => {
  const warnSpy = jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  const failingSpy = createSpy().mockImplementation(() => {
    throw new Error('unavailable');
  });
  openBird();
  await playCall(contactCall);
  failingSpy.mockRestore();
  expect(getState().failedCallIds).toEqual([contactCall.id]);
  expect(audioPlayer.listUnreleasedSounds()).toEqual([]);

  await playCall(contactCall);
  await expectPlayingCalls(contactCall);
  expect(getState().failedCallIds).toEqual([]);
  warnSpy.mockRestore();
});
