import type { RgbColor } from '@/domain/trackingSnapshot';

import type { Lighting } from '../lighting';
import { getRandomValue } from '../random';
import type { GlowDefinition, ParticleSample, Sprite } from './glowDefinition';
import { intensifyColor, mixColors, WHITE } from './spriteColors';
import { computeEnvelope, createSprite } from './sprites';

const LINE_VARIANT = 0;
const VEIL_VARIANT = 1;
const LAMP_VARIANT = 2;
const COATING_COLOR: RgbColor = [0.12, 0.5, 1];

function createSprites(particle: ParticleSample, lighting: Lighting): Sprite[] {
  'worklet';
  const { age, randomSeed } = particle;
  const power = 0.35 + 0.65 * getRandomValue(randomSeed, 0) ** 2;
  const sourceShare = 0.45 * getRandomValue(randomSeed, 1) ** 2;
  const color = intensifyColor(mixColors(COATING_COLOR, particle.color, sourceShare), 1.15);
  const veil = createSprite(0.62 * power * (0.6 + 0.4 * computeEnvelope(age, 1)), {
    halfHeight: 0.055 * power,
    rotationRadians: 0.1 * lighting.tilt[0],
    variantIndex: VEIL_VARIANT,
    color,
    opacity: computeEnvelope(age, 1.8),
  });
  const core = { ...veil, color: mixColors(color, WHITE, 0.8) };
  return [
    veil,
    { ...core, halfHeight: 0.003 + 0.006 * power, variantIndex: LINE_VARIANT },
    { ...core, halfWidth: 0.085 * power, halfHeight: 0.045 * power, variantIndex: LAMP_VARIANT },
  ];
}

/** The flare of an anamorphic lens, whose coated cylinder smears each lamp into a blue line. */
export const streaks: GlowDefinition = {
  id: 'streaks',
  name: 'Streaks',
  particleCount: 9,
  minSpacing: 0.16,
  minLifetimeMs: 1500,
  maxLifetimeMs: 3000,
  blendMode: 'screen',
  variantCount: 3,
  sprite: `
    float3 bakeSprite(float2 point, float variantIndex) {
      float taper = saturate(1.0 - abs(point.x));
      if (variantIndex == ${LINE_VARIANT}.0) {
        return float3(1.1 * taper * sqrt(taper) * computeGaussian(point.y / (0.16 + 0.26 * taper)));
      }
      if (variantIndex == ${VEIL_VARIANT}.0) {
        float striation = 0.7 + 0.5 * computeNoise(float2(1.2, 11.0) * point + 4.0);
        float profile = computeGaussian(point.y / 0.13) + 0.7 * striation * exp(-1.8 * abs(point.y));
        return float3(profile * computeBump(point.y) * taper * (2.0 - taper));
      }
      float radius = length(point);
      return float3(computeGaussian(radius / 0.24) + 0.7 * computeHalo(radius, 2.6));
    }
  `,
  createSprites,
};
