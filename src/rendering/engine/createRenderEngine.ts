'worklet';

import { DEFAULT_SESSION_OPTIONS } from '@/services/RenderService';

import {
  createGraphicsContext,
  MAX_SURFACE_DIMENSION_PX,
  releaseSharedObjects,
  releaseTargets,
  validateSize,
} from '../graphics/graphicsContext';
import { createSource } from '../source';
import {
  PREVIEW_STREAM_ID,
  type RenderCommands,
  type RenderEngine,
  type RenderHost,
} from './engineTypes';
import { presentViews } from './presentViews';
import { createPreviewEngine } from './previewEngine';
import { readVisionPicture } from './readPictures';
import { replaceFrame } from './replaceFrame';
import {
  createStream,
  getSource,
  renderStream,
  setSource,
  setVisionResult,
  type Stream,
} from './stream';

const MAX_IMAGE_DIMENSION_PX = 16_384;

function releaseSource(stream: Stream): void {
  stream.source?.image.dispose();
  setSource(stream, null);
}

function releaseStream(stream: Stream): void {
  releaseSource(stream);
  releaseTargets(stream.graphics);
}

/** Creates the synchronous half of `RenderService`. It must stay on the thread that created it. */
export function createRenderEngine(host: RenderHost, previewRandomSeed: number): RenderEngine {
  const shared = createGraphicsContext(host);
  const previewStream = createStream(shared, {
    ...DEFAULT_SESSION_OPTIONS,
    randomSeed: previewRandomSeed,
  });
  const preview = createPreviewEngine(host, previewStream);
  const streams = new Map([[PREVIEW_STREAM_ID, previewStream]]);

  const getStream = (streamId: number): Stream => {
    const stream = streams.get(streamId);
    if (!stream) throw new Error(`streamId (${streamId}) is not open`);
    return stream;
  };

  const commands: RenderCommands = {
    ...preview.commands,
    openStream(streamId, options) {
      streams.set(streamId, createStream(shared, options));
    },
    closeStream(streamId) {
      releaseStream(getStream(streamId));
      streams.delete(streamId);
    },
    setViews(streamId, views) {
      getStream(streamId).views = views.filter(({ width, height }) => width >= 1 && height >= 1);
    },
    setFrame(streamId, frame, framing) {
      const stream = getStream(streamId);
      if (frame) validateSize('frame', frame, MAX_IMAGE_DIMENSION_PX);
      const image = frame
        ? replaceFrame(host, frame, stream.source?.image)
        : getSource(stream).image;
      setSource(stream, null);
      try {
        setSource(stream, createSource(image, 0, framing));
      } finally {
        if (!stream.source) image.dispose();
      }
    },
    swapFrames(streamId, otherStreamId) {
      const { source } = getStream(streamId);
      setSource(getStream(streamId), getStream(otherStreamId).source);
      setSource(getStream(otherStreamId), source);
    },
    readVisionPicture: (streamId) => readVisionPicture(getStream(streamId)),
    setVisionResult: (streamId, result) => setVisionResult(getStream(streamId), result),
    presentFrame: (streamId, parameters) =>
      presentViews(host, getStream(streamId), parameters, true),
    renderVideoFrame(streamId, parameters, outputSize) {
      validateSize('outputSize', outputSize, MAX_SURFACE_DIMENSION_PX);
      const stream = getStream(streamId);
      const draw = renderStream(stream, parameters, outputSize);
      return { ...outputSize, payload: host.createVideoPayload(stream.graphics, outputSize, draw) };
    },
    encodeImage(streamId, parameters, outputSize, format) {
      validateSize('outputSize', outputSize, MAX_IMAGE_DIMENSION_PX);
      const stream = getStream(streamId);
      const draw = renderStream(stream, parameters, outputSize);
      return host.encodeImage(stream.graphics, outputSize, draw, format);
    },
  };

  return {
    ...preview,
    commands,
    releaseResources() {
      streams.forEach(releaseStream);
      releaseSharedObjects(shared);
    },
  };
}
