import type { Lighting } from '../lighting';
import { getRandomValue } from '../random';
import type { GlowDefinition, ParticleSample, Sprite } from './glowDefinition';
import { computeHueColor, mixColors, WHITE } from './spriteColors';

const STAR_VARIANT = 0;
const HALO_VARIANT = 1;

function createSprites(particle: ParticleSample, lighting: Lighting): Sprite[] {
  'worklet';
  const { age, randomSeed } = particle;
  const envelope = Math.sin(Math.PI * age);
  const twinkle = 0.85 + 0.15 * Math.sin(2 * Math.PI * (2 * age + getRandomValue(randomSeed, 0)));
  // The high power gives many small sparkles and a few large ones.
  const fullRadius = 0.036 + 0.135 * getRandomValue(randomSeed, 1) ** 4;
  const radius = fullRadius * (0.35 + 0.65 * envelope) * twinkle;
  const hue = computeHueColor(getRandomValue(randomSeed, 2) + lighting.huePhase);
  const tint = mixColors(particle.color, hue, 0.5);
  const star: Sprite = {
    offsetX: 0,
    offsetY: 0,
    halfWidth: radius * 0.85,
    halfHeight: radius,
    rotationRadians: 0.3 * lighting.tilt[0],
    variantIndex: STAR_VARIANT,
    color: mixColors(tint, WHITE, 0.85),
    opacity: Math.min(1, 1.8 * envelope),
  };
  return [{ ...star, variantIndex: HALO_VARIANT, color: tint }, star];
}

export const sparkles: GlowDefinition = {
  id: 'sparkles',
  name: 'Sparkles',
  particleCount: 54,
  minLifetimeMs: 900,
  maxLifetimeMs: 1900,
  variantCount: 2,
  sprite: `
    float computeRay(float along, float across, float width) {
      float taper = saturate(1.0 - along);
      float halfWidth = width * (0.014 * taper + 0.1 * exp(-9.0 * along)) + 0.004;
      return sqrt(taper) * computeGaussian(across / halfWidth);
    }

    float3 bakeSprite(float2 point, float variantIndex) {
      float2 folded = abs(point);
      float radius = length(point);
      float width = mix(1.0, 2.6, variantIndex);
      float rays = max(computeRay(folded.x, folded.y, width), computeRay(folded.y, folded.x, width));
      float star = 1.15 * rays + computeGaussian(radius / 0.13);
      float halo = 0.4 * rays + 0.8 * exp(-4.0 * radius) * computeBump(radius);
      return float3(mix(star, halo, variantIndex));
    }
  `,
  createSprites,
};
