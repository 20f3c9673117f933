export const CREATE_SYNC_TABLES = `
CREATE TABLE sync_checkpoint (
  id INTEGER NOT NULL PRIMARY KEY CHECK (id = 1),
  deviceId TEXT,
  cursor INTEGER NOT NULL,
  commitId TEXT,
  lastSyncedAt TEXT,
  recoveryKeyState TEXT NOT NULL
);
INSERT INTO sync_checkpoint (id, cursor, recoveryKeyState) VALUES (1, 0, 'unsaved');

CREATE TABLE sync_conflicts (
  id TEXT NOT NULL PRIMARY KEY,
  syncState TEXT NOT NULL,
  baseRevision INTEGER NOT NULL,
  purged INTEGER NOT NULL,
  record TEXT NOT NULL
);

CREATE TABLE sync_invalid_records (
  recordKey TEXT NOT NULL PRIMARY KEY,
  record TEXT NOT NULL
);
`;
