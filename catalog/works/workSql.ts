// Expressions over a row of `works`.

/** Sync can leave `currentVersionId` pointing at a deleted or missing version. The newest stage then stands in. */
export const CURRENT_VERSION_ID_SQL = `coalesce(
  (SELECT id FROM image_versions WHERE id = works.currentVersionId AND purged = 0),
  (SELECT version.id FROM image_versions AS version
    JOIN stages AS stage ON stage.id = version.stageId
    WHERE version.workId = works.id AND stage.kind = 'stage'
    ORDER BY stage.capturedAt DESC, stage."order" DESC, version.createdAt DESC
    LIMIT 1))`;

/** A `Thumbnail` as JSON, or NULL. */
export const THUMBNAIL_SQL = `(
  SELECT json_object('versionId', id, 'thumbPath', thumbPath, 'widthPx', widthPx, 'heightPx', heightPx)
  FROM image_versions WHERE id = ${CURRENT_VERSION_ID_SQL})`;

export const SYNC_STATE_SQL = `CASE
  WHEN EXISTS (
    SELECT 1 FROM image_versions WHERE workId = works.id AND conflictingWork IS NOT NULL
  ) THEN 'conflict'
  WHEN works.deleted = 0 AND EXISTS (
    SELECT 1 FROM works AS other
    WHERE other.inventoryKey = works.inventoryKey AND other.deleted = 0 AND other.rowid != works.rowid
  ) THEN 'conflict'
  WHEN works.syncState = 'synced' AND EXISTS (
    SELECT 1 FROM image_versions WHERE workId = works.id AND syncState != 'synced'
  ) THEN 'pending'
  ELSE works.syncState END`;
