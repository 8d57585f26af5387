import type { Lighting } from '../lighting';
import { getRandomValue } from '../random';
import type { GlowDefinition, ParticleSample, Sprite } from './glowDefinition';
import { mixColors, WHITE } from './spriteColors';
import { computeSine, createSprite, getSignedRandomValue } from './sprites';

const FILM_VARIANT_COUNT = 3;
const SPRAY_VARIANT = FILM_VARIANT_COUNT;
const INFLATED_AGE = 0.1;
const POP_AGE = 0.94;

function createSprites(particle: ParticleSample, lighting: Lighting): Sprite[] {
  'worklet';
  const { age, randomSeed } = particle;
  const inflation = Math.min(1, age / INFLATED_AGE);
  const radius = (0.032 + 0.075 * getRandomValue(randomSeed, 0) ** 2) * Math.sqrt(inflation);
  const phase = getRandomValue(randomSeed, 1);
  const wobble = 0.045 * computeSine(4 * age + phase);
  const sway = 0.08 * getSignedRandomValue(randomSeed, 2) + 0.02 * computeSine(1.5 * age + phase);
  const bubble = createSprite(radius * (1 + wobble), {
    offsetX: age * sway,
    offsetY: -age * (0.07 + 0.09 * getRandomValue(randomSeed, 3)),
    halfHeight: radius * (1 - wobble),
    rotationRadians: 0.7 * lighting.tilt[0] + 0.25 * computeSine(age + phase),
    variantIndex: Math.floor(FILM_VARIANT_COUNT * getRandomValue(randomSeed, 4)),
    color: mixColors(particle.color, WHITE, 0.82),
    opacity: inflation,
  });
  if (age < POP_AGE) return [bubble];

  const burst = (age - POP_AGE) / (1 - POP_AGE);
  const halfSize = radius * (1.1 + 0.5 * burst);
  const spray = { halfWidth: halfSize, halfHeight: halfSize, variantIndex: SPRAY_VARIANT };
  return [{ ...bubble, ...spray, opacity: 1 - burst }];
}

/** Soap bubbles that grow on an edge, rise and pop. */
export const bubbles: GlowDefinition = {
  id: 'bubbles',
  name: 'Bubbles',
  particleCount: 20,
  minSpacing: 0.12,
  minLifetimeMs: 2400,
  maxLifetimeMs: 4200,
  blendMode: 'tint',
  variantCount: FILM_VARIANT_COUNT + 1,
  sprite: `
    // A window, bent along the sphere, in the direction of the unit vector axis.
    float reflectWindow(float2 point, float2 axis, float2 halfSize) {
      float2 polar = float2(distance(normalizeSafely(point), axis), length(point) - 0.64);
      return computeSoftbox(polar * float2(0.64, 1), halfSize, 0.075);
    }

    float3 bakeFilm(float2 point, float variantIndex) {
      float radius = length(point);
      float grazing = saturate(radius * radius);
      float swirl = computeNoise(1.6 * point + 1.5 * computeNoise(2.0 * point) + 7.0 * variantIndex);
      // The film drains, so it is thicker at the bottom.
      float thicknessNm = 330.0 + 45.0 * variantIndex + 90.0 * point.y + 230.0 * swirl;
      float3 film = 0.24 + 0.76 * sampleThinFilm(thicknessNm, sqrt(1.0 - grazing));
      float3 color = film * (0.07 + 0.2 * grazing + 0.8 * grazing * grazing * grazing);
      color += 0.42 * smoothstep(0.93, 0.99, radius);
      // The far wall mirrors the same window upside down.
      const float2 WINDOW_AXIS = float2(-0.64, -0.768);
      color += reflectWindow(point, WINDOW_AXIS, float2(0.15, 0.04));
      color += 0.3 * computeGaussian(distance(point, 0.62 * WINDOW_AXIS) / 0.33);
      color += (0.25 + 0.5 * film) * reflectWindow(0.9 * point, -WINDOW_AXIS, float2(0.2, 0.0));
      return saturate(color) * (1.0 - smoothstep(0.99, 1.02, radius));
    }

    float3 bakeSpray(float2 point) {
      float light = 0.0;
      for (int index = 0; index < 18; index++) {
        float4 random = hashCell(float2(index, 3));
        float2 center = (0.66 + 0.22 * random.x) * computeDirection((float(index) + random.y) / 18.0);
        light += computeBump(distance(point, center) / (0.03 + 0.04 * random.z));
      }
      return float3(light);
    }

    float3 bakeSprite(float2 point, float variantIndex) {
      if (variantIndex == ${SPRAY_VARIANT}.0) return bakeSpray(point);
      return bakeFilm(point / 0.93, variantIndex);
    }
  `,
  createSprites,
};
