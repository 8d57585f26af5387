import type { CaptureSettings } from '@/domain/captureSettings';
import { FULL_FRAMING, type Size } from '@/domain/geometry';
import type { NewCapture } from '@/storage/initializeCapture';

import type { ExportServices } from './exportServices';
import { transcodePhoto } from './transcodePhoto';

export type ImportedPhoto = Omit<NewCapture, 'id' | 'createdAt'>;

/** Returns the capture fields of a photo that never had a preview. */
export function createImportedPhoto(sourceSize: Size, settings: CaptureSettings): ImportedPhoto {
  return {
    ...FULL_FRAMING,
    type: 'photo',
    sourceType: 'photo',
    sourceSize,
    durationMs: null,
    hasAudio: false,
    settings: { ...settings, mode: 'photo' },
    tiltSamples: [],
    animationStartMs: 0,
    randomSeed: 0,
    trackingSnapshot: null,
  };
}

/** Writes the photo at `pickedUri` as an upright sRGB JPEG. A rejected photo leaves no file. */
export async function importPhoto(
  services: ExportServices,
  pickedUri: string,
  outputPath: string,
  settings: CaptureSettings,
): Promise<ImportedPhoto> {
  const sourceSize = await transcodePhoto(services, pickedUri, FULL_FRAMING, outputPath);
  return createImportedPhoto(sourceSize, settings);
}
