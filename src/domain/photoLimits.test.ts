import { expect, test } from 'vitest';

import { assertPhotoDimensions, assertPhotoFileSize } from './photoLimits';

test('a file above 200 MB is refused with the limit', () => {
  expect(() => assertPhotoFileSize(200_000_000)).not.toThrow();
  expect(() => assertPhotoFileSize(200_000_001)).toThrow('200 MB');
});

test('an image above 250 MP is refused with the limit', () => {
  expect(() => assertPhotoDimensions({ width: 25_000, height: 10_000 })).not.toThrow();
  expect(() => assertPhotoDimensions({ width: 25_000, height: 10_001 })).toThrow('250 MP');
});
