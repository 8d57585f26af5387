import type { LookDefinition } from './lookDefinition';
import { BUST_SKSL } from '../shaders/bust';

/** A pool of molten gold, in which slow rings spread from behind the subject. */
export const liquidGold: LookDefinition = {
  id: 'liquid-gold',
  name: 'Liquid Gold',
  baseSaturation: 0,
  shading: `
    ${BUST_SKSL}
    const float2 RING_CENTER = float2(0.0, -0.14);

    // Dim light has bounced several times and lost more blue each time, so shadows are red-brown.
    float3 computeGoldColor(float brightness) {
      float level = saturate(brightness);
      float square = level * level;
      return float3(level * (2.0 - level), level * (1.08 - 0.1 * level), 0.16 * level + 0.66 * square * square);
    }

    Material shadeSurface(Surface surface) {
      float3 swell = computeRipples(1.25 * surface.position + 0.14 * surface.smoothTone + 5.0, driftPhase);
      float2 offset = surface.position - RING_CENTER;
      float ring = 9.0 * sqrt(length(offset) + 0.1) + 0.42 * swell.x + 0.6 * surface.smoothTone - driftPhase;
      float2 ripple = 0.4 * sin(TAU * ring) * (offset / (length(offset) + 0.08) + 0.35 * swell.yz) + 0.25 * swell.yz;
      float3 normal = normalizeSafely(float3(0.55 * surface.normal.xy + 1.45 * ripple + 0.1 * lightDirection.xy, 1));
      float studio = sampleStudio(normal, lightDirection, 0.04);
      float pool = 0.05 + 0.74 * studio * studio + 0.34 * computeSpecular(normal, lightDirection, 0.38);

      float poolWeight = computeBackdropWeight(surface) * smoothstep(0.1, 0.5, surface.tone)
        * (1.0 - 0.5 * computeTorsoWeight(surface.position));
      float brightness = mix(computeCastBrightness(surface), pool * smoothstep(-0.05, 0.8, surface.tone), poolWeight);
      return paintSurface(surface, computeGoldColor(brightness), 0.95 - 0.35 * surface.tone);
    }
  `,
};
