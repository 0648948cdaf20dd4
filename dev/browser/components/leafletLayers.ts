/** Translates the parts of a `MapScene` into Leaflet layers. */
import type { Coordinate } from '@yamabiko/schema';
import L from 'leaflet';
import { shallow } from 'zustand/shallow';

import type { MapCircle, MapLine, MapMarker, MapTileLayer, PackFileStore } from '@/adapters';
import { FONT_FAMILIES, MIN_TOUCH_TARGET, SHADOWS } from '@/theme';

/** Leaflet adds a marker's pixel row to its z-index, so one `zIndex` step must exceed any row. */
const Z_INDEX_STEP = 10_000;

export function convertToLatLng({ lat, lon }: Coordinate): L.LatLng {
  return L.latLng(lat, lon);
}

export class PackTileLayer extends L.GridLayer {
  constructor(
    private readonly tileSet: MapTileLayer,
    private readonly fileStore: PackFileStore,
  ) {
    // Each level below `minZoom` needs four times as many tiles, so only two are drawn.
    super({
      minNativeZoom: tileSet.minZoom,
      maxNativeZoom: tileSet.maxZoom,
      minZoom: tileSet.minZoom - 2,
    });
  }

  protected override createTile({ x, y, z }: L.Coords, done: L.DoneCallback): HTMLElement {
    const path = `${this.tileSet.directoryPath}/${z}/${x}/${y}.${this.tileSet.extension}`;
    const image = document.createElement('img');
    image.alt = '';
    image.onload = () => done(undefined, image);
    // Leaflet keeps a failed tile hidden, which shows the blank background.
    image.onerror = () => done(new Error(`tile "${path}" failed to load`), image);
    Promise.resolve(this.fileStore.resolveUri(path)).then(
      (uri) => image.setAttribute('src', uri),
      (error: Error) => done(error, image),
    );
    return image;
  }
}

export function createLineLayer({ coordinates, color, widthDp }: MapLine): L.Polyline {
  return L.polyline(coordinates.map(convertToLatLng), {
    color,
    weight: widthDp,
    interactive: false,
  });
}

export function createCircleLayer(circle: MapCircle): L.Circle {
  return L.circle(convertToLatLng(circle), {
    className: 'map-accuracy-circle',
    radius: circle.radiusM,
    color: circle.strokeColor,
    weight: 1,
    fillColor: circle.fillColor,
    fillOpacity: 1,
    interactive: false,
  });
}

function createMarkerIcon(marker: MapMarker): L.DivIcon {
  const element = document.createElement('div');
  // Leaflet parses a string as HTML, so pack text is passed as a text node.
  element.textContent = marker.label;
  Object.assign(element.style, {
    position: 'absolute',
    inset: '0',
    margin: 'auto',
    display: 'grid',
    placeContent: 'center',
    boxSizing: 'border-box',
    width: `${marker.diameterDp}px`,
    height: `${marker.diameterDp}px`,
    border: `2px solid ${marker.borderColor}`,
    borderRadius: '50%',
    background: marker.fillColor,
    boxShadow: SHADOWS.floating,
    color: marker.labelColor,
    font: `${Math.round(marker.diameterDp * 0.44)}px/1 ${FONT_FAMILIES.bold}`,
    whiteSpace: 'nowrap',
  });
  const targetSize = Math.max(marker.diameterDp, MIN_TOUCH_TARGET);
  return L.divIcon({ html: element, className: '', iconSize: [targetSize, targetSize] });
}

/** Returns a function that updates the map's markers in place, so that each keeps its focus and clicks. */
export function createMarkerUpdater(
  map: L.Map,
  onMarkerPress: (markerId: string) => void,
): (markers: readonly MapMarker[]) => void {
  const entries = new Map<string, { marker: MapMarker; layer: L.Marker }>();

  function addLayer(marker: MapMarker): L.Marker {
    return L.marker(convertToLatLng(marker), { icon: createMarkerIcon(marker) })
      .on('click', () => onMarkerPress(marker.id))
      .on('keypress', ({ originalEvent }) => {
        if (['Enter', ' '].includes(originalEvent.key)) onMarkerPress(marker.id);
      })
      .addTo(map);
  }

  return (markers) => {
    const markerIds = new Set(markers.map(({ id }) => id));
    for (const [id, { layer }] of entries) {
      if (markerIds.has(id)) continue;
      layer.remove();
      entries.delete(id);
    }
    for (const marker of markers) {
      const entry = entries.get(marker.id);
      if (entry && shallow(entry.marker, marker)) continue;
      const layer = entry?.layer ?? addLayer(marker);
      if (entry && !shallow({ ...entry.marker, lat: marker.lat, lon: marker.lon }, marker)) {
        layer.setIcon(createMarkerIcon(marker));
      }
      layer.setLatLng(convertToLatLng(marker)).setZIndexOffset(marker.zIndex * Z_INDEX_STEP);
      layer.getElement()?.setAttribute('aria-label', marker.accessibilityLabel);
      layer.getElement()?.setAttribute('data-testid', `map-marker-${marker.id}`);
      entries.set(marker.id, { marker, layer });
    }
  };
}
