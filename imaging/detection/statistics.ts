export function clampValue(
  value: number,
  minimum: number,
  maximum: number,
): number {
  'worklet';
  if (value < minimum) {
    return minimum;
  }
  return value > maximum ? maximum : value;
}

export function getSum(values: number[]): number {
  'worklet';
  return values.reduce((sum, value) => sum + value, 0);
}

export function getMean(values: number[]): number {
  'worklet';
  return getSum(values) / values.length;
}

export function getMedian(values: number[]): number {
  'worklet';
  return new Float32Array(values).sort()[values.length >> 1];
}
