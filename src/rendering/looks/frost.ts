import type { LookDefinition } from './lookDefinition';
import { SUBJECT_LIGHTING_SKSL } from '../shaders/subjectLighting';
import { SUBJECT_MODEL_SKSL } from '../shaders/subjectModel';

/** A frozen window: ice ferns grow in from the frame, refract the picture and glint. */
export const frost: LookDefinition = {
  id: 'frost',
  name: 'Frost',
  baseSaturation: 1,
  shading: `
    ${SUBJECT_LIGHTING_SKSL}
    const float3 DEEP_ICE_COLOR = float3(0.01, 0.06, 0.17);
    const float3 THIN_ICE_COLOR = float3(0.07, 0.32, 0.6);
    const float3 COLD_FILTER = float3(0.78, 0.98, 1.18);
    const float3 RIME_COLOR = float3(0.42, 0.8, 1.0);

    Material shadeSurface(Surface surface) {
      Subject subject = findSubject(surface);
      float radius = computeFrameRadius(surface.position);
      float backdrop = subject.backdropWeight;
      // Ice absorbs red. The dark blue also lets white crystals show against a white wall.
      float3 ice = mix(DEEP_ICE_COLOR, THIN_ICE_COLOR, surface.tone * surface.tone * (1.0 - 0.75 * smoothstep(0.6, 1.15, radius)));
      Material material = mixMaterials(
        lightSubject(surface, subject, float3(0.8, 0.9, 1.0), RIME_COLOR),
        paintSurface(surface, ice, surface.tone),
        0.97 * backdrop);
      material.gain *= mix(COLD_FILTER, float3(1), subject.skinWeight);
      float scatter = 0.42 * computeBump(distance(surface.position, 0.9 * lightDirection.xy) / 0.75) * surface.tone;
      material = addLight(material, 0.5 * (1.0 - surface.tone) * smoothstep(0.7, 1.25, radius) * subject.foregroundWeight * THIN_ICE_COLOR);
      return addLight(material, backdrop * scatter * RIME_COLOR);
    }
  `,
  pattern: {
    pixelsPerUnit: 900,
    filter: 'linear',
    sksl: `
      // The density of a dendrite whose stem runs from the origin to (size, 0). Ice is hexagonal,
      // so branches leave the stem, and barbs leave the branches, at about 60 degrees.
      float computeDendrite(float2 point, float size, float seed) {
        float height = abs(point.y);
        if (height > 0.3 * size || point.x > size || point.x < 0.0) return 0.0;
        float spacing = 0.007 + 0.026 * size;
        float root = point.x - 0.6 * height - 4.5 * height * height / size;
        float branchIndex = floor(root / spacing + 0.25 * sign(point.y) + 0.5);
        float branchDistance = 0.75 * abs(root - (branchIndex - 0.25 * sign(point.y)) * spacing);
        float2 random = hashCell(float2(branchIndex, 90.0 * seed + sign(point.y))).xy;
        float progress = saturate(branchIndex * spacing / size);
        float reach = size * (0.3 + 0.7 * random.x * random.x) * min(0.36 * (1.0 - progress), 0.14 + 0.5 * progress);
        float taper = saturate(1.0 - height / (reach + 1e-4));
        float stem = computeBump(height / (0.0012 + 0.006 * (size - point.x)));
        float branch = computeBump(branchDistance / (0.0015 + 0.0016 * taper)) * smoothstep(0.0, 0.15, taper);
        float blade = saturate((0.5 * spacing * sqrt(taper) - branchDistance) / 0.003);
        float barbs = blade * (0.26 + 0.33 * computeWave((height - 0.8 * branchDistance) / 0.0065 + random.y));
        float glaze = 0.36 * computeBump(height / (0.26 * (size - point.x) + 1e-4));
        return max(max(stem, glaze), max(branch, barbs) * (0.6 + 0.4 * random.y));
      }

      // Dendrites rooted along y, which grow toward x. Returns density, and density times facet angle.
      float2 growBorder(float2 point, float seed, float size) {
        float2 ice = float2(0);
        for (int layer = 0; layer < 3; layer++) {
          float spacing = 0.36 * size;
          for (int neighbor = -2; neighbor <= 2; neighbor++) {
            if (point.x > size) break;
            float rootIndex = floor(point.y / spacing) + float(neighbor);
            float4 random = hashCell(float2(rootIndex, seed + 13.0 * float(layer)));
            float2 local = rotatePoint(
              point - float2(0, (rootIndex + random.x) * spacing), normalizeSafely(float2(1, 2.6 * random.y - 1.3)));
            local.y -= (0.7 * random.z - 1.1 * random.y + 0.2) * local.x * local.x / size;
            // The corners of a window are coldest, so the longest dendrites grow there.
            float growth = 0.42 + 0.2 * random.w + 0.38 * smoothstep(0.1, 0.55, abs(rootIndex + 0.5) * spacing);
            float density = computeDendrite(local, size * growth, random.x);
            ice = mix(ice, float2(1, fract(random.z + 0.3 * step(0.0, local.y))), density * (1.0 - 0.2 * float(layer)));
          }
          size *= 0.62;
        }
        return ice;
      }

      // Density in r, density times facet angle in g, glints in b, and their phase in a.
      float4 bakePattern(float2 position) {
        float2 inset = halfExtent - abs(position) + 0.02;
        float2 size = 0.26 + 0.42 * halfExtent;
        float2 ice = max(
          growBorder(float2(inset.x, position.y), 3.0 + sign(position.x), size.x),
          growBorder(float2(inset.y, position.x), 8.0 + sign(position.y), size.y));
        float rime = computeBump(inset.x * inset.y / (inset.x + inset.y) / (0.05 + 0.17 * computeFractalNoise(9.0 * position)));
        ice = mix(ice, float2(1, computeNoise(14.0 * position)), rime * (0.16 + 0.26 * computeNoise(260.0 * position)));

        float4 random = hashCell(floor(9.0 * position));
        float2 offset = abs(fract(9.0 * position) - 0.3 - 0.4 * random.xy) / (0.1 + 0.2 * random.z);
        float glint = saturate(1.0 - length(offset)) * 0.016 / (offset.x * offset.y + 0.008);
        return float4(ice, glint * (1.0 - smoothstep(0.15, 0.3, min(inset.x, inset.y))) * step(0.55, random.z), random.w);
      }
    `,
  },
  sceneControls: `
    // The colour of lit ice in rgb, and coverage in a.
    float4 computeSceneControls(float2 position) {
      float hue = huePhase + 0.7 * (position.x + position.y);
      // A piecewise linear fit to the red and green of sampleRainbow.
      float2 ramp = clamp(abs(fract(hue - float2(0, 0.345)) - 0.5), 0.105, 0.38);
      return float4(float2(0.72, 0.87) + float2(0.58, 0.29) * ramp, 0.992, 1);
    }
  `,
  controlsScale: 0.5,
  controls: `
    ${SUBJECT_MODEL_SKSL}

    float4 computeControls(Surface surface) {
      Subject subject = findSubject(surface);
      // Frost also grows over hair.
      float coverage = (1.0 - subject.skinWeight) * (1.0 - computeHeadProximity(subject.head, 0.42, 0.66));
      return float4(computeSceneControls(surface.position).rgb, coverage);
    }
  `,
  hasRefraction: true,
  detail: `
    const float2 REFRACTION = float2(0.012, 0.018);
    const float3 SCATTER_COLOR = float3(0.14, 0.27, 0.4);
    const float3 TRANSMITTANCE = float3(0.45, 0.75, 1.0);

    float3 shadeDetail(Detail detail) {
      float phase = 2.0 * huePhase + driftPhase;
      float sheen = computeWave(detail.pattern.g / (detail.pattern.r + 0.01) + phase);
      float3 refracted = TRANSMITTANCE * sampleSource(detail.position + REFRACTION * detail.pattern.r);
      float3 ice = mix(refracted, detail.controls.rgb, 0.36 + 0.7 * sheen) + SCATTER_COLOR;
      float glint = detail.pattern.b * computeWave(detail.pattern.a + 2.0 * phase);
      return detail.color + detail.controls.a * (detail.pattern.r * (ice - detail.color) + glint);
    }
  `,
};
