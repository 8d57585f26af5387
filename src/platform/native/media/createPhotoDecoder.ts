import { assertPhotoDimensions, assertPhotoFileSize } from '@/domain/photoLimits';
import { createTaskQueue } from '@/domain/taskQueue';
import type { DecodedPhoto, MediaService } from '@/services/MediaService';

import {
  awaitCodecCall,
  createOutputFile,
  type MediaDependencies,
  throwDecodeError,
  throwWriteError,
} from './codecCalls';
import type { NativeFramePayload } from '../render/framePayload';

const DECODED_DIRECTORY = 'decoded-photos';

/**
 * A decoded photo is a temporary JPEG that Skia reads natively. As pixels, a 12 MP photo would be
 * 49 MB, copied once for each runtime on its way to the render thread.
 */
export function createPhotoDecoder({
  codec,
  files,
}: MediaDependencies): MediaService['decodePhoto'] {
  // One photo at a time, so that peak memory is that of one bitmap.
  const enqueueTask = createTaskQueue();
  let photoCount = 0;

  async function convertPhoto(uri: string, maxDimensionPx: number): Promise<DecodedPhoto> {
    // Deletes the photos that were in use when the app last stopped.
    if (photoCount === 0) await files.deletePath(DECODED_DIRECTORY);
    const path = `${DECODED_DIRECTORY}/${photoCount++}.jpg`;
    const release = () => void files.deletePath(path).catch(() => undefined);
    try {
      const outputUri = await createOutputFile(files, path);
      const conversion = codec.convertPhoto(uri, outputUri, maxDimensionPx);
      const { width, height } = await awaitCodecCall(conversion, 'convertPhoto');
      const payload: NativeFramePayload = { kind: 'file', uri: outputUri };
      return { width, height, payload, release };
    } catch (error) {
      return throwWriteError(files, error).finally(release);
    }
  }

  return async (uri, maxDimensionPx) => {
    try {
      const header = await awaitCodecCall(codec.probePhoto(uri), 'probePhoto');
      assertPhotoFileSize(header.byteCount);
      assertPhotoDimensions(header);
      return await enqueueTask(() => convertPhoto(uri, maxDimensionPx));
    } catch (error) {
      return throwDecodeError(uri, error);
    }
  };
}
