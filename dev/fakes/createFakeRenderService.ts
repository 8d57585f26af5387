import { createEmitter } from '@/domain/emitter';
import type { Size } from '@/domain/geometry';
import { UPRIGHT_TILT } from '@/domain/tilt';
import type {
  LivePreview,
  RenderOutput,
  RenderRequest,
  RenderService,
  RenderSessionOptions,
  RenderStatus,
} from '@/services/RenderService';

/** What a fake frame or image holds instead of pixels. */
export interface FakeRendering extends RenderRequest {
  outputSize: Size;
}

interface FakeRenderSession {
  options: RenderSessionOptions;
  requests: RenderRequest[];
  isClosed: boolean;
}

interface FakeLivePreview extends LivePreview {
  setStatus(changes: Partial<RenderStatus>): void;
}

export interface FakeRenderService extends RenderService {
  preview: FakeLivePreview;
  sessions: FakeRenderSession[];
}

const STATUS: RenderStatus = {
  hasFrame: true,
  isPersonMissing: false,
  isBackgroundOnlyAvailable: true,
  error: null,
};

const OUTPUT: RenderOutput = { getStatus: () => STATUS, subscribeToStatus: () => () => undefined };

function createFakePreview(): FakeLivePreview {
  const statusEmitter = createEmitter();
  let status = STATUS;
  let tilt = UPRIGHT_TILT;
  return {
    getStatus: () => status,
    subscribeToStatus: statusEmitter.subscribe,
    setStatus(changes) {
      status = { ...status, ...changes };
      statusEmitter.emit();
    },
    setParameters: () => undefined,
    setTilt: (value) => void (tilt = value),
    getSnapshot: async () => ({ timeMs: 0, tilt, randomSeed: 0, trackingSnapshot: null }),
  };
}

/** Reads an image that the fake encoded. */
export function decodeFakeImage(bytes: Uint8Array | undefined): FakeRendering {
  return JSON.parse(new TextDecoder().decode(bytes));
}

/** Records its requests instead of rendering them. */
export function createFakeRenderService(): FakeRenderService {
  const sessions: FakeRenderSession[] = [];
  return {
    sessions,
    preview: createFakePreview(),
    openSession(options) {
      const session: FakeRenderSession = { options, requests: [], isClosed: false };
      sessions.push(session);

      function renderFrame(request: RenderRequest, outputSize: Size): FakeRendering {
        if (session.isClosed) throw new Error('render session is closed');
        session.requests.push(request);
        return { ...request, outputSize };
      }

      return {
        ...OUTPUT,
        presentFrame: async (request) => void renderFrame(request, request.frame),
        prefetchFrame: async () => undefined,
        renderVideoFrame: async (request, size) => ({
          ...size,
          payload: renderFrame(request, size),
        }),
        encodeImage: async (request, size) =>
          new TextEncoder().encode(JSON.stringify(renderFrame(request, size))),
        close: async () => void (session.isClosed = true),
      };
    },
  };
}
