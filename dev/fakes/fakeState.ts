import type { Tilt } from '@/domain/tilt';
import type { AppState } from '@/services/DeviceServices';
import type { PermissionStatus } from '@/services/PermissionService';
import type { MediaFile, ShareService } from '@/services/SharingServices';

import { INITIAL_STORE_STATE, type FakeStoreState } from './createFakePurchaseService';

export type OutputTarget = 'library' | 'share-sheet' | 'stories';

/** A file that the app saved or shared. `uri` refers to a copy in memory. */
export interface OutputFile extends Omit<MediaFile, 'path'> {
  target: OutputTarget;
  uri: string;
  byteCount: number;
}

/** Everything that the panel and the browser tests inspect and control. */
export interface FakeState {
  /** Read at launch. Null keeps the build's `BACKEND_URL`. */
  backendUrl: string | null;
  store: FakeStoreState;
  isOnline: boolean;
  clockOffsetMs: number;
  /** Null reports the real value. At 0, writes fail with `storage-full`. */
  availableBytes: number | null;
  /** Null passes the real sensor through. */
  tilt: Tilt | null;
  /** `active` passes the real state through. */
  appState: AppState;

  brightnessLevel: number;
  libraryPermission: 'granted' | 'denied';
  shareOutcome: Awaited<ReturnType<ShareService['shareFile']>>;
  storiesAvailability: Awaited<ReturnType<ShareService['getStoriesAvailability']>>;
  outputFiles: OutputFile[];

  /** Read at launch. `automatic` is `device` if the browser has a camera, otherwise `fake`. */
  cameraSource: 'automatic' | 'device' | 'fake';
  /** Written at launch. */
  isFakeCameraInUse: boolean;

  // The remaining fields apply to the fake camera only.
  cameraPermission: PermissionStatus;
  microphonePermission: PermissionStatus;
  /** `missing` and `busy` also end a running stream. */
  cameraFault: 'none' | 'missing' | 'busy' | 'no-frames';
  isMicrophoneBusy: boolean;
  hasSceneMotion: boolean;
  /** In levels of 255. Every channel of every frame and still has independent noise. */
  noiseStandardDeviation: number;
  /** Read when the stream opens. Streams and stills have the scene's 3:4 aspect ratio. */
  streamHeightPx: number;
  stillHeightPx: number;
  framesPerSecond: number;
}

export const FAKE_STATE_STORAGE_KEY = 'holographic-camera-fake-state';

export const INITIAL_FAKE_STATE: FakeState = {
  backendUrl: null,
  store: INITIAL_STORE_STATE,
  isOnline: true,
  clockOffsetMs: 0,
  availableBytes: null,
  tilt: null,
  appState: 'active',
  brightnessLevel: 0.3,
  libraryPermission: 'granted',
  shareOutcome: 'shared',
  storiesAvailability: 'available',
  outputFiles: [],
  cameraSource: 'automatic',
  isFakeCameraInUse: false,
  cameraPermission: 'undetermined',
  microphonePermission: 'undetermined',
  cameraFault: 'none',
  isMicrophoneBusy: false,
  hasSceneMotion: true,
  noiseStandardDeviation: 0,
  streamHeightPx: 1280,
  stillHeightPx: 2048,
  framesPerSecond: 30,
};
