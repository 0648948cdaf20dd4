/** Romanization of kana, and the folding that makes its usual spellings equal. */
import { toRomaji } from 'wanakana';

/** Loanword syllables, which wanakana spells as two: ふぁ would be "fua". */
const ROMANIZATION_OPTIONS = {
  customRomajiMapping: {
    ふぁ: 'fa',
    ふぃ: 'fi',
    ふぇ: 'fe',
    ふぉ: 'fo',
    てぃ: 'ti',
    でぃ: 'di',
    しぇ: 'she',
    ちぇ: 'che',
    じぇ: 'je',
    うぃ: 'wi',
    うぇ: 'we',
    うぉ: 'wo',
  },
};

/** Kunrei, Nihon and keyboard spellings. "sh" and "ch" are listed so that "hu" skips them. */
const HEPBURN_SPELLINGS: Record<string, string> = {
  sh: 'sh',
  si: 'shi',
  sy: 'sh',
  ch: 'ch',
  ti: 'chi',
  ty: 'ch',
  cy: 'ch',
  cch: 'tch',
  tu: 'tsu',
  hu: 'fu',
  zi: 'ji',
  zy: 'j',
  jy: 'j',
  di: 'ji',
  dy: 'j',
  du: 'zu',
  dzu: 'zu',
};
const SPELLING_PATTERN = new RegExp(Object.keys(HEPBURN_SPELLINGS).join('|'), 'g');

/** For each letter, the continuations with which it folds to another letter. */
const CONTINUATIONS: Record<string, string[] | undefined> = {
  c: ['h', 'ch'],
  d: ['u', 'y'],
  h: ['u'],
  m: ['b', 'm', 'p'],
  t: ['y'],
  z: ['u', 'y'],
};

/** Hepburn, with each long vowel doubled. Characters other than kana are unchanged. */
export function romanizeKana(text: string): string {
  return toRomaji(text, ROMANIZATION_OPTIONS).replace(/([aeiou])-/g, '$1$1');
}

/** Converts lowercase romaji to Hepburn with no long vowel and a single "n" for ん. */
export function foldRomaji(romaji: string): string {
  return romaji
    .replace(/[' ]/g, '')
    .replace(SPELLING_PATTERN, (spelling) => HEPBURN_SPELLINGS[spelling])
    .replace(/m(?=[bmp])/g, 'n')
    .replace(/o(?:[ou]|h(?![aeiouy]))+/g, 'o')
    .replace(/([aeiun])\1+/g, '$1');
}

/** Folds romaji whose last syllable may be incomplete: "koz" may become "kozu" or "koji". */
export function foldPartialRomaji(romaji: string): string[] {
  const foldedRomaji = foldRomaji(romaji);
  const alternatives = (CONTINUATIONS[romaji.slice(-1)] ?? [])
    .map((continuation) => foldRomaji(romaji + continuation))
    .filter((alternative) => !alternative.includes(foldedRomaji));
  return [foldedRomaji, ...alternatives];
}

/** False for text that no folded romaji contains: "l", "q", "x" or a cluster such as "gr". */
export function isPossibleRomaji(foldedText: string): boolean {
  return !/[lqx]|([^aeioun])(?!\1)[^aeiouchsy]/.test(foldedText);
}
