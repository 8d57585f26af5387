import { MAXIMUM_FACE_COUNT } from '@/domain/vision';

import { BACKDROP_SKSL } from './backdrop';

/** `BACKDROP_SKSL`, and a coarse model of a head and shoulders. For `shading` and `controls`. */
export const BUST_SKSL = `
  ${BACKDROP_SKSL}

  // The normal's xy, blended with that of a sphere around the head. The face mesh flattens at its
  // outline, whereas this keeps turning out to the ears and hair, so rim light forms no patches.
  float2 computeFormSlope(Surface surface) {
    float2 slope = surface.normal.xy;
    for (int index = 0; index < ${MAXIMUM_FACE_COUNT}; index++) {
      float2 axis = faceAxes[index].zw;
      float2 offset = (surface.position - faceAxes[index].xy - 0.5 * axis) / (length(axis) + 1e-4);
      float weight = faceOpacities[index] * (1.0 - smoothstep(0.7, 1.4, length(offset)));
      slope = mix(slope, offset / max(length(offset), 0.55), 0.42 * weight);
    }
    return slope;
  }

  // The subject cast in polished metal, from 0 to about 1: a key light, a dark core shadow and a rim
  // light. Its own local contrast is raised, so that the likeness survives.
  float computeCastBrightness(Surface surface) {
    float2 slope = computeFormSlope(surface);
    float core = computeBump((length(surface.normal.xy - 0.3 * lightDirection.xy) - 0.56) / 0.24);
    float key = 0.2 * computeSpecular(surface.normal, lightDirection, 0.5)
      + 0.3 * surface.faceWeight * computeSpecular(surface.normal, lightDirection, 0.22);
    float rim = smoothstep(0.45, 0.75, abs(slope.x));
    float contrast = (surface.tone + 0.02) / (surface.smoothTone + 0.02);
    float exposure = mix(surface.tone * (0.3 + surface.tone), smoothstep(-0.1, 0.75, surface.tone), surface.skinWeight);
    return exposure * (0.48 - 0.2 * core + key + 0.2 * rim) * min(contrast * contrast, 1.25) + 0.2 * surface.highlight * surface.tone;
  }

  // Raises the tone of dark green and blue, which are not hair, so that a material covers them.
  Surface liftCoolShadows(Surface surface) {
    float coolness = exposureGain * (mix(surface.color.g, surface.color.b, 0.3) - 1.25 * surface.color.r);
    surface.tone = mix(surface.tone, max(surface.tone, 0.85), clamp(2.2 * coolness, 0.0, 0.6));
    return surface;
  }

  // 1 on the chest below a tracked face.
  float computeTorsoWeight(float2 position) {
    float weight = 0.0;
    for (int index = 0; index < ${MAXIMUM_FACE_COUNT}; index++) {
      float2 axis = faceAxes[index].zw;
      float radius = distance(position, faceAxes[index].xy + 2.7 * axis) / (length(axis) + 1e-4);
      weight = max(weight, faceOpacities[index] * (1.0 - smoothstep(1.35, 1.8, radius)));
    }
    return weight;
  }
`;

/** `BUST_SKSL`, and the functions that need `Material`. For `shading` only. */
export const BUST_SHADING_SKSL = `
  ${BUST_SKSL}

  // The subject in its own colours under a clear coat, which mirrors keyColor on the side of the
  // light and rimColor on the other. It absorbs what it reflects, so skin does not lighten.
  Material glazeSubject(Surface surface, float3 keyColor, float3 rimColor, float roughness) {
    float side = dot(computeFormSlope(surface), float2(0.97, 0.2)) - 0.12 * tilt.x;
    float keyWeight = smoothstep(0.1, 0.7, -side);
    float rimWeight = smoothstep(0.05, 0.65, side);
    float3 sideLight = keyWeight * keyColor + rimWeight * rimColor;
    float reflectance = smoothstep(0.0, 0.7, surface.tone);
    float gleam = surface.faceWeight * computeSpecular(surface.normal, lightDirection, roughness);
    float sheen = min(0.7 * surface.highlight * surface.highlight + 0.3 * sqrt(gleam), 1.0);

    Material material = createMaterial((1.0 - 0.22 * sheen) * (1.0 - 0.42 * (keyWeight + rimWeight) + 0.3 * sideLight));
    material = addLight(material, reflectance * (0.55 * sheen * mix(keyColor, rimColor, rimWeight) + 0.46 * sideLight));
    return addLight(material, float3(reflectance * gleam * (0.1 + 0.6 * surface.highlight)));
  }

  // Makes a subject without a face from the material: color, under the picture's own shading. It
  // spares skin colours in part, because they may be a hand or a face that is not tracked.
  Material coatObject(Material material, Surface surface, float3 color) {
    float opacity = (1.0 - computeHeadProximity(surface.position, 1.3, 2.2)) * max(0.85 - 2.0 * surface.skinWeight, 0.0);
    float3 lit = mix(color, float3(1), 0.6 * surface.highlight * surface.tone) * surface.tone * (0.3 + 0.85 * surface.tone);
    return mixMaterials(material, paintSurface(surface, lit, 0.95), opacity);
  }
`;
