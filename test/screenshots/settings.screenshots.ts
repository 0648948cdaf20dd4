import { defineScenario } from './harness';
import { finishOnboarding } from '../browser/fixtures';

defineScenario('settings', async ({ page, simulator, selectText, getButton, captureState }) => {
  const scrollToHeading = (english: string, japanese: string) =>
    page
      .getByRole('heading', { name: selectText(english, japanese), exact: true })
      .evaluate((heading) => heading.scrollIntoView());

  await page.goto('/');
  await finishOnboarding(page, 'skip');
  await simulator.setPermission('bluetooth', 'denied');
  await getButton('Settings', '設定').click();
  await scrollToHeading('Permissions', 'アクセスの許可');
  await captureState('nothing-allowed-or-downloaded');

  await getButton('Media credits', 'クレジット').click();
  await captureState('media-credits-no-content');
  await simulator.completeSetup();
  await captureState('media-credits');
  await getButton('Back', '戻る').click();

  await getButton('Back', '戻る').click();
  await getButton('Settings', '設定').click();
  await captureState('switches');
  await scrollToHeading('Content', 'コンテンツ');
  await captureState('content');
  await scrollToHeading('About', 'このアプリについて');
  await captureState('about');

  await getButton('Licences', 'ライセンス').click();
  await captureState('licences');
  await getButton('Noto Sans', 'Noto Sans').click();
  await captureState('licence-text');
});
