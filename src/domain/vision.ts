import type { Size } from './geometry';

/** Length of the longer side of the picture that inference receives. */
export const VISION_INPUT_DIMENSION_PX = 512;

export const MAX_FACE_COUNT = 3;

/** The visible picture: upright, cropped and mirrored. */
export interface VisionInput extends Size {
  /** Tightly packed RGBA. */
  pixels: Uint8Array<ArrayBuffer>;
  /** Source time. An earlier time than the previous frame's restarts tracking. */
  timeMs: number;
  needsPersonMask: boolean;
}

/** Covers the whole input picture. */
export interface PersonMask extends Size {
  /** One byte per pixel; 255 is the person. Temporally smoothed. */
  values: Uint8Array<ArrayBuffer>;
}

/** A temporally filtered landmark mesh. `src/vision/faceTopology.ts` names its vertices. */
export interface FaceMesh {
  /** x and y per vertex, in fractions of the input picture. */
  positions: Float32Array<ArrayBuffer>;
  /** A smooth unit normal per vertex: x right, y down, z toward the viewer. */
  normals: Float32Array<ArrayBuffer>;
  /** The triangles that face the viewer, from back to front. */
  triangleIndices: Uint16Array<ArrayBuffer>;
  /** 0 with closed lips, 1 once the teeth can show. */
  mouthOpenness: number;
  /** 0 to 1: rises after the face appears and falls after it is lost. 1 on a session's first frame. */
  opacity: number;
}

export interface VisionResult {
  faces: FaceMesh[];
  /** Null unless `needsPersonMask` was set. */
  personMask: PersonMask | null;
  /** This frame's verdict, before the delay and the cross-fade. */
  isPersonDetected: boolean;
}
