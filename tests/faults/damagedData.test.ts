import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { DatabaseSync } from 'node:sqlite';

import { describe, expect, test, vi } from 'vitest';

import { DEFAULT_CAPTURE_SETTINGS } from '@/domain/captureSettings';
import { getErrorCode } from '@/domain/errors';
import { selectCaptureSettings } from '@/features/camera/captureSettingsSlice';
import { deleteCapture } from '@/features/captures/captureThunks';
import { describeEffect } from '@/features/captures/describeCapture';
import { selectTier } from '@/features/entitlement/entitlementSlice';
import { exportRequested, selectExportJob } from '@/features/exportQueue/exportQueueSlice';
import { prefsChanged, selectPrefs } from '@/features/prefs/prefsSlice';
import { strings } from '@/ui/strings';

import { setUpFaultTests } from './support/setUpFaultTests';
import { expectConsistentStorage } from './support/storageInvariants';
import { createTemporaryDirectory } from '../../scripts/directories';
import { addTestCapture } from '../support/addTestCapture';
import { createTestEvent } from '../support/backend/createTestEvent';
import { createMemoryDatabaseService } from '../support/createMemoryDatabaseService';
import { launchTestStore, type TestApp } from '../support/launchTestStore';
import { listStoredCaptures } from '../support/listStoredCaptures';

const TRUNCATED_JSON = '{"lookId":"pea';
const DAMAGED_VALUES = [TRUNCATED_JSON, 'null', '7'];

setUpFaultTests();

async function saveCapture({ store }: TestApp, captureId: string) {
  store.dispatch(exportRequested({ captureId, target: 'library' }));
  await vi.advanceTimersByTimeAsync(0);
}

/** Stores the captures `damaged` and `intact`, calls `damageStorage`, and relaunches. */
async function relaunchWithDamage(damageStorage: (app: TestApp) => unknown) {
  const app = await launchTestStore();
  app.store.dispatch(prefsChanged({ analyticsEnabled: false }));
  for (const id of ['damaged', 'intact']) await addTestCapture(app, { id });
  await vi.advanceTimersByTimeAsync(0);
  await damageStorage(app);
  const relaunchedApp = await app.relaunchStore();
  await vi.advanceTimersByTimeAsync(0);
  return relaunchedApp;
}

/** Overwrites `column` in the first row of `table`. */
function overwriteValue({ services }: TestApp, table: string, column: string, value: string) {
  services.database.sqlite.prepare(`UPDATE ${table} SET ${column} = ? WHERE rowid = 1`).run(value);
}

async function expectIsolatedDamage(app: TestApp) {
  const summaries = await app.captureRepository.listCaptures(10);
  expect(summaries.map(describeEffect)).toHaveLength(2);
  await saveCapture(app, 'intact');
  expect(await app.store.dispatch(deleteCapture('damaged'))).toBe(true);
  const captures = await listStoredCaptures(app);
  expect(captures).toMatchObject([{ id: 'intact', exportState: 'done' }]);
  expectConsistentStorage(app, captures);
}

