import { expect, test } from 'vitest';

import { createNativeFileService } from './createNativeFileService';
import {
  APP_DIRECTORY_URI,
  createFileFixture,
} from '../../../tests/support/native/createFakeFileSystem';

test('writeFile and copyFile reject with storage-full whatever the system language', async () => {
  const { fileSystem, files } = createFileFixture();
  await files.writeFile('source', new Uint8Array(100));
  fileSystem.Paths.availableDiskSpace = 99;
  const expected = { code: 'storage-full' };
  await expect(files.writeFile('other', new Uint8Array(100))).rejects.toMatchObject(expected);
  await expect(files.copyFile('source', 'other')).rejects.toMatchObject(expected);
});

test('writeFile rejects with storage-full when the library truncates the file silently', async () => {
  const { fileSystem } = createFileFixture();
  class File extends fileSystem.File {
    override write(bytes: Uint8Array) {
      return super.write(bytes.subarray(0, fileSystem.Paths.availableDiskSpace));
    }
  }
  const files = createNativeFileService({ ...fileSystem, File }, APP_DIRECTORY_URI);
  fileSystem.Paths.availableDiskSpace = 99;
  await expect(files.writeFile('photo', new Uint8Array(100))).rejects.toMatchObject({
    code: 'storage-full',
  });
});

test('shared copies are deleted at the next launch', async () => {
  const { fileSystem, files } = createFileFixture();
  await files.writeFile('export.jpg', Uint8Array.of(1));
  const copy = new fileSystem.File(await files.createSharedCopy('export.jpg', 'photo.jpg'));
  expect(copy.exists).toBe(true);
  createNativeFileService(fileSystem, APP_DIRECTORY_URI);
  expect(copy.exists).toBe(false);
  expect(await files.hasFile('export.jpg')).toBe(true);
});
