import { describe, expect, test, vi } from 'vitest';

import type { Capture } from '@/domain/capture';
import type { CaptureType } from '@/domain/captureSettings';
import { DEFAULT_EFFECT_SETTINGS } from '@/domain/effects';
import { getErrorCode } from '@/domain/errors';
import { changeCaptureSettings } from '@/features/camera/cameraThunks';
import { selectPendingReviewId } from '@/features/camera/session/cameraSlice';
import { captureEdited } from '@/features/captures/captureEditsSlice';
import {
  addAnimatedPhoto,
  addImportedPhoto,
  clearGallery,
  deleteCapture,
} from '@/features/captures/captureThunks';
import { exportRequested, selectExportJob } from '@/features/exportQueue/exportQueueSlice';
import { prefsChanged } from '@/features/prefs/prefsSlice';
import { selectToast } from '@/features/toast/toastSlice';
import { strings } from '@/ui/strings';

import { createFaultyStorage, FAULT_KINDS, type FaultKind } from './support/createFaultyStorage';
import { setUpFaultTests } from './support/setUpFaultTests';
import { expectConsistentStorage } from './support/storageInvariants';
import { addTestCapture } from '../support/addTestCapture';
import { launchTestCamera } from '../support/launchTestCamera';
import { listStoredCaptures } from '../support/listStoredCaptures';

const SETTLE_DURATION_MS = 2000;

setUpFaultTests();

/** Starts with a photo and a clip, each with a thumbnail and an outdated export. */
async function launchWithCaptures() {
  const storage = createFaultyStorage();
  const app = await launchTestCamera({}, storage.services);
  app.store.dispatch(prefsChanged({ saveOriginal: true }));
  const photo = await addTestCapture(app);
  const clip = await addTestCapture(app, { type: 'video', durationMs: 100 });
  for (const { id } of [photo, clip]) {
    await app.services.files.writeFile('temporary/outdated', Uint8Array.of(1));
    await app.captureRepository.attachExport(id, 'temporary/outdated', 'outdated');
  }
  await vi.advanceTimersByTimeAsync(SETTLE_DURATION_MS);
  return { ...app, storage, photo, clip };
}

type App = Awaited<ReturnType<typeof launchWithCaptures>>;

/** What the user has seen of an operation. */
interface Observation {
  /** The capture that Review opened. */
  reviewedId?: string | null;
  isFailureShown: boolean;
}

interface Operation {
  /** Resolves to the function that observes the operation once it has settled or crashed. */
  start(app: App): Promise<() => Observation>;
  isComplete(app: App, captures: Capture[]): boolean;
  listDeletedIds?(app: App): string[];
}

const getToastMessage = ({ store }: App) => selectToast(store.getState())?.message;
const hasNewCapture = (_app: App, captures: Capture[]) => captures.length === 3;
const observeToast = (app: App, failureMessage: string) => () => ({
  isFailureShown: getToastMessage(app) === failureMessage,
});

function defineCapture(mode: CaptureType, pressDurationMs: number): Operation {
  return {
    async start(app) {
      app.store.dispatch(changeCaptureSettings({ mode }));
      await vi.advanceTimersByTimeAsync(0);
      await app.holdShutter(pressDurationMs);
      return () => ({
        reviewedId: selectPendingReviewId(app.store.getState()),
        isFailureShown: getToastMessage(app) !== undefined,
      });
    },
    isComplete: hasNewCapture,
  };
}

/** The screen that calls `addCapture` opens Review if it resolves, and shows a rejection. */
function defineAddition(addCapture: (app: App) => Promise<string>): Operation {
  return {
    async start(app) {
      const observation: Observation = { isFailureShown: false };
      addCapture(app).then(
        (id) => (observation.reviewedId = id),
        () => (observation.isFailureShown = true),
      );
      return () => observation;
    },
    isComplete: hasNewCapture,
  };
}

function defineExport(captureName: 'photo' | 'clip', outputFileCount: number): Operation {
  return {
    async start({ store, [captureName]: { id } }) {
      store.dispatch(exportRequested({ captureId: id, target: 'library' }));
      return () => ({ isFailureShown: selectExportJob(store.getState(), id)?.status === 'failed' });
    },
    isComplete: ({ services }) =>
      services.outputFiles.filter(({ bytes }) => bytes?.length).length === outputFileCount,
  };
}

