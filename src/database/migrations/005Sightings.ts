/** Triggers maintain `seen_species`, so that launch reads no row of `sightings`. */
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
  CREATE INDEX sightings_by_date ON sightings (seen_on, created_at_ms);
  CREATE INDEX sightings_by_species ON sightings (species_id, seen_on, created_at_ms);
  CREATE INDEX sightings_by_creation ON sightings (created_at_ms, species_id);

  CREATE TABLE seen_species (
    species_id TEXT PRIMARY KEY,
    sighting_count INTEGER NOT NULL
  ) WITHOUT ROWID;
  CREATE TRIGGER count_inserted_sighting AFTER INSERT ON sightings BEGIN
    INSERT INTO seen_species VALUES (NEW.species_id, 1)
      ON CONFLICT (species_id) DO UPDATE SET sighting_count = sighting_count + 1;
  END;
  CREATE TRIGGER count_deleted_sighting AFTER DELETE ON sightings BEGIN
    UPDATE seen_species SET sighting_count = sighting_count - 1 WHERE species_id = OLD.species_id;
    DELETE FROM seen_species WHERE species_id = OLD.species_id AND sighting_count = 0;
  END;
`;
