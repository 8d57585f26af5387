import type { VisionInput, VisionResult } from '@/domain/vision';

import {
  computeExposureGain,
  measureBrightness,
  measureSceneMotion,
  type BrightnessGrid,
} from './brightnessGrid';
import { createFaceMesh } from './faceMesh';
import { trackFaces, type FaceTracking } from './faceTracker';
import type { TensorPool } from './inputTensor';
import type { ModelName, ModelTask } from './models';
import { trackPerson, type PersonTracking } from './personTracker';

/** Tracks any number of streams. Tasks share buffers: finish one before starting the next. */
export interface FrameAnalyzer {
  analyzeFrame(sessionId: number, input: VisionInput): ModelTask<VisionResult>;
  closeSession(sessionId: number): void;
}

interface SessionState extends Pick<VisionInput, 'width' | 'height' | 'timeMs'> {
  brightness: BrightnessGrid;
  faces: FaceTracking;
  person: PersonTracking | null;
}

/** After a longer gap, such as a seek, the previous frame says nothing about this one. */
const MAX_FRAME_GAP_MS = 2000;

/** The models that analysing `input` may call. */
export function listRequiredModels(input: VisionInput): ModelName[] {
  const faceModels: ModelName[] = ['face-detection', 'face-landmarks'];
  return input.needsPersonMask ? [...faceModels, 'person-segmentation'] : faceModels;
}

function isContinuation(state: SessionState, input: VisionInput): boolean {
  'worklet';
  const elapsedMs = input.timeMs - state.timeMs;
  const hasSameSize = state.width === input.width && state.height === input.height;
  return hasSameSize && elapsedMs >= 0 && elapsedMs <= MAX_FRAME_GAP_MS;
}

export function createFrameAnalyzer(): FrameAnalyzer {
  'worklet';
  const sessions = new Map<number, SessionState>();
  const tensorPool: TensorPool = {};

  function* analyzeFrame(sessionId: number, input: VisionInput): ModelTask<VisionResult> {
    const { width, height, timeMs, pixels } = input;
    if (pixels.length !== width * height * 4) {
      throw new Error(`pixels.length (${pixels.length}) must be 4 * ${width} * ${height}`);
    }
    const state = sessions.get(sessionId);
    const previous = state && isContinuation(state, input) ? state : null;
    const elapsedMs = previous ? timeMs - previous.timeMs : 0;
    const brightness = measureBrightness(input);
    const sceneMotion = previous ? measureSceneMotion(previous.brightness, brightness) : 1;
    const source = { input, exposureGain: computeExposureGain(brightness), tensorPool };

    const faces = yield* trackFaces(previous?.faces ?? null, source, elapsedMs);
    const hasFace = faces.tracks.some((track) => track.missingMs === 0);
    const person = input.needsPersonMask
      ? yield* trackPerson(previous?.person ?? null, source, { hasFace, sceneMotion })
      : null;

    sessions.set(sessionId, { width, height, timeMs, brightness, faces, person });
    return {
      faces: faces.tracks.map((track) => createFaceMesh(track.points, input, track.opacity)),
      personMask: person?.mask ?? null,
      isPersonDetected: person?.isDetected ?? hasFace,
    };
  }

  return { analyzeFrame, closeSession: (sessionId) => void sessions.delete(sessionId) };
}
