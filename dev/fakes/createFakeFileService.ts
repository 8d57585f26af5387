import type { FileService } from '@/services/FileService';

export interface FakeFileService extends FileService {
  /** File contents by path. */
  contents: Map<string, Uint8Array<ArrayBuffer>>;
  availableBytes: number;
}

export const FAKE_URI_PREFIX = 'memory:';

/** Keeps files in memory. Pass an earlier instance's `contents` to simulate a relaunch. */
export function createFakeFileService(
  contents = new Map<string, Uint8Array<ArrayBuffer>>(),
): FakeFileService {
  function readFile(path: string) {
    const bytes = contents.get(path);
    if (!bytes) throw new Error(`No file exists at path "${path}"`);
    return bytes;
  }
  const listDescendants = (directory: string) =>
    [...contents.keys()].filter((path) => path.startsWith(`${directory}/`));

  const service: FakeFileService = {
    contents,
    availableBytes: 10e9,
    writeFile: async (path, bytes) => void contents.set(path, bytes),
    copyFile: async (sourcePath, destinationPath) =>
      void contents.set(destinationPath, readFile(sourcePath)),
    async moveFile(sourcePath, destinationPath) {
      contents.set(destinationPath, readFile(sourcePath));
      contents.delete(sourcePath);
    },
    async deletePath(path) {
      for (const filePath of [path, ...listDescendants(path)]) contents.delete(filePath);
    },
    hasFile: async (path) => contents.has(path),
    listDirectory: async (directory) => [
      ...new Set(
        listDescendants(directory).map((path) => path.slice(directory.length + 1).split('/')[0]),
      ),
    ],
    getFileUri: async (path) => FAKE_URI_PREFIX + path,
    getAvailableBytes: async () => service.availableBytes,
  };
  return service;
}
