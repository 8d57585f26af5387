import { createAction } from '@reduxjs/toolkit';

import type { Capture } from '@/domain/capture';

/** The user selected another look on the camera. The payload is its id. */
export const lookSelected = createAction<string>('camera/lookSelected');

export const captureStored =
  createAction<Pick<Capture, 'id' | 'type' | 'durationMs'>>('camera/captureStored');
