import type {IntlShape} from 'react-intl';

/** Uses decimal units, as the phone's own storage settings do. */
export function formatByteCount(
  {formatNumber}: IntlShape,
  byteCount: number,
): string {
  const [value, unit] =
    byteCount >= 1e9 ? [byteCount / 1e9, 'GB'] : [byteCount / 1e6, 'MB'];
  return `${formatNumber(value, {maximumFractionDigits: value < 100 ? 1 : 0})} ${unit}`;
}
