import type {Work} from '../../catalog/types';
import {convertToAscii, mapLiteralText} from './namePattern';
import {splitArtistName} from './splitArtistName';

const ARTIST_PLACEHOLDER = 'the artist';

/** Returns a regular expression's source for `names` and their ASCII spellings, with any white space or none between words. */
function getNamesExpression(names: string[]): string {
  return [...names, ...names.map(convertToAscii)]
    .map(name =>
      name
        .normalize('NFC')
        .trim()
        .replace(/[.*+?^${}()|[\]\\]/g, '\\$&')
        .replace(/\s+/g, '\\s*'),
    )
    .filter(Boolean)
    .join('|');
}

function replaceFullName(text: string, artist: string): string {
  const {first, last} = splitArtistName(artist);
  // A name of one word, such as Rose, can be an ordinary word in a title.
  if (first === '') {
    return text;
  }
  const expression = getNamesExpression([artist, `${first} ${last}`]);
  return text
    .normalize('NFC')
    .replace(
      new RegExp(`(?<![a-z])(${expression})(?![a-z])`, 'gi'),
      ARTIST_PLACEHOLDER,
    );
}

/** Also removes the inventory number, which often holds the artist's initials. */
export function anonymizeWork(work: Work): Work {
  return {
    ...work,
    artist: '',
    inventoryNumber: null,
    title: replaceFullName(work.title, work.artist),
    medium: replaceFullName(work.medium, work.artist),
  };
}

/** Removes the artist's name where the user typed it instead of a token. */
export function anonymizeNamePattern(
  namePattern: string,
  artist: string,
): string {
  const expression = getNamesExpression(Object.values(splitArtistName(artist)));
  return mapLiteralText(namePattern, text =>
    text.normalize('NFC').replace(new RegExp(expression, 'gi'), ''),
  );
}
