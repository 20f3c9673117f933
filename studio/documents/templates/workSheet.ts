import {
  createGap,
  createImageBlock,
  joinColumns,
  paginateBlocks,
  positionBlock,
  stackBlocks,
  type Block,
  type Column,
} from '../layout/blocks';
import type {Page} from '../layout/elements';
import {createLineBlocks, createTextBlock} from '../layout/textBlocks';
import {PAPER_SIZES, type PaperName} from '../paper';
import {getQrCodeSide} from '../qrCode';
import type {TextShaper} from '../text/TextShaper';
import type {CaptionedImage, DocumentWork} from '../types';
import {formatWorkCode} from '../workCode';
import {DOCUMENT_NAMES, DOCUMENT_TEXT} from './documentText';
import {
  createPageFooter,
  createPageHeader,
  getContentColumn,
} from './pageMargins';
import {PAGE_MARGIN_PT, TEXT_STYLES} from './styles';
import {
  createFactTable,
  createQrCodeBlock,
  createWorkHeading,
  formatDocumentDate,
} from './workBlocks';

export interface WorkSheetOptions {
  paper: PaperName;
  includesPrice: boolean;
  includesNotes: boolean;
}

const CONTENT_TOP_PT = 90;
const MIN_IMAGE_HEIGHT_PT = 220;
const MAX_IMAGE_HEIGHT_PT = 400;
const MULTI_PAGE_IMAGE_HEIGHT_PT = 280;
const ROUNDING_ALLOWANCE_PT = 0.5;
const MIN_CODE_SIDE_PT = 92;
const MAX_CODE_SIDE_PT = 120;
const CODE_GAP_PT = 40;
const PHOTOS_PER_ROW = 4;
const PHOTO_GAP_PT = 12;
const MAX_PHOTO_HEIGHT_PT = 84;

function createFactsWithCode(
  shaper: TextShaper,
  work: DocumentWork,
  {x, width}: Column,
  options: WorkSheetOptions,
): Block {
  const code = formatWorkCode(work);
  const side = getQrCodeSide(code, MIN_CODE_SIDE_PT, MAX_CODE_SIDE_PT);
  const tableColumn = {x, width: width - side - CODE_GAP_PT};
  const table = createFactTable(shaper, work, tableColumn, options);
  const codeX = table.height > 0 ? x + width - side : x;
  return joinColumns([table, createQrCodeBlock(code, codeX, side)]);
}

/** Sets the photos on a common bottom edge, each above its caption and date. */
function createPhotoRow(
  shaper: TextShaper,
  photos: CaptionedImage[],
  column: Column,
): Block {
  const pitch = (column.width + PHOTO_GAP_PT) / PHOTOS_PER_ROW;
  const width = pitch - PHOTO_GAP_PT;
  const images = photos.flatMap(
    ({image}) =>
      createImageBlock(image, {x: 0, width}, MAX_PHOTO_HEIGHT_PT).elements,
  );
  const height = Math.max(...images.map(image => image.height));
  return joinColumns(
    photos.map(({caption, capturedAt}, index) => {
      const image = images[index];
      const x = column.x + index * pitch;
      const date = formatDocumentDate(capturedAt);
      return stackBlocks([
        {height, elements: [{...image, x, y: height - image.height}]},
        createGap(6),
        createTextBlock(shaper, caption, TEXT_STYLES.value, {x, width}),
        createTextBlock(shaper, date, TEXT_STYLES.footnote, {x, width}),
      ]);
    }),
  );
}

function createPhotoRows(
  shaper: TextShaper,
  photos: CaptionedImage[],
  column: Column,
): Block[] {
  const rows: Block[] = [];
  for (let start = 0; start < photos.length; start += PHOTOS_PER_ROW) {
    const rowPhotos = photos.slice(start, start + PHOTOS_PER_ROW);
    const gap = createGap(start === 0 ? 3 : PHOTO_GAP_PT);
    rows.push(stackBlocks([gap, createPhotoRow(shaper, rowPhotos, column)]));
  }
  return rows;
}

function createDescription(
  shaper: TextShaper,
  work: DocumentWork,
  isPassport: boolean,
  options: WorkSheetOptions,
): Block[] {
  const column = getContentColumn(PAPER_SIZES[options.paper]);

  function createSection(name: string, blocks: Block[]): Block[] {
    if (blocks.length === 0) {
      return [];
    }
    const [first, ...others] = blocks;
    const heading = createTextBlock(
      shaper,
      name.toUpperCase(),
      TEXT_STYLES.overline,
      column,
    );
    // The heading and the first block stay on one page.
    return [
      createGap(22),
      stackBlocks([heading, createGap(5), first]),
      ...others,
    ];
  }

  const createParagraphs = (text: string): Block[] =>
    createLineBlocks(shaper, text.trim(), TEXT_STYLES.body, column);

  // A single stage is the main image again.
  const stages = isPassport && work.stages.length > 1 ? work.stages : [];
  const additionalPhotos = isPassport ? work.additionalPhotos : [];
  const notes = options.includesNotes ? work.notes : '';
  const createFacts = isPassport ? createFactsWithCode : createFactTable;
  return [
    createGap(work.image ? 24 : 0),
    createWorkHeading(shaper, work, column),
    createGap(12),
    createFacts(shaper, work, column, options),
    ...createSection(
      DOCUMENT_TEXT.inscriptions,
      createParagraphs(work.inscriptions),
    ),
    ...createSection(
      DOCUMENT_TEXT.stages,
      createPhotoRows(shaper, stages, column),
    ),
    ...createSection(
      DOCUMENT_TEXT.additionalPhotos,
      createPhotoRows(shaper, additionalPhotos, column),
    ),
    ...createSection(DOCUMENT_TEXT.notes, createParagraphs(notes)),
  ];
}

/** Lays out one work. A passport adds its QR code, stages and additional photos to a spec sheet. */
export function layOutWorkSheet(
  shaper: TextShaper,
  work: DocumentWork,
  kind: 'passport' | 'specSheet',
  options: WorkSheetOptions,
): Page[] {
  const size = PAPER_SIZES[options.paper];
  const contentHeight = size.height - CONTENT_TOP_PT - PAGE_MARGIN_PT;
  const description = createDescription(
    shaper,
    work,
    kind === 'passport',
    options,
  );

  // The image shrinks only if that keeps the sheet to one page.
  const freeHeight =
    contentHeight - stackBlocks(description).height - ROUNDING_ALLOWANCE_PT;
  const imageHeight =
    freeHeight >= MIN_IMAGE_HEIGHT_PT
      ? Math.min(freeHeight, MAX_IMAGE_HEIGHT_PT)
      : MULTI_PAGE_IMAGE_HEIGHT_PT;
  const image = createImageBlock(
    work.image,
    getContentColumn(size),
    imageHeight,
  );

  const header = createPageHeader(shaper, size, {
    left: DOCUMENT_NAMES[kind].toUpperCase(),
    right: work.inventoryNumber ?? '',
  });
  const pages = paginateBlocks([image, ...description], contentHeight);
  return pages.map((page, index) => {
    const footer = {left: work.title, right: `${index + 1} / ${pages.length}`};
    return {
      size,
      elements: [
        ...header,
        ...positionBlock(page, CONTENT_TOP_PT),
        ...(pages.length > 1 ? createPageFooter(shaper, size, footer) : []),
      ],
    };
  });
}
