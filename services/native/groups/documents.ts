import type {DocumentsServices} from '../../groups/documents';
import {fontFiles} from '../fontFiles';
import {pdfViewer} from '../pdfViewer';
import {qrScanner} from '../qr-scanner/qrScanner';
import {systemFallbackFonts} from '../systemFallbackFonts';

export const documentsServices: DocumentsServices = {
  fallbackFonts: systemFallbackFonts,
  fontFiles,
  pdfViewer,
  qrScanner,
};
