import { SUBJECT_SKSL } from './subject';

/** Declares the child `faceMap` and the uniform `hasFace`. */
export const FACE_SAMPLER_SKSL = `
  ${SUBJECT_SKSL}
  uniform shader faceMap;
  uniform float hasFace;

  Face sampleFace(float2 position) {
    if (hasFace > 0.0) return decodeFace(faceMap.eval(position));
    return Face(float2(0), 0.0, 0.0);
  }
`;
