export const CREATE_SIGHTINGS = `
  CREATE TABLE sightings (
    id TEXT PRIMARY KEY,
    species_id TEXT NOT NULL,
    species_names_json TEXT NOT NULL,
    area_id TEXT,
    area_names_json TEXT,
    seen_on TEXT NOT NULL,
    note TEXT NOT NULL,
    created_at_ms INTEGER NOT NULL,
    updated_at_ms INTEGER NOT NULL
  );
  CREATE INDEX sightings_by_date ON sightings (seen_on DESC, created_at_ms DESC);
  CREATE INDEX sightings_by_species ON sightings (species_id);
`;
