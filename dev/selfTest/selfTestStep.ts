export interface SelfTestStep {
  name: string;
  /** Resolves to a short description of what was measured. Rejects if the step fails. */
  run(): Promise<string>;
}

/** Returns a description of the value. Throws unless it is within `tolerance` of `expected`. */
export function checkNear(
  name: string,
  actual: number,
  expected: number,
  tolerance: number,
): string {
  const roundedValue = Number(actual.toFixed(3));
  if (Math.abs(actual - expected) <= tolerance) return `${name} ${roundedValue}`;
  throw new Error(`${name} (${roundedValue}) must be within ${tolerance} of ${expected}`);
}
