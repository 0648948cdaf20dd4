import type { Coordinate, TileSet } from '@yamabiko/schema';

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

/** Every field is a primitive, so that a renderer can skip a marker that has not changed. */
export interface MapMarker extends Coordinate {
  id: string;
  /** A callout is drawn above its coordinate. The other shapes are centred on it. */
  shape: 'arrow' | 'callout' | 'beacon' | 'cluster' | 'point' | 'selectedPoint' | 'position';
  label?: string;
  /** Absent on a decorative marker. */
  accessibilityLabel?: string;
  isPressable?: boolean;
  /** Draws it clear of another marker: a callout below its coordinate, any other to the right. */
  isDisplaced?: boolean;
  /** Clockwise from north. */
  rotationDeg?: number;
  fillColor: string;
  zIndex: number;
}

export interface MapCircle extends Coordinate {
  radiusM: number;
  fillColor: string;
  strokeColor: string;
}

/** At `zoom` the world is 256 x 2^zoom dp wide. */
export interface MapCamera {
  center: Coordinate;
  zoom: number;
}

/** The renderer moves the camera once for each distinct request. Without `zoom` it only pans. */
export interface CameraRequest {
  center: Coordinate;
  zoom?: number;
}

/** Everything that a renderer draws. Pure code computes it, so both renderers show the same map. */
export interface MapScene {
  tiles: MapTileLayer | null;
  /** A translucent colour over the tiles and beneath everything else. */
  tileTintColor: string | null;
  backgroundColor: string;
  /** Later lines are drawn above earlier ones. */
  lines: readonly MapLine[];
  markers: readonly MapMarker[];
  accuracyCircle: MapCircle | null;
  cameraRequest: CameraRequest;
  minZoom: number;
  maxZoom: number;
  /** The height that the panel covers. The camera's centre is that of the rest of the view. */
  bottomInsetDp: number;
}

export interface MapRendererProps {
  scene: MapScene;
  onMarkerPress(markerId: string): void;
  /** Called when the camera becomes idle, whatever moved it. */
  onCameraChange(camera: MapCamera): void;
  onUserPan(): void;
}
