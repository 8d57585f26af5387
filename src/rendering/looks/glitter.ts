import { MATERIAL_REGION_SHADING_SKSL, MATERIAL_REGION_SKSL } from '../shaders/materialRegion';
import type { LookDefinition } from './lookDefinition';

const GLARE_SKSL = `
  // From 0 to 1: the share of flakes that face the light, which peaks along a curved band.
  float computeGlare(Surface surface) {
    float bow = 0.16 * computeWave(dot(surface.position, float2(0.7, -0.5)) + 0.08 * drift.x);
    return computeWave(huePhase + dot(surface.position, float2(0.6, 0.85)) + bow + 0.3 + 0.25 * surface.normal.x);
  }

  // The bed recedes out of focus toward the top and bottom of the frame.
  float computeDefocus(float2 position) {
    return smoothstep(0.5, 1.05, abs(dot(position / halfExtent, float2(0.35, 0.9)))) * (1.0 - computeTorsoWeight(position));
  }
`;

/** A bed of rose gold micro-flakes, with holographic flakes that each flash at their own angle. */
export const glitter: LookDefinition = {
  id: 'glitter',
  name: 'Glitter',
  baseSaturation: 1,
  pattern: {
    pixelsPerUnit: 720,
    period: 0.6,
    filter: 'linear',
    sksl: `
      const float PERIOD = 0.6;

      // One flake for each cell. xyz are three groups that flash separately, and w is the reflectance.
      float4 scatterFlakes(float2 position, float cellCount, float radius, float flashShare, float bloom) {
        float2 point = cellCount * position / PERIOD;
        float4 sum = float4(0);
        for (int y = -1; y <= 1; y++) {
          for (int x = -1; x <= 1; x++) {
            float2 cell = floor(point) + float2(x, y);
            float4 flake = hashCell(mod(cell, cellCount) + cellCount);
            float2 offset = abs(point - cell - flake.xy) / radius;
            float shape = 1.0 - smoothstep(0.55, 1.25, length(offset));
            float spikes = computeBump(length(offset) / 7.0) * computeBump(min(offset.x, offset.y) / 0.36);
            shape += bloom * (0.85 * spikes + 0.5 * exp(-0.7 * length(offset)));
            float3 group = step(abs(3.0 * flake.z / flashShare - float3(0.5, 1.5, 2.5)), float3(0.5));
            sum = max(sum, shape * float4(group, flake.w * flake.w));
          }
        }
        return sum;
      }

      float4 bakePattern(float2 position) {
        float4 fine = scatterFlakes(position, 100.0, 0.52, 0.3, 0.0);
        float3 coarse = scatterFlakes(position, 30.0, 0.26, 0.3, 0.0).rgb;
        float3 flared = scatterFlakes(position, 7.0, 0.075, 0.45, 1.0).rgb;
        return float4(max(0.7 * fine.rgb, max(coarse, flared)), fine.a);
      }
    `,
  },
  shading: `
    ${MATERIAL_REGION_SHADING_SKSL}
    ${GLARE_SKSL}
    const float3 SHADE_COLOR = float3(0.2, 0.02, 0.27);
    const float3 BODY_COLOR = float3(0.78, 0.27, 0.44);
    const float3 GLARE_COLOR = float3(1.05, 0.7, 0.46);

    // The aperture's image of one flashing flake for each cell.
    float computeBokeh(float2 point) {
      float4 flake = hashCell(floor(point));
      float radius = distance(fract(point), 0.35 + 0.3 * flake.xy) / (0.22 + 0.13 * flake.z);
      return (1.0 - smoothstep(0.72, 1.0, radius)) * flake.w * computeWave(7.0 * flake.z + 2.0 * huePhase + driftPhase);
    }

    Material shadeSurface(Surface surface) {
      MaterialRegion region = computeMaterialRegion(surface);
      float glare = computeGlare(surface) * (0.28 + 0.7 * region.brightness);
      float3 color = mix(mix(SHADE_COLOR, BODY_COLOR, smoothstep(-0.2, 0.55, glare)), GLARE_COLOR, smoothstep(0.45, 1.0, glare));
      float3 bokeh = float3(0.6, 0.5, 0.34) * computeBokeh(rotatePoint(surface.position, float2(11, 5)))
        + float3(0.6, 0.3, 0.45) * computeBokeh(rotatePoint(surface.position, float2(9, -13)))
        + float3(0.6, 0.5, 0.45) * computeBokeh(rotatePoint(surface.position, float2(24, 9)));
      color += bokeh * computeDefocus(surface.position);
      return mixMaterials(
        glazeSubject(surface, GLARE_COLOR, float3(0.95, 0.3, 0.7), 0.25),
        paintOpaque(surface, color * smoothstep(-0.1, 1.05, region.brightness), 0.8),
        region.coverage);
    }
  `,
  controls: `
    ${MATERIAL_REGION_SKSL}
    ${GLARE_SKSL}

    // The flash of each group in xyz, and the coverage of the bed in w.
    float4 computeControls(Surface surface) {
      MaterialRegion region = computeMaterialRegion(surface);
      // The angle changes within a few flakes, so neighbours of one group do not flash together.
      float angle = 2.0 * computeNoise(21.0 * surface.position) + 3.0 * huePhase + 2.0 * driftPhase;
      float3 flash = smoothstep(0.35, 0.95, abs(2.0 * fract(angle + float3(0, 1, 2) / 3.0) - 1.0));
      float coverage = region.coverage * (1.0 - 0.85 * computeDefocus(surface.position));
      float backdrop = coverage * (0.45 + 0.55 * computeGlare(surface)) * smoothstep(-0.2, 0.85, region.brightness);
      // Loose flakes lie on the subject's highlights, but not on skin, where they look like blemishes.
      float dusting = surface.highlight * (1.0 - smoothstep(0.15, 0.6, surface.skinWeight));
      return float4(flash * max(backdrop, 0.8 * dusting), coverage);
    }
  `,
  detail: `
    const float3x3 FLASH_COLORS = float3x3(1.5, 1.3, 0.8, 1.4, 1.0, 1.4, 0.7, 1.3, 1.6);

    float3 shadeDetail(Detail detail) {
      float bed = 1.0 + detail.controls.a * (1.05 * detail.pattern.a - 0.36);
      return detail.color * bed + FLASH_COLORS * (detail.pattern.rgb * detail.controls.rgb);
    }
  `,
};
