import { FULL_FRAMING } from '@/domain/geometry';
import { analyzeFrame } from '@/rendering/frameAnalysis';
import type { Scene } from '@/rendering/scene';
import { createSource } from '@/rendering/source';

import type { CpuHost } from './createCpuHost';
import type { TestPicture } from './testPictures';

/** Analyses a picture without a person. The result is valid until the next call on `host`. */
export function createTestScene(host: CpuHost, picture: TestPicture): Scene {
  const source = createSource(host.loadFrame(picture), 0, FULL_FRAMING);
  return {
    key: crypto.randomUUID(),
    source,
    analysis: analyzeFrame(host, source),
    faces: [],
    faceMap: null,
    personMatte: null,
  };
}
