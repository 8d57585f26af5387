import type { FileService } from '@/services/FileService';
import type { ShareService } from '@/services/SharingServices';

import { getErrorName } from './getErrorName';
import { readMediaFile } from './readMediaFile';

/** Firefox, and Chromium on Linux, have no Web Share API. */
export function createWebShareService(
  browser: Partial<Pick<Navigator, 'canShare' | 'share'>>,
  files: Pick<FileService, 'getFileUri'>,
): ShareService {
  return {
    async shareFile(file) {
      const shareData = { files: [await readMediaFile(files, file)] };
      if (!browser.share || !browser.canShare?.(shareData)) return 'unavailable';
      try {
        await browser.share(shareData);
        return 'shared';
      } catch (error) {
        if (getErrorName(error) === 'AbortError') return 'dismissed';
        if (getErrorName(error) === 'NotAllowedError') return 'gesture-required';
        throw error;
      }
    },
    getStoriesAvailability: async () => 'not-configured',
    shareToStories: () => Promise.reject(new Error('A browser cannot open Instagram Stories')),
  };
}
