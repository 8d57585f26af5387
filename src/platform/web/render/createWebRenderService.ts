import type { SkImage } from '@shopify/react-native-skia';
import type { CanvasKit } from 'canvaskit-wasm';

import type { Unsubscribe } from '@/domain/emitter';
import { createRenderEngine } from '@/rendering/engine/createRenderEngine';
import type { ExecuteCommand, ViewDescription } from '@/rendering/engine/engineTypes';
import { replaceFrame } from '@/rendering/engine/replaceFrame';
import { runCommand } from '@/rendering/engine/runCommand';
import { createRenderCore } from '@/rendering/service/createRenderCore';
import type { InferenceService } from '@/services/InferenceService';
import type { FrameHandle, RenderOutput, RenderService } from '@/services/RenderService';

import { createPreviewSink, type CameraState, type PreviewSink } from './createPreviewSink';
import { createWebGlDevice } from './createWebGlDevice';
import { createWebRenderHost } from './createWebRenderHost';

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
  let cameraImage: SkImage | undefined;

  const device = createWebGlDevice(canvasKit, {
    onContextLost(error) {
      cameraImage?.dispose();
      cameraImage = undefined;
      engine.releaseResources();
      core.handlePreviewError(error);
      core.restoreSessions();
    },
    onContextRestored: () => core.restoreSessions(),
  });
  const host = createWebRenderHost(canvasKit, device, viewCanvases);
  const engine = createRenderEngine(host, Math.floor(Math.random() * 2 ** 31));
  const executeCommand: ExecuteCommand = (name, ...commandArguments) =>
    new Promise((resolve) =>
      resolve(Promise.resolve(runCommand(engine.commands, name, commandArguments))),
    );
  const core = createRenderCore(executeCommand, inference);

  function renderFrame(frame: FrameHandle, camera: CameraState): void {
    const image = (cameraImage = replaceFrame(host, frame, cameraImage));
    const timeMs = performance.now();
    core.handlePreviewReport(
      engine.renderPreviewFrame({ ...camera, image, clockwiseDegrees: 0, timeMs }),
    );
  }

  return {
    ...core.service,
    previewSink: createPreviewSink({
      events: core,
      getAspectRatio: engine.getPreviewAspectRatio,
      // The first frame shows that the camera works, also while the preview is paused.
      needsFrame: () => engine.hasPreviewViews() || !core.service.preview.getStatus().hasFrame,
      renderFrame,
    }),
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
