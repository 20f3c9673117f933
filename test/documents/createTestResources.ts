import sharp from 'sharp';
import {nodeFallbackFonts, nodeFontFiles} from '../../dev/services/nodeFonts';
import type {Size} from '../../imaging/types';
import {readDocumentFonts} from '../../studio/documents/text/readDocumentFonts';
import {SkiaTextRasterizer} from '../../studio/documents/text/SkiaTextRasterizer';
import {TextShaper} from '../../studio/documents/text/TextShaper';

export const IMAGE_COLOR = {r: 200, g: 60, b: 50};

/** Returns `PdfResources` with real fonts and a plain image, and a shaper that uses them. */
export async function createTestResources() {
  const fontFiles = await readDocumentFonts(nodeFontFiles);
  const textRasterizer = new SkiaTextRasterizer(
    fontFiles,
    await nodeFallbackFonts.readFonts(),
  );
  const jpeg = await sharp({
    create: {width: 16, height: 12, channels: 3, background: IMAGE_COLOR},
  })
    .jpeg({quality: 100})
    .toBuffer();
  return {
    fontFiles,
    textRasterizer,
    loadJpeg: async (_imageId: string, _sizePx: Size) => new Uint8Array(jpeg),
    shaper: new TextShaper(fontFiles, textRasterizer),
  };
}
