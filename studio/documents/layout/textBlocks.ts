import type {TextShaper} from '../text/TextShaper';
import type {TextSpan, TextStyle} from '../text/types';
import {typesetText, type TextLimits} from '../text/typesetText';
import {stackBlocks, type Block, type Column} from './blocks';

const ALIGNMENT_FACTORS = {left: 0, center: 0.5, right: 1};

export interface TextFrame extends Column, TextLimits {
  /** Defaults to the left, or to the right for right-to-left text of several lines. */
  alignment?: keyof typeof ALIGNMENT_FACTORS;
}

/** Returns one block per line, so that the text can continue on the next page. */
export function createLineBlocks(
  shaper: TextShaper,
  text: string | TextSpan[],
  style: TextStyle,
  frame: TextFrame,
): Block[] {
  const spans = typeof text === 'string' ? [{text}] : text;
  const lines = typesetText(shaper, spans, style, frame);
  const height = style.lineHeight;
  return lines.map(line => {
    const startsAtRight = line.isRightToLeft && lines.length > 1;
    const {alignment = startsAtRight ? 'right' : 'left'} = frame;
    let endX =
      frame.x + (frame.width - line.width) * ALIGNMENT_FACTORS[alignment];
    return {
      height,
      elements: line.runs.map(({width, ...run}) => {
        endX += width;
        return {type: 'text', run, x: endX - width, y: 0, width, height};
      }),
    };
  });
}

export function createTextBlock(
  shaper: TextShaper,
  text: string | TextSpan[],
  style: TextStyle,
  frame: TextFrame,
): Block {
  return stackBlocks(createLineBlocks(shaper, text, style, frame));
}

const HEADING_REDUCTION_FACTOR = 0.85;
const MIN_HEADING_FONT_SIZE_PT = 11;
const PREFERRED_HEADING_LINE_COUNT = 2;

/** Reduces the type of a long heading instead of cutting its text. */
export function createHeadingBlock(
  shaper: TextShaper,
  text: string | TextSpan[],
  style: TextStyle,
  frame: TextFrame,
  maxHeight = PREFERRED_HEADING_LINE_COUNT * style.lineHeight,
): Block {
  const block = createTextBlock(shaper, text, style, frame);
  const smallerStyle = scaleTextStyle(style, HEADING_REDUCTION_FACTOR);
  return block.height <= maxHeight ||
    smallerStyle.fontSize < MIN_HEADING_FONT_SIZE_PT
    ? block
    : createHeadingBlock(shaper, text, smallerStyle, frame, maxHeight);
}

export function scaleTextStyle(style: TextStyle, scale: number): TextStyle {
  return {
    ...style,
    fontSize: style.fontSize * scale,
    lineHeight: style.lineHeight * scale,
  };
}
