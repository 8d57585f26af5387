import { expect, test } from 'vitest';

import references from './references.json';
import { computeSignature, computeSignatureError, MAX_SIGNATURE_ERROR } from './signature';
import { createPicture, paintBall, type Painter } from '../../tests/support/rendering/testPictures';

const SIZE = { width: 48, height: 64 };

function measureSignature(paint: Painter, noiseLevels = 0) {
  const source = createPicture(SIZE, () => [100, 100, 100]);
  const picture = createPicture(SIZE, paint, noiseLevels);
  return computeSignature(
    { ...SIZE, pixels: picture.payload.slice() },
    { ...SIZE, pixels: source.payload.slice() },
  );
}

const paintStripedBall: Painter = (x, y) =>
  paintBall(x, y).map((level) => level + (Math.floor(x * SIZE.width) % 2 === 0 ? -8 : 8));

const measureError = (paint: Painter, noiseLevels?: number) =>
  computeSignatureError(measureSignature(paint, noiseLevels), measureSignature(paintStripedBall));

test('a signature tolerates rounding noise of 2 levels', () => {
  expect(measureError(paintStripedBall, 2)).toBeLessThan(MAX_SIGNATURE_ERROR / 3);
});

test.each<[string, Painter]>([
  ['black output', () => [0, 0, 0]],
  ['lost fine detail', paintBall],
  ['swapped red and blue', (x, y) => paintStripedBall(x, y).reverse()],
  ['a vertical flip', (x, y) => paintStripedBall(x, 1 - y)],
])('a signature detects %s', (_fault, paint) => {
  expect(measureError(paint)).toBeGreaterThan(MAX_SIGNATURE_ERROR);
});

test('no reference accepts the output of another effect', () => {
  const entries = Object.entries(references);
  for (const [name, reference] of entries) {
    const acceptedNames = entries
      .filter(([, signature]) => computeSignatureError(signature, reference) <= MAX_SIGNATURE_ERROR)
      .map(([acceptedName]) => acceptedName);
    expect(acceptedNames).toEqual([name]);
  }
});
