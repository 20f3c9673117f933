/** Hermes on iOS ignores the `signDisplay` option of `Intl.NumberFormat`. */
export function formatSign(value: number): string {
  if (value === 0) {
    return '';
  }
  return value > 0 ? '+' : '−';
}
