import { useState } from 'react';

import type { Course, CoursePoint } from '@/features/walk';

import type { CameraMode } from '../domain/mapCamera';

/** Each navigation to the screen gives a new object, even for the same point. */
export interface MapTarget {
  pointId?: string;
}

interface CameraModeState {
  cameraMode: CameraMode;
  setCameraMode(mode: CameraMode): void;
  centeredPointId: string | undefined;
  centerPoint(point: CoursePoint): void;
}

const POINT_ZOOM = 17;

function selectMode(point: CoursePoint | undefined, isTracking = false): CameraMode {
  if (point) {
    const center = { lat: point.lat, lon: point.lon };
    return { type: 'manual', request: { center, zoom: POINT_ZOOM }, pointId: point.id };
  }
  return isTracking ? { type: 'followPosition', hasZoomedIn: false } : { type: 'fitRoute' };
}

/** A target point is centred, a walker who joins the route is followed, and otherwise the route fits. */
export function useCameraMode(
  course: Course,
  target: MapTarget,
  isTracking: boolean,
): CameraModeState {
  const targetPoint = course.points.find(({ id }) => id === target.pointId);
  const [cameraMode, setCameraMode] = useState(() => selectMode(targetPoint, isTracking));
  const [previous, setPrevious] = useState({ target, isTracking });
  if (target !== previous.target || isTracking !== previous.isTracking) {
    setPrevious({ target, isTracking });
    setCameraMode(selectMode(target === previous.target ? undefined : targetPoint, isTracking));
  }
  return {
    cameraMode,
    setCameraMode,
    centeredPointId: cameraMode.type === 'manual' ? cameraMode.pointId : undefined,
    centerPoint: (point) => setCameraMode(selectMode(point)),
  };
}
