import type { CaptureType } from '@/domain/captureSettings';

/** Every file is written here first and moved when complete. The directory is emptied at launch. */
export const TEMPORARY_DIRECTORY = 'temporary';

const FILE_EXTENSIONS: Record<CaptureType, string> = { photo: 'jpg', video: 'mp4' };

export function getTemporaryPath(fileId: string, mediaType: CaptureType): string {
  return `${TEMPORARY_DIRECTORY}/${fileId}.${FILE_EXTENSIONS[mediaType]}`;
}

export function getCaptureDirectory(captureId: string): string {
  return `captures/${captureId}`;
}

export function getSourcePath(captureId: string, sourceType: CaptureType): string {
  return `${getCaptureDirectory(captureId)}/source.${FILE_EXTENSIONS[sourceType]}`;
}
