import { MAXIMUM_FACE_COUNT } from '@/domain/vision';

import { BACKDROP_SKSL } from './backdrop';

/** `BACKDROP_SKSL`, and a coarse model of a head and shoulders. For `shading` and `controls`. */
export const BUST_SKSL = `
  ${BACKDROP_SKSL}

  // In face heights, from the point at axisFraction between the forehead (0) and the chin (1).
  float2 computeFaceOffset(float2 position, float4 faceAxis, float axisFraction) {
    return (position - faceAxis.xy - axisFraction * faceAxis.zw) / (length(faceAxis.zw) + 1e-4);
  }

  // The normal's xy, blended with that of a sphere around the head. The face mesh flattens at its
  // outline, whereas this keeps turning out to the ears and hair, so rim light forms no patches.
  float2 computeFormSlope(Surface surface) {
    // A neck has no mesh, and its uneven image normals would show as blotches.
    float2 slope = surface.normal.xy * (1.0 - 0.5 * (surface.skinWeight - surface.faceWeight));
    for (int index = 0; index < ${MAXIMUM_FACE_COUNT}; index++) {
      if (faceOpacities[index] <= 0.0) continue;
      float2 offset = computeFaceOffset(surface.position, faceAxes[index], 0.5);
      float weight = faceOpacities[index] * (1.0 - smoothstep(0.7, 1.4, length(offset)));
      slope = mix(slope, offset / max(length(offset), 0.55), 0.42 * weight);
    }
    return slope;
  }

  // The key light, held near the front, so that a steep tilt does not leave a material unlit.
  float3 computeFrontLight() {
    return normalizeSafely(lightDirection + float3(-0.16, -0.2, 0.6));
  }

  // The subject cast in polished metal, from 0 to about 1: a key light, a dark core shadow and a rim
  // light. Its own local contrast is raised, so that the likeness survives.
  float computeCastBrightness(Surface surface) {
    float2 slope = computeFormSlope(surface);
    float3 light = computeFrontLight();
    float core = computeBump((length(surface.normal.xy - 0.3 * light.xy) - 0.56) / 0.24);
    float key = 0.2 * computeSpecular(surface.normal, light, 0.5)
      + 0.3 * surface.faceWeight * computeSpecular(surface.normal, light, 0.22);
    float rim = smoothstep(0.45, 0.75, abs(slope.x));
    float contrast = (surface.tone + 0.02) / (surface.smoothTone + 0.02);
    // Dark skin becomes dark metal.
    float skinExposure = smoothstep(-0.1, 0.75, surface.tone) * min(0.62 + surface.luminance, 1.0);
    float exposure = mix(1.3 * surface.tone * surface.tone, skinExposure, surface.skinWeight);
    exposure *= min(contrast * sqrt(contrast), 1.25);
    return exposure * (0.46 - 0.22 * core + key + 0.2 * rim) + 0.2 * surface.highlight * surface.tone;
  }

  // 1 on colours that are more saturated than any skin or hair.
  float computeVividness(Surface surface) {
    float chroma = getMaxChannel(surface.color) + getMaxChannel(-surface.color);
    return smoothstep(0.42, 0.75, chroma) * (1.0 - surface.faceWeight);
  }

  // 1 along the frame of a dark picture, which has no lit backdrop to carry a material.
  float computeDarkFrameWeight(Surface surface) {
    float litSkin = smoothstep(0.15, 0.7, surface.skinWeight) * smoothstep(0.15, 0.4, surface.smoothTone);
    return smoothstep(1.8, 3.0, exposureGain) * smoothstep(0.6, 1.25, computeFrameRadius(surface.position))
      * (1.0 - computeHeadProximity(surface.position, 0.55, 0.85)) * (1.0 - litSkin);
  }

  // The skin weight around the jaw of a face in blue light, where colour cannot identify the neck.
  float computeBlueLitNeckWeight(float2 position) {
    float weight = 0.0;
    for (int index = 0; index < ${MAXIMUM_FACE_COUNT}; index++) {
      if (faceOpacities[index] <= 0.0) continue;
      float4 axis = faceAxes[index];
      float3 cheeks = sampleColor(axis.xy + rotatePoint(float2(0.6, 0.2), axis.zw))
        + sampleColor(axis.xy + rotatePoint(float2(0.6, -0.2), axis.zw));
      float blueness = smoothstep(0.0, 0.25, cheeks.b - cheeks.r);
      float proximity = 1.0 - smoothstep(0.15, 0.8, length(computeFaceOffset(position, axis, 0.95)));
      weight = max(weight, 0.7 * faceOpacities[index] * blueness * proximity);
    }
    return weight;
  }

  // Completes skinWeight, and raises the tone of what is dark but not hair, so a material shows on it.
  Surface refineSurface(Surface surface) {
    float greenness = exposureGain * (surface.color.g - max(1.25 * surface.color.r, 0.9 * surface.color.b));
    float lift = max(saturate(4.5 * greenness), max(computeVividness(surface), computeDarkFrameWeight(surface)));
    surface.tone = mix(surface.tone, max(surface.tone, 0.9), 0.6 * lift);
    surface.skinWeight = max(surface.skinWeight, computeBlueLitNeckWeight(surface.position));
    return surface;
  }

  // Above 0 around the body of a person who is so small that a material would hide them.
  float computeDistantFigureWeight(float2 position) {
    float weight = 0.0;
    for (int index = 0; index < ${MAXIMUM_FACE_COUNT}; index++) {
      if (faceOpacities[index] <= 0.0) continue;
      float4 axis = faceAxes[index];
      float smallness = 1.0 - smoothstep(0.2, 0.34, length(axis.zw));
      float proximity = 1.0 - smoothstep(1.4, 3.2, length(computeFaceOffset(position, axis, 2.2)));
      weight = max(weight, 0.8 * faceOpacities[index] * smallness * proximity);
    }
    return weight;
  }

  // The opacity of a material behind the subject, for a surface from refineSurface.
  float computeCoverage(Surface surface) {
    float backdrop = computeBackdropWeight(surface) * (1.0 - computeDistantFigureWeight(surface.position));
    return max(backdrop * smoothstep(0.05, 0.55, surface.tone), computeDarkFrameWeight(surface));
  }

  // 1 on the chest below a tracked face.
  float computeTorsoWeight(float2 position) {
    return computeAxisProximity(position, 2.7, 1.35, 1.8);
  }
`;

