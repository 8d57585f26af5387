import type { LookDefinition } from './lookDefinition';
import { MATERIAL_REGION_SHADING_SKSL, MATERIAL_REGION_SKSL } from '../shaders/materialRegion';

const WING_SKSL = `
  // The distance from the wing's root, which is below the bottom left corner, and the bowed angle around it.
  float2 computeWingPoint(float2 position) {
    float2 fromRoot = position - halfExtent * float2(-1, 1) - float2(-0.12, 0.1);
    float radius = length(fromRoot);
    return float2(radius, atan(fromRoot.x, -fromRoot.y) - 0.27 * radius);
  }

  // Counts wing cells, so a vein lies at each integer.
  float computeCellCoordinate(float2 wingPoint) {
    return 6.5 * wingPoint.y + 0.18 * sin(11.0 * wingPoint.y + 2.0 * wingPoint.x);
  }

  // The signed distance into the black margin, which cuts off the top right corner.
  float computeMarginDepth(float2 wingPoint) {
    return wingPoint.x - 2.0 * length(halfExtent) + 0.13;
  }
`;

/** A morpho butterfly's wing, close up: rows of scales that reflect only blue, between black veins. */
export const morpho: LookDefinition = {
  id: 'morpho',
  name: 'Morpho',
  baseSaturation: 1,
  pattern: {
    pixelsPerUnit: 720,
    filter: 'linear',
    sksl: `
      ${WING_SKSL}
      const float SCALE_LENGTH = 0.03;
      const float SCALE_WIDTH = 0.017;

      // Two groups of scales that shimmer in turn in xy, veins in z and the margin's white spots in w.
      float4 bakePattern(float2 position) {
        float2 wingPoint = computeWingPoint(position);
        float row = floor(wingPoint.x / SCALE_LENGTH);
        float along = wingPoint.x / SCALE_LENGTH - row;
        float arc = wingPoint.y * SCALE_LENGTH / SCALE_WIDTH;
        float lateral = 2.0 * fract(arc * row + 0.38 * row) - 1.0;
        // The next row shows beyond the rounded tip.
        float tipDistance = 1.0 - along - 0.38 * (1.0 - sqrt(max(1.0 - lateral * lateral, 0.0)));
        if (tipDistance < 0.0) {
          row += 1.0;
          along -= 1.0;
          lateral = 2.0 * fract(arc * row + 0.38 * row) - 1.0;
        }
        float2 random = hashCell(float2(floor(arc * row + 0.38 * row), row)).xy;
        float scale = mix(0.3, 1.0, smoothstep(-0.3, 0.8, along)) * (1.0 - 0.3 * smoothstep(0.6, 1.0, abs(lateral))) * (0.8 + 0.2 * random.y);

        float across = abs(2.0 * fract(computeCellCoordinate(wingPoint)) - 1.0);
        float halfWidth = wingPoint.x / 13.0;
        float marginDepth = computeMarginDepth(wingPoint);
        float veinDistance = (1.0 - across) * halfWidth;
        float vein = max(1.0 - smoothstep(0.003, 0.008, veinDistance), 0.85 * exp(-50.0 * veinDistance));
        float spotDistance = length(float2((across - 0.5) * halfWidth, marginDepth - 0.075));
        float spot = 1.0 - smoothstep(0.009, 0.016, min(spotDistance, length(float2(0.4 * across * halfWidth, marginDepth - 0.16 + 0.1 * across * across)) + 0.004));
        return float4(scale * random.x, scale * (1.0 - random.x), vein, spot * (0.65 + 0.35 * scale));
      }
    `,
  },
  shading: `
    ${MATERIAL_REGION_SHADING_SKSL}
    ${WING_SKSL}
    const float3 VELVET_COLOR = float3(0.0, 0.0, 0.05);
    const float3 GRAZING_COLOR = float3(0.05, 0.02, 0.5);
    const float3 BODY_COLOR = float3(0.0, 0.32, 1.05);
    const float3 PEAK_COLOR = float3(0.06, 0.9, 1.15);

    Material shadeSurface(Surface surface) {
      MaterialRegion region = computeMaterialRegion(surface);
      float2 wingPoint = computeWingPoint(surface.position);
      float cell = computeCellCoordinate(wingPoint);
      // The lamellae reflect shorter wavelengths as the pleated wing turns from the light.
      float pleat = 0.1 * computeWave(cell + 0.2) + 0.09 * computeNoise(float2(9.0 * cell, 3.0 * wingPoint.x));
      float facing = computeWave(huePhase + 0.95 * wingPoint.x + pleat + 0.25 * surface.normal.x + 0.05 * drift.y - 0.2);
      // A subject without a face is modelled by its own tone.
      facing = saturate(mix(surface.tone, facing, region.coverage) * region.brightness + 0.4 * surface.highlight);
      float3 color = mix(mix(GRAZING_COLOR, BODY_COLOR, smoothstep(-0.15, 0.55, facing)), PEAK_COLOR, smoothstep(0.45, 1.1, facing));
      color += 0.55 * (1.0 - region.coverage) * smoothstep(0.75, 1.05, surface.tone);
      float margin = smoothstep(-0.05, 0.045, computeMarginDepth(wingPoint) + 0.5 * pleat * computeWave(cell));
      return mixMaterials(
        glazeSubject(surface, float3(0.62, 0.6, 0.95), float3(0.15, 0.3, 1.2), 0.25),
        paintOpaque(surface, mix(color, VELVET_COLOR, margin) * smoothstep(0.0, 1.0, region.brightness), 0.8),
        max(region.coverage, region.sceneWeight));
    }
  `,
  controls: `
    ${MATERIAL_REGION_SKSL}

    // The reflectance of each group of scales in xy, the opacity of veins in z and coverage in w.
    float4 computeControls(Surface surface) {
      MaterialRegion region = computeMaterialRegion(surface);
      float shimmer = computeWave(3.0 * huePhase + driftPhase + dot(surface.position, float2(3, 5)));
      float2 reflectance = 0.5 + 0.45 * float2(shimmer, 1.0 - shimmer);
      return region.coverage * float4(reflectance, 1.0 - 0.9 * region.torsoWeight, 1);
    }
  `,
  detail: `
    float3 shadeDetail(Detail detail) {
      float4 wing = detail.pattern * detail.controls;
      return detail.color * ((1.0 - detail.controls.w + 2.0 * (wing.x + wing.y)) * (1.0 - wing.z)) + wing.w;
    }
  `,
};
