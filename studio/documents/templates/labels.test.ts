import {createTestResources} from '../../../test/documents/createTestResources';
import {
  createLongestWork,
  DOCUMENT_OPTIONS,
  TYPICAL_WORK,
} from '../../../test/documents/documentWorks';
import {
  cropRaster,
  decodeQrCode,
  isBlank,
  PRINT_DPI,
  rasterizePage,
  readPageTexts,
} from '../../../test/documents/readPdf';
import {
  countLabels,
  getLabelBounds,
  LABEL_SHEET_NAMES,
  LABEL_SHEETS,
  suggestLargerSheet,
} from '../labelSheets';
import {POINTS_PER_MM} from '../paper';
import {renderPdf} from '../pdf/renderPdf';
import {formatWorkCode} from '../workCode';
import {layOutLabels} from './labels';

const PIXELS_PER_MM = PRINT_DPI / 25.4;

let resources;

beforeAll(async () => {
  resources = await createTestResources();
});

function renderLabels(works, options) {
  return renderPdf(
    shaper => layOutLabels(shaper, works, {...DOCUMENT_OPTIONS, ...options}),
    resources,
  );
}

async function rasterizeLabels(works, options) {
  const page = await rasterizePage(await renderLabels(works, options));
  const sheet = LABEL_SHEETS[options.sheetName];
  return Array.from({length: countLabels(sheet)}, (_, index) =>
    cropRaster(page, getLabelBounds(sheet, index)),
  );
}

/** Returns whether a printed line crosses the 0.4 mm probe that is centered on the point. */
function hasLineNear(page, xMm, yMm, [stepX, stepY]) {
  return [-0.16, -0.08, 0, 0.08, 0.16].some(offsetMm => {
    const column = Math.floor((xMm + offsetMm * stepX) * PIXELS_PER_MM);
    const row = Math.floor((yMm + offsetMm * stepY) * PIXELS_PER_MM);
    return page.data[(row * page.width + column) * 4] < 230;
  });
}

it.each`
  sheetName  | columnCount | rowCount | width    | height  | left    | top      | pitchX    | pitchY
  ${'5160'}  | ${3}        | ${10}    | ${66.68} | ${25.4} | ${4.78} | ${12.7}  | ${69.85}  | ${25.4}
  ${'5163'}  | ${2}        | ${5}     | ${101.6} | ${50.8} | ${3.96} | ${12.7}  | ${106.36} | ${50.8}
  ${'L7160'} | ${3}        | ${7}     | ${63.5}  | ${38.1} | ${7.2}  | ${15.15} | ${66.04}  | ${38.1}
  ${'L7163'} | ${2}        | ${7}     | ${99.06} | ${38.1} | ${4.67} | ${15.15} | ${101.6}  | ${38.1}
`(
  'prints every label of Avery $sheetName within 0.2 mm of its die cut',
  async ({
    sheetName,
    columnCount,
    rowCount,
    width,
    height,
    left,
    top,
    pitchX,
    pitchY,
  }) => {
    const copyCount = columnCount * rowCount;
    const pdf = await renderLabels([TYPICAL_WORK], {
      sheetName,
      copyCount,
      includesCutLines: true,
    });

    const page = await rasterizePage(pdf);

    const edges = Array.from({length: copyCount}, (_, index) => {
      const x = left + (index % columnCount) * pitchX;
      const y = top + Math.floor(index / columnCount) * pitchY;
      return [
        hasLineNear(page, x, y + height / 2, [1, 0]),
        hasLineNear(page, x + width, y + height / 2, [1, 0]),
        hasLineNear(page, x + width / 2, y, [0, 1]),
        hasLineNear(page, x + width / 2, y + height, [0, 1]),
      ];
    });
    expect(edges).toEqual(Array(copyCount).fill([true, true, true, true]));
  },
);

describe.each(LABEL_SHEET_NAMES)('Avery %s', sheetName => {
  const sheet = LABEL_SHEETS[sheetName];

  it('gives every label a code that decodes at 300 dpi', async () => {
    const works = Array.from({length: countLabels(sheet)}, (_, index) => ({
      ...TYPICAL_WORK,
      title: `Łódź No. ${index + 1}`,
    }));

    const labels = await rasterizeLabels(works, {sheetName});

    expect(labels.map(decodeQrCode)).toEqual(works.map(formatWorkCode));
  });

  it.each(['Evening light ', '黄昏的港口'])(
    'keeps 2 mm of padding around the longest fields of %j',
    text => {
      const bounds = getLabelBounds(sheet, 0);
      const options = {...DOCUMENT_OPTIONS, sheetName};

      const [page] = layOutLabels(
        resources.shaper,
        [createLongestWork(text)],
        options,
      ).sections[0]();

      const paddings = page.elements.flatMap(({x, y, width, height}) => [
        x - bounds.x,
        y - bounds.y,
        bounds.x + bounds.width - x - width,
        bounds.y + bounds.height - y - height,
      ]);
      expect(Math.min(...paddings) / POINTS_PER_MM).toBeGreaterThan(1.999);
    },
  );
});

it('leaves the labels before the start position blank', async () => {
  const labels = await rasterizeLabels([TYPICAL_WORK], {
    sheetName: '5163',
    startIndex: 3,
    copyCount: 2,
  });

  expect(
    labels.flatMap((label, index) => (isBlank(label) ? [] : index)),
  ).toEqual([3, 4]);
});

it('continues on a second sheet', async () => {
  const pdf = await renderLabels([TYPICAL_WORK], {
    sheetName: '5163',
    startIndex: 9,
    copyCount: 3,
  });

  const pages = await readPageTexts(pdf);

  expect(pages.map(page => page.match(/Harbor at Dusk/g).length)).toEqual([
    1, 2,
  ]);
});

describe('a long title', () => {
  const denseWork = createLongestWork('黄昏的港口');

  it.each([
    ['5160', '5163'],
    ['L7160', null],
    ['5163', null],
  ])('on Avery %s leads to the suggestion %s', (sheetName, expectedName) => {
    expect(suggestLargerSheet(sheetName, [TYPICAL_WORK, denseWork])).toBe(
      expectedName,
    );
  });

  it.each([
    ['5160', {...TYPICAL_WORK, title: 'a'.repeat(200)}],
    ['L7160', denseWork],
  ])(
    'decodes from Avery %s when no larger label is suggested',
    async (sheetName, work) => {
      const [label] = await rasterizeLabels([work], {sheetName});

      expect(suggestLargerSheet(sheetName, [work])).toBeNull();
      expect(decodeQrCode(label)).toBe(formatWorkCode(work));
    },
  );
});
