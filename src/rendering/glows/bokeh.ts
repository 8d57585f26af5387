import type { RgbColor } from '@/domain/trackingSnapshot';

import type { Lighting } from '../lighting';
import { getRandomValue } from '../random';
import type { GlowDefinition, ParticleSample, Sprite } from './glowDefinition';
import { intensifyColor, mixColors } from './spriteColors';
import { computeEnvelope, createSprite, getSignedRandomValue } from './sprites';

const DEPTH_COUNT = 3;
const LAMP_COLORS: RgbColor[] = [
  [1, 0.72, 0.32],
  [1, 0.84, 0.55],
  [1, 0.62, 0.3],
  [1, 0.52, 0.66],
  [0.4, 0.8, 1],
];

function createSprites(particle: ParticleSample, lighting: Lighting): Sprite[] {
  'worklet';
  const { age, randomSeed } = particle;
  const defocus = getRandomValue(randomSeed, 0) ** 1.8;
  const lampColor = LAMP_COLORS[Math.floor(getRandomValue(randomSeed, 1) * LAMP_COLORS.length)];
  const spread = 0.06 + 0.04 * age;
  const parallax = 0.05 * defocus;
  return [
    createSprite(0.03 + 0.08 * defocus, {
      offsetX: spread * getSignedRandomValue(randomSeed, 2) + parallax * lighting.tilt[0],
      offsetY: spread * getSignedRandomValue(randomSeed, 3) + parallax * lighting.tilt[1],
      variantIndex: Math.floor(defocus * DEPTH_COUNT),
      color: intensifyColor(mixColors(particle.color, lampColor, 0.6), 1.6),
      // A lamp's light spreads over its disc, so a larger disc is fainter.
      opacity: computeEnvelope(age, 1.7) * (0.95 - 0.5 * defocus),
    }),
  ];
}

/** Lamps out of focus. Spherical aberration brightens the rim of each disc. */
export const bokeh: GlowDefinition = {
  id: 'bokeh',
  name: 'Bokeh',
  particleCount: 42,
  minSpacing: 0.035,
  minLifetimeMs: 2200,
  maxLifetimeMs: 4000,
  blendMode: 'screen',
  variantCount: DEPTH_COUNT,
  sprite: `
    float3 bakeSprite(float2 point, float variantIndex) {
      float softness = 0.07 + 0.025 * variantIndex * variantIndex;
      // Each wavelength has its own focus, which fringes the rim.
      float3 radius = length(point) * float3(1.0, 1.012, 1.028);
      float3 disc = 1.0 - smoothstep(0.94 - softness, 0.94, radius);
      float3 rim = smoothstep(0.62, 0.9, radius);
      float grain = 0.06 * computeNoise(7.0 * point + 9.0 * variantIndex) + 0.025 * computeWave(6.0 * radius.g);
      return disc * (0.58 + grain + 0.38 * rim * rim);
    }
  `,
  createSprites,
};
