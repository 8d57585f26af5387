import { describe, expect, test } from 'vitest';

import { createFakeFileService } from '../../dev/fakes/createFakeFileService';
import { createFakePhoneServices } from '../../dev/fakes/createFakePhoneServices';
import { createMemoryStateStore } from '../support/createMemoryStateStore';
import {
  createSharingFixture,
  EXPORTED_BYTES,
  EXPORTED_CLIP,
  type SharingConditions,
  type SharingFixture,
} from '../support/native/createSharingFixture';
import { ANDROID_10, IOS } from '../support/native/platforms';

const EXPECTED_FILE = { fileName: EXPORTED_CLIP.fileName, byteCount: EXPORTED_BYTES.length };

async function createFakeFixture(conditions?: SharingConditions): Promise<SharingFixture> {
  const stateStore = createMemoryStateStore(conditions);
  const getFileUri = async () => URL.createObjectURL(new Blob([EXPORTED_BYTES]));
  return {
    ...createFakePhoneServices({ ...createFakeFileService(), getFileUri }, stateStore),
    listOutputFiles: () => stateStore.getState().outputFiles,
  };
}

const IMPLEMENTATIONS = [
  { name: 'fake', createFixture: createFakeFixture },
  { name: 'ios', createFixture: createSharingFixture.bind(null, IOS) },
  { name: 'android', createFixture: createSharingFixture.bind(null, ANDROID_10) },
];

describe.each(IMPLEMENTATIONS)('PhotoLibraryService: $name', ({ createFixture }) => {
  test('saveFile adds the file under its name with add-only access', async () => {
    const { photoLibrary, listOutputFiles } = await createFixture();
    expect(await photoLibrary.saveFile(EXPORTED_CLIP)).toBe('saved');
    expect(listOutputFiles()).toMatchObject([{ target: 'library', ...EXPECTED_FILE }]);
  });

  test('saveFile reports a denial, and the file can still be shared', async () => {
    const fixture = await createFixture({ libraryPermission: 'denied' });
    expect(await fixture.photoLibrary.saveFile(EXPORTED_CLIP)).toBe('denied');
    await fixture.share.shareFile(EXPORTED_CLIP);
    expect(fixture.listOutputFiles()).toMatchObject([{ target: 'share-sheet' }]);
  });
});

describe.each(IMPLEMENTATIONS)('ShareService: $name', ({ createFixture }) => {
  test('the share sheet and Stories each receive the file under its name', async () => {
    const { share, listOutputFiles } = await createFixture();
    expect(await share.shareFile(EXPORTED_CLIP)).toBe('shared');
    await share.shareToStories(EXPORTED_CLIP);
    expect(listOutputFiles()).toMatchObject([
      { target: 'share-sheet', ...EXPECTED_FILE },
      { target: 'stories', ...EXPECTED_FILE },
    ]);
  });

  test('dismissing the share sheet is not an error', async () => {
    const { share } = await createFixture({ shareOutcome: 'dismissed' });
    expect(await share.shareFile(EXPORTED_CLIP)).toBe('dismissed');
  });

  test.each(['available', 'not-installed', 'not-configured'] as const)(
    'getStoriesAvailability reports %s',
    async (storiesAvailability) => {
      const { share } = await createFixture({ storiesAvailability });
      expect(await share.getStoriesAvailability()).toBe(storiesAvailability);
    },
  );
});
