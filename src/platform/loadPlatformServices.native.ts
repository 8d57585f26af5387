import { Skia, type ISkiaViewApi } from '@shopify/react-native-skia';
import * as Brightness from 'expo-brightness';
import Constants from 'expo-constants';
import * as FileSystem from 'expo-file-system';
import * as Haptics from 'expo-haptics';
import * as Iap from 'expo-iap';
import * as ImagePicker from 'expo-image-picker';
import * as MediaLibrary from 'expo-media-library';
import { Accelerometer } from 'expo-sensors';
import { Linking, Platform } from 'react-native';
import Share, { Social } from 'react-native-share';
import { VisionCamera } from 'react-native-vision-camera';
import { provider as cameraThreads } from 'react-native-vision-camera-worklets';
import * as Worklets from 'react-native-worklets';

import type { AppConfigExtra } from '@/services/BuildSettings';
import type { Services } from '@/services/Services';

import { createCommonServices } from './common/createCommonServices';
import { mediaCodec } from '../../modules/media-codec';
import { createNativeCameraService } from './native/camera/createNativeCameraService';
import { createNativePermissionService } from './native/camera/createNativePermissionService';
import { createNativeFileService } from './native/createNativeFileService';
import { createNativeBrightnessService } from './native/device/createNativeBrightnessService';
import { createNativeHapticsService } from './native/device/createNativeHapticsService';
import { createNativeMotionService } from './native/device/createNativeMotionService';
import { loadInferenceService } from './native/inference/loadInferenceService';
import { createNativeMediaService } from './native/media/createNativeMediaService';
import type { NativePlatform } from './native/NativePlatform';
import { createNativePurchaseService } from './native/purchases/createNativePurchaseService';
import { createNativeRenderService } from './native/render/createNativeRenderService';
import { createNativeRenderViews } from './native/render/createNativeRenderViews';
import { createNativePhotoLibraryService } from './native/sharing/createNativePhotoLibraryService';
import { createNativePhotoPickerService } from './native/sharing/createNativePhotoPickerService';
import { createNativeShareService } from './native/sharing/createNativeShareService';

/** React Native Skia installs this global. */
declare const SkiaViewApi: ISkiaViewApi;

function createServices(): Services {
  const { metaAppId, storeProductIds } = Constants.expoConfig?.extra as AppConfigExtra;
  const platform: NativePlatform =
    Platform.OS === 'android' ? { os: 'android', apiLevel: Platform.Version } : { os: 'ios' };
  const files = createNativeFileService(FileSystem, mediaCodec.getNoBackupDirectory());
  const inference = loadInferenceService();
  const render = createNativeRenderService(
    { skia: Skia, skiaViewApi: SkiaViewApi, worklets: Worklets, cameraThreads },
    inference,
    Math.floor(Math.random() * 2 ** 31),
  );
  const { frameSink } = render;

  return {
    ...createCommonServices(),
    brightness: createNativeBrightnessService(Brightness, platform),
    camera: createNativeCameraService({
      visionCamera: VisionCamera,
      platform,
      files,
      frameSink,
      isMicrophoneSilenced: () => mediaCodec.isMicrophoneSilenced(),
    }),
    files,
    haptics: createNativeHapticsService(Haptics),
    inference,
    media: createNativeMediaService({ codec: mediaCodec, files }),
    motion: createNativeMotionService(Accelerometer, platform),
    permissions: createNativePermissionService(VisionCamera, Linking),
    photoLibrary: createNativePhotoLibraryService({ library: MediaLibrary, files, platform }),
    photoPicker: createNativePhotoPickerService(ImagePicker, files),
    purchases: createNativePurchaseService({ iap: Iap, platform, storeProductIds }),
    render,
    share: createNativeShareService({
      library: { Share, Social, Linking },
      files,
      platform,
      metaAppId,
    }),
    views: createNativeRenderViews(render),
  };
}

let services: Services | undefined;

/** A retried launch gets the same services, because they own threads and store listeners. */
export async function loadPlatformServices(): Promise<Services> {
  services ??= createServices();
  return services;
}
