import { type ReactElement, useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import type { PackCatalog } from '@/features/content-pack';
import type { Course } from '@/features/walk';
import { useWalkProgress } from '@/features/walk/ui';
import { localizeField, useLanguage } from '@/i18n';

import { MapCanvas } from './MapCanvas';
import { MapPanel, type MapPanelHandle } from './MapPanel';
import { PanelDetails } from './PanelDetails';
import { PanelHeadline } from './PanelHeadline';
import { PanelSummary } from './PanelSummary';
import { PointSheet } from './PointSheet';
import { computePanelHeights } from '../domain/panelHeights';
import { type MapTarget, useCameraMode } from '../hooks/useCameraMode';
import { useWalkEnding } from '../hooks/useWalkEnding';

interface AreaMapProps {
  catalog: PackCatalog;
  course: Course;
  target: MapTarget;
}

const ESTIMATED_HEADER_HEIGHT = 108;

/** The map behind its panel. The map keeps its size while the panel moves. */
export function AreaMap({ catalog, course, target }: AreaMapProps): ReactElement {
  const language = useLanguage();
  const progress = useWalkProgress(course);
  const ending = useWalkEnding(localizeField(course.area, 'name', language), progress);
  const isTracking = progress?.walk.status === 'active' && progress.position !== null;
  const { cameraMode, setCameraMode, centeredPointId, centerPoint } = useCameraMode(
    course,
    target,
    isTracking,
  );

  const [openPointId, setOpenPointId] = useState<string>();
  const [previousTarget, setPreviousTarget] = useState(target);
  if (target !== previousTarget) {
    setPreviousTarget(target);
    setOpenPointId(undefined);
  }
  const openPoint = course.points.find(({ id }) => id === openPointId);

  const [size, setSize] = useState<{ width: number; height: number }>(useWindowDimensions());
  const [headerHeight, setHeaderHeight] = useState(ESTIMATED_HEADER_HEIGHT);
  const { width, height } = size;
  const panelHeights = useMemo(
    () => computePanelHeights(height, headerHeight),
    [height, headerHeight],
  );
  const viewportHeight = height - panelHeights.resting;
  const viewport = useMemo(() => ({ width, height: viewportHeight }), [width, viewportHeight]);
  const panelTop = useSharedValue(viewportHeight);
  const panelRef = useRef<MapPanelHandle>(null);
  useEffect(() => panelRef.current?.revealMap(), [target]);

  return (
    <View
      style={styles.container}
      onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setSize(layout)}
    >
      <MapCanvas
        catalog={catalog}
        course={course}
        progress={progress}
        viewport={viewport}
        bottomInsetDp={panelHeights.resting}
        panelTop={panelTop}
        cameraMode={cameraMode}
        selectedPointId={openPointId ?? centeredPointId}
        onCameraModeChange={setCameraMode}
        onPointPress={setOpenPointId}
        onAcceptFinish={ending.acceptFinish}
      />
      <MapPanel
        ref={panelRef}
        containerWidth={width}
        heights={panelHeights}
        animatedTop={panelTop}
        headline={<PanelHeadline course={course} progress={progress} />}
        summary={
          <PanelSummary area={course.area} progress={progress} onStop={ending.requestStop} />
        }
        onHeaderHeightChange={setHeaderHeight}
      >
        <PanelDetails
          catalog={catalog}
          course={course}
          walkId={progress?.walk.id}
          position={progress?.position ?? null}
          onPointPress={setOpenPointId}
        />
      </MapPanel>
      {openPoint && (
        <PointSheet
          catalog={catalog}
          point={openPoint}
          onClose={() => setOpenPointId(undefined)}
          onShowOnMap={() => {
            setOpenPointId(undefined);
            centerPoint(openPoint);
            panelRef.current?.revealMap();
          }}
        />
      )}
      {ending.dialog}
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1, overflow: 'hidden' } });
