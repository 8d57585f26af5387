import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

import { ROOT_DIRECTORY } from '../directories';

/** The arguments that `npm run server` passes to Node. */
export const SERVER_ARGUMENTS = [
  '--disable-warning=MODULE_TYPELESS_PACKAGE_JSON',
  join(ROOT_DIRECTORY, 'server/src/main.ts'),
];

export interface ServerProcess extends AsyncDisposable {
  url: string;
  getLog(): string;
  /** Resolves to the exit code, or to null if `signal` terminated the process. */
  stopProcess(signal: NodeJS.Signals): Promise<number | null>;
}

/** Starts the production server on a free loopback port. `variables` are added to its environment. */
export async function startServerProcess(
  databaseUrl: string,
  variables: Record<string, string> = {},
): Promise<ServerProcess> {
  const fixedVariables = {
    DATABASE_URL: databaseUrl,
    HOST: '127.0.0.1',
    PORT: '0',
    LOG_LEVEL: 'info',
  };
  const child = spawn(process.execPath, SERVER_ARGUMENTS, {
    env: { ...process.env, ...fixedVariables, ...variables },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exitCode = once(child, 'close').then(() => child.exitCode);
  let log = '';
  child.stdout.setEncoding('utf8').on('data', (text: string) => (log += text));

  let url: string | undefined;
  while (!url) {
    await Promise.race([once(child.stdout, 'data'), exitCode]);
    if (child.stdout.closed)
      throw new Error(`The server exited with code ${await exitCode}\n${log}`);
    url = /listening at ([^"]+)"/.exec(log)?.[1];
  }

  function stopProcess(signal: NodeJS.Signals) {
    child.kill(signal);
    return exitCode;
  }

  return {
    url,
    getLog: () => log,
    stopProcess,
    [Symbol.asyncDispose]: async () => void (await stopProcess('SIGTERM')),
  };
}
