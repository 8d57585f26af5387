'worklet';

import { MAX_FACE_COUNT, type FaceMesh } from '@/domain/vision';

import type { Program } from './graphics/drawProgram';

/** A picture without a face has one slot too, so that a face can appear without a compilation. */
export function listFaceSlots(faces: FaceMesh[]): (FaceMesh | undefined)[] {
  const length = faces.length > 1 ? MAX_FACE_COUNT : 1;
  return Array.from({ length }, (_, index) => faces.at(index));
}

/** Defines `FACE_SLOT_COUNT`, so that only a group picture pays for loops over faces. */
export function declareFaceSlots({ key, sksl }: Program, faces: FaceMesh[]): Program {
  const slotCount = listFaceSlots(faces).length;
  return {
    key: `${key}/${slotCount}`,
    sksl: [`const int FACE_SLOT_COUNT = ${slotCount};`].concat(sksl),
  };
}
