import { spawnSync } from 'node:child_process';

import { getErrorMessage } from '@/domain/errors';

import { ROOT_DIRECTORY } from '../directories';

const COMMAND_TIMEOUT_MS = 15 * 60_000;

/** Returns standard output. A failure throws with the command's whole output. */
export function runCommand(
  command: string,
  commandArguments: string[],
  cwd = ROOT_DIRECTORY,
): string {
  const { error, status, stdout, stderr } = spawnSync(command, commandArguments, {
    cwd,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
    timeout: COMMAND_TIMEOUT_MS,
    maxBuffer: Infinity,
  });
  if (error && 'code' in error && error.code === 'ENOENT') {
    throw new Error(`${command} is not on PATH`);
  }
  if (status !== 0) {
    const cause = error?.message ?? `exit status ${status}`;
    throw new Error(
      `${[command, ...commandArguments].join(' ')} failed: ${cause}\n${stdout}${stderr}`,
    );
  }
  return stdout;
}

/** Prints the summary that `check` returns, or its error and sets exit status 1. */
export async function reportCheck(
  name: string,
  check: () => string | Promise<string>,
): Promise<void> {
  try {
    console.log(`PASS ${name}: ${await check()}`);
  } catch (error) {
    console.error(`FAIL ${name}: ${getErrorMessage(error)}`);
    process.exitCode = 1;
  }
}
