import {PDFDocument, PrintScaling} from '@cantoo/pdf-lib';
import {TaskCancelledError} from '../../../services/task';
import {
  createTestResources,
  IMAGE_COLOR,
} from '../../../test/documents/createTestResources';
import {
  cropRaster,
  isBlank,
  rasterizePage,
  readPageTexts,
} from '../../../test/documents/readPdf';
import {createTextBlock} from '../layout/textBlocks';
import {TEXT_STYLES} from '../templates/styles';
import {SkiaTextRasterizer} from '../text/SkiaTextRasterizer';
import {renderPdf} from './renderPdf';

/** 24 pt is a whole number of pixels at 300 dpi, so equal glyphs give equal pixels. */
const LINE_HEIGHT_PT = 24;
const PAGE_SIZE = {width: 144, height: 288};

let resources;

beforeAll(async () => {
  resources = await createTestResources();
});

function createLayout(pages, workCount = 1) {
  return () => ({
    title: 'Test',
    author: '',
    workCount,
    sections: pages.map(elements => () => [{size: PAGE_SIZE, elements}]),
  });
}

function createTextLayout(text, fontName = 'SourceSerif4-Italic') {
  const style = {...TEXT_STYLES.body, fontName, lineHeight: LINE_HEIGHT_PT};
  const block = createTextBlock(resources.shaper, text, style, {
    x: 6,
    width: 132,
    alignment: 'left',
  });
  return createLayout([block.elements]);
}

function createImageElement(widthPx) {
  const image = {id: 'image', widthPx, heightPx: widthPx / 2};
  return {type: 'image', image, x: 0, y: 0, width: 144, height: 72};
}

describe('text', () => {
  it.each([
    'Inter-Regular',
    'Inter-SemiBold',
    'SourceSerif4-Regular',
    'SourceSerif4-Italic',
  ])('draws a distinct glyph for each character in %s', async fontName => {
    const characters = [...'Łő⅛ЖяΩ港黄عش🌅'];
    const pdf = await renderPdf(
      createTextLayout(characters.join('\n'), fontName),
      resources,
    );

    const page = await rasterizePage(pdf);

    const glyphs = characters
      .map((_, index) =>
        cropRaster(page, {
          x: 0,
          y: index * LINE_HEIGHT_PT,
          width: 24,
          height: LINE_HEIGHT_PT,
        }),
      )
      .filter(glyph => !isBlank(glyph))
      .map(glyph => Buffer.from(glyph.data.buffer).toString('base64'));
    expect(new Set(glyphs).size).toBe(characters.length);
  });

  it.each(['港', 'ع', '🌅'])(
    'draws %s with a fallback font instead of a box',
    async text => {
      const textRasterizer = new SkiaTextRasterizer(resources.fontFiles, []);
      const layout = createTextLayout(text);
      const box = await rasterizePage(
        await renderPdf(layout, {...resources, textRasterizer}),
      );

      const page = await rasterizePage(await renderPdf(layout, resources));

      expect(
        Buffer.from(page.data.buffer).equals(Buffer.from(box.data.buffer)),
      ).toBe(false);
    },
  );

  it.each(['Łő ⅛ Закат', 'Ink 水墨 wash', '(a) \\ <</b>> %c'])(
    'keeps %s selectable',
    async text => {
      const pdf = await renderPdf(createTextLayout(text), resources);

      expect(await readPageTexts(pdf)).toEqual([text]);
    },
  );
});

describe('images', () => {
  it('keeps the colors of the JPEG', async () => {
    const pdf = await renderPdf(
      createLayout([[createImageElement(16)]]),
      resources,
    );

    const {data} = cropRaster(await rasterizePage(pdf), {
      x: 36,
      y: 36,
      width: 1,
      height: 1,
    });

    const errors = Object.values(IMAGE_COLOR).map((value, index) =>
      Math.abs(data[index] - value),
    );
    expect(Math.max(...errors)).toBeLessThanOrEqual(1);
  });

  it.each([
    ['reduces a large image to 300 ppi', 4000, 1, 600],
    ['does not enlarge a small image', 200, 1, 200],
    ['uses 150 ppi for 200 works', 4000, 200, 300],
  ])('%s', async (_, widthPx, workCount, expectedWidthPx) => {
    const loadJpeg = jest.fn(resources.loadJpeg);

    await renderPdf(createLayout([[createImageElement(widthPx)]], workCount), {
      ...resources,
      loadJpeg,
    });

    expect(loadJpeg).toHaveBeenCalledWith('image', {
      width: expectedWidthPx,
      height: expectedWidthPx / 2,
    });
  });
});

it('asks the reader to print at actual size', async () => {
  const pdf = await PDFDocument.load(
    await renderPdf(createLayout([[]]), resources),
  );

  expect(pdf.catalog.getViewerPreferences().getPrintScaling()).toBe(
    PrintScaling.None,
  );
});

it('reports progress for each section and for saving', async () => {
  const fractions = new Set();

  await renderPdf(createLayout([[], [], []]), resources, {
    onProgress: ({completedCount, totalCount}) =>
      fractions.add(completedCount / totalCount),
  });

  expect([...fractions]).toEqual([0, 0.25, 0.5, 0.75, 1]);
});

it('yields between pages, so a timer can cancel it', async () => {
  const controller = new AbortController();
  const loadJpeg = jest.fn(() => {
    setTimeout(() => controller.abort(), 0);
    return resources.loadJpeg();
  });
  const layout = createLayout(Array(3).fill([createImageElement(16)]));

  const result = renderPdf(
    layout,
    {...resources, loadJpeg},
    {signal: controller.signal},
  );

  await expect(result).rejects.toThrow(TaskCancelledError);
  expect(loadJpeg).toHaveBeenCalledTimes(1);
});
