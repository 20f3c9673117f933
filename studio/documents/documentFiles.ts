import type {Catalog} from '../../catalog/Catalog';
import {tryEnsureFile} from '../../catalog/files/tryEnsureFile';
import {EXPORTS_DIRECTORY} from '../../exporting/exportFiles';
import {sanitizeFileName} from '../../exporting/fileNames';
import type {ShareSheet} from '../../services/ShareSheet';
import {DocumentFileUnavailableError} from './errors';
import {getDocument, type SavedDocument} from './savedDocuments';
import {DOCUMENT_NAMES} from './templates/documentText';

/** Returns the document once its PDF is on this device. A certificate from another device is downloaded. */
export async function openDocument(
  catalog: Catalog,
  documentId: string,
): Promise<SavedDocument> {
  const savedDocument = await getDocument(catalog, documentId);
  const {kind, path} = savedDocument;
  const isStored =
    kind === 'certificate'
      ? await tryEnsureFile(catalog, path)
      : await catalog.files.hasFile(path);
  if (!isStored) {
    throw new DocumentFileUnavailableError(path);
  }
  return savedDocument;
}

/** Shares a copy of the PDF under a readable name. */
export async function shareDocument(
  catalog: Catalog,
  shareSheet: ShareSheet,
  documentId: string,
): Promise<void> {
  const {kind, serial, title, path} = await openDocument(catalog, documentId);
  const baseName = sanitizeFileName(
    `${serial ?? DOCUMENT_NAMES[kind]} - ${title}`,
  );
  const sharedPath = `${EXPORTS_DIRECTORY}/${documentId}/${baseName}.pdf`;
  await catalog.files.copyFile(path, sharedPath);
  await shareSheet.shareFiles([sharedPath]);
}
