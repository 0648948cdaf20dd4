import * as fc from 'fast-check';
import { createStore } from 'zustand/vanilla';

import { createPackCatalog } from '@/features/content-pack';

import { FIXED_PACK_CONTENT } from '../../../../dev/pack-server';
import { FakeAppLifecycle } from '../../../../test/fakes/FakeAppLifecycle';
import { FakeAudioPlayer } from '../../../../test/fakes/FakeAudioPlayer';
import { FakeClock, flushPromises } from '../../../../test/fakes/FakeClock';
import { createCallPlayerService } from '../services/callPlayerService';

const BIRD_CALLS = [FIXED_PACK_CONTENT.calls.slice(0, 2), FIXED_PACK_CONTENT.calls.slice(2)];

/** A service whose asynchronous operations finish only on command, in any order. */
function createHarness(audioAutoplay) {
  const pendingOperations = [];
  const audioPlayer = new FakeAudioPlayer();
  const appLifecycle = new FakeAppLifecycle();
  const createPackState = () => ({ catalog: createPackCatalog(FIXED_PACK_CONTENT, 'pack') });
  const contentPack = { store: createStore(createPackState) };
  audioPlayer.waitForDevice = () => new Promise((resolve) => pendingOperations.push(resolve));
  const service = createCallPlayerService({
    appLifecycle,
    audioPlayer,
    contentPack,
    clock: new FakeClock(),
    packFileStore: { resolveUri: (path) => audioPlayer.waitForDevice().then(() => path) },
    preferences: { store: createStore(() => ({ audioAutoplay })) },
  });

  const model = { calls: BIRD_CALLS[0], closeCalls: null, requestedCall: null };
  const commands = {
    openBird(value) {
      model.calls = BIRD_CALLS[value % BIRD_CALLS.length];
      const closePreviousCalls = model.closeCalls;
      const isReturnVisit = value > 7;
      model.closeCalls = service.openCalls(model.calls, { isReturnVisit });
      closePreviousCalls?.();
      model.requestedCall = audioAutoplay && !isReturnVisit ? model.calls[0] : null;
    },
    playCall(value) {
      const call = model.calls[value % model.calls.length];
      service.playCall(call);
      if (model.closeCalls) model.requestedCall = call;
    },
    pausePlayback() {
      service.pausePlayback();
      model.requestedCall = null;
    },
    leaveBird() {
      model.closeCalls?.();
      model.closeCalls = null;
      model.requestedCall = null;
    },
    switchApps() {
      appLifecycle.setState('background');
      appLifecycle.setState('active');
      model.requestedCall = null;
    },
    replacePack() {
      contentPack.store.setState(createPackState());
      model.requestedCall = null;
    },
    preloadCall: (value) => service.preloadCall(model.calls[value % model.calls.length]),
    seekTo: (value) => service.seekTo(value),
    setPlaybackRate: (value) => service.setPlaybackRate(value % 2 ? 0.5 : 1),
  };

  async function finishOperation(index) {
    pendingOperations.splice(index % pendingOperations.length, 1)[0]?.();
    await flushPromises();
  }

  async function finishAllOperations() {
    do await finishOperation(0);
    while (pendingOperations.length > 0);
  }

  const listExpectedUris = () =>
    model.requestedCall ? [`pack/${model.requestedCall.localPath}`] : [];
  return { audioPlayer, service, commands, finishOperation, finishAllOperations, listExpectedUris };
}

const stepArbitrary = fc.record({
  commandName: fc.oneof(
    fc.constantFrom('playCall', 'playCall', 'openBird'),
    fc.constantFrom(...Object.keys(createHarness(false).commands)),
  ),
  value: fc.nat(11),
  finishedIndexes: fc.array(fc.nat(5), { maxLength: 4 }),
});

test('no sequence of commands plays an unrequested call, or leaves a sound unreleased', async () => {
  const property = fc.asyncProperty(
    fc.boolean(),
    fc.array(stepArbitrary, { maxLength: 30, size: 'max' }),
    async (audioAutoplay, steps) => {
      const harness = createHarness(audioAutoplay);
      const { audioPlayer, commands, listExpectedUris } = harness;
      for (const { commandName, value, finishedIndexes } of steps) {
        commands[commandName](value);
        for (const index of finishedIndexes) {
          await harness.finishOperation(index);
          // The selected clip and the preloaded next one.
          expect(audioPlayer.listUnreleasedSounds().length).toBeLessThanOrEqual(2);
          expect(audioPlayer.listPlayingUris().length).toBeLessThanOrEqual(1);
          for (const uri of audioPlayer.listPlayingUris())
            expect(listExpectedUris()).toContain(uri);
        }
      }
      await harness.finishAllOperations();
      expect(audioPlayer.listPlayingUris()).toEqual(listExpectedUris());
      expect(harness.service.store.getState().isPlaying).toBe(listExpectedUris().length > 0);

      commands.leaveBird();
      await harness.finishAllOperations();
      expect(audioPlayer.listUnreleasedSounds()).toEqual([]);
      expect(audioPlayer.sounds.some((sound) => sound.wasUsedAfterRelease)).toBe(false);
    },
  );
  await fc.assert(property, { seed: 20270515, numRuns: 250 });
});
