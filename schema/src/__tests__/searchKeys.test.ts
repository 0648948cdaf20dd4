import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { toKatakana } from 'wanakana';

import { foldPartialRomaji, foldRomaji, isPossibleRomaji, romanizeKana } from '../romaji';
import {
  addSearchFields,
  normalizeSearchText,
  romanizeReading,
  searchFieldsSchema,
} from '../searchKeys';

const PARAMETERS = { seed: 1, numRuns: 500 };

const defineText = (characters: string) => fc.string({ unit: fc.constantFrom(...characters) });
const defineRangeText = (min: number, max: number) =>
  fc.string({ unit: fc.integer({ min, max }).map((codePoint) => String.fromCodePoint(codePoint)) });
const typedText = fc.oneof(
  fc.string({ unit: 'grapheme' }),
  defineText("aZＨōÖ'’-・ 　\n\tうクｸﾞﾟ゛゜ハーｰ鶯𠮷\u3099\u0304"),
);

describe('normalizeSearchText', () => {
  it.each([
    ['ウグイス', 'うぐいす'],
    ['ｳｸﾞｲｽ', 'うぐいす'],
    ['ウク゛イス', 'うぐいす'],
    ['ウグイス'.normalize('NFD'), 'うぐいす'],
    ['　ＨＯＲＯＲＮＩＳ　 Diphone\n', 'horornis diphone'],
    ['Ōruri', 'oruri'],
    ['Pallas’s Leaf-Warbler', 'pallass leaf warbler'],
    ['ﾌﾞﾙｰﾍﾞﾘｰ', 'ぶるーべりー'],
  ])('normalizes %j to %j', (text, expected) => {
    expect(normalizeSearchText(text)).toBe(expected);
  });

  it('is idempotent', () => {
    const property = fc.property(typedText.map(normalizeSearchText), (text) => {
      expect(normalizeSearchText(text)).toBe(text);
    });
    fc.assert(property, PARAMETERS);
  });

  it('leaves only single spaces between words', () => {
    const property = fc.property(typedText, (text) => {
      expect(normalizeSearchText(text)).not.toMatch(/^ | $| {2}|[^\S ]/);
    });
    fc.assert(property, PARAMETERS);
  });

  const convertToFullWidth = (text: string) =>
    text.replace(/[!-~]/g, (character) => String.fromCharCode(character.charCodeAt(0) + 0xfee0));

  it.each([
    ['case', defineRangeText(0x20, 0x7e), (text: string) => text.toUpperCase()],
    ['the width of Latin text', defineRangeText(0x20, 0x7e), convertToFullWidth],
    [
      'the width of katakana',
      defineRangeText(0xff66, 0xff9f),
      (text: string) => text.normalize('NFKC'),
    ],
    ['kana script', defineRangeText(0x3041, 0x3094), (text: string) => toKatakana(text)],
    ['surrounding whitespace', typedText, (text: string) => `　${text} \n`],
  ])('ignores %s', (_name, arbitrary, convertText) => {
    const property = fc.property(arbitrary, (text) => {
      expect(normalizeSearchText(convertText(text))).toBe(normalizeSearchText(text));
    });
    fc.assert(property, PARAMETERS);
  });
});

describe('romanizeReading', () => {
  it.each([
    ['しじゅうから', 'Shijuukara'],
    ['ｶｯｺｳ', 'Kakkou'],
    ['ふぇんねる', 'Fenneru'],
    ['くろーばー', 'Kuroobaa'],
  ])('romanizes %s as %s', (reading, expected) => {
    expect(romanizeReading(reading)).toBe(expected);
  });
});

describe('romaji folding', () => {
  it.each([
    ['shijukara', ['shijuukara', 'sijukara', 'sizyuukara', 'shijyuukara']],
    ['oruri', ['ooruri', 'ohruri', 'oururi']],
    ['tanpopo', ['tampopo', 'tannpopo']],
    ['tsutsudori', ['tutudori']],
    ['fukuro', ['hukurou', 'fukuroh']],
    ['hatchotonbo', ['hacchoutombo', 'hattyoutonbo']],
  ])('folds the spellings of %s', (expected, spellings) => {
    expect(spellings.map(foldRomaji)).toEqual(spellings.map(() => expected));
  });

  it('lists each syllable that a trailing consonant can start', () => {
    expect(foldPartialRomaji('koz')).toEqual(['koz', 'koj']);
    expect(foldPartialRomaji('bush')).toEqual(['bush']);
  });

  it('accepts the romaji of every pair of kana as possible', () => {
    const kana = Array.from({ length: 0x56 }, (_value, index) =>
      String.fromCharCode(0x3041 + index),
    );
    const spellings = kana.flatMap((first) =>
      kana.map((second) => foldRomaji(romanizeKana(first + second).replace(/[^a-z]/g, ''))),
    );
    expect(spellings.filter((spelling) => !isPossibleRomaji(spelling))).toEqual([]);
  });

  it.each(['gren', 'lark', 'stork', 'ibex'])('rejects %s as romaji', (text) => {
    expect(isPossibleRomaji(text)).toBe(false);
  });
});

describe('gojuonIndex', () => {
  it('sorts as the Japanese collator does', () => {
    const readings =
      'かわせみ がびちょう かっこう かつおどり きじ きし きせきれい ばん はと ぱせり こーひー こおに こいか こげら しゃが しやん しゃんと'.split(
        ' ',
      );
    const sortedReadings = readings.toSorted(new Intl.Collator('ja').compare);
    const species = addSearchFields(
      readings.map((nameKana) => ({ nameKana, nameJa: '', scientificName: '', family: '' })),
    );
    expect(species.map(({ searchKeys }) => sortedReadings[searchKeys.gojuonIndex])).toEqual(
      readings,
    );
  });
});

describe('letterRanks', () => {
  const [{ searchKeys }] = addSearchFields([
    { nameJa: 'チドリ', nameKana: 'ちどり', nameEn: 'Z', scientificName: 'Ab x yb', family: '' },
  ]);

  it('has the rank of each letter, with "t" as a start of "chi"', () => {
    expect(searchKeys.letterRanks).toBe('31310001100000100101000425');
  });

  it('is optional in a pack', () => {
    const fields = { searchKeys: { ...searchKeys, letterRanks: undefined } };
    expect(searchFieldsSchema.parse(JSON.parse(JSON.stringify(fields)))).toEqual(fields);
  });
});
