import { screen } from '@testing-library/react-native';
import { PACK_DOCUMENT_NAMES, packContentSchema } from '@yamabiko/schema';

import { FIXED_PACK_CONTENT } from '../../dev/pack-server';
import { FakeDevice } from '../../test/fakes';
import { performAction, pressControl, renderApp } from '../../test/renderApp';

function omitOptionalFields(schema, value) {
  if (Array.isArray(value))
    return value.map((record) => omitOptionalFields(schema.element, record));
  return Object.fromEntries(
    Object.entries(value).filter(([name]) => !schema.shape[name].safeParse(undefined).success),
  );
}

const CONTENT = Object.fromEntries(
  PACK_DOCUMENT_NAMES.map((name) => [
    name,
    omitOptionalFields(packContentSchema.shape[name], FIXED_PACK_CONTENT[name]),
  ]),
);

/** Installs a pack without optional fields, from a manifest without hashes or parts. */
async function renderMinimalPack() {
  const device = new FakeDevice();
  const pack = await device.packServer.publishPack({ content: CONTENT });
  const { version, sizeMb, url } = pack.manifest;
  pack.manifest = { version, sizeMb, url };
  await renderApp(await device.completeSetup());
  return device;
}

test('a species has its romanized name in the guide, on its page and in My Sightings', async () => {
  await renderMinimalPack();
  await pressControl('Birds');
  await pressControl(/^Uguisu/);
  expect(screen.getByRole('heading', { name: 'Uguisu' })).toBeOnTheScreen();
  await pressControl('Play さえずり');
  expect(screen.getByLabelText('Pause さえずり')).toBeOnTheScreen();

  await pressControl('Mark as seen');
  await pressControl('Save');
  await pressControl('Back');
  await pressControl('Sightings');
  expect(screen.getByText('Uguisu')).toBeOnTheScreen();
});

test('a walk delivers guidance that opens', async () => {
  const device = await renderMinimalPack();
  const [beacon] = CONTENT.beacons;
  await pressControl(/^Walking Maps/);
  await pressControl(new RegExp(`^${CONTENT.areas[0].name}`));
  await pressControl('Start walk');
  await performAction(() => device.beaconScanner.emitAdvertisement({ ...beacon, rssi: -60 }));
  const [notification] = device.notificationScheduler.presentedNotifications;
  await performAction(() => device.notificationScheduler.tapNotification(notification));

  const message = CONTENT.messages.find(({ id }) => id === beacon.messageId);
  expect(screen.getByText(message.body)).toBeOnTheScreen();
});

test('the questionnaire and the media credits show the Japanese text', async () => {
  await renderMinimalPack();
  await pressControl(/^Questionnaire/);
  expect(screen.getByText(CONTENT.survey[0].label)).toBeOnTheScreen();

  await pressControl('Back');
  await pressControl('Settings');
  await pressControl(/credits/);
  expect(screen.getAllByText(CONTENT.photos[0].credit)[0]).toBeOnTheScreen();
});
