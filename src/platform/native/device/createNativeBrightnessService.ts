import type * as Brightness from 'expo-brightness';

import type { BrightnessService } from '@/services/DeviceServices';

import type { NativePlatform } from '../NativePlatform';

export type BrightnessLibrary = Pick<
  typeof Brightness,
  'getBrightnessAsync' | 'setBrightnessAsync' | 'restoreSystemBrightnessAsync'
>;

const UNKNOWN_ANDROID_LEVEL = 0.5;

/** iOS changes the system's level. Android overrides it for the app's window. */
export function createNativeBrightnessService(
  library: BrightnessLibrary,
  platform: NativePlatform,
): BrightnessService {
  const getBrightness = () => library.getBrightnessAsync();
  const setBrightness = (level: number) => library.setBrightnessAsync(level);
  if (platform.os === 'ios')
    return { getBrightness, setBrightness, restoreBrightness: setBrightness };
  return {
    // With adaptive brightness the library reads an undocumented setting, and throws without it.
    // That must not block the studio light, because restoring does not need the level.
    getBrightness: () => getBrightness().catch(() => UNKNOWN_ANDROID_LEVEL),
    setBrightness,
    restoreBrightness: () => library.restoreSystemBrightnessAsync(),
  };
}
