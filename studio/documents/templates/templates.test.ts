import {PDFDocument, PDFSignature} from '@cantoo/pdf-lib';
import {createTestResources} from '../../../test/documents/createTestResources';
import {
  createLongestWork,
  DOCUMENT_OPTIONS,
  EMPTY_WORK,
  TYPICAL_WORK,
} from '../../../test/documents/documentWorks';
import {
  cropRaster,
  decodeQrCode,
  rasterizePage,
  readPageTexts,
} from '../../../test/documents/readPdf';
import {renderPdf} from '../pdf/renderPdf';
import {formatWorkCode} from '../workCode';
import {layOutBooklet} from './booklet';
import {layOutCertificate} from './certificate';
import {layOutPassports} from './passport';
import {layOutSpecSheets} from './specSheet';

const TEMPLATES = {
  passport: layOutPassports,
  specSheet: layOutSpecSheets,
  booklet: layOutBooklet,
  certificate: (shaper, [work], options) =>
    layOutCertificate(shaper, {...options, work}),
};

const PRINTER_MARGIN_PT = 18;
const TOLERANCE_PT = 0.01;

let resources;

beforeAll(async () => {
  resources = await createTestResources();
});

function layOutTemplate(kind, works, options = {}) {
  return TEMPLATES[kind](resources.shaper, works, {
    ...DOCUMENT_OPTIONS,
    ...options,
  });
}

function layOutPages(kind, works, options?) {
  return layOutTemplate(kind, works, options).sections.flatMap(layOutSection =>
    layOutSection(),
  );
}

function renderTemplate(kind, works, options?) {
  return renderPdf(() => layOutTemplate(kind, works, options), resources);
}

async function renderTexts(kind, works, options?) {
  return readPageTexts(await renderTemplate(kind, works, options));
}

function hasOverlap(a, b) {
  const overlapX = Math.min(a.x + a.width, b.x + b.width) - Math.max(a.x, b.x);
  const overlapY =
    Math.min(a.y + a.height, b.y + b.height) - Math.max(a.y, b.y);
  return overlapX > TOLERANCE_PT && overlapY > TOLERANCE_PT;
}

/** Returns the elements that overlap another or leave the printable area. */
function findMisplacedElements({size, elements}) {
  const content = elements.filter(element => element.type !== 'stroke');
  return content.filter(element => {
    const {x, y, width, height} = element;
    const margin = Math.min(
      x,
      y,
      size.width - x - width,
      size.height - y - height,
    );
    return (
      margin < PRINTER_MARGIN_PT ||
      content.some(other => other !== element && hasOverlap(element, other))
    );
  });
}

describe.each(Object.keys(TEMPLATES))('%s', kind => {
  it('prints the caption as text', async () => {
    const text = (await renderTexts(kind, [TYPICAL_WORK])).join(' ');

    expect(text).toMatch(
      /Sample Artist Harbor at Dusk, 2026 .*Oil on linen .*60 × 80 cm \(23 ⅝ × 31 ½ in\)/,
    );
  });

  it('omits the price and the notes by default', async () => {
    const text = (await renderTexts(kind, [TYPICAL_WORK])).join(' ');

    expect(text).not.toMatch(/2,400|Reserved/);
  });

  it.each([
    ['a4', 595, 842],
    ['letter', 612, 792],
  ])('uses the paper size %s', (paper, width, height) => {
    const [{size}] = layOutPages(kind, [TYPICAL_WORK], {paper});

    expect([size.width, size.height].map(Math.round)).toEqual([width, height]);
  });

  it.each([
    ['the longest Latin fields', createLongestWork('Evening light ')],
    ['the longest unbroken fields', createLongestWork('W')],
    [
      'the longest Chinese fields',
      {...createLongestWork('黄昏的港口'), notes: ''},
    ],
    ['empty fields', EMPTY_WORK],
    ['no image', {...TYPICAL_WORK, image: null}],
    [
      'a panorama',
      {...TYPICAL_WORK, image: {id: 'a', widthPx: 8000, heightPx: 400}},
    ],
    [
      'a hanging scroll',
      {...TYPICAL_WORK, image: {id: 'a', widthPx: 400, heightPx: 8000}},
    ],
  ])('lays out %s without overlap or overflow', (_, work) => {
    const pages = layOutPages(kind, [work], {
      paper: 'letter',
      includesPrice: true,
      includesNotes: true,
      statement: work.notes,
    });

    expect(pages.flatMap(findMisplacedElements)).toEqual([]);
  });
});

