/**
 * The columns that every synchronized table starts with. The others are
 * nullable, because a tombstone keeps only these.
 */
export const SYNC_COLUMNS = `
  id TEXT NOT NULL PRIMARY KEY,
  updatedAt TEXT NOT NULL,
  purged INTEGER NOT NULL,
  syncState TEXT NOT NULL,
  baseRevision INTEGER NOT NULL,
  writeReason TEXT`;

// Synchronized tables have no foreign keys or unique indexes, because one
// early child or duplicate would block a pulled page forever.
export const CREATE_CATALOG_TABLES = `
CREATE TABLE works (${SYNC_COLUMNS},
  deleted INTEGER,
  deletedAt TEXT,
  createdAt TEXT,
  currentVersionId TEXT,
  hasChosenStage INTEGER,
  title TEXT,
  artist TEXT,
  medium TEXT,
  year INTEGER,
  height REAL,
  width REAL,
  depth REAL,
  unit TEXT,
  status TEXT,
  inventoryNumber TEXT,
  price REAL,
  currency TEXT,
  location TEXT,
  edition TEXT,
  tags TEXT,
  inventoryKey TEXT,
  sortTitle TEXT,
  sortYear INTEGER,
  searchText TEXT,
  inscriptions TEXT,
  notes TEXT
);
CREATE INDEX works_by_updated ON works (deleted, updatedAt, createdAt, id, status, searchText);
CREATE INDEX works_by_title ON works (deleted, sortTitle, createdAt, id, status, searchText);
CREATE INDEX works_by_year ON works (deleted, sortYear, createdAt, id, status, searchText);
CREATE INDEX works_by_inventory_key ON works (inventoryKey, deleted);
CREATE INDEX works_unsent ON works (id) WHERE syncState != 'synced';

CREATE TABLE stages (${SYNC_COLUMNS},
  workId TEXT,
  kind TEXT,
  label TEXT,
  capturedAt TEXT,
  "order" INTEGER
);
CREATE INDEX stages_by_work ON stages (workId);
CREATE INDEX stages_unsent ON stages (id) WHERE syncState != 'synced';

CREATE TABLE image_versions (${SYNC_COLUMNS},
  workId TEXT,
  stageId TEXT,
  createdAt TEXT,
  rawPath TEXT,
  correctedPath TEXT,
  thumbPath TEXT,
  widthPx INTEGER,
  heightPx INTEGER,
  corners TEXT,
  rotationDegrees INTEGER,
  exposure REAL,
  contrast REAL,
  saturation REAL,
  whiteTemp INTEGER,
  whiteTint INTEGER,
  photo TEXT,
  conflictingWork TEXT
);
CREATE INDEX image_versions_by_work ON image_versions (workId);
CREATE INDEX image_versions_by_raw_path ON image_versions (rawPath);
CREATE INDEX image_versions_by_corrected_path ON image_versions (correctedPath);
CREATE INDEX image_versions_by_thumb_path ON image_versions (thumbPath);
CREATE INDEX image_versions_unsent ON image_versions (id) WHERE syncState != 'synced';

CREATE TABLE collections (${SYNC_COLUMNS},
  name TEXT,
  createdAt TEXT
);

CREATE TABLE work_collections (${SYNC_COLUMNS},
  workId TEXT,
  collectionId TEXT
);
CREATE INDEX work_collections_by_work ON work_collections (workId, collectionId);
CREATE INDEX work_collections_by_collection ON work_collections (collectionId, workId);
CREATE INDEX work_collections_unsent ON work_collections (id) WHERE syncState != 'synced';

CREATE TABLE pending_captures (
  id TEXT NOT NULL PRIMARY KEY,
  batchId TEXT NOT NULL,
  batchIndex INTEGER NOT NULL,
  source TEXT NOT NULL,
  fileName TEXT NOT NULL,
  target TEXT NOT NULL,
  rawPath TEXT NOT NULL,
  photo TEXT NOT NULL,
  analysis TEXT NOT NULL,
  correction TEXT NOT NULL,
  createdAt TEXT NOT NULL
);
`;
