'worklet';

import { declareFaceSlots } from './faceSlots';
import { renderProgram, type ProgramCall, type Texture } from './graphics/drawProgram';
import type { GraphicsContext } from './graphics/graphicsContext';
import type { Scene } from './scene';
import { BODY_PROGRAM } from './shaders/lookPrograms';

/** Estimates skin, torso and hair once per scene, for every stage of every look and tile. */
export function renderBodyMap(
  graphics: GraphicsContext,
  { key, analysis, faces }: Scene,
  exposureGain: number,
  surfaceInputs: Omit<ProgramCall, 'program'>,
): Texture {
  return renderProgram(
    graphics,
    { name: 'body', size: analysis.size, contentKey: `${key}/${exposureGain}` },
    { ...surfaceInputs, program: declareFaceSlots(BODY_PROGRAM, faces) },
  );
}
