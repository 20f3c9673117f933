import {SYNC_COLUMNS} from './001-createCatalogTables';

export const CREATE_STUDIO_TABLES = `
CREATE TABLE presets (${SYNC_COLUMNS},
  name TEXT,
  fields TEXT
);

CREATE TABLE certificates (${SYNC_COLUMNS},
  workId TEXT,
  serial TEXT,
  issuedAt TEXT,
  pdfPath TEXT,
  facts TEXT
);
CREATE INDEX certificates_by_work ON certificates (workId);
CREATE INDEX certificates_by_pdf_path ON certificates (pdfPath);

CREATE TABLE saved_documents (
  id TEXT NOT NULL PRIMARY KEY,
  kind TEXT NOT NULL,
  title TEXT NOT NULL,
  -- Set for a document of a single work, which is deleted with that work.
  workId TEXT,
  workIds TEXT NOT NULL DEFAULT '[]',
  path TEXT NOT NULL,
  createdAt TEXT NOT NULL
);
CREATE INDEX saved_documents_by_work ON saved_documents (workId);
CREATE INDEX saved_documents_by_path ON saved_documents (path);

CREATE TABLE entitlement (
  id INTEGER NOT NULL PRIMARY KEY CHECK (id = 1),
  productId TEXT NOT NULL,
  active INTEGER NOT NULL,
  expiresAt TEXT,
  willRenew INTEGER NOT NULL,
  lastVerifiedAt TEXT NOT NULL
);
`;
