import { useCurrentWalk } from '@/features/walk/ui';

/** The area of the walk in progress. A walk that reached its time limit may be days old. */
export function useWalkAreaId(): string | null {
  const walk = useCurrentWalk();
  return walk?.status === 'active' ? walk.areaId : null;
}
