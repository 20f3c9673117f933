/** Element `index` of the result is the sum of the first `index` values. */
export function createPrefixSums(values: number[]): Float32Array {
  'worklet';
  const count = values.length;
  const sums = new Float32Array(count + 1);
  for (let index = 0, sum = 0; index < count; index++) {
    sum += values[index];
    sums[index + 1] = sum;
  }
  return sums;
}

/** Mean of the values from `start` to `end` (exclusive). Values outside the array count as 0. */
export function getRangeMean(
  prefixSums: Float32Array,
  start: number,
  end: number,
): number {
  'worklet';
  const startSum =
    prefixSums[start] ?? (start < 0 ? 0 : prefixSums[prefixSums.length - 1]);
  const endSum =
    prefixSums[end] ?? (end < 0 ? 0 : prefixSums[prefixSums.length - 1]);
  return (endSum - startSum) / (end - start);
}
