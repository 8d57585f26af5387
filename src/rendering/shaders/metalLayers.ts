import { SUBJECT_LIGHTING_SKSL } from './subjectLighting';
import { SUBJECT_MODEL_SKSL } from './subjectModel';

/** `SUBJECT_LIGHTING_SKSL`, and the `shading` that `METAL_LAYERS_SKSL` expects. */
export const METAL_BACKDROP_SKSL = `
  ${SUBJECT_LIGHTING_SKSL}

  // Turns the backdrop into neutral metal that keeps the picture's shading, for detail to colour.
  Material paintBackdrop(Material material, Surface surface, Subject subject) {
    float brightness = mix(0.04, 1.0, smoothstep(0.05, 0.88, subject.filledTone));
    Material metal = paintSurface(surface, float3(brightness), 0.8 * surface.tone);
    return mixMaterials(material, metal, subject.backdropWeight);
  }
`;

/** `SUBJECT_MODEL_SKSL`, and the last two `controls` that `METAL_LAYERS_SKSL` expects. */
export const METAL_CONTROLS_SKSL = `
  ${SUBJECT_MODEL_SKSL}

  float2 computeLayerWeights(Subject subject) {
    return float2(saturate(subject.foregroundWeight - 1.2 * subject.clothingWeight), subject.backdropWeight);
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
