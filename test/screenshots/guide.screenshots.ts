import { defineScenario, expect } from './harness';
import { finishOnboarding } from '../browser/fixtures';
import { buildSightingInsertSql } from '../browser/fixtures/sightingSql';

defineScenario('guide', async (context) => {
  const { page, server, simulator, selectText, getButton, getAreaButton, openTab, captureState } =
    context;
  const { species, areas } = await server.readContent();
  const birds = species.filter(({ kind }) => kind === 'bird');
  const plant = species.find(({ kind }) => kind === 'plant')!;
  const searchField = page.getByRole('searchbox');

  await page.goto('/');
  await finishOnboarding(page);
  await openTab('Birds', '野鳥');
  await captureState('no-content');

  await simulator.completeSetup();
  const seenBirds = birds.filter((_bird, index) => index % 3 === 0);
  await simulator.executeSql(
    buildSightingInsertSql(seenBirds.map((bird) => ({ species: bird, seenOn: '2025-05-10' }))),
  );
  await page.reload();
  await openTab('Plants', '植物');
  await captureState('plants');
  await openTab('Birds', '野鳥');
  await captureState('birds');

  await searchField.fill(selectText('tit', 'がら'));
  await captureState('search');
  await searchField.fill(plant.nameJa);
  await captureState('match-in-other-guide');
  await searchField.fill(selectText('penguin', 'ペンギン'));
  await captureState('no-matches');
  await searchField.clear();

  await openTab('Maps', 'マップ');
  await getAreaButton(areas[0]).click();
  await getButton('Start walk', '散策を開始').click();
  await openTab('Birds', '野鳥');
  await page.getByRole('checkbox', { name: selectText('This area', 'このエリア') }).click();
  await getButton(/^Filters/, /^絞り込み/).click();
  const groups = page.getByRole('dialog').getByRole('group');
  await groups.nth(0).getByRole('checkbox').nth(3).click();
  await groups.nth(0).getByRole('checkbox').nth(4).click();
  await groups.nth(1).getByRole('checkbox').first().click();
  await captureState('filter-dialog');
  await getButton(/^Show/, /^\d+種を表示/).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureState('filtered');

  const { nameJa } = birds.find(({ areaIds }) => !areaIds.includes(areas[0].id))!;
  await searchField.fill(nameJa);
  await captureState('hidden-by-filters');
});
