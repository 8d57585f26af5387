import { awaitWithTimeout } from '@/domain/timeout';
import { toastShown } from '@/features/toast/toastSlice';
import type { Services } from '@/services/Services';
import type { MediaFile } from '@/services/SharingServices';
import type { AppThunk } from '@/store/types';
import { strings } from '@/ui/strings';

import type { ExportTarget, JobOutcome } from './exportQueueSlice';
import type { ExportFiles } from './withExportFiles';

export const STORIES_TIMEOUT_MS = 8000;

type Delivery = AppThunk<Promise<JobOutcome>>;

function saveToLibrary({ rendered, original }: ExportFiles): Delivery {
  return async (dispatch, _getState, { services: { haptics, photoLibrary } }) => {
    const result = await photoLibrary.saveFile(rendered);
    if (result === 'denied') return { status: 'denied' };
    if (original) await photoLibrary.saveFile(original);
    haptics.playHaptic('success');
    dispatch(toastShown(strings.exporting[result]));
    return { status: 'completed' };
  };
}

function openShareSheet(files: ExportFiles): Delivery {
  return async (dispatch, _getState, { services }) => {
    switch (await services.share.shareFile(files.rendered)) {
      case 'shared':
        return { status: 'completed' };
      case 'dismissed':
        return { status: 'cancelled' };
      case 'gesture-required':
        return { status: 'gesture-required' };
      case 'unavailable': {
        const outcome = await dispatch(saveToLibrary(files));
        if (outcome.status === 'completed') dispatch(toastShown(strings.exporting.savedInstead));
        return outcome;
      }
    }
  };
}

/** Resolves to whether Instagram opened. The call can stay pending for as long as it is in front. */
async function openStories({ appState, share }: Services, file: MediaFile): Promise<boolean> {
  let hasLeftApp = false;
  const unsubscribe = appState.subscribeToAppState((state) => {
    hasLeftApp ||= state === 'background';
  });
  try {
    await awaitWithTimeout(share.shareToStories(file), STORIES_TIMEOUT_MS, 'shareToStories');
    return true;
  } catch {
    return hasLeftApp;
  } finally {
    unsubscribe();
  }
}

function shareToStories(files: ExportFiles): Delivery {
  return async (dispatch, _getState, { services }) => {
    const availability = await services.share.getStoriesAvailability();
    const isAvailable = availability === 'available';
    if (isAvailable && (await openStories(services, files.rendered))) {
      return { status: 'completed' };
    }
    dispatch(toastShown(strings.exporting.storiesFallbacks[isAvailable ? 'failed' : availability]));
    return dispatch(openShareSheet(files));
  };
}

const DELIVERIES: Record<ExportTarget, (files: ExportFiles) => Delivery> = {
  library: saveToLibrary,
  share: openShareSheet,
  stories: shareToStories,
};

/** Stories falls back to the share sheet, and a missing share sheet to the library. */
export function deliverExport(files: ExportFiles, target: ExportTarget): Delivery {
  return DELIVERIES[target](files);
}
