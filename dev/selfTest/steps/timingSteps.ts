import type { Capture } from '@/domain/capture';
import { DEFAULT_CAPTURE_SETTINGS } from '@/domain/captureSettings';
import type { Size } from '@/domain/geometry';
import { withRenderSession } from '@/export/captureSource';
import { createExportPlan } from '@/export/createExportPlan';
import { executeExportPlan } from '@/export/executeExportPlan';
import { createImportedPhoto } from '@/export/importPhoto';
import type { LivePreview } from '@/services/RenderService';
import type { Services } from '@/services/Services';
import { initializeCapture, type NewCapture } from '@/storage/initializeCapture';

import { createRequest, SESSION_OPTIONS, withFixturePhoto } from '../pictures';
import type { SelfTestStep } from '../selfTestStep';
import { CLIP_DURATION_MS, SELF_TEST_DIRECTORY, writeTestClip } from '../testClip';

const PREVIEW_SAMPLING_MS = 3000;
const CLIP_SIZE = { width: 1080, height: 1920 };
const PHOTO_SIZE = { width: 3024, height: 4032 };

/** Samples at the display's rate, which is at least twice the camera's. */
async function measurePreviewRate(preview: LivePreview): Promise<string> {
  const frameTimesMs = new Set<number>();
  const endTimeMs = performance.now() + PREVIEW_SAMPLING_MS;
  while (performance.now() < endTimeMs) {
    const [snapshot] = await Promise.all([
      preview.getSnapshot(),
      new Promise(requestAnimationFrame),
    ]);
    frameTimesMs.add(snapshot.timeMs);
  }
  if (frameTimesMs.size < 2) {
    throw new Error('The preview rendered no frame: start the self-test on the camera screen');
  }
  const spanMs = Math.max(...frameTimesMs) - Math.min(...frameTimesMs);
  return `${((1000 * (frameTimesMs.size - 1)) / spanMs).toFixed(1)} fps`;
}

function createCapture(sourceUri: string, size: Size, changes?: Partial<NewCapture>): Capture {
  const photo = createImportedPhoto(size, { ...DEFAULT_CAPTURE_SETTINGS, glowId: 'sparkles' });
  const createdAt = new Date().toISOString();
  return { ...initializeCapture({ ...photo, id: 'self-test', createdAt, ...changes }), sourceUri };
}

async function measureExport(services: Services, capture: Capture): Promise<string> {
  const plan = createExportPlan(capture, { tier: 'pro', isBackgroundOnlyEnabled: true });
  if (plan.type === 'locked') throw new Error('The export is locked on tier (pro)');
  const outputPath = capture.sourceUri.replace('source', 'export');
  const startTimeMs = performance.now();
  await executeExportPlan(services, plan, { outputPath });
  const { width, height } = plan.outputSize;
  return `${width}x${height} in ${Math.round(performance.now() - startTimeMs)} ms`;
}

async function measurePhotoExport(services: Services): Promise<string> {
  const sourcePath = `${SELF_TEST_DIRECTORY}/source.jpg`;
  const jpeg = await withFixturePhoto(services, 'portrait', (frame) =>
    withRenderSession(services, SESSION_OPTIONS, (session) =>
      session.encodeImage(createRequest(frame), PHOTO_SIZE, 'jpeg'),
    ),
  );
  await services.files.writeFile(sourcePath, jpeg);
  return measureExport(services, createCapture(sourcePath, PHOTO_SIZE));
}

async function measureClipExport(services: Services): Promise<string> {
  const sourcePath = `${SELF_TEST_DIRECTORY}/source.mp4`;
  await writeTestClip(services, sourcePath, CLIP_SIZE);
  const capture = createCapture(sourcePath, CLIP_SIZE, {
    type: 'video',
    sourceType: 'video',
    durationMs: CLIP_DURATION_MS,
    hasAudio: true,
  });
  return `${CLIP_DURATION_MS} ms of ${await measureExport(services, capture)}`;
}

export function createPreviewTimingStep({ render }: Services): SelfTestStep {
  return { name: 'timing/preview', run: () => measurePreviewRate(render.preview) };
}

export function listExportTimingSteps(services: Services): SelfTestStep[] {
  return [
    { name: 'timing/photo-export', run: () => measurePhotoExport(services) },
    { name: 'timing/clip-export', run: () => measureClipExport(services) },
  ];
}
