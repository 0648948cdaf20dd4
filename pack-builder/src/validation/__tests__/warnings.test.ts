import { expect, test } from 'vitest';

import { buildPack } from '../..';
import {
  collectProblemMessages,
  createBuildOptions,
  replaceInFile,
} from '../../__tests__/contentFixture';

async function listWarnings(fileOverrides, pattern) {
  const messages = await collectProblemMessages(await createBuildOptions(fileOverrides), 'warning');
  return messages.filter((message) => pattern.test(message));
}

test('a bird without a call is a warning, and the pack is published', async () => {
  expect(await listWarnings({}, /calls/)).toEqual([
    'warning: species.csv, row 2, column id: expected a row in calls for this bird, received "uguisu"',
  ]);
  expect((await buildPack(await createBuildOptions())).status).toBe('published');
});

test('the distance of a point is measured to the line between the vertices', async () => {
  expect(await listWarnings({}, /of the route/)).toEqual([]);
  expect(
    await listWarnings(replaceInFile('points.csv', '138.3', '138.31'), /of the route/),
  ).toEqual([
    'warning: points.csv, row 2, column lat: expected a position within 200 m of the route of pond (it is 898 m away), received "36.105, 138.31"',
  ]);
});

test('swapped coordinates are an error also where both are in range', async () => {
  const options = await createBuildOptions({
    ...replaceInFile('routes/pond.geojson', /138/g, '8'),
    ...replaceInFile('points.csv', '36.105,138.3', '8.3,36.105'),
  });
  expect(await collectProblemMessages(options)).toEqual([
    expect.stringMatching(/points.csv, row 2.*swapped/),
  ]);
});

test('missing English is one warning for an empty column, and otherwise one for each cell', async () => {
  const files = {
    'habitats.csv': 'name,nameEn\n森林,Forest\nやぶ,\n',
    ...replaceInFile('photos.csv', /管理事務所/g, 'Park Office'),
  };
  expect(await listWarnings(files, /habitats|familyEn|creditEn/)).toEqual([
    'warning: habitats.csv, row 3, column nameEn: expected English text, received an empty cell',
    'warning: species.csv, column familyEn: expected English text, which all 2 rows with Japanese text lack',
    'warning: species.csv, row 3, column habitats: expected a name with English text in habitats, received "草原"',
  ]);
});
