import { expect, test } from './fixtures';
import { openSpecies } from './fixtures/openSpecies';
import { FIXED_PACK_CONTENT } from '../../dev/pack-server';

test.use({ hasTouch: true });

test.beforeEach(async ({ page, simulator }) => {
  await page.goto('/');
  await simulator.completeSetup();
  await openSpecies(page, FIXED_PACK_CONTENT.species[0]);
});

const getPhotoButton = (page, photoNumber) =>
  page.getByRole('button', { name: `Enlarge photo ${photoNumber} of 2` });
const pollViewerBox = (page, photoIndex, key) =>
  expect.poll(async () => {
    const box = await page.getByRole('dialog').locator('img').nth(photoIndex).boundingBox();
    return Math.round(box[key]) + 0;
  });

async function dragMouse(page, start, end) {
  await page.mouse.move(...start);
  await page.mouse.down();
  await page.mouse.move(...end, { steps: 5 });
  await page.mouse.up();
}

/** Each path is one finger's `[startX, startY, endX, endY]`. */
async function dragFingers(page, ...paths) {
  const devTools = await page.context().newCDPSession(page);
  for (let step = 0; step <= 10; step += 1) {
    await devTools.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: paths.map(([startX, startY, endX, endY], id) => ({
        id,
        x: startX + ((endX - startX) * step) / 10,
        y: startY + ((endY - startY) * step) / 10,
      })),
    });
  }
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('a mouse pages, zooms and pans the photos', async ({ page }) => {
  await dragMouse(page, [250, 150], [230, 150]);
  await expect(getPhotoButton(page, 1)).toBeInViewport({ ratio: 0.99 });
  await dragMouse(page, [250, 150], [150, 150]);
  await expect(getPhotoButton(page, 2)).toBeInViewport({ ratio: 0.99 });
  await expect(page.getByText('Visitor Center · April')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();

  await getPhotoButton(page, 2).click();
  await pollViewerBox(page, 1, 'x').toBe(0);
  await page.mouse.dblclick(195, 422);
  await pollViewerBox(page, 1, 'width').toBe(975);
  await dragMouse(page, [20, 422], [380, 422]);
  await pollViewerBox(page, 1, 'x').toBe(0);
  await page.mouse.wheel(0, 600);
  await pollViewerBox(page, 1, 'width').toBe(390);

  await dragMouse(page, [100, 422], [300, 422]);
  await pollViewerBox(page, 0, 'x').toBe(0);
  await page.keyboard.press('ArrowRight');
  await pollViewerBox(page, 1, 'x').toBe(0);
  await page.keyboard.press('ArrowLeft');
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(getPhotoButton(page, 1)).toBeInViewport({ ratio: 0.99 });
});

test('fingers page, pinch and dismiss the photos', async ({ page }) => {
  await dragFingers(page, [320, 150, 60, 150]);
  await expect(page.getByText('Visitor Center · April')).toBeVisible();
  await getPhotoButton(page, 2).tap();
  await pollViewerBox(page, 1, 'x').toBe(0);

  await dragFingers(page, [145, 422, 95, 422], [245, 422, 295, 422]);
  await pollViewerBox(page, 1, 'width').toBe(780);
  await dragFingers(page, [45, 422, 165, 422], [345, 422, 225, 422]);
  await pollViewerBox(page, 1, 'width').toBe(390);
  await dragFingers(page, [60, 422, 340, 422]);
  await expect(page.getByRole('dialog').getByText('Visitor Center · March')).toBeVisible();
  await dragFingers(page, [195, 300, 195, 600]);
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('the header names the species while its names are scrolled out of view', async ({ page }) => {
  await page.getByRole('button', { name: 'Back' }).click();
  await openSpecies(page, FIXED_PACK_CONTENT.species[0], 'japanese');
  const header = page.getByRole('heading').first();
  await expect(header).toHaveText('Field guide');
  await page.getByRole('heading', { name: 'Where to find it' }).scrollIntoViewIfNeeded();
  await expect(header).toHaveText('Japanese Bush Warbler');
  await page.getByRole('button', { name: 'Next: Japanese Tit' }).click();
  await expect(header).toHaveText('Field guide');
});
