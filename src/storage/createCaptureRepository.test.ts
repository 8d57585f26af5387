import { describe, expect, test } from 'vitest';

import { createCaptureRepository } from './createCaptureRepository';
import { openDatabase } from './openDatabase';
import { addTestCapture } from '../../tests/support/addTestCapture';
import { createTestServices, type TestServices } from '../../tests/support/createTestServices';

async function createFixture(overrides?: Partial<TestServices>) {
  const services = createTestServices(overrides);
  const captureRepository = createCaptureRepository(
    await openDatabase(services.database),
    services.files,
  );
  return { services, captureRepository, listPaths: () => [...services.files.contents.keys()] };
}

describe('CaptureRepository', () => {
  test('returns a stored capture unchanged', async () => {
    const fixture = await createFixture();
    const capture = await addTestCapture(fixture, {
      type: 'video',
      durationMs: 5000,
      tiltSamples: [{ timeMs: 0, pitchDegrees: 1.5, rollDegrees: -2 }],
    });
    expect(capture).toMatchObject({ trimStartMs: 0, trimEndMs: 5000, speed: 1 });
    expect(await fixture.captureRepository.getCapture(capture.id)).toEqual(capture);
    expect(await fixture.captureRepository.getCapture("' OR 1 = 1 --")).toBeNull();
    expect(fixture.listPaths()).toEqual([capture.sourceUri]);
  });

  test('pages newest first without skipping captures that share createdAt', async () => {
    const fixture = await createFixture();
    for (const [id, year] of Object.entries({ a: 2021, b: 2022, c: 2022, d: 2023 })) {
      await addTestCapture(fixture, { id, createdAt: `${year}-01-01T00:00:00.000Z` });
    }
    const firstPage = await fixture.captureRepository.listCaptures(2);
    const secondPage = await fixture.captureRepository.listCaptures(5, firstPage.at(-1));
    expect([...firstPage, ...secondPage].map(({ id }) => id)).toEqual(['d', 'c', 'b', 'a']);
  });

  test('keeps only the latest export file', async () => {
    const fixture = await createFixture();
    const { id, sourceUri } = await addTestCapture(fixture);
    for (const exportKey of ['first', 'second']) {
      await fixture.services.files.writeFile(`temporary/${exportKey}.jpg`, Uint8Array.of(2));
      await fixture.captureRepository.attachExport(id, `temporary/${exportKey}.jpg`, exportKey);
    }
    const capture = await fixture.captureRepository.getCapture(id);
    expect(capture).toMatchObject({ lastExportKey: 'second', exportState: 'done' });
    expect(fixture.listPaths()).toEqual([sourceUri, capture?.lastExportUri]);
  });

  test('discards a thumbnail that arrives while its capture is being deleted', async () => {
    const fixture = await createFixture();
    const { id } = await addTestCapture(fixture);
    await fixture.services.files.writeFile('temporary/late.jpg', Uint8Array.of(2));
    const deletion = fixture.captureRepository.deleteCapture(id);
    expect(await fixture.captureRepository.attachThumbnail(id, 'temporary/late.jpg')).toBeNull();
    await deletion;
    expect(fixture.listPaths()).toEqual([]);
  });

  test('marks an interrupted export as failed and deletes its partial file', async () => {
    const fixture = await createFixture();
    const { id, sourceUri } = await addTestCapture(fixture);
    await fixture.captureRepository.updateCapture(id, { exportState: 'exporting' });
    await fixture.services.files.writeFile('temporary/partial.mp4', Uint8Array.of(2));
    await fixture.captureRepository.recoverInterruptedChanges();
    expect(await fixture.captureRepository.getCapture(id)).toMatchObject({ exportState: 'failed' });
    expect(fixture.listPaths()).toEqual([sourceUri]);
  });

  test('keeps source files that an empty database has no row for', async () => {
    const fixture = await createFixture();
    const { sourceUri } = await addTestCapture(fixture);
    const emptyFixture = await createFixture({ files: fixture.services.files });
    await emptyFixture.captureRepository.recoverInterruptedChanges();
    expect(fixture.listPaths()).toEqual([sourceUri]);
  });
});
