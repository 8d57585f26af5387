import type { PermissionStatus as LibraryPermissionStatus } from 'react-native-vision-camera';

import { createTaskQueue } from '@/domain/taskQueue';
import type {
  PermissionName,
  PermissionService,
  PermissionStatus,
} from '@/services/PermissionService';

import type { VisionCameraLibrary } from './VisionCameraLibrary';

const PERMISSION_STATUSES: Record<LibraryPermissionStatus, PermissionStatus> = {
  authorized: 'granted',
  denied: 'denied',
  restricted: 'denied',
  'not-determined': 'undetermined',
};

export function createNativePermissionService(
  visionCamera: VisionCameraLibrary,
  linking: { openSettings(): Promise<void> },
): PermissionService {
  // Android keeps one result listener, so an overlapping request would never settle.
  const enqueueRequest = createTaskQueue();
  // Android reports `not-determined` after a first refusal, because it could ask again.
  const refusedNames = new Set<PermissionName>();

  async function getPermissionStatus(name: PermissionName) {
    const status = PERMISSION_STATUSES[visionCamera[`${name}PermissionStatus`]];
    return status === 'undetermined' && refusedNames.has(name) ? 'denied' : status;
  }

  return {
    getPermissionStatus,
    requestPermission: (name) =>
      enqueueRequest(async () => {
        const isGranted = await (name === 'camera'
          ? visionCamera.requestCameraPermission()
          : visionCamera.requestMicrophonePermission());
        if (!isGranted) refusedNames.add(name);
        return getPermissionStatus(name);
      }),
    async openSystemSettings() {
      await linking.openSettings();
      return true;
    },
  };
}
