import type {
  CameraController,
  CameraDevice,
  CameraDeviceFactory,
  CameraFrameOutput,
  CameraOutput,
  CameraPhotoOutput,
  CameraSession,
  CameraSessionConnection,
  CameraVideoOutput,
  InterruptionReason,
  PermissionStatus,
  Recorder,
  RecorderSettings,
  TargetCameraPosition,
} from 'react-native-vision-camera';

import { createEmitter, type Emitter } from '@/domain/emitter';
import type { Size } from '@/domain/geometry';
import type { VisionCameraLibrary } from '@/platform/native/camera/VisionCameraLibrary';
import type { NativePlatform } from '@/platform/native/NativePlatform';
import type { PermissionName } from '@/services/PermissionService';

import type { FakeFileSystem } from './createFakeFileSystem';
import { createPartialFake } from '../createPartialFake';

interface OutputOptions {
  targetResolution: Size;
  enableAudio?: boolean;
  pixelFormat?: string;
}

export interface FakeVisionCamera {
  library: VisionCameraLibrary;
  permissions: Record<PermissionName, PermissionStatus>;
  grantsPermissions: boolean;
  positions: TargetCameraPosition[];
  isCameraBusy: boolean;
  microphone: 'available' | 'busy' | 'missing';
  isRecorderResponsive: boolean;
  isRunning: boolean;
  /** A change destroys the lifecycle of every existing session, as Android's `onHostDestroy` does. */
  activityId: number;
  zoom: number;
  lastPhotoZoom: number | null;
  connection: CameraSessionConnection | null;
  outputOptions: Map<CameraOutput, OutputOptions>;
  activeRecording: { settings: RecorderSettings; finish(error?: Error): void } | null;
  interruptSession(reason: InterruptionReason): void;
  /** Android retries by itself once the other client has closed the camera. */
  resumeSession(): void;
}

/** A start-of-image marker and a frame header for 4032x3024: sensors are mounted in landscape. */
const SENSOR_JPEG = Uint8Array.of(0xff, 0xd8, 0xff, 0xc0, 0, 17, 8, 0x0b, 0xd0, 0x0f, 0xc0);

const createListenerAdder =
  <T>(emitter: Emitter<T>) =>
  (listener: (value: T) => void) => ({ remove: emitter.subscribe(listener) });

