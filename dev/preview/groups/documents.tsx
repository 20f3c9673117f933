import {useEffect, type ReactElement} from 'react';
import type {DocumentsServices} from '../../../services/groups/documents';
import type {PdfViewProps} from '../../../services/PdfViewer';
import {ObservableValue} from '../../ObservableValue';
import {PdfiumView} from '../documents/PdfiumView';
import {
  previewFallbackFonts,
  previewFontFiles,
} from '../documents/previewFonts';
import {ScannerControls} from '../documents/ScannerControls';
import {ScannerSimulator} from '../documents/ScannerSimulator';
import type {CoreStandIns, StandInGroup} from '../StandInGroup';

export function createDocumentsStandIns(
  _core: CoreStandIns,
): StandInGroup<DocumentsServices> {
  const scanner = new ScannerSimulator();
  const lastPdfUri = new ObservableValue('');

  function PdfView(props: PdfViewProps): ReactElement {
    useEffect(() => lastPdfUri.setValue(props.uri), [props.uri]);
    return <PdfiumView {...props} />;
  }

  return {
    services: {
      fallbackFonts: previewFallbackFonts,
      fontFiles: previewFontFiles,
      pdfViewer: {View: PdfView},
      qrScanner: scanner,
    },
    controls: <ScannerControls scanner={scanner} lastPdfUri={lastPdfUri} />,
  };
}
