function normalizeInPlace(vectors: Float32Array): void {
  'worklet';
  for (let index = 0; index < vectors.length; index += 3) {
    const length = Math.hypot(vectors[index], vectors[index + 1], vectors[index + 2]) || 1;
    vectors[index] /= length;
    vectors[index + 1] /= length;
    vectors[index + 2] /= length;
  }
}

/**
 * Sums one vector for each triangle at its corners, and normalises the sums. `computeComponent`
 * receives an axis and the offsets of the corners in packed x, y and z values.
 */
function accumulateAtVertices(
  valueCount: number,
  triangleIndices: readonly number[],
  computeComponent: (axis: number, first: number, second: number, third: number) => number,
): Float32Array<ArrayBuffer> {
  'worklet';
  const sums = new Float32Array(valueCount);
  for (let index = 0; index < triangleIndices.length; index += 3) {
    const first = triangleIndices[index] * 3;
    const second = triangleIndices[index + 1] * 3;
    const third = triangleIndices[index + 2] * 3;
    for (let axis = 0; axis < 3; axis++) {
      const component = computeComponent(axis, first, second, third);
      sums[first + axis] += component;
      sums[second + axis] += component;
      sums[third + axis] += component;
    }
  }
  normalizeInPlace(sums);
  return sums;
}

/**
 * Returns a unit normal for each of `points`, weighted by triangle area and averaged with its
 * neighbours. A triangle that is anticlockwise on screen faces the viewer.
 */
export function computeVertexNormals(
  points: Float32Array,
  triangleIndices: readonly number[],
): Float32Array<ArrayBuffer> {
  'worklet';
  const normals = accumulateAtVertices(
    points.length,
    triangleIndices,
    (axis, first, second, third) => {
      const u = (axis + 1) % 3;
      const v = (axis + 2) % 3;
      return (
        (points[third + u] - points[first + u]) * (points[second + v] - points[first + v]) -
        (points[third + v] - points[first + v]) * (points[second + u] - points[first + u])
      );
    },
  );
  return accumulateAtVertices(
    points.length,
    triangleIndices,
    (axis, first, second, third) =>
      normals[first + axis] + normals[second + axis] + normals[third + axis],
  );
}
