/** Maps each table row to its pack record, with defaults and derived fields. */
import {
  addSearchFields,
  DEFAULT_COOLDOWN_MIN,
  DEFAULT_TRIGGER_RSSI,
  PACK_FORMAT_VERSION,
  type PackContent,
  type RouteFields,
} from '@yamabiko/schema';

import { type ContentTables, parseInitialValue, type TableRow } from '../tables';
import type { ConvertedFiles } from './convertFiles';

// A row whose file has an error still gets a record, so that the same run validates its references.
const PLACEHOLDER_ROUTE: RouteFields = { routeGeoJson: '', lengthKm: 0, bbox: [0, 0, 0, 0] };
const PLACEHOLDER_PHOTO = { localPath: '' };
const PLACEHOLDER_CALL = { localPath: '', durationSec: 0 };

function listIdsForSpecies(
  rows: TableRow<{ id: string; speciesId?: string }>[],
  speciesId: string,
): string[] {
  return rows.filter(({ values }) => values.speciesId === speciesId).map(({ values }) => values.id);
}

/** The records keep table-only columns such as `filePath`, which `packContentSchema` strips. */
export function assembleRecords(tables: ContentTables, converted: ConvertedFiles): PackContent {
  return {
    park: {
      ...tables.park[0]?.values,
      formatVersion: PACK_FORMAT_VERSION,
      habitats: tables.habitats.map(({ values }) => values),
    },
    areas: tables.areas.map(({ values }, index) => ({
      ...values,
      ...(converted.routes[index]?.fields ?? PLACEHOLDER_ROUTE),
      hasBeacons: tables.beacons.some((beacon) => beacon.values.areaId === values.id),
      sortOrder: values.sortOrder ?? index + 1,
    })),
    points: tables.points.map(({ values }) => ({ ...values, speciesIds: values.speciesIds ?? [] })),
    species: addSearchFields(
      tables.species.map(({ values }) => ({
        ...values,
        areaIds: values.areaIds ?? [],
        photoIds: listIdsForSpecies(tables.photos, values.id),
        callIds: listIdsForSpecies(tables.calls, values.id),
      })),
    ),
    photos: tables.photos.map(({ values }, index) => ({
      ...values,
      ...(converted.photos[index]?.fields ?? PLACEHOLDER_PHOTO),
      remoteUrl: values.remoteUrl ?? '',
    })),
    calls: tables.calls.map(({ values }, index) => ({
      ...values,
      ...(converted.calls[index]?.fields ?? PLACEHOLDER_CALL),
    })),
    beacons: tables.beacons.map(({ values }) => ({
      ...values,
      triggerRssi: values.triggerRssi ?? DEFAULT_TRIGGER_RSSI,
      fallbackRadiusM: values.fallbackRadiusM || undefined,
    })),
    messages: tables.messages.map(({ values }) => ({
      ...values,
      cooldownMin: values.cooldownMin ?? DEFAULT_COOLDOWN_MIN,
    })),
    survey: tables.survey.map(({ values }) => ({
      ...values,
      options: values.options ?? [],
      initialValue: parseInitialValue(values.type, values.initialValue),
    })),
  };
}
