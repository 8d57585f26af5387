import { posix } from 'node:path';

import type { Social } from 'react-native-share';

import type { NativePlatform } from '@/platform/native/NativePlatform';
import {
  createNativePhotoLibraryService,
  type MediaLibrary,
} from '@/platform/native/sharing/createNativePhotoLibraryService';
import {
  createNativeShareService,
  type ShareLibrary,
} from '@/platform/native/sharing/createNativeShareService';
import type { Services } from '@/services/Services';
import type { MediaFile } from '@/services/SharingServices';

import { CACHE_DIRECTORY_URI, createFileFixture } from './createFakeFileSystem';
import type { FakeState, OutputFile, OutputTarget } from '../../../dev/fakes/fakeState';

export type SharingConditions = Partial<
  Pick<FakeState, 'libraryPermission' | 'shareOutcome' | 'storiesAvailability'>
>;

export interface SharingFixture extends Pick<Services, 'photoLibrary' | 'share'> {
  listOutputFiles(): Pick<OutputFile, 'target' | 'fileName' | 'byteCount'>[];
}

export const EXPORTED_CLIP: MediaFile = {
  path: 'captures/1/export.mp4',
  fileName: 'Holographic.mp4',
  mimeType: 'video/mp4',
};
export const EXPORTED_BYTES = Uint8Array.of(1, 2, 3);

/** The native adapters on fakes of expo-media-library and react-native-share. */
export async function createSharingFixture(
  platform: NativePlatform,
  { libraryPermission, shareOutcome, storiesAvailability }: SharingConditions = {},
): Promise<SharingFixture & { shareLibrary: ShareLibrary }> {
  const { fileSystem, files } = createFileFixture();
  await files.writeFile(EXPORTED_CLIP.path, EXPORTED_BYTES);
  const outputFiles: ReturnType<SharingFixture['listOutputFiles']> = [];
  const hasScopedStorage = platform.os === 'android' && platform.apiLevel >= 30;
  const isInstalled = storiesAvailability !== 'not-installed';
  let hasWritePermission = false;

  function addOutputFile(target: OutputTarget, uri = '') {
    if (platform.os === 'android' && target !== 'library' && !uri.startsWith(CACHE_DIRECTORY_URI)) {
      throw new Error(`Failed to find configured root that contains ${uri}`);
    }
    const byteCount = new fileSystem.File(uri).size;
    outputFiles.push({ target, fileName: posix.basename(uri), byteCount });
  }

  const mediaLibrary: MediaLibrary = {
    async requestPermissionsAsync(isWriteOnly, readPermissions) {
      if (!isWriteOnly || readPermissions.length > 0)
        throw new Error('Read access is not declared');
      hasWritePermission = !hasScopedStorage && libraryPermission !== 'denied';
      return { granted: hasWritePermission };
    },
    Asset: {
      async create(fileUri) {
        if (!hasWritePermission && !hasScopedStorage) throw new Error('Missing write permission');
        addOutputFile('library', fileUri);
      },
    },
  };

  const shareLibrary: ShareLibrary = {
    Social: { InstagramStories: 'instagramstories' as Social.InstagramStories },
    Linking: { canOpenURL: async () => platform.os === 'ios' && isInstalled },
    Share: {
      async open({ url, failOnCancel = true }) {
        const success = shareOutcome !== 'dismissed';
        if (success) addOutputFile('share-sheet', url);
        else if (failOnCancel) throw new Error('User did not share');
        return { success, message: '' };
      },
      async shareSingle(options) {
        if (isInstalled && 'backgroundVideo' in options) {
          addOutputFile('stories', options.backgroundVideo);
        }
        return { success: true, message: '' };
      },
      async isPackageInstalled() {
        if (platform.os !== 'android') throw new Error('isPackageInstalled exists on Android only');
        return { isInstalled, message: 'Package is Installed' };
      },
    },
  };

  const metaAppId = storiesAvailability === 'not-configured' ? undefined : '1234567890';
  return {
    photoLibrary: createNativePhotoLibraryService({ library: mediaLibrary, files, platform }),
    share: createNativeShareService({ library: shareLibrary, files, platform, metaAppId }),
    listOutputFiles: () => outputFiles,
    shareLibrary,
  };
}
