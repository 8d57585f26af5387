'worklet';

import type { VisionResult } from '@/domain/vision';

import { renderFaceMap } from './faceMap';
import { rasterizeFaces } from './faceRaster';
import type { FrameAnalysis } from './frameAnalysis';
import type { Texture } from './graphics/drawProgram';
import type { GraphicsContext } from './graphics/graphicsContext';
import { renderPersonMatte, type PersonMatte } from './personMatte';
import type { Source } from './source';

/** The inference result as textures, which `SUBJECT_SKSL` decodes. */
export interface SubjectMaps {
  faceMap: Texture | null;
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
  const rasterTarget = { name: 'face/raster', size: analysis.size, contentKey: resultKey };
  const faceRaster =
    faces.length > 0 ? rasterizeFaces(graphics, rasterTarget, extent, faces) : null;
  // Behind a person, only the feathered border of a face would show, as a halo.
  const isFaceCovered = mask !== null && isPersonDetected;
  return {
    faceMap:
      faceRaster && !isFaceCovered
        ? renderFaceMap(graphics, analysis, extent, faces, faceRaster)
        : null,
    personMatte:
      mask && renderPersonMatte(graphics, { analysis, extent, mask, resultKey, faceRaster }),
  };
}
