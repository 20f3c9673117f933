import type {Catalog} from '../catalog/Catalog';
import {commitFiles} from '../catalog/files/commitFiles';
import {getCertificatePath} from '../catalog/files/paths';
import {parseRecordData} from '../catalog/records/recordSchemas';
import {saveRecord} from '../catalog/records/writeRecords';
import type {Work} from '../catalog/types';

/** Stores a certificate without rendering a PDF, and returns it. */
export function addCertificate(catalog: Catalog, work: Work) {
  const file = {bytes: Buffer.from('%PDF-1.7'), getPath: getCertificatePath};
  return commitFiles(catalog, [file], async (transaction, [pdfPath]) => {
    const certificate = parseRecordData('certificate', {
      id: catalog.createId(),
      workId: work.id,
      serial: 'COA-2024-0A1B2C3D',
      issuedAt: transaction.now,
      pdfPath,
      facts: work,
    });
    await saveRecord(transaction, 'certificate', certificate);
    return certificate;
  });
}
