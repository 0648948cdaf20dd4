export const CREATE_WALK_PROGRESS = `
  CREATE TABLE walk_progress (
    walk_id TEXT PRIMARY KEY,
    snapshot_json TEXT NOT NULL
  );
`;
