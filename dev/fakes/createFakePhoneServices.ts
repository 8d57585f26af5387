import { readMediaFile } from '@/platform/web/readMediaFile';
import type { FileService } from '@/services/FileService';
import type { Services } from '@/services/Services';
import type { MediaFile } from '@/services/SharingServices';

import { createFakeBrightnessService } from './createFakeDeviceServices';
import type { FakeStateStore } from './createFakeStateStore';
import type { OutputTarget } from './fakeState';

/** The capabilities that a phone has and a browser lacks. */
export function createFakePhoneServices(
  files: FileService,
  stateStore: FakeStateStore,
): Pick<Services, 'brightness' | 'photoLibrary' | 'share'> {
  const { getState, updateState } = stateStore;

  async function addOutputFile(target: OutputTarget, file: MediaFile): Promise<void> {
    const { fileName, mimeType } = file;
    const copy = await readMediaFile(files, file);
    const uri = URL.createObjectURL(copy);
    const outputFile = { target, fileName, mimeType, uri, byteCount: copy.size };
    updateState({ outputFiles: [...getState().outputFiles, outputFile] });
  }

  return {
    brightness: createFakeBrightnessService(stateStore),
    photoLibrary: {
      async saveFile(file) {
        if (getState().libraryPermission === 'denied') return 'denied';
        await addOutputFile('library', file);
        return 'saved';
      },
    },
    share: {
      async shareFile(file) {
        const { shareOutcome } = getState();
        if (shareOutcome === 'shared') await addOutputFile('share-sheet', file);
        return shareOutcome;
      },
      getStoriesAvailability: async () => getState().storiesAvailability,
      shareToStories: (file) => addOutputFile('stories', file),
    },
  };
}
