import { MAX_FACE_COUNT } from '@/domain/vision';

import { detectFaces, isSameFace, type FaceBox } from './faceDetection';
import { locateLandmarks, type FaceLandmarks } from './faceLandmarks';
import type { TensorSource } from './inputTensor';
import { filterJitter } from './jitterFilter';
import type { ModelTask } from './models';

interface FaceTrack extends FaceLandmarks {
  opacity: number;
  /** Time since the face was last found. */
  missingMs: number;
}

export interface FaceTracking {
  tracks: FaceTrack[];
  timeSinceDetectionMs: number;
}

/** Limits the landmark model calls that false detections can cause in one frame. */
const MAX_CANDIDATE_COUNT = 5;
/** A new face is refitted until its box moves by less than this fraction of its size. */
const CONVERGENCE_TOLERANCE = 0.01;
const MAX_FIT_COUNT = 6;
const DETECTION_INTERVAL_WITHOUT_FACES_MS = 200;
const DETECTION_INTERVAL_WITH_FACES_MS = 1000;
const FADE_DURATION_MS = 250;
/** A lost face keeps its opacity for this long, which bridges a missed frame. */
const HOLD_DURATION_MS = 150;

function measureBoxChange(previous: FaceBox, current: FaceBox): number {
  'worklet';
  return Math.hypot(
    (current.centerX - previous.centerX) / current.size,
    (current.centerY - previous.centerY) / current.size,
    1 - previous.size / current.size,
    current.angleRadians - previous.angleRadians,
  );
}

/** Converges on the crop that tracking would reach, so that a photo matches its preview. */
function* fitNewFace(source: TensorSource, detectedBox: FaceBox): ModelTask<FaceLandmarks | null> {
  'worklet';
  let box = detectedBox;
  for (let fitCount = 1; ; fitCount++) {
    const face = yield* locateLandmarks(source, box);
    if (!face || fitCount === MAX_FIT_COUNT) return face;
    if (measureBoxChange(box, face.box) < CONVERGENCE_TOLERANCE) return face;
    box = face.box;
  }
}

function* findNewFaces(source: TensorSource, known: FaceLandmarks[]): ModelTask<FaceLandmarks[]> {
  'worklet';
  const faces = known.slice();
  const isKnown = (box: FaceBox) => faces.some((face) => isSameFace(face.box, box));
  const candidates = yield* detectFaces(source);
  for (const box of candidates.slice(0, MAX_CANDIDATE_COUNT)) {
    if (faces.length === MAX_FACE_COUNT || isKnown(box)) continue;
    const face = yield* fitNewFace(source, box);
    if (face && !isKnown(face.box)) faces.push(face);
  }
  return faces.slice(known.length);
}

function advanceTrack(track: FaceTrack, face: FaceLandmarks | null, elapsedMs: number): FaceTrack {
  'worklet';
  // However slow inference is, one miss does not fade a face.
  const stepMs = Math.min(elapsedMs, HOLD_DURATION_MS);
  const fadeStep = stepMs / FADE_DURATION_MS;
  if (!face) {
    const missingMs = track.missingMs + stepMs;
    const opacity = track.opacity - (missingMs > HOLD_DURATION_MS ? fadeStep : 0);
    return { points: track.points, box: track.box, opacity, missingMs };
  }
  return {
    points: filterJitter(track.points, face.points, face.box.size, elapsedMs),
    box: face.box,
    opacity: Math.min(1, track.opacity + fadeStep),
    missingMs: 0,
  };
}

function isDetectionDue(faceCount: number, timeSinceDetectionMs: number): boolean {
  'worklet';
  if (faceCount === 0) return timeSinceDetectionMs >= DETECTION_INTERVAL_WITHOUT_FACES_MS;
  return faceCount < MAX_FACE_COUNT && timeSinceDetectionMs >= DETECTION_INTERVAL_WITH_FACES_MS;
}

/**
 * Follows each face from its previous landmarks. The detector runs only when a face is lost, and
 * at intervals to find new ones. `previous` is null on a stream's first frame, whose faces do not
 * fade in.
 */
export function* trackFaces(
  previous: FaceTracking | null,
  source: TensorSource,
  elapsedMs: number,
): ModelTask<FaceTracking> {
  'worklet';
  const previousTracks = previous?.tracks ?? [];
  const matches: (FaceLandmarks | null)[] = [];
  for (const track of previousTracks) {
    const face = yield* locateLandmarks(source, track.box);
    const isDuplicate = face && matches.some((match) => match && isSameFace(match.box, face.box));
    matches.push(isDuplicate ? null : face);
  }

  const known = matches.filter((match) => match !== null);
  const timeSinceDetectionMs = (previous?.timeSinceDetectionMs ?? Infinity) + elapsedMs;
  const needsDetection =
    known.length < previousTracks.length || isDetectionDue(known.length, timeSinceDetectionMs);
  const newFaces = needsDetection ? yield* findNewFaces(source, known) : [];

  // A face that is detected while another is lost has moved out of its crop: it keeps its track.
  const tracks = previousTracks
    .map((track, index) =>
      advanceTrack(track, matches[index] ?? newFaces.shift() ?? null, elapsedMs),
    )
    .filter((track) => track.opacity > 0 || track.missingMs === 0);
  const opacity = previous ? Math.min(1, elapsedMs / FADE_DURATION_MS) : 1;
  for (const { points, box } of newFaces) tracks.push({ points, box, opacity, missingMs: 0 });
  return { tracks, timeSinceDetectionMs: needsDetection ? 0 : timeSinceDetectionMs };
}
