import type { FileService } from '@/services/FileService';
import type { PhotoLibraryService } from '@/services/SharingServices';

import { readMediaFile } from './readMediaFile';

/** No event reports that a download has started, and Safari first asks for confirmation. */
const DOWNLOAD_URL_LIFETIME_MS = 60_000;

export function createWebPhotoLibraryService(
  document: Pick<Document, 'createElement'>,
  files: Pick<FileService, 'getFileUri'>,
): PhotoLibraryService {
  return {
    async saveFile(file) {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(await readMediaFile(files, file));
      link.download = file.fileName;
      link.click();
      setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_URL_LIFETIME_MS);
      return 'downloaded';
    },
  };
}
