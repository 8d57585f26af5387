import type { FaceMesh } from '@/domain/vision';
import { LANDMARKS, VERTEX_REGIONS } from '@/vision/faceTopology';

/** An upright face with named landmarks but no triangles. Its pupils are at (0.4, 0.4) and (0.6, 0.4). */
export function createTestFace(): FaceMesh {
  const positions = new Float32Array(2 * VERTEX_REGIONS.length);
  positions.set([0.5, 0.2], 2 * LANDMARKS.forehead);
  positions.set([0.5, 0.8], 2 * LANDMARKS.chin);
  positions.set([0.27, 0.5], 2 * LANDMARKS.leftEar);
  positions.set([0.73, 0.5], 2 * LANDMARKS.rightEar);
  positions.set([0.353, 0.4], 2 * LANDMARKS.leftEyeOuterCorner);
  positions.set([0.647, 0.4], 2 * LANDMARKS.rightEyeOuterCorner);
  positions.set([0.5, 0.65], 2 * LANDMARKS.upperLip);
  return {
    positions,
    normals: new Float32Array(3 * VERTEX_REGIONS.length),
    triangleIndices: new Uint16Array(),
    mouthOpenness: 0,
    opacity: 1,
  };
}
