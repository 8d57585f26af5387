import { interpolateLinear } from '@/domain/math';
import type { PersonMask } from '@/domain/vision';

import { createCenteredRegion, createModelCall, type TensorSource } from './inputTensor';
import type { ModelTask } from './models';

export interface PersonTracking {
  mask: PersonMask;
  /** The fraction of the model's last output that was person. */
  coverage: number;
  isDetected: boolean;
}

/** What the rest of the analysis knows about the frame. */
export interface FrameEvidence {
  hasFace: boolean;
  /** 0 to 1. */
  sceneMotion: number;
}

interface MaskStatistics {
  coverage: number;
  /** Mean confidence of the pixels that are person. */
  confidence: number;
}

/** The model also responds to animals and objects, so a mask without a face must be convincing. */
const MIN_WITHOUT_FACE: MaskStatistics = { coverage: 0.15, confidence: 0.95 };
/** Keeps a person who turns away or steps back. */
const MIN_WHILE_DETECTED: MaskStatistics = { coverage: 0.08, confidence: 0.93 };
const MIN_WITH_FACE: MaskStatistics = { coverage: 0.005, confidence: 0 };
/** An output with less than this fraction of the previous coverage is ignored once. */
const DROPOUT_COVERAGE_RATIO = 0.25;
/** Differences up to `NOISE_LEVELS` of 255 are ignored, and from `MOTION_LEVELS` taken in full. */
const NOISE_LEVELS = 32;
const MOTION_LEVELS = 160;
/** In a still scene, any change of the mask is the model's own doubt. */
const STILL_SCENE_GAIN = 0.2;

function measureMask(confidences: Float32Array): MaskStatistics {
  'worklet';
  // A stride that is coprime with the width samples every column.
  const stride = 7;
  let count = 0;
  let sum = 0;
  for (let index = 0; index < confidences.length; index += stride) {
    if (confidences[index] <= 0.5) continue;
    count++;
    sum += confidences[index];
  }
  return { coverage: (count * stride) / confidences.length, confidence: sum / Math.max(1, count) };
}

/** Follows a confidence that is certain or far from the previous value, and holds the others. */
function smoothMask(
  confidences: Float32Array,
  previous: Uint8Array | undefined,
  maximumGain: number,
): Uint8Array<ArrayBuffer> {
  'worklet';
  const values = new Uint8Array(confidences.length);
  for (let index = 0; index < values.length; index++) {
    const measured = (confidences[index] * 255 + 0.5) | 0;
    if (!previous || previous[index] === measured) {
      values[index] = measured;
      continue;
    }
    const difference = measured - previous[index];
    const motion = (Math.abs(difference) - NOISE_LEVELS) / (MOTION_LEVELS - NOISE_LEVELS);
    const certainty = (measured / 127.5 - 1) ** 4;
    values[index] =
      previous[index] + difference * maximumGain * Math.min(1, Math.max(motion, certainty)) + 0.5;
  }
  return values;
}

/** Adds one square model output, with values from 0 to 1, to the tracked mask. */
export function updatePersonTracking(
  previous: PersonTracking | null,
  confidences: Float32Array,
  { hasFace, sceneMotion }: FrameEvidence,
): PersonTracking {
  'worklet';
  const { coverage, confidence } = measureMask(confidences);
  if (previous?.isDetected && coverage < previous.coverage * DROPOUT_COVERAGE_RATIO) {
    return { mask: previous.mask, coverage, isDetected: true };
  }
  const minimumWithoutFace = previous?.isDetected ? MIN_WHILE_DETECTED : MIN_WITHOUT_FACE;
  const minimum = hasFace ? MIN_WITH_FACE : minimumWithoutFace;
  const dimensionPx = Math.sqrt(confidences.length);
  const maximumGain = interpolateLinear(STILL_SCENE_GAIN, 1, sceneMotion);
  const values = smoothMask(confidences, previous?.mask.values, maximumGain);
  return {
    mask: { width: dimensionPx, height: dimensionPx, values },
    coverage,
    isDetected: coverage >= minimum.coverage && confidence >= minimum.confidence,
  };
}

export function* trackPerson(
  previous: PersonTracking | null,
  source: TensorSource,
  evidence: FrameEvidence,
): ModelTask<PersonTracking> {
  'worklet';
  const region = createCenteredRegion(source.input, source.input);
  const [confidences] = yield createModelCall('person-segmentation', source, region);
  return updatePersonTracking(previous, confidences, evidence);
}
