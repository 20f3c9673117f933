import type {Size} from '../../../imaging/types';
import {
  createGap,
  createImageBlock,
  getCenteredColumn,
  joinColumns,
  positionBlock,
  stackBlocks,
  type Block,
  type Column,
} from '../layout/blocks';
import type {DocumentLayout, Page, PageElement} from '../layout/elements';
import {createTextBlock, type TextFrame} from '../layout/textBlocks';
import {PAPER_SIZES, type PaperName} from '../paper';
import {getQrCodeSide} from '../qrCode';
import type {TextShaper} from '../text/TextShaper';
import type {DocumentWork} from '../types';
import {formatWorkCode} from '../workCode';
import {DOCUMENT_NAMES, DOCUMENT_TEXT} from './documentText';
import {STROKES, TEXT_STYLES} from './styles';
import {
  createFactTable,
  createQrCodeBlock,
  createWorkHeading,
  formatDocumentDate,
} from './workBlocks';

export interface CertificateContent {
  work: DocumentWork;
  paper: PaperName;
  serial: string;
  /** ISO 8601 time. */
  issuedAt: string;
}

const BORDER_INSET_PT = 24;
const MARGIN_PT = 62;
const TABLE_WIDTH_PT = 344;
const MAX_NARROW_TABLE_HEIGHT_PT = 120;
const STATEMENT_WIDTH_PT = 320;
const MIN_IMAGE_HEIGHT_PT = 36;
const MAX_IMAGE_HEIGHT_PT = 270;
const SECTION_GAP_PT = 26;
const MIN_CODE_SIDE_PT = 60;
const MAX_CODE_SIDE_PT = 104;
const DATE_WIDTH_PT = 112;
const SIGNATURE_HEIGHT_PT = 42;

function createBorder(size: Size): PageElement {
  return {
    ...STROKES.dark,
    x: BORDER_INSET_PT,
    y: BORDER_INSET_PT,
    width: size.width - 2 * BORDER_INSET_PT,
    height: size.height - 2 * BORDER_INSET_PT,
  };
}

/** Sets the signature line, the issue date and the work's code, aligned at the bottom. */
function createFooter(
  shaper: TextShaper,
  {work, issuedAt}: CertificateContent,
  column: Column,
): Block {
  const code = formatWorkCode(work);
  const codeSide = getQrCodeSide(code, MIN_CODE_SIDE_PT, MAX_CODE_SIDE_PT);
  const codeX = column.x + column.width - codeSide;
  const dateColumn = {
    x: codeX - SECTION_GAP_PT - DATE_WIDTH_PT,
    width: DATE_WIDTH_PT,
  };
  const signatureColumn = {
    x: column.x,
    width: dateColumn.x - SECTION_GAP_PT - column.x,
  };

  function createField(value: Block, label: string, frame: Column): Block {
    const field = stackBlocks([
      value,
      createGap(4),
      {height: 6, elements: [{...STROKES.dark, ...frame, y: 0, height: 0}]},
      createTextBlock(shaper, label.toUpperCase(), TEXT_STYLES.overline, frame),
    ]);
    return stackBlocks([createGap(codeSide - field.height), field]);
  }

  const height = SIGNATURE_HEIGHT_PT;
  const signature: Block = {
    height,
    elements: [{type: 'signatureField', ...signatureColumn, y: 0, height}],
  };
  const date = formatDocumentDate(issuedAt);
  return joinColumns([
    createField(signature, DOCUMENT_TEXT.signature, signatureColumn),
    createField(
      createTextBlock(shaper, date, TEXT_STYLES.value, dateColumn),
      DOCUMENT_TEXT.issueDate,
      dateColumn,
    ),
    createQrCodeBlock(code, codeX, codeSide),
  ]);
}

function layOutPage(shaper: TextShaper, content: CertificateContent): Page {
  const {work, paper, serial} = content;
  const size = PAPER_SIZES[paper];
  const getFrame = (width: number): TextFrame => ({
    ...getCenteredColumn(size, width),
    alignment: 'center',
  });
  const frame = getFrame(size.width - 2 * MARGIN_PT);

  const header = stackBlocks([
    createGap(MARGIN_PT + 8),
    createTextBlock(
      shaper,
      DOCUMENT_NAMES.certificate,
      TEXT_STYLES.display,
      frame,
    ),
    createGap(8),
    createTextBlock(shaper, serial, TEXT_STYLES.overline, frame),
    createGap(SECTION_GAP_PT),
  ]);
  const createTable = (width: number): Block =>
    createFactTable(shaper, work, getCenteredColumn(size, width), {
      includesPrice: false,
    });
  const narrowTable = createTable(TABLE_WIDTH_PT);
  const description = stackBlocks([
    createGap(SECTION_GAP_PT),
    createWorkHeading(shaper, work, frame),
    createGap(16),
    narrowTable.height <= MAX_NARROW_TABLE_HEIGHT_PT
      ? narrowTable
      : createTable(frame.width),
    createGap(16),
    createTextBlock(
      shaper,
      DOCUMENT_TEXT.certification,
      TEXT_STYLES.body,
      getFrame(STATEMENT_WIDTH_PT),
    ),
    createGap(SECTION_GAP_PT),
  ]);
  const footer = createFooter(shaper, content, frame);
  const footerY = size.height - MARGIN_PT - footer.height;

  // A certificate is one page, so the image takes the height that the text leaves.
  const freeHeight = Math.max(
    footerY - header.height - description.height,
    MIN_IMAGE_HEIGHT_PT,
  );
  const image = createImageBlock(
    work.image,
    frame,
    Math.min(freeHeight, MAX_IMAGE_HEIGHT_PT),
  );
  const body = stackBlocks([
    header,
    createGap((freeHeight - image.height) / 3),
    image,
    description,
  ]);
  return {
    size,
    elements: [
      createBorder(size),
      ...body.elements,
      ...positionBlock(footer, footerY),
    ],
  };
}

export function layOutCertificate(
  shaper: TextShaper,
  content: CertificateContent,
): DocumentLayout {
  return {
    title: `${DOCUMENT_NAMES.certificate} ${content.serial}`,
    author: content.work.artist,
    workCount: 1,
    sections: [() => [layOutPage(shaper, content)]],
  };
}
