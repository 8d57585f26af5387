'worklet';

import { createCompositeSksl } from './composite';
import { FACE_SAMPLER_SKSL } from './faceSampler';
import { MATERIAL_MAIN_SKSL, MATERIAL_SKSL } from './material';
import { MATH_SKSL } from './math';
import { NOISE_SKSL } from './noise';
import { OPTICS_SKSL } from './optics';
import { SURFACE_SKSL } from './surface';
import type { Program } from '../graphics/drawProgram';
import type { LookDefinition } from '../looks/lookDefinition';

/** Starts every program that runs per frame. `renderLookMaps` supplies its values in this order. */
const PRELUDE_SKSL = `
  uniform shader spectralMap;
  uniform shader patternMap;
  uniform float2 halfExtent;
  uniform float2 texelSize;
  uniform float2 tilt;
  uniform float2 drift;
  uniform float3 lightDirection;
  uniform float huePhase;
  uniform float driftPhase;
  uniform float exposureGain;
  ${MATH_SKSL}
  ${FACE_SAMPLER_SKSL}
  ${NOISE_SKSL}
  ${OPTICS_SKSL}

  float4 samplePattern(float2 position) {
    return patternMap.eval(position);
  }
`;

function declareBaseSaturation(look: LookDefinition): string {
  return `const float BASE_SATURATION = float(${look.baseSaturation});`;
}

export function createMaterialProgram(look: LookDefinition): Program {
  return {
    key: `material/${look.id}`,
    sksl: [
      declareBaseSaturation(look),
      PRELUDE_SKSL,
      SURFACE_SKSL,
      MATERIAL_SKSL,
      look.shading,
      MATERIAL_MAIN_SKSL,
    ],
  };
}

export function createControlsProgram(lookId: string, controls: string): Program {
  const main = 'float4 main(float2 position) { return computeControls(sampleSurface(position)); }';
  return { key: `controls/${lookId}`, sksl: [PRELUDE_SKSL, SURFACE_SKSL, controls, main] };
}

export function createPatternProgram(lookId: string, pattern: string): Program {
  const main = 'float4 main(float2 position) { return bakePattern(position); }';
  return {
    key: `pattern/${lookId}`,
    sksl: ['uniform float2 halfExtent;', MATH_SKSL, NOISE_SKSL, pattern, main],
  };
}

export function createCompositeProgram(look: LookDefinition): Program {
  return {
    key: `composite/${look.id}`,
    sksl: [declareBaseSaturation(look), PRELUDE_SKSL].concat(createCompositeSksl(look)),
  };
}
