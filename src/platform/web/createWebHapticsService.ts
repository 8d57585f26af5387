import type { HapticPattern, HapticsService } from '@/services/DeviceServices';

const VIBRATION_PATTERNS_MS: Record<HapticPattern, number[]> = {
  selection: [5],
  impact: [15],
  success: [10, 60, 20],
  error: [30, 50, 30, 50, 30],
};

/** Safari has no `vibrate`. */
export function createWebHapticsService(
  browser: Partial<Pick<Navigator, 'vibrate'>>,
): HapticsService {
  return { playHaptic: (pattern) => void browser.vibrate?.(VIBRATION_PATTERNS_MS[pattern]) };
}
