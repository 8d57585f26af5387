import type { LookDefinition } from './lookDefinition';
import { BACKDROP_SHADING_SKSL, BACKDROP_SKSL } from '../shaders/backdrop';

/** The view through a brilliant-cut gem: a clear table, ringed by facets that refract and disperse. */
export const crystal: LookDefinition = {
  id: 'crystal',
  name: 'Crystal',
  baseSaturation: 1,
  shading: `
    ${BACKDROP_SHADING_SKSL}

    Material shadeSurface(Surface surface) {
      float3 fire = sampleRainbow(huePhase + 0.68 + 0.5 * surface.normal.y);
      return applyCrossLight(surface, float3(0.9, 0.88, 1.0), fire);
    }
  `,
  pattern: {
    pixelsPerUnit: 1080,
    filter: 'nearest',
    sksl: `
      const int SYMMETRY_ORDER = 8;
      const float2 EIGHTH_TURN = float2(0.7071068);
      const float2 SIXTEENTH_TURN = float2(0.9238795, 0.3826834);
      const float TABLE_RADIUS = 0.33;
      const float TIER_SPACING = 0.135;
      const float FRINGE_WIDTH = 0.05;

      // Slope in rg, the facet's phase in b (0 on the table), and the distance to its edge in a.
      float4 bakePattern(float2 position) {
        float2 point = (position + float2(0, 0.3 * (halfExtent.y - 0.5))) / (0.25 + 1.5 * halfExtent);
        float2 direction = float2(1, 0);
        float2 slope = float2(0);
        float2 facet = float2(0);
        float edgeDistance = FRINGE_WIDTH;
        // Each cut tilts everything beyond it, and crossing cuts form the stars and kites of a brilliant.
        for (int tier = 0; tier < 3; tier++) {
          for (int cut = 0; cut < SYMMETRY_ORDER; cut++) {
            float cutDistance = dot(point, direction) - TABLE_RADIUS - TIER_SPACING * float(tier);
            slope += step(0.0, cutDistance) * direction;
            facet += step(0.0, cutDistance) * float2(1 + cut * cut, 1 + 7 * tier);
            edgeDistance = min(edgeDistance, abs(cutDistance));
            direction = rotatePoint(direction, EIGHTH_TURN);
          }
          direction = rotatePoint(direction, SIXTEENTH_TURN);
        }
        if (facet.x == 0.0) return float4(0.5, 0.5, 0, edgeDistance / FRINGE_WIDTH);
        float4 random = hashCell(facet);
        float sweep = computeWave(1.6 * dot(point, computeDirection(random.w)));
        slope = slope * inversesqrt(length(slope) + 0.01) + 0.7 * (random.xy - 0.5);
        return float4(0.5 + 0.17 * slope, 0.15 + 0.6 * random.z + 0.25 * sweep, edgeDistance / FRINGE_WIDTH);
      }
    `,
  },
  controls: `
    ${BACKDROP_SKSL}

    // Coverage in a.
    float4 computeControls(Surface surface) {
      return float4(1.0 - max(surface.faceWeight, computeHeadProximity(surface.position, 0.45, 0.8)));
    }
  `,
  detail: `
    const float REFRACTION = 0.42;
    const float3 GLASS_COLOR = float3(0.9, 0.96, 1.12);
    const float3 CHANNEL_PHASES = float3(0, 0.33, 0.67);

    float3 shadeDetail(Detail detail) {
      float phase = 2.0 * detail.pattern.b + huePhase;
      float flash = computeWave(phase + driftPhase);
      float3 refracted = sampleSource(detail.position - REFRACTION * (detail.pattern.rg - 0.5));
      float3 facet = GLASS_COLOR * (refracted * (0.5 + 0.7 * flash) + 0.25 * flash * flash);
      float fringe = 1.0 - detail.pattern.a;
      float3 fire = abs(2.0 * fract(phase + 0.9 * fringe - CHANNEL_PHASES) - 1.0) - 0.35;
      facet += fire * (fringe * fringe * flash * 0.8);
      float3 color = mix(detail.color, facet, detail.controls.a * saturate(7.0 * detail.pattern.b));
      return color + detail.controls.a * saturate(1.0 - 22.0 * detail.pattern.a) * 0.35;
    }
  `,
};
