import type { Capture } from '@/domain/capture';
import { DEFAULT_CAPTURE_SETTINGS } from '@/domain/captureSettings';
import { pickEffectSettings } from '@/domain/effects';
import type { ExportPolicy } from '@/domain/exportPolicy';
import type { Size } from '@/domain/geometry';
import { createAnimatedPhoto } from '@/export/animatedPhoto';
import { createExportPlan, type ExportPlan } from '@/export/createExportPlan';
import { createImportedPhoto } from '@/export/importPhoto';
import { openPhotoFile, readImageHeader } from '@/platform/web/media/decodePhoto';
import type { MediaService } from '@/services/MediaService';
import { initializeCapture } from '@/storage/initializeCapture';

import type { RenderJob } from '../renderJob';

const UNRESTRICTED_POLICY: ExportPolicy = { tier: 'pro', isBackgroundOnlyEnabled: true };

export interface InputFile {
  blob: Blob;
  uri: string;
}

/** HEIC and AVIF photos use the MP4 container, so the image header is checked first. */
async function isClip(blob: Blob): Promise<boolean> {
  if (await readImageHeader(blob)) return false;
  const { withInput } = await import('@/platform/web/media/clipInput');
  return withInput(blob, (input) => input.canRead());
}

function createPhotoCapture(job: RenderJob, { width, height }: Size): Capture {
  const settings = { ...DEFAULT_CAPTURE_SETTINGS, ...pickEffectSettings(job) };
  return initializeCapture({
    ...createImportedPhoto({ width, height }, settings),
    id: 'input',
    createdAt: new Date().toISOString(),
    tiltSamples: [{ timeMs: 0, pitchDegrees: job.pitchDegrees, rollDegrees: job.rollDegrees }],
    animationStartMs: job.timeMs,
    randomSeed: job.randomSeed,
  });
}

function applyTrim(capture: Capture, { trimStartMs, trimEndMs, speed }: RenderJob): Capture {
  return { ...capture, trimStartMs, trimEndMs: trimEndMs ?? capture.trimEndMs, speed };
}

async function createCapture(
  media: MediaService,
  job: RenderJob,
  { blob, uri }: InputFile,
): Promise<Capture> {
  const type = job.outputFormat === 'mp4' ? 'video' : 'photo';
  if (!(await isClip(blob))) {
    const photo = createPhotoCapture(job, (await openPhotoFile(uri)).uprightSize);
    return type === 'photo' ? photo : applyTrim(createAnimatedPhoto(photo), job);
  }
  const { durationMs, hasAudio, ...size } = await media.probeVideo(uri);
  if (job.trimStartMs >= durationMs) {
    throw new Error(
      `trimStartMs (${job.trimStartMs}) must be less than durationMs (${durationMs})`,
    );
  }
  const clipFields = {
    type,
    sourceType: 'video',
    durationMs,
    trimEndMs: durationMs,
    hasAudio,
  } as const;
  return applyTrim({ ...createPhotoCapture(job, size), ...clipFields }, job);
}

/** Plans `job` as the app plans a Pro export of the same file. */
export async function createJobPlan(
  media: MediaService,
  job: RenderJob,
  inputFile: InputFile,
): Promise<ExportPlan> {
  const plan = createExportPlan(await createCapture(media, job, inputFile), UNRESTRICTED_POLICY);
  if (plan.type === 'locked') throw new Error('createExportPlan locked an export of tier "pro"');
  const { hasWatermark, outputFormat } = job;
  return plan.type === 'photo' && outputFormat === 'png'
    ? { ...plan, hasWatermark, format: outputFormat }
    : { ...plan, hasWatermark };
}
