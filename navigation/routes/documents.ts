import type {DocumentKind} from '../../studio/documents/types';

export interface DocumentsRouteParams {
  Studio: undefined;
  ScanLabel: undefined;
  Documents: {workIds: string[]};
  /** Without `workIds`, the screen asks for the works first. */
  NewDocument: {kind: DocumentKind; workIds: string[]};
  DocumentViewer: {documentId: string};
  SavedDocuments: undefined;
}
