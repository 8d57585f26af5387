// Runs Expo on the dev entry point, with the server beside it. Arguments go to `expo start`.
import { spawn } from 'node:child_process';

import { getErrorMessage } from '@/domain/errors';

import { createDevDatabaseIfMissing, getDevDatabaseUrl } from './server/databases';
import { SERVER_ARGUMENTS } from './server/serverProcess';

const EXPO_ARGUMENTS = ['--env-file=config/expo.env', 'node_modules/expo/bin/cli', 'start', 'dev'];

const serverPort = process.env.PORT || '8787';

/** Expo gets the terminal, which its key commands need. This process exits when Expo does. */
function startExpo() {
  const backendUrl = process.env.BACKEND_URL || `http://127.0.0.1:${serverPort}`;
  const expo = spawn(process.execPath, [...EXPO_ARGUMENTS, ...process.argv.slice(2)], {
    env: { ...process.env, BACKEND_URL: backendUrl },
    stdio: 'inherit',
  });
  expo.on('exit', (exitCode) => process.exit(exitCode ?? 1));
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));
}

/** The app works without the server, so a failure here is reported and Expo keeps running. */
async function startServer() {
  await createDevDatabaseIfMissing().catch((error: unknown) =>
    console.error(`CREATE DATABASE failed: ${getErrorMessage(error)}`),
  );
  const server = spawn(process.execPath, SERVER_ARGUMENTS, {
    env: { ...process.env, DATABASE_URL: getDevDatabaseUrl(), PORT: serverPort },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  server.on('exit', (exitCode) => {
    if (exitCode)
      console.error(`The server exited with code ${exitCode}. The app runs without it.`);
  });
  process.on('exit', () => server.kill());
}

startExpo();
void startServer();
