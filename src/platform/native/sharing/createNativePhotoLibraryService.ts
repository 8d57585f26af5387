import type { GranularPermission } from 'expo-media-library';

import type { PhotoLibraryService } from '@/services/SharingServices';

import type { NativeFileService } from '../createNativeFileService';
import type { NativePlatform } from '../NativePlatform';

/** The part of expo-media-library that works with add-only access. */
export interface MediaLibrary {
  requestPermissionsAsync(
    isWriteOnly: boolean,
    readPermissions: GranularPermission[],
  ): Promise<{ granted: boolean }>;
  Asset: { create(fileUri: string): Promise<unknown> };
}

/** From this level on, adding to Android's MediaStore needs no permission. */
const SCOPED_STORAGE_API_LEVEL = 30;

export function createNativePhotoLibraryService(dependencies: {
  library: MediaLibrary;
  files: NativeFileService;
  platform: NativePlatform;
}): PhotoLibraryService {
  const { library, files, platform } = dependencies;
  const needsPermission = platform.os === 'ios' || platform.apiLevel < SCOPED_STORAGE_API_LEVEL;
  return {
    async saveFile({ path, fileName }) {
      if (needsPermission && !(await library.requestPermissionsAsync(true, [])).granted) {
        return 'denied';
      }
      // The asset takes the name of the file that it is created from.
      const copyUri = await files.createSharedCopy(path, fileName);
      try {
        await library.Asset.create(copyUri);
        return 'saved';
      } finally {
        files.deleteExternalFile(copyUri);
      }
    },
  };
}
