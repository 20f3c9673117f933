/** Crockford's base 32, which omits the letters that resemble digits. */
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

/** At 5 bits per character, a key holds 150 bits. */
export const RECOVERY_KEY_LENGTH = 30;

/** `randomBytes` has `RECOVERY_KEY_LENGTH` elements. */
export function encodeRecoveryKey(randomBytes: Uint8Array): string {
  return formatRecoveryKey(
    Array.from(randomBytes, byte => ALPHABET[byte % ALPHABET.length]).join(''),
  );
}

/** Returns hyphenated groups of five characters. */
export function formatRecoveryKey(text: string): string {
  return normalizeRecoveryKey(text).replace(/.{5}(?!$)/g, '$&-');
}

/** Ignores case, spaces and dashes, and reads O as 0 and I or L as 1. */
export function normalizeRecoveryKey(text: string): string {
  return text
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[\s\u200b\u2010-\u2015\u2212-]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
}

export function isRecoveryKey(text: string): boolean {
  const characters = [...normalizeRecoveryKey(text)];
  return (
    characters.length === RECOVERY_KEY_LENGTH &&
    characters.every(character => ALPHABET.includes(character))
  );
}
