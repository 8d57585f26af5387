import { Asset } from 'expo-asset';

import { loadPlatformServices } from '@/platform/loadPlatformServices.web';
import { createCameraDevices } from '@/platform/web/camera/cameraDevices';
import type { Services } from '@/services/Services';

import { createFakeCameraDevices } from './fakes/camera/createFakeCameraDevices';
import type { DevFakes } from './fakes/createDevFakes';
import { createFakePermissionService } from './fakes/createFakePermissionService';
import { createFakePhoneServices } from './fakes/createFakePhoneServices';
import { overrideServices } from './fakes/overrideServices';

async function shouldUseFakeCamera(fakes: DevFakes): Promise<boolean> {
  const { cameraSource } = fakes.getState();
  if (cameraSource !== 'automatic') return cameraSource === 'fake';
  return (await createCameraDevices(window).listCameraIds()).length === 0;
}

async function loadServicesWithFakeCamera(fakes: DevFakes): Promise<Services> {
  const response = await fetch(Asset.fromModule(require('./fakes/camera/scene.jpg')).uri);
  const scene = await createImageBitmap(await response.blob());
  const services = await loadPlatformServices(createFakeCameraDevices(scene, fakes));
  // The fake camera needs no browser permission.
  return { ...services, permissions: createFakePermissionService(fakes) };
}

export async function loadDevServices(fakes: DevFakes): Promise<Services> {
  fakes.subscribeToField('cameraSource', () => location.reload());
  const isFakeCameraInUse = await shouldUseFakeCamera(fakes);
  fakes.updateState({ isFakeCameraInUse });
  const services = isFakeCameraInUse
    ? await loadServicesWithFakeCamera(fakes)
    : await loadPlatformServices();
  return {
    ...overrideServices(services, fakes),
    ...createFakePhoneServices(services.files, fakes),
  };
}
