import type { Services } from '@/services/Services';

import { createCommonServices } from './common/createCommonServices';
import { createCameraDevices } from './web/camera/cameraDevices';
import { createWebCameraService } from './web/camera/createWebCameraService';
import { finalizeClip } from './web/camera/finalizeClip';
import { createWebFileService } from './web/createWebFileService';
import { createWebHapticsService } from './web/createWebHapticsService';
import { createWebMotionService } from './web/createWebMotionService';
import { createWebPermissionService } from './web/createWebPermissionService';
import { createWebPhotoLibraryService } from './web/createWebPhotoLibraryService';
import { createWebPhotoPickerService } from './web/createWebPhotoPickerService';
import { createWebShareService } from './web/createWebShareService';
import { createWebInferenceService } from './web/inference/createWebInferenceService';
import { loadCanvasKit } from './web/loadCanvasKit';
import { createWebMediaService } from './web/media/createWebMediaService';
import { createWebRenderService } from './web/render/createWebRenderService';
import { createWebRenderViews } from './web/render/createWebRenderViews';
import {
  UNAVAILABLE_BRIGHTNESS_SERVICE,
  UNAVAILABLE_PURCHASE_SERVICE,
} from './web/unavailableServices';

export async function loadPlatformServices(
  cameraDevices = createCameraDevices(window),
): Promise<Services> {
  // Without persistence, a browser that is short of space may evict the captures.
  void navigator.storage.persist();
  const files = createWebFileService(navigator.storage);
  const inference = createWebInferenceService({
    createWorker: () => new Worker(new URL('./web/inference/inference.worker', location.href)),
    assetBaseUrl: '/vision/',
  });
  const commonServices = createCommonServices();
  // Each of these downloads and compiles a WebAssembly module.
  const [canvasKit, connection] = await Promise.all([
    loadCanvasKit(),
    commonServices.database.openConnection(),
  ]);
  const render = createWebRenderService({ canvasKit, inference });
  const { previewSink } = render;

  return {
    ...commonServices,
    brightness: UNAVAILABLE_BRIGHTNESS_SERVICE,
    camera: createWebCameraService({
      browser: window,
      devices: cameraDevices,
      files,
      finalizeClip,
      previewSink,
    }),
    database: { openConnection: async () => connection },
    files,
    haptics: createWebHapticsService(navigator),
    inference,
    media: createWebMediaService({ files }),
    motion: createWebMotionService(window),
    permissions: createWebPermissionService(navigator),
    photoLibrary: createWebPhotoLibraryService(document, files),
    photoPicker: createWebPhotoPickerService(document),
    purchases: UNAVAILABLE_PURCHASE_SERVICE,
    render,
    share: createWebShareService(navigator, files),
    views: createWebRenderViews(render),
  };
}
