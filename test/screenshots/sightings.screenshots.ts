import { defineScenario, expect } from './harness';
import { buildArea, buildSpecies } from '../../dev/pack-server';
import {
  buildSightingInsertSql,
  DISABLE_SIGHTINGS_SQL,
  ENABLE_SIGHTINGS_SQL,
} from '../browser/fixtures/sightingSql';

defineScenario('sightings', async (context) => {
  const { page, server, simulator, selectText, getButton, openTab, captureState } = context;
  const { species, areas } = await server.readContent();
  const [firstBird, secondBird] = species.filter(({ kind }) => kind === 'bird');
  const plant = species.find(({ kind }) => kind === 'plant')!;
  const openSightings = () => openTab('Sightings', '記録');
  const dateField = page.getByLabel(selectText('Date', '日付'), { exact: true });
  const noteField = page.getByLabel(selectText('Note', 'メモ'), { exact: true });
  const note = selectText(
    'Two of them beside the boardwalk, singing just after the rain stopped.',
    '雨上がりの木道のそばで、2羽がさえずっていました。',
  );

  await page.goto('/');
  await simulator.completeSetup();
  await openSightings();
  await captureState('empty');

  await simulator.executeSql(
    buildSightingInsertSql([
      { species: plant, area: areas[1], seenOn: '2025-05-10' },
      { species: firstBird, area: areas[0], seenOn: '2025-05-10', note },
      { species: buildSpecies({ id: 'removed' }), area: buildArea(), seenOn: '2025-05-03' },
      { species: secondBird, area: areas[0], seenOn: '2025-04-20' },
      { species: firstBird, seenOn: '2025-04-20' },
    ]),
  );
  await simulator.executeSql(DISABLE_SIGHTINGS_SQL);
  await page.reload();
  await openSightings();
  await expect(getButton('Retry', '再試行')).toBeVisible();
  await captureState('load-failed');
  await simulator.executeSql(ENABLE_SIGHTINGS_SQL);
  await getButton('Retry', '再試行').click();
  await expect(page.getByText(note)).toBeVisible();
  await captureState('list');

  await getButton(/^Delete sighting/, /^記録を削除/)
    .first()
    .click();
  await captureState('delete-confirmation');
  await page.keyboard.press('Escape');

  await getButton(/^Edit sighting/, /^記録を編集/)
    .first()
    .click();
  await expect(noteField).toBeVisible();
  await captureState('edit-form');
  await dateField.fill('2999-01-01');
  await noteField.fill(note.repeat(25));
  await getButton('Save', '保存').click();
  await captureState('invalid-form');

  await dateField.fill('2025-05-11');
  await noteField.fill(note);
  await simulator.executeSql(DISABLE_SIGHTINGS_SQL);
  await getButton('Save', '保存').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureState('save-failed');
  await getButton('Cancel', 'キャンセル').click();
  await captureState('discard-confirmation');
  await getButton('Discard', '破棄').click();

  await getButton(/^Export/, /^CSV/).click();
  await expect(getButton('Retry', '再試行')).toBeVisible();
  await captureState('export-failed');
  await simulator.executeSql(ENABLE_SIGHTINGS_SQL);

  await getButton(
    new RegExp(`^${firstBird.nameEn ?? firstBird.nameRomaji}`),
    new RegExp(`^${firstBird.nameJa}`),
  )
    .first()
    .click();
  await getButton(/^Edit sighting/, /^記録を編集/)
    .first()
    .evaluate((button) => button.scrollIntoView({ block: 'center' }));
  await captureState('species-sightings');
  await getButton('Mark as seen', '観察を記録する').click();
  await captureState('new-form');
  await getButton(/^Area, /, /^エリア, /).click();
  await captureState('area-options');
});
