import { setImmediate as flushPromises } from 'node:timers/promises';

import { addListener, type UnknownAction } from '@reduxjs/toolkit';
import { vi } from 'vitest';

import { resolveEntitlement, type OwnedPurchase, type Tier } from '@/domain/entitlement';
import { captureEdited, type CaptureEdits } from '@/features/captures/captureEditsSlice';
import { entitlementChanged } from '@/features/entitlement/entitlementSlice';
import {
  exportAttemptEnded,
  exportRequested,
  selectExportJob,
  type ExportAttempt,
  type ExportTarget,
} from '@/features/exportQueue/exportQueueSlice';
import { selectToast } from '@/features/toast/toastSlice';
import type { NewCapture } from '@/storage/initializeCapture';

import { addTestCapture } from './addTestCapture';
import { launchTestStore } from './launchTestStore';

const LIFETIME: OwnedPurchase = { productId: 'lifetime', expiresAt: null, willRenew: false };

/** Launches the store with one capture, and adds shorthands for exporting it. */
export async function setUpExport(fields?: Partial<NewCapture>) {
  const wakeLocks = { count: 0 };
  const acquireWakeLock = () => {
    wakeLocks.count++;
    return () => wakeLocks.count--;
  };
  const app = await launchTestStore({ keepAwake: { acquireWakeLock } });
  const { store, services } = app;
  const { id: captureId } = await addTestCapture(app, fields);
  const attempts: ExportAttempt[] = [];
  async function dispatchAndFlush(action: UnknownAction) {
    store.dispatch(action);
    await flushPromises();
  }
  await dispatchAndFlush(
    addListener({
      actionCreator: exportAttemptEnded,
      effect: ({ payload }) => void attempts.push(payload),
    }),
  );

  return {
    ...app,
    attempts,
    captureId,
    dispatch: dispatchAndFlush,
    wakeLocks,
    outputFiles: services.outputFiles,
    requestExport: (target: ExportTarget = 'library') =>
      dispatchAndFlush(exportRequested({ captureId, target })),
    editCapture: (edits: CaptureEdits) => dispatchAndFlush(captureEdited({ captureId, edits })),
    setTier: (tier: Tier) =>
      dispatchAndFlush(
        entitlementChanged(resolveEntitlement(tier === 'pro' ? [LIFETIME] : [], Date.now())),
      ),
    getJob: (id = captureId) => selectExportJob(store.getState(), id),
    getExportState: async () => (await app.captureRepository.getCapture(captureId))?.exportState,
    getToast: () => selectToast(store.getState())?.message,
    listExportPaths: () =>
      [...services.files.contents.keys()].filter((path) => /^temporary\/|\/export-/.test(path)),
    /** Suspends the next video export before its 31st frame, until the result is called. */
    suspendEncoder() {
      const { promise, resolve } = Promise.withResolvers<void>();
      const { openVideoWriter } = services.media;
      vi.spyOn(services.media, 'openVideoWriter').mockImplementationOnce(async (options) => {
        const writer = await openVideoWriter(options);
        const writeFrame: typeof writer.writeFrame = async (frame, timeMs) => {
          if (timeMs === 1000) await promise;
          return writer.writeFrame(frame, timeMs);
        };
        return { ...writer, writeFrame };
      });
      return () => flushPromises(resolve());
    },
  };
}
