import type { RgbColor } from '@/domain/trackingSnapshot';

import type { Lighting } from '../lighting';
import { getRandomValue } from '../random';
import type { GlowDefinition, ParticleSample, Sprite } from './glowDefinition';
import { mixColors } from './spriteColors';
import { computeEnvelope, computeSine, createSprite, getSignedRandomValue } from './sprites';

const CLOUD_VARIANT_COUNT = 2;
const MOTE_VARIANT = CLOUD_VARIANT_COUNT;
const SUNLIGHT_COLOR: RgbColor = [1, 0.97, 0.9];

function createSprites(particle: ParticleSample, lighting: Lighting): Sprite[] {
  'worklet';
  const { age, randomSeed } = particle;
  const phase = getRandomValue(randomSeed, 0);
  const spread = 0.045 + 0.04 * age;
  const color = mixColors(particle.color, SUNLIGHT_COLOR, 0.85);
  const opacity = computeEnvelope(age, 1.8);
  // The finest motes are baked as a cloud, because a sprite for each would take too many vertices.
  const cloud = createSprite(0.06 + 0.025 * getRandomValue(randomSeed, 1) + 0.01 * age, {
    offsetX: spread * getSignedRandomValue(randomSeed, 2),
    offsetY: spread * getSignedRandomValue(randomSeed, 3) - 0.02 * age,
    rotationRadians: 2 * Math.PI * phase + 0.6 * age * getSignedRandomValue(randomSeed, 4),
    variantIndex: Math.floor(CLOUD_VARIANT_COUNT * getRandomValue(randomSeed, 5)),
    color,
    opacity,
  });
  const nearness = getRandomValue(randomSeed, 6) ** 2;
  const mote = createSprite(0.014 + 0.016 * nearness, {
    offsetX: 1.9 * spread * getSignedRandomValue(randomSeed, 7) + 0.03 * lighting.tilt[0],
    offsetY: 1.9 * spread * getSignedRandomValue(randomSeed, 8) + 0.03 * lighting.tilt[1],
    variantIndex: MOTE_VARIANT,
    color,
    opacity: opacity * (1 - 0.5 * nearness) * (0.85 + 0.15 * computeSine(3 * age + phase)),
  });
  return [cloud, mote];
}

/** Motes that float in low sunlight. */
export const dust: GlowDefinition = {
  id: 'dust',
  name: 'Dust',
  particleCount: 36,
  minSpacing: 0.045,
  minLifetimeMs: 3000,
  maxLifetimeMs: 5000,
  blendMode: 'tint',
  variantCount: CLOUD_VARIANT_COUNT + 1,
  sprite: `
    float3 bakeMote(float radius) {
      return float3(1.0, 0.9, 0.66) * computeBump(radius / 0.5) + float3(0.42, 0.26, 0.08) * computeBump(radius);
    }

    // At most one mote in each cell of a grid, and fewer toward the border.
    float3 bakeCloud(float2 point, float variantIndex) {
      const float CELLS_PER_UNIT = 4.0;
      float2 cell = floor(CELLS_PER_UNIT * point);
      float4 random = hashCell(cell + 20.0 * variantIndex);
      float radius = 0.14 + 0.32 * random.z * random.z * random.z;
      float2 center = cell + radius + (1.0 - 2.0 * radius) * random.xy;
      float presence = step(random.w, 0.8 * (1.0 - smoothstep(0.4, 1.15, length(center) / CELLS_PER_UNIT)));
      return presence * (0.7 + 0.4 * random.z) * bakeMote(distance(CELLS_PER_UNIT * point, center) / radius);
    }

    float3 bakeSprite(float2 point, float variantIndex) {
      return variantIndex == ${MOTE_VARIANT}.0 ? bakeMote(length(point)) : bakeCloud(point, variantIndex);
    }
  `,
  createSprites,
};
