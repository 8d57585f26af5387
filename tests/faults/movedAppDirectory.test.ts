import { expect, test, vi } from 'vitest';

import { deleteCapture } from '@/features/captures/captureThunks';
import { exportRequested } from '@/features/exportQueue/exportQueueSlice';
import { createNativeFileService } from '@/platform/native/createNativeFileService';

import { setUpFaultTests } from './support/setUpFaultTests';
import { createFakeFileService } from '../../dev/fakes/createFakeFileService';
import type { FakeMediaService } from '../../dev/fakes/createFakeMediaService';
import { addTestCapture } from '../support/addTestCapture';
import { createPartialFake } from '../support/createPartialFake';
import { launchTestStore } from '../support/launchTestStore';
import { createFakeFileSystem, type FakeFileSystem } from '../support/native/createFakeFileSystem';

setUpFaultTests();

/** The decoder and the photo library read by absolute URI, as they do on a phone. */
function createServices(fileSystem: FakeFileSystem, appDirectoryUri: string) {
  const files = createNativeFileService(fileSystem, appDirectoryUri);
  const readUri = (uri: string) => new fileSystem.File(uri).bytes();
  const readPath = async (path: string) => readUri(await files.getFileUri(path));
  async function decodePhoto(uri: string) {
    return { width: 3, height: 4, payload: await readUri(uri), release() {} };
  }
  const saveFile = vi.fn(({ path }) => readPath(path).then(() => 'saved' as const));
  return {
    files: { ...createFakeFileService(), ...files },
    media: createPartialFake<FakeMediaService>({ decodePhoto }),
    photoLibrary: { saveFile },
    readPath,
  };
}

test('Gallery, export and delete work after the app directory is renamed', async () => {
  const fileSystem = createFakeFileSystem();
  const app = await launchTestStore(createServices(fileSystem, 'file:///app/cache/before/'));
  const { id } = await addTestCapture(app);
  await vi.advanceTimersByTimeAsync(0);

  const movedFileSystem = createFakeFileSystem();
  const services = createServices(movedFileSystem, 'file:///app/cache/after/');
  for (const [path, bytes] of fileSystem.contents) {
    await services.files.writeFile(path.replace('/app/cache/before/', ''), bytes.slice());
  }
  const { store, captureRepository } = await app.relaunchStore(services);

  const [{ thumbUri }] = await captureRepository.listCaptures(1);
  expect(await services.readPath(thumbUri!)).not.toHaveLength(0);
  store.dispatch(exportRequested({ captureId: id, target: 'library' }));
  await vi.advanceTimersByTimeAsync(0);
  expect(services.photoLibrary.saveFile).toHaveResolvedWith('saved');
  await store.dispatch(deleteCapture(id));
  expect(movedFileSystem.contents.size).toBe(0);
});
