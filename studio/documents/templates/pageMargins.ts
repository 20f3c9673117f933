import type {Size} from '../../../imaging/types';
import {
  getCenteredColumn,
  joinColumns,
  positionBlock,
  type Block,
  type Column,
} from '../layout/blocks';
import type {PageElement} from '../layout/elements';
import {createTextBlock} from '../layout/textBlocks';
import type {TextShaper} from '../text/TextShaper';
import type {TextStyle} from '../text/types';
import {PAGE_MARGIN_PT, TEXT_STYLES} from './styles';

interface MarginText {
  left: string;
  right: string;
}

const HEADER_LEFT_WIDTH_PT = 130;
const FOOTER_RIGHT_WIDTH_PT = 60;
const FOOTER_OFFSET_PT = 44;

export function getContentColumn(size: Size): Column {
  return getCenteredColumn(size, size.width - 2 * PAGE_MARGIN_PT);
}

function createMarginLine(
  shaper: TextShaper,
  {left, right}: MarginText,
  style: TextStyle,
  {x, width}: Column,
  leftWidth: number,
): Block {
  return joinColumns([
    createTextBlock(shaper, left, style, {
      x,
      width: leftWidth,
      maxLineCount: 1,
    }),
    createTextBlock(shaper, right, style, {
      x: x + leftWidth,
      width: width - leftWidth,
      maxLineCount: 1,
      alignment: 'right',
    }),
  ]);
}

export function createPageHeader(
  shaper: TextShaper,
  size: Size,
  text: MarginText,
): PageElement[] {
  const line = createMarginLine(
    shaper,
    text,
    TEXT_STYLES.overline,
    getContentColumn(size),
    HEADER_LEFT_WIDTH_PT,
  );
  return positionBlock(line, PAGE_MARGIN_PT);
}

export function createPageFooter(
  shaper: TextShaper,
  size: Size,
  text: MarginText,
): PageElement[] {
  const column = getContentColumn(size);
  const line = createMarginLine(
    shaper,
    text,
    TEXT_STYLES.footnote,
    column,
    column.width - FOOTER_RIGHT_WIDTH_PT,
  );
  return positionBlock(line, size.height - FOOTER_OFFSET_PT);
}
