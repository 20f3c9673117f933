import {DocumentViewer} from '../../views/document-viewer/DocumentViewer';
import {DocumentsSheet} from '../../views/documents-sheet/DocumentsSheet';
import {NewDocument} from '../../views/new-document/NewDocument';
import {SavedDocuments} from '../../views/saved-documents/SavedDocuments';
import {ScanLabel} from '../../views/scan-label/ScanLabel';
import {Studio} from '../../views/studio/Studio';
import type {ScreenRegistry} from '../routes';

export const documentsScreens: Partial<ScreenRegistry> = {
  Studio: {Component: Studio, presentation: 'section'},
  Documents: {Component: DocumentsSheet, presentation: 'sheet'},
  NewDocument: {Component: NewDocument, presentation: 'modal'},
  DocumentViewer: {Component: DocumentViewer, presentation: 'push'},
  SavedDocuments: {Component: SavedDocuments, presentation: 'push'},
  ScanLabel: {Component: ScanLabel, presentation: 'modal', isAlwaysDark: true},
};
