/** Read-only queries on the installed pack. Each index is built on first use, to keep launch fast. */
import type {
  Area,
  Beacon,
  BeaconMessage,
  Call,
  PackContent,
  Photo,
  PointOfInterest,
  Species,
  SpeciesKind,
} from '@yamabiko/schema';

import { groupByKey } from '@/utils';

/** A new object for each installed pack, so its identity tells that the pack was replaced. */
export interface PackCatalog extends PackContent {
  getArea(id: string): Area | undefined;
  getPoint(id: string): PointOfInterest | undefined;
  getSpecies(id: string): Species | undefined;
  getPhoto(id: string): Photo | undefined;
  getCall(id: string): Call | undefined;
  getMessage(id: string): BeaconMessage | undefined;
  listSpecies(kind: SpeciesKind): readonly Species[];
  /** A point's number is its index plus one. */
  listAreaPoints(areaId: string): readonly PointOfInterest[];
  listAreaBeacons(areaId: string): readonly Beacon[];
  /** Converts a path inside the pack to a `PackFileStore` path. */
  getStorePath(localPath: string): string;
}

const NO_RECORDS: readonly never[] = [];

function indexById<PackRecord extends { id: string }>(
  records: readonly PackRecord[],
): (id: string) => PackRecord | undefined {
  let recordsById: Map<string, PackRecord> | undefined;
  return (id) => (recordsById ??= new Map(records.map((record) => [record.id, record]))).get(id);
}

function indexByGroup<PackRecord, Key>(
  records: readonly PackRecord[],
  getKey: (record: PackRecord) => Key,
): (key: Key) => readonly PackRecord[] {
  let groups: Map<Key, PackRecord[]> | undefined;
  return (key) => (groups ??= groupByKey(records, getKey)).get(key) ?? NO_RECORDS;
}

export function createPackCatalog(content: PackContent, directoryName: string): PackCatalog {
  return {
    ...content,
    areas: [...content.areas].sort((first, second) => first.sortOrder - second.sortOrder),
    getArea: indexById(content.areas),
    getPoint: indexById(content.points),
    getSpecies: indexById(content.species),
    getPhoto: indexById(content.photos),
    getCall: indexById(content.calls),
    getMessage: indexById(content.messages),
    listSpecies: indexByGroup(content.species, (species) => species.kind),
    listAreaPoints: indexByGroup(content.points, (point) => point.areaId),
    listAreaBeacons: indexByGroup(content.beacons, (beacon) => beacon.areaId),
    getStorePath: (localPath) => `${directoryName}/${localPath}`,
  };
}
