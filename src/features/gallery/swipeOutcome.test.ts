import { expect, test } from 'vitest';

import { resolveSwipe } from './swipeOutcome';

test.each([
  [-30, 0, 'close'],
  [-35, 0, 'reveal'],
  [-20, -5000, 'reveal'],
  [-140, 0, 'reveal'],
  [-150, 0, 'delete'],
  [-150, 500, 'reveal'],
  [-64, 1000, 'close'],
])(
  'resolveSwipe at offset %d and velocity %d of a 180 pt tile is %s',
  (offset, velocity, expected) => {
    expect(resolveSwipe(offset, velocity, 180)).toBe(expected);
  },
);
