import type {
  CameraController,
  CameraSession,
  CameraVideoOutput,
} from 'react-native-vision-camera';

import type { CaptureType } from '@/domain/captureSettings';
import { createEmitter, type Unsubscribe } from '@/domain/emitter';
import { AppError } from '@/domain/errors';
import { clampValue } from '@/domain/math';
import { createTaskQueue } from '@/domain/taskQueue';
import { awaitWithTimeout, waitForDelay } from '@/domain/timeout';
import type {
  CameraConfiguration,
  CameraInfo,
  CameraService,
  Recording,
} from '@/services/CameraService';

import type { NativeFileService } from '../createNativeFileService';
import type { NativePlatform } from '../NativePlatform';
import { canCapturePhotoInVideoMode, createCameraOutputs, createConnection } from './cameraOutputs';
import { startRecorder, writePhoto, type RecordingOptions } from './captureFiles';
import type { FrameSink } from './FrameSink';
import {
  isMicrophoneInterruption,
  startSession,
  subscribeToFailures,
  convertToCameraError,
} from './sessionLifecycle';
import type { VisionCameraLibrary } from './VisionCameraLibrary';

interface CameraDependencies {
  visionCamera: VisionCameraLibrary;
  platform: NativePlatform;
  files: NativeFileService;
  frameSink: FrameSink;
  isMicrophoneSilenced: () => boolean;
}

interface ActiveCamera {
  configuration: CameraConfiguration;
  controller: CameraController;
  zoomFactor: number;
  maxZoom: number;
  /** Null in photo mode. */
  videoOutput: CameraVideoOutput | null;
  unsubscribeFromFailures: Unsubscribe;
}

/** iPhones offer digital zoom above 100x, which leaves no usable picture. */
const MAX_ZOOM = 8;
const ZOOM_TIMEOUT_MS = 3000;
const FINALIZE_TIMEOUT_MS = 3000;
/** Rebinding restarts automatic exposure, and a capture without flash does not wait for it. */
const EXPOSURE_CONVERGENCE_MS = 400;

async function loadCameraResources({ visionCamera, platform, frameSink }: CameraDependencies) {
  const devices = await visionCamera.createDeviceFactory();
  const outputs = createCameraOutputs(visionCamera, platform);
  for (const output of new Set(Object.values(outputs.frames))) frameSink.attachOutput(output);
  return { devices, outputs };
}

