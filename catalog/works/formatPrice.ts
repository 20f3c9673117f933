import type {WorkFields} from '../types';

/** Returns `$2,400` or `€19.50`, or an empty string for a work without a price. */
export function formatPrice({
  price,
  currency,
}: Pick<WorkFields, 'price' | 'currency'>): string {
  if (price === null) {
    return '';
  }
  return new Intl.NumberFormat('en-US', {
    style: 'currency',
    currency,
    minimumFractionDigits: Number.isInteger(price) ? 0 : undefined,
  }).format(price);
}
