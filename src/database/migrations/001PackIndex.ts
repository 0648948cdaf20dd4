export const CREATE_PACK_INDEX = `
  CREATE TABLE installed_pack (
    singleton INTEGER PRIMARY KEY CHECK (singleton = 1),
    directory_name TEXT NOT NULL,
    version INTEGER NOT NULL,
    size_mb REAL NOT NULL,
    downloaded_at_ms INTEGER NOT NULL
  );
  CREATE TABLE pack_parts (
    directory_name TEXT NOT NULL,
    sha256 TEXT NOT NULL,
    unpacked_size_bytes INTEGER NOT NULL,
    entry_paths_json TEXT NOT NULL,
    PRIMARY KEY (directory_name, sha256)
  );
`;
