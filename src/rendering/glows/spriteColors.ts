'worklet';

import { interpolateLinear } from '@/domain/math';
import type { RgbColor } from '@/domain/trackingSnapshot';

export const WHITE: RgbColor = [1, 1, 1];

export function mixColors(start: RgbColor, end: RgbColor, fraction: number): RgbColor {
  return [
    interpolateLinear(start[0], end[0], fraction),
    interpolateLinear(start[1], end[1], fraction),
    interpolateLinear(start[2], end[2], fraction),
  ];
}

/** Returns a bright hue. `phase` is in turns, and 0 is red. */
export function computeHueColor(phase: number): RgbColor {
  const computeChannel = (offset: number) =>
    Math.min(1, 0.6 + 0.6 * Math.cos(2 * Math.PI * (phase - offset)));
  return [computeChannel(0), computeChannel(1 / 3), computeChannel(2 / 3)];
}
