import { BACKDROP_SHADING_SKSL, BACKDROP_SKSL } from '../shaders/backdrop';
import type { LookDefinition } from './lookDefinition';

/** A morpho butterfly's wings: black veins and margins, and rows of scales that reflect only blue. */
export const morpho: LookDefinition = {
  id: 'morpho',
  name: 'Morpho',
  baseSaturation: 1,
  pattern: {
    pixelsPerUnit: 720,
    filter: 'linear',
    sksl: `
      const float2 SCALE_SIZE = float2(0.0125, 0.02);
      const float VEINS_PER_RADIAN = 4.2;

      // Reflectance in x, white spots in y, the position between two veins in z, and a value per wing cell in w.
      float4 bakePattern(float2 position) {
        float2 fromRoot = float2(abs(position.x) + 0.04, position.y - 0.3 * halfExtent.y);
        float radius = length(fromRoot);
        float angle = atan(fromRoot.y, fromRoot.x);
        angle *= 1.0 + 0.42 * radius;

        float cell = VEINS_PER_RADIAN * angle;
        float across = abs(2.0 * fract(cell) - 1.0);
        float halfWidth = 0.5 * radius / VEINS_PER_RADIAN;
        float2 framePoint = position * position / (halfExtent * halfExtent);
        float outward = sqrt(length(framePoint));
        float vein = smoothstep(0.001, 0.008, (1.0 - across) * halfWidth - 0.004 * outward);
        // The blue ends in one rounded tip for each cell.
        float blue = 1.0 - smoothstep(0.84, 0.97, outward + 0.09 * across * across);
        float spot = 1.0 - smoothstep(0.007, 0.015, length(float2(0.55 * across * halfWidth, 0.6 * (outward - 0.975))));

        // Each scale brightens toward its rounded tip, which overlaps the next row.
        float row = radius / SCALE_SIZE.y;
        float arc = atan(fromRoot.y, fromRoot.x) * SCALE_SIZE.y / SCALE_SIZE.x;
        float lateral = 2.0 * fract(arc * floor(row)) - 1.0;
        row += 0.4 * lateral * lateral;
        float random = hashCell(floor(float2(arc * floor(row), row))).x;
        float scale = (0.66 + 0.34 * smoothstep(0.0, 0.7, fract(row))) * (0.76 + 0.24 * random);
        return float4(scale * vein * blue, spot * scale, fract(cell), hashCell(float2(floor(cell), 0)).x);
      }
    `,
  },
  shading: `
    ${BACKDROP_SHADING_SKSL}
    const float3 GRAZING_COLOR = float3(0.1, 0.06, 0.75);
    const float3 BODY_COLOR = float3(0.0, 0.42, 1.3);
    const float3 PEAK_COLOR = float3(0.16, 1.05, 1.4);

    Material shadeSurface(Surface surface) {
      float4 wing = samplePattern(surface.position);
      // The lamellae reflect shorter wavelengths as the pleated wing turns from the light.
      float radius = length(surface.position - float2(0, 0.3 * halfExtent.y));
      float facing = computeWave(huePhase + 1.15 * radius + 0.2 * wing.z + 0.14 * wing.w + 0.2 * surface.position.x
        + 0.25 * surface.normal.x + 0.05 * drift.y + 0.2);
      facing = saturate(facing * (0.2 + surface.tone) + 0.4 * surface.highlight);
      float3 color = mix(mix(GRAZING_COLOR, BODY_COLOR, smoothstep(-0.15, 0.5, facing)), PEAK_COLOR, smoothstep(0.45, 1.05, facing));
      return mixMaterials(
        applyCrossLight(surface, float3(0.4, 0.75, 1.0), float3(0.05, 0.3, 1.3)),
        paintSurface(surface, color * smoothstep(-0.05, 0.85, surface.tone), 0.8),
        computeBackdropWeight(surface));
    }
  `,
  controls: `
    ${BACKDROP_SKSL}

    float4 computeControls(Surface surface) {
      return float4(computeBackdropWeight(surface));
    }
  `,
  detail: `
    float3 shadeDetail(Detail detail) {
      return mix(detail.color, detail.color * detail.pattern.r + detail.pattern.g, detail.controls.r);
    }
  `,
};
