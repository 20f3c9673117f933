import {AnnotationFlags, PDFString, type PDFPage} from '@cantoo/pdf-lib';
import type {Rectangle} from '../layout/elements';

/** Adds an empty form field that a PDF reader can sign. `bounds` is in PDF coordinates. */
export function addSignatureField(page: PDFPage, bounds: Rectangle): void {
  const {context, catalog} = page.doc;
  const {x, y, width, height} = bounds;
  const field = context.register(
    context.obj({
      Type: 'Annot',
      Subtype: 'Widget',
      FT: 'Sig',
      T: PDFString.of('Signature'),
      F: AnnotationFlags.Print,
      P: page.ref,
      Rect: [x, y, x + width, y + height],
    }),
  );
  page.node.addAnnot(field);
  catalog.getOrCreateAcroForm().addField(field);
}
