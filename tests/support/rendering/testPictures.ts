import type { Size } from '@/domain/geometry';
import { getRandomValue } from '@/rendering/random';

export interface TestPicture extends Size {
  /** Tightly packed RGBA. */
  payload: Uint8Array;
}

/** Returns red, green and blue levels for a position in fractions of the picture. */
export type Painter = (x: number, y: number) => number[];

/** Adds uniform noise whose standard deviation is `noiseLevels`. */
export function createPicture(
  size: Size,
  paint: Painter,
  noiseLevels = 0,
  noiseSeed = 0,
): TestPicture {
  const { width, height } = size;
  const pixels = new Uint8ClampedArray(width * height * 4).fill(255);
  for (let index = 0; index < width * height; index++) {
    const color = paint(
      ((index % width) + 0.5) / width,
      (Math.floor(index / width) + 0.5) / height,
    );
    color.forEach((level, channel) => {
      const noise = Math.sqrt(12) * (getRandomValue(noiseSeed, index * 4 + channel) - 0.5);
      pixels[index * 4 + channel] = level + noiseLevels * noise;
    });
  }
  return { width, height, payload: new Uint8Array(pixels.buffer) };
}

/** A warm, shaded ball on a cool wall. */
export const paintBall: Painter = (x, y) => {
  const coverage = Math.min(1, Math.max(0, (0.3 - Math.hypot(x - 0.5, y - 0.5)) / 0.03));
  const shade = 1 - 1.6 * Math.hypot(x - 0.42, y - 0.42);
  const wall = [60, 80 + 30 * y, 110];
  return [240, 180, 150].map(
    (level, index) => coverage * level * shade + (1 - coverage) * wall[index],
  );
};

export function createSquarePainter(left: number, top: number, side: number): Painter {
  return (x, y) => {
    const isInside = x > left && x < left + side && y > top && y < top + side;
    return Array(3).fill(isInside ? 230 : 20);
  };
}

/** Returns the mean absolute difference of the colour channels, in levels of 255. */
export function measureDifference(first: TestPicture, second: TestPicture): number {
  const sum = first.payload.reduce(
    (total, level, index) => total + Math.abs(level - second.payload[index]),
    0,
  );
  return sum / (3 * first.width * first.height);
}

export function readColor({ width, payload }: TestPicture, column: number, row: number): number[] {
  const offset = 4 * (row * width + column);
  return [...payload.subarray(offset, offset + 3)];
}
