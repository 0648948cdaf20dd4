import { buildSpecies } from '../../../../dev/pack-server';
import { fitPhotoToFrame } from '../domain/photoFit';
import { formatSeason, formatSize, listOtherNames, MONTHS } from '../domain/speciesFacts';

test.each([
  [[5], 'May', '5月'],
  [[1, 2, 3, 11, 12], 'November to March', '11月〜3月'],
  [[10, 4, 5, 5], 'April to May, October', '4月〜5月、10月'],
  [MONTHS, 'All year', '一年中'],
])('months %j read as "%s"', (months, english, japanese) => {
  expect([formatSeason(months, 'en'), formatSeason(months, 'ja')]).toEqual([english, japanese]);
});

test.each([
  ['bird', 14.5, '14.5 cm'],
  ['bird', 125, '125 cm'],
  ['plant', 70, '70 cm'],
  ['plant', 120, '1.2 m'],
  ['plant', null, ''],
])('a %s of %p cm reads as "%s"', (kind, sizeCm, expectedText) => {
  expect(formatSize({ kind, sizeCm })).toBe(expectedText);
});

test('the other names omit the title and repeats', () => {
  const species = buildSpecies({ nameJa: 'ツグミ', nameKana: 'ツグミ', nameEn: 'Dusky Thrush' });
  expect(listOtherNames(species, 'en')).toEqual(['ツグミ', 'Tsugumi']);
  expect(listOtherNames(species, 'ja')).toEqual(['Dusky Thrush']);
  expect(listOtherNames({ ...species, nameEn: undefined }, 'en')).toEqual(['ツグミ']);
});

test.each([
  [{ width: 300, height: 200 }, 100, 100],
  [{ width: 200, height: 300 }, 50, 100],
  [{ width: 800, height: 300 }, 100, 50],
  [{}, 100, 100],
])('a photo of %j takes %i by %i percent of the frame', (size, widthPercent, heightPercent) => {
  expect(fitPhotoToFrame(size)).toEqual({ widthPercent, heightPercent });
});
