import {collectGraphemes} from 'unicode-segmenter/grapheme';
import {INVISIBLE_CHARACTERS} from '../../../catalog/normalizeText';
import {breakLines, type TextRange} from './breakLines';
import {isRightToLeftParagraph} from './direction';
import type {TextShaper} from './TextShaper';
import type {TextRun, TextSpan, TextStyle} from './types';

export interface TextLine {
  /** From left to right. */
  runs: (TextRun & {width: number})[];
  width: number;
  isRightToLeft: boolean;
}

export interface TextLimits {
  width: number;
  /** Further text is replaced by an ellipsis. */
  maxLineCount?: number;
}

interface LineContent {
  spans: TextSpan[];
  isRightToLeft: boolean;
}

const LINE_SEPARATOR_PATTERN = /\r\n|[\r\v\f\u0085\u2028\u2029]/g;

/** All except the line feed. */
const CONTROL_CHARACTER_PATTERN = /[^\n -~\u00a0-\uffff]/g;

function normalizeText(text: string): string {
  return text
    .replace(LINE_SEPARATOR_PATTERN, '\n')
    .replace(/\t/g, ' ')
    .replace(CONTROL_CHARACTER_PATTERN, '')
    .replace(INVISIBLE_CHARACTERS, '')
    .normalize('NFC');
}

function sliceSpans(spans: TextSpan[], {start, end}: TextRange): TextSpan[] {
  const slices: TextSpan[] = [];
  let offset = 0;
  for (const {text, fontName} of spans) {
    const slice = text.substring(start - offset, end - offset);
    if (slice) {
      slices.push({text: slice, fontName});
    }
    offset += text.length;
  }
  return slices;
}

function joinSpans(spans: TextSpan[]): string {
  return spans.map(span => span.text).join('');
}

function splitParagraphs(spans: TextSpan[]): TextSpan[][] {
  const paragraphs: TextSpan[][] = [[]];
  for (const {text, fontName} of spans) {
    const [first, ...others] = normalizeText(text).split('\n');
    paragraphs[paragraphs.length - 1].push({text: first, fontName});
    paragraphs.push(...others.map(other => [{text: other, fontName}]));
  }
  return paragraphs;
}

/** Sets `spans` in lines of at most `limits.width` points. Empty text has no lines. */
export function typesetText(
  shaper: TextShaper,
  spans: TextSpan[],
  style: TextStyle,
  {width: maxWidth, maxLineCount = Infinity}: TextLimits,
): TextLine[] {
  function shapeLine(line: LineContent): TextLine {
    const {isRightToLeft} = line;
    const runs = line.spans
      .flatMap(({text, fontName = style.fontName}) =>
        shaper.splitRuns(text, {...style, fontName}, isRightToLeft),
      )
      .map(run => ({...run, width: shaper.measureRun(run)}));
    return {
      runs: isRightToLeft ? runs.reverse() : runs,
      width: runs.reduce((total, run) => total + run.width, 0),
      isRightToLeft,
    };
  }

  function wrapParagraph(paragraph: TextSpan[]): LineContent[] {
    const text = joinSpans(paragraph);
    const isRightToLeft = isRightToLeftParagraph(text);
    const getContent = (range: TextRange): LineContent => ({
      spans: sliceSpans(paragraph, range),
      isRightToLeft,
    });
    const measureRange = (range: TextRange): number =>
      shapeLine(getContent(range)).width;
    return breakLines(text, maxWidth, measureRange).map(getContent);
  }

  function appendEllipsis(line: LineContent): LineContent {
    const result = {...line, spans: [...line.spans, {text: '…'}]};
    if (line.spans.length === 0 || shapeLine(result).width <= maxWidth) {
      return result;
    }
    const graphemes = collectGraphemes(joinSpans(line.spans));
    const end = graphemes.slice(0, -1).join('').trimEnd().length;
    return appendEllipsis({
      ...line,
      spans: sliceSpans(line.spans, {start: 0, end}),
    });
  }

  if (joinSpans(spans).trim() === '') {
    return [];
  }
  const lines = splitParagraphs(spans).flatMap(wrapParagraph);
  if (lines.length > maxLineCount) {
    lines[maxLineCount - 1] = appendEllipsis(lines[maxLineCount - 1]);
  }
  return lines.slice(0, maxLineCount).map(shapeLine);
}
