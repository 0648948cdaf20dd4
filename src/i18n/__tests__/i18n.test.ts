import { formatDate, formatEnglishCount, formatMonth, localizeField } from '..';

test('pack text is English where present, and otherwise Japanese', () => {
  expect(localizeField({ name: '池', nameEn: 'Pond' }, 'name', 'en')).toBe('Pond');
  expect(localizeField({ name: '池', nameEn: 'Pond' }, 'name', 'ja')).toBe('池');
  expect(localizeField({ name: '池', nameEn: '' }, 'name', 'en')).toBe('池');
  expect(localizeField({ name: '池' }, 'name', 'en')).toBe('池');
});

test('dates and months follow the language', () => {
  expect(formatDate('2027-05-01', 'en')).toBe('Sat, 1 May 2027');
  expect(formatDate('2027-05-01', 'ja')).toBe('2027年5月1日（土）');
  expect([formatMonth(1, 'en'), formatMonth(12, 'en', 'long'), formatMonth(12, 'ja')]).toEqual([
    'Jan',
    'December',
    '12月',
  ]);
});

test('English counts agree in number', () => {
  expect([0, 1, 1200].map((count) => formatEnglishCount(count, 'area'))).toEqual([
    '0 areas',
    '1 area',
    '1,200 areas',
  ]);
});
