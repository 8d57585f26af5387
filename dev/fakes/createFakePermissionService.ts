import type {
  PermissionName,
  PermissionService,
  PermissionStatus,
} from '@/services/PermissionService';

import type { FakeStateStore } from './createFakeStateStore';

export interface FakePermissionService extends PermissionService {
  /** What the user answers when prompted. Only an `undetermined` permission prompts. */
  promptAnswers: Record<PermissionName, PermissionStatus>;
  setStatus(name: PermissionName, status: PermissionStatus): void;
}

export function createFakePermissionService(stateStore: FakeStateStore): FakePermissionService {
  const getStatus = (name: PermissionName) => stateStore.getState()[`${name}Permission`];
  const service: FakePermissionService = {
    promptAnswers: { camera: 'granted', microphone: 'granted' },
    setStatus: (name, status) => stateStore.updateState({ [`${name}Permission`]: status }),
    getPermissionStatus: async (name) => getStatus(name),
    async requestPermission(name) {
      if (getStatus(name) === 'undetermined') service.setStatus(name, service.promptAnswers[name]);
      return getStatus(name);
    },
    openSystemSettings: async () => false,
  };
  return service;
}
