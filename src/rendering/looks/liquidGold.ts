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

    float computePoolBrightness(Surface surface, float3 swell) {
      float2 offset = surface.position - RING_CENTER;
      float radius = length(offset);
      // Long waves travel faster, so the rings widen outward.
      float ringPhase = 9.0 * sqrt(radius + 0.1) + 0.42 * swell.x + 0.3 * surface.smoothTone - driftPhase;
      float2 slope = 0.58 * cos(TAU * ringPhase) * (offset / (radius + 0.08) + 0.35 * swell.yz)
        + 0.36 * swell.yz + 0.3 * surface.normal.xy + 0.1 * lightDirection.xy;
      float3 normal = normalizeSafely(float3(slope, 1));
      float reflection = 0.1 + 0.72 * raiseSafely(sampleStudio(normal, lightDirection, 0.04), 2.5)
        + 0.42 * computeSpecular(normal, computeFrontLight(), 0.3);
      // A head shadows the pool, which keeps gold skin and fair hair distinct from it.
      float shadow = 0.36 * computeHeadProximity(surface.position, 0.5, 1.5);
      shadow *= 1.0 - smoothstep(0.4, 0.9, reflection);
      return reflection * (1.0 - shadow) * smoothstep(-0.05, 0.8, surface.tone);
    }

    // Objects also mirror the studio, whose dark horizon would draw a mask on skin.
    float computeSubjectBrightness(Surface surface, float3 swell) {
      float3 normal = perturbNormal(surface.normal, 0.4 * surface.normal.xy + 0.14 * swell.yz);
      float studio = sampleStudio(normal, lightDirection, 0.1);
      return computeCastBrightness(surface)
        * mix(0.55 + 1.35 * studio * studio, 1.1, smoothstep(0.15, 0.6, surface.skinWeight));
    }

    Material shadeSurface(Surface surface) {
      float3 swell = computeRipples(1.25 * surface.position + 0.05 * surface.smoothTone + 5.07, driftPhase);
      float subjectBrightness = computeSubjectBrightness(surface, swell);
      surface = refineSurface(surface);
      float poolWeight = computeCoverage(surface) * (1.0 - 0.42 * computeTorsoWeight(surface.position));
      float3 gold = computeGoldColor(mix(subjectBrightness, computePoolBrightness(surface, swell), poolWeight));
      // Below full intensity the picture's own colour shows through, and blue would turn gold to khaki.
      float3 colorCast = 0.11 * (surface.color - surface.luminance) * (1.0 - surface.skinWeight);
      // Eyes reflect the pool. Neutral eyes would look blue beside it.
      float3 eyeLight = surface.featureWeight * surface.featureWeight * surface.luminance * float3(1.8, 0.6, 0);
      return paintSurface(surface, gold + eyeLight - colorCast, 0.95 - 0.35 * surface.tone);
    }
  `,
};
