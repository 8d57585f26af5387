export function clampValue(value: number, minimum: number, maximum: number): number {
  'worklet';
  return Math.min(maximum, Math.max(minimum, value));
}

export function interpolateLinear(start: number, end: number, fraction: number): number {
  'worklet';
  return start + (end - start) * fraction;
}
