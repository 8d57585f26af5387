import type { Capture } from '@/domain/capture';
import { createAnimatedPhoto } from '@/export/animatedPhoto';
import { importPhoto, type ImportedPhoto } from '@/export/importPhoto';
import { selectCaptureSettings } from '@/features/camera/captureSettingsSlice';
import { toastShown } from '@/features/toast/toastSlice';
import type { PickedFile } from '@/services/SharingServices';
import { getTemporaryPath } from '@/storage/capturePaths';
import { deleteOnFailure } from '@/storage/deleteOnFailure';
import type { AppThunk, Dependencies } from '@/store/types';
import { strings } from '@/ui/strings';

import { selectCaptureEdits } from './captureEditsSlice';

/** Reads a capture as Review shows it, including edits that are not written yet. */
export function loadEditedCapture(captureId: string): AppThunk<Promise<Capture | null>> {
  return async (_dispatch, getState, { captureRepository }) => {
    const capture = await captureRepository.getCapture(captureId);
    return capture && { ...capture, ...selectCaptureEdits(getState(), captureId) };
  };
}

/** Resolves to whether the capture was deleted. */
export function deleteCapture(captureId: string): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { captureRepository }) => {
    try {
      await captureRepository.deleteCapture(captureId);
      return true;
    } catch {
      dispatch(toastShown(strings.captures.notDeleted));
      return false;
    }
  };
}

export function clearGallery(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { captureRepository }) => {
    try {
      await captureRepository.deleteAllCaptures();
      dispatch(toastShown(strings.settings.galleryCleared));
    } catch {
      dispatch(toastShown(strings.settings.clearGalleryFailed));
    }
  };
}

async function addCaptureFromPhoto(
  { services: { clock, files, ids }, captureRepository }: Dependencies,
  writeSource: (outputPath: string) => Promise<ImportedPhoto>,
): Promise<string> {
  const id = ids.createId();
  const temporaryPath = getTemporaryPath(id, 'photo');
  await deleteOnFailure(files, temporaryPath, async () => {
    const fields = await writeSource(temporaryPath);
    const createdAt = new Date(clock.getEpochMs()).toISOString();
    await captureRepository.addCapture({ ...fields, id, createdAt });
  });
  return id;
}

/** Stores `file` with the camera's current effect, releases it, and resolves to the capture id. */
export function addImportedPhoto(file: PickedFile): AppThunk<Promise<string>> {
  return (_dispatch, getState, dependencies) =>
    addCaptureFromPhoto(dependencies, (outputPath) =>
      importPhoto(dependencies.services, file.uri, outputPath, selectCaptureSettings(getState())),
    ).finally(() => file.release());
}

/** Stores a looping clip with its own copy of the source, and resolves to the capture id. */
export function addAnimatedPhoto(photo: Capture): AppThunk<Promise<string>> {
  return (_dispatch, _getState, dependencies) =>
    addCaptureFromPhoto(dependencies, async (outputPath) => {
      await dependencies.services.files.copyFile(photo.sourceUri, outputPath);
      return createAnimatedPhoto(photo);
    });
}
