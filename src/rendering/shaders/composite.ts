'worklet';

import { TINT_RANGE_SKSL } from './material';
import type { LookDefinition } from '../looks/lookDefinition';

const DECLARATIONS_SKSL = `
  uniform shader sourceMap;
  uniform shader materialMap;
  uniform shader controlsMap;
  uniform float intensity;
  uniform float pixelSize;
  ${TINT_RANGE_SKSL}

  struct Detail {
    float2 position;
    float3 source;
    float3 color;
    float4 pattern;
    float4 controls;
    float faceWeight;
  };

  float3 applyMaterial(float3 source, float4 texel) {
    float3 base = BASE_SATURATION == 1.0 ? source : adjustSaturation(source, BASE_SATURATION);
    float lift = TINT_RANGE * texel.a;
    return texel.rgb * (base * (TINT_RANGE - lift) + lift);
  }

  float3 sampleSource(float2 position) {
    return sourceMap.eval(clamp(position, -halfExtent, halfExtent)).rgb;
  }

  float3 sampleShaded(float2 position) {
    return applyMaterial(sampleSource(position), materialMap.eval(position));
  }
`;

// Skia moves the coordinate transform to the vertex shader only for a child that main itself
// evaluates at its unmodified position, so these steps are statements and not functions.
const BEGIN_SKSL = `
  float4 main(float2 position) {
    float3 source = sourceMap.eval(position).rgb;
    float3 color = applyMaterial(source, materialMap.eval(position));
    float4 pattern = float4(0);
    float4 controls = float4(0);`;
const PATTERN_STEP_SKSL = 'pattern = patternMap.eval(position);';
const CONTROLS_STEP_SKSL = 'controls = controlsMap.eval(position);';
const DETAIL_STEP_SKSL = `
    Face face = sampleFace(position);
    float3 detailed = shadeDetail(Detail(position, source, color, pattern, controls, face.faceWeight));
    color = mix(saturate(detailed), color, face.featureWeight);`;
const INTENSITY_STEP_SKSL = 'color = mix(source, color, intensity);';
const END_SKSL = 'return float4(color, 1); }';

/** Returns the parts of the full-resolution pass, with only the steps that the look needs. */
export function createCompositeSksl(look: LookDefinition): string[] {
  return [
    DECLARATIONS_SKSL,
    look.detail ?? '',
    BEGIN_SKSL,
    look.detail && look.pattern ? PATTERN_STEP_SKSL : '',
    look.controls ? CONTROLS_STEP_SKSL : '',
    look.detail ? DETAIL_STEP_SKSL : '',
    INTENSITY_STEP_SKSL,
    END_SKSL,
  ];
}
