import type {FallbackFonts} from '../FallbackFonts';
import type {FontFiles} from '../FontFiles';
import type {PdfViewer} from '../PdfViewer';
import type {QrScanner} from '../QrScanner';

export interface DocumentsServices {
  fallbackFonts: FallbackFonts;
  fontFiles: FontFiles;
  pdfViewer: PdfViewer;
  qrScanner: QrScanner;
}
