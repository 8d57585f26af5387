'worklet';

import { getRandomValue } from '../random';
import type { Sprite } from './glowDefinition';
import { WHITE } from './spriteColors';

/** Returns a white, upright, square sprite on its particle, with `overrides` applied. */
export function createSprite(radius: number, overrides: Partial<Sprite>): Sprite {
  return {
    offsetX: 0,
    offsetY: 0,
    halfWidth: radius,
    halfHeight: radius,
    rotationRadians: 0,
    variantIndex: 0,
    color: WHITE,
    opacity: 1,
    ...overrides,
  };
}

/** 0 at ages 0 and 1, and 1 between them. A higher `steepness` shortens both fades. */
export function computeEnvelope(age: number, steepness: number): number {
  return Math.min(1, steepness * Math.sin(Math.PI * age));
}

/** Like `getRandomValue`, but uniform in [-1, 1). */
export function getSignedRandomValue(seed: number, index: number): number {
  return 2 * getRandomValue(seed, index) - 1;
}

export function computeSine(turns: number): number {
  return Math.sin(2 * Math.PI * turns);
}
