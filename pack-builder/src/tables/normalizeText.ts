/** Removes the differences that keyboards, input methods and operating systems introduce. */

/** For visitor-facing text. NFC on the whole text would also replace kanji variants in names. */
export function cleanCellText(text: string): string {
  return text
    .replace(/[\u200B\uFEFF]/g, '')
    .replace(/\r\n?|\v/g, '\n')
    .replace(/\P{M}\p{M}+/gu, (sequence) => sequence.normalize('NFC'))
    .trim();
}

/** For ids, numbers and keywords: full-width forms and every kind of dash become ASCII. */
export function normalizeSymbols(text: string): string {
  return text.normalize('NFKC').replace(/[\u2010-\u2015\u2212]/g, '-');
}

/** For column and sheet names, so that `Name Ja`, `name_ja` and `nameJa` are equal. */
export function normalizeName(name: string): string {
  return normalizeSymbols(name)
    .toLowerCase()
    .replace(/[\s_*.:?-]/g, '');
}
