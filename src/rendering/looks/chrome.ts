import type { LookDefinition } from './lookDefinition';
import { SUBJECT_MODEL_SKSL } from '../shaders/subjectModel';

/** A liquid mirror in a photo studio. */
export const chrome: LookDefinition = {
  id: 'chrome',
  name: 'Chrome',
  baseSaturation: 0,
  shading: `
    ${SUBJECT_MODEL_SKSL}
    const float3 SHADOW_COLOR = float3(0.7, 0.88, 1.12);
    const float3 METAL_COLOR = float3(0.96, 1.0, 1.05);

    float computeEdge(float offset, float softness) {
      return smoothstep(-softness, softness, offset);
    }

    // A tall key light between two rim lights. The black gaps run down the sides of a face and
    // slim it, where a ring of black would read as a beard.
    float reflectPortraitLights(float2 slope) {
      float2 offset = slope - 0.2 * lightDirection.xy;
      float radius = length(offset * float2(1.0, 0.68));
      float dome = min(mix(0.72, 1.05, smoothstep(0.12, 0.42, radius)) - 0.3 * offset.x - 0.4 * offset.y, 1.05);
      float key = computeSoftbox(offset - 0.22 * lightDirection.xy, float2(0.03, 0.05), 0.2);
      float rim = 0.26 + 0.8 * computeEdge(radius - 0.71, 0.15);
      return mix(mix(dome, 1.1, key), rim, computeEdge(radius - 0.52, 0.11));
    }

    // Rounded folds that follow the contours of a slow swell. They mirror a softbox above a dark
    // horizon, and a strip light below it. Each light is brightest at its edge, and those hard steps
    // are what reads as polished. y is the same reflection in a rough surface, from -1 to 1.
    float2 reflectInFolds(float2 position) {
      const float2 FOLD_FREQUENCY = float2(1.5, 2.2);
      float3 swell = computeRipples(1.1 * position + 0.4, driftPhase);
      float phase = 0.5 * swell.x + dot(position, FOLD_FREQUENCY) - 0.2 * (tilt.x + tilt.y);
      float elevation = (0.85 + 0.25 * swell.z) * (2.0 * computeWave(phase) - 1.0) + 0.5 * swell.y;
      // The change of elevation over one texel, so that no edge aliases.
      float softness = 0.02 + 5.0 * texelSize.x * length(1.9 * swell.yz + FOLD_FREQUENCY);
      float above = 0.3 + 0.85 * computeBump((elevation - 0.15) / 0.9);
      float below = 0.36 * smoothstep(0.0, 0.8, -elevation)
        + 0.6 * computeEdge(-0.72 - elevation, 0.6 * softness) * computeBump((elevation + 0.72) / 0.3);
      return float2(mix(below, above, computeEdge(elevation - 0.1, softness)), elevation);
    }

    Material shadeSurface(Surface surface) {
      Subject subject = findSubject(surface);
      // A flat mirror shows one colour, so the backdrop is poured into folds. Tone shifts them, so
      // that they break at outlines.
      float2 folds = reflectInFolds(surface.position + 0.04 * surface.smoothTone);
      float backdrop = folds.x * smoothstep(-0.15, 0.8, surface.tone);
      // Image normals are too rough for a mirror. Clothes and objects show their own highlights
      // at the contrast of metal, under a broad reflection.
      float sheen = 0.11 * folds.y + 0.16 * dot(surface.normal.xy, lightDirection.xy);
      float objectTone = mix(surface.tone, surface.smoothTone, 0.7 * computeBump((surface.tone - surface.smoothTone) / 0.25));
      float object = 0.2 * objectTone + 0.85 * smoothstep(0.45, 1.0, objectTone + sheen);
      float light = mix(backdrop, object, 0.04 + 0.86 * (1.0 - subject.backdropWeight) + 0.1 * subject.hairWeight);

      float cavity = smoothstep(0.4, 0.95, surface.tone / (surface.smoothTone + 0.01));
      float occlusion = smoothstep(0.0, 0.6, surface.tone) * (0.3 + 0.7 * cavity);
      // Normals turn quickly where the mesh fades out, and a reflection there would outline a mask.
      float dullness = 0.08 + 0.85 * computeBump(1.9 * surface.faceWeight - 1.0);
      float reflection = mix(reflectPortraitLights(subject.slope), surface.tone, dullness);
      // Dark skin and eyebrows become black chrome, in which only the lights themselves are bright.
      float albedo = min(1.7 * surface.luminance * sqrt(exposureGain), 1.0);
      float glare = smoothstep(0.8, 1.1, reflection) * occlusion * (0.32 + 0.68 * surface.highlight);
      float skin = reflection * mix(albedo, 1.0, glare);
      light = mix(light, skin, subject.skinWeight);

      float3 fringe = sampleRainbow(0.52 + 0.2 * computeWave(huePhase + surface.position.y));
      float3 metal = light * mix(SHADOW_COLOR, METAL_COLOR, min(light, 1.0)) + 0.05 * computeBump((light - 0.35) / 0.3) * (fringe - 0.5);
      float polish = occlusion * (1.0 - smoothstep(0.14, 0.4, length(surface.gradient))) * (1.0 - subject.hairWeight);
      Material material = paintSurface(surface, metal, 1.0 - 0.75 * polish);
      return addLight(material, 0.3 * surface.highlight * surface.tone * METAL_COLOR);
    }
  `,
};
