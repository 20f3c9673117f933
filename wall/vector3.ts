import type {Vector3} from '../imaging/geometry/matrix3';

export function addVectors(a: Vector3, b: Vector3): Vector3 {
  return [a[0] + b[0], a[1] + b[1], a[2] + b[2]];
}

export function scaleVector([x, y, z]: Vector3, factor: number): Vector3 {
  return [x * factor, y * factor, z * factor];
}

export function subtractVectors(a: Vector3, b: Vector3): Vector3 {
  return addVectors(a, scaleVector(b, -1));
}
