import type { PermissionService } from '@/services/PermissionService';

import type { FakeStateStore } from '../createFakeStateStore';

/** The fake camera needs no browser permission. A request is granted unless it is set to denied. */
export function createFakeCameraPermissions(fakes: FakeStateStore): PermissionService {
  return {
    getPermissionStatus: async (name) => fakes.getState()[`${name}Permission`],
    async requestPermission(name) {
      if (fakes.getState()[`${name}Permission`] === 'denied') return 'denied';
      fakes.updateState({ [`${name}Permission`]: 'granted' });
      return 'granted';
    },
    openSystemSettings: async () => false,
  };
}
