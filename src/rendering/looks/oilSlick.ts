import type { LookDefinition } from './lookDefinition';

/** Ribbons of oil on black water. Each interference colour is a contour of the film's thickness. */
export const oilSlick: LookDefinition = {
  id: 'oil-slick',
  name: 'Oil Slick',
  baseSaturation: 1,
  pattern: {
    pixelsPerUnit: 256,
    filter: 'linear',
    sksl: `
      float computeHeight(float2 position) {
        float2 point = advectPoint(2.1 * position + float2(4.0, 1.5), 0.6);
        return 0.5 + 0.5 * computeRipples(0.4 * point, 0.0).x;
      }

      // The height of the film, and its slope.
      float4 bakePattern(float2 position) {
        float height = computeHeight(position);
        float2 rise = float2(computeHeight(position + float2(0.004, 0)), computeHeight(position + float2(0, 0.004))) - height;
        return float4(height, 0.5 + 0.5 * rise / (length(rise) + 0.012), 1);
      }
    `,
  },
  shading: `
    const float3 WATER_COLOR = float3(0.04, 0.05, 0.085);

    Material shadeSurface(Surface surface) {
      float3 swell = computeRipples(1.2 * surface.position + 0.2 * surface.smoothTone, driftPhase);
      float4 flow = samplePattern(0.92 * surface.position + 0.016 * swell.yz + 0.02 * surface.normal.xy);
      // Tone counts as height, so the ribbons break at outlines and wrap around forms.
      float level = 1.7 * flow.r + 0.55 * surface.smoothTone + huePhase;
      float depth = abs(2.0 * fract(level) - 1.0);
      float3 film = sampleThinFilm(mix(-20.0, 520.0, depth) + 40.0 * swell.x, surface.normal.z);
      film *= film * float3(0.95, 0.8, 1.0) * smoothstep(0.22, 0.62, depth);

      float2 slope = (flow.gb - 0.5) * (2.0 * computeWave(level + 0.25) - 1.0);
      float3 normal = perturbNormal(surface.normal, 0.7 * slope + 0.25 * swell.yz);
      float skylight = computeSpecular(normal, lightDirection, 0.55);
      float glint = smoothstep(0.2, 0.8, computeSpecular(normal, lightDirection, 0.1));
      float3 oil = WATER_COLOR * skylight + film * (0.22 + 0.9 * skylight) + 0.8 * glint;
      oil = smoothstep(0.0, 0.85, surface.tone) * (oil + 0.4 * surface.highlight * surface.tone);

      float angle = huePhase + 0.7 * surface.normal.x + 0.5 * surface.normal.y;
      float3 sheenColor = sampleThinFilm(mix(345.0, 430.0, computeWave(angle)), 1.0);
      float3 rimColor = sampleThinFilm(mix(385.0, 455.0, computeWave(angle + 0.3)), 1.0);
      return mixMaterials(
        createClearCoat(surface, sheenColor, rimColor, 0.12),
        paintSurface(surface, oil, 0.9),
        (1.0 - surface.skinWeight) * smoothstep(0.1, 0.45, surface.tone));
    }
  `,
};
