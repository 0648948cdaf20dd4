/** Conversions from a cell's trimmed text to a value. */
import type { SurveyAnswer, SurveyItem } from '@yamabiko/schema';
import type { z } from 'zod';

import { parseMonths } from './months';

export const INVALID_CELL = Symbol('INVALID_CELL');

export interface CellType<Value> {
  parse(text: string): Value | typeof INVALID_CELL;
  /** A noun phrase that follows the word "expected". */
  expectation: string;
  /** Stands in for an invalid cell, so that one run validates the rest of its row. */
  placeholder: Value;
  /** True when the table may omit the column. */
  isColumnOptional?: boolean;
}

const DECIMAL_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)$/;
const LIST_SEPARATOR = /[,、;\r\n]/;
const OPTION_SEPARATOR = /[|\r\n]/;

function parseDecimal(text: string): number | undefined {
  const normalizedText = text.normalize('NFKC');
  return DECIMAL_PATTERN.test(normalizedText) ? Number(normalizedText) : undefined;
}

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

/** An empty cell is an empty list, and a repeated entry counts once. */
export const listCell: CellType<string[]> = {
  parse: (text) => [...new Set(splitEntries(text, LIST_SEPARATOR))],
  expectation: 'entries separated by commas',
  placeholder: [],
};

export const optionsCell: CellType<string[]> = {
  parse: (text) => splitEntries(text, OPTION_SEPARATOR),
  expectation: 'options separated by |',
  placeholder: [],
};

export const monthsCell: CellType<number[]> = {
  parse: (text) =>
    parseMonths(splitEntries(text.normalize('NFKC'), LIST_SEPARATOR)) ?? INVALID_CELL,
  expectation: 'months from 1 to 12 or ranges of them, such as 4-9 or 11-3,6',
  placeholder: [],
};

export function defineNumberCell(
  schema: z.ZodType<number | null | undefined>,
  expectation: string,
): CellType<number> {
  return {
    parse: (text) => schema.safeParse(parseDecimal(text)).data ?? INVALID_CELL,
    expectation,
    placeholder: NaN,
  };
}

export function defineUuidCell(schema: z.ZodType<string>): CellType<string> {
  return {
    parse: (text) => schema.safeParse(text.toLowerCase()).data ?? INVALID_CELL,
    expectation: 'a UUID of 8-4-4-4-12 hexadecimal digits',
    placeholder: '',
  };
}

/** The keys of `valuesByKeyword` are lowercase, and match in either case. */
export function defineKeywordCell<const Value>(
  valuesByKeyword: Record<string, Value>,
): CellType<Value> {
  const values = new Map(Object.entries(valuesByKeyword));
  return {
    parse: (text) => values.get(text.toLowerCase()) ?? INVALID_CELL,
    expectation: `one of ${[...values.keys()].join(', ')}`,
    placeholder: Object.values(valuesByKeyword)[0],
  };
}

/** Reads an empty cell or an absent column as undefined. */
export function makeOptional<Value>(cellType: CellType<Value>): CellType<Value | undefined> {
  return {
    parse: (text) => (text === '' ? undefined : cellType.parse(text)),
    expectation: cellType.expectation,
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
  return type === 'rating' ? (parseDecimal(text) ?? text) : text;
}
