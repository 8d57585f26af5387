import type {
  PermissionName,
  PermissionService,
  PermissionStatus,
} from '@/services/PermissionService';

export interface FakePermissionService extends PermissionService {
  statuses: Record<PermissionName, PermissionStatus>;
  /** What the user answers when prompted. Only an `undetermined` permission prompts. */
  promptAnswers: Record<PermissionName, PermissionStatus>;
}

export function createFakePermissionService(
  statuses: Partial<FakePermissionService['statuses']> = {},
): FakePermissionService {
  const service: FakePermissionService = {
    statuses: { camera: 'granted', microphone: 'granted', ...statuses },
    promptAnswers: { camera: 'granted', microphone: 'granted' },
    getPermissionStatus: async (name) => service.statuses[name],
    async requestPermission(name) {
      if (service.statuses[name] === 'undetermined') {
        service.statuses[name] = service.promptAnswers[name];
      }
      return service.statuses[name];
    },
    openSystemSettings: async () => true,
  };
  return service;
}
