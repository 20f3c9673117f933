import type {Size} from '../types';

/** Reduces `size` proportionally to whole pixels. It never enlarges. */
export function fitLongEdge(size: Size, maxLongEdgePx: number): Size {
  'worklet';
  const scale = Math.min(1, maxLongEdgePx / Math.max(size.width, size.height));
  return {
    width: Math.max(1, Math.round(size.width * scale)),
    height: Math.max(1, Math.round(size.height * scale)),
  };
}
