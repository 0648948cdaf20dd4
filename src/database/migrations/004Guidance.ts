export const CREATE_GUIDANCE = `
  CREATE TABLE beacon_hits (
    beacon_id TEXT PRIMARY KEY,
    last_notified_at_ms INTEGER NOT NULL
  );
  CREATE TABLE guidance_deliveries (
    id TEXT PRIMARY KEY,
    walk_id TEXT NOT NULL,
    message_json TEXT NOT NULL,
    matched_at_ms INTEGER NOT NULL,
    is_delivered INTEGER NOT NULL DEFAULT 0
  );
`;
