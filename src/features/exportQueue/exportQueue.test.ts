import { setImmediate as flushPromises } from 'node:timers/promises';

import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';

import { DEFAULT_EFFECT_SETTINGS } from '@/domain/effects';
import { AppError } from '@/domain/errors';
import type { CaptureEdits } from '@/features/captures/captureEditsSlice';
import { gatesChanged } from '@/features/gates/gatesSlice';
import { prefsChanged } from '@/features/prefs/prefsSlice';
import { strings } from '@/ui/strings';

import { STORIES_TIMEOUT_MS } from './deliverExport';
import {
  exportCancelled,
  exportDetached,
  exportRequested,
  selectExportProgressPercent,
} from './exportQueueSlice';
import { decodeFakeImage } from '../../../dev/fakes/createFakeRenderService';
import { addTestCapture } from '../../../tests/support/addTestCapture';
import type { DeliveredFile } from '../../../tests/support/createTestServices';
import { setUpExport } from '../../../tests/support/setUpExport';

const CLIP = { type: 'video', durationMs: 2000 } as const;
const LONG_CLIP = { type: 'video', durationMs: 15_000 } as const;
const BOKEH_EDIT: CaptureEdits = { editedEffect: { ...DEFAULT_EFFECT_SETTINGS, glowId: 'bokeh' } };

const parseRendering = (file: DeliveredFile) => decodeFakeImage(file.bytes);

beforeEach(() => void vi.spyOn(console, 'warn').mockImplementation(() => {}));
afterEach(() => void vi.useRealTimers());

