import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useAppServices } from '@/context';

import type { Walk } from '../../lifecycle';
import { useCurrentWalk } from '../../lifecycle/ui';
import type { Course } from '../domain/course';
import { computeRouteProgress, type RouteProgress } from '../domain/routeProgress';
import { INITIAL_TRACKING_STATE, type TrackingState } from '../domain/trackingState';

export interface WalkProgress extends Pick<
  TrackingState,
  'isFinished' | 'isOffRoute' | 'vectorToRoute'
> {
  walk: Walk;
  walkedM: number;
  /** Of the distance walked and the distance left together. */
  walkedFraction: number;
  /** Null until the walker has been on the route. */
  position: RouteProgress | null;
}

/** The current walk's progress, or null unless that walk is on `course`. */
export function useWalkProgress(course: Course): WalkProgress | null {
  const walk = useCurrentWalk();
  const { offsetM, direction, ...status } = useStore(
    useAppServices().walkProgress.store,
    useShallow(({ snapshot }) => {
      const { position, odometer, isFinished, isOffRoute, vectorToRoute } =
        snapshot?.tracking ?? INITIAL_TRACKING_STATE;
      return { ...position, walkedM: odometer.walkedM, isFinished, isOffRoute, vectorToRoute };
    }),
  );
  const position = useMemo(
    () =>
      offsetM === undefined || !direction
        ? null
        : computeRouteProgress(course, { offsetM, direction }),
    [course, offsetM, direction],
  );
  if (walk?.areaId !== course.area.id) return null;
  const walkedFraction = position
    ? status.walkedM / Math.max(1, status.walkedM + position.remainingM)
    : 0;
  return { ...status, walk, walkedFraction, position };
}
