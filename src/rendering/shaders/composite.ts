'worklet';

import { TINT_RANGE_SKSL } from './material';
import { SUBJECT_SKSL } from './subject';
import type { LookDefinition } from '../looks/lookDefinition';

// Skia moves the coordinate transform to the vertex shader only for a child that main itself
// evaluates at its unmodified position, so these programs read their textures in main.

/** What every full-resolution program of a look declares. */
export const COMPOSITE_SKSL = `
  uniform shader sourceMap;
  uniform shader materialMap;
  uniform float lookOpacity;
  ${TINT_RANGE_SKSL}

  float3 applyMaterial(float3 source, float4 texel) {
    float3 base = BASE_SATURATION == 1.0 ? source : adjustSaturation(source, BASE_SATURATION);
    float lift = TINT_RANGE * texel.a;
    return texel.rgb * (base * (TINT_RANGE - lift) + lift);
  }
`;

export const PLAIN_MAIN_SKSL = `
  float4 main(float2 position) {
    float3 source = sourceMap.eval(position).rgb;
    return float4(mix(source, applyMaterial(source, materialMap.eval(position)), lookOpacity), 1);
  }
`;

/** The look without its detail, premultiplied by how far that replaces the detailed look. */
export const FACE_LAYER_MAIN_SKSL = `
  uniform shader faceMap;
  uniform float faceDetailFade;
  ${SUBJECT_SKSL}

  float4 main(float2 position) {
    float3 source = sourceMap.eval(position).rgb;
    float3 color = mix(source, applyMaterial(source, materialMap.eval(position)), lookOpacity);
    Face face = decodeFace(faceMap.eval(position));
    return float4(saturate(color), 1) * mix(faceDetailFade * face.faceWeight, 1.0, face.featureWeight);
  }
`;

const DETAIL_SKSL = `
  uniform float pixelSize;

  struct Detail {
    float2 position;
    float3 source;
    float3 color;
    float4 pattern;
    float4 controls;
  };
`;

/** A second child for the source, so that `sourceMap` keeps its transform in the vertex shader. */
const REFRACTION_SKSL = `
  uniform shader refractedMap;

  float3 sampleSource(float2 position) {
    return refractedMap.eval(clamp(position, -halfExtent, halfExtent)).rgb;
  }
`;

const NO_CONTROLS_SKSL = 'float4 computeSceneControls(float2 position) { return float4(0); }';

/** Returns the parts that follow `COMPOSITE_SKSL`. Only the maps that exist are children. */
export function createDetailSksl(
  { pattern, hasRefraction, sceneControls = NO_CONTROLS_SKSL }: LookDefinition,
  detail: string,
  hasControlsMap: boolean,
): string[] {
  return [
    pattern ? 'uniform shader patternMap;' : '',
    hasControlsMap ? 'uniform shader controlsMap;' : sceneControls,
    hasRefraction ? REFRACTION_SKSL : '',
    DETAIL_SKSL,
    detail,
    `float4 main(float2 position) {
      float3 source = sourceMap.eval(position).rgb;
      float3 color = applyMaterial(source, materialMap.eval(position));
      Detail detail = Detail(position, source, color, float4(0), float4(0));`,
    pattern ? 'detail.pattern = patternMap.eval(position);' : '',
    `detail.controls = ${hasControlsMap ? 'controlsMap.eval' : 'computeSceneControls'}(position);`,
    'return float4(mix(source, saturate(shadeDetail(detail)), lookOpacity), 1); }',
  ];
}
