import type { Lighting } from '../lighting';
import { getRandomValue } from '../random';
import type { GlowDefinition, ParticleSample, Sprite } from './glowDefinition';
import { mixColors, WHITE } from './spriteColors';
import { computeEnvelope, createSprite } from './sprites';

const SPIKE_VARIANT = 0;
const CORE_VARIANT = 1;

function createSprites(particle: ParticleSample, lighting: Lighting): Sprite[] {
  'worklet';
  const { age, randomSeed } = particle;
  const fullRadius = 0.085 + 0.12 * getRandomValue(randomSeed, 0) ** 2;
  const radius = fullRadius * (0.55 + 0.45 * computeEnvelope(age, 1));
  const opacity = computeEnvelope(age, 2.2);
  const rotationRadians = 0.26 + 0.9 * lighting.tilt[0] + 0.5 * lighting.tilt[1];
  // One narrow sprite for each pair of opposite rays covers far less area than a square would.
  const spikeCount = getRandomValue(randomSeed, 1) < 0.5 ? 3 : 4;
  const spikes = Array.from({ length: spikeCount }, (_, index) =>
    createSprite(spikeCount === 4 && index % 2 === 1 ? 0.72 * radius : radius, {
      halfHeight: 0.007 + 0.04 * radius,
      rotationRadians: rotationRadians + (Math.PI * index) / spikeCount,
      variantIndex: SPIKE_VARIANT,
      opacity,
    }),
  );
  const color = mixColors(particle.color, WHITE, 0.65);
  const core = createSprite(0.55 * radius, {
    rotationRadians,
    variantIndex: CORE_VARIANT,
    color,
    opacity,
  });
  return [core].concat(spikes);
}

/** A cross-screen filter: its gratings spread each highlight into rays that end in a spectrum. */
export const stars: GlowDefinition = {
  id: 'stars',
  name: 'Stars',
  particleCount: 12,
  minSpacing: 0.17,
  minLifetimeMs: 1500,
  maxLifetimeMs: 2800,
  blendMode: 'tint',
  variantCount: 2,
  sprite: `
    float3 bakeSpike(float2 point) {
      float along = abs(point.x);
      float dispersion = smoothstep(0.28, 0.55, along);
      float3 color = mix(float3(1.15), sampleRainbow(1.22 - 1.42 * along), 0.8 * dispersion);
      float profile = computeGaussian(point.y / (0.17 + 0.17 * along)) + 0.22 * computeBump(point.y);
      return color * profile * (1.0 - 0.3 * along) * (1.0 - smoothstep(0.72, 0.98, along));
    }

    float3 bakeCore(float2 point) {
      float radius = length(point);
      float corona = computeNoise(7.0 * normalizeSafely(point));
      return float3(computeGaussian(radius / 0.14) + (0.6 + 0.5 * corona) * computeHalo(radius, 2.6));
    }

    float3 bakeSprite(float2 point, float variantIndex) {
      return variantIndex == ${SPIKE_VARIANT}.0 ? bakeSpike(point) : bakeCore(point);
    }
  `,
  createSprites,
};
