import type { LookDefinition } from './lookDefinition';
import { SUBJECT_LIGHTING_SKSL } from '../shaders/subjectLighting';

/** Milky silica with ordered domains, each of which reflects one pure colour at its own angle. */
export const opal: LookDefinition = {
  id: 'opal',
  name: 'Opal',
  baseSaturation: 1,
  pattern: {
    pixelsPerUnit: 256,
    filter: 'linear',
    sksl: `
      // A domain's lattice direction, scaled by its order. Unlike an angle, a vector can be filtered.
      float2 bakeDomain(float2 point) {
        point += 0.7 * float2(computeFractalNoise(1.2 * point), computeFractalNoise(1.2 * point + 31.0));
        VoronoiCell domain = findVoronoiCell(point);
        float4 random = hashCell(domain.cell);
        float across = dot(point - domain.center, computeDirection(random.y));
        // Twinning planes stripe each domain.
        float stripe = computeNoise(float2(9.0 * across, 9.0 * random.z));
        float order = smoothstep(-0.9, 0.4, across) * smoothstep(-0.08, 0.05, domain.borderDistance);
        return 0.5 + 0.5 * order * computeDirection(random.x + 0.16 * across + 0.06 * stripe);
      }

      float4 bakePattern(float2 position) {
        float2 point = float2(0.8, 1.0) * rotatePoint(position, float2(0.8, 0.6));
        // Averaging widens each border to a texel of the shading, which would otherwise show steps.
        float4 sum = float4(0);
        for (int tap = 0; tap < 5; tap++) {
          float2 tapPoint = point + 0.0028 * computeDirection(0.2 * float(tap));
          sum += float4(bakeDomain(10.0 * tapPoint), bakeDomain(23.0 * tapPoint + 40.0));
        }
        return sum / 5.0;
      }
    `,
  },
  shading: `
    ${SUBJECT_LIGHTING_SKSL}
    // Rayleigh scattering makes the body blue, and leaves the light that passes through it warm.
    const float3 SCATTERED_COLOR = float3(0.56, 0.74, 0.96);
    const float3 TRANSMITTED_COLOR = float3(0.98, 0.94, 0.95);
    const float3 DEEP_COLOR = float3(0.02, 0.16, 0.5);
    const float3 PEACH = float3(1.0, 0.72, 0.5);
    const float3 AQUA = float3(0.6, 0.88, 1.0);

    // Bragg reflection: the colour shifts toward blue as a domain turns away from the light.
    float3 addFire(float3 body, float2 texel, float2 direction, float hue, float strength) {
      float2 lattice = rotatePoint(2.0 * texel - 1.0, direction);
      float3 fire = sampleRainbow(hue + 0.42 * lattice.y);
      fire = fire * fire * float3(1.05, 0.62, 0.7) + float3(0.1, 0.48, 0.42);
      return mix(body, fire, strength * smoothstep(0.08, 0.62, lattice.x));
    }

    Material shadeSurface(Surface surface) {
      Subject subject = findSubject(surface);
      surface.tone = subject.filledTone;
      float3 ripples = computeRipples(1.2 * surface.position + 0.2 * surface.smoothTone + 7.0, 0.6);
      float2 point = 0.9 * surface.position + 0.008 * surface.normal.xy;
      float2 direction = computeDirection(huePhase + 0.08 * drift.x + 0.3 * surface.smoothTone);
      float hue = 0.48 + 0.33 * ripples.y;
      // The stone is a cabochon: milky at its crown, and clearer and deeper toward its girdle.
      float girdle = smoothstep(0.6, 1.35, computeFrameRadius(surface.position - 0.12 * lightDirection.xy));
      float clarity = smoothstep(-1.0, 0.5, 0.8 * ripples.x + 0.8 * girdle);
      float milkiness = smoothstep(0.2, 0.85, surface.tone) * (1.0 - 0.5 * girdle * clarity);
      float3 stone = mix(DEEP_COLOR, mix(TRANSMITTED_COLOR, SCATTERED_COLOR, clarity), milkiness);

      // Three layers of domains. The deeper ones are veiled, and slide under the top one with tilt.
      stone = addFire(stone, samplePattern(0.03 * tilt - 0.4 * point).rg, direction, hue + 0.35, 0.4);
      stone = addFire(stone, samplePattern(point + 0.015 * tilt).rg, direction.yx, hue + 0.12, 0.35 + 0.5 * clarity);
      float2 topLayer = samplePattern(point).ba;
      stone = addFire(stone, topLayer, direction, hue + 0.2 * ripples.z, 0.3 + 0.7 * clarity * clarity);
      float pinfire = smoothstep(0.7, 1.05, rotatePoint(2.0 * topLayer - 1.0, direction).x);
      stone = mix(stone, float3(1.1), 0.25 * surface.highlight + 0.55 * pinfire * clarity);

      // Clothes are the milky body alone, because patches of fire would look like stains on them.
      float3 clothingColor = 0.8 * TRANSMITTED_COLOR + 0.26 * sampleRainbow(0.72 + 0.2 * ripples.y + 0.3 * surface.normal.x + 0.1 * tilt.x);
      return mixMaterials(
        coatSubject(lightSubject(surface, subject, PEACH, AQUA), surface, subject, mix(clothingColor, stone, 0.45 * subject.sceneWeight)),
        paintSurface(surface, stone, 0.75),
        subject.coverage);
    }
  `,
};
