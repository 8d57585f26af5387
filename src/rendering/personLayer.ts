'worklet';

import type { ProgramCall } from './graphics/drawProgram';
import type { Rect } from './graphics/pictureSpace';
import type { PersonMatte } from './personMatte';
import { SUBJECT_SKSL } from './shaders/subject';

/** The unchanged person, drawn over look and glow. */
export interface PersonLayer {
  /** Where the effect stays visible. Undefined is the whole picture. */
  effectArea: Rect[] | undefined;
  calls: ProgramCall[];
}

const MATTED_SOURCE_PROGRAM = {
  key: 'person/layer',
  sksl: `
    uniform shader sourceMap;
    uniform shader personMap;
    uniform float presence;
    ${SUBJECT_SKSL}

    float4 main(float2 position) {
      float3 source = sourceMap.eval(position).rgb;
      return float4(source, 1) * (presence * decodePerson(personMap.eval(position), source));
    }`,
};

/**
 * `sourceCall` draws the unchanged source. At a `presence` of 1 it replaces the look inside the
 * person, which pays for the matte along the edge.
 */
export function createPersonLayer(
  sourceCall: ProgramCall,
  matte: PersonMatte,
  presence: number,
): PersonLayer {
  const { background, edge, person } = matte.zones;
  const createMattedCall = (area: Rect[]): ProgramCall => ({
    program: MATTED_SOURCE_PROGRAM,
    extent: sourceCall.extent,
    uniforms: [presence],
    textures: sourceCall.textures.concat(matte),
    area,
    isBlended: true,
  });
  if (presence < 1)
    return { effectArea: undefined, calls: [createMattedCall(edge.concat(person))] };
  return {
    effectArea: background.concat(edge),
    calls: [{ ...sourceCall, area: person }, createMattedCall(edge)],
  };
}
