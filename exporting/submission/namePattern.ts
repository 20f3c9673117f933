import slugify from 'slugify';
import type {WorkFields} from '../../catalog/types';
import {sanitizeFileName} from '../fileNames';
import {splitArtistName} from './splitArtistName';

export const NAME_TOKENS = [
  'number',
  'last',
  'first',
  'title',
  'year',
  'medium',
] as const;
export type NameToken = (typeof NAME_TOKENS)[number];

const TOKEN_PATTERN = new RegExp(
  `\\{\\s*(${NAME_TOKENS.join('|')})\\s*\\}`,
  'gi',
);
const TYPED_EXTENSION = /\.jpe?g\s*$/i;
const TRAILING_SEPARATORS = /[\s_.,-]+$/;
const LEADING_SEPARATORS = /^[\s_.,-]+/;

interface NameOptions {
  namePattern: string;
  isAsciiOnly: boolean;
}

export function hasUnknownToken(namePattern: string): boolean {
  return /[{}]/.test(namePattern.replace(TOKEN_PATTERN, ''));
}

/** Applies `mapText` to the text between the tokens. */
export function mapLiteralText(
  namePattern: string,
  mapText: (text: string) => string,
): string {
  return namePattern
    .split(TOKEN_PATTERN)
    .map((part, index) => (index % 2 === 0 ? mapText(part) : `{${part}}`))
    .join('');
}

/** Transliterates Latin, Greek and Cyrillic letters, and drops other characters. */
export function convertToAscii(text: string): string {
  return slugify(text, {replacement: ' ', remove: /[^ -~]/g, trim: false});
}

/** Drops the separator that an empty part would leave doubled or at either end. */
function joinParts(parts: string[]): string {
  return parts
    .reduce((name, part) => {
      const hasSeparator = name === '' || TRAILING_SEPARATORS.test(name);
      return (
        name + (hasSeparator ? part.replace(LEADING_SEPARATORS, '') : part)
      );
    }, '')
    .replace(TRAILING_SEPARATORS, '');
}

/** Returns a safe base name. It is `number` if the pattern yields nothing for this work. */
export function applyNamePattern(
  work: WorkFields,
  number: string,
  {namePattern, isAsciiOnly}: NameOptions,
): string {
  const {first, last} = splitArtistName(work.artist);
  const values: Record<string, string> = {
    number,
    last: last.replace(/\s/g, ''),
    first,
    title: work.title,
    year: String(work.year ?? ''),
    medium: work.medium,
  } satisfies Record<NameToken, string>;
  // Splitting leaves literal text at even indices and token names at odd ones.
  const parts = namePattern
    .replace(TYPED_EXTENSION, '')
    .split(TOKEN_PATTERN)
    .map((part, index) =>
      index % 2 === 0 ? part : values[part.toLowerCase()],
    );
  return sanitizeFileName(
    joinParts(isAsciiOnly ? parts.map(convertToAscii) : parts) || number,
  );
}
