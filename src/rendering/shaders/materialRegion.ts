import { BUST_SHADING_SKSL, BUST_SKSL } from './bust';

const REGION_SKSL = `
  struct MaterialRegion {
    float coverage;
    float brightness;
    float torsoWeight;
  };

  MaterialRegion computeMaterialRegion(Surface surface) {
    float torsoWeight = computeTorsoWeight(surface.position);
    float nonSkinWeight = 1.0 - smoothstep(0.15, 0.7, surface.skinWeight);
    float clothingWeight = torsoWeight * smoothstep(0.35, 0.62, surface.tone);
    // In a dark picture the backdrop looks like hair, so the material enters from the frame instead.
    float borderWeight = smoothstep(1.8, 3.8, exposureGain) * smoothstep(0.62, 1.1, computeFrameRadius(surface.position))
      * (1.0 - computeHeadProximity(surface.position, 0.45, 0.8));
    // Foliage behind a face is dark for its saturation, and would leave blotches.
    float greenness = faceOpacities[0] * (1.0 - torsoWeight) * max(surface.color.g - surface.color.r, 0.0);
    float foliageWeight = smoothstep(0.15, 0.45, greenness / (getMaxChannel(surface.color) + 0.02))
      * (1.0 - computeHeadProximity(surface.position, 0.55, 0.75));
    float tone = computeTone(surface.luminance + 2.0 * greenness * (1.0 - surface.tone));
    tone = max(tone, 0.68 * max(borderWeight, foliageWeight));
    return MaterialRegion(
      max(computeBackdropWeight(surface), nonSkinWeight * max(clothingWeight, max(borderWeight, foliageWeight))),
      (0.04 + 1.14 * tone) * (1.0 - 0.2 * torsoWeight),
      torsoWeight);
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
