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

export function getMean(values: number[]): number {
  'worklet';
  let sum = 0;
  for (const value of values) {
    sum += value;
  }
  return sum / values.length;
}

export function getMedian(values: number[]): number {
  'worklet';
  return new Float64Array(values).sort()[values.length >> 1];
}

export function getRange(values: number[]): number {
  'worklet';
  return Math.max(...values) - Math.min(...values);
}

/** Maps 0 to 0, `halfValue` to 0.5 and large values to 1. */
export function saturateValue(value: number, halfValue: number): number {
  'worklet';
  return value / (value + halfValue);
}

/** The `count` items with the lowest cost, in no particular order. */
export function selectLowest<Item>(
  items: Item[],
  count: number,
  getCost: (item: Item) => number,
): Item[] {
  'worklet';
  const costs = items.map(getCost);
  // Hermes sorts a typed array several times faster than it sorts with a comparator.
  const maxCost = new Float64Array(costs).sort()[count - 1] ?? Infinity;
  const lowerItems = items.filter((_, index) => costs[index] < maxCost);
  const tiedItems = items.filter((_, index) => costs[index] === maxCost);
  return lowerItems.concat(tiedItems).slice(0, count);
}
