import type { Lighting } from '../lighting';
import { getRandomValue } from '../random';
import type { GlowDefinition, ParticleSample, Sprite } from './glowDefinition';
import { computeIridescentColor, intensifyColor, mixColors, WHITE } from './spriteColors';
import { computeEnvelope, computeSine, createSprite, getSignedRandomValue } from './sprites';

const STAR_VARIANT = 0;
const HALO_VARIANT = 1;

function createSprites(particle: ParticleSample, lighting: Lighting): Sprite[] {
  'worklet';
  const { age, randomSeed } = particle;
  const twinkle = computeSine(2 * age + getRandomValue(randomSeed, 0));
  // The high power gives many small sparkles and a few large ones.
  const fullRadius = 0.052 + 0.15 * getRandomValue(randomSeed, 1) ** 3.5;
  const radius = fullRadius * (0.35 + 0.65 * computeEnvelope(age, 1)) * (0.87 + 0.13 * twinkle);
  const hue = computeIridescentColor(getRandomValue(randomSeed, 2) + lighting.huePhase);
  const tint = intensifyColor(mixColors(particle.color, hue, 0.42), 1);
  const star = createSprite(radius, {
    halfWidth: 0.78 * radius,
    rotationRadians: 0.3 * lighting.tilt[0],
    variantIndex: STAR_VARIANT,
    color: mixColors(tint, WHITE, 0.88),
    opacity: computeEnvelope(age, 2.2),
  });
  const haloRadius = 0.6 * radius;
  const halo = { ...star, halfWidth: haloRadius, halfHeight: haloRadius, color: tint };
  const satelliteRadius = 0.021 - 0.009 * twinkle;
  const satellite = {
    ...star,
    offsetX: 0.055 * getSignedRandomValue(randomSeed, 3),
    offsetY: 0.055 * getSignedRandomValue(randomSeed, 4),
    halfWidth: satelliteRadius,
    halfHeight: satelliteRadius,
  };
  return [{ ...halo, variantIndex: HALO_VARIANT }, star, satellite];
}

/** Four-point twinkles with a hot core and a tinted halo. */
export const sparkles: GlowDefinition = {
  id: 'sparkles',
  name: 'Sparkles',
  particleCount: 42,
  minSpacing: 0.05,
  minLifetimeMs: 900,
  maxLifetimeMs: 1900,
  blendMode: 'tint',
  variantCount: 2,
  sprite: `
    float computeRay(float along, float across) {
      float taper = saturate(1.0 - along);
      return sqrt(taper) * computeGaussian(across / (0.016 * taper + 0.125 * exp(-6.5 * along) + 0.003));
    }

    float3 bakeSprite(float2 point, float variantIndex) {
      float radius = length(point);
      if (variantIndex == ${HALO_VARIANT}.0) return float3(1.15 * computeHalo(radius, 2.4));
      float2 folded = abs(point);
      float rays = max(computeRay(folded.x, folded.y), computeRay(folded.y, folded.x));
      return float3(1.2 * rays + computeGaussian(radius / 0.13));
    }
  `,
  createSprites,
};
