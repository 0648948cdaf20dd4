import { expect, findBirdGuidance, finishOnboarding, startAudioMonitor, test } from './fixtures';
import { getButton } from './fixtures/locators';

test.use({ packSource: process.env.CONTENT_DIRECTORY ? 'contentDirectory' : 'sample' });

test('a walk leads from the pack download, through a beacon notification, to a bird call', async ({
  page,
  server,
  simulator,
}) => {
  const content = await server.readContent();
  const { area, beacon, message, species } = findBirdGuidance(content);
  const advertisement = { uuid: beacon.uuid, major: beacon.major, minor: beacon.minor, rssi: -60 };
  const messageTitle = message.titleEn ?? message.title;

  await test.step('download the pack', async () => {
    await page.goto('/');
    await finishOnboarding(page);
    await getButton(page, 'Download').click();
    const birdCount = content.species.filter(({ kind }) => kind === 'bird').length;
    await expect(getButton(page, `Birds, ${birdCount} species`)).toBeVisible({ timeout: 60_000 });
  });

  await test.step('open the map with its route and points', async () => {
    await getButton(page, /^Walking Maps/).click();
    await page.getByRole('button', { name: area.nameEn ?? area.name }).click();
    await expect(page.locator('.leaflet-overlay-pane path').first()).toBeVisible();
    for (const point of content.points.filter(({ areaId }) => areaId === area.id)) {
      await expect(
        page
          .getByLabel(point.titleEn ?? point.title)
          .filter({ visible: true })
          .first(),
      ).toBeInViewport();
    }
  });

  await test.step('start the walk at the beacon', async () => {
    await simulator.setLocation({ lat: beacon.lat, lon: beacon.lon, accuracyM: 8 });
    await getButton(page, 'Start walk').click();
    await expect(getButton(page, 'Stop')).toBeVisible();
    await expect(page.getByLabel('Your position')).toBeInViewport();
  });

  await test.step('receive a notification for repeated advertisements', async () => {
    await simulator.emitBeacon(advertisement);
    await simulator.emitBeacon(advertisement);
    await expect(page.getByTestId('simulator-notification')).toContainText(messageTitle);
    await simulator.emitBeacon(advertisement);
  });

  await test.step('open the species from the notification', async () => {
    await page.getByTestId('simulator-notification').click();
    await expect(page.getByRole('heading', { name: messageTitle })).toBeVisible();
    await getButton(page, 'Open in the guide').click();
    await expect(page.getByText(species.scientificName).filter({ visible: true })).toBeVisible();
  });

  await test.step('play its call', async () => {
    const audioMonitor = await startAudioMonitor(page);
    await getButton(page, /^Play /)
      .first()
      .click();
    await expect
      .poll(async () => (await audioMonitor.listPlayers())[0]?.positionSec)
      .toBeGreaterThan(0.2);
  });

  expect(await simulator.listNotifications()).toMatchObject([{ title: messageTitle }]);
});
