import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { computeTilt, type Tilt } from '@/domain/tilt';

import { createWebMotionService } from './createWebMotionService';

function subscribeToTilt() {
  const requestPermission = vi.fn(async () => 'granted');
  const browser = Object.assign(new EventTarget(), {
    DeviceOrientationEvent: { prototype: {}, requestPermission },
  });
  const samples: Tilt[] = [];
  const unsubscribe = createWebMotionService(browser).subscribeToGravity((gravity) =>
    samples.push(computeTilt(gravity)),
  );
  const emitOrientation = (beta: number | null, gamma: number | null) =>
    browser.dispatchEvent(Object.assign(new Event('deviceorientation'), { beta, gamma }));
  return { browser, requestPermission, samples, unsubscribe, emitOrientation };
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

test.each([
  { beta: 90, gamma: 0, pitchDegrees: 0, rollDegrees: 0 },
  { beta: 60, gamma: 0, pitchDegrees: -30, rollDegrees: 0 },
  // Both sides of the discontinuity of the Euler angles, at 1 degree of lean.
  { beta: 89, gamma: 90, pitchDegrees: 0, rollDegrees: 1 },
  { beta: 91, gamma: -90, pitchDegrees: 0, rollDegrees: 1 },
])('beta $beta and gamma $gamma give pitch $pitchDegrees and roll $rollDegrees', (pose) => {
  const { emitOrientation, samples } = subscribeToTilt();
  emitOrientation(pose.beta, pose.gamma);
  vi.advanceTimersToNextTimer();
  expect(samples[0].pitchDegrees).toBeCloseTo(pose.pitchDegrees);
  expect(samples[0].rollDegrees).toBeCloseTo(pose.rollDegrees);
});

test('samples arrive at 30 Hz from the first valid event until the subscription ends', () => {
  const { emitOrientation, samples, unsubscribe } = subscribeToTilt();
  emitOrientation(null, null);
  vi.advanceTimersByTime(1000);
  emitOrientation(90, 0);
  vi.advanceTimersByTime(1000);
  unsubscribe();
  vi.advanceTimersByTime(1000);
  expect(samples).toHaveLength(30);
});

test('the motion permission is requested once, inside the first click', () => {
  const { browser, requestPermission } = subscribeToTilt();
  expect(requestPermission).not.toHaveBeenCalled();
  browser.dispatchEvent(new Event('click'));
  browser.dispatchEvent(new Event('click'));
  expect(requestPermission).toHaveBeenCalledOnce();
});
