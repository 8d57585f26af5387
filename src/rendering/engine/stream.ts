'worklet';

import type { Size } from '@/domain/geometry';
import type { VisionResult } from '@/domain/vision';
import type { RenderSessionOptions } from '@/services/RenderService';

import { analyzeFrame, type FrameAnalysis } from '../frameAnalysis';
import type { DrawCallback, GraphicsContext } from '../graphics/graphicsContext';
import type { AnimationLoop } from '../lighting';
import type { LookOutput } from '../lookOutput';
import { getLookDefinition } from '../looks';
import { isEffectVisible, renderFrame, renderSource } from '../renderFrame';
import type { Scene } from '../scene';
import { prepareSourceTexture, type Source } from '../source';
import { renderSubjectMaps } from '../subjectMaps';
import { readEdgeMap, type EdgeMap } from '../tracking/edgeMap';
import {
  restoreTrackingState,
  updateTrackingState,
  type TrackingState,
} from '../tracking/trackingState';
import { prepareWatermark } from '../watermark';
import type { FrameParameters, ViewDescription } from './engineTypes';

/** A player's clock jitters backward by less than this. A longer step is a seek. */
const MAX_CLOCK_JITTER_MS = 100;

/** The live preview or one session: its current frame, what is derived from it, and its history. */
export interface Stream {
  graphics: GraphicsContext;
  options: RenderSessionOptions;
  views: ViewDescription[];
  source: Source | null;
  /** Increases with every change of `source`. */
  sourceRevision: number;
  visionResult: VisionResult | null;
  /** Increases with every change of `visionResult`. */
  visionRevision: number;
  /** The `sourceRevision` at which `visionResult` arrived. */
  visionSourceRevision: number;
  // Each of these three is computed on first use, and dropped when its inputs change.
  analysis: FrameAnalysis | null;
  scene: Scene | null;
  edgeMap: EdgeMap | null;
  tracking: TrackingState | null;
}

export function createStream(shared: GraphicsContext, options: RenderSessionOptions): Stream {
  return {
    graphics: { ...shared, targets: new Map() },
    options,
    views: [],
    source: null,
    sourceRevision: 0,
    visionResult: null,
    visionRevision: 0,
    visionSourceRevision: 0,
    analysis: null,
    scene: null,
    edgeMap: null,
    tracking: null,
  };
}

export function setVisionResult(stream: Stream, visionResult: VisionResult | null): void {
  stream.visionResult = visionResult;
  stream.visionRevision++;
  stream.visionSourceRevision = stream.sourceRevision;
  stream.scene = null;
  stream.edgeMap = null;
}

export function setSource(stream: Stream, source: Source | null): void {
  stream.source = source;
  stream.sourceRevision++;
  stream.analysis = null;
  stream.scene = null;
  stream.edgeMap = null;
}

export function getSource(stream: Stream): Source {
  if (!stream.source) throw new Error('The stream has no frame: call setFrame first');
  return stream.source;
}

export function getScene(stream: Stream): Scene {
  if (stream.scene) return stream.scene;
  const source = getSource(stream);
  const analysis = stream.analysis ?? analyzeFrame(stream.graphics, source);
  stream.analysis = analysis;
  const subjectMaps = renderSubjectMaps(
    stream.graphics,
    source,
    analysis,
    stream.visionResult,
    `${stream.visionRevision}`,
  );
  const key = `${stream.sourceRevision}/${stream.visionRevision}`;
  stream.scene = { key, source, analysis, faces: stream.visionResult?.faces ?? [], ...subjectMaps };
  return stream.scene;
}

function getEdgeMap(stream: Stream): EdgeMap {
  const isPersonDetected = stream.visionResult?.isPersonDetected ?? false;
  stream.edgeMap ??= readEdgeMap(stream.graphics, getScene(stream), isPersonDetected);
  return stream.edgeMap;
}

export function getLoop({ options }: Stream): AnimationLoop | null {
  const { startTimeMs, loopDurationMs } = options;
  return loopDurationMs === null ? null : { startTimeMs, durationMs: loopDurationMs };
}

/** A loop holds its first tracking state, to which it must return. */
function getTrackingTimeMs(stream: Stream, timeMs: number): number {
  return getLoop(stream)?.startTimeMs ?? timeMs;
}

/** Restarting from the snapshot at its own time lets an undone edit show the captured particles. */
function getPreviousTracking({ tracking, options }: Stream, timeMs: number): TrackingState | null {
  const { trackingSnapshot, startTimeMs } = options;
  if (tracking && timeMs !== startTimeMs && timeMs > tracking.timeMs - MAX_CLOCK_JITTER_MS) {
    return tracking;
  }
  return trackingSnapshot && restoreTrackingState(trackingSnapshot, startTimeMs);
}

export function advanceTracking(stream: Stream, parameters: FrameParameters): TrackingState {
  const { visionResult } = stream;
  const timeMs = getTrackingTimeMs(stream, parameters.timeMs);
  const observation = {
    glowId: parameters.effect.glowId,
    randomSeed: stream.options.randomSeed,
    isPersonDetected: visionResult?.personMask ? visionResult.isPersonDetected : null,
    getEdgeMap: () => getEdgeMap(stream),
  };
  stream.tracking = updateTrackingState(getPreviousTracking(stream, timeMs), observation, timeMs);
  return stream.tracking;
}

/** Advances the stream to `parameters`, and returns the final pass for a picture of `size` pixels. */
export function renderStream(
  stream: Stream,
  parameters: FrameParameters,
  size: Size,
  onPatternPending?: LookOutput['onPatternPending'],
): DrawCallback {
  const { graphics } = stream;
  // Rejects an unknown look at intensity 0 too.
  getLookDefinition(parameters.effect.lookId);
  const source = getSource(stream);
  const sourceTarget = { name: 'source', size, contentKey: `${stream.sourceRevision}` };
  const sourceMap = prepareSourceTexture(graphics, source, sourceTarget);
  const output = { size, sourceMap, isTile: false, onPatternPending };
  const tracking = isEffectVisible(parameters.effect) && advanceTracking(stream, parameters);
  const drawPicture = tracking
    ? renderFrame(
        graphics,
        getScene(stream),
        { ...parameters, tracking, loop: getLoop(stream) },
        output,
      )
    : renderSource(graphics, source.extent, output);
  const drawWatermark = parameters.hasWatermark ? prepareWatermark(graphics, size) : null;
  return (canvas) => {
    drawPicture(canvas);
    drawWatermark?.(canvas);
  };
}
