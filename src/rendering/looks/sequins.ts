import { BACKDROP_SHADING_SKSL, BACKDROP_SKSL } from '../shaders/backdrop';
import type { LookDefinition } from './lookDefinition';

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
    return 0.42 * wave + 0.36 * jitter - 0.45 * lightDirection.xy;
  }

  float computeFlash(float2 misalignment) {
    return 1.0 / (1.0 + dot(misalignment * misalignment, float2(26, 9)));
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
    ${BACKDROP_SHADING_SKSL}
    ${ORIENTATION_SKSL}

    // Saturates weak colours most, so a beige wall turns gold and a grey one steel blue.
    float3 computeDye(float3 color) {
      float3 absorption = 1.0 - (color + 0.03) / (getMaxChannel(color) + 0.03);
      return 1.0 - absorption * 1.15 / (getMaxChannel(absorption) + 0.17);
    }

    Material shadeSurface(Surface surface) {
      float2 center = findSequinCenter(surface.position);
      float2 misalignment = computeMisalignment(center);
      float flash = computeFlash(misalignment - 3.0 * (surface.position - center));
      float3 coating = sampleRainbow(huePhase + 0.75 + 0.7 * misalignment.x + 0.4 * misalignment.y);
      float3 dye = computeDye(surface.color) * (0.76 + 0.3 * protectSkin(coating, 1.0));
      // Light that bounces between discs is filtered twice, so the shade is more saturated.
      float3 color = mix(0.36 * dye * dye, 1.15 * dye, flash) + 0.4 * smoothstep(0.65, 1.0, flash);
      return mixMaterials(
        applyCrossLight(surface, float3(1.0, 0.85, 0.7), float3(0.8, 0.5, 0.9)),
        paintSurface(surface, color * (0.08 + 1.1 * surface.tone), 0.6),
        computeBackdropWeight(surface));
    }
  `,
  controls: `
    ${BACKDROP_SKSL}
    ${ORIENTATION_SKSL}

    // The slope of the brightest facet in xy, the light on the rim in z and coverage in w.
    float4 computeControls(Surface surface) {
      float2 misalignment = computeMisalignment(findSequinCenter(surface.position));
      float rimLight = (0.15 + 0.6 * computeFlash(misalignment)) * (0.25 + 0.75 * surface.tone);
      return float4(0.5 - 0.5 * normalizeSafely(misalignment), rimLight, computeBackdropWeight(surface));
    }
  `,
  detail: `
    float3 shadeDetail(Detail detail) {
      float facet = 1.0 + 1.6 * dot(detail.pattern.xy - 0.5, detail.controls.xy - 0.5);
      float3 sequin = (detail.color * facet + detail.pattern.w * detail.controls.z) * detail.pattern.z;
      return mix(detail.color, sequin, detail.controls.w);
    }
  `,
};
