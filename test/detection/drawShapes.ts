import {
  createLine,
  getSignedDistance,
} from '../../imaging/detection/lineGeometry';
import type {Point, Quad, RgbaImage, Size} from '../../imaging/types';
import {mixColors, type Color} from './colors';

/** A convex, clockwise polygon in pixel coordinates, where integers are pixel centers. */
export interface Shape {
  corners: Point[];
  color: Color;
}

export const WALL: Color = [215, 212, 205];
export const WALL_IN_SHADOW: Color = [118, 117, 113];
export const PAPER: Color = [245, 243, 238];
export const RED_PAINT: Color = [170, 40, 10];
export const BLACK_PAINT: Color = [12, 12, 12];

export function createRectangle(
  left: number,
  top: number,
  right: number,
  bottom: number,
): Quad {
  return [
    {x: left, y: top},
    {x: right, y: top},
    {x: right, y: bottom},
    {x: left, y: bottom},
  ];
}

/** Draws antialiased shapes in order over `background`. */
export function drawShapes(
  {width, height}: Size,
  background: Color,
  shapes: Shape[],
): RgbaImage {
  const data = new Uint8ClampedArray(4 * width * height).fill(255);
  const outlines = shapes.map(({corners}) =>
    corners.map((corner, index) =>
      createLine(corner, corners[(index + 1) % corners.length]),
    ),
  );
  for (let index = 0; index < width * height; index++) {
    const point = {x: index % width, y: Math.floor(index / width)};
    const color = outlines.reduce((below, sides, shapeIndex) => {
      const depth = sides.reduce(
        (minimum, side) => Math.min(minimum, getSignedDistance(side, point)),
        1,
      );
      return mixColors(below, shapes[shapeIndex].color, depth + 0.5);
    }, background);
    data.set(color, 4 * index);
  }
  return {data, width, height};
}
