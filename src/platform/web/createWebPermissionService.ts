import type { PermissionName, PermissionService } from '@/services/PermissionService';

import { getErrorName } from './getErrorName';

export interface PermissionApis {
  permissions: Pick<Permissions, 'query'>;
  mediaDevices: Pick<MediaDevices, 'getUserMedia'>;
}

const REQUEST_CONSTRAINTS: Record<PermissionName, MediaStreamConstraints> = {
  camera: { video: true },
  microphone: { audio: true },
};

export function createWebPermissionService(browser: PermissionApis): PermissionService {
  // The Permissions API still reports `prompt` after a one-time grant, and without a device.
  const sessionGrants = new Set<PermissionName>();

  return {
    async getPermissionStatus(name) {
      const { state } = await browser.permissions.query({ name });
      if (state !== 'prompt') return state;
      return sessionGrants.has(name) ? 'granted' : 'undetermined';
    },
    async requestPermission(name) {
      try {
        const stream = await browser.mediaDevices.getUserMedia(REQUEST_CONSTRAINTS[name]);
        for (const track of stream.getTracks()) track.stop();
      } catch (error) {
        if (getErrorName(error) === 'NotAllowedError') {
          sessionGrants.delete(name);
          return 'denied';
        }
      }
      sessionGrants.add(name);
      return 'granted';
    },
    openSystemSettings: async () => false,
  };
}
