import { findDateError, findNoteError } from '../domain/sightingRules';

describe.each([
  ['00:30', new Date(2027, 4, 15, 0, 30).getTime()],
  ['23:59', new Date(2027, 4, 15, 23, 59).getTime()],
])('at %s on 2027-05-15', (_time, nowMs) => {
  test.each([
    ['2027-05-15', undefined],
    ['2024-02-29', undefined],
    ['2027-05-16', 'futureDate'],
    ['2027-02-29', 'invalidDate'],
    ['0202-05-15', 'invalidDate'],
    ['2027-05-15T00:00', 'invalidDate'],
    ['Invalid Date', 'invalidDate'],
    ['', 'invalidDate'],
  ])('the date %j gives %s', (seenOn, expected) => {
    expect(findDateError(seenOn, nowMs)).toBe(expected);
  });

  test('only the stored date may lie in the future', () => {
    expect(findDateError('2027-05-16', nowMs, '2027-05-16')).toBeUndefined();
    expect(findDateError('2027-05-17', nowMs, '2027-05-16')).toBe('futureDate');
  });
});

test('a note has at most 500 code points', () => {
  expect(findNoteError('𠮷'.repeat(500))).toBeUndefined();
  expect(findNoteError('a'.repeat(501))).toBe('noteTooLong');
});
