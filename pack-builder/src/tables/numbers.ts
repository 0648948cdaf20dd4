import { normalizeSymbols } from './normalizeText';

const DECIMAL_POINT_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)$/;
const DECIMAL_COMMA_PATTERN = /^[+-]?\d+,\d+$/;
const EXPONENT_PATTERN = /^[+-]?\d\.?(\d*)e([+-]?\d+)$/i;
const THOUSANDS_PATTERN = /^[+-]?[1-9]\d{0,2}(,\d{3})+(\.\d+)?$/;

/**
 * Lists each number that `text` can mean. `1,200` has two, because a comma may be a decimal mark or
 * a thousands separator.
 *
 * @param unitPattern Matches a unit at the end of the text, which is ignored.
 */
export function listNumberReadings(text: string, unitPattern?: RegExp): number[] {
  // A Japanese input method gives the long vowel mark for the minus key.
  const digits = normalizeSymbols(text)
    .replace(/^ー/, '-')
    .replace(unitPattern ?? '', '')
    .trim();
  if (DECIMAL_POINT_PATTERN.test(digits)) return [Number(digits)];
  const [, fractionDigits, exponent] = EXPONENT_PATTERN.exec(digits) ?? [];
  // Excel saves a long integer as 1.23457E+11, which has lost its last digits.
  if (exponent) return fractionDigits.length >= Number(exponent) ? [Number(digits)] : [];
  return [
    ...(THOUSANDS_PATTERN.test(digits) ? [Number(digits.replaceAll(',', ''))] : []),
    ...(DECIMAL_COMMA_PATTERN.test(digits) ? [Number(digits.replace(',', '.'))] : []),
  ];
}
