import type * as Haptics from 'expo-haptics';

import type { HapticPattern, HapticsService } from '@/services/DeviceServices';

export type HapticsLibrary = Pick<
  typeof Haptics,
  | 'selectionAsync'
  | 'impactAsync'
  | 'notificationAsync'
  | 'ImpactFeedbackStyle'
  | 'NotificationFeedbackType'
>;

export function createNativeHapticsService(library: HapticsLibrary): HapticsService {
  const players: Record<HapticPattern, () => Promise<void>> = {
    selection: () => library.selectionAsync(),
    impact: () => library.impactAsync(library.ImpactFeedbackStyle.Medium),
    success: () => library.notificationAsync(library.NotificationFeedbackType.Success),
    error: () => library.notificationAsync(library.NotificationFeedbackType.Error),
  };
  return {
    // Feedback is optional, so a failure does not reach the action that asked for it.
    playHaptic: (pattern) => void players[pattern]().catch(() => undefined),
  };
}
