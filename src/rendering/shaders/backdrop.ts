import { MAXIMUM_FACE_COUNT } from '@/domain/vision';

/** Separates a structured material from the subject. A look prepends it to `shading` or `controls`. */
export const BACKDROP_SKSL = `
  // 1 within innerRadius of a tracked head and 0 beyond outerRadius, both in face heights.
  float computeHeadProximity(float2 position, float innerRadius, float outerRadius) {
    float proximity = 0.0;
    for (int index = 0; index < ${MAXIMUM_FACE_COUNT}; index++) {
      float2 axis = faceAxes[index].zw;
      float radius = distance(position, faceAxes[index].xy + 0.3 * axis) / (length(axis) + 1e-4);
      proximity = max(proximity, faceOpacities[index] * (1.0 - smoothstep(innerRadius, outerRadius, radius)));
    }
    return proximity;
  }

  // 0 at the centre of the picture, and 1 at the middle of each side.
  float computeFrameRadius(float2 position) {
    return length(position / halfExtent);
  }

  // 0 on skin and hair, and low at the centre, where a subject without a face usually is.
  float computeBackdropWeight(Surface surface) {
    float darkness = 1.0 - smoothstep(0.35, 0.72, surface.tone);
    float hair = darkness * computeHeadProximity(surface.position, 0.8, 1.7);
    float center = (1.0 - smoothstep(0.3, 0.95, computeFrameRadius(surface.position)))
      * (1.0 - computeHeadProximity(surface.position, 1.0, 2.2));
    return (1.0 - smoothstep(0.1, 0.7, surface.skinWeight)) * (1.0 - hair) * (1.0 - 0.72 * center);
  }
`;

/** `BACKDROP_SKSL`, and the functions that need `Material`. For `shading` only. */
export const BACKDROP_SHADING_SKSL = `
  ${BACKDROP_SKSL}

  // The subject between two coloured lights. They tint skin at constant luminance, and add light
  // only on highlights and at grazing angles.
  Material applyCrossLight(Surface surface, float3 keyColor, float3 rimColor) {
    float facing = dot(surface.normal.xy, lightDirection.xy - float2(0.25, 0));
    float3 light = protectSkin(mix(rimColor, keyColor, smoothstep(-0.2, 0.2, facing)), 1.0);
    float grazing = smoothstep(0.08, 0.65, computeGrazing(surface.normal));
    // Removing red from skin turns it grey.
    float3 tint = float3(max(light.r, light.g), light.gb);
    tint /= computeLuminance(tint) + 0.05;
    float gleam = surface.faceWeight * computeSpecular(surface.normal, lightDirection, 0.24);
    float gloss = 0.3 * surface.highlight + 0.35 * gleam + (0.2 + 0.4 * surface.faceWeight) * grazing;
    Material material = createMaterial(mix(float3(1), tint, 0.12 + 0.3 * grazing));
    return addLight(material, gloss * smoothstep(0.05, 0.7, surface.tone) * light);
  }

  // Turns the backdrop into neutral metal that keeps the picture's shading, for detail to colour.
  Material paintBackdrop(Material subject, Surface surface, float blackLevel) {
    float brightness = mix(blackLevel, 1.0, smoothstep(0.05, 0.88, surface.tone));
    Material metal = paintSurface(surface, float3(brightness), 0.8 * surface.tone);
    return mixMaterials(subject, metal, computeBackdropWeight(surface));
  }
`;
