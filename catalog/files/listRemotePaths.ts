import type {Catalog} from '../Catalog';

export type FileKind = 'thumbnails' | 'originals';

function getVersionPathsSql(column: string): string {
  return `SELECT ${column} AS path, createdAt FROM image_versions WHERE purged = 0 AND conflictingWork IS NULL`;
}

/** A certificate's PDF counts as an original, because it cannot be rendered again. */
const PATHS_SQL: Record<FileKind, string> = {
  thumbnails: getVersionPathsSql('thumbPath'),
  originals: `${getVersionPathsSql('rawPath')} UNION ALL SELECT pdfPath, issuedAt FROM certificates WHERE purged = 0`,
};

/** Returns the paths that records refer to and the device lacks, the newest first. */
export async function listRemotePaths(
  {database, files}: Catalog,
  kind: FileKind,
): Promise<string[]> {
  const rows = await database.selectRows<{path: string}>(
    `${PATHS_SQL[kind]} ORDER BY createdAt DESC`,
  );
  const remotePaths: string[] = [];
  for (const path of new Set(rows.map(row => row.path))) {
    if (!(await files.hasFile(path))) {
      remotePaths.push(path);
    }
  }
  return remotePaths;
}
