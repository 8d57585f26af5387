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

/** Scales `color` to full brightness. An `exponent` above 1 also raises its saturation. */
export function intensifyColor(color: RgbColor, exponent: number): RgbColor {
  const peak = Math.max(color[0], color[1], color[2], 1e-6);
  return [
    (color[0] / peak) ** exponent,
    (color[1] / peak) ** exponent,
    (color[2] / peak) ** exponent,
  ];
}