/** `BUST_SKSL`, and the functions that need `Material`. For `shading` only. */
export const BUST_SHADING_SKSL = `
  ${BUST_SKSL}

  // The subject in its own colours under a clear coat, which mirrors keyColor on the left and
  // rimColor on the right. It absorbs what it reflects, so skin does not lighten.
  Material glazeSubject(Surface surface, float3 keyColor, float3 rimColor, float roughness) {
    float side = dot(computeFormSlope(surface), float2(0.97, 0.2)) - 0.12 * tilt.x;
    float keyWeight = smoothstep(0.1, 0.7, -side);
    float rimWeight = smoothstep(0.16, 0.66, side);
    // Pale light looks ashen on dark skin, so its colour deepens there.
    float paleness = smoothstep(0.1, 0.5, surface.luminance);
    float3 sideLight = keyWeight * keyColor * mix(keyColor, float3(1), paleness)
      + rimWeight * rimColor * mix(sqrt(rimColor), float3(1), paleness);
    float reflectance = smoothstep(0.0, 0.7, surface.tone);
    float gleam = surface.faceWeight * computeSpecular(surface.normal, lightDirection, roughness);
    float sheen = min(0.7 * surface.highlight * surface.highlight + 0.3 * sqrt(gleam), 1.0);

    // A warm base keeps skin from turning grey under a cool rim.
    float3 baseGain = float3(1.05, 0.99, 0.94) * (1.0 - 0.22 * sheen);
    Material material = createMaterial(baseGain * (1.0 - 0.42 * (keyWeight + rimWeight) + 0.3 * sideLight));
    float3 sheenColor = mix(keyColor, rimColor, rimWeight);
    material = addLight(material, reflectance * (0.55 * sheen * sheenColor + 0.46 * sideLight));
    return addLight(material, reflectance * gleam * (0.16 + 0.6 * surface.highlight) * sqrt(keyColor));
  }

  // Makes a subject without a face from the material: color, under the picture's own shading. It
  // spares skin colours in part, because they may be a hand or a face that is not tracked, and
  // vivid colours, which would turn muddy.
  Material coatObject(Material material, Surface surface, float3 color) {
    float personWeight = max(
      computeHeadProximity(surface.position, 1.0, 2.2), computeDistantFigureWeight(surface.position));
    float opacity = (1.0 - personWeight) * (1.0 - computeVividness(surface))
      * max(0.85 - 2.0 * surface.skinWeight, 0.0);
    float3 litColor = mix(color, float3(1), 0.6 * surface.highlight * surface.tone);
    litColor *= surface.tone * (0.3 + 0.85 * surface.tone);
    return mixMaterials(material, paintSurface(surface, litColor, 0.95), opacity);
  }
`;
