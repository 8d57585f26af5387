import { exportWebBuild } from './exportWebBuild';
import { serveDirectory } from '../../scripts/browser/serveDirectory';

/**
 * Playwright's global setup: serves a production-mode build of the dev entry point. Set `APP_URL`
 * to test a running server instead, such as that of `npm run dev`.
 */
export default async function serveApp(): Promise<(() => PromiseLike<void>) | undefined> {
  if (process.env.APP_URL) return undefined;
  process.env.DEV_BUILD_DIRECTORY = await exportWebBuild('dev');
  const server = await serveDirectory(process.env.DEV_BUILD_DIRECTORY);
  process.env.APP_URL = server.url;
  return () => server[Symbol.asyncDispose]();
}