export function createNativeCameraService(dependencies: CameraDependencies): CameraService {
  const { visionCamera, platform, files, frameSink, isMicrophoneSilenced } = dependencies;
  const errors = createEmitter<AppError>();
  const enqueueTask = createTaskQueue();
  let resources: Awaited<ReturnType<typeof loadCameraResources>> | null = null;
  let session: CameraSession | null = null;
  let activeCamera: ActiveCamera | null = null;
  let recording: Recording | null = null;
  let wasMicrophoneInterrupted = false;

  /** Captures share the queue, so that the session is never reconfigured under one. */
  const runCameraTask = <T>(task: () => Promise<T>) =>
    enqueueTask(task).catch((error: unknown) => Promise.reject(convertToCameraError(error)));

  function handleFailure(error: AppError) {
    wasMicrophoneInterrupted = isMicrophoneInterruption(error);
    recording?.stop();
    errors.emit(error);
  }

  async function finishRecording() {
    if (!recording) return;
    const { stop, finished } = recording;
    recording = null;
    stop();
    // A recorder that does not respond must not keep the camera open.
    await awaitWithTimeout(finished, FINALIZE_TIMEOUT_MS, 'finishRecording').catch(() => undefined);
  }

  async function releaseCamera() {
    activeCamera?.unsubscribeFromFailures();
    activeCamera = null;
    await Promise.all([finishRecording(), frameSink.stopStream()]);
  }

  async function closeCamera() {
    await releaseCamera();
    await session?.stop();
    // An Android session ends with its activity, which the JavaScript runtime can outlive.
    if (platform.os === 'android') {
      session?.dispose();
      session = null;
    }
  }

  async function connectCamera(configuration: CameraConfiguration, hasAudio: boolean) {
    const { facing, mode } = configuration;
    resources ??= await loadCameraResources(dependencies);
    session ??= await visionCamera.createCameraSession(false);
    const { devices, outputs } = resources;
    const frontDevice = devices.getDefaultCamera('front');
    const rearDevice = devices.getDefaultCamera('back');
    const device = (facing === 'front' ? frontDevice : rearDevice) ?? frontDevice ?? rearDevice;
    if (!device) throw new AppError('camera-missing', 'The device has no front or rear camera');

    const recorderOutput = hasAudio ? outputs.videoWithAudio : outputs.silentVideo;
    const videoOutput = mode === 'video' ? recorderOutput : null;
    const boundOutputs = [videoOutput ?? outputs.photo, outputs.frames[mode]];
    if (videoOutput && canCapturePhotoInVideoMode(platform)) boundOutputs.push(outputs.photo);
    const connection = createConnection(device, boundOutputs);
    // iOS mutes haptics while a microphone is connected, unless they are allowed.
    const audioOptions = hasAudio ? { allowHapticsAndSystemSoundsPlayback: true } : {};
    const [controller] = await session.configure([connection], audioOptions);
    const isMirrored = device === frontDevice;
    frameSink.startStream({ isMirrored });
    await startSession(session);

    const maxZoom = clampValue(controller.maxZoom, 1, MAX_ZOOM);
    activeCamera = {
      configuration,
      controller,
      zoomFactor: 1,
      maxZoom,
      videoOutput,
      unsubscribeFromFailures: subscribeToFailures(session, handleFailure),
    };
    // `initialZoom` has no effect on iOS when the device stays the same.
    void applyZoom(1);
    return { isMirrored, maxZoom, canSwitchFacing: Boolean(frontDevice && rearDevice) };
  }

  async function openCamera(configuration: CameraConfiguration): Promise<CameraInfo> {
    const { cameraPermissionStatus, microphonePermissionStatus } = visionCamera;
    if (cameraPermissionStatus !== 'authorized') {
      throw new AppError('camera-denied', `cameraPermissionStatus is ${cameraPermissionStatus}`);
    }
    await releaseCamera();
    const needsAudio = configuration.mode === 'video' && configuration.isAudioEnabled;
    const canUseAudio = microphonePermissionStatus === 'authorized' && !wasMicrophoneInterrupted;
    wasMicrophoneInterrupted = false;
    if (needsAudio && canUseAudio) {
      try {
        const info = await connectCamera(configuration, true);
        // The microphone stays connected, so that sound returns when the call ends.
        return { ...info, isMicrophoneUnavailable: isMicrophoneSilenced() };
      } catch (error) {
        // On iOS, `configure` rejects without a microphone, and a busy one interrupts the session.
        if (error instanceof AppError && !isMicrophoneInterruption(error)) throw error;
        await closeCamera();
      }
    }
    return { ...(await connectCamera(configuration, false)), isMicrophoneUnavailable: needsAudio };
  }

  async function startCamera(configuration: CameraConfiguration) {
    try {
      return await openCamera(configuration);
    } catch (error) {
      await closeCamera();
      throw convertToCameraError(error);
    }
  }

  async function applyZoom(zoomFactor: number) {
    if (!activeCamera) return;
    activeCamera.zoomFactor = clampValue(zoomFactor, 1, activeCamera.maxZoom);
    // Android rejects each call that a newer one supersedes.
    await activeCamera.controller.setZoom(activeCamera.zoomFactor).catch(() => undefined);
  }

  async function capturePhoto(outputPath: string) {
    if (!resources || !activeCamera) throw new Error('capturePhoto needs a running camera');
    const { configuration, zoomFactor } = activeCamera;
    const photoOutput = resources.outputs.photo;
    if (configuration.mode === 'photo' || canCapturePhotoInVideoMode(platform)) {
      return writePhoto(photoOutput, files, outputPath);
    }

    async function switchMode(mode: CaptureType) {
      await startCamera({ ...configuration, mode });
      await awaitWithTimeout(applyZoom(zoomFactor), ZOOM_TIMEOUT_MS, 'setZoom');
    }
    try {
      await switchMode('photo');
      await waitForDelay(EXPOSURE_CONVERGENCE_MS);
      return await writePhoto(photoOutput, files, outputPath);
    } finally {
      await switchMode('video').catch(errors.emit);
    }
  }

  async function startRecording(options: RecordingOptions) {
    const videoOutput = activeCamera?.videoOutput;
    if (!videoOutput) throw new Error('startRecording needs a camera that runs in video mode');
    await finishRecording();
    recording = await startRecorder(videoOutput, files, options);
    return recording;
  }

  return {
    startCamera: (configuration) => runCameraTask(() => startCamera(configuration)),
    stopCamera: () => runCameraTask(closeCamera),
    setZoom: (zoomFactor) => void applyZoom(zoomFactor),
    capturePhoto: (outputPath) => runCameraTask(() => capturePhoto(outputPath)),
    startRecording: (options) => runCameraTask(() => startRecording(options)),
    subscribeToErrors: errors.subscribe,
  };
}
