import { expect, it } from 'vitest';

import { resolveSwipe } from './swipeOutcome';

it.each([
  [-40, 0, 'close'],
  [-50, 0, 'reveal'],
  [-20, -5000, 'reveal'],
  [-215, 0, 'reveal'],
  [-225, 0, 'delete'],
  [-225, 500, 'reveal'],
  [-88, 1000, 'close'],
])(
  'resolveSwipe at offset %d and velocity %d of a 400 pt row is %s',
  (offset, velocity, expected) => {
    expect(resolveSwipe(offset, velocity, 400)).toBe(expected);
  },
);
