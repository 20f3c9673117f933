import {isLetter} from 'unicode-segmenter/general';

/** The Unicode blocks from Hebrew to Arabic Extended-A, and their presentation forms. */
const RIGHT_TO_LEFT_PATTERN = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

export function hasRightToLeftText(text: string): boolean {
  return RIGHT_TO_LEFT_PATTERN.test(text);
}

/** A paragraph takes the direction of its first letter. */
export function isRightToLeftParagraph(text: string): boolean {
  for (let index = 0; index < text.length; index++) {
    if (isLetter(text.charCodeAt(index))) {
      return hasRightToLeftText(text[index]);
    }
  }
  return false;
}
