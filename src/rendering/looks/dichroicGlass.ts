import type { LookDefinition } from './lookDefinition';
import { BACKDROP_SHADING_SKSL, BACKDROP_SKSL } from '../shaders/backdrop';

/** Overlapping coated panes. Each transmits one colour and reflects its complement. */
export const dichroicGlass: LookDefinition = {
  id: 'dichroic-glass',
  name: 'Dichroic Glass',
  baseSaturation: 1,
  shading: `
    ${BACKDROP_SHADING_SKSL}

    Material shadeSurface(Surface surface) {
      Material subject = applyCrossLight(surface, sampleRainbow(huePhase + 0.55), sampleRainbow(huePhase + 0.88));
      return mixMaterials(subject, paintBackdrop(subject, surface, 0.0), 0.6);
    }
  `,
  pattern: {
    pixelsPerUnit: 900,
    filter: 'linear',
    sksl: `
      const int PANE_COUNT = 9;
      const float2 THICKNESS_OFFSET = float2(0.006, 0.008);
      const float2 SHADOW_OFFSET = float2(0.04, 0.06);

      float computeBoxDistance(float2 point, float2 axis, float2 halfSize) {
        float2 outset = abs(rotatePoint(point, axis)) - halfSize;
        return max(outset.x, outset.y);
      }

      // The density of each of three coatings in rgb, and polished edges in a.
      float4 bakePattern(float2 position) {
        float3 density = float3(0);
        float3 coating = float3(1, 0, 0);
        float edges = 0.0;
        for (int index = 0; index < PANE_COUNT; index++) {
          float4 random = hashCell(float2(index, 4));
          float turns = float(index) / float(PANE_COUNT);
          float2 point = position - halfExtent * computeDirection(turns) * (0.78 + 0.2 * random.x);
          float2 axis = computeDirection(0.13 - turns + 0.08 * random.y);
          float2 halfSize = float2(0.3, 0.13) + float2(0.1, 0.07) * random.zw;
          float front = computeBoxDistance(point, axis, halfSize);
          float back = computeBoxDistance(point - THICKNESS_OFFSET, axis, halfSize);
          float shadow = 1.0 - smoothstep(-0.025, 0.025, computeBoxDistance(point - SHADOW_OFFSET, axis, halfSize));
          float face = saturate(0.5 - front / 0.0015);
          float side = abs(saturate(0.5 - back / 0.0015) - face);
          float along = dot(rotatePoint(point, axis), float2(1, 0.6)) / halfSize.x;
          density = max(density, coating * max(max(face * (0.74 + 0.26 * along), side), 0.3 * shadow));
          float glare = face * 0.26 * saturate(1.0 - 2.2 * abs(along)) * smoothstep(0.0, 0.015, along);
          edges = max(edges * (1.0 - 0.5 * face), glare + computeBump(front / 0.0028) * (0.45 + 0.55 * computeWave(0.6 * along)));
          coating = coating.brg;
        }
        return float4(density, edges);
      }
    `,
  },
  controls: `
    ${BACKDROP_SKSL}

    // The band that the first coating reflects in rgb, and coverage in a. It shifts with the angle.
    float4 computeControls(Surface surface) {
      float angle = dot(surface.position, float2(0.4, 0.3)) + 0.08 * surface.normal.x + 0.05 * drift.y;
      float3 band = sampleRainbow(huePhase + angle);
      band *= band;
      return float4(band * band, computeBackdropWeight(surface));
    }
  `,
  detail: `
    float3 shadeDetail(Detail detail) {
      float4 panes = detail.pattern * detail.controls.a;
      float3 band = detail.controls.rgb;
      // The bands of the other two coatings are a third of the spectrum apart.
      float3 transmittance = (1.0 - panes.r * band) * (1.0 - panes.g * band.gbr) * (1.0 - panes.b * band.brg);
      // The reflection shows only where little light comes through the glass.
      float reflection = 0.55 * saturate(1.0 - 1.6 * detail.color.g);
      return mix(mix(float3(reflection), detail.color, transmittance), float3(1), panes.a);
    }
  `,
};
