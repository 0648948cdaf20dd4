import { buildSurveyItem } from '../../../../dev/pack-server';
import { applyOptionPress, findAnswerProblem, getStartingAnswer } from '../domain/answers';

const buildItem = (type, overrides = {}) =>
  buildSurveyItem({ id: 'item', type, options: ['a', 'b', 'c'], ...overrides });

test.each([
  ['single', null],
  ['multi', []],
  ['rating', null],
  ['text', ''],
  ['text', ' \n\u3000'],
])('an empty %s answer %j blocks only a required item', (type, answer) => {
  expect(findAnswerProblem(buildItem(type, { required: true }), answer)).toBe('required');
  expect(findAnswerProblem(buildItem(type, { required: false }), answer)).toBeUndefined();
});

test.each([
  [0, 'ratingOutOfRange'],
  [1, undefined],
  [2.5, 'ratingOutOfRange'],
  [5, undefined],
  [6, 'ratingOutOfRange'],
])('a rating of %d has the problem %s', (rating, expectedProblem) => {
  expect(findAnswerProblem(buildItem('rating'), rating)).toBe(expectedProblem);
});

test('text is limited to 1,000 code points', () => {
  expect(findAnswerProblem(buildItem('text'), '🐦'.repeat(1000))).toBeUndefined();
  expect(findAnswerProblem(buildItem('text'), 'あ'.repeat(1001))).toBe('textTooLong');
});

test('a multiple choice toggles an option and keeps the order of the options', () => {
  expect(applyOptionPress(buildItem('multi'), ['c'], 'a')).toEqual(['a', 'c']);
  expect(applyOptionPress(buildItem('multi'), ['a', 'c'], 'a')).toEqual(['c']);
});

test('an item starts at its initial value unless the draft has answered or cleared it', () => {
  const item = buildItem('single', { initialValue: 'a' });
  expect([undefined, 'b', null].map((answer) => getStartingAnswer(item, answer))).toEqual([
    'a',
    'b',
    null,
  ]);
});

test.each([
  ['single', 'removed', null],
  ['multi', ['removed', 'b'], ['b']],
  ['multi', 'b', ['b']],
  ['rating', 'b', null],
  ['text', 4, null],
])('an updated %s item turns the draft answer %j into %j', (type, draftAnswer, expectedAnswer) => {
  expect(getStartingAnswer(buildItem(type), draftAnswer)).toEqual(expectedAnswer);
});
