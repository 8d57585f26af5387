import { router, usePathname } from 'expo-router';
import { useEffect } from 'react';

import { useAppDispatch, useAppSelector } from '@/store/hooks';

import { cameraVisibilityChanged, selectPendingReviewId } from './session/cameraSlice';
import { isCameraSheetPath } from './sheets/sheetRoutes';

/** Reports the screen's visibility to the store, and opens Review for each stored capture. */
export function useCameraNavigation(): { isVisible: boolean; isSheetOpen: boolean } {
  const dispatch = useAppDispatch();
  const pendingReviewId = useAppSelector(selectPendingReviewId);
  const pathname = usePathname();
  const isSheetOpen = isCameraSheetPath(pathname);
  const isVisible = pathname === '/' || isSheetOpen;

  useEffect(() => {
    if (!isVisible) return undefined;
    dispatch(cameraVisibilityChanged(true));
    return () => void dispatch(cameraVisibilityChanged(false));
  }, [dispatch, isVisible]);

  useEffect(() => {
    if (pendingReviewId !== null) router.push(`/review/${pendingReviewId}`);
  }, [pendingReviewId]);

  return { isVisible, isSheetOpen };
}
