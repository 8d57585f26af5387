import { expect, test, vi } from 'vitest';

import { createWebPermissionService } from './createWebPermissionService';

function createTestService() {
  const query = vi.fn().mockResolvedValue({ state: 'prompt' });
  const stop = vi.fn();
  const getUserMedia = vi.fn().mockResolvedValue({ getTracks: () => [{ stop }] });
  const service = createWebPermissionService({
    permissions: { query },
    mediaDevices: { getUserMedia },
  });
  return { service, query, stop, getUserMedia };
}

test('a one-time grant releases the device and lasts until the browser reports a denial', async () => {
  const { service, query, stop } = createTestService();
  await service.requestPermission('camera');
  expect(stop).toHaveBeenCalledOnce();
  expect(await service.getPermissionStatus('camera')).toBe('granted');
  expect(await service.getPermissionStatus('microphone')).toBe('undetermined');

  query.mockResolvedValue({ state: 'denied' });
  expect(await service.getPermissionStatus('camera')).toBe('denied');
});

test.each([
  ['NotAllowedError', 'denied'],
  ['NotFoundError', 'granted'],
  ['NotReadableError', 'granted'],
])('requestPermission treats %s as %s', async (errorName, expectedStatus) => {
  const { service, getUserMedia } = createTestService();
  getUserMedia.mockRejectedValue(new DOMException('', errorName));
  expect(await service.requestPermission('camera')).toBe(expectedStatus);
});
