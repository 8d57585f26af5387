import type * as ImagePicker from 'expo-image-picker';

import type { PhotoPickerService } from '@/services/SharingServices';

import type { NativeFileService } from '../createNativeFileService';

export type ImagePickerLibrary = Pick<
  typeof ImagePicker,
  'launchImageLibraryAsync' | 'UIImagePickerPreferredAssetRepresentationMode'
>;

export function createNativePhotoPickerService(
  library: ImagePickerLibrary,
  files: NativeFileService,
): PhotoPickerService {
  return {
    async pickPhoto() {
      // With any other quality or representation, the library decodes the photo at full size.
      const { assets } = await library.launchImageLibraryAsync({
        mediaTypes: ['images'],
        quality: 1,
        preferredAssetRepresentationMode:
          library.UIImagePickerPreferredAssetRepresentationMode.Current,
      });
      const asset = assets?.at(0);
      if (!asset) return null;
      const { uri, fileName } = asset;
      return {
        uri,
        fileName: fileName ?? uri.slice(uri.lastIndexOf('/') + 1),
        release: () => files.deleteExternalFile(uri),
      };
    },
  };
}
