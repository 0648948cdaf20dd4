/** `indexOf` stops at each occurrence of a pattern's first character, so a rare one is faster. */

/** The characters of English, Latin and romanized names, roughly from the most frequent. */
const CHARACTERS_BY_FREQUENCY = ' aioerunslthcmkdgpbyfwzvjxq';
/** A shorter pattern occurs too often outside the substring. */
const MIN_PATTERN_LENGTH = 3;
/** For a longer pattern, V8 changes to Boyer-Moore, which is slower on so small an alphabet. */
const MAX_PATTERN_LENGTH = 6;

/** Selects the part of `substring` to scan for, which starts at `patternOffset` in it. */
export function selectScanPattern(substring: string): { pattern: string; patternOffset: number } {
  let patternOffset = 0;
  let maxRarity = -1;
  for (let offset = 0; offset <= substring.length - MIN_PATTERN_LENGTH; offset++) {
    const rarity = CHARACTERS_BY_FREQUENCY.indexOf(substring[offset]);
    if (rarity <= maxRarity) continue;
    maxRarity = rarity;
    patternOffset = offset;
  }
  const pattern = substring.slice(patternOffset, patternOffset + MAX_PATTERN_LENGTH);
  return { pattern, patternOffset };
}
