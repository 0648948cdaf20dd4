import { defineScenario, expect } from './harness';
import { FIXED_PACK_CONTENT } from '../../dev/pack-server';
import { finishOnboarding } from '../browser/fixtures';

defineScenario('survey', async (context) => {
  const { page, server, simulator, errorMonitor, selectText, getButton, captureState } = context;
  const questionnaireTile = getButton(/^Questionnaire/, /^アンケート/);
  const submitButton = getButton('Submit', '送信する');

  await page.goto('/');
  await finishOnboarding(page);
  await questionnaireTile.click();
  await captureState('no-content');

  await simulator.completeSetup();
  await captureState('form');
  await page
    .getByRole('radio', { name: selectText('5 out of 5', '5段階中5') })
    .first()
    .click();
  await captureState('rating');

  await page
    .getByRole('textbox')
    .fill(selectText('Birdsong. ', '鳥の声がきれいです。').repeat(101));
  await submitButton.click();
  await captureState('text-too-long');

  await page.getByRole('textbox').fill('');
  await getButton(/^Clear/, /^クリア/)
    .first()
    .click();
  await submitButton.click();
  await expect(page.getByRole('alert')).toBeInViewport();
  await captureState('answer-required');

  await page.getByRole('radio').first().click();
  await simulator.setNetworkState('offline');
  await submitButton.click();
  await getButton('Answer again', 'もう一度回答する').waitFor();
  await captureState('queued');

  await getButton('Answer again', 'もう一度回答する').click();
  await captureState('form-with-unsent-response');

  errorMonitor.allowError(/status of 400/);
  await page.route('**/survey', (route) => route.fulfill({ status: 400 }), { times: 1 });
  await getButton('View', '確認').click();
  await simulator.setNetworkState('online');
  await getButton('Resend', '再送信').waitFor();
  await captureState('failed');

  await getButton('Resend', '再送信').click();
  await page.getByText(selectText('Sent', '送信済み'), { exact: true }).waitFor();
  await captureState('sent');

  await server.publishPack({ content: { ...FIXED_PACK_CONTENT, survey: [] } });
  await page.reload();
  await getButton('Update', '更新').click();
  await questionnaireTile.click();
  await page.getByText(selectText('No questionnaire', '現在アンケートは')).waitFor();
  await captureState('no-items');
});
