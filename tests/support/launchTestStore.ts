import { nanoid } from 'nanoid';

import { launchStore } from '@/store/launchStore';

import { createMemoryDatabaseService } from './createMemoryDatabaseService';
import { createFakeCameraService } from '../../dev/fakes/createFakeCameraService';
import {
  createFakeAppStateService,
  createFakeBrightnessService,
  createFakeClockService,
  createFakeMotionService,
  createFakeNetworkService,
} from '../../dev/fakes/createFakeDeviceServices';
import { createFakeFileService } from '../../dev/fakes/createFakeFileService';
import { createFakeMediaService } from '../../dev/fakes/createFakeMediaService';
import { createFakePermissionService } from '../../dev/fakes/createFakePermissionService';
import { createFakePurchaseService } from '../../dev/fakes/createFakePurchaseService';
import { createFakeRenderService } from '../../dev/fakes/createFakeRenderService';

/** In-memory services. `outputFiles` lists what was saved or shared. */
export function createTestServices(overrides = {}) {
  const clock = overrides.clock ?? createFakeClockService();
  const network = overrides.network ?? createFakeNetworkService();
  const files = overrides.files ?? createFakeFileService();
  const media = overrides.media ?? createFakeMediaService(files);
  const render = overrides.render ?? createFakeRenderService();
  const outputFiles = [];
  const createOutputTarget = (target, result) => async (file) => {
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
    brightness: createFakeBrightnessService(),
    buildSettings: { appVersion: '1.0.0', backendUrl: null, termsUrl: null, privacyUrl: null },
    camera: createFakeCameraService({ files, media, render }),
    database: createMemoryDatabaseService(),
    haptics: { playHaptic() {} },
    ids: { createId: nanoid },
    keepAwake: { acquireWakeLock: () => () => {} },
    motion: createFakeMotionService(),
    permissions: createFakePermissionService(),
    photoLibrary: { saveFile: createOutputTarget('library', 'saved') },
    photoPicker: { pickPhoto: async () => null },
    purchases: createFakePurchaseService({ clock, network }),
    share: {
      shareFile: createOutputTarget('share-sheet', 'shared'),
      getStoriesAvailability: async () => 'available',
      shareToStories: createOutputTarget('stories', undefined),
    },
    ...overrides,
  };
}

/** Launches the production store on `createTestServices(overrides)`. */
export async function launchTestStore(overrides = {}) {
  const services = createTestServices(overrides);
  const store = await launchStore(services);
  const dependencies = store.dispatch((_dispatch, _getState, extra) => extra);

  /** Launches a new store on the same database, files, clock, network and store account. */
  function relaunchStore(relaunchOverrides = {}) {
    const { clock, network, database, files, purchases, buildSettings } = services;
    return launchTestStore({
      buildSettings,
      clock,
      network,
      database: createMemoryDatabaseService(database.sqlite),
      files: createFakeFileService(files.contents),
      purchases: createFakePurchaseService({ clock, network, initialState: purchases.getState() }),
      ...relaunchOverrides,
    });
  }

  return { ...dependencies, services, store, relaunchStore };
}
