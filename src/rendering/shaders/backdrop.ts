import { MAXIMUM_FACE_COUNT } from '@/domain/vision';

/** Separates a structured material from the subject. A look prepends it to `shading` or `controls`. */
export const BACKDROP_SKSL = `
  // 1 within innerRadius of a point on the axis of a tracked face, and 0 beyond outerRadius. Radii
  // are in face heights. axisFraction is 0 at the forehead and 1 at the chin.
  float computeAxisProximity(float2 position, float axisFraction, float innerRadius, float outerRadius) {
    float proximity = 0.0;
    for (int index = 0; index < ${MAXIMUM_FACE_COUNT}; index++) {
      if (faceOpacities[index] > 0.0) {
        float2 axis = faceAxes[index].zw;
        float radius = distance(position, faceAxes[index].xy + axisFraction * axis) / (length(axis) + 1e-4);
        proximity = max(proximity, faceOpacities[index] * (1.0 - smoothstep(innerRadius, outerRadius, radius)));
      }
    }
    return proximity;
  }

  float computeHeadProximity(float2 position, float innerRadius, float outerRadius) {
    return computeAxisProximity(position, 0.3, innerRadius, outerRadius);
  }

  // 0 at the centre of the picture, and 1 at the middle of each side.
  float computeFrameRadius(float2 position) {
    return length(position / halfExtent);
  }

  // 0 on skin and hair, and low at the centre, where a subject without a face usually is.
  float computeBackdropWeight(Surface surface) {
    // Hair is taken to be whatever is near a head, dark, and not green.
    float greenness = (surface.color.g - surface.color.r) / (surface.color.g + 0.1);
    float hair = (1.0 - smoothstep(0.38, 0.74, surface.tone)) * (1.0 - smoothstep(0.15, 0.4, greenness))
      * computeHeadProximity(surface.position, 0.9, 1.7);
    // The shine at the hairline is outside the face mesh, and neither dark nor skin-coloured.
    float hairline = computeAxisProximity(surface.position, 0.08, 0.28, 0.44);
    hair = max(hair, hairline * (1.0 - smoothstep(0.5, 0.75, surface.luminance)));
    float center = (1.0 - smoothstep(0.4, 1.0, computeFrameRadius(surface.position)))
      * (1.0 - computeHeadProximity(surface.position, 3.0, 6.0));
    return (1.0 - smoothstep(0.15, 0.85, surface.skinWeight)) * (1.0 - hair) * (1.0 - 0.85 * center);
  }

  // For an opaque material. It spares the chest, because a pale shirt would otherwise merge with a
  // pale wall and leave the head without a body.
  float computeMetalWeight(Surface surface) {
    return computeBackdropWeight(surface) * (1.0 - 0.68 * computeAxisProximity(surface.position, 2.7, 1.3, 1.8));
  }

  // The opacity of whatever is in front of the subject: 0 over a face.
  float computeForegroundWeight(Surface surface) {
    return 1.0 - max(smoothstep(0.0, 0.5, surface.faceWeight), computeHeadProximity(surface.position, 0.42, 0.66));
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
    // Cyan and green light make skin look grey or ill, so they become lavender and amber.
    light.rg = float2(max(light.r, 0.7), min(light.g, max(0.8 * light.r, 0.56)));
    float grazing = smoothstep(0.08, 0.65, computeGrazing(surface.normal));
    float3 tint = light / (computeLuminance(light) + 0.06);
    float gleam = surface.faceWeight * computeSpecular(surface.normal, lightDirection, 0.24);
    float gloss = 0.3 * surface.highlight + 0.35 * gleam + (0.2 + 0.4 * surface.faceWeight) * grazing;
    Material material = createMaterial(mix(float3(1), tint, 0.1 + 0.26 * grazing));
    return addLight(material, gloss * smoothstep(0.05, 0.7, surface.tone) * inversesqrt(max(exposureGain, 1.0)) * light);
  }

  // Turns the backdrop into neutral metal that keeps the picture's shading, for detail to colour.
  // The chest takes bounceColor, the light that the metal casts on it.
  Material paintBackdrop(Material subject, Surface surface, float3 bounceColor) {
    subject.gain *= mix(float3(1), bounceColor, computeBackdropWeight(surface));
    float brightness = mix(0.04, 1.0, smoothstep(0.05, 0.88, surface.tone));
    Material metal = paintSurface(surface, float3(brightness), 0.8 * surface.tone);
    return mixMaterials(subject, metal, computeMetalWeight(surface));
  }
`;

/** For a `detail` stage whose metal is both behind the subject and, at the frame, in front of it. */
export const METAL_LAYERS_SKSL = `
  // pattern.a is 1 on the front layer and 0.5 off it, and falls to 0 in its shadow. controls.b is
  // the foreground weight, and controls.a the backdrop weight.
  float3 blendMetalLayers(Detail detail, float3 metal) {
    float layer = (2.0 * detail.pattern.a - 1.0) * detail.controls.b;
    float3 behind = detail.color * mix(float3(1), metal, detail.controls.a);
    return behind * (1.0 - abs(layer)) + metal * max(layer, 0.0);
  }
`;
