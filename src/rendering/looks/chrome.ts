import type { LookDefinition } from './lookDefinition';

/** A liquid mirror in a photo studio. */
export const chrome: LookDefinition = {
  id: 'chrome',
  name: 'Chrome',
  baseSaturation: 0,
  shading: `
    const float3 SHADOW_COLOR = float3(0.68, 0.88, 1.16);
    const float3 METAL_COLOR = float3(0.97, 1.0, 1.03);

    Material shadeSurface(Surface surface) {
      // A flat mirror shows one colour, so everything but skin ripples. Tone shifts the ripples,
      // which makes them break at outlines and follow folds.
      float2 point = 1.45 * surface.position + 0.16 * surface.smoothTone;
      float flatness = 1.0 - smoothstep(0.0, 0.3, computeGrazing(surface.normal));
      float2 ripple = (0.3 + 0.32 * flatness) * computeRipples(point, driftPhase).yz;
      // A face turns part of the way toward the light, so that the dark horizon only outlines it.
      float bodyWeight = max(surface.faceWeight, 0.5 * surface.skinWeight);
      float2 slope = mix(ripple, 0.22 * lightDirection.xy, bodyWeight) - 0.14 * surface.normal.xy;
      float3 normal = perturbNormal(surface.normal, slope);
      float studio = sampleStudio(normal, lightDirection, 0.03 * surface.faceWeight);

      float3 metal = studio * mix(SHADOW_COLOR, METAL_COLOR, studio);
      float3 fringe = sampleRainbow(0.52 + 0.2 * computeWave(huePhase + normal.x + normal.y));
      metal += 0.1 * computeBump((studio - 0.25) / 0.25) * (fringe - 0.5);

      // The picture's own shading stays as occlusion, so the subject remains recognisable.
      float cavity = smoothstep(0.4, 0.95, surface.tone / (surface.smoothTone + 0.01));
      float occlusion = smoothstep(0.0, mix(0.9, 0.68, surface.skinWeight), surface.tone) * (0.3 + 0.7 * cavity);
      float3 color = occlusion * mix(metal, surface.tone * METAL_COLOR, 0.03 + 0.12 * surface.faceWeight);
      Material material = paintSurface(surface, color, mix(0.95, 0.6, surface.skinWeight * occlusion));
      return addLight(material, 0.3 * surface.highlight * surface.tone * METAL_COLOR);
    }
  `,
};