/** react-native-vision-camera, after its Swift and Kotlin sources. */
export function createFakeVisionCamera(
  { os }: NativePlatform,
  fileSystem: FakeFileSystem,
): FakeVisionCamera {
  const starts = createEmitter();
  const interruptions = createEmitter<InterruptionReason>();
  let permissionRequestCount = 0;

  const listBoundOutputs = () => fake.connection?.outputs.map(({ output }) => output) ?? [];
  const usesMicrophone = () =>
    os === 'ios' &&
    listBoundOutputs().some((output) => fake.outputOptions.get(output)?.enableAudio);

  function registerOutput<T extends CameraOutput>(options: OutputOptions, members: Partial<T>) {
    const output = createPartialFake(members);
    fake.outputOptions.set(output, options);
    return output;
  }

  function assertBound(output: CameraOutput) {
    if (!listBoundOutputs().includes(output)) throw new Error('Output is not yet connected!');
  }

  async function requestPermission(name: PermissionName) {
    const requestIndex = ++permissionRequestCount;
    await Promise.resolve();
    // An Android activity keeps the newest result listener only.
    if (os === 'android' && requestIndex !== permissionRequestCount) await new Promise(() => {});
    if (fake.permissions[name] === 'not-determined') {
      if (fake.grantsPermissions) fake.permissions[name] = 'authorized';
      else if (os === 'ios') fake.permissions[name] = 'denied';
    }
    return fake.permissions[name] === 'authorized';
  }

  function createRecorder(settings: RecorderSettings) {
    const filePath = settings.filePath ?? '/tmp/recording.mp4';
    return createPartialFake<Recorder>({
      async startRecording(onFinished, onError) {
        if (fake.activeRecording) throw new Error('Active recording already in progress!');
        if (!fake.isRecorderResponsive) await new Promise(() => {});
        if (os === 'android' && !fake.isRunning) {
          onFinished(filePath, 'stopped');
          await new Promise(() => {});
        }
        fake.activeRecording = {
          settings,
          finish(error) {
            if (fake.activeRecording?.settings !== settings) return;
            fake.activeRecording = null;
            fileSystem.contents.set(filePath, Uint8Array.of(1));
            if (error && os === 'ios') onError(error);
            else onFinished(filePath, 'stopped');
          },
        };
      },
      async stopRecording() {
        const recording = fake.activeRecording;
        if (os === 'android' && recording?.settings !== settings) {
          throw new Error('Not currently recording!');
        }
        // The call resolves before the file is closed. On iOS it stops whichever recording runs.
        if (fake.isRecorderResponsive) setImmediate(() => recording?.finish());
      },
    });
  }

  const controller = createPartialFake<CameraController>({
    maxZoom: os === 'ios' ? 123.75 : 4,
    async setZoom(zoom) {
      if (zoom < 1 || zoom > controller.maxZoom) throw new Error('`zoom` is out of range!');
      fake.zoom = zoom;
      await Promise.resolve();
      if (os === 'android' && fake.zoom !== zoom) throw new Error('There is a new zoomRatio');
    },
  });

  const createSession = (activityId: number) =>
    createPartialFake<CameraSession>({
      dispose: () => void (fake.connection = null),
      get isRunning() {
        return fake.isRunning;
      },
      async configure([connection]) {
        if (activityId !== fake.activityId) throw new Error('The lifecycle is destroyed');
        if (fake.activeRecording)
          throw new Error('The fake forbids reconfiguring under a recording');
        fake.connection = connection;
        if (usesMicrophone() && fake.microphone === 'missing') {
          throw new Error('This device does not have a microphone!');
        }
        if (os === 'android') fake.isRunning = false;
        return [controller];
      },
      async start() {
        // Both platforms resolve, and report a failure through an event.
        const openCamera = () => {
          if (fake.isCameraBusy) fake.interruptSession('video-device-in-use-by-another-client');
          else if (usesMicrophone() && fake.microphone === 'busy') {
            fake.interruptSession('audio-device-in-use-by-another-client');
          } else fake.resumeSession();
        };
        if (os === 'android') setImmediate(openCamera);
        else openCamera();
      },
      async stop() {
        if (fake.activeRecording && fake.isRecorderResponsive) {
          throw new Error('The fake forbids stopping under a recording');
        }
        fake.isRunning = false;
      },
      addOnStartedListener: createListenerAdder(starts),
      addOnErrorListener: createListenerAdder(createEmitter<Error>()),
      addOnInterruptionStartedListener: createListenerAdder(interruptions),
    });

  const library: VisionCameraLibrary = {
    get cameraPermissionStatus() {
      return fake.permissions.camera;
    },
    get microphonePermissionStatus() {
      return fake.permissions.microphone;
    },
    requestCameraPermission: () => requestPermission('camera'),
    requestMicrophonePermission: () => requestPermission('microphone'),
    createCameraSession: async () => createSession(fake.activityId),
    createDeviceFactory: async () =>
      createPartialFake<CameraDeviceFactory>({
        getDefaultCamera: (position) =>
          fake.positions.includes(position)
            ? createPartialFake<CameraDevice>({ position })
            : undefined,
      }),
    createFrameOutput: (options) => registerOutput<CameraFrameOutput>(options, {}),
    createPhotoOutput(options) {
      const output = registerOutput<CameraPhotoOutput>(options, {
        async capturePhotoToFile() {
          assertBound(output);
          fake.lastPhotoZoom = fake.zoom;
          const filePath = '/tmp/Vision Camera.jpg';
          fileSystem.contents.set(filePath, SENSOR_JPEG);
          return { filePath };
        },
      });
      return output;
    },
    createVideoOutput(options) {
      const output = registerOutput<CameraVideoOutput>(options, {
        async createRecorder(settings) {
          assertBound(output);
          if (options.enableAudio && fake.permissions.microphone !== 'authorized') {
            throw new Error('Audio Permission not yet granted!');
          }
          return createRecorder(settings);
        },
      });
      return output;
    },
  };

  const fake: FakeVisionCamera = {
    library,
    permissions: { camera: 'authorized', microphone: 'authorized' },
    grantsPermissions: true,
    positions: ['front', 'back'],
    isCameraBusy: false,
    microphone: 'available',
    isRecorderResponsive: true,
    isRunning: false,
    activityId: 0,
    zoom: 1,
    lastPhotoZoom: null,
    connection: null,
    outputOptions: new Map(),
    activeRecording: null,
    interruptSession(reason) {
      fake.isRunning = false;
      interruptions.emit(os === 'ios' ? reason : 'unknown');
      fake.activeRecording?.finish(new Error('Recording Stopped'));
    },
    resumeSession() {
      if (fake.isRunning) return;
      fake.isRunning = true;
      starts.emit();
    },
  };
  return fake;
}