describe('a damaged capture', () => {
  describe.each(DAMAGED_VALUES)('with the value %s', (value) => {
    test.each([
      'settings',
      'edited_effect',
      'edited_tilt',
      'crop_rect',
      'tilt_samples',
      'zoom_samples',
      'tracking_snapshot',
    ])('in %s still exports', async (column) => {
      const app = await relaunchWithDamage((app) => overwriteValue(app, 'captures', column, value));
      await saveCapture(app, 'damaged');
      expect(app.services.outputFiles).toHaveLength(1);
      await expectIsolatedDamage(app);
    });
  });

  test.each<[string, (app: TestApp) => unknown]>([
    ['invalid source_size', (app) => overwriteValue(app, 'captures', 'source_size', '{')],
    ['a missing source', (app) => app.services.files.deletePath('captures/damaged/source.jpg')],
    [
      'an empty source',
      (app) => app.services.files.writeFile('captures/damaged/source.jpg', new Uint8Array()),
    ],
  ])('with %s fails only its own export', async (_description, damageStorage) => {
    const app = await relaunchWithDamage(damageStorage);
    await saveCapture(app, 'damaged');
    expect(selectExportJob(app.store.getState(), 'damaged')?.status).toBe('failed');
    await expectIsolatedDamage(app);
  });

  test('with an unknown lookId keeps it, and is listed as unknown', async () => {
    const settings = { ...DEFAULT_CAPTURE_SETTINGS, lookId: 'removed-look' };
    const app = await relaunchWithDamage((app) =>
      overwriteValue(app, 'captures', 'settings', JSON.stringify(settings)),
    );
    const capture = (await app.captureRepository.getCapture('damaged'))!;
    expect(capture.settings).toEqual(settings);
    expect(describeEffect(capture)).toBe(strings.captures.unknownLook);
    await expectIsolatedDamage(app);
  });
});

describe('damaged prefs', () => {
  test.each<[string, object]>([
    ...DAMAGED_VALUES.map((value): [string, object] => [value, {}]),
    ['{"lookId":"removed-look","glowId":"removed-glow","intensity":0}', { intensity: 0 }],
    ['{"lookId":"pearl","aspectRatio":"2:1","studioLight":{"power":9}}', { lookId: 'pearl' }],
  ])('capture_settings %s gives the defaults with %j', async (value, expectedSettings) => {
    const { store } = await relaunchWithDamage((app) =>
      overwriteValue(app, 'app_prefs', 'capture_settings', value),
    );
    expect(selectCaptureSettings(store.getState())).toEqual({
      ...DEFAULT_CAPTURE_SETTINGS,
      ...expectedSettings,
    });
    expect(selectPrefs(store.getState()).analyticsEnabled).toBe(false);
  });

  test.each([
    [true, 'pro'],
    [false, 'free'],
  ])('an invalid entitlement with isOnline %s gives tier %s', async (isOnline, expectedTier) => {
    const { store } = await relaunchWithDamage((app) => {
      app.services.purchases.addOwnedPurchase('lifetime');
      if (!isOnline) app.services.network.setOnline(false);
      overwriteValue(app, 'app_prefs', 'entitlement', TRUNCATED_JSON);
    });
    expect(selectTier(store.getState())).toBe(expectedTier);
  });
});

test('a damaged queued event does not block the later ones', async () => {
  const events = [createTestEvent(), createTestEvent()];
  const app = await launchTestStore();
  for (const event of events) await app.eventQueue.addEvent(event);
  overwriteValue(app, 'queued_events', 'event', TRUNCATED_JSON);
  expect(await app.eventQueue.listOldestEvents(10)).toEqual(events.slice(1));
});

test.each([
  ['header', 0],
  ['table pages', 4096],
])('a database with overwritten %s fails the launch and changes no file', async (_part, offset) => {
  using directory = createTemporaryDirectory();
  const databasePath = join(directory.path, 'app.db');
  const app = await launchTestStore();
  await addTestCapture(app);
  await app.services.files.writeFile('temporary/recording.mp4', Uint8Array.of(1));
  await vi.advanceTimersByTimeAsync(0);
  app.services.database.sqlite.prepare('VACUUM INTO ?').run(databasePath);
  const databaseBytes = (await readFile(databasePath)).fill(0xff, offset);
  await writeFile(databasePath, databaseBytes);
  const expectedContents = new Map(app.services.files.contents);

  using sqlite = new DatabaseSync(databasePath);
  const launch = app.relaunchStore({ database: createMemoryDatabaseService(sqlite) });
  expect(await launch.catch(getErrorCode)).toBe('database-unavailable');
  expect(app.services.files.contents).toEqual(expectedContents);
  expect(databaseBytes.equals(await readFile(databasePath))).toBe(true);
});
