const SAMPLE_COUNT = 2 ** 16;
let normalSamples: Float32Array | undefined;

/** Box-Muller transform. */
function sampleStandardNormal(): number {
  return Math.sqrt(-2 * Math.log(1 - Math.random())) * Math.cos(2 * Math.PI * Math.random());
}

/** Adds independent Gaussian noise to the colour channels of RGBA `pixels`. */
export function addSensorNoise(pixels: Uint8ClampedArray, standardDeviation: number): void {
  const samples = (normalSamples ??= Float32Array.from(
    { length: SAMPLE_COUNT },
    sampleStandardNormal,
  ));
  // A linear congruential generator indexes the table: `Math.random` per channel is too slow.
  let generatorState = (Math.random() * 2 ** 32) | 0;
  for (let index = 0; index < pixels.length; index++) {
    if (index % 4 === 3) continue;
    generatorState = (Math.imul(generatorState, 1664525) + 1013904223) | 0;
    pixels[index] += samples[generatorState >>> 16] * standardDeviation;
  }
}
