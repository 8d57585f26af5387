import { useCallback } from 'react';

import { captureEdited, type CaptureEdits } from '@/features/captures/captureEditsSlice';
import { useAppDispatch } from '@/store/hooks';

export function useEditCapture(captureId: string): (edits: CaptureEdits) => void {
  const dispatch = useAppDispatch();
  return useCallback(
    (edits) => void dispatch(captureEdited({ captureId, edits })),
    [dispatch, captureId],
  );
}
