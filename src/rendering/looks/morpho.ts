import type { LookDefinition } from './lookDefinition';
import { SUBJECT_LIGHTING_SKSL } from '../shaders/subjectLighting';
import { SUBJECT_MODEL_SKSL } from '../shaders/subjectModel';

const WING_SKSL = `
  // The offset from the root of the wings, which is behind the subject's chest. x is mirrored.
  float2 computeWingOffset(float2 position) {
    return float2(abs(position.x), position.y - 0.4 * halfExtent.y);
  }
`;

/** A morpho butterfly's open wings: rows of scales that reflect only blue, inside a black margin. */
export const morpho: LookDefinition = {
  id: 'morpho',
  name: 'Morpho',
  baseSaturation: 1,
  pattern: {
    pixelsPerUnit: 720,
    filter: 'linear',
    sksl: `
      ${WING_SKSL}
      const float2 SCALE_SIZE = float2(0.021, 0.0075);
      const float CELLS_PER_RADIAN = 4.2;

      // The reflectance of slender scales that overlap in uneven rows.
      float computeScales(float radius, float angle) {
        float along = radius / SCALE_SIZE.x + 1.6 * computeNoise(float2(14.0 * angle, 7.0 * radius));
        float row = floor(along);
        float column = angle * row * SCALE_SIZE.x / SCALE_SIZE.y + 0.38 * row;
        float2 random = hashCell(float2(floor(column), row)).xy;
        float2 point = 2.0 * fract(float2(along, column)) - 1.0;
        return 0.9 + computeBump(0.8 * length(point - float2(0.5 * random.x - 0.1, 0))) * (0.55 * random.y * random.y - 0.04);
      }

      // Half the reflectance in rgb, and the margin's white spots in a.
      float4 bakePattern(float2 position) {
        float2 offset = computeWingOffset(position);
        float radius = length(offset);
        float bearing = atan(offset.x + 1e-5, -offset.y);
        // The veins bow outward.
        float angle = bearing * (1.0 - 0.3 * radius / (1.0 + 0.5 * bearing * bearing)) - 0.18 * radius * radius;
        float cell = CELLS_PER_RADIAN * angle + 0.12 * sin(9.0 * angle);
        float across = abs(2.0 * fract(cell) - 1.0);
        float halfWidth = 0.5 * radius / CELLS_PER_RADIAN;
        float2 frame = position * position / (halfExtent * halfExtent);
        // 1 at the outline, which is notched between the two forewings and above each hindwing.
        float reach = sqrt(length(frame)) - 0.08 + 0.4 * exp(-7.0 * bearing * halfExtent.y / halfExtent.x) + 0.2 * exp(-7.0 * abs(bearing - 1.2));
        // Each vein forks toward the margin.
        float veinDistance = abs(1.0 - across - 0.5 * smoothstep(0.45, 1.0, reach)) * halfWidth;
        float vein = smoothstep(0.0005, 0.004, veinDistance) * (1.0 - 0.45 * exp(-70.0 * veinDistance));

        float lobe = abs(2.0 * across - 1.0);
        float streak = computeNoise(float2(110.0 * angle, 7.0 * radius)) + computeNoise(float2(30.0 * angle, 3.0 * radius));
        float scales = computeScales(radius, angle);
        float margin = smoothstep(0.86, 0.99, reach + 0.035 * (1.0 - lobe) - 0.035 * (streak - 1.0) - 0.1 * (scales - 0.9));
        float spotDistance = length(float2(0.32 * (1.0 - lobe) * halfWidth, 0.55 * (abs(reach - 1.0) - 0.035)));
        float spot = 1.0 - smoothstep(-0.005, 0.0, spotDistance - 0.013 * scales * computeBump((bearing - 0.52) / 0.4));
        float sheen = scales * (0.78 + 0.22 * streak);
        return float4(0.5 * vein * (1.0 - 0.97 * margin) * float3(sheen, sheen * sheen, sheen), 0.85 * spot);
      }
    `,
  },
  shading: `
    ${SUBJECT_LIGHTING_SKSL}
    ${WING_SKSL}
    const float3 GRAZING_COLOR = float3(0.08, 0.06, 0.7);
    const float3 BODY_COLOR = float3(0.0, 0.38, 1.08);
    const float3 PEAK_COLOR = float3(0.1, 0.88, 1.15);
    const float3 PALE_COLOR = float3(0.55, 0.82, 1.0);

    Material shadeSurface(Surface surface) {
      Subject subject = findSubject(surface);
      float2 offset = computeWingOffset(surface.position);
      // The lamellae reflect shorter wavelengths as the wing turns from the light.
      float facing = computeWave(huePhase + 0.95 * length(offset) + 0.2 * (surface.position.x + surface.normal.x) + 0.05 * drift.y - 0.5);
      // A subject without a face is modelled by its own tone.
      facing = saturate(1.15 * mix(surface.tone, facing, subject.backdropWeight) * subject.filledTone + 0.4 * surface.highlight);
      float3 color = mix(mix(GRAZING_COLOR, BODY_COLOR, smoothstep(-0.15, 0.55, facing)), PEAK_COLOR, smoothstep(0.45, 1.1, facing));
      color += 0.55 * subject.sceneWeight * (1.0 - subject.backdropWeight) * smoothstep(0.75, 1.05, surface.tone);
      return mixMaterials(
        coatSubject(lightSubject(surface, subject, float3(0.85), PALE_COLOR), surface, subject, PALE_COLOR),
        paintSurface(surface, color * smoothstep(-0.04, 0.84, subject.filledTone), 0.8),
        max(subject.backdropWeight, subject.sceneWeight));
    }
  `,
  controlsScale: 0.5,
  controls: `
    ${SUBJECT_MODEL_SKSL}

    float4 computeControls(Surface surface) {
      return float4(findSubject(surface).backdropWeight);
    }
  `,
  detail: `
    float3 shadeDetail(Detail detail) {
      return mix(detail.color, 2.0 * detail.color * detail.pattern.rgb + detail.pattern.a, detail.controls.r);
    }
  `,
};
