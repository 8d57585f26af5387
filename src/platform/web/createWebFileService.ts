import { AppError } from '@/domain/errors';
import type { FileService } from '@/services/FileService';

import { getErrorName } from './getErrorName';
import { createObjectUrl, revokeObjectUrl } from './objectUrls';

/** Separates the app's files from expo-sqlite's, which share the origin private file system. */
export const APP_DIRECTORY_NAME = 'app';

/** TypeScript's DOM library lacks `move`, which Chromium, Firefox and Safari offer in OPFS. */
type MovableFileHandle = FileSystemFileHandle & {
  move(directory: FileSystemDirectoryHandle, name: string): Promise<void>;
};

function splitPath(path: string): { directoryPath: string; name: string } {
  const segments = path.split('/').filter(Boolean);
  return { directoryPath: segments.slice(0, -1).join('/'), name: segments.at(-1) ?? '' };
}

/** Resolves to null where `operation` rejects because an entry does not exist. */
async function ignoreMissingEntry<T>(operation: Promise<T>): Promise<T | null> {
  try {
    return await operation;
  } catch (error) {
    if (getErrorName(error) === 'NotFoundError') return null;
    throw error;
  }
}

function translateWriteError(cause: unknown, description: string): unknown {
  if (getErrorName(cause) !== 'QuotaExceededError') return cause;
  return new AppError('storage-full', `No space for ${description}`, { cause });
}

/** Stores files in the origin private file system (OPFS). */
export function createWebFileService(
  storage: Pick<StorageManager, 'getDirectory' | 'estimate'>,
): FileService {
  const objectUrlsByPath = new Map<string, string>();

  async function openDirectory(path: string, create = false): Promise<FileSystemDirectoryHandle> {
    let directory = await storage.getDirectory();
    for (const name of [APP_DIRECTORY_NAME, ...path.split('/').filter(Boolean)]) {
      directory = await directory.getDirectoryHandle(name, { create });
    }
    return directory;
  }

  async function openFile(path: string, create = false): Promise<FileSystemFileHandle> {
    const { directoryPath, name } = splitPath(path);
    return (await openDirectory(directoryPath, create)).getFileHandle(name, { create });
  }

  async function readFile(path: string): Promise<File> {
    return (await openFile(path)).getFile();
  }

  async function hasFile(path: string): Promise<boolean> {
    return (await ignoreMissingEntry(openFile(path))) !== null;
  }

  function revokeObjectUrls(changedPath: string): void {
    for (const [path, objectUrl] of objectUrlsByPath) {
      if (path !== changedPath && !path.startsWith(`${changedPath}/`)) continue;
      revokeObjectUrl(objectUrl);
      objectUrlsByPath.delete(path);
    }
  }

  async function deletePath(path: string): Promise<void> {
    revokeObjectUrls(path);
    const { directoryPath, name } = splitPath(path);
    await ignoreMissingEntry(
      openDirectory(directoryPath).then((parent) => parent.removeEntry(name, { recursive: true })),
    );
  }

  /** The content is replaced atomically when the stream closes. */
  async function writeBlob(path: string, blob: Blob): Promise<void> {
    const isNewFile = !(await hasFile(path));
    try {
      await blob.stream().pipeTo(await (await openFile(path, true)).createWritable());
      revokeObjectUrls(path);
    } catch (cause) {
      if (isNewFile) await deletePath(path);
      throw translateWriteError(cause, `${blob.size} bytes at ${path}`);
    }
  }

  async function copyFile(sourcePath: string, destinationPath: string): Promise<void> {
    await writeBlob(destinationPath, await readFile(sourcePath));
  }

  return {
    copyFile,
    deletePath,
    hasFile,
    writeFile: (path, bytes) => writeBlob(path, new Blob([bytes])),
    async moveFile(sourcePath, destinationPath) {
      const file = (await openFile(sourcePath)) as MovableFileHandle;
      const { directoryPath, name } = splitPath(destinationPath);
      await deletePath(destinationPath);
      try {
        await file.move(await openDirectory(directoryPath, true), name);
      } catch (cause) {
        throw translateWriteError(cause, destinationPath);
      }
      revokeObjectUrls(sourcePath);
    },
    async listDirectory(path) {
      const directory = await ignoreMissingEntry(openDirectory(path));
      return directory ? Array.fromAsync(directory.keys()) : [];
    },
    async getFileUri(path) {
      const file = await readFile(path);
      const objectUrl = objectUrlsByPath.get(path) ?? createObjectUrl(file);
      objectUrlsByPath.set(path, objectUrl);
      return objectUrl;
    },
    async getAvailableBytes() {
      const { quota = Infinity, usage = 0 } = await storage.estimate();
      return quota - usage;
    },
  };
}
