import { expect, test } from 'vitest';

import {
  createNativeBrightnessService,
  type BrightnessLibrary,
} from './createNativeBrightnessService';
import { createNativeHapticsService, type HapticsLibrary } from './createNativeHapticsService';
import { createPartialFake } from '../../../../tests/support/createPartialFake';
import { ANDROID } from '../../../../tests/support/native/platforms';

test('playHaptic plays each pattern, and ignores a device that has no vibrator', () => {
  const playedNames: string[] = [];
  const playFeedback = async (name = 'selection') => {
    playedNames.push(name);
    throw new Error('A haptics engine is not available on this device');
  };
  const haptics = createNativeHapticsService({
    selectionAsync: playFeedback,
    impactAsync: playFeedback,
    notificationAsync: playFeedback,
    ImpactFeedbackStyle: { Medium: 'medium' } as HapticsLibrary['ImpactFeedbackStyle'],
    NotificationFeedbackType: {
      Success: 'success',
      Error: 'error',
    } as HapticsLibrary['NotificationFeedbackType'],
  });

  (['selection', 'impact', 'success', 'error'] as const).forEach(haptics.playHaptic);
  expect(playedNames).toEqual(['selection', 'medium', 'success', 'error']);
});

test('getBrightness returns a level on Android when the adaptive setting is missing', async () => {
  const getBrightnessAsync = () => Promise.reject(new Error('screen_auto_brightness_adj'));
  const brightness = createNativeBrightnessService(
    createPartialFake<BrightnessLibrary>({ getBrightnessAsync }),
    ANDROID,
  );
  expect(await brightness.getBrightness()).toBe(0.5);
});
