const GOLDEN_ANGLE_RADIANS = Math.PI * (3 - Math.sqrt(5));

/**
 * Repeats an SkSL statement for `count` points that fill the unit disc evenly. `createStatement`
 * receives each point as a `float2` literal, so the shader computes no offsets.
 */
export function unrollDiscSamples(
  count: number,
  createStatement: (point: string) => string,
): string {
  return Array.from({ length: count }, (_, index) => {
    // Opposite pairs keep the mean at the centre.
    const pairIndex = index >> 1;
    const radius = Math.sqrt((2 * pairIndex + 1) / count);
    const angle = (pairIndex * GOLDEN_ANGLE_RADIANS) / 2 + index * Math.PI;
    const [x, y] = [Math.cos(angle), Math.sin(angle)].map((value) => (value * radius).toFixed(4));
    return createStatement(`float2(${x}, ${y})`);
  }).join('\n');
}
