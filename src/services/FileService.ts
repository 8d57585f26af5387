/**
 * Files in the app directory, which device backups exclude. Paths are relative to it, with `/`
 * separators. Writes create parent directories, and reject with `storage-full` on a full disk.
 */
export interface FileService {
  writeFile(path: string, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  copyFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Replaces `destinationPath`. Not atomic: it can be partial for as long as `sourcePath` exists. */
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Deletes a file, or a directory with its contents. A missing path is not an error. */
  deletePath(path: string): Promise<void>;
  hasFile(path: string): Promise<boolean>;
  /** Returns entry names, or an empty array for a missing directory. */
  listDirectory(path: string): Promise<string[]>;
  /** Returns a URI for decoders and views, valid until the file changes or the app restarts. */
  getFileUri(path: string): Promise<string>;
  getAvailableBytes(): Promise<number>;
}
