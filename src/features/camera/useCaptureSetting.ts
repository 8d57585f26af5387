import type { CaptureSettings } from '@/domain/captureSettings';
import { useAppSelector } from '@/store/hooks';

import { selectCaptureSettings } from './captureSettingsSlice';

/** Subscribes to one setting, so that a change of any other causes no render. */
export function useCaptureSetting<Name extends keyof CaptureSettings>(
  name: Name,
): CaptureSettings[Name] {
  return useAppSelector((state) => selectCaptureSettings(state)[name]);
}
