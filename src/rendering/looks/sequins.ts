import type { LookDefinition } from './lookDefinition';
import { SUBJECT_LIGHTING_SKSL } from '../shaders/subjectLighting';
import { SUBJECT_MODEL_SKSL } from '../shaders/subjectModel';

const LATTICE_SKSL = `
  const float DIAMETER = 0.0625;
  const float ROW_PITCH = DIAMETER * 2.0 / 3.0;

  float2 findCenterInRow(float2 position, float row) {
    float stagger = 0.5 * mod(row, 2.0);
    return float2(DIAMETER * (floor(position.x / DIAMETER + 0.5 - stagger) + stagger), ROW_PITCH * row);
  }

  // Each row hangs over the one below it.
  float2 findSequinCenter(float2 position) {
    float row = floor(position.y / ROW_PITCH);
    float2 upper = findCenterInRow(position, row);
    return distance(position, upper) < 0.5 * DIAMETER ? upper : findCenterInRow(position, row + 1.0);
  }
`;

const ORIENTATION_SKSL = `
  ${LATTICE_SKSL}

  // The sequin's slope relative to one that mirrors the light. The cloth waves, and each disc hangs loose.
  float2 computeMisalignment(float2 center) {
    float2 wave = computeRipples(1.25 * center + 0.4, driftPhase).yz;
    float2 jitter = hashCell(floor(2.0 * center / float2(DIAMETER, ROW_PITCH) + 0.5)).xy - 0.5;
    return 0.36 * wave + 0.44 * jitter - 0.22 * computeDirection(huePhase + 0.63);
  }

  // A half-transparent disc looks printed, so the fade is short.
  float computeOpacity(Subject subject) {
    return smoothstep(0.2, 0.8, subject.backdropWeight);
  }

  float computeFlash(float2 misalignment) {
    return 1.0 / (1.0 + dot(misalignment * misalignment, float2(20, 6)));
  }
`;

/** Cupped metallic discs, dyed in the picture's colours and sewn on a waving cloth. */
export const sequins: LookDefinition = {
  id: 'sequins',
  name: 'Sequins',
  baseSaturation: 1,
  pattern: {
    pixelsPerUnit: 720,
    period: 0.25,
    filter: 'linear',
    sksl: `
      ${LATTICE_SKSL}

      // The facet's slope in xy, occlusion in z and the polished rim in w.
      float4 bakePattern(float2 position) {
        float2 center = findSequinCenter(position);
        float2 point = (position - center) / (0.5 * DIAMETER);
        float radius = length(point);
        float2 facet = computeDirection((floor(6.0 * atan(point.y, point.x + 1e-6) / TAU) + 0.5) / 6.0);
        float2 slope = -facet * smoothstep(0.36, 0.46, dot(point, facet));

        float2 upper = findCenterInRow(position, floor(center.y / ROW_PITCH - 0.5));
        float shadow = mix(0.3, 1.0, smoothstep(0.48, 0.64, distance(position, upper) / DIAMETER));
        float disc = smoothstep(0.09, 0.2, radius) * (1.0 - smoothstep(0.9, 1.04, radius));
        float rim = computeBump((radius - 0.86) / 0.11) * (0.55 + 0.45 * point.y) + 0.4 * computeBump((radius - 0.24) / 0.09);
        return float4(0.5 + 0.5 * slope, disc * shadow, rim);
      }
    `,
  },
  shading: `
    ${SUBJECT_LIGHTING_SKSL}
    ${ORIENTATION_SKSL}
    // Decides the dye where the picture is too dark to have a hue.
    const float3 SHADOW_DYE = float3(0.035, 0.03, 0.04);

    // Saturates weak colours most, so a beige wall turns gold and a grey one steel blue.
    float3 computeDye(float3 color) {
      color = exposureGain * color + SHADOW_DYE;
      float3 absorption = 1.0 - color / getMaxChannel(color);
      return 1.0 - absorption * 1.08 / (getMaxChannel(absorption) + 0.14);
    }

    Material shadeSurface(Surface surface) {
      Subject subject = findSubject(surface);
      float2 center = findSequinCenter(surface.position);
      float2 misalignment = computeMisalignment(center);
      float flash = computeFlash(misalignment - 4.5 * (surface.position - center));
      float3 coating = sampleRainbow(huePhase + 0.75 + 0.7 * misalignment.x + 0.4 * misalignment.y);
      // Stray hair would dye the discs around a head like rust.
      float strayHair = computeHeadProximity(subject.head, 1.1, 1.6) * saturate(4.0 * subject.hairWeight);
      float3 dye = mix(computeDye(surface.color), float3(0.8), strayHair) * mix(float3(1), 0.6 + 0.5 * coating, 0.7 * flash);
      // Light that bounces between discs is filtered twice, so the shade is more saturated.
      float3 color = mix(0.2 * dye * dye * dye, 1.2 * dye, flash) + 0.45 * smoothstep(0.75, 1.0, flash);
      return mixMaterials(
        lightSubject(surface, subject, float3(1.05, 0.86, 0.82), float3(0.72, 0.86, 1.0)),
        paintSurface(surface, color * (0.04 + 1.14 * subject.filledTone), 0.6),
        computeOpacity(subject));
    }
  `,
  controls: `
    ${SUBJECT_MODEL_SKSL}
    ${ORIENTATION_SKSL}

    // The slope of the brightest facet in xy, the light on the rim in z and coverage in w.
    float4 computeControls(Surface surface) {
      Subject subject = findSubject(surface);
      float2 misalignment = computeMisalignment(findSequinCenter(surface.position));
      float rimLight = (0.15 + 0.6 * computeFlash(misalignment)) * (0.18 + 0.85 * subject.filledTone);
      return float4(0.5 - 0.5 * normalizeSafely(misalignment), rimLight, computeOpacity(subject));
    }
  `,
  detail: `
    float3 shadeDetail(Detail detail) {
      float facet = 1.0 + 1.6 * dot(detail.pattern.xy - 0.5, detail.controls.xy - 0.5);
      float disc = detail.pattern.z * detail.controls.w;
      return detail.color * (1.0 - detail.controls.w + facet * disc) + detail.pattern.w * detail.controls.z * disc;
    }
  `,
};
