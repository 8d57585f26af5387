import { describe, expect, test } from 'vitest';

import { createNativePermissionService } from '@/platform/native/camera/createNativePermissionService';
import type { NativePlatform } from '@/platform/native/NativePlatform';
import type { PermissionService } from '@/services/PermissionService';

import { createFakePermissionService } from '../../dev/fakes/createFakePermissionService';
import { createMemoryStateStore } from '../support/createMemoryStateStore';
import { createFakeFileSystem } from '../support/native/createFakeFileSystem';
import { createFakeVisionCamera } from '../support/native/createFakeVisionCamera';
import { listImplementations } from '../support/native/platforms';

interface Fixture {
  permissions: PermissionService;
  refuseRequests(): void;
}

const PERMISSION_NAMES = ['camera', 'microphone'] as const;

function createFakeFixture(): Fixture {
  const permissions = createFakePermissionService(createMemoryStateStore());
  return { permissions, refuseRequests: () => void (permissions.promptAnswers.camera = 'denied') };
}

function createNativeFixture(platform: NativePlatform): Fixture {
  const visionCamera = createFakeVisionCamera(platform, createFakeFileSystem());
  visionCamera.permissions = { camera: 'not-determined', microphone: 'not-determined' };
  return {
    permissions: createNativePermissionService(visionCamera.library, { async openSettings() {} }),
    refuseRequests: () => void (visionCamera.grantsPermissions = false),
  };
}

const getStatuses = (permissions: PermissionService) =>
  Promise.all(PERMISSION_NAMES.map(permissions.getPermissionStatus));

describe.each(listImplementations(createFakeFixture, createNativeFixture))(
  'PermissionService: $name',
  ({ createFixture }) => {
    test('overlapping requests are both granted', async () => {
      const { permissions } = createFixture();
      expect(await getStatuses(permissions)).toEqual(['undetermined', 'undetermined']);
      const results = await Promise.all(PERMISSION_NAMES.map(permissions.requestPermission));
      expect(results).toEqual(['granted', 'granted']);
      expect(await getStatuses(permissions)).toEqual(results);
    });

    test('a first refusal is a denial of that permission only', async () => {
      const { permissions, refuseRequests } = createFixture();
      refuseRequests();
      expect(await permissions.requestPermission('camera')).toBe('denied');
      expect(await getStatuses(permissions)).toEqual(['denied', 'undetermined']);
    });
  },
);
