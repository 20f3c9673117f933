import type {Catalog} from '../../catalog/Catalog';
import type {FallbackFonts} from '../../services/FallbackFonts';
import type {FontFiles} from '../../services/FontFiles';
import type {TaskControl} from '../../services/task';
import {loadVersionJpeg} from './documentWorks';
import type {DocumentLayout} from './layout/elements';
import {renderPdf} from './pdf/renderPdf';
import {readDocumentFonts} from './text/readDocumentFonts';
import {SkiaTextRasterizer} from './text/SkiaTextRasterizer';
import type {TextShaper} from './text/TextShaper';

export interface DocumentContext {
  catalog: Catalog;
  services: {fontFiles: FontFiles; fallbackFonts: FallbackFonts};
}

/** Renders a layout with the device's fonts and the catalog's images. */
export async function renderDocument(
  {catalog, services}: DocumentContext,
  layOutDocument: (shaper: TextShaper) => DocumentLayout,
  control: TaskControl,
): Promise<Uint8Array> {
  const fontFiles = await readDocumentFonts(services.fontFiles);
  const textRasterizer = new SkiaTextRasterizer(
    fontFiles,
    await services.fallbackFonts.readFonts(),
  );
  try {
    return await renderPdf(
      layOutDocument,
      {
        fontFiles,
        textRasterizer,
        loadJpeg: (versionId, size) =>
          loadVersionJpeg(catalog, versionId, size),
      },
      control,
    );
  } finally {
    textRasterizer.dispose();
  }
}
