// A look is shaded at low resolution into a local affine model of the picture, which is applied to
// the full-resolution source and so keeps its edges. Chen et al., "Bilateral Guided Upsampling"
// (2016). The model is stored in one texel as `tint * mix(base, 1, coverage)`, because a second
// texture would cost as much as the whole frame analysis.

/** Stores a tint of 1 exactly, as level 128. */
export const TINT_RANGE_SKSL = 'const float TINT_RANGE = 255.0 / 128.0;';

export const MATERIAL_SKSL = `
  // The output is gain * base + offset, where base is the source at BASE_SATURATION.
  struct Material {
    float3 gain;
    float3 offset;
  };

  // Turns green light into pale gold or aqua in proportion to skinWeight, and keeps other hues.
  float3 protectSkin(float3 color, float skinWeight) {
    float excess = skinWeight * max(color.g - 0.5 * (color.r + color.b), 0.0);
    return color + excess * float3(0.55, -0.2, 0.75);
  }

  // The picture seen through a colour filter.
  Material createMaterial(float3 gain) {
    return Material(gain, float3(0));
  }

  // Screen blend: adds light without clipping.
  Material addLight(Material material, float3 light) {
    float3 remainder = 1.0 - saturate(light);
    return Material(material.gain * remainder, 1.0 - (1.0 - material.offset) * remainder);
  }

  Material mixMaterials(Material start, Material end, float fraction) {
    return Material(mix(start.gain, end.gain, fraction), mix(start.offset, end.offset, fraction));
  }

  // Replaces the picture by color. detailAmount is the share of its fine contrast that remains.
  Material paintSurface(Surface surface, float3 color, float detailAmount) {
    float3 base = adjustSaturation(surface.color, BASE_SATURATION);
    float3 gain = detailAmount * color / (base + 0.02);
    return Material(gain, color - gain * base);
  }
`;

export const MATERIAL_MAIN_SKSL = `
  ${TINT_RANGE_SKSL}
  // Gain above this applies to the denoised picture only, so that no look amplifies sensor noise.
  const float MAX_DETAIL_GAIN = 1.45;
  const float FEATURE_PROTECTION = 0.85;
  // Makes the tint tend to the gain where the picture is black.
  const float REGULARIZATION = 0.008;

  float4 main(float2 position) {
    Surface surface = sampleSurface(position);
    Material material = shadeSurface(surface);
    float3 base = adjustSaturation(surface.color, BASE_SATURATION);
    float protection = FEATURE_PROTECTION * surface.featureWeight;
    float3 shaded = max(material.gain * base + material.offset, 0.0);
    // In a monochrome look, eyes and teeth keep their luminance and take a paler shade of its hue.
    float3 hue = (shaded + 0.01) / (getMaxChannel(shaded) + 0.01);
    float3 featureGain = mix(1.25 * mix(hue, float3(1), 0.3 * surface.tone), float3(1), BASE_SATURATION);
    float3 color = mix(shaded, featureGain * base, protection);
    float3 gain = mix(clamp(material.gain, 0.0, MAX_DETAIL_GAIN), featureGain, protection);

    float lift = max(getMaxChannel(color - gain * base), 0.0);
    // With less coverage, the tint of a channel that the picture lacks would clip and shift the hue.
    float minCoverage = getMaxChannel((color / TINT_RANGE - base) / (1.001 - base));
    // Rounding first lets the tint compensate for the 8-bit coverage.
    float coverage = floor(255.0 * max(lift / (lift + getMaxChannel(gain) + 1e-4), min(minCoverage, 1.0)) + 0.5) / 255.0;
    float3 tint = (color + REGULARIZATION * gain) / (mix(base, float3(1), coverage) + REGULARIZATION);
    return float4(tint / TINT_RANGE + 0.9 * computeDither(position / texelSize) / 255.0, coverage);
  }
`;
