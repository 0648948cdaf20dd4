export const CREATE_PACK_INDEX = `
  CREATE TABLE installed_pack (
    singleton INTEGER PRIMARY KEY CHECK (singleton = 1),
    directory_name TEXT NOT NULL,
    version INTEGER NOT NULL,
    sha256 TEXT,
    size_mb REAL NOT NULL,
    downloaded_at_ms INTEGER NOT NULL
  );
`;
