/** The SQL for the `sightings` and `seen_species` tables. */
import type { SqlValue } from '@/adapters';
import type { SqlExecutor } from '@/database';

import type { Sighting } from '../domain/sighting';

export interface SightingTotals {
  sightingCount: number;
  seenSpeciesIds: ReadonlySet<string>;
}

export interface SightingQuery {
  speciesId?: string;
  limit?: number;
}

interface SightingRow {
  id: string;
  species_id: string;
  species_names_json: string;
  area_id: string | null;
  area_names_json: string | null;
  seen_on: string;
  note: string;
  created_at_ms: number;
  updated_at_ms: number;
}

const NO_LIMIT = -1;
const EDITABLE_COLUMNS = 'area_id, area_names_json, seen_on, note, updated_at_ms';

function listEditableValues({ area, seenOn, note, updatedAtMs }: Sighting): SqlValue[] {
  const areaNamesJson = area && JSON.stringify({ name: area.name, nameEn: area.nameEn });
  return [area?.id ?? null, areaNamesJson, seenOn, note, updatedAtMs];
}

function parseSightingRow(row: SightingRow): Sighting {
  return {
    id: row.id,
    species: { id: row.species_id, ...JSON.parse(row.species_names_json) },
    area: row.area_names_json ? { id: row.area_id, ...JSON.parse(row.area_names_json) } : null,
    seenOn: row.seen_on,
    note: row.note,
    createdAtMs: row.created_at_ms,
    updatedAtMs: row.updated_at_ms,
  };
}

export async function insertSightingRow(executor: SqlExecutor, sighting: Sighting): Promise<void> {
  const { id, kind, nameJa, nameKana, nameEn, nameRomaji, scientificName } = sighting.species;
  const namesJson = JSON.stringify({ kind, nameJa, nameKana, nameEn, nameRomaji, scientificName });
  await executor.runStatement(
    `INSERT INTO sightings (id, species_id, species_names_json, created_at_ms, ${EDITABLE_COLUMNS})
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [sighting.id, id, namesJson, sighting.createdAtMs, ...listEditableValues(sighting)],
  );
}

export async function updateSightingRow(executor: SqlExecutor, sighting: Sighting): Promise<void> {
  await executor.runStatement(
    `UPDATE sightings SET (${EDITABLE_COLUMNS}) = (?, ?, ?, ?, ?) WHERE id = ?`,
    [...listEditableValues(sighting), sighting.id],
  );
}

export async function deleteSightingRow(executor: SqlExecutor, id: string): Promise<void> {
  await executor.runStatement('DELETE FROM sightings WHERE id = ?', [id]);
}

export async function selectSighting(executor: SqlExecutor, id: string): Promise<Sighting | null> {
  const [row] = await executor.queryRows<SightingRow>('SELECT * FROM sightings WHERE id = ?', [id]);
  return row ? parseSightingRow(row) : null;
}

export async function selectSightings(
  executor: SqlExecutor,
  { speciesId, limit = NO_LIMIT }: SightingQuery = {},
): Promise<Sighting[]> {
  const rows = await executor.queryRows<SightingRow>(
    `SELECT * FROM sightings ${speciesId === undefined ? '' : 'WHERE species_id = ?'}
     ORDER BY seen_on DESC, created_at_ms DESC, rowid DESC LIMIT ?`,
    speciesId === undefined ? [limit] : [speciesId, limit],
  );
  return rows.map(parseSightingRow);
}

export async function selectSpeciesIdsCreatedSince(
  executor: SqlExecutor,
  timeMs: number,
): Promise<string[]> {
  const rows = await executor.queryRows<Pick<SightingRow, 'species_id'>>(
    'SELECT species_id FROM sightings WHERE created_at_ms >= ? ORDER BY created_at_ms',
    [timeMs],
  );
  return [...new Set(rows.map((row) => row.species_id))];
}

export async function selectSightingTotals(executor: SqlExecutor): Promise<SightingTotals> {
  const [row] = await executor.queryRows<{ sighting_count: number; species_ids_json: string }>(
    `SELECT total(sighting_count) AS sighting_count, json_group_array(species_id) AS species_ids_json
     FROM seen_species`,
  );
  return {
    sightingCount: row.sighting_count,
    seenSpeciesIds: new Set(JSON.parse(row.species_ids_json)),
  };
}
