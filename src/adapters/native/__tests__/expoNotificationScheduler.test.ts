import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createExpoNotificationScheduler } from '../expoNotificationScheduler';

let mockLastResponse = null;
jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, HIGH: 6 },
  DEFAULT_ACTION_IDENTIFIER: 'default',
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getPresentedNotificationsAsync: async () => [{ request: { identifier: 'n1' } }],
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

test('rejects only while the Android channel is blocked', async () => {
  const platformOverride = jest.replaceProperty(Platform, 'OS', 'android');
  const { presentNotification } = createExpoNotificationScheduler();
  Notifications.getNotificationChannelAsync.mockResolvedValue({ importance: 2 });
  await expect(presentNotification({ id: 'n1' })).rejects.toThrow('"walk-guidance" is blocked');
  Notifications.getNotificationChannelAsync.mockResolvedValue({ importance: 6 });
  await expect(presentNotification({ id: 'n1' })).resolves.toBeUndefined();
  platformOverride.restore();
});

test('dismisses a notification by its id', async () => {
  await createExpoNotificationScheduler().dismissNotification('n1');
  expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith('n1');
});

test('lists the ids of the presented notifications', async () => {
  expect(await createExpoNotificationScheduler().listPresentedIds()).toEqual(['n1']);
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
