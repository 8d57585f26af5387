import type { LookDefinition } from './lookDefinition';
import {
  METAL_BACKDROP_SKSL,
  METAL_CONTROLS_SKSL,
  METAL_LAYERS_SKSL,
} from '../shaders/metalLayers';

/** Crumpled holographic foil: each facet diffracts its own colour and flashes at its own angle. */
export const foil: LookDefinition = {
  id: 'foil',
  name: 'Foil',
  baseSaturation: 1,
  shading: `
    ${METAL_BACKDROP_SKSL}
    const float3 PINK = float3(1.0, 0.76, 0.84);
    const float3 ICE_BLUE = float3(0.6, 0.86, 1.0);

    Material shadeSurface(Surface surface) {
      Subject subject = findSubject(surface);
      return paintBackdrop(lightSubject(surface, subject, PINK, ICE_BLUE), surface, subject);
    }
  `,
  pattern: {
    pixelsPerUnit: 900,
    filter: 'linear',
    sksl: `
      const float2 FOLD_STRETCH = float2(0.7, 1.3);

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

      // Slope in rg, ridge lines in b, and a torn front sheet in a.
      float4 bakePattern(float2 position) {
        float2 outline = position / halfExtent;
        float tear = 0.45 * length(outline) + 0.5 * abs(outline.x - 1.15 * outline.y) - 1.1
          + 0.3 * computeFacetNoise(3.7 * position + 3.0).x + 0.06 * computeFacetNoise(11.0 * position.yx).x;
        float front = smoothstep(-0.002, 0.002, tear);
        float2 point = position + 3.0 * step(0.0, tear);
        float3 bulge = computeNoiseWithGradient(7.0 * point);
        float2 slope = 0.17 * bulge.yz + 0.34 * computeRipples(2.2 * point, 0.2).yz;
        point += 0.002 * bulge.yz;
        float ridge = bulge.x * computeBump(tear / 0.007);
        // The torn edge curls toward the viewer.
        slope -= 0.7 * front * computeBump(tear / 0.09) * outline;
        float frequency = 2.1;
        float amplitude = 0.8;
        for (int octave = 0; octave < 5; octave++) {
          float2 direction = computeDirection(0.09 + 0.31 * float(octave));
          float3 fold = computeFacetNoise(frequency * (FOLD_STRETCH * rotatePoint(point, direction) + 7.3));
          float2 gradient = rotatePoint(fold.yz * FOLD_STRETCH, direction * float2(1, -1));
          float creaseDistance = abs(fold.x) / (frequency * length(gradient) + 0.01);
          // The sheet is steepest beside a crease and sags flat between creases.
          float steepness = min(creaseDistance / 0.0048, 1.0) * (0.12 + 1.2 * exp(-7.0 * abs(fold.x)));
          slope += amplitude * steepness * sign(fold.x) * gradient;
          ridge = max(ridge, amplitude * computeBump(creaseDistance / 0.0028) * smoothstep(0.2, 0.7, bulge.x));
          // Each fold kinks the finer folds that cross it, and they gather along its crease.
          point += 0.3 * abs(fold.x) * direction / frequency;
          amplitude *= 0.81 - 0.8 * abs(fold.x);
          frequency *= 2.1;
        }
        return float4(0.5 + 0.3 * slope, ridge, mix(0.5 - 0.3 * computeBump(tear / 0.26), 1.0, front));
      }
    `,
  },
  controlsScale: 0.5,
  controls: `
    ${METAL_CONTROLS_SKSL}

    // The angle of the whole sheet to the light in r, and its hue shift in g.
    float4 computeControls(Surface surface) {
      Subject subject = findSubject(surface);
      float angle = 0.52 + 0.08 * sin(2.0 * dot(surface.position + tilt, float2(1.2, 0.9))) - 0.2 * surface.normal.y;
      float hueShift = 0.5 + 0.45 * computeRipples(0.75 * surface.position, driftPhase).x;
      return float4(angle, hueShift, computeLayerWeights(subject));
    }
  `,
  detail: `
    ${METAL_LAYERS_SKSL}
    const float3 SILVER_COLOR = float3(1.0, 1.02, 0.86);
    const float3 SHADOW_COLOR = float3(0.04, 0.03, 0.27);
    const float3 CHANNEL_PHASES = float3(0, 0.36, 0.64);
    const float3 DIFFRACTION_EFFICIENCY = float3(3.8, 2.1, 1.2);

    float3 shadeDetail(Detail detail) {
      float2 slope = detail.pattern.rg - 0.5;
      float angle = detail.controls.r + dot(slope, 0.8 * lightDirection.xy - float2(0.6, 1.0));
      // The facets mirror a room that is brighter above, with alternating lamps and dark gaps.
      float mirror = saturate(0.08 + 0.6 * angle + 0.5 * computeWave(2.9 * angle + 0.2));
      float hue = huePhase + 1.5 * detail.controls.g + 0.9 * slope.x - 0.5 * slope.y;
      float3 spectrum = DIFFRACTION_EFFICIENCY * (abs(fract(hue - CHANNEL_PHASES) - 0.5) - 0.23);
      float3 metal = SHADOW_COLOR + SILVER_COLOR * mirror + spectrum * (1.6 * mirror * (1.0 - mirror));
      return blendMetalLayers(detail, metal + 0.6 * detail.pattern.b);
    }
  `,
};
