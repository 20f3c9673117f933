import type {PDFiumDocument} from '@hyzyla/pdfium';
import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import {FlatList, StyleSheet} from 'react-native';
import type {PdfViewProps} from '../../../services/PdfViewer';
import {drawPdfPage, openPdf} from './pdfium';

const PIXELS_PER_POINT = 2;
const CANVAS_STYLE = {
  width: '100%',
  aspectRatio: 'auto 210 / 297',
  marginBottom: 10,
  background: 'white',
};

function PdfPage({
  pdf,
  pageIndex,
}: {
  pdf: PDFiumDocument;
  pageIndex: number;
}): ReactElement {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  useEffect(() => {
    const canvas = canvasRef.current;
    if (canvas) {
      drawPdfPage(
        canvas,
        pdf,
        pageIndex,
        canvas.clientWidth * PIXELS_PER_POINT,
      );
    }
  }, [pdf, pageIndex]);
  return <canvas ref={canvasRef} style={CANVAS_STYLE} />;
}

/** Draws the PDF with PDFium, which is also the engine of the viewer on Android. */
export function PdfiumView({
  uri,
  onPageChange,
  onError,
}: PdfViewProps): ReactElement | null {
  const [pdf, setPdf] = useState<PDFiumDocument>();
  const handleLoad = useEffectEvent((loadedPdf: PDFiumDocument) => {
    setPdf(loadedPdf);
    onPageChange(1, loadedPdf.getPageCount());
  });
  const handleError = useEffectEvent(onError);

  useEffect(() => {
    openPdf(uri).then(
      loadedPdf => handleLoad(loadedPdf),
      error => handleError(error),
    );
  }, [uri]);
  useEffect(() => () => pdf?.destroy(), [pdf]);

  if (!pdf) {
    return null;
  }
  const pageCount = pdf.getPageCount();
  return (
    <FlatList
      data={[...Array(pageCount).keys()]}
      renderItem={({item}) => <PdfPage pdf={pdf} pageIndex={item} />}
      initialNumToRender={2}
      maxToRenderPerBatch={1}
      windowSize={3}
      onScroll={({
        nativeEvent: {contentOffset, contentSize, layoutMeasurement},
      }) => {
        const centerY = contentOffset.y + layoutMeasurement.height / 2;
        onPageChange(
          Math.ceil((centerY / contentSize.height) * pageCount),
          pageCount,
        );
      }}
      style={styles.list}
    />
  );
}

const styles = StyleSheet.create({list: {flex: 1}});