const OPERATIONS: Record<string, Operation> = {
  'photo capture': defineCapture('photo', 0),
  'clip capture': defineCapture('video', 1500),
  'still capture in video mode': defineCapture('video', 400),
  import: defineAddition(async ({ store, services, photo }) => {
    const uri = await services.files.getFileUri(photo.sourceUri);
    return store.dispatch(addImportedPhoto({ uri, fileName: 'picked.jpg', release() {} }));
  }),
  animate: defineAddition(({ store, photo }) => store.dispatch(addAnimatedPhoto(photo))),
  edit: {
    async start(app) {
      const edits = { editedEffect: { ...DEFAULT_EFFECT_SETTINGS, lookId: 'pearl' } };
      app.store.dispatch(captureEdited({ captureId: app.photo.id, edits }));
      return observeToast(app, strings.captures.editNotSaved);
    },
    isComplete: (_app, captures) => captures.some(({ editedEffect }) => editedEffect !== null),
  },
  'photo export': defineExport('photo', 2),
  'clip export': defineExport('clip', 1),
  delete: {
    async start(app) {
      void app.store.dispatch(deleteCapture(app.photo.id));
      return observeToast(app, strings.captures.notDeleted);
    },
    isComplete: (_app, captures) => captures.length === 1,
    listDeletedIds: ({ photo }) => [photo.id],
  },
  'Clear gallery': {
    async start(app) {
      void app.store.dispatch(clearGallery());
      return observeToast(app, strings.settings.clearGalleryFailed);
    },
    isComplete: (_app, captures) => captures.length === 0,
    listDeletedIds: ({ photo, clip }) => [photo.id, clip.id],
  },
};

/** Crashes each launch one write later than the one before, until a launch completes. */
async function crashDuringRecovery({ storage, relaunchStore }: App) {
  let isLaunched = false;
  for (let writeIndex = 1; !isLaunched; writeIndex++) {
    storage.scheduleFault('crash', writeIndex);
    void relaunchStore(storage.services).finally(() => (isLaunched = true));
    await vi.advanceTimersByTimeAsync(0);
  }
}

async function expectRecovery(app: App, operation: Operation, observation: Observation) {
  const relaunchedApp = await app.relaunchStore();
  await vi.advanceTimersByTimeAsync(0);
  const captures = await listStoredCaptures(relaunchedApp);
  const deletedIds = operation.listDeletedIds?.(app) ?? [];
  const expectedIds = [app.photo.id, app.clip.id, observation.reviewedId].filter(
    (id) => id && !deletedIds.includes(id),
  );
  expect(captures.map(({ id }) => id)).toEqual(expect.arrayContaining(expectedIds));
  expect(captures.filter(({ thumbUri }) => thumbUri === null)).toEqual([]);
  expectConsistentStorage(relaunchedApp, captures);
  const rows = app.services.database.sqlite.prepare('SELECT id FROM captures').all();
  expect(rows).toHaveLength(captures.length);
}

/** Resolves to whether `operation` has a write at `writeIndex`. */
async function checkFault(app: App, operation: Operation, kind: FaultKind, writeIndex: number) {
  app.storage.scheduleFault(kind, writeIndex);
  const observeOperation = await operation.start(app);
  await vi.advanceTimersByTimeAsync(SETTLE_DURATION_MS);
  const observation = observeOperation();
  const faultedWrite = app.storage.listWrites().at(writeIndex);

  try {
    const isComplete = operation.isComplete(app, await listStoredCaptures(app));
    if (faultedWrite === undefined) expect(isComplete && !observation.isFailureShown).toBe(true);
    else if (kind === 'crash') await crashDuringRecovery(app);
    else expect(isComplete || observation.isFailureShown).toBe(true);
    await expectRecovery(app, operation, observation);
  } catch (cause) {
    throw new Error(`Fault at writeIndex (${writeIndex}): ${faultedWrite}`, { cause });
  }
  return faultedWrite !== undefined;
}

describe.each(Object.entries(OPERATIONS))('%s', (_name, operation) => {
  test.each(FAULT_KINDS)('recovers from a %s at every write', async (kind) => {
    let writeIndex = 0;
    while (await checkFault(await launchWithCaptures(), operation, kind, writeIndex)) writeIndex++;
    expect(writeIndex).toBeGreaterThanOrEqual(5);
  });
});

describe('on a full disk', () => {
  test('a failed database write has the code storage-full', async () => {
    const { storage, captureRepository, photo } = await launchWithCaptures();
    storage.scheduleFault('full disk', 0);
    const update = captureRepository.updateCapture(photo.id, { speed: 2 });
    expect(await update.catch(getErrorCode)).toBe('storage-full');
  });

  test('the app launches and lists its captures', async () => {
    const { storage, relaunchStore } = await launchWithCaptures();
    storage.scheduleFault('full disk', 0);
    expect(await listStoredCaptures(await relaunchStore(storage.services))).toHaveLength(2);
  });

  test('Clear gallery deletes row by row when one statement does not fit the journal', async () => {
    const app = await launchWithCaptures();
    app.storage.scheduleFault('single failure', 0);
    await app.store.dispatch(clearGallery());
    expect(await listStoredCaptures(app)).toEqual([]);
    expectConsistentStorage(app, []);
  });
});
