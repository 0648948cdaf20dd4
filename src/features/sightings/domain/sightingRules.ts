/** The validation that the form and the service share. */
import { countCodePoints } from '@yamabiko/schema';
import dayjs from 'dayjs';

export const MAX_NOTE_LENGTH = 500;

/** An earlier date is a mistyped year. */
const MIN_SEEN_ON = '1900-01-01';

export function formatCalendarDate(date: number | string): string {
  return dayjs(date).format('YYYY-MM-DD');
}

/** `storedSeenOn` is always valid: it lies in the future after the user travels west. */
export function findDateError(
  seenOn: string,
  nowMs: number,
  storedSeenOn?: string,
): 'invalidDate' | 'futureDate' | undefined {
  if (seenOn === storedSeenOn) return undefined;
  const isCalendarDate = dayjs(seenOn).isValid() && formatCalendarDate(seenOn) === seenOn;
  if (!isCalendarDate || seenOn < MIN_SEEN_ON) return 'invalidDate';
  return dayjs(seenOn).isAfter(nowMs, 'day') ? 'futureDate' : undefined;
}

export function findNoteError(note: string): 'noteTooLong' | undefined {
  return countCodePoints(note) > MAX_NOTE_LENGTH ? 'noteTooLong' : undefined;
}
