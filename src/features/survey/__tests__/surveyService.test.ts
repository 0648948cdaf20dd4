import fc from 'fast-check';

import { MS_PER_HOUR } from '@/utils';

import { FakeDevice, flushPromises } from '../../../../test/fakes';

const ANSWERS = { satisfaction: 4 };

afterEach(() => jest.restoreAllMocks());

async function submitOnDevice({ mode = 'succeed', isOnline = true, answers = ANSWERS } = {}) {
  const device = new FakeDevice();
  device.surveyServer.mode = mode;
  device.networkMonitor.setOnline(isOnline);
  const { survey } = await device.launchApp();
  await survey.submitResponse(answers);
  await flushPromises();
  return { device, survey, requests: device.surveyServer.receivedSubmissions };
}

function readStoredStates(device) {
  return device.database.queryRows('SELECT status, attempts FROM survey_responses');
}

async function reconnectDevice(device) {
  device.networkMonitor.setOnline(false);
  device.networkMonitor.setOnline(true);
  await flushPromises();
}

test('a submit sends the id, the time and the answers, with empty answers as null', async () => {
  const answers = { choices: [], blank: ' ', comment: 'よい', rating: 5 };
  const { device, survey, requests } = await submitOnDevice({ answers });

  expect(requests).toEqual([
    {
      id: survey.store.getState().responses[0].id,
      answers: { choices: null, blank: null, comment: 'よい', rating: 5 },
      createdAt: new Date(device.clock.timeMs).toISOString(),
    },
  ]);
  expect(await readStoredStates(device)).toEqual([{ status: 'sent', attempts: 1 }]);
});

test('a response that cannot be stored is not sent, and its draft stays', async () => {
  const device = new FakeDevice();
  const { survey } = await device.launchApp();
  survey.saveDraft(ANSWERS);
  await flushPromises();
  jest.spyOn(device.database, 'runStatement').mockRejectedValueOnce(new Error('SQLITE_FULL'));

  await expect(survey.submitResponse(ANSWERS)).rejects.toThrow('SQLITE_FULL');

  expect((await device.launchApp()).survey.store.getState()).toEqual({
    responses: [],
    draft: ANSWERS,
  });
  expect(device.surveyServer.receivedSubmissions).toEqual([]);
});

test.each(['fail', 'portalPage', 'portalRedirect'])(
  'in mode %s it retries after 5 s, 30 s, 2 min and 10 min, and then fails',
  async (mode) => {
    const { device, requests } = await submitOnDevice({ mode });

    for (const [index, delayMs] of [5000, 30_000, 120_000, 600_000].entries()) {
      await device.clock.advanceTime(delayMs - 1);
      expect(await readStoredStates(device)).toEqual([{ status: 'queued', attempts: index + 1 }]);
      await device.clock.advanceTime(1);
      expect(requests).toHaveLength(index + 2);
    }
    await device.launchApp();
    await device.clock.advanceTime(MS_PER_HOUR);

    expect(await readStoredStates(device)).toEqual([{ status: 'failed', attempts: 5 }]);
    expect(requests).toHaveLength(5);
  },
);

test('a hanging request is not repeated until it times out', async () => {
  const { device, requests } = await submitOnDevice({ mode: 'hang' });
  device.surveyServer.mode = 'succeed';
  await reconnectDevice(device);
  expect(requests).toHaveLength(1);

  await device.clock.advanceTime(15_000);
  expect(await readStoredStates(device)).toEqual([{ status: 'queued', attempts: 1 }]);
  await device.clock.advanceTime(5000);
  expect(await readStoredStates(device)).toEqual([{ status: 'sent', attempts: 2 }]);
});

test('a refusal fails at once, and Resend keeps the id and starts five new attempts', async () => {
  const { device, survey, requests } = await submitOnDevice({ mode: 'refuse' });
  expect(await readStoredStates(device)).toEqual([{ status: 'failed', attempts: 1 }]);

  device.surveyServer.mode = 'fail';
  survey.resendResponse(requests[0].id);
  survey.resendResponse(requests[0].id);
  await device.clock.advanceTime(MS_PER_HOUR);

  expect(requests).toEqual(Array(6).fill(requests[0]));
});

