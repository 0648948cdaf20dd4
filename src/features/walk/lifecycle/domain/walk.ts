export interface Walk {
  id: string;
  areaId: string;
  startedAtMs: number;
  /** When the walk was started or last continued. The time limit counts from here. */
  activatedAtMs: number;
  /** An expired walk has reached the time limit, and keeps its id and progress if it is continued. */
  status: 'active' | 'expired';
}
