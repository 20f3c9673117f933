import {object} from 'yup';
import {commitFiles} from '../../catalog/files/commitFiles';
import {getCertificatePath} from '../../catalog/files/paths';
import {getData} from '../../catalog/records/readRecords';
import {saveRecord} from '../../catalog/records/writeRecords';
import type {CertifiedFacts} from '../../catalog/types';
import {createTextSchema, parseFields} from '../../catalog/validation';
import type {WorkDetails} from '../../catalog/works/workDetails';
import {MAX_TEXT_LENGTHS} from '../../catalog/works/workFieldsSchema';
import type {TaskControl} from '../../services/task';
import type {CertificateOptions} from './DocumentRequest';
import {getDocumentWork} from './documentWorks';
import {MissingArtistError} from './errors';
import {renderDocument, type DocumentContext} from './renderDocument';
import {layOutCertificate} from './templates/certificate';

const artistSchema = object({
  artist: createTextSchema(MAX_TEXT_LENGTHS.artist),
});

/** The year is local, like the printed issue date. */
function formatSerial(certificateId: string, issueDate: Date): string {
  const idPrefix = certificateId.slice(0, 8).toUpperCase();
  return `COA-${issueDate.getFullYear()}-${idPrefix}`;
}

function getCertifiedFacts(work: CertifiedFacts): CertifiedFacts {
  return {
    artist: work.artist,
    title: work.title,
    year: work.year,
    medium: work.medium,
    height: work.height,
    width: work.width,
    depth: work.depth,
    unit: work.unit,
    edition: work.edition,
    inscriptions: work.inscriptions,
    inventoryNumber: work.inventoryNumber,
    currentVersionId: work.currentVersionId,
  };
}

/** Stores a new certificate with a snapshot of the work, and returns its ID. Nothing edits it afterwards. */
export async function issueCertificate(
  context: DocumentContext,
  details: WorkDetails,
  {paper, artistName}: CertificateOptions,
  control: TaskControl,
): Promise<string> {
  const {catalog} = context;
  const workId = details.work.id;
  const {artist} = parseFields(artistSchema, {
    artist: details.work.artist || artistName,
  });
  if (!artist) {
    throw new MissingArtistError(workId);
  }
  const id = catalog.createId();
  const issueDate = new Date(catalog.clock.getTimeMs());
  const issuedAt = issueDate.toISOString();
  const serial = formatSerial(id, issueDate);
  const work = {...getDocumentWork(details), artist};
  const facts = getCertifiedFacts({...details.work, artist});

  const bytes = await renderDocument(
    context,
    shaper => layOutCertificate(shaper, {work, paper, serial, issuedAt}),
    control,
  );
  await commitFiles(
    catalog,
    [{bytes, getPath: getCertificatePath}],
    async (transaction, [pdfPath]) => {
      const storedWork = await getData(transaction, 'work', workId);
      if (!storedWork.artist) {
        await saveRecord(transaction, 'work', {...storedWork, artist});
      }
      await saveRecord(transaction, 'certificate', {
        id,
        workId,
        serial,
        issuedAt,
        pdfPath,
        facts,
      });
    },
  );
  return id;
}
