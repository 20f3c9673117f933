/** File systems allow 255 bytes. The rest is for a suffix, an extension and Unicode decomposition. */
const MAX_BASE_NAME_BYTES = 120;
const DEFAULT_BASE_NAME = 'Untitled';

/** Reserved on Windows, or read as URI syntax by apps that receive a shared file. */
const RESERVED_CHARACTERS = /[<>:"/\\|?*%#]/g;
/** Control characters, unpaired surrogates and marks that reverse the text direction. */
const INVISIBLE_CHARACTERS = /[\p{Cc}\p{Cs}\p{Bidi_Control}]/gu;
const WINDOWS_DEVICE_NAME = /^(con|prn|aux|nul|com\d|lpt\d)(?=\.|$)/i;

function truncateToBytes(text: string, maxBytes: number): string {
  const encoder = new TextEncoder();
  let result = '';
  let byteCount = 0;
  for (const character of text) {
    byteCount += encoder.encode(character).length;
    if (byteCount > maxBytes) {
      break;
    }
    result += character;
  }
  return result;
}

/** Turns a user's text into a base name, without extension, that iOS, Android, macOS and Windows accept. */
export function sanitizeFileName(text: string): string {
  const cleanedText = text
    .normalize('NFC')
    .replace(RESERVED_CHARACTERS, ' ')
    .replace(INVISIBLE_CHARACTERS, ' ')
    .replace(/\s+/g, ' ')
    .replace(/^[. ]+/, '');
  const baseName = truncateToBytes(cleanedText, MAX_BASE_NAME_BYTES)
    .replace(/[. ]+$/, '')
    .replace(WINDOWS_DEVICE_NAME, '$1_');
  return baseName || DEFAULT_BASE_NAME;
}

/** Appends `-2`, `-3` and so on to each base name that repeats an earlier one, ignoring case. */
export function deduplicateFileNames(baseNames: string[]): string[] {
  const usedKeys = new Set<string>();
  const lastSuffixes = new Map<string, number>();
  return baseNames.map(baseName => {
    const key = baseName.toUpperCase();
    let suffix = lastSuffixes.get(key) ?? 1;
    let uniqueName = baseName;
    while (usedKeys.has(uniqueName.toUpperCase())) {
      suffix += 1;
      uniqueName = `${baseName}-${suffix}`;
    }
    lastSuffixes.set(key, suffix);
    usedKeys.add(uniqueName.toUpperCase());
    return uniqueName;
  });
}
