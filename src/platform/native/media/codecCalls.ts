import { AppError, getErrorMessage } from '@/domain/errors';
import { awaitWithTimeout } from '@/domain/timeout';
import type { FileService } from '@/services/FileService';

import type { MediaCodecModule } from '../../../../modules/media-codec/MediaCodecModule';

export interface MediaDependencies {
  codec: MediaCodecModule;
  files: FileService;
}

/** Bounds the platform calls that have no timeout of their own, such as `copyNextSampleBuffer`. */
export const CODEC_TIMEOUT_MS = 30_000;

/** MediaMuxer and the JPEG encoders fail without a cause, so free space identifies a full disk. */
const FULL_STORAGE_BYTES = 32e6;

export function awaitCodecCall<T>(call: Promise<T>, operationName: string): Promise<T> {
  return awaitWithTimeout(call, CODEC_TIMEOUT_MS, operationName);
}

export function throwDecodeError(uri: string, cause: unknown): never {
  if (cause instanceof AppError) throw cause;
  const message = `uri (${uri}) cannot be decoded: ${getErrorMessage(cause)}`;
  throw new AppError('media-undecodable', message, { cause });
}

export async function throwWriteError(files: FileService, cause: unknown): Promise<never> {
  const availableBytes = await files.getAvailableBytes();
  if (availableBytes >= FULL_STORAGE_BYTES) throw cause;
  const message = `write failed with availableBytes (${availableBytes}): ${getErrorMessage(cause)}`;
  throw new AppError('storage-full', message, { cause });
}

/** Returns the URI of a new, empty file. The codec module does not create parent directories. */
export async function createOutputFile(files: FileService, path: string): Promise<string> {
  await files.writeFile(path, new Uint8Array(0));
  return files.getFileUri(path);
}
