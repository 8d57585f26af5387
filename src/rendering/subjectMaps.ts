'worklet';

import type { VisionResult } from '@/domain/vision';

import type { FrameAnalysis } from './frameAnalysis';
import type { Texture } from './graphics/drawProgram';
import type { GraphicsContext } from './graphics/graphicsContext';
import type { Source } from './source';

/** The inference result as textures, which `SUBJECT_SKSL` decodes. */
export interface SubjectMaps {
  faceMap: Texture | null;
  personMatte: Texture | null;
}

export function renderSubjectMaps(
  graphics: GraphicsContext,
  source: Source,
  analysis: FrameAnalysis,
  visionResult: VisionResult | null,
): SubjectMaps {
  return { faceMap: null, personMatte: null };
}
