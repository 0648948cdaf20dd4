/** Conversions from a cell's trimmed text to a value. */
import type { SurveyAnswer, SurveyItem } from '@yamabiko/schema';
import type { z } from 'zod';

import { isDateText, parseMonths } from './months';
import { normalizeSymbols } from './normalizeText';
import { listNumberReadings } from './numbers';

export const INVALID_CELL = Symbol('INVALID_CELL');

export interface CellType<Value> {
  parse(text: string): Value | typeof INVALID_CELL;
  /** A noun phrase that follows the word "expected". */
  expectation: string;
  /** Names the likely cause of an invalid cell. `cells` is the text of its row, by column name. */
  findHint?(text: string, cells: Record<string, string>): string | undefined;
  /** Replaces an invalid cell, so that one run validates the rest of its row. */
  placeholder: Value;
  /** True when the table may omit the column. */
  isColumnOptional?: boolean;
}

export const DATE_CONVERSION_HINT =
  'Excel has turned this cell into a date; format it as Text and type it again';

const LIST_SEPARATOR = /[,，、､;；\n]/;
const MONTH_SEPARATOR = /[,、;・\n]/;
const OPTION_SEPARATOR = /[|｜\n]/;

function splitEntries(text: string, separator: RegExp): string[] {
  return text
    .split(separator)
    .map((entry) => entry.trim())
    .filter(Boolean);
}

export const textCell: CellType<string> = {
  parse: (text) => text || INVALID_CELL,
  expectation: 'text',
  placeholder: '',
};

export const idCell: CellType<string> = {
  parse: (text) => normalizeSymbols(text) || INVALID_CELL,
  expectation: 'an id',
  placeholder: '',
};

/** An empty cell is an empty list, and a repeated entry counts once. */
export const listCell: CellType<string[]> = {
  parse: (text) => [...new Set(splitEntries(text, LIST_SEPARATOR))],
  expectation: 'entries separated by commas',
  placeholder: [],
};

export const idListCell: CellType<string[]> = {
  ...listCell,
  parse: (text) => listCell.parse(normalizeSymbols(text)),
};

export const optionsCell: CellType<string[]> = {
  parse: (text) => splitEntries(text, OPTION_SEPARATOR),
  expectation: 'options separated by |',
  placeholder: [],
};

export const monthsCell: CellType<number[]> = {
  parse: (text) =>
    parseMonths(splitEntries(normalizeSymbols(text), MONTH_SEPARATOR)) ?? INVALID_CELL,
  expectation: 'months from 1 to 12 or ranges of them, such as 4〜9 or 11〜3,6',
  findHint: (text) => (isDateText(normalizeSymbols(text)) ? DATE_CONVERSION_HINT : undefined),
  placeholder: [],
};

/** A number with two readings is valid only when `schema` accepts exactly one of them. */
export function defineNumberCell(
  schema: z.ZodType<number | null | undefined>,
  expectation: string,
  unitPattern?: RegExp,
): CellType<number> {
  const listValidReadings = (text: string): number[] =>
    listNumberReadings(text, unitPattern).filter((value) => schema.safeParse(value).success);
  return {
    parse(text) {
      const readings = listValidReadings(text);
      return readings.length === 1 ? readings[0] : INVALID_CELL;
    },
    expectation,
    findHint(text) {
      const readings = listValidReadings(text);
      return readings.length > 1
        ? `the comma is ambiguous; write ${readings.join(' or ')}`
        : undefined;
    },
    placeholder: NaN,
  };
}

export const uuidCell: CellType<string> = {
  parse(text) {
    const digits = normalizeSymbols(text)
      .toLowerCase()
      .replace(/[-ー\s{}]/g, '');
    if (!/^[0-9a-f]{32}$/.test(digits)) return INVALID_CELL;
    return digits.replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
  },
  expectation: 'a UUID of 32 hexadecimal digits',
  findHint: (text) =>
    /^[\d.]+e\+\d+$/i.test(text)
      ? 'Excel has turned this cell into a number; type it again with hyphens'
      : undefined,
  placeholder: '',
};

/** Each value has lowercase keywords, which match in any case and width. Messages show the first. */
export function defineKeywordCell<const Value>(
  keywordsByValue: [value: Value, keywords: string[]][],
): CellType<Value> {
  const valuesByKeyword = new Map(
    keywordsByValue.flatMap(([value, keywords]) =>
      keywords.map((keyword) => [keyword, value] as const),
    ),
  );
  return {
    parse: (text) => valuesByKeyword.get(normalizeSymbols(text).toLowerCase()) ?? INVALID_CELL,
    expectation: `one of ${keywordsByValue.map(([, keywords]) => keywords[0]).join(', ')}`,
    placeholder: keywordsByValue[0][0],
  };
}

/** A column in which ○ marks the true rows leaves the others empty. */
export const booleanCell = defineKeywordCell([
  [true, ['true', 'yes', 'y', '1', 'はい', '必須', '○', '〇', '◯', '●', '✓']],
  [false, ['false', 'no', 'n', '0', 'いいえ', '任意', '×', '✕', '-', '']],
]);

/** Reads an empty cell or an absent column as undefined. */
export function makeOptional<Value>(cellType: CellType<Value>): CellType<Value | undefined> {
  return {
    ...cellType,
    parse: (text) => (text === '' ? undefined : cellType.parse(text)),
    placeholder: undefined,
    isColumnOptional: true,
  };
}

/** Converts by the item's type. `findReferenceProblems` validates the result. */
export function parseInitialValue(
  type: SurveyItem['type'],
  text: string | undefined,
): SurveyAnswer {
  if (text === undefined) return null;
  if (type === 'multi') return [...new Set(splitEntries(text, OPTION_SEPARATOR))];
  return type === 'rating' ? (listNumberReadings(text)[0] ?? text) : text;
}
