import { useCallback } from 'react';

import type { EffectSettings } from '@/domain/effects';
import type { EffectControlProps } from '@/features/effects/EffectControlProps';
import { useServices } from '@/services/ServicesContext';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

import { changeCaptureSettings } from './cameraThunks';
import { selectIsShutterIdle } from './capture/recordingSlice';
import { selectPreviewEffect } from './session/cameraSelectors';

/** Binds the shared effect controls to the live preview. */
export function useEffectControlProps(): EffectControlProps {
  const dispatch = useAppDispatch();
  return {
    output: useServices().render.preview,
    effect: useAppSelector(selectPreviewEffect),
    disabled: !useAppSelector(selectIsShutterIdle),
    onChange: useCallback(
      (changes: Partial<EffectSettings>) => dispatch(changeCaptureSettings(changes)),
      [dispatch],
    ),
  };
}