describe('export queue', () => {
  test('saves one watermarked file for two simultaneous requests', async () => {
    const app = await setUpExport({ createdAt: '2027-01-07T22:15:30.123Z' });
    await Promise.all([app.requestExport(), app.requestExport()]);

    expect(app.outputFiles).toMatchObject([
      { target: 'library', fileName: 'holographic-20270107-221530.jpg', mimeType: 'image/jpeg' },
    ]);
    expect(parseRendering(app.outputFiles[0]).hasWatermark).toBe(true);
    expect(app.attempts).toEqual([{ type: 'photo', locked: false, result: 'success' }]);
    expect([await app.getExportState(), app.getJob()]).toEqual(['done', undefined]);
  });

  test('reuses lastExportUri until an edit, a tier change or the loss of the file', async () => {
    const app = await setUpExport();
    const exportAndCountPaths = async () => {
      await app.requestExport();
      return new Set(app.outputFiles.map(({ path }) => path)).size;
    };
    expect([await exportAndCountPaths(), await exportAndCountPaths()]).toEqual([1, 1]);
    await app.editCapture(BOKEH_EDIT);
    expect(await exportAndCountPaths()).toBe(2);
    await app.setTier('pro');
    expect(await exportAndCountPaths()).toBe(3);
    await app.services.files.deletePath(app.outputFiles.at(-1)!.path);
    expect(await exportAndCountPaths()).toBe(4);

    const expected = { hasWatermark: false, effect: { glowId: 'bokeh' } };
    expect(parseRendering(app.outputFiles.at(-1)!)).toMatchObject(expected);
    expect(app.listExportPaths()).toHaveLength(1);
  });

  test('adds the unprocessed photo with saveOriginal, only for the library', async () => {
    const app = await setUpExport();
    await app.dispatch(prefsChanged({ saveOriginal: true }));
    await app.requestExport('library');
    await app.requestExport('share');

    expect(app.outputFiles.map(parseRendering)).toMatchObject([
      { hasWatermark: true, effect: { intensity: 70 } },
      { hasWatermark: false, effect: { intensity: 0 } },
      { hasWatermark: true, effect: { intensity: 70 } },
    ]);
    expect(app.listExportPaths()).toEqual([app.outputFiles[0].path]);
  });

  test('runs one job at a time with a wake lock, and starts the next after a cancellation', async () => {
    const app = await setUpExport(CLIP);
    const photo = await addTestCapture(app);
    const resumeEncoder = app.suspendEncoder();
    await app.requestExport();
    await app.dispatch(exportRequested({ captureId: photo.id, target: 'library' }));

    expect([app.getJob()?.status, app.getJob(photo.id)?.status]).toEqual(['rendering', 'queued']);
    expect(selectExportProgressPercent(app.store.getState())).toBe(50);
    expect([await app.getExportState(), app.wakeLocks.count]).toEqual(['exporting', 1]);

    await app.dispatch(exportCancelled(app.captureId));
    await resumeEncoder();

    expect(app.attempts.map(({ result }) => result)).toEqual(['cancelled', 'success']);
    expect(app.outputFiles).toMatchObject([{ mimeType: 'image/jpeg' }]);
    expect(app.listExportPaths()).toEqual([app.outputFiles[0].path]);
    expect([await app.getExportState(), app.wakeLocks.count]).toEqual(['none', 0]);
  });

  test('records a failure with its cause, and succeeds on a retry', async () => {
    const app = await setUpExport(CLIP);
    vi.spyOn(app.services.files, 'moveFile').mockRejectedValueOnce(
      new AppError('storage-full', ''),
    );
    await app.requestExport('share');

    expect(app.getJob()).toMatchObject({
      status: 'failed',
      errorCode: 'storage-full',
      target: 'share',
    });
    expect([await app.getExportState(), app.listExportPaths()]).toEqual(['failed', []]);

    await app.requestExport('share');
    expect(app.attempts.map(({ result }) => result)).toEqual(['failed', 'success']);
  });

  test.each([
    ['library', 'success'],
    ['share', 'cancelled'],
  ] as const)('ends a detached %s job with result %s', async (target, result) => {
    const app = await setUpExport(CLIP);
    const resumeEncoder = app.suspendEncoder();
    await app.requestExport(target);
    await app.dispatch(exportDetached(app.captureId));
    await resumeEncoder();

    expect(app.attempts).toMatchObject([{ result }]);
    expect(app.outputFiles).toHaveLength(result === 'success' ? 1 : 0);
  });

  test('reports an incomplete detached job in a toast', async () => {
    const app = await setUpExport(CLIP);
    app.services.photoLibrary.saveFile = async () => 'denied';
    await Promise.all([app.requestExport(), app.dispatch(exportDetached(app.captureId))]);

    expect([app.getJob(), app.getToast()]).toEqual([undefined, strings.exporting.notCompleted]);
  });

  test.each(['deleteCapture', 'deleteAllCaptures'] as const)(
    'cancels the running job on %s',
    async (method) => {
      const app = await setUpExport(CLIP);
      const resumeEncoder = app.suspendEncoder();
      await app.requestExport();
      await app.captureRepository[method](app.captureId);
      await flushPromises();
      expect(app.getJob()?.status).toBe('cancelling');
      await resumeEncoder();

      expect([app.getJob(), app.outputFiles]).toEqual([undefined, []]);
      expect(app.services.files.contents.size).toBe(0);
    },
  );
});

