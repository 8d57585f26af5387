import type { LookDefinition } from './lookDefinition';

/** A clear laminate with an embossed grating, whose first order sweeps over the picture. */
export const pearl: LookDefinition = {
  id: 'pearl',
  name: 'Pearl',
  baseSaturation: 1,
  shading: `
    const float2 GRATING_DIRECTION = float2(0.6, 0.8);

    Material shadeSurface(Surface surface) {
      float2 position = surface.position;
      float across = dot(position, float2(GRATING_DIRECTION.y, -GRATING_DIRECTION.x));
      float phase = 0.62 * dot(position + 0.3 * surface.normal.xy, GRATING_DIRECTION)
        + 0.16 * across * across + huePhase + 0.06 * drift.y + 0.06;
      float offset = fract(phase + 0.5) - 0.5;
      float band = computeBump(offset / 0.46);
      float3 spectrum = sampleRainbow(0.45 + 1.9 * offset);

      float reflectance = smoothstep(0.05, 0.6, surface.tone);
      float coverage = band * mix(1.0, 0.4 + 0.6 * surface.highlight, surface.skinWeight);
      float3 sheen = spectrum * coverage * reflectance;
      return Material(float3(1.0 - 0.62 * coverage * reflectance) + 0.3 * sheen, 0.5 * sheen);
    }
  `,
};
