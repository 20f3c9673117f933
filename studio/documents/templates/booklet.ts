import {formatDimensions} from '../../../catalog/captions';
import {formatPrice} from '../../../catalog/works/formatPrice';
import {
  createGap,
  createImageBlock,
  getCenteredColumn,
  paginateBlocks,
  positionBlock,
  stackBlocks,
  type Block,
  type Column,
} from '../layout/blocks';
import type {DocumentLayout, Page, PageElement} from '../layout/elements';
import {
  createHeadingBlock,
  createLineBlocks,
  createTextBlock,
  scaleTextStyle,
  type TextFrame,
} from '../layout/textBlocks';
import {PAPER_SIZES, type PaperName} from '../paper';
import {TextShaper} from '../text/TextShaper';
import type {DocumentImage, DocumentWork} from '../types';
import {DOCUMENT_TEXT} from './documentText';
import {createPageFooter, getContentColumn} from './pageMargins';
import {TEXT_STYLES} from './styles';
import {createWorkHeading} from './workBlocks';

export interface BookletOptions {
  paper: PaperName;
  title: string;
  artistName: string;
  /** A website or an address for the cover. */
  contact: string;
  statement: string;
  includesPrice: boolean;
}

const VERTICAL_MARGIN_PT = 72;
const STATEMENT_MARGIN_PT = 110;
const STATEMENT_WIDTH_PT = 380;
const COVER_IMAGE_WIDTH_PT = 340;
const COVER_TITLE_STYLE = scaleTextStyle(TEXT_STYLES.display, 1.3);
const CAPTION_TITLE_STYLE = scaleTextStyle(TEXT_STYLES.title, 0.72);
const CAPTION_DETAILS_STYLE = {...TEXT_STYLES.secondary, lineHeight: 14.5};

function getCenteredFrame(paper: PaperName): TextFrame {
  return {...getContentColumn(PAPER_SIZES[paper]), alignment: 'center'};
}

/** Centers an image above `caption` on the page. The image takes the height that the caption leaves. */
function layOutPlate(
  image: DocumentImage | null,
  caption: Block,
  paper: PaperName,
  column: Column,
): PageElement[] {
  const {height} = PAPER_SIZES[paper];
  const maxImageHeight = height - 2 * VERTICAL_MARGIN_PT - caption.height;
  const plate = stackBlocks([
    createImageBlock(image, column, maxImageHeight),
    caption,
  ]);
  return positionBlock(plate, (height - plate.height) / 2);
}

function formatYearRange(works: DocumentWork[]): string {
  const years = works.flatMap(work => work.year ?? []);
  if (years.length === 0) {
    return '';
  }
  const [first, last] = [Math.min(...years), Math.max(...years)];
  return first === last ? String(first) : `${first}–${last}`;
}

function layOutCover(
  shaper: TextShaper,
  works: DocumentWork[],
  {paper, title, artistName, contact}: BookletOptions,
): PageElement[] {
  const frame = getCenteredFrame(paper);
  const text = stackBlocks([
    createGap(48),
    createHeadingBlock(shaper, title, COVER_TITLE_STYLE, frame),
    createGap(12),
    createTextBlock(shaper, artistName, TEXT_STYLES.artist, frame),
    createGap(8),
    createTextBlock(
      shaper,
      formatYearRange(works),
      TEXT_STYLES.overline,
      frame,
    ),
    createGap(36),
    createTextBlock(shaper, contact, TEXT_STYLES.secondary, frame),
  ]);
  const imageColumn = getCenteredColumn(
    PAPER_SIZES[paper],
    COVER_IMAGE_WIDTH_PT,
  );
  return layOutPlate(works[0].image, text, paper, imageColumn);
}

function layOutStatement(
  shaper: TextShaper,
  {paper, statement}: BookletOptions,
): PageElement[][] {
  const size = PAPER_SIZES[paper];
  const column = getCenteredColumn(size, STATEMENT_WIDTH_PT);
  const lines = createLineBlocks(
    shaper,
    statement.trim(),
    TEXT_STYLES.body,
    column,
  );
  if (lines.length === 0) {
    return [];
  }
  const heading = createTextBlock(
    shaper,
    DOCUMENT_TEXT.statement,
    TEXT_STYLES.title,
    column,
  );
  return paginateBlocks(
    [heading, createGap(18), ...lines],
    size.height - 2 * STATEMENT_MARGIN_PT,
  ).map(page => positionBlock(page, STATEMENT_MARGIN_PT));
}

/** Without its label, an edition such as 3/25 reads as a date or a page number. */
function formatEdition(edition: string): string {
  return /^\d+\s*(\/|of)/.test(edition)
    ? `${DOCUMENT_TEXT.edition} ${edition}`
    : edition;
}

function layOutWork(
  shaper: TextShaper,
  work: DocumentWork,
  {paper, artistName, includesPrice}: BookletOptions,
): PageElement[] {
  const frame = getCenteredFrame(paper);
  // The cover and each footer already name the booklet's own artist.
  const artist = work.artist === artistName ? '' : work.artist;
  const details = [
    work.medium,
    formatDimensions(work),
    formatEdition(work.edition),
  ]
    .filter(Boolean)
    .join('\n');
  const price = includesPrice ? formatPrice(work) : '';
  const caption = stackBlocks([
    createGap(24),
    createWorkHeading(shaper, {...work, artist}, frame, CAPTION_TITLE_STYLE),
    createGap(5),
    createTextBlock(shaper, details, CAPTION_DETAILS_STYLE, frame),
    createGap(5),
    createTextBlock(shaper, price, TEXT_STYLES.value, frame),
  ]);
  return layOutPlate(work.image, caption, paper, frame);
}

/** Lays out a cover with the first work, the statement if there is one, and one page per work. */
export function layOutBooklet(
  shaper: TextShaper,
  works: DocumentWork[],
  options: BookletOptions,
): DocumentLayout {
  const size = PAPER_SIZES[options.paper];
  const left = [options.artistName, options.title].filter(Boolean).join(' · ');
  const numberPage = (elements: PageElement[], pageNumber: number): Page => ({
    size,
    elements: [
      ...elements,
      ...createPageFooter(shaper, size, {left, right: String(pageNumber)}),
    ],
  });

  // The cover is page 1, so printed numbers match those in a PDF reader.
  const statementPages = layOutStatement(shaper, options).map(
    (elements, index) => numberPage(elements, 2 + index),
  );
  const firstWorkNumber = 2 + statementPages.length;
  return {
    title: options.title,
    author: options.artistName,
    workCount: works.length,
    sections: [
      () => [
        {size, elements: layOutCover(shaper, works, options)},
        ...statementPages,
      ],
      ...works.map((work, index) => () => [
        numberPage(layOutWork(shaper, work, options), firstWorkNumber + index),
      ]),
    ],
  };
}
