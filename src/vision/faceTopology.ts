// Landmark indices of MediaPipe Face Mesh. Left and right are sides of the picture.

export const LANDMARK_COUNT = 468;

export const LANDMARKS = {
  forehead: 10,
  chin: 152,
  leftEar: 234,
  rightEar: 454,
  leftCheek: 50,
  rightCheek: 280,
  leftEyeOuterCorner: 33,
  rightEyeOuterCorner: 263,
  upperLip: 13,
  lowerLip: 14,
};

/** Clockwise from the middle of the forehead. */
export const OUTLINE_LANDMARKS = [
  10, 338, 297, 332, 284, 251, 389, 356, 454, 323, 361, 288, 397, 365, 379, 378, 400, 377, 152, 148,
  176, 149, 150, 136, 172, 58, 132, 93, 234, 127, 162, 21, 54, 103, 67, 109,
];

/** The edges of the eyelids of both eyes. */
const EYE_LANDMARKS = [
  33, 7, 163, 144, 145, 153, 154, 155, 133, 173, 157, 158, 159, 160, 161, 246, 263, 249, 390, 373,
  374, 380, 381, 382, 362, 398, 384, 385, 386, 387, 388, 466,
];

/** The inner edge of the lips. */
const MOUTH_LANDMARKS = [
  78, 95, 88, 178, 87, 14, 317, 402, 318, 324, 308, 415, 310, 311, 312, 13, 82, 81, 80, 191,
];

/**
 * The landmarks end in the middle of the forehead. Rings of vertices around the outline continue
 * the surface to the hairline and fade it out. Offsets are in face heights.
 */
export const BORDER_RINGS = [
  { region: 'border', offset: 0.015, foreheadOffset: 0.14 },
  { region: 'outside', offset: 0.05, foreheadOffset: 0.28 },
] as const;

export type FaceRegion = 'outside' | 'border' | 'outline' | 'skin' | 'eye' | 'mouth';

function getLandmarkRegion(landmark: number): FaceRegion {
  if (EYE_LANDMARKS.includes(landmark)) return 'eye';
  if (MOUTH_LANDMARKS.includes(landmark)) return 'mouth';
  return OUTLINE_LANDMARKS.includes(landmark) ? 'outline' : 'skin';
}

/** The region of each vertex of a `FaceMesh`: the landmarks, then each of `BORDER_RINGS`. */
export const VERTEX_REGIONS: FaceRegion[] = [
  ...Array.from({ length: LANDMARK_COUNT }, (_, landmark) => getLandmarkRegion(landmark)),
  ...BORDER_RINGS.flatMap(({ region }) => OUTLINE_LANDMARKS.map(() => region)),
];

export const VERTEX_COUNT = VERTEX_REGIONS.length;
