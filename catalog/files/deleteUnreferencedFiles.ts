import type {Catalog} from '../Catalog';

/** Other queries wait while a chunk is checked and deleted. */
const PATHS_PER_CHUNK = 100;

const SELECT_UNREFERENCED_PATHS = `
  SELECT value AS path FROM json_each(?)
  WHERE NOT EXISTS (SELECT 1 FROM image_versions WHERE rawPath = value)
    AND NOT EXISTS (SELECT 1 FROM image_versions WHERE correctedPath = value)
    AND NOT EXISTS (SELECT 1 FROM image_versions WHERE thumbPath = value)
    AND NOT EXISTS (SELECT 1 FROM pending_captures WHERE rawPath = value)
    AND NOT EXISTS (SELECT 1 FROM certificates WHERE pdfPath = value)
    AND NOT EXISTS (SELECT 1 FROM saved_documents WHERE saved_documents.path = value)`;

/**
 * Deletes those of `paths` that no row refers to. Call it after the commit that removed their rows.
 * It never rejects, because that edit has succeeded; the next launch deletes what is left.
 */
export async function deleteUnreferencedFiles(
  {database, files}: Catalog,
  paths: string[],
): Promise<void> {
  for (let start = 0; start < paths.length; start += PATHS_PER_CHUNK) {
    const chunk = paths.slice(start, start + PATHS_PER_CHUNK);
    // The transaction keeps a save from adding a reference between the check and the deletion.
    const deletion = database.runTransaction(async transaction => {
      const rows = await transaction.selectRows<{path: string}>(
        SELECT_UNREFERENCED_PATHS,
        [JSON.stringify(chunk)],
      );
      await Promise.allSettled(rows.map(row => files.deleteFile(row.path)));
    });
    await Promise.allSettled([deletion]);
  }
}
