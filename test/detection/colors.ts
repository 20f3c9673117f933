import type {Random} from './random';

/** Red, green and blue, 0–255. */
export type Color = [number, number, number];

/** Colors a plane whose origin is the center of the work and whose unit is the work's long edge. */
export type Texture = (x: number, y: number) => Color;

export function scaleColor(color: Color, factor: number): Color {
  return [color[0] * factor, color[1] * factor, color[2] * factor];
}

/** `fraction` is clamped to 0–1. */
export function mixColors(from: Color, to: Color, fraction: number): Color {
  const weight = Math.min(1, Math.max(0, fraction));
  return [
    from[0] + (to[0] - from[0]) * weight,
    from[1] + (to[1] - from[1]) * weight,
    from[2] + (to[2] - from[2]) * weight,
  ];
}

/** `maxTint` is the largest relative difference of a channel from gray. */
export function createColor(
  random: Random,
  minLevel: number,
  maxLevel: number,
  maxTint: number,
): Color {
  const level = random.getNumber(minLevel, maxLevel);
  const warmth = random.getNumber(-maxTint / 2, maxTint);
  const greenness = random.getNumber(-maxTint, maxTint) / 2;
  return [level * (1 + warmth), level * (1 + greenness), level * (1 - warmth)];
}

export function createPaperColor(random: Random): Color {
  return createColor(random, 215, 240, 0.03);
}

export function createPaintColor(random: Random): Color {
  return createColor(random, 30, 190, 0.7);
}
