export type ErrorCode =
  | 'camera-denied'
  | 'camera-missing'
  | 'camera-busy'
  | 'camera-failed'
  | 'graphics-unavailable'
  | 'media-undecodable'
  | 'media-too-large'
  | 'storage-full'
  | 'database-locked'
  | 'database-unavailable'
  | 'store-unavailable'
  | 'timeout'
  | 'unknown';

/** A failure with a known cause. `message` is technical; the UI chooses its text by `code`. */
export class AppError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'AppError';
    this.code = code;
  }
}

/** Follows `cause`, because libraries wrap the errors of their callbacks. */
export function getErrorCode(error: unknown): ErrorCode {
  if (error instanceof AppError) return error.code;
  return error instanceof Error ? getErrorCode(error.cause) : 'unknown';
}

export function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}
