import type { Locator, Page } from '@playwright/test';

import { expect, type SimulatorProxy, test } from './fixtures';
import { getButton } from './fixtures/locators';
import { walkAlongRoute } from './fixtures/walkAlongRoute';
import { buildPackFiles, FIXED_PACK_CONTENT, generatePng } from '../../dev/pack-server';

const [AREA] = FIXED_PACK_CONTENT.areas;
const [WEST, SOUTH, EAST, NORTH] = AREA.bbox;
const AREA_CENTER = { lat: (SOUTH + NORTH) / 2, lon: (WEST + EAST) / 2, accuracyM: 40 };

async function openAreaMap(
  page: Page,
  simulator: SimulatorProxy,
  prepareDevice?: () => Promise<void>,
) {
  await page.goto('/');
  await simulator.completeSetup();
  await prepareDevice?.();
  await getButton(page, /^Walking Maps/).click();
  await getButton(page, /^Pond Loop/).click();
  await expect(getButton(page, 'Iris Boardwalk')).toBeInViewport();
}

async function getCenter(locator: Locator) {
  const { x, y, width, height } = (await locator.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

async function measureSeparation(first: Locator, second: Locator) {
  const [firstCenter, secondCenter] = [await getCenter(first), await getCenter(second)];
  return Math.hypot(firstCenter.x - secondCenter.x, firstCenter.y - secondCenter.y);
}

async function expectCentered(page: Page, locator: Locator) {
  await expect
    .poll(async () => (await getCenter(locator)).x)
    .toBeCloseTo(page.viewportSize()!.width / 2, -1);
}

test('acceptance 4: Current position', async ({ page, simulator }) => {
  await openAreaMap(page, simulator, () => simulator.setLocation(AREA_CENTER));
  const [dot, route] = [page.getByLabel('Your position'), page.locator('.map-line-base')];

  await expect(dot).toBeInViewport();
  await expect.poll(async () => (await route.boundingBox())?.width).toBeGreaterThan(200);
  await expect.poll(() => measureSeparation(dot, route)).toBeLessThan(5);
  await expect
    .poll(() => measureSeparation(dot, page.locator('.map-accuracy-circle')))
    .toBeLessThan(2);
});

test('acceptance 5: Location denied', async ({ page, simulator }) => {
  await openAreaMap(page, simulator, () => simulator.setPermission('location', 'denied'));

  await expect(page.getByText('Location is off', { exact: true })).toBeVisible();
  await expect(page.getByTestId('map-marker-position')).toHaveCount(0);
  await expect(page.locator('.map-accuracy-circle')).toHaveCount(0);
  await getButton(page, 'Settings').first().click();
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
});

test("a point's sheet opens a linked species, and can centre the point", async ({
  page,
  simulator,
}) => {
  await openAreaMap(page, simulator);
  await getButton(page, 'Iris Boardwalk').click();
  await expect(page.getByText(/^Purple flowers line/)).toBeVisible();
  await page.getByRole('dialog').getByText('カキツバタ', { exact: true }).click();
  await expect(page.getByText('Iris laevigata').filter({ visible: true })).toBeVisible();

  await getButton(page, 'Back').click();
  await getButton(page, 'Show on the map').click();
  await expectCentered(page, getButton(page, 'Iris Boardwalk'));
});

test('a tap on a cluster zooms in until it splits, and leaving during a zoom is harmless', async ({
  page,
  simulator,
}) => {
  await openAreaMap(page, simulator);
  await getButton(page, '2 beacon spots').click();
  await expect(getButton(page, 'Beacon spot')).toHaveCount(3);

  await page.mouse.dblclick(60, 200);
  await getButton(page, 'Back').dispatchEvent('click');
  await getButton(page, /^Summit Trail/).click();
  await expect(getButton(page, 'Summit Lookout')).toBeInViewport();
});

test('a walk is followed until the map is dragged, and its progress survives a reload', async ({
  page,
  simulator,
}) => {
  await openAreaMap(page, simulator);
  await getButton(page, 'Start walk').click();
  await expect(getButton(page, 'Stop')).toBeVisible();
  await walkAlongRoute(page, AREA, 0.03, 0.6);
  await expect(page.getByTestId('panel-headline')).toContainText('Rest Shelter');
  await expectCentered(page, page.getByLabel('Your position'));

  await page.mouse.move(40, 150);
  await page.mouse.down();
  await page.mouse.move(140, 200, { steps: 4 });
  await page.mouse.up();
  await expect(page.getByRole('switch', { name: 'Follow my position' })).not.toBeChecked();

  await page.reload();
  await getButton(page, /^Walk in progress, Pond Loop, \d+ m to go/).click();
  await expect(page.getByLabel(/^Walked: [67]\d0 m$/)).toBeVisible();
});

test('the panel is raised by a drag and lowered by a tap', async ({ page, simulator }) => {
  await openAreaMap(page, simulator);
  const handle = getButton(page, 'Route details');
  await handle.hover();
  await page.mouse.down();
  await page.mouse.move(195, 160, { steps: 10 });
  await page.mouse.up();
  await expect(handle).toHaveAttribute('aria-expanded', 'true');
  await expect(getButton(page, /^1\. Iris Boardwalk/)).toBeInViewport();

  await handle.click();
  await expect(getButton(page, /^1\. Iris Boardwalk/)).not.toBeInViewport();
  await expect(getButton(page, 'Start walk')).toBeInViewport();
});

test('offline, a missing tile shows its ancestor, and pack text stays text', async ({
  page,
  server,
  simulator,
}) => {
  const markup = '<img src=x alt=injected>';
  const content = {
    ...FIXED_PACK_CONTENT,
    park: {
      ...FIXED_PACK_CONTENT.park,
      mapAttributionEn: markup,
      tiles: { extension: 'png' as const, minZoom: 13, maxZoom: 18 },
    },
    points: FIXED_PACK_CONTENT.points.with(1, { ...FIXED_PACK_CONTENT.points[1], titleEn: markup }),
  };
  const files = buildPackFiles(content).set(
    'tiles/13/7243/3214.png',
    generatePng('tile', 256, 256),
  );
  await server.publishPack({ content, files });
  await openAreaMap(page, simulator, () => simulator.setNetworkState('offline'));

  const countDrawnTiles = () =>
    page
      .locator('canvas.leaflet-tile')
      .evaluateAll(
        (tiles: HTMLCanvasElement[]) =>
          tiles.filter(
            (tile) => tile.getContext('2d')!.getImageData(128, 128, 1, 1).data[3] === 255,
          ).length,
      );
  await expect.poll(countDrawnTiles).toBeGreaterThan(3);
  await expect(page.getByText(markup).first()).toBeInViewport();
  await expect(getButton(page, markup)).toHaveText('2');
  await expect(page.getByAltText('injected')).toHaveCount(0);
});

test('the panel expands while it is still resizing for a walk that has just started', async ({
  page,
  simulator,
}) => {
  await openAreaMap(page, simulator);
  const toggle = getButton(page, 'Route details');
  for (const delayMs of [0, 150, 300, 500]) {
    await getButton(page, 'Start walk').click();
    await page.waitForTimeout(delayMs);
    await toggle.dispatchEvent('click');
    await expect.poll(async () => (await toggle.boundingBox())!.y).toBeLessThan(250);
    await expect(toggle).toHaveAttribute('aria-expanded', 'true');
    await toggle.click();
    await expect.poll(async () => (await toggle.boundingBox())!.y).toBeGreaterThan(400);
    await getButton(page, 'Stop').click();
  }
});
