/** DOM APIs identify a failure by the `name` of the `DOMException`. */
export function getErrorName(error: unknown): string {
  return error instanceof Error ? error.name : 'UnknownError';
}
