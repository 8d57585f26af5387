import type { Page } from '@playwright/test';

/** Changes the app's database directly. The app reads the change after a reload. */
export function executeSql(page: Page, sql: string): Promise<void> {
  return page.evaluate(
    async (script) => (await devServices.database.openConnection()).executeScript(script),
    sql,
  );
}
