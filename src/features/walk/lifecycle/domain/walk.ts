import { MS_PER_HOUR } from '@/utils';

export const WALK_TIME_LIMIT_HOURS = 6;

export interface Walk {
  id: string;
  areaId: string;
  startedAtMs: number;
  /** When the walk was started or last continued. The time limit counts from here. */
  activatedAtMs: number;
  /** An expired walk has reached the time limit, and keeps its id and progress if it is continued. */
  status: 'active' | 'expired';
}

export function getExpiryTimeMs(walk: Walk): number {
  return walk.activatedAtMs + WALK_TIME_LIMIT_HOURS * MS_PER_HOUR;
}

/**
 * Expires a walk at its time limit, and clamps an activation time that a clock change has left in
 * the future. Returns `walk` itself when neither applies.
 */
export function applyTimeLimit(walk: Walk, nowMs: number): Walk {
  if (walk.status === 'expired') return walk;
  if (nowMs >= getExpiryTimeMs(walk)) return { ...walk, status: 'expired' };
  return nowMs < walk.activatedAtMs ? { ...walk, activatedAtMs: nowMs } : walk;
}
