import type { LookDefinition } from './lookDefinition';

/** A pool of molten gold, in which slow rings spread from behind the subject. */
export const liquidGold: LookDefinition = {
  id: 'liquid-gold',
  name: 'Liquid Gold',
  baseSaturation: 0,
  shading: `
    const float2 RING_CENTER = float2(0.0, -0.14);

    // Dim light has bounced several times and lost more blue each time, so shadows are red-brown.
    float3 computeGoldColor(float brightness) {
      float level = saturate(brightness);
      float square = level * level;
      return float3(min(level * (2.15 - 1.15 * level), 1.0), level * (1.08 - 0.1 * level), 0.12 * level + 0.66 * square * square);
    }

    Material shadeSurface(Surface surface) {
      float3 swell = computeRipples(1.25 * surface.position + 0.14 * surface.smoothTone + 5.0, driftPhase);
      float2 offset = surface.position - RING_CENTER;
      float ring = 9.0 * sqrt(length(offset) + 0.1) + 0.42 * swell.x + 0.6 * surface.smoothTone - driftPhase;
      float2 ripple = 0.4 * sin(TAU * ring) * (offset / (length(offset) + 0.08) + 0.35 * swell.yz) + 0.25 * swell.yz;
      float flatness = 1.0 - 0.6 * smoothstep(0.0, 0.25, computeGrazing(surface.normal));
      ripple *= flatness * smoothstep(0.1, 0.55, surface.smoothTone);

      float bodyWeight = max(surface.faceWeight, 0.8 * surface.skinWeight);
      float3 normal = perturbNormal(surface.normal, mix(ripple, 0.2 * lightDirection.xy, bodyWeight) - 0.14 * surface.normal.xy);
      float studio = sampleStudio(normal, lightDirection, 0.03 + 0.08 * bodyWeight);
      float reflection = 0.14 + 0.64 * studio + 0.22 * computeSpecular(normal, lightDirection, 0.4);

      // The picture's own shading stays as occlusion, so the subject remains recognisable.
      float cavity = smoothstep(0.4, 1.0, surface.tone / (surface.smoothTone + 0.01));
      float occlusion = smoothstep(0.0, mix(0.85, 0.7, bodyWeight), surface.tone) * (0.35 + 0.65 * cavity);
      float brightness = occlusion * (mix(reflection, 0.6 * surface.tone, 0.3 * bodyWeight) + 0.25 * surface.highlight);
      return paintSurface(surface, computeGoldColor(brightness), mix(0.95, 0.6, bodyWeight * occlusion));
    }
  `,
};
