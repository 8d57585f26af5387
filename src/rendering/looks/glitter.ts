import type { LookDefinition } from './lookDefinition';
import { SUBJECT_LIGHTING_SKSL } from '../shaders/subjectLighting';
import { SUBJECT_MODEL_SKSL } from '../shaders/subjectModel';

const GLARE_SKSL = `
  // From 0 to 1: the share of flakes that face the light, which peaks along a curved band.
  float computeGlare(Surface surface) {
    float bow = 0.16 * computeWave(dot(surface.position, float2(0.7, -0.5)) + 0.08 * drift.x);
    return computeWave(huePhase + dot(surface.position, float2(0.6, 0.85)) + bow + 0.3 + 0.25 * surface.normal.x);
  }

  // The bed recedes out of focus toward the top and bottom of the frame.
  float computeDefocus(float2 position) {
    return smoothstep(0.5, 1.05, abs(dot(position / halfExtent, float2(0.35, 0.9))));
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

      // Assigns flashShare of the flakes to one of three groups.
      float3 selectGroup(float randomValue, float flashShare) {
        return step(abs(3.0 * randomValue / flashShare - float3(0.5, 1.5, 2.5)), float3(0.5));
      }

      // One large flake inside each cell. flare is the strength of its bloom and diffraction spikes.
      float3 scatterLargeFlakes(float2 position, float cellCount, float radius, float flare) {
        float2 point = cellCount * position / PERIOD;
        float4 flake = hashCell(floor(point) + cellCount);
        float2 offset = abs(fract(point) - 0.33 - 0.34 * flake.xy) / radius;
        float spikes = computeBump(length(offset) / 6.5) * computeBump(min(offset.x, offset.y) / 0.36);
        float shape = 1.0 - smoothstep(0.55, 1.25, length(offset)) + flare * (0.85 * spikes + 0.5 * exp(-0.8 * length(offset)));
        return shape * selectGroup(flake.z, 0.3 + 0.3 * flare);
      }

      // Three groups of flakes that flash separately in xyz, and the reflectance of the bed in w.
      float4 bakePattern(float2 position) {
        const float CELL_COUNT = 92.0;
        float2 point = CELL_COUNT * position / PERIOD;
        float4 bed = float4(0);
        for (int y = 0; y < 2; y++) {
          for (int x = 0; x < 2; x++) {
            float2 cell = floor(point - 0.5) + float2(x, y);
            float4 flake = hashCell(mod(cell, CELL_COUNT));
            float shape = 1.0 - smoothstep(0.28, 0.6, distance(point, cell + 0.05 + 0.9 * flake.xy));
            bed = max(bed, shape * float4(0.62 * selectGroup(flake.z, 0.3), flake.w * flake.w));
          }
        }
        return max(bed, float4(scatterLargeFlakes(position, 30.0, 0.26, 0.0) + scatterLargeFlakes(position, 6.0, 0.06, 1.0), 0));
      }
    `,
  },
  shading: `
    ${SUBJECT_LIGHTING_SKSL}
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
      Subject subject = findSubject(surface);
      float glare = computeGlare(surface) * (0.3 + 0.8 * subject.filledTone);
      float3 color = mix(mix(SHADE_COLOR, BODY_COLOR, smoothstep(-0.2, 0.55, glare)), GLARE_COLOR, smoothstep(0.45, 1.0, glare));
      float3 bokeh = float3(0.6, 0.5, 0.34) * computeBokeh(rotatePoint(surface.position, float2(11, 5)))
        + float3(0.6, 0.3, 0.45) * computeBokeh(rotatePoint(surface.position, float2(9, -13)))
        + float3(0.6, 0.5, 0.45) * computeBokeh(rotatePoint(surface.position, float2(24, 9)));
      color += bokeh * computeDefocus(surface.position);
      Material material = lightSubject(surface, subject, GLARE_COLOR, float3(1.0, 0.62, 0.6));
      return mixMaterials(
        coatSubject(material, surface, subject, float3(1.1, 0.82, 0.68)),
        paintSurface(surface, color * smoothstep(-0.12, 0.88, subject.filledTone), 0.8),
        subject.backdropWeight);
    }
  `,
  controls: `
    ${SUBJECT_MODEL_SKSL}
    ${GLARE_SKSL}

    // The flash of each group in xyz, and the coverage of the bed in w.
    float4 computeControls(Surface surface) {
      Subject subject = findSubject(surface);
      // The angle changes within a few flakes, so neighbours of one group do not flash together.
      float angle = 2.0 * computeNoise(21.0 * surface.position) + 3.0 * huePhase + 2.0 * driftPhase;
      float3 flash = smoothstep(0.35, 0.95, abs(2.0 * fract(angle + float3(0, 1, 2) / 3.0) - 1.0));
      float coverage = max(subject.backdropWeight, 0.4 * subject.sceneWeight) * (1.0 - 0.85 * computeDefocus(surface.position));
      float backdrop = coverage * (0.45 + 0.55 * computeGlare(surface)) * smoothstep(-0.2, 0.7, subject.filledTone);
      // Loose flakes lie on the subject's clothes and highlights, but not on skin, where they look like blemishes.
      float dusting = max(surface.highlight * (1.0 - subject.skinWeight), 0.25 * subject.clothingWeight * surface.tone);
      return float4(flash * max(backdrop, 0.8 * dusting), coverage);
    }
  `,
  detail: `
    const float3x3 FLASH_COLORS = float3x3(1.5, 1.3, 0.8, 1.4, 1.0, 1.4, 0.7, 1.3, 1.6);

    float3 shadeDetail(Detail detail) {
      float bed = 1.0 + detail.controls.a * (0.92 * detail.pattern.a - 0.34);
      return detail.color * bed + FLASH_COLORS * (detail.pattern.rgb * detail.controls.rgb);
    }
  `,
};
