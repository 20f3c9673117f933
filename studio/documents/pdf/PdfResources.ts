import type {Size} from '../../../imaging/types';
import type {DocumentFontFiles, TextRasterizer} from '../text/types';

/** Everything that a PDF needs besides the works' data. */
export interface PdfResources {
  fontFiles: DocumentFontFiles;
  textRasterizer: TextRasterizer;
  /** Returns an sRGB JPEG of `sizePx`. Calls never overlap. */
  loadJpeg(imageId: string, sizePx: Size): Promise<Uint8Array>;
}
