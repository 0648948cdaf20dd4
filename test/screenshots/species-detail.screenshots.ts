import { defineScenario, expect } from './harness';
import { buildPackFiles, FIXED_PACK_CONTENT } from '../../dev/pack-server';
import { openSpecies } from '../browser/fixtures/openSpecies';

const PLAY_LABEL = /^Play |を再生/;

const pressButton = (page, name) => page.getByRole('button', { name }).first().click();
const scrollToHeading = (page, name) =>
  page.getByRole('heading', { name, exact: true }).evaluate((heading) => {
    heading.style.scrollMarginTop = '36px';
    heading.scrollIntoView();
  });

defineScenario('species-detail', async ({ page, server, simulator, selectText, captureState }) => {
  const { species } = await server.readContent();
  await page.goto('/');
  await simulator.completeSetup();
  const bird = species.find(({ callIds }) => callIds.length > 1);
  // One syllable matches several birds, which gives Previous and Next a list.
  await openSpecies(page, bird, bird.nameKana[0]);
  await captureState('bird');

  await pressButton(page, /^Enlarge photo|^写真を拡大/);
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureState('photo-viewer');
  await pressButton(page, selectText('Close', '閉じる'));

  await page.getByRole('slider').click();
  await page.getByRole('checkbox', { name: '0.5' }).click();
  await page.evaluate(() => {
    // Android ignores `play` in silent mode.
    HTMLMediaElement.prototype.play = async () => {};
  });
  await pressButton(page, PLAY_LABEL);
  await expect(
    page.getByText(selectText('Silent mode', 'マナーモード中'), { exact: true }),
  ).toBeVisible();
  await captureState('silent-mode');

  await page.evaluate(() => {
    // The element reports playback without advancing, so every variant shows the same position.
    HTMLMediaElement.prototype.play = async function () {
      this.dispatchEvent(new Event('play'));
    };
  });
  await pressButton(page, PLAY_LABEL);
  await scrollToHeading(page, selectText('Calls', '鳴き声'));
  await captureState('playing');
  await scrollToHeading(page, selectText('About', '特徴'));
  await captureState('facts');

  await pressButton(page, selectText('Back', '戻る'));
  await openSpecies(
    page,
    species.find(({ kind }) => kind === 'plant'),
  );
  await captureState('plant');
});

defineScenario(
  'species-detail-incomplete',
  async ({ page, server, simulator, selectText, captureState }) => {
    const corruptBytes = Buffer.from('corrupt');
    await server.publishPack({
      files: buildPackFiles()
        .set('calls/uguisu-call.wav', corruptBytes)
        .set('photos/uguisu-1.png', corruptBytes),
    });
    const { species } = FIXED_PACK_CONTENT;
    await page.goto('/');
    await simulator.completeSetup();
    await openSpecies(page, species[0]);
    await pressButton(page, selectText('Play Contact call', '地鳴きを再生'));
    await page
      .getByText(selectText('could not be played', '再生できませんでした'))
      .scrollIntoViewIfNeeded();
    await captureState('corrupt-files');

    await pressButton(page, selectText('Back', '戻る'));
    const sparseBird = species.find(({ photoIds }) => photoIds.length === 0);
    await openSpecies(page, sparseBird);
    await captureState('no-media');

    await pressButton(page, selectText('Back', '戻る'));
    const remainingSpecies = species.filter((record) => record !== sparseBird);
    const points = FIXED_PACK_CONTENT.points.map((point) => ({ ...point, speciesIds: [] }));
    await server.publishPack({
      content: { ...FIXED_PACK_CONTENT, points, species: remainingSpecies },
    });
    let resumeDownload;
    const resumePromise = new Promise((resolve) => (resumeDownload = resolve));
    await page.route('**/pack/**/*.zip', (route) => resumePromise.then(() => route.continue()));
    await page.reload();
    await pressButton(page, /^(Update|更新)$/);
    await openSpecies(page, sparseBird);
    resumeDownload();
    await expect(
      page.getByText(selectText('no longer in the guide', '掲載されていません')),
    ).toBeVisible();
    await captureState('removed');
  },
);
