/** One component for each kind of overlay in a `MapScene`. Each updates its layer in place. */
import L from 'leaflet';
import { memo, type ReactElement, useEffect, useState } from 'react';
import { createPortal } from 'react-dom';

import type { MapCircle, MapLine, MapMarker } from '@/adapters';
import { getMarkerFrame, SceneMarkerView } from '@/adapters/native/components/SceneMarkerView';

import { attachLayer, convertToLatLng } from './leafletMap';

interface OverlayProps {
  map: L.Map;
}

/** Leaflet adds a marker's pixel row to its z-index, so one `zIndex` step must exceed any row. */
const Z_INDEX_STEP = 10_000;

export function LeafletLine({
  map,
  id,
  coordinates,
  color,
  widthDp,
}: MapLine & OverlayProps): null {
  const [layer] = useState(() =>
    L.polyline([], { className: `map-line-${id}`, interactive: false }),
  );
  useEffect(() => attachLayer(map, layer), [map, layer]);
  useEffect(() => {
    layer.setLatLngs(coordinates.map(convertToLatLng)).setStyle({ color, weight: widthDp });
  }, [layer, coordinates, color, widthDp]);
  return null;
}

export function LeafletCircle({
  map,
  lat,
  lon,
  radiusM,
  fillColor,
  strokeColor,
}: MapCircle & OverlayProps): null {
  const [layer] = useState(() =>
    L.circle([lat, lon], {
      className: 'map-accuracy-circle',
      radius: radiusM,
      weight: 1,
      fillOpacity: 1,
      interactive: false,
    }),
  );
  useEffect(() => attachLayer(map, layer), [map, layer]);
  useEffect(() => {
    layer.setLatLng([lat, lon]).setRadius(radiusM).setStyle({ color: strokeColor, fillColor });
  }, [layer, lat, lon, radiusM, fillColor, strokeColor]);
  return null;
}

interface LeafletMarkerProps extends MapMarker, OverlayProps {
  onPress(markerId: string): void;
}

/** React renders the content, so pack text stays text. Leaflet would parse a string as HTML. */
export const LeafletMarker = memo(function LeafletMarker({
  map,
  onPress,
  ...marker
}: LeafletMarkerProps): ReactElement {
  const { id, lat, lon, zIndex, accessibilityLabel, isPressable } = marker;
  const [element] = useState(() => document.createElement('div'));
  const [layer] = useState(() =>
    L.marker([lat, lon], {
      icon: L.divIcon({ html: element, className: '', iconSize: [0, 0] }),
      keyboard: false,
    }),
  );
  useEffect(() => attachLayer(map, layer), [map, layer]);
  useEffect(() => {
    layer.setLatLng([lat, lon]).setZIndexOffset(zIndex * Z_INDEX_STEP);
  }, [layer, lat, lon, zIndex]);
  useEffect(() => {
    // Unlike the DOM event, Leaflet's click does not fire at the end of a drag.
    layer.on('click', () => onPress(id));
    return () => void layer.off('click');
  }, [layer, id, onPress]);

  const { anchorX, anchorY } = getMarkerFrame(marker);
  const Tag = isPressable ? 'button' : 'div';
  return createPortal(
    <Tag
      role={isPressable ? undefined : 'img'}
      aria-label={accessibilityLabel}
      aria-hidden={accessibilityLabel === undefined}
      data-testid={`map-marker-${id}`}
      style={{
        position: 'absolute',
        left: -anchorX,
        top: -anchorY,
        padding: 0,
        border: 0,
        background: 'none',
        cursor: 'pointer',
        pointerEvents: isPressable ? 'auto' : 'none',
      }}
    >
      <SceneMarkerView {...marker} />
    </Tag>,
    element,
  );
});
