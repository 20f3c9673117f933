export type Vector3 = [number, number, number];

/** Three rows. */
export type Matrix3 = [Vector3, Vector3, Vector3];

export function getDotProduct(a: Vector3, b: Vector3): number {
  'worklet';
  return a[0] * b[0] + a[1] * b[1] + a[2] * b[2];
}

export function getCrossProduct(a: Vector3, b: Vector3): Vector3 {
  'worklet';
  return [
    a[1] * b[2] - a[2] * b[1],
    a[2] * b[0] - a[0] * b[2],
    a[0] * b[1] - a[1] * b[0],
  ];
}

export function createDiagonalMatrix(a: number, b: number, c: number): Matrix3 {
  'worklet';
  return [
    [a, 0, 0],
    [0, b, 0],
    [0, 0, c],
  ];
}

export function createTranslationMatrix(x: number, y: number): Matrix3 {
  'worklet';
  return [
    [1, 0, x],
    [0, 1, y],
    [0, 0, 1],
  ];
}

export function transposeMatrix([a, b, c]: Matrix3): Matrix3 {
  'worklet';
  return [
    [a[0], b[0], c[0]],
    [a[1], b[1], c[1]],
    [a[2], b[2], c[2]],
  ];
}

export function transformVector(matrix: Matrix3, vector: Vector3): Vector3 {
  'worklet';
  return [
    getDotProduct(matrix[0], vector),
    getDotProduct(matrix[1], vector),
    getDotProduct(matrix[2], vector),
  ];
}

/** The product applies the last matrix first. */
export function multiplyMatrices(...matrices: Matrix3[]): Matrix3 {
  'worklet';
  return matrices.reduce((left, right) => {
    const columns = transposeMatrix(right);
    return [
      transformVector(columns, left[0]),
      transformVector(columns, left[1]),
      transformVector(columns, left[2]),
    ];
  });
}

/** The inverse of a singular matrix has non-finite elements. */
export function invertMatrix([a, b, c]: Matrix3): Matrix3 {
  'worklet';
  const cofactors: Matrix3 = [
    getCrossProduct(b, c),
    getCrossProduct(c, a),
    getCrossProduct(a, b),
  ];
  const scale = 1 / getDotProduct(a, cofactors[0]);
  return multiplyMatrices(
    createDiagonalMatrix(scale, scale, scale),
    transposeMatrix(cofactors),
  );
}
