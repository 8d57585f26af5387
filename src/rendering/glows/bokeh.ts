import type { RgbColor } from '@/domain/trackingSnapshot';

import type { Lighting } from '../lighting';
import { getRandomValue } from '../random';
import type { GlowDefinition, ParticleSample, Sprite } from './glowDefinition';
import { intensifyColor, mixColors } from './spriteColors';
import { computeEnvelope, createSprite, getSignedRandomValue } from './sprites';

const DEPTH_COUNT = 3;
const LAMP_COLORS: RgbColor[] = [
  [1, 0.8, 0.45],
  [1, 0.92, 0.75],
  [1, 0.62, 0.74],
  [0.85, 0.7, 1],
  [0.5, 0.85, 1],
];

function createSprites(particle: ParticleSample, lighting: Lighting): Sprite[] {
  'worklet';
  const { age, randomSeed } = particle;
  const defocus = getRandomValue(randomSeed, 0) ** 1.8;
  const lampColor = LAMP_COLORS[Math.floor(getRandomValue(randomSeed, 1) * LAMP_COLORS.length)];
  const spread = 0.09 + 0.04 * age;
  const parallax = 0.05 * defocus;
  return [
    createSprite(0.038 + 0.088 * defocus, {
      offsetX: spread * getSignedRandomValue(randomSeed, 2) + parallax * lighting.tilt[0],
      offsetY: spread * getSignedRandomValue(randomSeed, 3) + parallax * lighting.tilt[1],
      variantIndex: Math.floor(defocus * DEPTH_COUNT),
      color: intensifyColor(mixColors(particle.color, lampColor, 0.75), 1.25),
      // A lamp's light spreads over its disc, so a larger disc is fainter.
      opacity: computeEnvelope(age, 2.6) * (1 - 0.42 * defocus),
    }),
  ];
}

/** Lamps out of focus. Spherical aberration brightens the rim of each disc. */
export const bokeh: GlowDefinition = {
  id: 'bokeh',
  name: 'Bokeh',
  particleCount: 36,
  minSpacing: 0.06,
  minLifetimeMs: 2200,
  maxLifetimeMs: 4000,
  blendMode: 'screen',
  variantCount: DEPTH_COUNT,
  sprite: `
    float3 bakeSprite(float2 point, float variantIndex) {
      float softness = 0.12 + 0.06 * variantIndex;
      // Each wavelength has its own focus, which fringes the rim.
      float3 radius = length(point) * float3(1.0, 1.012, 1.028);
      float3 disc = 1.0 - smoothstep(0.72 - softness, 0.72, radius);
      float3 rim = smoothstep(0.3, 0.62, radius);
      return mix(float3(0.5 * computeBump(radius.g)), 0.8 + 0.2 * rim * rim, disc);
    }
  `,
  createSprites,
};
