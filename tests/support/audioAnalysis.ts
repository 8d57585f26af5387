/** Returns the frequency of a pure mono tone from the span of its rising zero crossings. */
export function measureFrequencyHz(samples: Float32Array, sampleRate: number): number {
  const crossings = [...samples.keys()].filter(
    (index) => samples[index - 1] < 0 && samples[index] >= 0,
  );
  return ((crossings.length - 1) * sampleRate) / (crossings.at(-1)! - crossings[0]);
}

/** Returns the times at which `values` exceeds `threshold` after at least 100 ms below it. */
export function findOnsetsMs(
  values: Iterable<number>,
  valuesPerSecond: number,
  threshold: number,
): number[] {
  const timesMs = [...values].flatMap((value, index) =>
    Math.abs(value) > threshold ? [(index * 1000) / valuesPerSecond] : [],
  );
  return timesMs.filter((timeMs, index) => index === 0 || timeMs - timesMs[index - 1] > 100);
}
