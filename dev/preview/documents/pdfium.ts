import {PDFiumLibrary, type PDFiumDocument} from '@hyzyla/pdfium';
import wasmUrl from '@hyzyla/pdfium/pdfium.wasm?url';
import {fetchBytes} from './fetchBytes';

let libraryPromise: Promise<PDFiumLibrary> | undefined;

export async function openPdf(uri: string): Promise<PDFiumDocument> {
  libraryPromise ??= PDFiumLibrary.init({wasmUrl});
  return (await libraryPromise).loadDocument(await fetchBytes(uri));
}

/** Resizes `canvas` to a width of about `widthPx`, and draws the page. */
export async function drawPdfPage(
  canvas: HTMLCanvasElement,
  pdf: PDFiumDocument,
  pageIndex: number,
  widthPx: number,
): Promise<void> {
  const page = pdf.getPage(pageIndex);
  const scale = widthPx / page.getOriginalSize().originalWidth;
  const {data, width, height} = await page.render({scale, render: 'bitmap'});
  Object.assign(canvas, {width, height});
  canvas
    .getContext('2d')
    ?.putImageData(
      new ImageData(new Uint8ClampedArray(data), width, height),
      0,
      0,
    );
}
