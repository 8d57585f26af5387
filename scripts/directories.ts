import { mkdtempDisposableSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

export const ROOT_DIRECTORY = join(__dirname, '..');

/** Disposal deletes the directory with its contents. */
export function createTemporaryDirectory(): Disposable & { path: string } {
  return mkdtempDisposableSync(join(tmpdir(), 'holographic-camera-'));
}
