import {
  ImageFormat,
  Skia,
  TextAlign,
  TextDirection,
  type SkParagraph,
  type SkTypefaceFontProvider,
} from '@shopify/react-native-skia';
import {POINTS_PER_INCH} from '../paper';
import type {
  DocumentFontFiles,
  RasterizedText,
  TextRasterizer,
  TextRun,
} from './types';

/** Small type needs a higher resolution than a photo. */
const PIXELS_PER_POINT = 480 / POINTS_PER_INCH;
const JPEG_QUALITY = 80;

/** Room for strokes that extend past a glyph's advance, as italics do. */
const OVERHANG_EM = 0.25;

/** Wider than any page, so that Skia never wraps a run. */
const LAYOUT_WIDTH_PX = 100_000;

/** Draws text with Skia, which shapes every script and chooses fallback fonts. */
export class SkiaTextRasterizer implements TextRasterizer {
  private readonly fontProvider: SkTypefaceFontProvider =
    Skia.TypefaceFontProvider.Make();
  private readonly fallbackFamilies: string[];

  constructor(fontFiles: DocumentFontFiles, fallbackFiles: Uint8Array[]) {
    this.fallbackFamilies = fallbackFiles.map((_, index) => `Fallback${index}`);
    for (const [family, file] of Object.entries(fontFiles)) {
      this.registerFont(family, file);
    }
    this.fallbackFamilies.forEach((family, index) =>
      this.registerFont(family, fallbackFiles[index]),
    );
  }

  measureText(run: TextRun): number {
    const paragraph = this.createParagraph(run);
    const widthPx = paragraph.getMaxIntrinsicWidth();
    paragraph.dispose();
    return widthPx / PIXELS_PER_POINT;
  }

  rasterizeText(run: TextRun): RasterizedText {
    const paragraph = this.createParagraph(run);
    const [{baseline}] = paragraph.getLineMetrics();
    const overhangPx = run.style.fontSize * OVERHANG_EM * PIXELS_PER_POINT;
    const width = Math.ceil(paragraph.getMaxIntrinsicWidth() + 2 * overhangPx);
    const height = Math.ceil(paragraph.getHeight() + 2 * overhangPx);
    const surface = Skia.Surface.Make(width, height);
    if (!surface) {
      throw new Error(`Could not allocate a ${width} × ${height} px surface`);
    }
    const canvas = surface.getCanvas();
    canvas.clear(Skia.Color('white'));
    paragraph.paint(canvas, overhangPx, overhangPx);
    const image = surface.makeImageSnapshot();
    try {
      return {
        jpeg: image.encodeToBytes(ImageFormat.JPEG, JPEG_QUALITY),
        bounds: {
          x: -overhangPx / PIXELS_PER_POINT,
          y: -(overhangPx + baseline) / PIXELS_PER_POINT,
          width: width / PIXELS_PER_POINT,
          height: height / PIXELS_PER_POINT,
        },
      };
    } finally {
      image.dispose();
      surface.dispose();
      paragraph.dispose();
    }
  }

  dispose(): void {
    this.fontProvider.dispose();
  }

  private registerFont(family: string, file: Uint8Array): void {
    // `fromBytes` ignores a view's offset and length, so it receives a copy.
    const data = Skia.Data.fromBytes(new Uint8Array(file));
    const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(data);
    if (!typeface) {
      throw new Error(`Skia could not read the font file of ${family}`);
    }
    this.fontProvider.registerFont(typeface, family);
    typeface.dispose();
  }

  private createParagraph({text, style, isRightToLeft}: TextRun): SkParagraph {
    // The phone's builder has no `dispose` method, although its type declares one.
    const builder = Skia.ParagraphBuilder.Make(
      {
        textAlign: TextAlign.Left,
        textDirection: isRightToLeft ? TextDirection.RTL : TextDirection.LTR,
      },
      this.fontProvider,
    );
    const paragraph = builder
      .pushStyle({
        color: Float32Array.of(style.gray, style.gray, style.gray, 1),
        fontFamilies: [style.fontName, ...this.fallbackFamilies],
        fontSize: style.fontSize * PIXELS_PER_POINT,
      })
      .addText(text)
      .build();
    paragraph.layout(LAYOUT_WIDTH_PX);
    return paragraph;
  }
}
