import { type BoundingBox, computeDistanceM, type Coordinate } from '@yamabiko/schema';
import Supercluster from 'supercluster';

import type { MapCamera, MapMarker } from '@/adapters';
import type { Language } from '@/i18n';
import type { MapColors } from '@/theme';

import { computeMetersPerDp, MAX_ZOOM } from './mapCamera';
import { buildMarker } from './sceneMarkers';
import { MAP_STRINGS } from '../strings';

type BeaconIndex = Supercluster<{ cluster: false; beaconIndex: number }>;

export interface BeaconSpot {
  marker: MapMarker;
  /** The camera at which a cluster splits. Null for a single beacon. */
  expansionCamera: MapCamera | null;
}

const CLUSTER_OPTIONS = { radius: 48, extent: 256, maxZoom: MAX_ZOOM - 1 };
/** A point's marker this near would cover the beacon's marker. */
const OVERLAP_DISTANCE_DP = 22;
const WORLD_BOUNDS: BoundingBox = [-180, -90, 180, 90];

export function createBeaconIndex(beacons: readonly Coordinate[]): BeaconIndex {
  const index: BeaconIndex = new Supercluster(CLUSTER_OPTIONS);
  return index.load(
    beacons.map(({ lat, lon }, beaconIndex) => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [lon, lat] },
      properties: { cluster: false, beaconIndex },
    })),
  );
}

export function listBeaconSpots(
  index: BeaconIndex,
  points: readonly Coordinate[],
  zoom: number,
  colors: MapColors,
  language: Language,
): BeaconSpot[] {
  const strings = MAP_STRINGS[language];
  return index.getClusters(WORLD_BOUNDS, zoom).map(({ geometry, properties }) => {
    const [lon, lat] = geometry.coordinates;
    const overlapM = OVERLAP_DISTANCE_DP * computeMetersPerDp({ center: { lat, lon }, zoom });
    const isDisplaced = points.some((point) => computeDistanceM(point, { lat, lon }) < overlapM);
    const base = { lat, lon, isDisplaced, isPressable: true, fillColor: colors.beacon };
    if (!properties.cluster) {
      const id = `beacon-${properties.beaconIndex}`;
      return {
        marker: buildMarker({
          ...base,
          id,
          shape: 'beacon',
          accessibilityLabel: strings.beaconSpot,
        }),
        expansionCamera: null,
      };
    }
    return {
      marker: buildMarker({
        ...base,
        id: `cluster-${properties.cluster_id}`,
        shape: 'cluster',
        label: String(properties.point_count),
        accessibilityLabel: strings.formatBeaconCluster(properties.point_count),
      }),
      expansionCamera: {
        center: { lat, lon },
        zoom: index.getClusterExpansionZoom(properties.cluster_id),
      },
    };
  });
}
