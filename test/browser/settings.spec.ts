import { expect, finishOnboarding, test } from './fixtures';
import { buildPackFiles, FIXED_PACK_CONTENT } from '../../dev/pack-server';
import packageManifest from '../../package.json';
import { getButton } from './fixtures/locators';

test('skipped permissions, switches and the language can be changed, and persist', async ({
  page,
}) => {
  await page.goto('/');
  await finishOnboarding(page, 'skip');
  await getButton(page, 'Settings').click();
  await expect(page.getByText(`App version ${packageManifest.version}`)).toBeVisible();
  await expect(page.getByText('Not asked yet')).toHaveCount(3);

  await getButton(page, 'Allow: Bluetooth').click();
  await page.getByRole('switch', { name: 'Audio autoplay' }).click();
  await page.getByText('Beacon notifications').click();
  await page.getByRole('radio', { name: '日本語' }).click();
  await expect(page.getByRole('heading', { name: '設定' })).toBeVisible();
  await page.reload();
  await getButton(page, '設定').click();

  await expect(page.getByRole('switch', { name: '鳴き声の自動再生' })).toBeChecked();
  await expect(page.getByRole('switch', { name: 'ビーコン通知' })).not.toBeChecked();
  await expect(page.getByRole('group', { name: 'Bluetooth' })).toContainText('許可済み');
});

test('granting location in the system settings clears the bar without a restart', async ({
  page,
  simulator,
}) => {
  await page.goto('/');
  await simulator.completeSetup();
  await simulator.setPermission('location', 'denied');
  await getButton(page, /^Walking Maps/).click();
  await page.getByRole('button', { name: FIXED_PACK_CONTENT.areas[0].nameEn }).click();
  await expect(page.getByText('Location is off')).toBeVisible();

  await simulator.setAppState('background');
  await simulator.setPermission('location', 'granted');
  await simulator.setAppState('active');

  await expect(page.getByLabel('Your position')).toBeVisible();
  await expect(page.getByText('Location is off')).toBeHidden();
});

test('media credits mount only the rows in view of 3,000', async ({ page, server, simulator }) => {
  const [call] = FIXED_PACK_CONTENT.calls;
  const calls = Array.from({ length: 3000 }, (_value, index) => ({
    ...call,
    id: `archive-${index}`,
    creditEn: `Archive ${index + 1}`,
  }));
  const content = { ...FIXED_PACK_CONTENT, calls: [...FIXED_PACK_CONTENT.calls, ...calls] };
  const files = buildPackFiles().set('calls.json', Buffer.from(JSON.stringify(content.calls)));
  await server.publishPack({ content, files });
  await page.goto('/');
  await simulator.completeSetup();
  await getButton(page, 'Settings').click();
  await getButton(page, 'Media credits').click();
  await page.getByText('Map: Park Office').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 1_000_000);
    await expect(page.getByText('Archive 3000')).toBeInViewport({ timeout: 1000 });
  }).toPass();

  expect(await page.getByText(/^Archive \d+$/).count()).toBeLessThan(60);
});

test('a licence opens with its full text', async ({ page, simulator }) => {
  await page.goto('/');
  await simulator.completeSetup();
  await getButton(page, 'Settings').click();
  await getButton(page, 'Licences').click();

  await getButton(page, 'BIZ UDPGothic').click();

  await expect(page.getByRole('dialog')).toContainText('SIL OPEN FONT LICENSE Version 1.1');
});
