import {replaceRow} from '../../catalog/database/columns';
import {commitFiles} from '../../catalog/files/commitFiles';
import {getDocumentPath} from '../../catalog/files/paths';
import {listWorkDetails} from '../../catalog/works/workDetails';
import {MissingImageError} from '../../exporting/errors';
import type {TaskControl} from '../../services/task';
import {assertEntitled} from '../entitlement/entitlement';
import {MAX_DOCUMENT_WORK_COUNT, type DocumentRequest} from './DocumentRequest';
import {getDocumentWork} from './documentWorks';
import {WorkCountError} from './errors';
import {issueCertificate} from './issueCertificate';
import type {DocumentLayout} from './layout/elements';
import {renderDocument, type DocumentContext} from './renderDocument';
import {layOutBooklet} from './templates/booklet';
import {layOutLabels} from './templates/labels';
import {layOutPassports} from './templates/passport';
import {layOutSpecSheets} from './templates/specSheet';
import type {TextShaper} from './text/TextShaper';
import type {DocumentWork} from './types';

function layOutRequest(
  shaper: TextShaper,
  works: DocumentWork[],
  request: Exclude<DocumentRequest, {kind: 'certificate'}>,
): DocumentLayout {
  switch (request.kind) {
    case 'passport':
      return layOutPassports(shaper, works, request.options);
    case 'labels':
      return layOutLabels(shaper, works, request.options);
    case 'specSheet':
      return layOutSpecSheets(shaper, works, request.options);
    case 'booklet':
      return layOutBooklet(shaper, works, request.options);
  }
}

/** Renders and saves a document, and returns its ID. A failure or cancellation stores nothing. */
export async function createDocument(
  context: DocumentContext,
  request: DocumentRequest,
  control: TaskControl = {},
): Promise<string> {
  const {catalog} = context;
  await assertEntitled(catalog);
  const details = await listWorkDetails(catalog, request.workIds);
  const maxWorkCount =
    request.kind === 'certificate' ? 1 : MAX_DOCUMENT_WORK_COUNT;
  if (details.length === 0 || details.length > maxWorkCount) {
    throw new WorkCountError(details.length, maxWorkCount);
  }
  const incompleteDetails = details.find(({currentVersion}) => !currentVersion);
  if (incompleteDetails && request.kind !== 'labels') {
    throw new MissingImageError(incompleteDetails.work.title);
  }
  if (request.kind === 'certificate') {
    return issueCertificate(context, details[0], request.options, control);
  }

  const works = details.map(getDocumentWork);
  const bytes = await renderDocument(
    context,
    shaper => layOutRequest(shaper, works, request),
    control,
  );
  const id = catalog.createId();
  const isBooklet = request.kind === 'booklet';
  await commitFiles(
    catalog,
    [{bytes, getPath: () => getDocumentPath(id)}],
    (transaction, [path]) =>
      replaceRow(transaction, 'saved_documents', {
        id,
        kind: request.kind,
        title: isBooklet ? request.options.title : works[0].title,
        workId: isBooklet || works.length > 1 ? null : works[0].id,
        workIds: JSON.stringify(works.map(work => work.id)),
        path,
        createdAt: transaction.now,
      }),
  );
  return id;
}
