import { AppError, getErrorMessage } from '@/domain/errors';

/** Runs `decode`, and reports a failure without a known cause as `media-undecodable`. */
export async function runDecoder<T>(decode: () => Promise<T>): Promise<T> {
  try {
    return await decode();
  } catch (cause) {
    if (cause instanceof AppError) throw cause;
    throw new AppError(
      'media-undecodable',
      `file is damaged or in a format that this device cannot open (${getErrorMessage(cause)})`,
      { cause },
    );
  }
}
