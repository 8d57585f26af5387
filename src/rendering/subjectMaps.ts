'worklet';

import type { VisionResult } from '@/domain/vision';

import { renderFaceMap, type FaceMap } from './faceMap';
import type { FrameAnalysis } from './frameAnalysis';
import type { GraphicsContext } from './graphics/graphicsContext';
import { renderPersonMatte, type PersonMatte } from './personMatte';
import type { Source } from './source';

/** The inference result as textures, which `SUBJECT_SKSL` decodes. */
export interface SubjectMaps {
  faceMap: FaceMap | null;
  personMatte: PersonMatte | null;
}

/** `resultKey` identifies `visionResult`, which several frames can share. */
export function renderSubjectMaps(
  graphics: GraphicsContext,
  { extent }: Source,
  analysis: FrameAnalysis,
  visionResult: VisionResult | null,
  resultKey: string,
): SubjectMaps {
  if (!visionResult) return { faceMap: null, personMatte: null };
  const { faces, personMask: mask, isPersonDetected } = visionResult;
  // Behind a person, only the feathered border of a face would show, as a halo.
  const hasVisibleFace = faces.length > 0 && !(mask && isPersonDetected);
  return {
    faceMap: hasVisibleFace ? renderFaceMap(graphics, analysis, extent, faces, resultKey) : null,
    personMatte: mask && renderPersonMatte(graphics, { analysis, extent, mask, resultKey, faces }),
  };
}
