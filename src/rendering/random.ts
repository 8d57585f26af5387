'worklet';

/** Combines two integers into a well-mixed unsigned 32-bit integer (MurmurHash3's finaliser). */
export function hashIntegers(seed: number, index: number): number {
  let hash = Math.imul(seed, 0x9e3779b1) ^ Math.imul(index + 1, 0x7feb352d);
  hash = Math.imul(hash ^ (hash >>> 16), 0x85ebca6b);
  hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35);
  return (hash ^ (hash >>> 16)) >>> 0;
}

/** Returns element `index` of the sequence for `seed`, uniform in [0, 1). */
export function getRandomValue(seed: number, index: number): number {
  return hashIntegers(seed, index) / 0x100000000;
}
