import type { StepResult } from './runSelfTest';

/** Lists the failed steps first. */
export function formatReport(deviceDescription: string, results: StepResult[]): string {
  const failedResults = results.filter((result) => !result.hasPassed);
  const passedResults = results.filter((result) => result.hasPassed);
  return [
    `${failedResults.length} of ${results.length} steps failed`,
    deviceDescription,
    '',
    ...failedResults.map(({ name, detail }) => `FAIL ${name}: ${detail}`),
    ...passedResults.map(({ name, detail }) => `PASS ${name}: ${detail}`),
  ].join('\n');
}
