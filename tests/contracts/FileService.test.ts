import { describe, expect, test } from 'vitest';

import type { FileService } from '@/services/FileService';

import { createFakeFileService } from '../../dev/fakes/createFakeFileService';
import { createFileFixture } from '../support/native/createFakeFileSystem';

interface Fixture {
  files: FileService;
  readFile(path: string): Promise<Uint8Array | undefined>;
}

function createFakeFixture(): Fixture {
  const files = createFakeFileService();
  return { files, readFile: async (path) => files.contents.get(path) };
}

function createNativeFixture(): Fixture {
  const { files } = createFileFixture();
  return { files, readFile: files.readFile };
}

describe.each([
  { name: 'fake', createFixture: createFakeFixture },
  { name: 'native', createFixture: createNativeFixture },
])('FileService: $name', ({ createFixture }) => {
  test('writes, copies and moves create parent directories', async () => {
    const { files, readFile } = createFixture();
    await files.writeFile('a/b/first', Uint8Array.of(1));
    await files.copyFile('a/b/first', 'c/d/second');
    await files.moveFile('c/d/second', 'e/f/third');
    expect(await readFile('e/f/third')).toEqual(Uint8Array.of(1));
    expect(await files.hasFile('a/b/first')).toBe(true);
    expect(await files.hasFile('c/d/second')).toBe(false);
  });

  test('moveFile replaces the destination, unless the source is missing', async () => {
    const { files, readFile } = createFixture();
    await files.writeFile('source', Uint8Array.of(1));
    await files.writeFile('destination', Uint8Array.of(2));
    await files.moveFile('source', 'destination');
    await expect(files.moveFile('source', 'destination')).rejects.toThrow('source');
    expect(await readFile('destination')).toEqual(Uint8Array.of(1));
  });

  test('listDirectory returns direct children, and nothing for a missing directory', async () => {
    const { files } = createFixture();
    await files.writeFile('a/file', Uint8Array.of(1));
    await files.writeFile('a/directory/file', Uint8Array.of(1));
    expect((await files.listDirectory('a')).toSorted()).toEqual(['directory', 'file']);
    expect(await files.listDirectory('missing')).toEqual([]);
    expect(await files.hasFile('a/directory')).toBe(false);
  });

  test('deletePath deletes a file or a directory, and ignores a missing path', async () => {
    const { files } = createFixture();
    const paths = ['a/b/file', 'ab', 'c'];
    for (const path of paths) await files.writeFile(path, Uint8Array.of(1));
    for (const path of ['a', 'c', 'missing']) await files.deletePath(path);
    expect(await Promise.all(paths.map(files.hasFile))).toEqual([false, true, false]);
  });
});
