import { toastShown } from '@/features/toast/toastSlice';
import type { AppThunk } from '@/store/types';
import { strings } from '@/ui/strings';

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
