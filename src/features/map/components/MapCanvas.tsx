import { type ReactElement, useCallback, useState } from 'react';
import type { SharedValue } from 'react-native-reanimated';

import { AppText, Sheet } from '@/components/ui';
import { useAppServices } from '@/context';
import type { PackCatalog } from '@/features/content-pack';
import type { Course } from '@/features/walk';
import type { WalkProgress } from '@/features/walk/ui';
import { localizeField, useLanguage } from '@/i18n';

import { MapControls } from './MapControls';
import { MapNotices } from './MapNotices';
import type { CameraMode, Viewport } from '../domain/mapCamera';
import { getPointMarkerId } from '../domain/sceneMarkers';
import { useLivePosition } from '../hooks/useLivePosition';
import { useMapCamera } from '../hooks/useMapCamera';
import { useMapScene } from '../hooks/useMapScene';
import { MAP_STRINGS } from '../strings';

interface MapCanvasProps {
  catalog: PackCatalog;
  course: Course;
  progress: WalkProgress | null;
  viewport: Viewport;
  bottomInsetDp: number;
  panelTop: SharedValue<number>;
  cameraMode: CameraMode;
  selectedPointId: string | undefined;
  onCameraModeChange(mode: CameraMode): void;
  onPointPress(pointId: string): void;
  onAcceptFinish(): void;
}

/** The map with its notices and controls. */
export function MapCanvas(props: MapCanvasProps): ReactElement {
  const { catalog, course, progress, cameraMode, onCameraModeChange, onPointPress } = props;
  const { MapRenderer } = useAppServices().components;
  const language = useLanguage();
  const strings = MAP_STRINGS[language];
  const livePosition = useLivePosition();
  const cameraState = useMapCamera({ ...props, fix: livePosition.fix });
  const routePosition = progress?.position ?? null;
  const { scene, beaconSpots } = useMapScene({
    ...props,
    routePosition,
    livePosition,
    cameraState,
  });
  const [isBeaconSheetOpen, setIsBeaconSheetOpen] = useState(false);
  const isFollowing = cameraMode.type === 'followPosition' && livePosition.isAvailable;

  // Every marker receives this callback, so it must not change with the position.
  const handleMarkerPress = useCallback(
    (markerId: string) => {
      const point = course.points.find((candidate) => getPointMarkerId(candidate) === markerId);
      const spot = beaconSpots.find(({ marker }) => marker.id === markerId);
      if (point) onPointPress(point.id);
      else if (spot?.expansionCamera)
        onCameraModeChange({ type: 'manual', request: { ...spot.expansionCamera } });
      else if (spot) setIsBeaconSheetOpen(true);
    },
    [beaconSpots, course, onCameraModeChange, onPointPress],
  );

  return (
    <>
      <MapRenderer
        scene={scene}
        onMarkerPress={handleMarkerPress}
        onCameraChange={cameraState.handleCameraChange}
        onUserPan={cameraState.releaseCamera}
      />
      <MapControls
        camera={cameraState.camera}
        attribution={localizeField(catalog.park, 'mapAttribution', language)}
        hasTiles={scene.tiles !== null}
        viewportHeight={props.viewport.height}
        panelTop={props.panelTop}
        canFollow={livePosition.isAvailable}
        isFollowing={isFollowing}
        onFitRoute={() => onCameraModeChange({ type: 'fitRoute' })}
        onToggleFollow={() =>
          isFollowing
            ? cameraState.releaseCamera()
            : onCameraModeChange({ type: 'followPosition', hasZoomedIn: false })
        }
      />
      <MapNotices
        area={course.area}
        livePosition={livePosition}
        progress={progress}
        onAcceptFinish={props.onAcceptFinish}
      />
      {isBeaconSheetOpen && (
        <Sheet title={strings.beaconSpot} onClose={() => setIsBeaconSheetOpen(false)}>
          <AppText>{strings.beaconSpotDescription}</AppText>
        </Sheet>
      )}
    </>
  );
}
