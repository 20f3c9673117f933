import {
  beginText,
  BlendMode,
  endMarkedContent,
  endText,
  moveText,
  PDFHexString,
  PDFName,
  PDFOperator,
  PDFOperatorNames,
  popGraphicsState,
  pushGraphicsState,
  setCharacterSpacing,
  setCharacterSqueeze,
  setFillingGrayscaleColor,
  setFontAndSize,
  setTextRenderingMode,
  TextRenderingMode,
  type PDFDocument,
  type PDFFont,
  type PDFPage,
} from '@cantoo/pdf-lib';
import type {Point} from '../../../imaging/types';
import type {TextElement} from '../layout/elements';
import {DISABLED_FONT_FEATURES} from '../text/FontMetrics';
import type {TextShaper} from '../text/TextShaper';
import type {DocumentFontName, TextRun} from '../text/types';
import {omitGlyphNames} from './omitGlyphNames';
import type {PdfResources} from './PdfResources';

/** Capitals of both typefaces are about this tall. They are centered in the line. */
const CAP_HEIGHT_EM = 0.7;
const HEX_DIGITS_PER_GLYPH = 4;
const TEXT_SPACE_UNITS_PER_EM = 1000;

/** PDF marks a font subset with six capitals. They must differ between files, or merging the files mixes up glyphs. */
function createSubsetTag(): string {
  const letterCodes = Array.from(
    {length: 6},
    () => 'A'.charCodeAt(0) + Math.floor(Math.random() * 26),
  );
  return String.fromCharCode(...letterCodes);
}

/** Writes text elements. A font is embedded when it is first used. */
export class TextWriter {
  private readonly fonts: Partial<Record<DocumentFontName, PDFFont>> = {};

  constructor(
    private readonly pdf: PDFDocument,
    private readonly resources: PdfResources,
    private readonly shaper: TextShaper,
  ) {}

  async writeText(page: PDFPage, element: TextElement): Promise<void> {
    const {run, x, y, height} = element;
    const baselineY = y + (height + CAP_HEIGHT_EM * run.style.fontSize) / 2;
    const origin = {x, y: page.getHeight() - baselineY};
    if (run.isRasterized) {
      await this.writeRaster(page, run, origin);
      await this.writeSelectionLayer(page, element, origin);
    } else {
      await this.writeGlyphs(page, run, origin);
    }
  }

  private async writeGlyphs(
    page: PDFPage,
    run: TextRun,
    origin: Point,
  ): Promise<void> {
    const {fontName, fontSize, gray, letterSpacing = 0} = run.style;
    const font = await this.getFont(fontName);
    page.node.setFontDictionary(PDFName.of(fontName), font.ref);
    page.pushOperators(
      beginText(),
      setFillingGrayscaleColor(gray),
      setFontAndSize(fontName, fontSize),
      setCharacterSpacing(letterSpacing),
      moveText(origin.x, origin.y),
      this.showKernedText(font, run),
      endText(),
    );
  }

  /** pdf-lib's `drawText` cannot kern, so this builds the `TJ` operator: glyphs between offsets. */
  private showKernedText(font: PDFFont, run: TextRun): PDFOperator {
    const glyphCodes = font.encodeText(run.text).asString();
    const operands: (PDFHexString | number)[] = [];
    let start = 0;
    this.shaper.getKerning(run).forEach((kerningEm, index) => {
      const end = (index + 1) * HEX_DIGITS_PER_GLYPH;
      if (kerningEm !== 0 || end === glyphCodes.length) {
        operands.push(
          PDFHexString.of(glyphCodes.slice(start, end)),
          -kerningEm * TEXT_SPACE_UNITS_PER_EM,
        );
        start = end;
      }
    });
    return PDFOperator.of(PDFOperatorNames.ShowTextAdjusted, [
      this.pdf.context.obj(operands),
    ]);
  }

  private async writeRaster(
    page: PDFPage,
    run: TextRun,
    origin: Point,
  ): Promise<void> {
    const {jpeg, bounds} = this.resources.textRasterizer.rasterizeText(run);
    page.drawImage(await this.pdf.embedJpg(jpeg), {
      ...bounds,
      x: origin.x + bounds.x,
      y: origin.y - bounds.y - bounds.height,
      // A JPEG has no alpha channel. Multiplying keeps its white from covering adjacent text.
      blendMode: BlendMode.Multiply,
    });
  }

  /** Stretches an invisible glyph over rasterized text, so that it can be selected, copied and searched. */
  private async writeSelectionLayer(
    page: PDFPage,
    {run, width}: TextElement,
    origin: Point,
  ): Promise<void> {
    const placeholder = {...run, text: 'x', isRasterized: false};
    const properties = `<</ActualText ${PDFHexString.fromText(run.text)}>>`;
    page.pushOperators(
      pushGraphicsState(),
      setTextRenderingMode(TextRenderingMode.Invisible),
      setCharacterSqueeze((100 * width) / this.shaper.measureRun(placeholder)),
      PDFOperator.of(PDFOperatorNames.BeginMarkedContentSequence, [
        PDFName.of('Span'),
        properties,
      ]),
    );
    await this.writeGlyphs(page, placeholder, origin);
    page.pushOperators(endMarkedContent(), popGraphicsState());
  }

  private async getFont(fontName: DocumentFontName): Promise<PDFFont> {
    this.fonts[fontName] ??= await this.pdf.embedFont(
      omitGlyphNames(this.resources.fontFiles[fontName]),
      {
        subset: true,
        customName: `${createSubsetTag()}+${fontName}`,
        features: DISABLED_FONT_FEATURES,
      },
    );
    return this.fonts[fontName];
  }
}
