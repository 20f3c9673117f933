import {format} from 'date-fns/format';
import {formatDimensions} from '../../../catalog/captions';
import {formatPrice} from '../../../catalog/works/formatPrice';
import {
  createGap,
  joinColumns,
  stackBlocks,
  type Block,
  type Column,
} from '../layout/blocks';
import {
  createHeadingBlock,
  createTextBlock,
  type TextFrame,
} from '../layout/textBlocks';
import {TextShaper} from '../text/TextShaper';
import type {TextSpan, TextStyle} from '../text/types';
import type {DocumentWork} from '../types';
import {DOCUMENT_TEXT} from './documentText';
import {STROKES, TEXT_STYLES} from './styles';

const FACT_LABEL_WIDTH_PT = 92;
const FACT_ROW_PADDING_PT = 6;

/** Spells out the month, so that the date reads the same in every country. */
export function formatDocumentDate(isoTime: string): string {
  return format(new Date(isoTime), 'd MMMM yyyy');
}

/** Returns the title in italics, followed by the year. */
export function getTitleSpans({title, year}: DocumentWork): TextSpan[] {
  return [
    {text: title, fontName: 'SourceSerif4-Italic'},
    {text: year === null ? '' : `, ${year}`},
  ];
}

/** Sets the artist above the title and year. */
export function createWorkHeading(
  shaper: TextShaper,
  work: DocumentWork,
  frame: TextFrame,
  titleStyle: TextStyle = TEXT_STYLES.title,
): Block {
  return stackBlocks([
    createTextBlock(shaper, work.artist, TEXT_STYLES.artist, frame),
    createGap(3),
    createHeadingBlock(shaper, getTitleSpans(work), titleStyle, frame),
  ]);
}

/** Sets the work's facts as a ruled table, without the empty ones. */
export function createFactTable(
  shaper: TextShaper,
  work: DocumentWork,
  column: Column,
  {includesPrice}: {includesPrice: boolean},
): Block {
  const facts = [
    [DOCUMENT_TEXT.medium, work.medium],
    [DOCUMENT_TEXT.dimensions, formatDimensions(work)],
    [DOCUMENT_TEXT.edition, work.edition],
    [DOCUMENT_TEXT.inventoryNumber, work.inventoryNumber ?? ''],
    [DOCUMENT_TEXT.price, includesPrice ? formatPrice(work) : ''],
  ].filter(([, value]) => value !== '');
  const rule: Block = {
    height: FACT_ROW_PADDING_PT,
    elements: [{...STROKES.light, ...column, y: 0, height: 0}],
  };
  const valueFrame: TextFrame = {
    x: column.x + FACT_LABEL_WIDTH_PT,
    width: column.width - FACT_LABEL_WIDTH_PT,
    alignment: 'right',
  };
  return stackBlocks(
    facts.flatMap(([label, value]) => [
      rule,
      joinColumns([
        createTextBlock(shaper, label, TEXT_STYLES.secondary, column),
        createTextBlock(shaper, value, TEXT_STYLES.value, valueFrame),
      ]),
      createGap(FACT_ROW_PADDING_PT),
    ]),
  );
}

export function createQrCodeBlock(
  text: string,
  x: number,
  side: number,
): Block {
  return {
    height: side,
    elements: [{type: 'qrCode', text, x, y: 0, width: side, height: side}],
  };
}
