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
  | 'timeout';

/** A failure with a known cause. `message` is technical; the UI chooses its text by `code`. */
export class AppError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'AppError';
    this.code = code;
  }
}

export function getErrorCode(error: unknown): ErrorCode | 'unknown' {
  return error instanceof AppError ? error.code : 'unknown';
}

export function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}
