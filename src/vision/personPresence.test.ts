import { describe, expect, test } from 'vitest';

import { advancePersonPresence, createPersonPresence, isPersonMissing } from './personPresence';

describe('advancePersonPresence', () => {
  test.each([
    [499, 1, false],
    [500, 1, true],
    [650, 0.5, true],
    [5000, 0, true],
  ])('after %i ms without a person has weight %f', (elapsedMs, expectedWeight, isMissing) => {
    const presence = advancePersonPresence(createPersonPresence(1), false, elapsedMs);
    expect([presence.weight, isPersonMissing(presence)]).toEqual([expectedWeight, isMissing]);
  });

  test('restarts the delay at each detection', () => {
    const presence = [false, true, false].reduce(
      (state, isDetected) => advancePersonPresence(state, isDetected, 400),
      createPersonPresence(1),
    );
    expect(presence.weight).toBe(1);
  });

  test('fades in without a delay', () => {
    expect(advancePersonPresence(createPersonPresence(0), true, 150).weight).toBe(0.5);
  });
});
