import fontkit from '@cantoo/fontkit';
import {PDFDocument, PrintScaling} from '@cantoo/pdf-lib';
import {reportProgress, type TaskControl} from '../../../services/task';
import type {DocumentLayout} from '../layout/elements';
import {TextShaper} from '../text/TextShaper';
import {PageWriter} from './PageWriter';
import type {PdfResources} from './PdfResources';

const APPLICATION_NAME = 'Recto';
const MAX_IMAGE_PPI = 300;
const FULL_RESOLUTION_WORK_COUNT = 50;

/** A page of 30 QR codes or of rasterized text takes too long to write without yielding. */
const MAX_BLOCKING_TIME_MS = 50;

/** The whole PDF is in memory while it is written, so beyond 50 works its total pixel count stays constant. */
function getImagePpi(workCount: number): number {
  const pixelFraction = Math.min(1, FULL_RESOLUTION_WORK_COUNT / workCount);
  return MAX_IMAGE_PPI * Math.sqrt(pixelFraction);
}

async function createEmptyPdf(layout: DocumentLayout): Promise<PDFDocument> {
  const pdf = await PDFDocument.create();
  pdf.registerFontkit(fontkit);
  pdf.setTitle(layout.title, {showInWindowTitleBar: true});
  pdf.setAuthor(layout.author);
  pdf.setCreator(APPLICATION_NAME);
  pdf.setProducer(APPLICATION_NAME);
  // "Fit to page" would move the labels off their die cuts.
  pdf.catalog.getOrCreateViewerPreferences().setPrintScaling(PrintScaling.None);
  return pdf;
}

/** Lays out and writes a document. Progress counts its sections, plus one for serialization. */
export async function renderPdf(
  layOutDocument: (shaper: TextShaper) => DocumentLayout,
  resources: PdfResources,
  control: TaskControl = {},
): Promise<Uint8Array> {
  const shaper = new TextShaper(resources.fontFiles, resources.textRasterizer);
  const layout = layOutDocument(shaper);
  const pdf = await createEmptyPdf(layout);
  const imagePpi = getImagePpi(layout.workCount);
  const writer = new PageWriter(pdf, resources, shaper, imagePpi);
  const stepCount = layout.sections.length + 1;

  for (const [index, layOutSection] of layout.sections.entries()) {
    for (const {size, elements} of layOutSection()) {
      await reportProgress(control, index, stepCount);
      let yieldTimeMs = Date.now();
      const page = pdf.addPage([size.width, size.height]);
      for (const element of elements) {
        await writer.writeElement(page, element);
        if (Date.now() - yieldTimeMs > MAX_BLOCKING_TIME_MS) {
          await reportProgress(control, index, stepCount);
          yieldTimeMs = Date.now();
        }
      }
    }
  }
  await reportProgress(control, stepCount - 1, stepCount);
  const bytes = await pdf.save({useObjectStreams: false});
  await reportProgress(control, stepCount, stepCount);
  return bytes;
}
