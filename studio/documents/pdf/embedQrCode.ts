import type {PDFDocument, PDFRef} from '@cantoo/pdf-lib';
import {encodeQrCode} from '../qrCode';

/**
 * Embeds the code as vector graphics that fill the unit square. All modules form one path,
 * because viewers draw seams between adjacent shapes that are filled separately.
 */
export function embedQrCode(pdf: PDFDocument, text: string): PDFRef {
  const {size, data} = encodeQrCode(text);
  const rectangles: string[] = [];
  for (let row = 0; row < size; row++) {
    let runLength = 0;
    for (let column = 0; column <= size; column++) {
      if (column < size && data[row * size + column]) {
        runLength++;
      } else if (runLength > 0) {
        rectangles.push(`${column - runLength} ${row} ${runLength} 1 re`);
        runLength = 0;
      }
    }
  }
  // Compression would save 4 KB per code, but adds 50% to its time on Hermes.
  return pdf.context.register(
    pdf.context.stream(`0 g\n${rectangles.join('\n')}\nf`, {
      Type: 'XObject',
      Subtype: 'Form',
      BBox: [0, 0, size, size],
      Matrix: [1 / size, 0, 0, -1 / size, 0, 1],
    }),
  );
}
