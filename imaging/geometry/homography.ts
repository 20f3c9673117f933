import type {Point, Quad} from '../types';
import {type Matrix3, transformVector} from './matrix3';

/**
 * Returns the projective map from the unit square to `quad`, in the closed form of
 * Heckbert, "Fundamentals of Texture Mapping and Image Warping" (1989).
 */
export function getHomography([p0, p1, p2, p3]: Quad): Matrix3 {
  'worklet';
  const right = {x: p1.x - p2.x, y: p1.y - p2.y};
  const bottom = {x: p3.x - p2.x, y: p3.y - p2.y};
  // Zero for a parallelogram, whose map is affine.
  const skew = {x: p0.x - p1.x + p2.x - p3.x, y: p0.y - p1.y + p2.y - p3.y};
  const determinant = right.x * bottom.y - bottom.x * right.y;
  const g = (skew.x * bottom.y - bottom.x * skew.y) / determinant;
  const h = (right.x * skew.y - skew.x * right.y) / determinant;
  return [
    [p1.x - p0.x + g * p1.x, p3.x - p0.x + h * p3.x, p0.x],
    [p1.y - p0.y + g * p1.y, p3.y - p0.y + h * p3.y, p0.y],
    [g, h, 1],
  ];
}

export function projectPoint(homography: Matrix3, point: Point): Point {
  'worklet';
  const [x, y, w] = transformVector(homography, [point.x, point.y, 1]);
  return {x: x / w, y: y / w};
}
