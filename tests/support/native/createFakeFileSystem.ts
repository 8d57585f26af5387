import { posix } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import {
  createNativeFileService,
  type FileSystemLibrary,
  type LibraryDirectory,
  type LibraryFile,
  type NativeFileService,
} from '@/platform/native/createNativeFileService';

export interface FakeFileSystem extends FileSystemLibrary {
  /** File contents by absolute path. */
  contents: Map<string, Uint8Array>;
  Paths: { cache: { uri: string }; availableDiskSpace: number };
}

/** The space exposes a URI that is used as a path. */
export const APP_DIRECTORY_URI = 'file:///app/User%20Data/';
export const CACHE_DIRECTORY_URI = 'file:///app/cache/';

const resolvePath = ([baseUri, ...segments]: string[]) =>
  posix.resolve(fileURLToPath(baseUri), ...segments);

/** expo-file-system: no call creates a parent directory, and none tolerates a missing entry. */
export function createFakeFileSystem(): FakeFileSystem {
  const contents = new Map<string, Uint8Array>();
  const directories = new Set(
    [APP_DIRECTORY_URI, CACHE_DIRECTORY_URI].map((uri) => resolvePath([uri])),
  );
  const Paths = { cache: { uri: CACHE_DIRECTORY_URI }, availableDiskSpace: 10e9 };

  abstract class Entry {
    readonly path: string;
    readonly uri: string;
    abstract readonly exists: boolean;

    constructor(...uriSegments: string[]) {
      this.path = resolvePath(uriSegments);
      this.uri = pathToFileURL(this.path).href;
    }
    get parentDirectory() {
      return new Directory(this.uri, '..');
    }
    assertExists() {
      if (!this.exists) throw new Error(`${this.path}: path does not exist`);
    }
    delete() {
      this.assertExists();
      for (const entries of [contents, directories]) {
        for (const path of entries.keys()) {
          if (`${path}/`.startsWith(`${this.path}/`)) entries.delete(path);
        }
      }
    }
  }

  class Directory extends Entry implements LibraryDirectory {
    get exists() {
      return directories.has(this.path);
    }
    create(options: { intermediates: boolean; idempotent: boolean }) {
      if (this.exists && options.idempotent) return;
      if (this.exists) throw new Error(`${this.path}: it already exists`);
      if (options.intermediates) this.parentDirectory.create({ ...options, idempotent: true });
      this.parentDirectory.assertExists();
      directories.add(this.path);
    }
    list() {
      this.assertExists();
      return [...contents.keys(), ...directories]
        .filter((path) => posix.dirname(path) === this.path)
        .map((path) => ({ name: posix.basename(path) }));
    }
  }

  class File extends Entry implements LibraryFile {
    get exists() {
      return contents.has(this.path);
    }
    get size() {
      return contents.get(this.path)?.length ?? 0;
    }
    async bytes() {
      this.assertExists();
      return contents.get(this.path)!.slice();
    }
    async write(bytes: Uint8Array) {
      this.parentDirectory.assertExists();
      // iOS localises this message.
      if (bytes.length > Paths.availableDiskSpace) throw new Error('Nicht genügend Speicherplatz');
      contents.set(this.path, bytes.slice());
    }
    async copy(destination: LibraryFile, options: { overwrite: boolean }) {
      if (destination.exists && options.overwrite) destination.delete();
      if (destination.exists) throw new Error(`${destination.uri}: it already exists`);
      await destination.write(await this.bytes());
    }
    async move(destination: LibraryFile, options: { overwrite: boolean }) {
      await this.copy(destination, options);
      this.delete();
    }
  }

  return { File, Directory, Paths, contents };
}

export function createFileFixture(): { fileSystem: FakeFileSystem; files: NativeFileService } {
  const fileSystem = createFakeFileSystem();
  return { fileSystem, files: createNativeFileService(fileSystem, APP_DIRECTORY_URI) };
}
