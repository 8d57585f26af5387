import { test as baseTest, expect } from '@playwright/test';

import { startFakeBackend, type FakeBackend } from './backend';
import { presetFakeState } from './fakes';
import type { FakeState } from '../../dev/fakes/fakeState';

interface Fixtures {
  backend: FakeBackend;
  /** Launches the dev entry point with empty storage, connected to `backend`. */
  openApp: (preset?: Partial<FakeState>, path?: string) => Promise<void>;
}

export const test = baseTest.extend<Fixtures>({
  baseURL: ({}, provide) => provide(process.env.APP_URL),

  page: async ({ page }, provide) => {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error));
    // A development server would reload the page whenever a source file changes.
    await page.routeWebSocket(/\/(hot|message)/, () => {});
    await provide(page);
    expect(uncaughtErrors, 'uncaught errors in the page').toEqual([]);
  },

  backend: async ({}, provide) => {
    await using backend = await startFakeBackend();
    await provide(backend);
  },

  openApp: ({ page, backend }, provide) =>
    provide(async (preset = {}, path = '/') => {
      await presetFakeState(page, { backendUrl: backend.url, ...preset });
      await page.goto(path);
    }),
});

export { expect };
