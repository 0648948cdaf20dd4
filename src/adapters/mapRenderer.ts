import type { BoundingBox, Coordinate, TileSet } from '@yamabiko/schema';

export interface MapTileLayer extends TileSet {
  /** The `PackFileStore` path of the directory that holds `{z}/{x}/{y}.<extension>`. */
  directoryPath: string;
}

export interface MapLine {
  id: string;
  coordinates: readonly Coordinate[];
  color: string;
  widthDp: number;
}

/** A filled circle with a border and a bold label. */
export interface MapMarker extends Coordinate {
  id: string;
  label: string;
  accessibilityLabel: string;
  diameterDp: number;
  fillColor: string;
  borderColor: string;
  labelColor: string;
  zIndex: number;
}

export interface MapCircle extends Coordinate {
  radiusM: number;
  fillColor: string;
  strokeColor: string;
}

/** The renderer moves the camera once for each distinct request object. */
export type CameraRequest =
  { type: 'fitBounds'; bounds: BoundingBox } | { type: 'center'; center: Coordinate; zoom: number };

/** Everything that a renderer draws. Pure code computes it, so both renderers show the same map. */
export interface MapScene {
  tiles: MapTileLayer | null;
  backgroundColor: string;
  lines: readonly MapLine[];
  markers: readonly MapMarker[];
  accuracyCircle: MapCircle | null;
  cameraRequest: CameraRequest;
  /** The height that the panel covers. Camera requests apply to the rest of the view. */
  bottomInsetDp: number;
}

export interface MapRendererProps {
  scene: MapScene;
  onMarkerPress(markerId: string): void;
}
