import type { FileService } from '@/services/FileService';

/** Runs `writeContent`, and deletes what it has written to `outputPath` if it rejects. */
export async function deleteOnFailure(
  files: FileService,
  outputPath: string,
  writeContent: () => Promise<void>,
): Promise<void> {
  try {
    await writeContent();
  } catch (error) {
    await files.deletePath(outputPath);
    throw error;
  }
}

/** A failed write leaves no partial file. */
export function writeCompleteFile(
  files: FileService,
  outputPath: string,
  bytes: Uint8Array<ArrayBuffer>,
): Promise<void> {
  return deleteOnFailure(files, outputPath, () => files.writeFile(outputPath, bytes));
}
