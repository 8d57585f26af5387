export type Vector = readonly [x: number, y: number, z: number];

/** Reads the vector at `index` from packed x, y and z values. */
export function getVector(values: ArrayLike<number>, index: number): Vector {
  'worklet';
  return [values[index * 3], values[index * 3 + 1], values[index * 3 + 2]];
}

/** Returns `origin + direction * scale`. */
export function addScaled(origin: Vector, direction: Vector, scale: number): Vector {
  'worklet';
  return [
    origin[0] + direction[0] * scale,
    origin[1] + direction[1] * scale,
    origin[2] + direction[2] * scale,
  ];
}

export function computeCrossProduct(first: Vector, second: Vector): Vector {
  'worklet';
  return [
    first[1] * second[2] - first[2] * second[1],
    first[2] * second[0] - first[0] * second[2],
    first[0] * second[1] - first[1] * second[0],
  ];
}

export function computeLength(vector: Vector): number {
  'worklet';
  return Math.hypot(vector[0], vector[1], vector[2]);
}

/** The zero vector stays zero. */
export function normalizeVector(vector: Vector): Vector {
  'worklet';
  return addScaled([0, 0, 0], vector, 1 / (computeLength(vector) || 1));
}
