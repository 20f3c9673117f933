// Each parser returns null for blank text, and NaN for text that is not a number.

const DECIMAL = /^-?(\d+[.,]?\d*|[.,]\d+)$/;
const AMBIGUOUS_DECIMAL = /^[1-9]\d?,\d{3}$/;
const MIXED_FRACTION = /^(?:(\d+)[\s-]+)?(\d+)\s*[/⁄]\s*(\d+)$/;
const FRACTION_GLYPH = /[¼-¾⅐-⅞]|[⁰¹²³⁴-⁹]+/;

const ARABIC_DECIMAL_SEPARATOR = '\u066b';

const PRICE_DECIMALS = /[.,](\d{0,2})$/;
const GROUPED_INTEGER = /^(\d*|[1-9]\d{0,2}([.,'’ ])(\d{2,3}\2)*\d{3})$/;

/** A phone's number pad types the digits of its region. */
function normalizeDigits(text: string): string {
  return (
    text
      .normalize('NFKC')
      // Arabic and Persian digits both start at a multiple of 16.
      .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, digit =>
        String(digit.charCodeAt(0) % 16),
      )
      .replace(ARABIC_DECIMAL_SEPARATOR, '.')
      .trim()
  );
}

/** Parses `29.7`, `29,7`, `11 3/4`, `11-3/4` and `11¾`. */
export function parseLength(text: string): number | null {
  // NFKC expands ¾ to 3⁄4, which needs a space to stay apart from the whole number.
  const length = normalizeDigits(text.replace(FRACTION_GLYPH, ' $&'));
  if (length === '') {
    return null;
  }
  if (DECIMAL.test(length)) {
    // "1,200" is 1200 mm to one user and 1.2 cm to another.
    return AMBIGUOUS_DECIMAL.test(length)
      ? NaN
      : Number(length.replace(',', '.'));
  }
  const [, whole = '0', numerator, denominator] =
    MIXED_FRACTION.exec(length) ?? [];
  const fraction = Number(numerator) / Number(denominator);
  // "113/4" is "11 3/4" without its space far more often than it is 28.25.
  return fraction < 1 ? Number(whole) + fraction : NaN;
}

export function parseYear(text: string): number | null {
  const year = normalizeDigits(text);
  if (year === '') {
    return null;
  }
  return /^\d+$/.test(year) ? Number(year) : NaN;
}

/** Parses `1200`, `1,200.50`, `1.200,50` and `1 200`. A separator before three digits groups thousands. */
export function parsePrice(text: string): number | null {
  const price = normalizeDigits(text);
  if (price === '') {
    return null;
  }
  const [integerPart, decimals = ''] = price.split(PRICE_DECIMALS);
  return GROUPED_INTEGER.test(integerPart)
    ? Number(`${integerPart.replace(/\D/g, '')}.${decimals}`)
    : NaN;
}
