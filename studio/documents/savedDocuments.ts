import type {Catalog} from '../../catalog/Catalog';
import {runTransaction} from '../../catalog/database/runTransaction';
import {RecordNotFoundError} from '../../catalog/errors';
import {deleteUnreferencedFiles} from '../../catalog/files/deleteUnreferencedFiles';
import {purgeRecords} from '../../catalog/records/writeRecords';
import type {SqlValue} from '../../services/SqlConnection';
import type {DocumentKind} from './types';

export interface SavedDocument {
  id: string;
  kind: DocumentKind;
  /** A booklet's own title, otherwise that of the first work when the document was created. */
  title: string;
  workCount: number;
  /** Set for a certificate. */
  serial: string | null;
  path: string;
  createdAt: string;
}

/** Certificates are synchronized records. The other documents stay on this device. */
const ALL_DOCUMENTS_SQL = `
  SELECT id, kind, title, workIds, NULL AS serial, path, createdAt FROM saved_documents
  UNION ALL
  SELECT id, 'certificate', json_extract(facts, '$.title'), json_array(workId), serial, pdfPath, issuedAt
  FROM certificates WHERE purged = 0`;

function selectDocuments(
  {database}: Catalog,
  condition: string,
  parameters: SqlValue[] = [],
): Promise<SavedDocument[]> {
  return database.selectRows<SavedDocument>(
    `SELECT id, kind, title, json_array_length(workIds) AS workCount, serial, path, createdAt
     FROM (${ALL_DOCUMENTS_SQL}) WHERE ${condition} ORDER BY createdAt DESC, id`,
    parameters,
  );
}

/** Lists the documents that show the work, or all documents without `workId`. Newest first. */
export function listDocuments(
  catalog: Catalog,
  workId?: string,
): Promise<SavedDocument[]> {
  return workId === undefined
    ? selectDocuments(catalog, 'TRUE')
    : selectDocuments(catalog, '? IN (SELECT value FROM json_each(workIds))', [
        workId,
      ]);
}

export async function getDocument(
  catalog: Catalog,
  documentId: string,
): Promise<SavedDocument> {
  const [savedDocument] = await selectDocuments(catalog, 'id = ?', [
    documentId,
  ]);
  if (!savedDocument) {
    throw new RecordNotFoundError('document', documentId);
  }
  return savedDocument;
}

export async function deleteDocument(
  catalog: Catalog,
  documentId: string,
): Promise<void> {
  const {kind, path} = await getDocument(catalog, documentId);
  await runTransaction(catalog, async transaction => {
    if (kind === 'certificate') {
      await purgeRecords(transaction, 'certificate', 'id = ?', [documentId]);
    } else {
      await transaction.runStatement(
        'DELETE FROM saved_documents WHERE id = ?',
        [documentId],
      );
    }
  });
  await deleteUnreferencedFiles(catalog, [path]);
}
