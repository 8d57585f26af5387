import { expect, test } from 'vitest';

import { createViewLayout } from './viewLayout';

test.each([
  ['a rounded crop of the same shape gets the size of the view', 591, 1280, 390, 844],
  ['a picture of another shape covers the view', 3000, 4000, 633, 844],
])('%s', (_, sourceWidth, sourceHeight, width, height) => {
  const view = { viewId: 1, width: 390, height: 844, tileEffect: null };
  const { size } = createViewLayout(view, { width: sourceWidth, height: sourceHeight });
  expect(size).toEqual({ width, height });
});
