import type { Coordinate } from '@yamabiko/schema';
import { useMemo, useState } from 'react';

import type { CameraRequest, MapCamera } from '@/adapters';
import type { Course } from '@/features/walk';

import { computeCourseBounds } from '../domain/areaRules';
import { type CameraMode, computeFitCamera, DETAIL_ZOOM, type Viewport } from '../domain/mapCamera';

interface MapCameraOptions {
  course: Course;
  viewport: Viewport;
  fix: Coordinate | null;
  cameraMode: CameraMode;
  onCameraModeChange(mode: CameraMode): void;
}

export interface MapCameraState {
  /** The camera when it last became idle. */
  camera: MapCamera;
  cameraRequest: CameraRequest;
  fitZoom: number;
  handleCameraChange(camera: MapCamera): void;
  /** Leaves the camera where it is. */
  releaseCamera(): void;
}

/** A renderer reports the zoom that it was asked for only approximately. */
const ZOOM_TOLERANCE = 0.1;

export function useMapCamera({
  course,
  viewport,
  fix,
  cameraMode,
  onCameraModeChange,
}: MapCameraOptions): MapCameraState {
  const fitCamera = useMemo(
    () => computeFitCamera(computeCourseBounds(course), viewport),
    [course, viewport],
  );
  const [restingCamera, setRestingCamera] = useState<MapCamera>();
  const camera = restingCamera ?? fitCamera;

  const isFollowing = cameraMode.type === 'followPosition';
  const isZoomPending = isFollowing && !cameraMode.hasZoomedIn;
  const followZoom = isZoomPending ? Math.max(DETAIL_ZOOM, camera.zoom) : undefined;
  const { lat, lon }: Partial<Coordinate> = (isFollowing && fix) || {};
  const cameraRequest = useMemo((): CameraRequest => {
    if (cameraMode.type === 'manual') return cameraMode.request;
    if (lat === undefined || lon === undefined) return { ...fitCamera };
    return { center: { lat, lon }, zoom: followZoom };
  }, [cameraMode, fitCamera, followZoom, lat, lon]);

  return {
    camera,
    cameraRequest,
    fitZoom: fitCamera.zoom,
    handleCameraChange(newCamera): void {
      setRestingCamera(newCamera);
      if (isZoomPending && newCamera.zoom >= DETAIL_ZOOM - ZOOM_TOLERANCE) {
        onCameraModeChange({ type: 'followPosition', hasZoomedIn: true });
      }
    },
    releaseCamera(): void {
      if (cameraMode.type !== 'manual')
        onCameraModeChange({ type: 'manual', request: cameraRequest });
    },
  };
}
