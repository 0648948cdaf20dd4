import { expect, test } from 'vitest';

import { booleanCell, INVALID_CELL, monthsCell, uuidCell } from '../cellTypes';
import { cleanCellText } from '../normalizeText';
import { TABLE_COLUMNS } from '../tableColumns';

const { areas, beacons, photos, species } = TABLE_COLUMNS;
const NUMBER_COLUMNS = { ...areas, ...beacons, ...photos, ...species };

test.each([
  ['4-6', [4, 5, 6]],
  ['4−6', [4, 5, 6]],
  ['11〜2', [1, 2, 11, 12]],
  ['5-6,10', [5, 6, 10]],
  ['５ー６・１０', [5, 6, 10]],
  ['４月～６月', [4, 5, 6]],
  ['通年', [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12]],
  ['13', INVALID_CELL],
  ['', INVALID_CELL],
])('parses the months %j', (text, expected) => {
  expect(monthsCell.parse(text)).toEqual(expected);
});

test.each(['4月9日', '9-Apr', 'Apr-09', '4/9', '2027/4/9', '2027-04-09', '09.04.2027', '46486'])(
  'the months %j are reported as a date',
  (text) => {
    expect(monthsCell.parse(text)).toBe(INVALID_CELL);
    expect(monthsCell.findHint(text, {})).toContain('Excel has turned this cell into a date');
  },
);

test.each([
  ['triggerRssi', '－７０', -70],
  ['triggerRssi', '−70', -70],
  ['triggerRssi', 'ー70 dBm', -70],
  ['triggerRssi', '70', INVALID_CELL],
  ['lat', '３６．１０５', 36.105],
  ['lat', '36,105', 36.105],
  ['minor', '12,345', 12345],
  ['minor', '1.20E+01', 12],
  ['minor', '', INVALID_CELL],
  ['sizeCm', '14,5', 14.5],
  ['sizeCm', '１４㎝', 14],
  ['sizeCm', '14 m', INVALID_CELL],
  ['sizeCm', '1,500', INVALID_CELL],
  ['durationMin', '90分', 90],
  ['durationMin', '1:30', INVALID_CELL],
  ['takenMonth', '5月', 5],
  ['externalTaxonId', '1.23457E+11', INVALID_CELL],
])('parses the %s %j', (column, text, expected) => {
  expect(NUMBER_COLUMNS[column].parse(text)).toBe(expected);
});

test.each([
  [['TRUE', 'Yes', '1', '１', 'はい', '○', '〇'], true],
  [['FALSE', 'no', '0', 'いいえ', '×', ''], false],
  [['2', '△'], INVALID_CELL],
])('parses the Booleans %j', (texts, expected) => {
  expect(texts.map(booleanCell.parse)).toEqual(texts.map(() => expected));
});

test('a UUID that Excel has turned into a number is reported as such', () => {
  expect(uuidCell.parse('1.23457E+31')).toBe(INVALID_CELL);
  expect(uuidCell.findHint('1.23457E+31', {})).toContain('into a number');
});

test('text is composed, and keeps its kanji variants and full-width forms', () => {
  expect(cleanCellText('\u3000ウク\u3099イス \uFA19田 Ａ\r\nB ')).toBe('ウグイス \uFA19田 Ａ\nB');
});
