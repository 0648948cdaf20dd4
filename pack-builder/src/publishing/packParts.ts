/** Splits a pack into small archives, so that an edit changes few of them. */
import { type PackContent, sumSizeBytes } from '@yamabiko/schema';

import { computeSha256 } from '../hashing';
import type { PackEntry } from './packFiles';

interface MediaEntry extends PackEntry {
  /** The owner's hash, then the path's, so one owner's files separate only when they must. */
  partitionKey: Buffer;
}

export const MAX_PART_SIZE_BYTES = 4_000_000;
export const MAX_PART_ENTRY_COUNT = 250;

const TILE_PATH_PATTERN = /^tiles\/(\d+)\/(\d+)\/(\d+)\./;
/** A tile's owner is its ancestor this many zoom levels up, which covers 8 x 8 tiles. */
const TILE_OWNER_ZOOM_OFFSET = 3;

/** Maps each photo and call path to the id of its species or area. */
function indexOwnerIds({
  areas,
  points,
  species,
  photos,
  calls,
}: PackContent): Map<string, string> {
  const ownerIdsByPhotoId = new Map([
    ...points.map((point) => [point.photoId, point.areaId] as const),
    ...areas.map((area) => [area.coverPhotoId, area.id] as const),
    ...species.flatMap(({ id, photoIds }) => photoIds.map((photoId) => [photoId, id] as const)),
  ]);
  const ownerIdsByPath = new Map<string, string>();
  for (const photo of photos) {
    const ownerId = ownerIdsByPhotoId.get(photo.id) ?? photo.id;
    ownerIdsByPath.set(photo.localPath, ownerId);
    if (photo.thumbnailPath) ownerIdsByPath.set(photo.thumbnailPath, ownerId);
  }
  for (const call of calls) {
    ownerIdsByPath.set(call.localPath, call.speciesId);
    if (call.spectrogram) ownerIdsByPath.set(call.spectrogram.localPath, call.speciesId);
  }
  return ownerIdsByPath;
}

function findTileOwnerId(path: string): string | undefined {
  const match = TILE_PATH_PATTERN.exec(path);
  if (!match) return undefined;
  const [zoom, x, y] = match.slice(1).map(Number);
  return `${zoom}/${x >> TILE_OWNER_ZOOM_OFFSET}/${y >> TILE_OWNER_ZOOM_OFFSET}`;
}

function partitionEntries(entries: MediaEntry[], bitIndex: number): PackEntry[][] {
  if (entries.length === 0) return [];
  const isWithinLimits =
    sumSizeBytes(entries) <= MAX_PART_SIZE_BYTES && entries.length <= MAX_PART_ENTRY_COUNT;
  if (isWithinLimits || entries.length === 1) return [entries];
  const entriesByBit: MediaEntry[][] = [[], []];
  for (const entry of entries) {
    entriesByBit[(entry.partitionKey[bitIndex >> 3] >> (bitIndex & 7)) & 1].push(entry);
  }
  return entriesByBit.flatMap((subset) => partitionEntries(subset, bitIndex + 1));
}

/** Takes entries with distinct paths. The first part holds the JSON documents, and the others the media. */
export function groupIntoParts(content: PackContent, entries: PackEntry[]): PackEntry[][] {
  const ownerIdsByPath = indexOwnerIds(content);
  const isDocument = ({ path }: PackEntry): boolean => path.endsWith('.json');
  const mediaEntries = entries
    .filter((entry) => !isDocument(entry))
    .map((entry) => {
      const { path } = entry;
      const ownerId = ownerIdsByPath.get(path) ?? findTileOwnerId(path) ?? path;
      const partitionKey = Buffer.from(computeSha256(ownerId) + computeSha256(path), 'hex');
      return { ...entry, partitionKey };
    });
  return [entries.filter(isDocument), ...partitionEntries(mediaEntries, 0)];
}
