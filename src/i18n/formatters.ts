/** Dates and quantities as each language writes them. */
import dayjs from 'dayjs';
import 'dayjs/locale/ja';

import type { Language } from '@/preferences';

/** `date` is a local calendar date (`YYYY-MM-DD`) or milliseconds since the Unix epoch. */
export function formatDate(date: string | number, language: Language): string {
  return dayjs(date)
    .locale(language)
    .format(language === 'ja' ? 'YYYY年M月D日（ddd）' : 'ddd, D MMM YYYY');
}

export function formatTimeOfDay(timeMs: number): string {
  return dayjs(timeMs).format('H:mm');
}

/** `month` is 1 for January. */
export function formatMonth(
  month: number,
  language: Language,
  width: 'short' | 'long' = 'short',
): string {
  return dayjs(new Date(2000, month - 1))
    .locale(language)
    .format(width === 'short' ? 'MMM' : 'MMMM');
}

export function formatKilometers(lengthKm: number): string {
  return `${lengthKm.toFixed(1)} km`;
}

export function formatMegabytes(sizeMb: number): string {
  return `${sizeMb.toFixed(1)} MB`;
}

/** `toLocaleString` creates a formatter on every call. */
const INTEGER_FORMAT = new Intl.NumberFormat('en-US');

export function formatInteger(value: number): string {
  return INTEGER_FORMAT.format(value);
}

/** An English count with its noun, such as "1 area" or "1,200 areas". */
export function formatEnglishCount(
  count: number,
  singular: string,
  plural = `${singular}s`,
): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}
