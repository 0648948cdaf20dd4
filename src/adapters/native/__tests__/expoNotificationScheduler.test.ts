import * as Notifications from 'expo-notifications';

import { createExpoNotificationScheduler } from '../expoNotificationScheduler';

let mockLastResponse = null;
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  DEFAULT_ACTION_IDENTIFIER: 'default',
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
  getLastNotificationResponse: () => mockLastResponse,
  clearLastNotificationResponse: () => (mockLastResponse = null),
}));

function createResponse(id) {
  return {
    actionIdentifier: 'default',
    notification: { date: 1, request: { identifier: id, content: { data: { id } } } },
  };
}

test('shows foreground notifications as banners', async () => {
  createExpoNotificationScheduler();
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;
  expect(await handleNotification()).toEqual({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  });
});

test('presents immediately on the high-importance channel', async () => {
  const scheduler = createExpoNotificationScheduler();
  const content = { title: 'Fork', body: 'Keep left', data: { beaconId: 'b1' } };
  await scheduler.configureChannel('Guidance');
  await scheduler.presentNotification({ id: 'n1', ...content });

  const [channelId, channel] = Notifications.setNotificationChannelAsync.mock.lastCall;
  expect(channel).toMatchObject({ name: 'Guidance', importance: 6 });
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'n1',
    content: { ...content, sound: true },
    trigger: { channelId },
  });
});

test('reports the cold-start tap and later taps once, and replays none', () => {
  mockLastResponse = createResponse('launch');
  const listener = jest.fn();
  createExpoNotificationScheduler().subscribeToTaps(listener);
  const [emitResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  expect(listener).toHaveBeenCalledTimes(1);
  for (const id of ['launch', 'later']) {
    mockLastResponse = createResponse(id);
    emitResponse(mockLastResponse);
  }
  createExpoNotificationScheduler().subscribeToTaps(listener);

  expect(listener.mock.calls.flat()).toEqual([{ id: 'launch' }, { id: 'later' }]);
});
