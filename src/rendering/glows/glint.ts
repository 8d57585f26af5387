import type { RgbColor } from '@/domain/trackingSnapshot';

import type { Lighting } from '../lighting';
import { getRandomValue } from '../random';
import type { GlowDefinition, ParticleSample, Sprite } from './glowDefinition';
import { intensifyColor, mixColors } from './spriteColors';
import { computeEnvelope, createSprite } from './sprites';

const BLADE_VARIANT = 0;
const FLASH_VARIANT = 1;
const FLARE_COLOR: RgbColor = [1, 0.78, 0.45];
const TRAVEL_DISTANCE = 0.09;

function createSprites(particle: ParticleSample, lighting: Lighting): Sprite[] {
  'worklet';
  const { age, randomSeed, edgeAngleRadians } = particle;
  const size = (0.6 + 0.4 * getRandomValue(randomSeed, 0)) * (0.4 + 0.6 * computeEnvelope(age, 1));
  const headingRadians = edgeAngleRadians + (getRandomValue(randomSeed, 1) < 0.5 ? 0 : Math.PI);
  const travel = TRAVEL_DISTANCE * (age - 0.5);
  const blade = createSprite(0.2 * size, {
    offsetX: travel * Math.cos(headingRadians),
    offsetY: travel * Math.sin(headingRadians),
    halfHeight: 0.05 * size,
    rotationRadians: headingRadians,
    variantIndex: BLADE_VARIANT,
    opacity: computeEnvelope(age, 2.5),
  });
  const flash = {
    ...blade,
    halfWidth: 0.12 * size,
    halfHeight: 0.12 * size,
    variantIndex: FLASH_VARIANT,
    color: intensifyColor(mixColors(particle.color, FLARE_COLOR, 0.6), 1),
  };
  const crossBlade = {
    ...blade,
    halfWidth: 0.075 * size,
    halfHeight: 0.018 * size,
    rotationRadians: headingRadians + 0.9 + 0.7 * age + 0.3 * lighting.tilt[0],
  };
  return [flash, blade, crossBlade];
}

/** The flash that runs along a polished edge as it turns through the light. */
export const glint: GlowDefinition = {
  id: 'glint',
  name: 'Glint',
  particleCount: 10,
  minSpacing: 0.2,
  minLifetimeMs: 700,
  maxLifetimeMs: 1300,
  blendMode: 'tint',
  variantCount: 2,
  sprite: `
    float3 bakeBlade(float2 point) {
      float taper = saturate(1.0 - abs(point.x));
      float core = computeGaussian(point.y / (0.02 + 0.2 * taper * taper));
      float3 fringe = mix(float3(0.4, 0.7, 1.0), float3(1.0, 0.75, 0.4), smoothstep(-0.3, 0.3, point.x));
      return 1.5 * sqrt(taper) * core + 0.75 * fringe * taper * exp(-2.0 * abs(point.y)) * computeBump(point.y);
    }

    float3 bakeFlash(float2 point) {
      float radius = length(point);
      return float3(1.3 * computeGaussian(radius / 0.18) + 0.8 * computeHalo(radius, 3.0));
    }

    float3 bakeSprite(float2 point, float variantIndex) {
      return variantIndex == ${BLADE_VARIANT}.0 ? bakeBlade(point) : bakeFlash(point);
    }
  `,
  createSprites,
};
