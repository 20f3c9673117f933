import {LineBreaker} from 'linebreak';
import {collectGraphemes} from 'unicode-segmenter/grapheme';

/** Offsets in UTF-16 code units. `end` is exclusive. */
export interface TextRange {
  start: number;
  end: number;
}

function splitRange(start: number, parts: string[]): TextRange[] {
  let end = start;
  return parts.map(part => {
    end += part.length;
    return {start: end - part.length, end};
  });
}

/**
 * Breaks one paragraph at Unicode line break opportunities, and inside a word that is wider
 * than `maxWidth`. The returned ranges exclude trailing spaces.
 */
export function breakLines(
  text: string,
  maxWidth: number,
  measureRange: (range: TextRange) => number,
): TextRange[] {
  const lines: TextRange[] = [{start: 0, end: 0}];
  let lineWidth = 0;

  function appendSegment({start, end}: TextRange): void {
    const visibleText = text.slice(start, end).trimEnd();
    const visibleEnd = start + visibleText.length;
    const width = measureRange({start, end: visibleEnd});
    const graphemes = width > maxWidth ? collectGraphemes(visibleText) : [];
    if (graphemes.length > 1) {
      splitRange(start, graphemes).forEach(appendSegment);
    } else if (lineWidth > 0 && lineWidth + width > maxWidth) {
      lines.push({start, end: visibleEnd});
      lineWidth = width;
    } else {
      lines[lines.length - 1].end = visibleEnd;
      lineWidth += width;
    }
    lineWidth += measureRange({start: visibleEnd, end});
  }

  const words = Array.from(new LineBreaker(text), ({substring}) => substring);
  splitRange(0, words).forEach(appendSegment);
  return lines;
}
