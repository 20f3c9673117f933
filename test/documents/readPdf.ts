import {PDFiumLibrary} from '@hyzyla/pdfium';
import jsQR from 'jsqr';
import {readFileSync} from 'node:fs';
import type {RgbaImage} from '../../imaging/types';
import type {Rectangle} from '../../studio/documents/layout/elements';

export const PRINT_DPI = 300;

const libraryPromise = PDFiumLibrary.init({
  wasmBinary: readFileSync(require.resolve('@hyzyla/pdfium/pdfium.wasm')),
});

async function openPdf(bytes: Uint8Array) {
  return (await libraryPromise).loadDocument(bytes);
}

/** Returns each page's text as a PDF reader would copy it, with single spaces. */
export async function readPageTexts(bytes: Uint8Array) {
  const pdf = await openPdf(bytes);
  const texts = [...pdf.pages()].map(page =>
    page.getText().replace(/\s+/g, ' '),
  );
  pdf.destroy();
  return texts;
}

/** Renders the first page at `PRINT_DPI`. */
export async function rasterizePage(bytes: Uint8Array) {
  const pdf = await openPdf(bytes);
  const page = pdf.getPage(0);
  const {originalWidth, originalHeight} = page.getOriginalSize();
  // The `scale` option first truncates the page to whole points, which shrinks A4 by 0.3 mm.
  const {data, width, height} = await page.render({
    width: Math.round((originalWidth * PRINT_DPI) / 72),
    height: Math.round((originalHeight * PRINT_DPI) / 72),
    render: 'bitmap',
  });
  pdf.destroy();
  return {data: new Uint8ClampedArray(data.buffer), width, height};
}

/** Crops a `PRINT_DPI` raster to `bounds`, which is in points. */
export function cropRaster(page: RgbaImage, bounds: Rectangle): RgbaImage {
  const [x, y, width, height] = [
    bounds.x,
    bounds.y,
    bounds.width,
    bounds.height,
  ].map(points => Math.round((points * PRINT_DPI) / 72));
  const data = new Uint8ClampedArray(width * height * 4);
  for (let row = 0; row < height; row++) {
    const start = ((y + row) * page.width + x) * 4;
    data.set(page.data.subarray(start, start + width * 4), row * width * 4);
  }
  return {data, width, height};
}

export function decodeQrCode({data, width, height}: RgbaImage) {
  return jsQR(data, width, height, {inversionAttempts: 'dontInvert'})?.data;
}

export function isBlank({data}: RgbaImage) {
  return Buffer.from(data.buffer).equals(Buffer.alloc(data.length, 255));
}
