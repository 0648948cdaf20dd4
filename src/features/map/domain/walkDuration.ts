import { getExpiryTimeMs, type Walk } from '@/features/walk';
import { MS_PER_MINUTE } from '@/utils';

const MAX_BRIEF_WALK_MS = 2 * MS_PER_MINUTE;

/** An expired walk counts only until it paused. */
export function computeWalkDurationMs(walk: Walk, nowMs: number): number {
  return Math.max(0, Math.min(nowMs, getExpiryTimeMs(walk)) - walk.startedAtMs);
}

/** Stopping a brief walk needs neither a confirmation nor a summary. */
export function isBriefWalk(walk: Walk, nowMs: number): boolean {
  return computeWalkDurationMs(walk, nowMs) <= MAX_BRIEF_WALK_MS;
}
