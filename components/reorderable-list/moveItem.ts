/** Returns a copy of `items` in which the item at `sourceIndex` is at `targetIndex`. */
export function moveItem<Item>(
  items: Item[],
  sourceIndex: number,
  targetIndex: number,
): Item[] {
  'worklet';
  const result = items.filter((_, index) => index !== sourceIndex);
  result.splice(targetIndex, 0, items[sourceIndex]);
  return result;
}
