import type { CanvasKit } from 'canvaskit-wasm';

import type { Unsubscribe } from '@/domain/emitter';
import type { Size } from '@/domain/geometry';
import { createRenderEngine } from '@/rendering/engine/createRenderEngine';
import type { ExecuteCommand, ViewDescription } from '@/rendering/engine/engineTypes';
import { runCommand } from '@/rendering/engine/runCommand';
import { createRenderCore } from '@/rendering/service/createRenderCore';
import type { InferenceService } from '@/services/InferenceService';
import type { RenderOutput, RenderService } from '@/services/RenderService';

import { createWebGlDevice } from './createWebGlDevice';
import { createWebRenderHost } from './createWebRenderHost';

export interface PreviewFrame extends Size {
  source: TexImageSource;
  isMirrored: boolean;
  zoomFactor: number;
}

/** Receives the camera's frames. A failure appears in the preview's status. */
export interface PreviewSink {
  submitFrame(frame: PreviewFrame): void;
  /** Forgets the previous camera's frames. */
  reset(): void;
}

export interface WebRenderService extends RenderService {
  previewSink: PreviewSink;
  /** Renders `output` to `canvas` until the result is called. */
  attachCanvas(
    output: RenderOutput,
    canvas: HTMLCanvasElement,
    view: Omit<ViewDescription, 'viewId'>,
  ): Unsubscribe;
}

export function createWebRenderService({
  canvasKit,
  inference,
}: {
  canvasKit: CanvasKit;
  inference: InferenceService;
}): WebRenderService {
  const viewCanvases = new Map<number, HTMLCanvasElement>();
  let lastViewId = 0;

  const device = createWebGlDevice(canvasKit, {
    onContextLost(error) {
      engine.releaseResources();
      core.handlePreviewError(error);
      core.restoreSessions();
    },
    onContextRestored: () => core.restoreSessions(),
  });
  const host = createWebRenderHost(canvasKit, device, viewCanvases);
  const engine = createRenderEngine(host, Math.floor(Math.random() * 2 ** 31));
  const execute: ExecuteCommand = (name, ...commandArguments) =>
    new Promise((resolve) =>
      resolve(Promise.resolve(runCommand(engine.commands, name, commandArguments))),
    );
  const core = createRenderCore(execute, inference);

  function renderPreviewFrame({ source, width, height, ...camera }: PreviewFrame): void {
    const image = host.loadFrame({ payload: source, width, height });
    try {
      const frame = { ...camera, image, clockwiseDegrees: 0, timeMs: performance.now() };
      core.handlePreviewReport(engine.renderPreviewFrame(frame));
    } finally {
      image.dispose();
    }
  }

  return {
    ...core.service,
    previewSink: {
      submitFrame(frame) {
        try {
          renderPreviewFrame(frame);
        } catch (error) {
          core.handlePreviewError(error);
        }
      },
      reset: core.resetPreview,
    },
    attachCanvas(output, canvas, view) {
      const viewId = ++lastViewId;
      viewCanvases.set(viewId, canvas);
      const detachView = core.attachView(output, { ...view, viewId });
      return () => {
        detachView();
        viewCanvases.delete(viewId);
      };
    },
  };
}
