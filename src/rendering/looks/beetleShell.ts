import type { LookDefinition } from './lookDefinition';
import { SUBJECT_LIGHTING_SKSL } from '../shaders/subjectLighting';
import { SUBJECT_MODEL_SKSL } from '../shaders/subjectModel';

/** Overlapping wing cases of jewel beetles: pitted emerald multilayers under hard lacquer. */
export const beetleShell: LookDefinition = {
  id: 'beetle-shell',
  name: 'Beetle Shell',
  baseSaturation: 1,
  pattern: {
    pixelsPerUnit: 1080,
    filter: 'nearest',
    sksl: `
      const float2 SPACING = float2(0.34, 0.25);
      const float2 RADII = float2(0.205, 0.4);

      // point is 1 long at the outline of a pair of wing cases.
      float4 bakeWingCases(float2 point, float2 lean) {
        float meridian = point.x * inversesqrt(1.0 - 0.85 * point.y * point.y);
        float2 slope = point * (0.55 + 0.3 * dot(point, point)) + lean;
        slope.x -= 0.9 * point.x * computeBump(point.x / 0.3);
        // Each pit has one wall in shadow and one in the light, as do the grooves along the meridians.
        float2 pitPoint = 105.0 * RADII * point;
        float2 pit = (pitPoint - findVoronoiCell(pitPoint).center) / 0.48;
        float groove = computeBump(8.0 * fract(4.0 * meridian + 0.5) - 4.0);
        float relief = computeBump(length(pit)) * (pit.x + pit.y - 0.2) - 0.2 * groove;
        float seam = smoothstep(0.004, 0.026, abs(point.x));
        return float4(0.5 + 0.5 * slope, 0.5 + relief, seam * (1.0 - smoothstep(0.97, 1.0, length(point))));
      }

      // The point on the topmost pair, and that pair's lean. Upper rows cover and shadow lower rows.
      float4 findWingCases(float2 position, inout float occlusion) {
        for (int rowOffset = -1; rowOffset <= 2; rowOffset++) {
          for (int columnOffset = 0; columnOffset <= 1; columnOffset++) {
            float row = floor(position.y / SPACING.y) + float(rowOffset);
            float2 cell = float2(floor(position.x / SPACING.x - 0.5 * row) + float(columnOffset) + 0.5 * row, row);
            float4 random = hashCell(2.0 * cell) - 0.5;
            float2 point = rotatePoint(position - cell * SPACING, computeDirection(0.07 * random.z)) / RADII;
            point.x *= 1.0 + 0.25 * point.y;
            if (length(point) < 1.0) return float4(point, 0.25 * random.xy);
            occlusion *= mix(0.15, 1.0, smoothstep(1.0, 1.22, length(point)));
          }
        }
        occlusion = 0.0;
        return float4(0);
      }

      // The slope, the fine relief and the occlusion.
      float4 bakePattern(float2 position) {
        float occlusion = 1.0;
        float4 pair = findWingCases(rotatePoint(position, float2(0.92, 0.392)), occlusion);
        return bakeWingCases(pair.xy, pair.zw) * float4(1, 1, 1, occlusion);
      }
    `,
  },
  shading: `
    ${SUBJECT_LIGHTING_SKSL}
    const float3 LIME = float3(0.42, 0.92, 0.2);
    const float3 EMERALD = float3(0.0, 0.52, 0.27);
    const float3 TEAL = float3(0.0, 0.13, 0.16);
    const float3 COPPER = float3(1.0, 0.55, 0.18);
    const float3 JADE = float3(0.0, 0.52, 0.42);
    const float3 VIOLET = float3(0.5, 0.2, 1.0);

    float3 computeCuticleColor(float2 slope) {
      float grazing = length(slope - 0.4 * computeFrontLight().xy);
      float3 color = mix(LIME, EMERALD, smoothstep(0.0, 0.3, grazing));
      color = mix(color, TEAL, smoothstep(0.22, 0.56, grazing));
      color = mix(color, 0.9 * COPPER, smoothstep(0.54, 0.76, grazing));
      return mix(color, 0.85 * VIOLET, smoothstep(0.72, 0.92, grazing));
    }

    Material shadeSurface(Surface surface) {
      Subject subject = findSubject(surface);
      surface.tone = subject.filledTone;
      float3 cuticle = computeCuticleColor(2.4 * samplePattern(surface.position).rg - float2(1.18, 1.66));
      // An object is one large dome, and clothes a jade satin.
      float3 dome = computeCuticleColor(1.5 * surface.normal.xy + float2(0.9, 0.5) * surface.position - 0.05);
      float3 satin = mix(JADE, LIME, 0.35 * computeBump(2.2 * surface.position.x + surface.normal.x - lightDirection.x));
      // Skin takes only the copper of the sequence: gold would look sallow.
      Material material = lightSubject(surface, subject, COPPER, COPPER);
      return mixMaterials(
        coatSubject(material, surface, subject, mix(satin, sqrt(dome) * surface.tone, subject.sceneWeight)),
        paintSurface(surface, cuticle * smoothstep(-0.1, 0.85, surface.tone), 0.9),
        subject.coverage);
    }
  `,
  controlsScale: 0.5,
  controls: `
    ${SUBJECT_MODEL_SKSL}

    float4 computeControls(Surface surface) {
      return float4(smoothstep(0.15, 0.9, findSubject(surface).coverage));
    }
  `,
  detail: `
    float3 shadeDetail(Detail detail) {
      // The lacquer mirrors the light with a hard edge, which the pits break up.
      float2 mirrorSlope = float2(0.5, 0.7) + float2(0.24, 0.14) * lightDirection.xy;
      float2 offset = detail.pattern.rg + 0.04 * detail.pattern.b - mirrorSlope;
      float gloss = 0.75 * saturate(1.7 - dot(offset * offset, float2(3000, 380)));
      return mix(detail.color, (detail.color * (0.5 + detail.pattern.b) + gloss) * detail.pattern.a, detail.controls.r);
    }
  `,
};
