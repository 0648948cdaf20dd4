import { expect, findBirdGuidance, startAudioMonitor, test } from './fixtures';
import { getButton } from './fixtures/locators';
import { openSpecies } from './fixtures/openSpecies';
import { buildPackFiles, FIXED_PACK_CONTENT } from '../../dev/pack-server';

const [BIRD] = FIXED_PACK_CONTENT.species;

async function openBird({ page, simulator }, prepareApp = async () => {}) {
  await page.goto('/');
  await simulator.completeSetup();
  await prepareApp();
  const { listPlayers } = await startAudioMonitor(page);
  await openSpecies(page, BIRD);
  const waitForPosition = (playerIndex, positionSec) =>
    expect
      .poll(async () => (await listPlayers())[playerIndex]?.positionSec ?? 0, { intervals: [50] })
      .toBeGreaterThan(positionSec);
  return { listPlayers, waitForPosition };
}

test('acceptance 3: Bird call playback', async ({ page, simulator }) => {
  const { listPlayers, waitForPosition } = await openBird({ page, simulator });
  await expect(getButton(page, 'Play Song')).toBeInViewport({ ratio: 1 });

  await getButton(page, /^Play Song, /).click();
  await waitForPosition(0, 0.1);
  await getButton(page, /^Play Contact call, /).click();
  await waitForPosition(1, 0.1);

  const players = await listPlayers();
  expect(players).toMatchObject([{ isPlaying: false }, { isPlaying: true }]);
  await waitForPosition(1, players[1].positionSec);
  await expect(getButton(page, /^Pause Contact call, /)).toBeVisible();
});

test('the bar and the spectrogram seek, and a finished clip plays again', async ({
  page,
  simulator,
}) => {
  const { listPlayers, waitForPosition } = await openBird({ page, simulator });
  const panel = await page.getByTestId('spectrogram').boundingBox();
  const slider = page.getByRole('slider', { name: 'Playback position' });
  const getCenterX = (locator) => locator.boundingBox().then(({ x, width }) => x + width / 2);

  await page.mouse.click(panel.x + panel.width * 0.4, panel.y + 20);
  await expect(page.getByText('0:02 / 0:06')).toBeVisible();
  await slider.hover();
  await page.mouse.down();
  await page.mouse.move(panel.x + panel.width * 0.9, panel.y + panel.height + 10, { steps: 3 });
  await page.mouse.up();
  await expect(page.getByText('0:05 / 0:06')).toBeVisible();
  for (const marker of [page.getByTestId('playhead'), slider.locator('> div').nth(1)]) {
    expect(Math.abs((await getCenterX(marker)) - panel.x - panel.width * 0.9)).toBeLessThan(1.5);
  }

  await getButton(page, 'Play Song').click();
  await expect(page.getByText('0:00 / 0:06')).toBeVisible();
  expect(await listPlayers()).toEqual([{ isPlaying: false, positionSec: 0 }]);
  await getButton(page, 'Play Song').click();
  await waitForPosition(0, 0.1);
});

test('half speed keeps the pitch', async ({ page, simulator }) => {
  await openBird({ page, simulator });
  await page.evaluate(() => {
    HTMLMediaElement.prototype.play = async function () {
      window.playedSettings = [this.playbackRate, this.preservesPitch];
    };
  });
  await page.getByRole('checkbox', { name: '0.5× speed' }).click();
  await getButton(page, 'Play Song').click();
  await expect.poll(() => page.evaluate(() => window.playedSettings)).toEqual([0.5, true]);
});

test('a notification tap stops the call', async ({ page, simulator }) => {
  const { area, beacon, message } = findBirdGuidance(FIXED_PACK_CONTENT);
  const { listPlayers, waitForPosition } = await openBird({ page, simulator }, async () => {
    await getButton(page, /^Walking Maps/).click();
    await page.getByRole('button', { name: area.nameEn }).click();
    await getButton(page, 'Start walk').click();
  });
  await page.getByRole('checkbox', { name: '0.5× speed' }).click();
  await getButton(page, 'Play Song').click();
  await waitForPosition(0, 0.1);

  await simulator.emitBeacon({ ...beacon, rssi: -60 });
  await page.getByTestId('simulator-notification').click();
  await expect(page.getByRole('heading', { name: message.titleEn })).toBeVisible();
  expect(await listPlayers()).toMatchObject([{ isPlaying: false }]);
});

test('a corrupt file shows a message on its clip, and the other clip plays', async ({
  page,
  server,
  simulator,
}) => {
  await server.publishPack({
    files: buildPackFiles().set('calls/uguisu-song.wav', Buffer.from('corrupt')),
  });
  const { waitForPosition } = await openBird({ page, simulator });
  await getButton(page, 'Play Song').click();
  await expect(getButton(page, /^Play Song, /)).toContainText('could not be played');
  await getButton(page, /^Play Contact call, /).click();
  await waitForPosition(0, 0.1);
});
