import { nanoid } from 'nanoid';

import type { BuildSettings } from '@/services/BuildSettings';
import type { InferenceService } from '@/services/InferenceService';
import type { RenderViews } from '@/services/RenderService';
import type { Services } from '@/services/Services';
import type { MediaFile } from '@/services/SharingServices';

import { createMemoryDatabaseService } from './createMemoryDatabaseService';
import { createMemoryStateStore } from './createMemoryStateStore';
import { createPartialFake } from './createPartialFake';
import {
  createFakeCameraService,
  type FakeCameraService,
} from '../../dev/fakes/createFakeCameraService';
import {
  createFakeAppStateService,
  createFakeBrightnessService,
  createFakeClockService,
  createFakeMotionService,
  createFakeNetworkService,
  type FakeAppStateService,
  type FakeBrightnessService,
  type FakeClockService,
  type FakeMotionService,
  type FakeNetworkService,
} from '../../dev/fakes/createFakeDeviceServices';
import { createFakeFileService, type FakeFileService } from '../../dev/fakes/createFakeFileService';
import {
  createFakeMediaService,
  type FakeMediaService,
} from '../../dev/fakes/createFakeMediaService';
import {
  createFakePermissionService,
  type FakePermissionService,
} from '../../dev/fakes/createFakePermissionService';
import {
  createFakePurchaseService,
  type FakePurchaseService,
} from '../../dev/fakes/createFakePurchaseService';
import {
  createFakeRenderService,
  type FakeRenderService,
} from '../../dev/fakes/createFakeRenderService';
import type { OutputTarget } from '../../dev/fakes/fakeState';

export interface DeliveredFile extends MediaFile {
  target: OutputTarget;
  bytes: Uint8Array | undefined;
}

export interface TestServices extends Services {
  appState: FakeAppStateService;
  brightness: FakeBrightnessService;
  camera: FakeCameraService;
  clock: FakeClockService;
  database: ReturnType<typeof createMemoryDatabaseService>;
  files: FakeFileService;
  media: FakeMediaService;
  motion: FakeMotionService;
  network: FakeNetworkService;
  permissions: FakePermissionService;
  purchases: FakePurchaseService;
  render: FakeRenderService;
  /** What was saved or shared. */
  outputFiles: DeliveredFile[];
}

export const TEST_BUILD_SETTINGS: BuildSettings = {
  appVersion: '1.0.0',
  backendUrl: null,
  termsUrl: null,
  privacyUrl: null,
};

/** In-memory services. */
export function createTestServices(overrides: Partial<TestServices> = {}): TestServices {
  const stateStore = createMemoryStateStore({
    cameraPermission: 'granted',
    microphonePermission: 'granted',
  });
  const clock = overrides.clock ?? createFakeClockService(stateStore);
  const network = overrides.network ?? createFakeNetworkService(stateStore);
  const files = overrides.files ?? createFakeFileService();
  const media = overrides.media ?? createFakeMediaService(files);
  const render = overrides.render ?? createFakeRenderService();
  const outputFiles: DeliveredFile[] = [];
  const createOutputTarget =
    <const Result>(target: OutputTarget, result: Result) =>
    async (file: MediaFile) => {
      outputFiles.push({ target, ...file, bytes: files.contents.get(file.path) });
      return result;
    };
  return {
    outputFiles,
    clock,
    network,
    files,
    media,
    render,
    appState: createFakeAppStateService(),
    brightness: createFakeBrightnessService(stateStore),
    buildSettings: { ...TEST_BUILD_SETTINGS },
    camera: createFakeCameraService({ files, media, render }),
    database: createMemoryDatabaseService(),
    haptics: { playHaptic() {} },
    ids: { createId: nanoid },
    inference: createPartialFake<InferenceService>({}),
    keepAwake: { acquireWakeLock: () => () => {} },
    motion: createFakeMotionService(),
    permissions: createFakePermissionService(stateStore),
    photoLibrary: { saveFile: createOutputTarget('library', 'saved') },
    photoPicker: { pickPhoto: async () => null },
    purchases: createFakePurchaseService({ clock, network }),
    share: {
      shareFile: createOutputTarget('share-sheet', 'shared'),
      getStoriesAvailability: async () => 'available',
      shareToStories: createOutputTarget('stories', undefined),
    },
    views: createPartialFake<RenderViews>({}),
    ...overrides,
  };
}
