import { AppError } from '@/domain/errors';
import { TILT_SAMPLE_INTERVAL_MS, type GravityVector, type Tilt } from '@/domain/tilt';
import type { AppStateService, MotionService } from '@/services/DeviceServices';
import type { FileService } from '@/services/FileService';
import type { Services } from '@/services/Services';

import type { DevFakes } from './createDevFakes';
import type { FakeStateStore } from './createFakeStateStore';

/** The inverse of `computeTilt`. */
function computeGravity({ pitchDegrees, rollDegrees }: Tilt): GravityVector {
  const x = Math.sin((rollDegrees * Math.PI) / 180);
  const z = Math.sin((pitchDegrees * Math.PI) / 180);
  return { x, y: -Math.sqrt(Math.max(0, 1 - x * x - z * z)), z };
}

function overrideMotion(motion: MotionService, { getState }: FakeStateStore): MotionService {
  return {
    subscribeToGravity(listener) {
      const unsubscribe = motion.subscribeToGravity((gravity) => {
        if (!getState().tilt) listener(gravity);
      });
      const sampleTimer = setInterval(() => {
        const { tilt } = getState();
        if (tilt) listener(computeGravity(tilt));
      }, TILT_SAMPLE_INTERVAL_MS);
      return () => {
        unsubscribe();
        clearInterval(sampleTimer);
      };
    },
  };
}

function overrideAppState(service: AppStateService, fakes: FakeStateStore): AppStateService {
  function getAppState() {
    const { appState } = fakes.getState();
    return appState === 'active' ? service.getAppState() : appState;
  }
  return {
    getAppState,
    subscribeToAppState(listener) {
      const notifyListener = () => listener(getAppState());
      const subscriptions = [
        service.subscribeToAppState(notifyListener),
        fakes.subscribeToField('appState', notifyListener),
      ];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  };
}

function overrideFreeStorage(files: FileService, { getState }: FakeStateStore): FileService {
  function guardWrite<Parameters extends unknown[]>(
    write: (...parameters: Parameters) => Promise<void>,
  ) {
    return async (...parameters: Parameters) => {
      if (getState().availableBytes === 0) {
        throw new AppError('storage-full', 'The fake availableBytes is 0');
      }
      await write(...parameters);
    };
  }
  return {
    ...files,
    writeFile: guardWrite(files.writeFile),
    copyFile: guardWrite(files.copyFile),
    moveFile: guardWrite(files.moveFile),
    getAvailableBytes: async () => getState().availableBytes ?? files.getAvailableBytes(),
  };
}

/** Applies the fakes that phones and the browser share. */
export function overrideServices(services: Services, fakes: DevFakes): Services {
  const backendUrl = fakes.getState().backendUrl ?? services.buildSettings.backendUrl;
  return {
    ...services,
    appState: overrideAppState(services.appState, fakes),
    buildSettings: { ...services.buildSettings, backendUrl },
    clock: fakes.clock,
    files: overrideFreeStorage(services.files, fakes),
    motion: overrideMotion(services.motion, fakes),
    network: fakes.network,
    purchases: fakes.purchases,
  };
}
