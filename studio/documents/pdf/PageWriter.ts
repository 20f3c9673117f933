import {
  concatTransformationMatrix,
  drawObject,
  popGraphicsState,
  pushGraphicsState,
  rectangle,
  setLineWidth,
  setStrokingGrayscaleColor,
  stroke,
  type PDFDocument,
  type PDFPage,
  type PDFRef,
} from '@cantoo/pdf-lib';
import {fitLongEdge} from '../../../imaging/geometry/fitSize';
import type {
  ImageElement,
  PageElement,
  QrCodeElement,
  Rectangle,
  StrokeElement,
} from '../layout/elements';
import {POINTS_PER_INCH} from '../paper';
import type {TextShaper} from '../text/TextShaper';
import {addSignatureField} from './addSignatureField';
import {embedQrCode} from './embedQrCode';
import type {PdfResources} from './PdfResources';
import {TextWriter} from './TextWriter';

/** Keeps the edge of a work on pale paper visible. */
const IMAGE_OUTLINE = {type: 'stroke', lineWidth: 0.5, gray: 0.88} as const;

/** PDF coordinates start at the bottom left corner. */
function convertToPdfBounds(page: PDFPage, bounds: Rectangle): Rectangle {
  const {x, y, width, height} = bounds;
  return {x, y: page.getHeight() - y - height, width, height};
}

function writeStroke(page: PDFPage, element: StrokeElement): void {
  const {x, y, width, height} = convertToPdfBounds(page, element);
  page.pushOperators(
    setStrokingGrayscaleColor(element.gray),
    setLineWidth(element.lineWidth),
    rectangle(x, y, width, height),
    stroke(),
  );
}

/** Scales an embedded object from the unit square to `bounds`. */
function writeObject(page: PDFPage, object: PDFRef, bounds: Rectangle): void {
  const {x, y, width, height} = convertToPdfBounds(page, bounds);
  page.pushOperators(
    pushGraphicsState(),
    concatTransformationMatrix(width, 0, 0, height, x, y),
    drawObject(page.node.newXObject('Object', object)),
    popGraphicsState(),
  );
}

/** Writes layout elements to the pages of one PDF. */
export class PageWriter {
  private readonly textWriter: TextWriter;
  private readonly qrCodes = new Map<string, PDFRef>();

  constructor(
    private readonly pdf: PDFDocument,
    private readonly resources: PdfResources,
    shaper: TextShaper,
    private readonly imagePpi: number,
  ) {
    this.textWriter = new TextWriter(pdf, resources, shaper);
  }

  async writeElement(page: PDFPage, element: PageElement): Promise<void> {
    switch (element.type) {
      case 'text':
        return this.textWriter.writeText(page, element);
      case 'image':
        return this.writeImage(page, element);
      case 'stroke':
        return writeStroke(page, element);
      case 'qrCode':
        return this.writeQrCode(page, element);
      case 'signatureField':
        return addSignatureField(page, convertToPdfBounds(page, element));
    }
  }

  private async writeImage(
    page: PDFPage,
    element: ImageElement,
  ): Promise<void> {
    const {image, width, height} = element;
    const longEdgeInches = Math.max(width, height) / POINTS_PER_INCH;
    const sizePx = fitLongEdge(
      {width: image.widthPx, height: image.heightPx},
      Math.floor(longEdgeInches * this.imagePpi),
    );
    const jpeg = await this.resources.loadJpeg(image.id, sizePx);
    writeStroke(page, {...element, ...IMAGE_OUTLINE});
    writeObject(page, (await this.pdf.embedJpg(jpeg)).ref, element);
  }

  private writeQrCode(page: PDFPage, element: QrCodeElement): void {
    const code =
      this.qrCodes.get(element.text) ?? embedQrCode(this.pdf, element.text);
    this.qrCodes.set(element.text, code);
    writeObject(page, code, element);
  }
}
