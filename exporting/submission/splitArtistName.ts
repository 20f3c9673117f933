/** A family name starts at the first of these, as in "Vincent van Gogh". */
const PARTICLE =
  /^(al|bin|da|de|del|della|der|di|dos|du|el|la|le|ten|ter|van|von)$/i;
const GENERATION_SUFFIX = /,?\s+(jr|sr|ii|iii|iv)\.?$/i;

/** Accepts "First Middle Last" and "Last, First". A single word is the last name. */
export function splitArtistName(artist: string): {first: string; last: string} {
  const name = artist.trim().replace(GENERATION_SUFFIX, '');
  if (name.includes(',')) {
    const [last, first] = name.split(/\s*,\s*/);
    return {first: first.split(/\s+/)[0], last};
  }
  const [first, ...otherWords] = name.split(/\s+/);
  if (otherWords.length === 0) {
    return {first: '', last: first};
  }
  const particleIndex = otherWords.findIndex(word => PARTICLE.test(word));
  const lastIndex =
    particleIndex === -1 ? otherWords.length - 1 : particleIndex;
  return {first, last: otherWords.slice(lastIndex).join(' ')};
}
