import type { Coordinate } from '@yamabiko/schema';
import { memo, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { Polygon, UrlTile } from 'react-native-maps';

import { TILE_SIZE } from './mapCamera';
import type { MapTileLayer } from '../../mapRenderer';
import { resolvePackUri } from '../expoPackFileStore';

interface MapRendererTilesProps {
  tiles: MapTileLayer;
  tintColor: string | null;
  tintCenter: Coordinate;
}

/**
 * `UrlTile` leaves a missing tile transparent, so layers that stop this many levels below the
 * highest zoom are stacked, and an enlarged ancestor shows through.
 */
const LAYER_ZOOM_REDUCTIONS = [3, 1, 0];
const TINT_CORNER_OFFSETS_DEG = [
  [-1, -1],
  [-1, 1],
  [1, 1],
  [1, -1],
];

export const MapRendererTiles = memo(function MapRendererTiles({
  tiles,
  tintColor,
  tintCenter,
}: MapRendererTilesProps): ReactElement {
  const layerZooms = new Set(
    LAYER_ZOOM_REDUCTIONS.map((reduction) => Math.max(tiles.minZoom, tiles.maxZoom - reduction)),
  );
  return (
    <>
      {[...layerZooms].map((zoom, layerIndex) => (
        <UrlTile
          key={zoom}
          // The placeholders are appended after URI encoding, which would escape their braces.
          urlTemplate={`${resolvePackUri(tiles.directoryPath)}/{z}/{x}/{y}.${tiles.extension}`}
          tileSize={TILE_SIZE}
          doubleTileSize={Platform.OS === 'android' && zoom === tiles.maxZoom}
          maximumNativeZ={zoom}
          shouldReplaceMapContent={Platform.OS === 'ios' && layerIndex === 0}
          zIndex={layerIndex - layerZooms.size - 1}
        />
      ))}
      {tintColor !== null && (
        <Polygon
          coordinates={TINT_CORNER_OFFSETS_DEG.map(([latitudeOffset, longitudeOffset]) => ({
            latitude: tintCenter.lat + latitudeOffset,
            longitude: tintCenter.lon + longitudeOffset,
          }))}
          fillColor={tintColor}
          strokeColor={tintColor}
          zIndex={-1}
        />
      )}
    </>
  );
});
