import { addSearchFields } from '@yamabiko/schema';

import { buildSpecies, FIXED_PACK_CONTENT } from '../../../../dev/pack-server';
import { buildSpeciesIndex, searchSpecies } from '../domain/speciesIndex';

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

describe.each([
  ['precomputed keys', addSearchFields(SPECIES)],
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
