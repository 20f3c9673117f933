import {formatEnteredDimensions} from '../../../catalog/captions';
import {
  countLabels,
  getLabelBounds,
  getMaxCodeSide,
  LABEL_SHEETS,
  MIN_LABEL_PADDING_PT,
  type LabelSheetName,
} from '../labelSheets';
import {
  createGap,
  positionBlock,
  stackBlocks,
  type Block,
} from '../layout/blocks';
import type {
  DocumentLayout,
  Page,
  PageElement,
  Rectangle,
} from '../layout/elements';
import {createTextBlock, scaleTextStyle} from '../layout/textBlocks';
import {PAPER_SIZES} from '../paper';
import {getQrCodeSide} from '../qrCode';
import type {TextShaper} from '../text/TextShaper';
import type {TextSpan, TextStyle} from '../text/types';
import type {DocumentWork} from '../types';
import {formatWorkCode} from '../workCode';
import {getDocumentInfo} from './getDocumentInfo';
import {STROKES, TEXT_STYLES} from './styles';
import {createQrCodeBlock, getTitleSpans} from './workBlocks';

export interface LabelOptions {
  sheetName: LabelSheetName;
  /** The first unused label of the first sheet, counted from 0 along the rows. */
  startIndex: number;
  /** Labels per work. */
  copyCount: number;
  /** Outlines each label, for cutting from plain paper. */
  includesCutLines: boolean;
}

/** Lengths are in points. */
interface LabelDesign {
  padding: number;
  minCodeSide: number;
  textScale: number;
}

const LABEL_DESIGNS: Record<LabelSheetName, LabelDesign> = {
  '5160': {padding: 7, minCodeSide: 56, textScale: 0.8},
  L7160: {padding: 8, minCodeSide: 60, textScale: 0.8},
  L7163: {padding: 14, minCodeSide: 72, textScale: 1},
  '5163': {padding: 15, minCodeSide: 88, textScale: 1.1},
};

const LABEL_STYLES = {
  artist: {...TEXT_STYLES.artist, fontSize: 9, lineHeight: 12},
  title: {...TEXT_STYLES.title, fontSize: 11.5, lineHeight: 14},
  details: {...TEXT_STYLES.footnote, lineHeight: 10.5, gray: 0.3},
  inventoryNumber: {...TEXT_STYLES.overline, gray: 0.2, letterSpacing: 0.6},
};

/** Sets the caption within `bounds`. The title takes the lines that the other fields leave. */
function createCaption(
  shaper: TextShaper,
  work: DocumentWork,
  bounds: Omit<Rectangle, 'y'>,
  textScale: number,
): Block {
  const createText = (
    text: string | TextSpan[],
    style: TextStyle,
    maxLineCount: number,
  ): Block =>
    createTextBlock(shaper, text, scaleTextStyle(style, textScale), {
      ...bounds,
      maxLineCount,
    });

  const artist = createText(work.artist, LABEL_STYLES.artist, 1);
  const details = stackBlocks([
    createGap(textScale),
    createText(work.medium, LABEL_STYLES.details, 1),
    createText(formatEnteredDimensions(work), LABEL_STYLES.details, 1),
    createGap(2 * textScale),
    createText(work.inventoryNumber ?? '', LABEL_STYLES.inventoryNumber, 1),
  ]);
  const titleLineCount = Math.floor(
    (bounds.height - artist.height - details.height) /
      (LABEL_STYLES.title.lineHeight * textScale),
  );
  return stackBlocks([
    artist,
    createText(getTitleSpans(work), LABEL_STYLES.title, titleLineCount),
    details,
  ]);
}

function layOutLabel(
  shaper: TextShaper,
  work: DocumentWork,
  bounds: Rectangle,
  {sheetName, includesCutLines}: LabelOptions,
): PageElement[] {
  const {padding, minCodeSide, textScale} = LABEL_DESIGNS[sheetName];
  const code = formatWorkCode(work);
  const maxCodeSide = getMaxCodeSide(LABEL_SHEETS[sheetName]);
  const codeSide = getQrCodeSide(code, minCodeSide, maxCodeSide);
  const captionBounds = {
    x: bounds.x + codeSide + 2 * padding,
    width: bounds.width - codeSide - 3 * padding,
    height: bounds.height - 2 * MIN_LABEL_PADDING_PT,
  };
  const elements = [
    createQrCodeBlock(code, bounds.x + padding, codeSide),
    createCaption(shaper, work, captionBounds, textScale),
  ].flatMap(block =>
    positionBlock(block, bounds.y + (bounds.height - block.height) / 2),
  );
  return includesCutLines
    ? [{...STROKES.light, ...bounds}, ...elements]
    : elements;
}

export function countLabelPages(
  workCount: number,
  {sheetName, startIndex, copyCount}: LabelOptions,
): number {
  const labelsPerPage = countLabels(LABEL_SHEETS[sheetName]);
  return Math.ceil((startIndex + workCount * copyCount) / labelsPerPage);
}

export function layOutLabels(
  shaper: TextShaper,
  works: DocumentWork[],
  options: LabelOptions,
): DocumentLayout {
  const sheet = LABEL_SHEETS[options.sheetName];
  const labelsPerPage = countLabels(sheet);
  const positions = [
    ...Array<null>(options.startIndex).fill(null),
    ...works.flatMap(work => Array<DocumentWork>(options.copyCount).fill(work)),
  ];

  function layOutPage(pageIndex: number): Page {
    const elements = positions
      .slice(pageIndex * labelsPerPage, (pageIndex + 1) * labelsPerPage)
      .flatMap((work, index) =>
        work
          ? layOutLabel(shaper, work, getLabelBounds(sheet, index), options)
          : [],
      );
    return {size: PAPER_SIZES[sheet.paper], elements};
  }

  return {
    ...getDocumentInfo('labels', works),
    sections: Array.from(
      {length: countLabelPages(works.length, options)},
      (_, pageIndex) => () => [layOutPage(pageIndex)],
    ),
  };
}