it.each(['passport', 'certificate'])(
  'prints the code of the work on a %s',
  async kind => {
    const [{elements}] = layOutPages(kind, [TYPICAL_WORK]);
    const {x, y, width} = elements.find(({type}) => type === 'qrCode');

    const page = await rasterizePage(
      await renderTemplate(kind, [TYPICAL_WORK]),
    );

    const surroundings = cropRaster(page, {
      x: x - 24,
      y: y - 24,
      width: width + 48,
      height: width + 48,
    });
    expect(decodeQrCode(surroundings)).toBe(formatWorkCode(TYPICAL_WORK));
  },
);

it.each(['passport', 'specSheet', 'booklet'])(
  'prints the price on a %s on request',
  async kind => {
    const pages = await renderTexts(kind, [TYPICAL_WORK], {
      includesPrice: true,
    });

    expect(pages.join(' ')).toContain('€2,400');
  },
);

describe('passport', () => {
  it('lists the stages in order', async () => {
    const [page] = await renderTexts('passport', [TYPICAL_WORK]);

    expect(page).toMatch(/Underpainting.*Blocking in.*Varnished/);
  });

  it('ends with its label sheet', () => {
    const pages = layOutPages('passport', [TYPICAL_WORK], {copyCount: 6});

    const codeCounts = pages.map(
      page => page.elements.filter(({type}) => type === 'qrCode').length,
    );

    expect(codeCounts).toEqual([1, 6]);
  });
});

describe('spec sheet', () => {
  it('has one image and no code', () => {
    const [{elements}] = layOutPages('specSheet', [TYPICAL_WORK]);

    const graphics = elements.filter(({type}) =>
      ['image', 'qrCode'].includes(type),
    );

    expect(graphics).toMatchObject([{type: 'image'}]);
  });

  it('prints all of 5,000 characters of notes across pages', async () => {
    const words = Array.from(
      {length: 1000},
      (_, index) => `n${String(index).padStart(3, '0')}`,
    );
    const work = {...TYPICAL_WORK, notes: words.join(' ')};

    const pages = await renderTexts('specSheet', [work], {includesNotes: true});

    expect(pages.join(' ').match(/n\d{3}/g)).toEqual(words);
  });
});

describe('certificate', () => {
  it('prints the serial and the issue date', async () => {
    const [page] = await renderTexts('certificate', [TYPICAL_WORK]);

    expect(page).toMatch(/COA-2026-C41D09E7.*4 May 2026/);
  });

  it('prints all of a 200-character title on its single page', async () => {
    const title = `${'Evening light '.repeat(14)}ends`;

    const pages = await renderTexts('certificate', [{...TYPICAL_WORK, title}]);

    expect(pages).toEqual([expect.stringContaining(title)]);
  });

  it('has a signature field', async () => {
    const pdf = await PDFDocument.load(
      await renderTemplate('certificate', [TYPICAL_WORK]),
    );

    expect(pdf.getForm().getField('Signature')).toBeInstanceOf(PDFSignature);
  });
});

describe('booklet', () => {
  const works = ['Marsh', 'Arches'].map(title => ({...TYPICAL_WORK, title}));

  it('has a cover and one numbered page per work, in order', async () => {
    expect(await renderTexts('booklet', works)).toEqual([
      expect.stringMatching(/^Selected Works/),
      expect.stringMatching(/Marsh.* 2$/),
      expect.stringMatching(/Arches.* 3$/),
    ]);
  });

  it('labels a numbered edition', async () => {
    const [, page] = await renderTexts('booklet', [
      {...TYPICAL_WORK, edition: '3/25'},
    ]);

    expect(page).toContain('Edition 3/25');
  });

  it('puts the statement between the cover and the works', async () => {
    const pages = await renderTexts('booklet', works, {
      statement: 'I paint water.',
    });

    expect(pages.slice(1, 3)).toEqual([
      expect.stringMatching(/^Statement I paint water\..* 2$/),
      expect.stringMatching(/Marsh.* 3$/),
    ]);
  });
});
