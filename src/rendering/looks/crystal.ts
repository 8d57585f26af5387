import type { Size } from '@/domain/geometry';

import type { LookDefinition } from './lookDefinition';
import type { Rect } from '../graphics/pictureSpace';
import { SUBJECT_LIGHTING_SKSL } from '../shaders/subjectLighting';
import { SUBJECT_MODEL_SKSL } from '../shaders/subjectModel';

/** Rows inscribed in the table, in the coordinates of `point` in `bakePattern`. */
const TABLE_ROWS = [
  { top: -0.35, bottom: -0.29, halfWidth: 0.125 },
  { top: -0.29, bottom: -0.22, halfWidth: 0.21 },
  { top: -0.22, bottom: 0.22, halfWidth: 0.305 },
  { top: 0.22, bottom: 0.29, halfWidth: 0.21 },
  { top: 0.29, bottom: 0.35, halfWidth: 0.125 },
];

function listClearRects(extent: Size): Rect[] {
  'worklet';
  const scaleX = 0.25 + 0.75 * extent.width;
  const scaleY = 0.25 + 0.75 * extent.height;
  return TABLE_ROWS.map(({ top, bottom, halfWidth }) => ({
    x: -scaleX * halfWidth,
    y: scaleY * top - 0.12 * (extent.height - 1),
    width: 2 * scaleX * halfWidth,
    height: scaleY * (bottom - top),
  }));
}

