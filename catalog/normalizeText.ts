/** Characters that NFKD does not reduce to what a user types when searching. */
const SEARCH_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ħ: 'h',
  ı: 'i',
  ς: 'σ',
};

const REPLACED_CHARACTERS = new RegExp(
  `[${Object.keys(SEARCH_REPLACEMENTS).join('')}]`,
  'g',
);
const COMBINING_ACCENTS = /[\u0300-\u036f]/g;
/** Soft hyphens, zero-width spaces and direction marks arrive with pasted text. */
export const INVISIBLE_CHARACTERS =
  /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff\ufffc]/g;
/** It has no `u` flag, because Babel's translation of that also matches the character before a lone surrogate. */
const SURROGATE_PAIR_OR_UNSTORABLE =
  /([\ud800-\udbff][\udc00-\udfff])|[\0\ud800-\udfff]/g;
const LEADING_PUNCTUATION = /^["'«„([¿¡.\s]+/;
const SORTED_NUMBER_DIGITS = 10;

/** SQLite's bindings end a string at NUL, and UTF-8 cannot encode a lone surrogate. */
export function removeUnstorableCharacters(text: string): string {
  return text.replace(SURROGATE_PAIR_OR_UNSTORABLE, '$1');
}

/** Removes differences in case, white space, invisible characters, and the style of quotes and dashes. */
function foldText(text: string): string {
  return removeUnstorableCharacters(text)
    .replace(INVISIBLE_CHARACTERS, '')
    .toLowerCase()
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/[‐–—−]/g, '-')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Removes the differences that search ignores: those of `getUniquenessKey`, and accents. */
export function normalizeSearchText(text: string): string {
  return foldText(
    text.normalize('NFKD').replace(COMBINING_ACCENTS, ''),
  ).replace(REPLACED_CHARACTERS, character => SEARCH_REPLACEMENTS[character]);
}

export function getSearchWords(search: string): string[] {
  return normalizeSearchText(search).split(' ').filter(Boolean);
}

/** Returns whether `text` contains every word of `search`. */
export function matchesSearch(text: string, search: string): boolean {
  const normalizedText = normalizeSearchText(text);
  return getSearchWords(search).every(word => normalizedText.includes(word));
}

/** Two tags, names or inventory numbers are duplicates if their keys are equal. Accents count. */
export function getUniquenessKey(text: string): string {
  return foldText(text.normalize('NFKC'));
}

/** Returns a key whose code point order ignores case and accents, and puts "Study 2" before "Study 10". */
export function getSortKey(text: string): string {
  return normalizeSearchText(text)
    .replace(LEADING_PUNCTUATION, '')
    .replace(/\d+/g, digits => digits.padStart(SORTED_NUMBER_DIGITS, '0'));
}

export function sortByName<Item extends {name: string}>(items: Item[]): Item[] {
  return items
    .map(item => ({item, key: getSortKey(item.name)}))
    .sort((a, b) => Number(a.key > b.key) - Number(a.key < b.key))
    .map(({item}) => item);
}
