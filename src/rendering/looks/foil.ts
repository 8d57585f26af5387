import type { LookDefinition } from './lookDefinition';
import { BACKDROP_SHADING_SKSL, BACKDROP_SKSL } from '../shaders/backdrop';

/** Crumpled holographic foil: each facet diffracts its own colour and flashes at its own angle. */
export const foil: LookDefinition = {
  id: 'foil',
  name: 'Foil',
  baseSaturation: 1,
  shading: `
    ${BACKDROP_SHADING_SKSL}

    Material shadeSurface(Surface surface) {
      float hue = huePhase + 0.35 * surface.normal.y;
      Material subject = applyCrossLight(surface, sampleRainbow(hue + 0.92), sampleRainbow(hue + 0.58));
      return paintBackdrop(subject, surface, 0.16);
    }
  `,
  pattern: {
    pixelsPerUnit: 900,
    filter: 'linear',
    sksl: `
      // Noise that is linear on each triangle of a grid, because foil bends only along straight
      // lines. Returns the signed height in x and its gradient in yz.
      float3 computeFacetNoise(float2 point) {
        float2 cell = floor(point);
        float2 offset = point - cell;
        bool isUpper = offset.x > offset.y;
        float start = hashCell(cell).x;
        float corner = hashCell(cell + (isUpper ? float2(1, 0) : float2(0, 1))).x;
        float2 rise = float2(corner - start, hashCell(cell + 1.0).x - corner);
        float2 gradient = isUpper ? rise : rise.yx;
        return float3(start + dot(gradient, offset) - 0.5, gradient);
      }

      // Slope in rg, ridge lines in b, and occlusion in a.
      float4 bakePattern(float2 position) {
        float3 bulge = computeNoiseWithGradient(4.3 * position + 9.0);
        float2 point = position + 0.006 * bulge.yz;
        float2 slope = 0.16 * bulge.yz + 0.2 * computeRipples(2.6 * position, 0.2).yz;
        float ridge = 0.0;
        float depth = 0.0;
        float frequency = 2.3;
        float amplitude = 0.8;
        for (int octave = 0; octave < 4; octave++) {
          float2 direction = computeDirection(0.09 + 0.31 * float(octave));
          float3 fold = computeFacetNoise(frequency * float2(0.7, 1.3) * rotatePoint(point, direction) + 7.3 * frequency);
          float2 gradient = rotatePoint(fold.yz * float2(0.7, 1.3), direction * float2(1, -1));
          float creaseDistance = fold.x / (frequency * length(gradient) + 0.01);
          slope += amplitude * gradient * clamp(creaseDistance / 0.003, -1.0, 1.0) * (0.6 + 0.5 * exp(-30.0 * abs(creaseDistance)));
          ridge = max(ridge, amplitude * computeBump(creaseDistance / 0.003));
          depth += amplitude * abs(fold.x);
          // Each fold kinks the finer folds that cross it, and they gather along its crease.
          point += 0.25 * abs(fold.x) * direction / frequency;
          amplitude *= 0.92 - 1.1 * abs(fold.x);
          frequency *= 2.0;
        }
        return float4(0.5 + 0.36 * slope, ridge, 1.0 - 0.5 * depth);
      }
    `,
  },
  controls: `
    ${BACKDROP_SKSL}

    // The slope that mirrors the light in rg, a hue shift in b, and coverage in a.
    float4 computeControls(Surface surface) {
      float2 mirrorSlope = 0.3 * lightDirection.xy - 0.08 * surface.position - 0.15 * surface.normal.xy;
      float hueShift = 0.5 + 0.25 * computeRipples(0.7 * surface.position, driftPhase).x + 0.2 * surface.smoothTone;
      return float4(0.5 + mirrorSlope, hueShift, computeBackdropWeight(surface));
    }
  `,
  detail: `
    const float3 SHADOW_COLOR = float3(0.13, 0.1, 0.3);
    // The mirror reflection dilutes the diffracted colours, and most of all in blue.
    const float3 MIRROR_COLOR = float3(0.36, 0.42, 0.68);
    const float3 CHANNEL_PHASES = float3(0, 0.36, 0.64);

    float3 shadeDetail(Detail detail) {
      float2 slope = detail.pattern.rg - detail.controls.rg;
      float alignment = 1.0 / (1.0 + 9.0 * dot(slope, slope));
      float hue = huePhase + detail.controls.b + 1.1 * slope.x - 0.6 * slope.y;
      float3 spectrum = saturate(3.2 * abs(fract(hue - CHANNEL_PHASES) - 0.5) - 0.2);
      float3 metal = mix(MIRROR_COLOR, float3(1), spectrum)
        * mix(SHADOW_COLOR, float3(1.05), saturate(2.3 * alignment * detail.pattern.a - 0.45));
      metal = mix(metal, float3(1.1), saturate(max(7.0 * alignment - 6.1, alignment * detail.pattern.b)));
      return detail.color * mix(float3(1), metal, detail.controls.a);
    }
  `,
};
