import { addSearchFields, RANKED_LETTERS, type Species } from '@yamabiko/schema';

import { buildSpecies, FIXED_PACK_CONTENT } from '../../../../dev/pack-server';
import { generateSpecies } from '../../../../test/browser/fixtures/generateSpecies';
import { searchSpecies } from '../domain/searchSpecies';
import { buildSpeciesIndex } from '../domain/speciesIndex';

const SPECIES = [
  ...FIXED_PACK_CONTENT.species.filter(({ kind }) => kind === 'bird'),
  ...[
    ['コチドリ', 'Little Ringed Plover'],
    ['チョウゲンボウ', 'Common Kestrel'],
    ['コウライウグイス', 'Black-naped Oriole'],
    ['ウグイスカグラ', 'Slender Honeysuckle'],
    ['フクロウ', 'Ural Owl'],
    ['カッコウ', 'Common Cuckoo'],
    ['ガビチョウ', 'Chinese Hwamei'],
    ['カワセミ', 'Common Kingfisher'],
    ['マナヅル', 'White-naped Crane'],
    ['クロウミツバメ', "Matsudaira's Storm Petrel"],
    ['山桜', 'Hill Cherry', 'やまざくら'],
  ].map(([nameJa, nameEn, nameKana = nameJa], index) =>
    buildSpecies({
      id: `added-${index}`,
      nameJa,
      nameKana,
      nameEn,
      scientificName: 'Avis',
      family: '他',
    }),
  ),
];

function addKeysWithoutLetterRanks(species: Species[]) {
  return addSearchFields(species).map(
    ({ searchKeys: { letterRanks, ...searchKeys }, ...record }) => ({ ...record, searchKeys }),
  );
}

test('the stored ranks of each letter give the same list as a scan', () => {
  const species = [
    ...SPECIES,
    ...generateSpecies(60),
    buildSpecies({ id: 'one-letter-name', nameEn: 'X' }),
    buildSpecies({
      id: 'one-letter-word',
      nameKana: 'はっか',
      scientificName: 'Mentha x piperita L.',
    }),
  ];
  const [storedIds, scannedIds] = [addSearchFields(species), addKeysWithoutLetterRanks(species)]
    .map((records) => buildSpeciesIndex(records, 'ja'))
    .map((index) =>
      [...RANKED_LETTERS].map((letter) => searchSpecies(index, letter).map(({ id }) => id)),
    );
  expect(storedIds).toEqual(scannedIds);
  expect(storedIds[RANKED_LETTERS.indexOf('x')].slice(0, 2)).toEqual([
    'one-letter-name',
    'one-letter-word',
  ]);
});

describe.each([
  ['precomputed keys', addSearchFields(SPECIES)],
  ['precomputed keys but no letterRanks', addKeysWithoutLetterRanks(SPECIES)],
  ['no precomputed keys', SPECIES.map(({ nameRomaji, ...species }) => species)],
])('with %s', (_name, species) => {
  const index = buildSpeciesIndex(species, 'ja');
  const listMatches = (query: string) => searchSpecies(index, query).map(({ nameJa }) => nameJa);

  test.each([
    [
      'ウグイス',
      ['うぐいす', 'ウグイス', 'ｳｸﾞｲｽ', 'ＨＯＲＯＲＮＩＳ', ' diphone ', 'uguisu', 'UGUISU'],
    ],
    ['ウグイス', ['bush warbler', 'warbler　japanese', 'cettiidae', 'ウグイス科']],
    ['シジュウカラ', ['shijuukara', 'shijukara', 'sijukara', 'shijūkara', 'shiju kara']],
    ['オオルリ', ['ooruri', 'ōruri', 'oruri', 'ohruri', 'blue and white', 'ひたき', 'hitaki']],
    ['クロウミツバメ', ['umitsubame', 'Matsudaira’s', 'matsudairas']],
    ['山桜', ['桜', 'ヤマザクラ', 'yamazakura']],
  ])('finds %s first for %j', (expected, queries) => {
    expect(queries.map((query) => listMatches(query)[0])).toEqual(queries.map(() => expected));
  });

  test.each([
    ['シジュウカラ', 'shijuukara sizyuukara sijyukara'],
    ['チョウゲンボウ', 'chougembou tyougennbou chohgenboh'],
    ['コチドリ', 'kochidori kotidori'],
    ['フクロウ', 'fukurou hukurou'],
    ['マナヅル', 'manazuru manaduru'],
    ['カッコウ', 'kakkou'],
  ])('keeps %s at every keystroke of %s', (expected, spellings) => {
    const prefixes = spellings
      .split(' ')
      .flatMap((text) => [...text].map((_letter, end) => text.slice(0, end + 1)));
    expect(prefixes.filter((prefix) => !listMatches(prefix).includes(expected))).toEqual([]);
  });

  test.each([
    ['うぐいs', 'うぐい'],
    ['うぐいｓ', 'うぐい'],
    ['しzy', 'しじゅ'],
    ['かっk', 'かっ'],
    ['ちょうげn', 'ちょうげ'],
    ['ひたk', 'ひた'],
    ['山z', '山'],
  ])('gives the half-converted %s the results of %s', (query, convertedQuery) => {
    expect(listMatches(query)).not.toEqual([]);
    expect(listMatches(query)).toEqual(listMatches(convertedQuery));
  });

  test('does not read an English word as kana', () => {
    expect(listMatches('tit')).toEqual(['シジュウカラ', 'ヤマガラ']);
  });

  test.each(['うぐいす', 'uguisu'])('ranks exact, prefix and substring matches of %s', (query) => {
    const expected = ['ウグイス', 'ウグイスカグラ', 'コウライウグイス'];
    expect(listMatches(query)).toEqual(expected);
    expect(
      searchSpecies(buildSpeciesIndex(species, 'en'), query).map(({ nameJa }) => nameJa),
    ).toEqual(expected);
  });

  test('ranks the start of a name above the start of a later word', () => {
    expect(listMatches('whi')).toEqual(['マナヅル', 'オオルリ']);
  });

  test('lists a species once when both its English name and its romaji match', () => {
    expect(listMatches('oo').filter((name) => name === 'カッコウ')).toHaveLength(1);
  });

  test('ignores a repeated word', () => {
    expect(listMatches('e e').sort()).toEqual(listMatches('e').sort());
  });

  test.each(['.*', '[', '\\', 'すjapanese bush', 'diphoneうぐいす', 'x'.repeat(10_000)])(
    'finds nothing for unrelated text (%#)',
    (query) => expect(listMatches(query)).toEqual([]),
  );

  test('lists every species in gojūon order for a blank query', () => {
    expect(listMatches('　')).toHaveLength(species.length);
    expect(listMatches('').slice(2, 6)).toEqual(['オオルリ', 'カッコウ', 'ガビチョウ', 'カワセミ']);
  });

  test('sorts by the English name, or the romanized reading, in English', () => {
    const names = buildSpeciesIndex(species, 'en').species.map(
      ({ nameEn, nameRomaji }) => nameEn ?? nameRomaji,
    );
    expect(names.slice(-4)).toEqual(['Tsugumi', 'Ural Owl', 'Varied Tit', 'White-naped Crane']);
  });
});