/** The view through a brilliant-cut gem: a clear table, ringed by facets that refract and disperse. */
export const crystal: LookDefinition = {
  id: 'crystal',
  name: 'Crystal',
  baseSaturation: 1,
  shading: `
    ${SUBJECT_LIGHTING_SKSL}
    const float3 TABLE_COLOR = float3(0.58, 0.7, 0.98);

    Material shadeSurface(Surface surface) {
      Subject subject = findSubject(surface);
      Material material = lightSubject(surface, subject, float3(0.95, 0.92, 1.0), float3(0.58, 0.8, 1.0));
      float backdrop = subject.backdropWeight;
      material.gain *= mix(float3(1), TABLE_COLOR, backdrop);
      // The table mirrors a strip light, with spectral borders.
      float offset = dot(surface.position - 0.6 * lightDirection.xy, float2(3.6, 2.4));
      float3 glare = float3(computeBump(offset - 0.22), computeBump(offset), computeBump(offset + 0.22));
      return addLight(material, 0.7 * backdrop * surface.tone * glare);
    }
  `,
  pattern: {
    pixelsPerUnit: 1080,
    filter: 'nearest',
    sksl: `
      const float SYMMETRY_ORDER = 10.0;
      const int TIER_COUNT = 6;
      const float TABLE_RADIUS = 0.385;
      const float TIER_RATIO = 1.21;
      const float FRINGE_WIDTH = 0.03;

      // The pavilion behind the facets: radial splinters, each cut across by a chevron. Returns the
      // splinter's phase in x, and its dispersion in y.
      float2 findPavilionFacet(float2 point) {
        float sector = 36.0 * atan(point.y, point.x + 1e-5) / TAU;
        float tier = 5.0 * length(point) + 2.6 * abs(fract(0.5 * sector) - 0.5);
        float3 random = hashCell(floor(float2(sector, tier))).xyz;
        return float2(0.6 * random.x + 0.7 * random.y * fract(tier), step(0.66, random.z) * fract(sector));
      }

      float computeSegmentDistance(float2 point, float2 segment) {
        return length(point - segment * saturate(dot(point, segment) / dot(segment, segment)));
      }

      // Slope in rg, dispersion in b, and in a: 0 on the table, 0.5 on a facet and 1 on an edge.
      float4 bakePattern(float2 position) {
        float2 point = (position + float2(0, 0.24 * (halfExtent.y - 0.5))) / (0.25 + 1.5 * halfExtent);
        float sector = SYMMETRY_ORDER * fract(atan(point.y, point.x + 1e-5) / TAU);
        // In one mirrored half sector, the edges of a brilliant are a single outward zigzag.
        float2 folded = length(point) * computeDirection(abs(fract(sector) - 0.5) / SYMMETRY_ORDER);
        float2 border = computeDirection(0.5 / SYMMETRY_ORDER);
        float2 vertex = TABLE_RADIUS * border;
        if (folded.x < vertex.x) return float4(0.5, 0.5, 0, 0);
        float edgeDistance = folded.x - vertex.x;
        float tier = 0.0;
        for (int index = 0; index < TIER_COUNT; index++) {
          float2 edge = TIER_RATIO * length(vertex) * (vertex.y > 0.01 ? float2(1, 0) : border) - vertex;
          tier += step(0.0, sign(edge.y) * dot(folded - vertex, float2(edge.y, -edge.x)));
          edgeDistance = min(edgeDistance, computeSegmentDistance(folded - vertex, edge));
          vertex += edge;
        }
        float column = mod(floor(sector + 0.5 * tier) - 0.5 * tier + 0.5, SYMMETRY_ORDER);
        float4 random = hashCell(float2(2.0 * column, tier));
        float2 splinter = findPavilionFacet(point + 0.4 * (random.xy - 0.5));
        float sweep = computeWave(1.9 * dot(point, computeDirection(random.w)));
        float fringe = saturate(1.0 - edgeDistance / FRINGE_WIDTH);
        // Neighbouring facets face far apart, so that they never flash together.
        float2 slope = computeDirection(0.4 * column + 0.5 * tier + 0.15 * random.z + 0.2 * sweep + 0.33 * splinter.x);
        return float4(0.5 + 0.5 * slope, max(splinter.y, sweep * fringe), 0.5 + 0.5 * computeBump(edgeDistance / 0.0048));
      }
    `,
  },
  sceneControls: `
    // The slope that flashes in rg, and coverage in a.
    float4 computeSceneControls(float2 position) {
      float turns = huePhase + 0.12 * drift.y + 0.3 * position.y;
      return float4(computeWave(turns), computeWave(turns - 0.25), 0, 1);
    }
  `,
  controls: `
    ${SUBJECT_MODEL_SKSL}

    float4 computeControls(Surface surface) {
      return float4(computeSceneControls(surface.position).rgb, findSubject(surface).foregroundWeight);
    }
  `,
  listClearRects,
  hasRefraction: true,
  detail: `
    const float REFRACTION = 0.09;
    const float3 SHADOW_COLOR = float3(0.2, 0.28, 0.56);
    const float3 FLASH_COLOR = float3(1.0, 1.06, 1.25);
    const float3 FIRE_BIAS = float3(0.2, 0.19, 0.15);
    const float3 FIRE_GAIN = float3(1.9, 1.3, 1.7);
    const float3 CHANNEL_PHASES = float3(0, 0.33, 0.67);

    float3 shadeDetail(Detail detail) {
      float2 slope = detail.pattern.rg - 0.5;
      float alignment = 0.5 + 2.0 * dot(slope, detail.controls.rg - 0.5);
      float flash = alignment * alignment;
      float3 refracted = sampleSource(detail.position - REFRACTION * slope);
      float3 facet = mix(refracted * (SHADOW_COLOR + 0.6 * alignment), FLASH_COLOR, 0.7 * (flash + detail.pattern.a) - 0.3);
      // Each wavelength leaves the stone at its own angle.
      float3 fire = abs(fract(detail.pattern.b + alignment - CHANNEL_PHASES) - 0.5) - FIRE_BIAS;
      facet += FIRE_GAIN * fire * (detail.pattern.b * (0.4 + 0.7 * alignment));
      return mix(detail.color, facet, detail.controls.a * min(2.0 * detail.pattern.a, 1.0));
    }
  `,
};
