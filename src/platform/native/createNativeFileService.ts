import { AppError } from '@/domain/errors';
import type { FileService } from '@/services/FileService';

interface LibraryEntry {
  readonly uri: string;
  readonly exists: boolean;
  delete(): void;
}

export interface LibraryDirectory extends LibraryEntry {
  create(options: { intermediates: boolean; idempotent: boolean }): void;
  list(): { name: string }[];
}

export interface LibraryFile extends LibraryEntry {
  readonly size: number;
  readonly parentDirectory: LibraryDirectory;
  bytes(): Promise<Uint8Array>;
  write(bytes: Uint8Array): Promise<void>;
  copy(destination: LibraryEntry, options: { overwrite: boolean }): Promise<void>;
  move(destination: LibraryEntry, options: { overwrite: boolean }): Promise<void>;
}

/** The part of expo-file-system that the app uses. */
export interface FileSystemLibrary {
  File: new (...uriSegments: string[]) => LibraryFile;
  Directory: new (...uriSegments: string[]) => LibraryDirectory;
  Paths: { readonly cache: { uri: string }; readonly availableDiskSpace: number };
}

/** Adds the file exchange with other native libraries. */
export interface NativeFileService extends FileService {
  readFile(path: string): Promise<Uint8Array>;
  moveExternalFile(sourceUri: string, destinationPath: string): Promise<void>;
  deleteExternalFile(uri: string): void;
  /** Returns the URI of a copy that another app may be given. It lasts until the next launch. */
  createSharedCopy(path: string, fileName: string): Promise<string>;
}

/** react-native-share's Android file provider serves the cache directory only. */
const SHARED_CACHE_DIRECTORY = 'shared';
/** File systems refuse writes before their free space reaches 0. */
const RESERVED_BYTES = 16e6;

export function createNativeFileService(
  { File, Directory, Paths }: FileSystemLibrary,
  appDirectoryUri: string,
): NativeFileService {
  const resolveFile = (path: string) => new File(appDirectoryUri, path);

  async function writeTo(destination: LibraryFile, byteCount: number, write: () => Promise<void>) {
    try {
      destination.parentDirectory.create({ intermediates: true, idempotent: true });
      await write();
    } catch (error) {
      // iOS localises the message and gives no error code, so the free space identifies the cause.
      const availableBytes = Paths.availableDiskSpace;
      if (availableBytes >= byteCount + RESERVED_BYTES) throw error;
      const message = `Cannot write ${byteCount} bytes with availableBytes (${availableBytes})`;
      throw new AppError('storage-full', message, { cause: error });
    }
  }

  const copyFile = (source: LibraryFile, destination: LibraryFile) =>
    writeTo(destination, source.size, () => source.copy(destination, { overwrite: true }));

  async function moveFile(source: LibraryFile, destination: LibraryFile) {
    // The library deletes the destination before it looks for the source.
    if (!source.exists) throw new Error(`Cannot move ${source.uri}, which does not exist`);
    await writeTo(destination, 0, () => source.move(destination, { overwrite: true }));
  }

  deleteEntry(new Directory(Paths.cache.uri, SHARED_CACHE_DIRECTORY));

  return {
    async writeFile(path, bytes) {
      const file = resolveFile(path);
      await writeTo(file, bytes.byteLength, () => writeAllBytes(file, bytes));
    },
    copyFile: async (sourcePath, destinationPath) =>
      copyFile(resolveFile(sourcePath), resolveFile(destinationPath)),
    moveFile: async (sourcePath, destinationPath) =>
      moveFile(resolveFile(sourcePath), resolveFile(destinationPath)),
    async deletePath(path) {
      deleteEntry(resolveFile(path));
      deleteEntry(new Directory(appDirectoryUri, path));
    },
    hasFile: async (path) => resolveFile(path).exists,
    async listDirectory(path) {
      const directory = new Directory(appDirectoryUri, path);
      return directory.exists ? directory.list().map(({ name }) => name) : [];
    },
    getFileUri: async (path) => resolveFile(path).uri,
    getAvailableBytes: async () => Paths.availableDiskSpace,
    readFile: async (path) => resolveFile(path).bytes(),
    moveExternalFile: async (sourceUri, destinationPath) =>
      moveFile(new File(sourceUri), resolveFile(destinationPath)),
    deleteExternalFile: (uri) => deleteEntry(new File(uri)),
    async createSharedCopy(path, fileName) {
      const copy = new File(Paths.cache.uri, SHARED_CACHE_DIRECTORY, fileName);
      await copyFile(resolveFile(path), copy);
      return copy.uri;
    },
  };
}

/** On Android the library makes one system call, which a full disk shortens without an error. */
async function writeAllBytes(file: LibraryFile, bytes: Uint8Array) {
  await file.write(bytes);
  if (file.size !== bytes.byteLength) {
    throw new Error(`${file.uri} has ${file.size} bytes, expected ${bytes.byteLength}`);
  }
}

function deleteEntry(entry: LibraryEntry) {
  if (entry.exists) entry.delete();
}
