import type { Capture } from '@/domain/capture';
import { DEFAULT_CAPTURE_SETTINGS } from '@/domain/captureSettings';
import { createImportedPhoto } from '@/export/importPhoto';
import { initializeCapture } from '@/storage/initializeCapture';

export function createTestPhoto(overrides: Partial<Capture> = {}): Capture {
  const photo = createImportedPhoto({ width: 3024, height: 4032 }, DEFAULT_CAPTURE_SETTINGS);
  const identity = { id: 'test-capture', createdAt: '2026-01-01T00:00:00.000Z' };
  return { ...initializeCapture({ ...photo, ...identity, ...overrides }), ...overrides };
}

export function createTestClip(overrides: Partial<Capture> = {}): Capture {
  return createTestPhoto({
    type: 'video',
    sourceType: 'video',
    sourceSize: { width: 1080, height: 1920 },
    durationMs: 5000,
    hasAudio: true,
    ...overrides,
  });
}
