import { render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';

import { App } from '@/App';

import { BIRD_BEACON, POINT_BEACON, startGuidedWalk, SUMMIT_BEACON } from './guidanceFixture';
import { FIXED_PACK_CONTENT } from '../../../../dev/pack-server';
import { performAction, pressControl, renderApp } from '../../../../test/renderApp';

const MESSAGE_BODY = 'Keep left at the fork. The boards are slippery after rain.';

afterEach(() => jest.restoreAllMocks());

function tapNotification({ device, notifications }) {
  device.notificationScheduler.tapNotification(notifications[0]);
}

function openMap({ services }) {
  services.notifications.setPendingTarget({ screen: 'AreaMap', areaId: 'pond-loop' });
}

test('a cold-start tap opens Notification Detail once, and the next launch opens Home', async () => {
  const walk = await startGuidedWalk();
  await walk.emitBeacon(POINT_BEACON);
  await walk.device.terminateProcess();
  tapNotification(walk);
  await renderApp(await walk.device.startProcess());
  expect(await screen.findByText(MESSAGE_BODY)).toBeOnTheScreen();
  await pressControl('Back');
  expect(screen.queryByText(MESSAGE_BODY)).toBeNull();

  screen.unmount();
  await renderApp(await walk.device.startProcess());
  expect(await screen.findByLabelText(/^Walking Maps/)).toBeOnTheScreen();
  expect(screen.queryByText(MESSAGE_BODY)).toBeNull();
});

test('explains a target that an update removed, and then a deleted pack', async () => {
  const walk = await startGuidedWalk();
  await walk.emitBeacon(POINT_BEACON);
  await walk.updatePack({ beacons: [], messages: [], points: FIXED_PACK_CONTENT.points.slice(1) });
  tapNotification(walk);
  await renderApp(walk.services);
  expect(await screen.findByText('This point is no longer on the map')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Show on map')).toBeNull();

  await performAction(walk.services.contentPack.deletePack);
  expect(screen.getByText('The park content is not on this phone')).toBeOnTheScreen();
  expect(screen.getByText(MESSAGE_BODY)).toBeOnTheScreen();
});

test('ignores a tap without a target, and explains a message that is no longer stored', async () => {
  const { device, services } = await startGuidedWalk();
  await renderApp(services);
  await performAction(() => device.notificationScheduler.tapNotification({ data: {} }));
  expect(screen.queryByLabelText('Back')).toBeNull();

  const data = { screen: 'NotificationDetail', deliveryId: 'unknown' };
  await performAction(() => device.notificationScheduler.tapNotification({ data }));
  expect(screen.getByText('This message is no longer available')).toBeOnTheScreen();
});

test('a failed start is shown, and Retry starts the walk', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const walk = await startGuidedWalk();
  await walk.services.walks.endWalk();
  await walk.restartProcess();
  openMap(walk);
  await renderApp(walk.services);
  jest.spyOn(walk.device.database, 'runStatement').mockRejectedValueOnce(new Error('SQLITE_FULL'));
  await pressControl('Start walk');
  expect(screen.getByText('Could not start the walk')).toBeOnTheScreen();
  await pressControl('Retry');
  expect(screen.getByText('Guidance is on')).toBeOnTheScreen();
});

test('a hit that does not notify causes no render and no database access', async () => {
  const walk = await startGuidedWalk();
  await walk.emitBeacon(POINT_BEACON);
  const recordRender = jest.fn();
  render(
    <Profiler id="app" onRender={recordRender}>
      <App services={walk.services} />
    </Profiler>,
  );
  await performAction(() => openMap(walk));
  expect(await screen.findByText('Guidance is on')).toBeOnTheScreen();
  await performAction(() => undefined);
  expect(recordRender).toHaveBeenCalled();
  recordRender.mockClear();
  const databaseSpies = ['executeScript', 'runStatement', 'queryRows'].map((methodName) =>
    jest.spyOn(walk.device.database, methodName),
  );

  await performAction(async () => {
    await walk.emitBeacon(POINT_BEACON);
    await walk.emitBeacon(BIRD_BEACON, -90);
    await walk.emitBeacon(SUMMIT_BEACON);
  });
  for (const spy of [recordRender, ...databaseSpies]) expect(spy).not.toHaveBeenCalled();
});
