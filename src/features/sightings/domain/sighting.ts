/** A sighting holds a snapshot of its species and area, so that it outlives the pack. */
import type { Area, Species } from '@yamabiko/schema';

import type { PackCatalog } from '@/features/content-pack';

export type SpeciesSnapshot = Pick<
  Species,
  'id' | 'kind' | 'nameJa' | 'nameKana' | 'nameEn' | 'nameRomaji' | 'scientificName'
>;
export type AreaSnapshot = Pick<Area, 'id' | 'name' | 'nameEn'>;

/** The values that the user enters. */
export interface SightingFields {
  /** A local calendar date, `YYYY-MM-DD`. */
  seenOn: string;
  area: AreaSnapshot | null;
  note: string;
}

export interface Sighting extends SightingFields {
  id: string;
  species: SpeciesSnapshot;
  createdAtMs: number;
  updatedAtMs: number;
}

/** Replaces each snapshot with the installed pack's record, where the pack still has one. */
export function applyCurrentNames(sighting: Sighting, catalog: PackCatalog | null): Sighting {
  const { species, area } = sighting;
  return {
    ...sighting,
    species: catalog?.getSpecies(species.id) ?? species,
    area: area && (catalog?.getArea(area.id) ?? area),
  };
}

/** Inserts each `seenOn` value before the first of its sightings, which must be sorted by date. */
export function insertDayHeadings(sightings: readonly Sighting[]): (string | Sighting)[] {
  return sightings.flatMap((sighting, index) =>
    sighting.seenOn === sightings[index - 1]?.seenOn ? [sighting] : [sighting.seenOn, sighting],
  );
}
