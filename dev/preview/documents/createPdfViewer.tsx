import {useEffect, type ReactElement} from 'react';
import type {PdfViewer, PdfViewProps} from '../../../services/PdfViewer';
import type {ObservableValue} from '../../ObservableValue';
import {PdfiumView} from './PdfiumView';

/** Records each PDF that it shows in `lastPdfUri`, so that the scanner can be pointed at it. */
export function createPdfViewer(
  lastPdfUri: ObservableValue<string>,
): PdfViewer {
  function PdfView(props: PdfViewProps): ReactElement {
    useEffect(() => lastPdfUri.setValue(props.uri), [props.uri]);
    return <PdfiumView {...props} />;
  }
  return {View: PdfView};
}
