'worklet';

import type { SkImage, SkSurface } from '@shopify/react-native-skia';
import type { CameraOrientation, Frame, NativeBuffer } from 'react-native-vision-camera';
import type { Synchronizable } from 'react-native-worklets';

import type { Size } from '@/domain/geometry';
import { createRenderEngine } from '@/rendering/engine/createRenderEngine';
import type { PreviewReport, RenderCommands } from '@/rendering/engine/engineTypes';
import { runCommand } from '@/rendering/engine/runCommand';

import { createNativeRenderHost, type ViewOutput } from './createNativeRenderHost';
import type { RenderThreadLibraries } from './RenderLibraries';

export type CommandArguments = Parameters<RenderCommands[keyof RenderCommands]>;

/** The state of the render runtime. Nothing else may call Skia: its GPU context is per thread. */
export interface RenderThread {
  /** Frames are dropped while this is null. */
  cameraStream: { isMirrored: boolean } | null;
  /** In points. */
  viewSizes: Map<number, Size>;
  executeCommand(name: keyof RenderCommands, commandArguments: CommandArguments): unknown;
  /** Disposes `frame`, and clears `isPreviewBusy` once the main thread has taken the result. */
  handleCameraFrame(frame: Frame): void;
}

export interface RenderThreadOptions {
  libraries: RenderThreadLibraries;
  randomSeed: number;
  isPreviewBusy: Synchronizable<boolean>;
  /** These run on the React Native runtime. */
  onPreviewReport: (report: PreviewReport) => void;
  onPreviewError: (error: unknown) => void;
}

/** A frame's orientation says how its pixels are rotated, and these angles undo that. */
const CLOCKWISE_DEGREES: Record<CameraOrientation, number> = {
  up: 0,
  left: 90,
  down: 180,
  right: 270,
};

export function createRenderThread(options: RenderThreadOptions): RenderThread {
  const { libraries, randomSeed, isPreviewBusy, onPreviewReport, onPreviewError } = options;
  const { skia, skiaViewApi, scheduleOnRN, scheduleOnRuntimeWithId, UIRuntimeId } = libraries;
  const viewOutput: ViewOutput = { viewSizes: new Map(), pendingPictures: [] };
  const host = createNativeRenderHost(skia, viewOutput);
  const engine = createRenderEngine(host, randomSeed);
  let flushSurface: SkSurface | null = null;

  /** A view that receives a picture from another thread while it draws would skip the redraw. */
  function sendPicturesToViews(isPreviewFrame: boolean) {
    const pictures = viewOutput.pendingPictures.splice(0);
    if (pictures.length === 0 && !isPreviewFrame) return;
    scheduleOnRuntimeWithId(UIRuntimeId, () => {
      'worklet';
      if (isPreviewFrame) isPreviewBusy.setBlocking(false);
      for (const { viewId, picture } of pictures) {
        skiaViewApi.setJsiProperty(viewId, 'picture', picture);
        picture.dispose();
      }
    });
  }

  function renderCameraFrame(frame: Frame, isPreviewMirrored: boolean) {
    let buffer: NativeBuffer | undefined;
    let image: SkImage | undefined;
    try {
      buffer = frame.getNativeBuffer();
      image = skia.Image.MakeImageFromNativeBuffer(buffer.pointer);
      return engine.renderPreviewFrame({
        image,
        clockwiseDegrees: CLOCKWISE_DEGREES[frame.orientation],
        isMirrored: isPreviewMirrored !== frame.isMirrored,
        zoomFactor: 1,
        // `frame.timestamp` has another unit on each platform, and another origin on each camera.
        timeMs: performance.now(),
      });
    } finally {
      image?.dispose();
      // The camera refills the buffer, so the GPU has to finish reading it first.
      flushSurface ??= host.createSurface(1, 1);
      flushSurface?.flush(true);
      buffer?.release();
    }
  }

  const thread: RenderThread = {
    cameraStream: null,
    viewSizes: viewOutput.viewSizes,
    executeCommand(name, commandArguments) {
      try {
        return runCommand(engine.commands, name, commandArguments);
      } finally {
        sendPicturesToViews(false);
      }
    },
    handleCameraFrame(frame) {
      try {
        if (!thread.cameraStream) return;
        scheduleOnRN(onPreviewReport, renderCameraFrame(frame, thread.cameraStream.isMirrored));
      } catch (error) {
        scheduleOnRN(onPreviewError, error);
      } finally {
        sendPicturesToViews(true);
        frame.dispose();
      }
    },
  };
  return thread;
}
