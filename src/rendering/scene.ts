import type { FaceMesh } from '@/domain/vision';

import type { FrameAnalysis } from './frameAnalysis';
import type { Source } from './source';
import type { SubjectMaps } from './subjectMaps';

/** Everything that is derived from one frame, and that all effects on that frame share. */
export interface Scene extends SubjectMaps {
  /** Differs between the scenes of a stream. */
  key: string;
  source: Source;
  analysis: FrameAnalysis;
  faces: FaceMesh[];
}
