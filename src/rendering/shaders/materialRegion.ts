import { MAXIMUM_FACE_COUNT } from '@/domain/vision';

import { BUST_SHADING_SKSL, BUST_SKSL } from './bust';

const REGION_SKSL = `
  struct MaterialRegion {
    float coverage;
    float brightness;
    float torsoWeight;
    // 1 in a picture without a large face, except on its small faces.
    float sceneWeight;
  };

  // A scene's subject is usually central or vivid, so the material takes the frame and the sky.
  float computeSceneCoverage(Surface surface) {
    float blueness = (surface.color.b - surface.color.r) / (surface.color.b + 0.05);
    float skyWeight = smoothstep(-0.05, 0.05, blueness) * (1.0 - smoothstep(0.55, 0.8, blueness))
      * smoothstep(0.45, 0.65, surface.tone) * (1.0 - smoothstep(-0.1, 0.6, surface.position.y / halfExtent.y));
    skyWeight *= 1.0 - smoothstep(0.03, 0.2, computeGrazing(surface.normal));
    float frameWeight = smoothstep(0.35, 0.95, computeFrameRadius(surface.position) - 0.22 * computeVividness(surface));
    return mix(0.15, 1.0, max(skyWeight, frameWeight));
  }

  // A neck in shade or coloured light can fail the skin colour test.
  float computeNeckWeight(float2 position) {
    float weight = 0.0;
    for (int index = 0; index < ${MAXIMUM_FACE_COUNT}; index++) {
      float2 axis = faceAxes[index].zw;
      float radius = distance(position, headCenters[index] + 0.68 * axis) / (length(axis) + 1e-4);
      // A turned head has backdrop below its chin.
      float yaw = abs(dot(headCenters[index] - faceAxes[index].xy, float2(axis.y, -axis.x))) / (dot(axis, axis) + 1e-6);
      weight = max(weight, faceOpacities[index] * (1.0 - smoothstep(0.19, 0.34, radius)) * (1.0 - smoothstep(0.06, 0.16, yaw)));
    }
    return weight;
  }

  MaterialRegion computeMaterialRegion(Surface surface) {
    float portraitWeight = 0.0;
    for (int index = 0; index < ${MAXIMUM_FACE_COUNT}; index++) {
      portraitWeight = max(portraitWeight, faceOpacities[index] * smoothstep(0.14, 0.28, length(faceAxes[index].zw)));
    }
    float nonSkinWeight = 1.0 - smoothstep(0.15, 0.7, surface.skinWeight);
    float nonHeadWeight = nonSkinWeight * (1.0 - computeHeadProximity(surface.position, 0.5, 0.8));
    float torsoWeight = portraitWeight * computeTorsoWeight(surface.position);
    float clothingWeight = nonSkinWeight * torsoWeight * smoothstep(0.35, 0.62, surface.tone);

    // Two backdrops are as dark as hair, and need fill light: foliage, and the frame of a dim picture.
    float greenness = portraitWeight * (1.0 - torsoWeight) * max(surface.color.g - surface.color.r, 0.0);
    float fillWeight = nonHeadWeight * max(
      smoothstep(0.15, 0.45, greenness / (getMaxChannel(surface.color) + 0.02)),
      smoothstep(1.8, 3.8, exposureGain) * smoothstep(0.62, 1.1, computeFrameRadius(surface.position)));
    float tone = max(computeTone(surface.luminance + 2.0 * greenness * (1.0 - surface.tone)), 0.68 * fillWeight);

    float portraitCoverage = (1.0 - computeNeckWeight(surface.position))
      * max(computeBackdropWeight(surface), max(clothingWeight, fillWeight));
    return MaterialRegion(
      mix(nonHeadWeight * computeSceneCoverage(surface), portraitCoverage, portraitWeight),
      (0.04 + 1.14 * tone) * (1.0 - 0.2 * torsoWeight),
      torsoWeight,
      nonHeadWeight * (1.0 - portraitWeight));
  }
`;

/** `BUST_SKSL`, and where an opaque material lies and how brightly it is lit. For `controls`. */
export const MATERIAL_REGION_SKSL = BUST_SKSL + REGION_SKSL;

/** `MATERIAL_REGION_SKSL`, and the functions that need `Material`. For `shading`. */
export const MATERIAL_REGION_SHADING_SKSL = `
  ${BUST_SHADING_SKSL}
  ${REGION_SKSL}

  // Gain plus offset must stay below 2, or the stored tint clips where a channel of the picture is 0.
  const float MAX_OPAQUE_GAIN = 0.85;

  // Like paintSurface, but keeps the hue of a bright color over a dark, saturated picture.
  Material paintOpaque(Surface surface, float3 color, float detailAmount) {
    float3 gain = min(detailAmount * color / (getMaxChannel(surface.color) + 0.1), MAX_OPAQUE_GAIN);
    return Material(gain, color - gain * surface.color);
  }
`;
