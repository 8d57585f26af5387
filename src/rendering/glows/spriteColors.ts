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

/** Swings from aqua through pink to gold and back in one turn of `phase`. Green would not suit skin. */
export function computeIridescentColor(phase: number): RgbColor {
  const hueTurns = 0.52 + 1.2 * Math.abs(phase - Math.round(phase));
  const computeChannel = (offset: number) =>
    Math.min(1, 0.6 + 0.6 * Math.cos(2 * Math.PI * (hueTurns - offset)));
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
