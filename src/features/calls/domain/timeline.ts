/** The time and frequency scales of the player. */
import { clampValue } from '@/utils';

/** A longer call scrolls, so that its notes stay apart. */
const VISIBLE_DURATION_SEC = 7;
/** Beyond this, the image has too few pixels to enlarge. */
const MAX_ZOOM = 8;
/** iOS reports no finish for playback that starts at the very end. */
const END_MARGIN_SEC = 0.05;

/** Formats whole elapsed seconds as `m:ss`. */
export function formatPosition(positionSec: number): string {
  const seconds = String(Math.floor(positionSec % 60)).padStart(2, '0');
  return `${Math.floor(positionSec / 60)}:${seconds}`;
}

export function formatCallDuration(durationSec: number): string {
  return formatPosition(Math.max(1, Math.round(durationSec)));
}

export function clampSeekPosition(positionSec: number, durationSec: number): number {
  return clampValue(positionSec, 0, durationSec - END_MARGIN_SEC);
}

/**
 * The part of the call that the spectrogram shows. `positionSec` is at the same fraction of this
 * window as of the whole call, which keeps the playhead above the progress bar's thumb.
 */
export function getVisibleWindow(
  positionSec: number,
  durationSec: number,
): { startSec: number; lengthSec: number } {
  const lengthSec = Math.min(durationSec, Math.max(VISIBLE_DURATION_SEC, durationSec / MAX_ZOOM));
  return { startSec: (positionSec / durationSec) * (durationSec - lengthSec), lengthSec };
}

/** The upper edge of each equal band of the frequency axis, highest first. */
export function listFrequencyTicksKhz(maxFrequencyHz: number): number[] {
  const bandCount = maxFrequencyHz % 3000 === 0 ? 3 : 4;
  return Array.from(
    { length: bandCount },
    (_, index) => Math.round((maxFrequencyHz * (1 - index / bandCount)) / 100) / 10,
  );
}
