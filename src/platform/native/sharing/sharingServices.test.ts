import type {
  ImagePickerResult,
  UIImagePickerPreferredAssetRepresentationMode as RepresentationMode,
} from 'expo-image-picker';
import { expect, test } from 'vitest';

import {
  createNativePhotoPickerService,
  type ImagePickerLibrary,
} from './createNativePhotoPickerService';
import { createPartialFake } from '../../../../tests/support/createPartialFake';
import {
  CACHE_DIRECTORY_URI,
  createFileFixture,
} from '../../../../tests/support/native/createFakeFileSystem';
import {
  createSharingFixture,
  EXPORTED_CLIP,
} from '../../../../tests/support/native/createSharingFixture';
import { ANDROID, PLATFORMS } from '../../../../tests/support/native/platforms';

function createFakeImagePicker(result: ImagePickerResult): ImagePickerLibrary {
  return {
    UIImagePickerPreferredAssetRepresentationMode: createPartialFake<typeof RepresentationMode>({
      Current: 'current' as RepresentationMode.Current,
    }),
    async launchImageLibraryAsync({ quality, preferredAssetRepresentationMode } = {}) {
      if (quality === 1 && preferredAssetRepresentationMode === 'current') return result;
      throw new Error('These options decode the photo at full size');
    },
  };
}

test('saveFile needs no permission on Android 11 and later', async () => {
  const { photoLibrary } = await createSharingFixture(ANDROID, { libraryPermission: 'denied' });
  expect(await photoLibrary.saveFile(EXPORTED_CLIP)).toBe('saved');
});

test.each(PLATFORMS)('shareToStories rejects without Instagram on $os', async (platform) => {
  const { share } = await createSharingFixture(platform, { storiesAvailability: 'not-installed' });
  await expect(share.shareToStories(EXPORTED_CLIP)).rejects.toThrow('not-installed');
});

test.each([
  { fileName: 'Größe.HEIC', expectedName: 'Größe.HEIC' },
  { fileName: null, expectedName: 'copy.heic' },
])('pickPhoto returns $expectedName, and release deletes the copy', async (testCase) => {
  const { fileSystem, files } = createFileFixture();
  const copy = new fileSystem.File(CACHE_DIRECTORY_URI, 'copy.heic');
  await copy.write(Uint8Array.of(1));
  const assets = [{ uri: copy.uri, fileName: testCase.fileName, width: 1, height: 1 }];
  const library = createFakeImagePicker({ canceled: false, assets });

  const pickedFile = await createNativePhotoPickerService(library, files).pickPhoto();
  expect(pickedFile).toMatchObject({ uri: copy.uri, fileName: testCase.expectedName });
  pickedFile?.release();
  expect(copy.exists).toBe(false);
});

test('pickPhoto returns null when the picker is dismissed', async () => {
  const library = createFakeImagePicker({ canceled: true, assets: null });
  const photoPicker = createNativePhotoPickerService(library, createFileFixture().files);
  expect(await photoPicker.pickPhoto()).toBeNull();
});
