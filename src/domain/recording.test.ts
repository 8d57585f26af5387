import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { applyRecordingEvent, IDLE_RECORDING, isCapturing, type RecordingEvent } from './recording';
import { hasSpaceToRecord } from './recordingLimits';

const START_TIME_MS = 5000;
const PRESS = { type: 'shutter-pressed', timeMs: 0, mode: 'video', timerSeconds: 0 } as const;
const START = { type: 'recorder-started', timeMs: START_TIME_MS, capMs: 8000 } as const;
const TAP_RELEASE = {
  type: 'shutter-released',
  timeMs: START_TIME_MS,
  pressDurationMs: 0,
} as const;
const TICK = { type: 'countdown-ticked' } as const;

const applyEvents = (...events: RecordingEvent[]) =>
  events.reduce(applyRecordingEvent, IDLE_RECORDING);

test.each([
  [300, 'recording'],
  [301, 'saving'],
])('a release after %i ms leads to status %s', (pressDurationMs, expectedStatus) => {
  expect(applyEvents(PRESS, START, { ...TAP_RELEASE, pressDurationMs }).status).toBe(
    expectedStatus,
  );
});

test.each([
  [499, { status: 'saving', captureType: 'photo' }],
  [500, { status: 'recording', stopTimeMs: START_TIME_MS + 1000 }],
  [999, { status: 'recording', stopTimeMs: START_TIME_MS + 1000 }],
  [1000, { status: 'saving', captureType: 'video' }],
])('a stop at %i ms of recorded time leads to %o', (recordedMs, expectedState) => {
  const stop = { ...PRESS, timeMs: START_TIME_MS + recordedMs };
  expect(applyEvents(PRESS, START, TAP_RELEASE, stop)).toMatchObject(expectedState);
});

test('releasing a press that lasted through the countdown leaves the recording running', () => {
  const release = { ...TAP_RELEASE, pressDurationMs: 5000 };
  const state = applyEvents({ ...PRESS, timerSeconds: 3 }, TICK, TICK, TICK, START, release);
  expect(state).toMatchObject({ status: 'recording', stopTimeMs: START_TIME_MS + 8000 });
});

test('hasSpaceToRecord requires 200 MB', () => {
  expect([199_999_999, 200_000_000].map(hasSpaceToRecord)).toEqual([false, true]);
});

test('no event sequence overlaps captures, passes the cap or stops a clip before 1000 ms', () => {
  const stepArbitrary = fc.record({
    type: fc.oneof(
      { weight: 4, arbitrary: fc.constantFrom(PRESS.type, TAP_RELEASE.type, START.type) },
      { weight: 2, arbitrary: fc.constantFrom(TICK.type, 'settled') },
      { weight: 1, arbitrary: fc.constantFrom('interrupted') },
    ),
    delayMs: fc.nat(900),
    mode: fc.constantFrom('photo', 'video'),
    timerSeconds: fc.constantFrom(0, 3),
    pressDurationMs: fc.nat(600),
    capMs: fc.constantFrom(8000, 15_000),
  });
  const stepsArbitrary = fc.array(stepArbitrary, { minLength: 60, maxLength: 100 });
  const property = fc.property(stepsArbitrary, (steps) => {
    let state = IDLE_RECORDING;
    let timeMs = 0;
    for (const step of steps) {
      timeMs += step.delayMs;
      const previous = state;
      state = applyRecordingEvent(previous, { ...step, timeMs });

      if (isCapturing(previous)) expect(isCapturing(state)).toBe(step.type !== 'settled');
      if (previous.status === 'saving' && step.type !== 'settled') expect(state).toBe(previous);
      if (step.type === 'interrupted') expect(['idle', 'saving']).toContain(state.status);
      if (state.status === 'recording') {
        expect([1000, state.capMs]).toContain(state.stopTimeMs - state.startTimeMs);
      }
      if (previous.status === 'recording' && state.status === 'saving') {
        const recordedMs = timeMs - previous.startTimeMs;
        if (step.type === 'interrupted') expect(state.captureType).toBe('video');
        else if (state.captureType === 'photo') expect(recordedMs).toBeLessThan(500);
        else expect(recordedMs).toBeGreaterThanOrEqual(1000);
      }
    }
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});
