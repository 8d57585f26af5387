'worklet';

import {
  COMPOSITE_SKSL,
  createDetailSksl,
  FACE_LAYER_MAIN_SKSL,
  PLAIN_MAIN_SKSL,
} from './composite';
import { FACE_SAMPLER_SKSL } from './faceSampler';
import { MATERIAL_MAIN_SKSL, MATERIAL_SKSL } from './material';
import { MATH_SKSL } from './math';
import { NOISE_SKSL } from './noise';
import { OPTICS_SKSL } from './optics';
import { BODY_SKSL } from './subjectModel';
import { SURFACE_SKSL } from './surface';
import type { Program } from '../graphics/drawProgram';
import type { LookDefinition } from '../looks/lookDefinition';

/** Starts every stage that runs per frame. `planLook` supplies its values in this order. */
const PRELUDE_SKSL = `
  uniform shader spectralMap;
  uniform float2 halfExtent;
  uniform float2 texelSize;
  uniform float2 tilt;
  uniform float2 drift;
  uniform float3 lightDirection;
  uniform float huePhase;
  uniform float driftPhase;
  uniform float exposureGain;
  ${MATH_SKSL}
  ${NOISE_SKSL}
  ${OPTICS_SKSL}
`;

const PATTERN_SAMPLER_SKSL = `
  uniform shader patternMap;

  float4 samplePattern(float2 position) {
    return patternMap.eval(position);
  }
`;

const SURFACE_PARTS = [PRELUDE_SKSL, FACE_SAMPLER_SKSL, SURFACE_SKSL];

export const BODY_PROGRAM: Program = { key: 'body', sksl: SURFACE_PARTS.concat(BODY_SKSL) };

function declareBaseSaturation(look: LookDefinition): string {
  return `const float BASE_SATURATION = float(${look.baseSaturation});`;
}

function listSurfaceParts(look: LookDefinition): string[] {
  return SURFACE_PARTS.concat(
    declareBaseSaturation(look),
    'uniform shader bodyMap;',
    look.pattern ? PATTERN_SAMPLER_SKSL : '',
  );
}

export function createMaterialProgram(look: LookDefinition): Program {
  return {
    key: `material/${look.id}`,
    sksl: listSurfaceParts(look).concat(MATERIAL_SKSL, look.shading, MATERIAL_MAIN_SKSL),
  };
}

function createControlsProgram(look: LookDefinition, controls: string): Program {
  const main = 'float4 main(float2 position) { return computeControls(sampleSurface(position)); }';
  return {
    key: `controls/${look.id}`,
    sksl: listSurfaceParts(look).concat(look.sceneControls ?? '', controls, main),
  };
}

export function listShadingPrograms(look: LookDefinition, hasFace: boolean): Program[] {
  const controls = look.sceneControls && !hasFace ? undefined : look.controls;
  return [createMaterialProgram(look)].concat(
    controls ? createControlsProgram(look, controls) : [],
  );
}

export function createPatternProgram(lookId: string, pattern: string): Program {
  const main = 'float4 main(float2 position) { return bakePattern(position); }';
  return {
    key: `pattern/${lookId}`,
    sksl: ['uniform float2 halfExtent;', MATH_SKSL, NOISE_SKSL, pattern, main],
  };
}

export function createDetailProgram(
  look: LookDefinition,
  detail: string,
  hasControlsMap: boolean,
): Program {
  return {
    key: `${hasControlsMap ? 'detail' : 'scene-detail'}/${look.id}`,
    sksl: [declareBaseSaturation(look), PRELUDE_SKSL, COMPOSITE_SKSL].concat(
      createDetailSksl(look, detail, hasControlsMap),
    ),
  };
}

/** All looks with the same `baseSaturation` share the result. */
function createSharedProgram(name: string, look: LookDefinition, main: string): Program {
  return {
    key: `${name}/${look.baseSaturation}`,
    sksl: [declareBaseSaturation(look), MATH_SKSL, COMPOSITE_SKSL, main],
  };
}

export function createPlainProgram(look: LookDefinition): Program {
  return createSharedProgram('plain', look, PLAIN_MAIN_SKSL);
}

export function createFaceLayerProgram(look: LookDefinition): Program {
  return createSharedProgram('face/layer', look, FACE_LAYER_MAIN_SKSL);
}