test('no attempt is spent offline, or when the connection is lost during a send', async () => {
  const { device, requests } = await submitOnDevice({ mode: 'hang' });
  device.networkMonitor.setOnline(false);

  await device.clock.advanceTime(48 * MS_PER_HOUR);

  expect(await readStoredStates(device)).toEqual([{ status: 'queued', attempts: 0 }]);
  expect(requests).toHaveLength(1);
});

test.each([
  ['a reconnect', reconnectDevice],
  ['a launch', (device) => device.launchApp()],
  ['a return to the foreground', (device) => device.appLifecycle.setState('active')],
])('%s sends at once, without spending an attempt or moving the next', async (_name, trigger) => {
  const { device, requests } = await submitOnDevice({ mode: 'fail' });

  for (let count = 0; count < 9; count++) {
    await device.clock.advanceTime(500);
    await trigger(device);
    await flushPromises();
  }
  expect(requests).toHaveLength(10);
  expect(await readStoredStates(device)).toEqual([{ status: 'queued', attempts: 1 }]);

  await device.clock.advanceTime(500);
  expect(await readStoredStates(device)).toEqual([{ status: 'queued', attempts: 2 }]);
});

test('a response ends sent, and is stored once, after a termination during its send', async () => {
  const answers = { comment: '🐦 a\u0000b \ud83d' };
  const { device, requests } = await submitOnDevice({ mode: 'hang', answers });
  device.surveyServer.mode = 'succeed';

  const { survey } = await device.launchApp();

  expect(survey.store.getState().responses).toMatchObject([{ status: 'sent', answers }]);
  expect(requests).toEqual([requests[0], requests[0]]);
  expect(device.surveyServer.storedIds.size).toBe(1);
});

test('setting the clock back does not stall the queue', async () => {
  const { device } = await submitOnDevice({ mode: 'fail' });
  device.clock.timeMs -= 48 * MS_PER_HOUR;

  await device.launchApp();
  await device.clock.advanceTime(MS_PER_HOUR);

  expect(await readStoredStates(device)).toEqual([{ status: 'failed', attempts: 5 }]);
});

test('a status that cannot be stored is still shown, and the send is not repeated', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const { device, survey, requests } = await submitOnDevice({ isOnline: false });
  jest.spyOn(device.database, 'runStatement').mockRejectedValue(new Error('SQLITE_FULL'));

  await reconnectDevice(device);
  await device.clock.advanceTime(MS_PER_HOUR);

  expect(survey.store.getState().responses).toMatchObject([{ status: 'sent' }]);
  expect(requests).toHaveLength(1);
});

test('after any events, each response ends failed or is held by the server as sent', async () => {
  const eventArbitrary = fc.record({
    mode: fc.constantFrom('succeed', 'hang', 'fail', 'refuse', 'portalPage'),
    isOnline: fc.boolean(),
    action: fc.constantFrom('submit', 'resend', 'relaunch', 'foreground'),
    durationMs: fc.constantFrom(0, 4000, 15_000, 200_000),
  });
  const property = fc.asyncProperty(fc.array(eventArbitrary, { minLength: 4 }), async (events) => {
    const device = new FakeDevice();
    let { survey } = await device.launchApp();
    for (const { mode, isOnline, action, durationMs } of events) {
      device.surveyServer.mode = mode;
      device.networkMonitor.setOnline(isOnline);
      if (action === 'submit') await survey.submitResponse(ANSWERS);
      if (action === 'resend') survey.resendResponse(survey.store.getState().responses[0]?.id);
      if (action === 'relaunch') ({ survey } = await device.launchApp());
      if (action === 'foreground') device.appLifecycle.setState('active');
      await device.clock.advanceTime(durationMs);
    }
    device.networkMonitor.setOnline(true);
    await device.clock.advanceTime(MS_PER_HOUR);

    const rows = await device.database.queryRows('SELECT id, status FROM survey_responses');
    const isSettled = ({ id, status }) =>
      status === 'failed' || (status === 'sent' && device.surveyServer.storedIds.has(id));
    expect(rows).toHaveLength(events.filter(({ action }) => action === 'submit').length);
    expect(rows.filter((row) => !isSettled(row))).toEqual([]);
  });
  await fc.assert(property, { seed: 8, numRuns: 40 });
});