describe('export lock', () => {
  test.each(['library', 'share', 'stories'] as const)(
    'blocks %s, and continues it on Pro',
    async (target) => {
      const app = await setUpExport(CLIP);
      await app.editCapture(BOKEH_EDIT);
      await app.requestExport(target);

      expect(app.attempts).toEqual([{ type: 'video', locked: true, result: 'blocked' }]);
      expect([app.outputFiles, app.listExportPaths()]).toEqual([[], []]);

      await app.setTier('pro');
      expect(app.outputFiles).toMatchObject([{ target: expect.stringContaining(target) }]);
    },
  );

  test('does not continue a blocked job that was cancelled while it was planned', async () => {
    const app = await setUpExport(LONG_CLIP);
    await Promise.all([app.requestExport(), app.dispatch(exportCancelled(app.captureId))]);
    await app.setTier('pro');

    expect([app.getJob(), app.outputFiles]).toEqual([undefined, []]);
  });

  test('does not continue a blocked job after Review has closed', async () => {
    const app = await setUpExport(LONG_CLIP);
    await app.requestExport();
    await app.dispatch(exportDetached(app.captureId));
    await app.setTier('pro');

    expect([app.attempts.length, app.outputFiles]).toEqual([1, []]);
  });

  test('delivers nothing if Pro expires while a locked effect renders', async () => {
    const app = await setUpExport(CLIP);
    await app.editCapture(BOKEH_EDIT);
    await app.setTier('pro');
    const resumeEncoder = app.suspendEncoder();
    await app.requestExport();
    await app.setTier('free');
    await resumeEncoder();

    expect([app.getJob()?.status, app.outputFiles]).toEqual(['locked', []]);
  });

  test('exports the whole frame while the background-only gate is off', async () => {
    const app = await setUpExport(CLIP);
    await app.editCapture({ editedEffect: { ...DEFAULT_EFFECT_SETTINGS, backgroundOnly: true } });
    await app.dispatch(gatesChanged({ paywallVariant: 'a', isBackgroundOnlyEnabled: false }));
    await app.requestExport();

    const [{ frames }] = app.services.media.writtenVideos;
    expect(frames[0].frame.payload).toMatchObject({ effect: { backgroundOnly: false } });
    expect(app.outputFiles).toHaveLength(1);
  });
});

describe('export delivery', () => {
  test('keeps the export when library access is denied', async () => {
    const app = await setUpExport(CLIP);
    vi.spyOn(app.services.photoLibrary, 'saveFile').mockResolvedValueOnce('denied');
    await app.requestExport();
    expect(app.getJob()?.status).toBe('denied');

    await app.requestExport();
    expect([app.outputFiles.length, app.services.media.writtenVideos.length]).toEqual([1, 1]);
  });

  test('saves the file where no share sheet exists', async () => {
    const app = await setUpExport();
    app.services.share.shareFile = async () => 'unavailable';
    await app.requestExport('share');

    expect(app.outputFiles).toMatchObject([{ target: 'library' }]);
    expect(app.getToast()).toBe(strings.exporting.savedInstead);
  });

  test.each(['not-installed', 'not-configured'] as const)(
    'opens the share sheet if Stories is %s',
    async (availability) => {
      const app = await setUpExport(CLIP);
      app.services.share.getStoriesAvailability = async () => availability;
      await app.requestExport('stories');

      expect(app.outputFiles).toMatchObject([{ target: 'share-sheet' }]);
      expect(app.getToast()).toBe(strings.exporting.storiesFallbacks[availability]);
    },
  );

  test.each([
    ['active', ['share-sheet'], strings.exporting.storiesFallbacks.failed],
    ['background', [], undefined],
  ] as const)(
    'times out a pending Stories call in app state %s with outputs %j',
    async (appState, targets, expectedToast) => {
      const app = await setUpExport(CLIP);
      vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
      app.services.share.shareToStories = () => new Promise(() => {});
      await app.requestExport('stories');
      app.services.appState.setAppState(appState);
      await vi.advanceTimersByTimeAsync(STORIES_TIMEOUT_MS);

      expect(app.outputFiles.map(({ target }) => target)).toEqual(targets);
      expect([app.getJob(), app.getToast()]).toEqual([undefined, expectedToast]);
    },
  );

  test('blocks a 30 s output for Stories before rendering, and accepts 20 s', async () => {
    const app = await setUpExport(LONG_CLIP);
    await app.setTier('pro');
    await app.editCapture({ speed: 0.5 });
    await app.requestExport('stories');
    expect([app.getJob()?.status, app.listExportPaths()]).toEqual(['too-long', []]);

    await app.editCapture({ trimEndMs: 10_000 });
    await app.requestExport('stories');
    expect(app.outputFiles).toMatchObject([{ target: 'stories' }]);
  });
});
