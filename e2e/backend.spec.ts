import { expect, test } from './support/fixtures';
import { enterCamera, getButton, selectOption, takePhoto } from './support/steps';
import { createTemporaryDatabase } from '../scripts/server/databases';
import { startServerProcess } from '../scripts/server/serverProcess';

test('the real server applies its gates and stores all six events in PostgreSQL', async ({
  page,
  openApp,
}) => {
  await using database = await createTemporaryDatabase();
  await using server = await startServerProcess(database.url);
  await database.queryRows(
    `UPDATE gates
     SET paywall_variants = array_fill('b'::text, ARRAY[100]), background_only_enabled = false`,
  );

  await openApp({ backendUrl: server.url });
  await enterCamera(page);
  await expect(page.getByRole('switch', { name: 'Background only' })).toBeHidden();
  await page.getByTestId('look-strip').hover();
  await page.mouse.wheel(400, 0);
  await selectOption(page, 'Chrome');
  await takePhoto(page);
  await getButton(page, 'Save').click();
  await expect
    .poll(() => database.queryRows("SELECT id FROM events WHERE name = 'export'"))
    .toHaveLength(1);
  await getButton(page, 'Back').click();
  await getButton(page, 'Pro').click();
  await expect(page.getByRole('radio', { name: /^Lifetime/ })).toBeChecked();
  await page.getByRole('button', { name: /^Buy/ }).click();

  await expect
    .poll(() => database.queryRows('SELECT name, properties FROM events ORDER BY occurred_at'))
    .toEqual([
      { name: 'app_open', properties: {} },
      { name: 'look_selected', properties: { lookId: 'chrome' } },
      { name: 'capture', properties: { type: 'photo', durationMs: null } },
      { name: 'export', properties: { type: 'photo', locked: false, result: 'success' } },
      { name: 'paywall_view', properties: {} },
      { name: 'purchase', properties: { product: 'lifetime' } },
    ]);
  expect(
    await database.queryRows('SELECT DISTINCT install_id, paywall_variant FROM events'),
  ).toEqual([{ install_id: expect.any(String), paywall_variant: 'b' }]);
});
