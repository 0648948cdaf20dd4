import { screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { FakeDevice } from '../../../../test/fakes';
import { FakeMapRenderer } from '../../../../test/fakes/FakeMapRenderer';
import { leaveLoop, LOOP_ROUTE, walkLoop } from '../../../../test/fakes/walkFixture';
import { performAction, pressControl, renderApp } from '../../../../test/renderApp';

const [START] = LOOP_ROUTE.cells;
const getMapProps = () => screen.UNSAFE_getByType(FakeMapRenderer).props;
const findMarker = (markerId) => getMapProps().scene.markers.find(({ id }) => id === markerId);

function waitForAnnouncement(message) {
  return waitFor(
    () => expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(message),
    { timeout: 10_000 },
  );
}

async function openMap() {
  const device = new FakeDevice();
  const services = await device.completeSetup();
  await renderApp(services);
  await pressControl(/^Walking Maps, /);
  await pressControl('Pond Loop, 1.2 km, 30 min, 3 points, Beacon guidance');
  const emitFix = (fix) => performAction(() => device.locationProvider.emitFix(fix));
  const walkBetween = (startM, endM) => performAction(() => walkLoop(device, startM, endM));
  return { device, services, emitFix, walkBetween };
}

test('the position is found, greys with its age when fixes stop, and is released with the screen', async () => {
  const { device, emitFix } = await openMap();
  expect(screen.getByText('Finding your position')).toBeOnTheScreen();

  await emitFix({ ...START, accuracyM: 14 });
  expect(screen.queryByText('Finding your position')).toBeNull();
  const { fillColor, zIndex } = findMarker('position');
  expect(getMapProps().scene.markers.filter((marker) => marker.zIndex >= zIndex)).toHaveLength(1);
  expect(getMapProps().scene.accuracyCircle).toMatchObject({ ...START, radiusM: 14 });

  await performAction(() => device.clock.advanceTime(125_000));
  expect(screen.getByText('Last position 2 min ago')).toBeOnTheScreen();
  expect(findMarker('position').fillColor).not.toBe(fillColor);

  await emitFix({ ...START, lat: START.lat + 0.1 });
  expect(findMarker('position').fillColor).toBe(fillColor);
  expect(screen.getByText('You are outside this area')).toBeOnTheScreen();

  await pressControl('Home');
  expect(device.locationProvider.watchers.size).toBe(0);
});

test('the camera follows the position until the user pans', async () => {
  const { emitFix } = await openMap();
  const fitRequest = getMapProps().scene.cameraRequest;
  await emitFix(START);
  expect(getMapProps().scene.cameraRequest).toBe(fitRequest);

  await pressControl('Follow my position');
  await performAction(() => getMapProps().onCameraChange(getMapProps().scene.cameraRequest));
  await emitFix(LOOP_ROUTE.cells[4]);
  const followRequest = getMapProps().scene.cameraRequest;
  expect(followRequest).toEqual({ center: LOOP_ROUTE.cells[4] });

  await performAction(() => getMapProps().onUserPan());
  await emitFix(LOOP_ROUTE.cells[8]);
  expect(getMapProps().scene.cameraRequest).toBe(followRequest);
  expect(screen.getByLabelText('Follow my position')).not.toBeChecked();

  await pressControl('Show the whole route');
  expect(getMapProps().scene.cameraRequest).toEqual(fitRequest);
});

test('a walk shows its progress on the map and on Home, and ends with a summary', async () => {
  const { device, services, walkBetween } = await openMap();
  const { catalog } = services.contentPack.store.getState();
  await pressControl('Start walk');
  await walkBetween(0, 400);
  expect(screen.getByLabelText(/^Walked: (390|400|410) m$/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^To go: 8\d0 m$/)).toBeOnTheScreen();
  expect(screen.getByTestId('panel-headline')).toHaveTextContent(/^Next2Bamboo Thicket2\d0 m$/);

  await pressControl('Home');
  await pressControl(/^Walk in progress, Pond Loop, 8\d0 m to go/);
  await performAction(async () => {
    await device.beaconScanner.emitAdvertisement({ ...catalog.beacons[0], rssi: -60 });
    await services.sightings.createSighting(catalog.species[0], {
      seenOn: '2027-05-15',
      area: null,
      note: '',
    });
  });
  await pressControl('Stop');
  await pressControl('Keep walking');
  expect(services.walks.store.getState().walk).not.toBeNull();

  await pressControl('Stop');
  await pressControl('End walk');
  for (const label of [
    'Time: 6 min',
    /^Walked: \d+ m/,
    'Guidance received: 1',
    'Species seen: 1',
  ]) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
  await pressControl('Done');
  expect(screen.getByLabelText('Start walk')).toBeOnTheScreen();
});

test('a fix changes neither the point markers nor their press handler', async () => {
  const { walkBetween } = await openMap();
  await pressControl('Start walk');
  const [marker, { onMarkerPress }] = [findMarker('point-iris-boardwalk'), getMapProps()];
  await walkBetween(0, 300);
  expect(findMarker('point-iris-boardwalk')).toBe(marker);
  expect(getMapProps().onMarkerPress).toBe(onMarkerPress);
});

test('a walk of two minutes stops with no question and no summary', async () => {
  const { device, services } = await openMap();
  await pressControl('Start walk');
  device.clock.timeMs += 120_000;
  await pressControl('Stop');
  expect(services.walks.store.getState().walk).toBeNull();
  expect(screen.queryByText('Your walk')).toBeNull();
});

test('the off-route alert shows until the walker returns, and the finish offers to end the walk', async () => {
  const { device, walkBetween } = await openMap();
  await pressControl('Start walk');
  await walkBetween(0, 20);
  await performAction(() => leaveLoop(device));
  expect(screen.getByText('The route is 100 m to the north')).toBeOnTheScreen();
  await waitForAnnouncement('You are off the route');

  await walkBetween(20, LOOP_ROUTE.lengthM);
  await performAction(() => leaveLoop(device));
  expect(screen.queryByText('You are off the route')).toBeNull();
  expect(screen.getByText('You have reached the finish')).toBeOnTheScreen();
  await waitForAnnouncement('You have reached the finish');
  await pressControl('End walk');
  expect(screen.getByText('Your walk')).toBeOnTheScreen();
});

test('a paused walk says so, and its summary stops at the time limit', async () => {
  const { device, emitFix } = await openMap();
  await pressControl('Start walk');
  device.clock.timeMs += 20 * 3_600_000;
  await emitFix(START);
  await pressControl('Home');
  await pressControl(/^Walk paused after 6 hours, Pond Loop/);
  expect(screen.getByText('Walk paused after 6 hours')).toBeOnTheScreen();
  expect(screen.getByLabelText('Continue walk')).toBeOnTheScreen();

  await pressControl('Stop');
  await pressControl('End walk');
  expect(screen.getByLabelText('Time: 6 h 0 min')).toBeOnTheScreen();
});

test("the panel has the description, the profile and the area's species in season", async () => {
  const { services } = await openMap();
  expect(screen.getByText(/^An easy circuit/)).toBeOnTheScreen();
  expect(screen.getByText('32 m ascent')).toBeOnTheScreen();
  expect(screen.getByText('In season in May')).toBeOnTheScreen();
  expect(screen.getByText('カキツバタ')).toBeOnTheScreen();
  expect(screen.queryByText('ススキ')).toBeNull();

  await performAction(() => services.contentPack.deletePack());
  expect(screen.getByText('Download content to use the maps')).toBeOnTheScreen();
});
