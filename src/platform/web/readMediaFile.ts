import type { FileService } from '@/services/FileService';
import type { MediaFile } from '@/services/SharingServices';

import { resolveBlob } from './objectUrls';

/** Copies into memory: a stored file becomes unreadable as soon as it is deleted or replaced. */
export async function readMediaFile(
  files: Pick<FileService, 'getFileUri'>,
  { path, fileName, mimeType }: MediaFile,
): Promise<File> {
  const blob = await resolveBlob(await files.getFileUri(path));
  return new File([await blob.arrayBuffer()], fileName, { type: mimeType });
}
