import type { LookDefinition } from './lookDefinition';
import { SUBJECT_LIGHTING_SKSL } from '../shaders/subjectLighting';

/** A pool of molten gold, in which slow rings spread from behind the subject. */
export const liquidGold: LookDefinition = {
  id: 'liquid-gold',
  name: 'Liquid Gold',
  baseSaturation: 0,
  shading: `
    ${SUBJECT_LIGHTING_SKSL}
    const float2 RING_CENTER = float2(0.0, -0.14);

    // Dim light has bounced several times and lost more blue each time, so shadows are red-brown.
    float3 computeGoldColor(float brightness) {
      float level = saturate(brightness);
      float square = level * level;
      return float3(level * (2.0 - level), level * (1.14 - 0.16 * level), 0.18 * level + 0.66 * square * square);
    }

    float computePoolBrightness(Surface surface, Subject subject, float3 swell) {
      float2 offset = surface.position - RING_CENTER;
      float radius = length(offset);
      // Long waves travel faster, so the rings widen outward.
      float ringPhase = 9.0 * sqrt(radius + 0.1) + 0.42 * swell.x + 0.3 * surface.smoothTone - driftPhase;
      float2 slope = 0.58 * cos(TAU * ringPhase) * (offset / (radius + 0.08) + 0.35 * swell.yz)
        + 0.36 * swell.yz + 0.3 * surface.normal.xy + 0.1 * lightDirection.xy;
      float3 normal = normalizeSafely(float3(slope, 1));
      float reflection = 0.1 + 0.72 * raiseSafely(sampleStudio(normal, lightDirection, 0.04), 2.5)
        + 0.42 * computeSpecular(normal, computeFrontLight(), 0.3);
      // The subject shadows the pool, which keeps one gold distinct from the other.
      float shadow = 0.36 * max(computeHeadProximity(subject.head, 0.5, 1.5), subject.sceneWeight);
      shadow *= 1.0 - smoothstep(0.4, 0.9, reflection);
      return reflection * (1.0 - shadow) * smoothstep(-0.05, 0.8, subject.filledTone);
    }

    // Objects also mirror the studio, whose dark horizon would draw blotches on a person.
    float computeSubjectBrightness(Surface surface, Subject subject, float3 swell) {
      float3 normal = perturbNormal(surface.normal, 0.4 * surface.normal.xy + 0.14 * swell.yz);
      float studio = sampleStudio(normal, lightDirection, 0.1);
      return computeCastBrightness(surface, subject) * mix(0.55 + 1.35 * studio * studio, 1.2, subject.skinWeight + subject.clothingWeight);
    }

    Material shadeSurface(Surface surface) {
      Subject subject = findSubject(surface);
      float3 swell = computeRipples(1.25 * surface.position + 0.05 * surface.smoothTone + 5.07, driftPhase);
      float subjectBrightness = computeSubjectBrightness(surface, subject, swell);
      float3 gold = computeGoldColor(mix(subjectBrightness, computePoolBrightness(surface, subject, swell), subject.coverage));
      // Below full intensity the picture's own colour shows through, and blue would turn gold to khaki.
      float3 colorCast = 0.11 * (surface.color - surface.luminance) * (1.0 - subject.skinWeight);
      return paintSurface(surface, gold - colorCast, 0.95 - 0.35 * surface.tone);
    }
  `,
};
