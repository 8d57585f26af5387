// A fixture is never edited: installed apps hold the same data. Add one for each release that
// changes the schema or a stored JSON value.
import { globSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import sharp from 'sharp';
import { describe, expect, test, vi } from 'vitest';

import { getCaptureEffect, type Capture } from '@/domain/capture';
import { computeCroppedSize } from '@/domain/geometry';
import type { TrackingSnapshot } from '@/domain/trackingSnapshot';
import { createRenderRequest, createSessionOptions } from '@/export/captureRendering';
import { selectCaptureSettings } from '@/features/camera/captureSettingsSlice';
import { selectTier } from '@/features/entitlement/entitlementSlice';
import { exportRequested } from '@/features/exportQueue/exportQueueSlice';
import { selectPrefs } from '@/features/prefs/prefsSlice';
import { createRenderEngine } from '@/rendering/engine/createRenderEngine';

import { setUpFaultTests } from './support/setUpFaultTests';
import { expectConsistentStorage } from './support/storageInvariants';
import { createTestServices } from '../support/createTestServices';
import { launchTestStore } from '../support/launchTestStore';
import { listStoredCaptures } from '../support/listStoredCaptures';
import { loadCpuSkia } from '../support/loadCpuSkia';
import { createCpuHost } from '../support/rendering/createCpuHost';
import { measureDifference, type TestPicture } from '../support/rendering/testPictures';

vi.mock('@/rendering/graphics/drawProgram', async (importOriginal) =>
  (await import('../support/rendering/limitPassSizes')).limitPassSizes(importOriginal),
);

const FIXTURE_DIRECTORY = join(import.meta.dirname, '../fixtures/app/1.0.0');

const { commands } = createRenderEngine(createCpuHost(await loadCpuSkia()), 0);

setUpFaultTests();

const readFixtureFile = (path: string) => readFileSync(join(FIXTURE_DIRECTORY, path));

/** Launches offline, so that the stored entitlement decides the tier. */
async function launchOnFixture() {
  const services = createTestServices();
  services.network.setOnline(false);
  services.database.sqlite.exec(readFixtureFile('database.sql').toString());
  for (const path of globSync('captures/*/*', { cwd: FIXTURE_DIRECTORY })) {
    await services.files.writeFile(path, readFixtureFile(path));
  }
  const app = await launchTestStore(services);
  await vi.advanceTimersByTimeAsync(0);
  return app;
}

/** Leaves out the look, which is slow without a GPU. */
async function renderPhoto(photo: Capture, trackingSnapshot: TrackingSnapshot) {
  const { sourceSize, sourceUri, cropRect } = photo;
  const payload = await sharp(readFixtureFile(sourceUri)).ensureAlpha().raw().toBuffer();
  const request = createRenderRequest(
    { ...photo, editedEffect: { ...getCaptureEffect(photo), intensity: 0 } },
    { tier: 'pro', isBackgroundOnlyEnabled: true },
    { frame: { ...sourceSize, payload }, cropRect, sourceTimeMs: 0 },
  );
  commands.openStream(1, createSessionOptions({ ...photo, trackingSnapshot }));
  commands.setFrame(1, request.frame, request.framing);
  const outputSize = computeCroppedSize(sourceSize, cropRect);
  const picture = commands.renderVideoFrame(1, request, outputSize) as TestPicture;
  commands.closeStream(1);
  return picture;
}

describe('the data of release 1.0.0', () => {
  test('migrates to the schema of a new install', async () => {
    const schemaSql = `
      SELECT entry.name AS entryName, field.name, field.type, field."notnull"
      FROM sqlite_schema AS entry LEFT JOIN pragma_table_info(entry.name) AS field ORDER BY 1, 2`;
    const [migratedSchema, newSchema] = [await launchOnFixture(), await launchTestStore()].map(
      ({ services }) => services.database.sqlite.prepare(schemaSql).all(),
    );
    expect(migratedSchema).toEqual(newSchema);
  });

  test('keeps its prefs, entitlement and queued events', async () => {
    const { store, eventQueue } = await launchOnFixture();
    const state = store.getState();
    expect(selectPrefs(state)).toMatchObject({ analyticsEnabled: true, onboardingDone: true });
    expect(selectCaptureSettings(state)).toMatchObject({ lookId: 'chrome', mode: 'video' });
    expect(selectTier(state)).toBe('pro');
    const events = await eventQueue.listOldestEvents(100);
    expect(events).toHaveLength(8);
    expect(events.at(-1)).toMatchObject({ name: 'purchase', properties: { product: 'lifetime' } });
  });

  test('lists and exports every capture with its edits', async () => {
    const app = await launchOnFixture();
    const captures = await listStoredCaptures(app);
    expect(captures.map((capture) => ({ ...capture, ...getCaptureEffect(capture) }))).toMatchObject(
      [
        { type: 'video', sourceType: 'video', hasAudio: true, trimEndMs: 1100, speed: 2 },
        { type: 'photo', lookId: 'pearl', settings: { lookId: 'rainbow-sheen' } },
        { type: 'video', sourceType: 'photo', durationMs: 4000 },
        { type: 'photo', glowId: 'sparkles', exportState: 'done' },
      ],
    );
    expectConsistentStorage(app, captures);

    for (const { id } of captures) {
      app.store.dispatch(exportRequested({ captureId: id, target: 'library' }));
    }
    await vi.advanceTimersByTimeAsync(1000);
    expect(app.services.outputFiles).toHaveLength(captures.length);
  });

  test('renders the stored particles of a photo', async () => {
    const photo = (await listStoredCaptures(await launchOnFixture())).at(-1)!;
    const snapshot = photo.trackingSnapshot!;
    const emptyField = { ...snapshot.particleField!, particles: [] };
    const difference = measureDifference(
      await renderPhoto(photo, snapshot),
      await renderPhoto(photo, { ...snapshot, particleField: emptyField }),
    );
    expect(difference).toBeGreaterThan(0.1);
  });
});
