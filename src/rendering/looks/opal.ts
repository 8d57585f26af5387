import type { LookDefinition } from './lookDefinition';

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
        point += 0.9 * float2(computeFractalNoise(1.3 * point), computeFractalNoise(1.3 * point + 31.0));
        VoronoiCell domain = findVoronoiCell(point);
        float4 random = hashCell(domain.cell);
        float across = dot(point - domain.center, computeDirection(random.y));
        float order = smoothstep(-0.7, 0.25, across) * (0.75 + 0.25 * computeNoise(float2(11.0 * across, 9.0 * random.z)));
        return 0.5 + 0.5 * order * smoothstep(-0.06, 0.06, domain.borderDistance) * computeDirection(random.x);
      }

      float4 bakePattern(float2 position) {
        float2 point = float2(0.7, 1.0) * rotatePoint(position, float2(0.8, 0.6));
        return float4(bakeDomain(9.0 * point), bakeDomain(21.0 * point + 40.0));
      }
    `,
  },
  shading: `
    // Rayleigh scattering makes the body blue, and leaves the light that passes through it warm.
    const float3 SCATTERED_COLOR = float3(0.5, 0.68, 0.95);
    const float3 TRANSMITTED_COLOR = float3(0.95, 0.92, 0.92);

    // Bragg reflection: the colour shifts toward blue as a domain turns away from the light.
    float3 addFire(float3 body, float2 texel, float angle, float hue, float strength) {
      float2 lattice = rotatePoint(2.0 * texel - 1.0, computeDirection(angle));
      float3 fire = sampleRainbow(hue + 0.3 * lattice.y - 0.3 * lattice.x);
      return mix(body, 1.08 * fire * sqrt(fire) + float3(0, 0.1, 0.04), strength * smoothstep(0.1, 0.72, lattice.x));
    }

    Material shadeSurface(Surface surface) {
      float3 cloud = computeRipples(1.1 * surface.position + 0.3 * surface.smoothTone + 7.0, 0.6);
      float2 point = 0.9 * surface.position + 0.015 * surface.normal.xy;
      float angle = huePhase + 0.08 * drift.x + 0.5 * surface.smoothTone;
      float hue = 0.56 + 0.2 * cloud.y;
      float vein = smoothstep(-0.7, 0.2, cloud.x);
      float3 stone = mix(TRANSMITTED_COLOR, SCATTERED_COLOR, vein);
      // The deep layer slides under the shallow one with tilt.
      stone = addFire(stone, samplePattern(point + 0.02 * tilt).rg, angle, hue + 0.08, 0.25 + 0.6 * vein);
      stone = addFire(stone, samplePattern(point).ba, -angle, hue - 0.05, 0.15 + 0.85 * vein * vein);
      stone = mix(stone, float3(1), 0.45 * surface.highlight);

      float skinAngle = huePhase + 0.7 * surface.normal.x + 0.5 * surface.normal.y;
      float3 sheenColor = protectSkin(sampleRainbow(0.8 + 0.25 * computeWave(skinAngle)), 1.0);
      return mixMaterials(
        createClearCoat(surface, sqrt(sheenColor), SCATTERED_COLOR, 0.16),
        paintSurface(surface, stone * smoothstep(-0.1, 0.85, surface.tone), 0.8),
        (1.0 - surface.skinWeight) * smoothstep(0.15, 0.6, surface.tone));
    }
  `,
};
