import type {Work} from '../../catalog/types';
import {convertToAscii, mapLiteralText} from './namePattern';
import {splitArtistName} from './splitArtistName';

const ARTIST_PLACEHOLDER = 'the artist';

function replaceIgnoringCase(
  text: string,
  searchTerms: string[],
  replacement: string,
): string {
  const escapedTerms = searchTerms
    .filter(Boolean)
    .map(term => term.replace(/[.*+?^${}()|[\]\\]/g, '\\$&'));
  return escapedTerms.length > 0
    ? text.replace(new RegExp(escapedTerms.join('|'), 'gi'), replacement)
    : text;
}

/** Also removes the inventory number, which often holds the artist's initials. */
export function anonymizeWork(work: Work): Work {
  // A name of one word, such as Rose, can be an ordinary word in a title.
  const fullNames = /\s/.test(work.artist) ? [work.artist] : [];
  return {
    ...work,
    artist: '',
    inventoryNumber: null,
    title: replaceIgnoringCase(work.title, fullNames, ARTIST_PLACEHOLDER),
  };
}

/** Removes the artist's name where the user typed it instead of a token. */
export function anonymizeNamePattern(
  namePattern: string,
  artist: string,
): string {
  const names = Object.values(splitArtistName(artist));
  const spellings = [...names, ...names.map(convertToAscii)];
  return mapLiteralText(namePattern, text =>
    replaceIgnoringCase(text, spellings, ''),
  );
}
