import type { default as Share, Social } from 'react-native-share';

import type { ShareService } from '@/services/SharingServices';

import type { NativeFileService } from '../createNativeFileService';
import type { NativePlatform } from '../NativePlatform';

export interface ShareLibrary {
  Share: Pick<typeof Share, 'open' | 'shareSingle' | 'isPackageInstalled'>;
  Social: Pick<typeof Social, 'InstagramStories'>;
  Linking: { canOpenURL(url: string): Promise<boolean> };
}

const INSTAGRAM_STORIES_URL = 'instagram-stories://share';
const INSTAGRAM_PACKAGE_NAME = 'com.instagram.android';

export function createNativeShareService(dependencies: {
  library: ShareLibrary;
  files: NativeFileService;
  platform: NativePlatform;
  metaAppId: string | undefined;
}): ShareService {
  const { library, files, platform, metaAppId } = dependencies;

  async function getStoriesAvailability() {
    if (!metaAppId) return 'not-configured';
    const isInstalled =
      platform.os === 'ios'
        ? await library.Linking.canOpenURL(INSTAGRAM_STORIES_URL)
        : (await library.Share.isPackageInstalled(INSTAGRAM_PACKAGE_NAME)).isInstalled;
    return isInstalled ? 'available' : 'not-installed';
  }

  return {
    getStoriesAvailability,
    async shareFile({ path, fileName, mimeType }) {
      const url = await files.createSharedCopy(path, fileName);
      const { success } = await library.Share.open({ url, type: mimeType, failOnCancel: false });
      return success ? 'shared' : 'dismissed';
    },
    async shareToStories({ path, fileName, mimeType }) {
      // Without Instagram, iOS reports success and Android opens the Play Store.
      const availability = await getStoriesAvailability();
      if (!metaAppId || availability !== 'available') {
        throw new Error(`Cannot share to Stories with availability (${availability})`);
      }
      const uri = await files.createSharedCopy(path, fileName);
      await library.Share.shareSingle({
        social: library.Social.InstagramStories,
        appId: metaAppId,
        ...(mimeType === 'video/mp4' ? { backgroundVideo: uri } : { backgroundImage: uri }),
      });
    },
  };
}
