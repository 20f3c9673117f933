import {getUniquenessKey, removeUnstorableCharacters} from '../normalizeText';

/** Trims tags, and removes blank ones and case-insensitive duplicates. The first spelling stays. */
export function normalizeTags(tags: string[]): string[] {
  const tagsByKey = new Map<string, string>();
  for (const tag of tags) {
    const key = getUniquenessKey(tag);
    if (key !== '' && !tagsByKey.has(key)) {
      tagsByKey.set(key, removeUnstorableCharacters(tag).trim());
    }
  }
  return [...tagsByKey.values()];
}

/** Splits typed or pasted text at commas and line breaks. */
export function splitAtTagSeparators(text: string): string[] {
  return text.split(/[,，、\n]/);
}

export function parseTags(text: string): string[] {
  return normalizeTags(splitAtTagSeparators(text));
}
