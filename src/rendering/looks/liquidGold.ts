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
      return float3(level * (2.0 - level), level * (1.14 - 0.16 * level), 0.18 * level + 0.66 * square * square);
    }

    Material shadeSurface(Surface surface) {
      float castBrightness = computeCastBrightness(surface);
      surface = refineSurface(surface);
      float3 swell = computeRipples(1.25 * surface.position + 0.05 * surface.smoothTone + 5.07, driftPhase);
      float2 offset = surface.position - RING_CENTER;
      float ring = 9.0 * sqrt(length(offset) + 0.1) + 0.42 * swell.x + 0.3 * surface.smoothTone + 0.25 - driftPhase;
      float2 ripple = 0.4 * sin(TAU * ring) * (offset / (length(offset) + 0.08) + 0.35 * swell.yz) + 0.25 * swell.yz;
      float3 normal = normalizeSafely(float3(0.3 * surface.normal.xy + 1.45 * ripple + 0.1 * lightDirection.xy, 1));
      float studio = sampleStudio(normal, lightDirection, 0.04);
      float pool = 0.1 + 0.72 * studio * studio * sqrt(studio) + 0.42 * computeSpecular(normal, computeFrontLight(), 0.3);

      float polish = sampleStudio(perturbNormal(surface.normal, 0.4 * surface.normal.xy + 0.14 * swell.yz), lightDirection, 0.1);
      castBrightness *= mix(0.55 + 1.35 * polish * polish, 1.1, smoothstep(0.15, 0.6, surface.skinWeight));
      float poolWeight = computeCoverage(surface) * (1.0 - 0.42 * computeTorsoWeight(surface.position));
      float brightness = mix(castBrightness, pool * smoothstep(-0.05, 0.8, surface.tone), poolWeight);
      // Below full intensity the picture's own colour shows through, and blue would turn gold to khaki.
      float3 colorCast = 0.11 * (surface.color - surface.luminance) * (1.0 - surface.skinWeight);
      // Eyes reflect the pool. Neutral eyes would look blue beside it.
      float3 eyeLight = surface.featureWeight * surface.featureWeight * surface.luminance * float3(1.8, 0.6, 0);
      return paintSurface(surface, computeGoldColor(brightness) + eyeLight - colorCast, 0.95 - 0.35 * surface.tone);
    }
  `,
};
