export const CREATE_WALK = `
  CREATE TABLE current_walk (
    singleton INTEGER PRIMARY KEY CHECK (singleton = 1),
    id TEXT NOT NULL,
    area_id TEXT NOT NULL,
    started_at_ms INTEGER NOT NULL,
    activated_at_ms INTEGER NOT NULL,
    status TEXT NOT NULL CHECK (status IN ('active', 'expired'))
  );
`;
