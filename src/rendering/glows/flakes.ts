import type { Lighting } from '../lighting';
import { getRandomValue, hashIntegers } from '../random';
import type { GlowDefinition, ParticleSample, Sprite } from './glowDefinition';
import { mixColors, WHITE } from './spriteColors';
import { computeEnvelope, computeSine, createSprite, getSignedRandomValue } from './sprites';

const SHAPE_COUNT = 6;
const FLASH_VARIANT = SHAPE_COUNT;

function createFlake(particle: ParticleSample, lighting: Lighting, seed: number): Sprite[] {
  'worklet';
  const { age } = particle;
  const radius = 0.016 + 0.026 * getRandomValue(seed, 0) ** 2;
  const tumbleTurns = getRandomValue(seed, 1) + age * (0.8 + getRandomValue(seed, 2));
  const facing = Math.abs(computeSine(tumbleTurns));
  const flash = Math.max(0, computeSine(tumbleTurns + 0.05 + 0.1 * lighting.tilt[0])) ** 14;
  const spread = 0.07 + 0.04 * age;
  const envelope = computeEnvelope(age, 4);
  const foil = createSprite(radius, {
    offsetX: spread * getSignedRandomValue(seed, 4) + 0.008 * computeSine(tumbleTurns),
    offsetY: spread * getSignedRandomValue(seed, 5) + 0.09 * (age - 0.35),
    halfHeight: radius * (0.15 + 0.85 * facing),
    rotationRadians:
      2 * Math.PI * getRandomValue(seed, 6) + 3 * age * getSignedRandomValue(seed, 7),
    variantIndex: Math.floor(SHAPE_COUNT * getRandomValue(seed, 8)),
    color: mixColors(particle.color, WHITE, 0.75 + 0.25 * flash),
    opacity: envelope,
  });
  if (flash < 0.02) return [foil];
  const bloom = { halfWidth: 2.8 * radius, halfHeight: 2.8 * radius, variantIndex: FLASH_VARIANT };
  return [foil, { ...foil, ...bloom, opacity: envelope * flash }];
}

function createSprites(particle: ParticleSample, lighting: Lighting): Sprite[] {
  'worklet';
  return [0, 1].flatMap((index) =>
    createFlake(particle, lighting, hashIntegers(particle.randomSeed, index)),
  );
}

/** Torn pieces of gold and holographic foil that tumble as they fall. */
export const flakes: GlowDefinition = {
  id: 'flakes',
  name: 'Flakes',
  particleCount: 46,
  minSpacing: 0.05,
  minLifetimeMs: 2000,
  maxLifetimeMs: 3600,
  blendMode: 'tint',
  variantCount: SHAPE_COUNT + 1,
  sprite: `
    float3 bakeFoil(float2 point, float variantIndex) {
      float sideCount = 3.0 + floor(0.5 * variantIndex);
      float outside = -1.0;
      for (int index = 0; index < 5; index++) {
        float side = mod(float(index), sideCount);
        float4 random = hashCell(float2(side, variantIndex));
        float2 direction = computeDirection((side + 0.3 * random.x) / sideCount);
        outside = max(outside, dot(point, direction) - (0.03 + 0.11 * sideCount + 0.12 * random.y));
      }
      outside += 0.09 * (computeNoise(6.0 * point + 5.0 * variantIndex) - 0.5);
      // Crinkles break up the band of light that crosses the piece.
      float sheen = computeWave(0.45 * point.x - 0.25 * point.y + 0.3 * computeNoise(4.0 * point - variantIndex));
      float3 holographic = 0.35 + 0.65 * sampleRainbow(0.75 + 0.3 * point.y);
      float3 metal = mod(variantIndex, 3.0) == 1.0 ? holographic : float3(1.0, 0.7, 0.24);
      float3 color = mix(0.85 * metal, 0.72 + 0.4 * metal, sheen * sheen);
      return saturate(color) * (1.0 - smoothstep(-0.02, 0.02, outside));
    }

    float3 bakeSprite(float2 point, float variantIndex) {
      if (variantIndex < ${FLASH_VARIANT}.0) return bakeFoil(point, variantIndex);
      float radius = length(point);
      return float3(1.2 * computeHalo(radius, 3.0));
    }
  `,
  createSprites,
};
