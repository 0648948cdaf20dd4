export const CREATE_WALK_PROGRESS = `
  CREATE TABLE walk_progress (
    singleton INTEGER PRIMARY KEY CHECK (singleton = 1),
    snapshot_json TEXT NOT NULL
  );
`;
