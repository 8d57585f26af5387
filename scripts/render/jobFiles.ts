import { randomUUID } from 'node:crypto';
import { statSync } from 'node:fs';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import { getErrorMessage } from '@/domain/errors';

import type { RenderJob } from './renderJob';

export async function readJobFile(jobFilePath: string): Promise<unknown[]> {
  try {
    const jobs: unknown = JSON.parse(new TextDecoder().decode(await readFile(jobFilePath)));
    if (!Array.isArray(jobs)) throw new Error('the top-level value is not an array');
    return jobs;
  } catch (cause) {
    const expectation = `jobFilePath (${jobFilePath}) must be a UTF-8 JSON array of jobs`;
    throw new Error(`${expectation}: ${getErrorMessage(cause).replace(/\s+/g, ' ')}`, { cause });
  }
}

/** Rejects a job before it is rendered if its input is missing or its output would replace it. */
export function assertUsablePaths({ inputPath, outputPath }: RenderJob): void {
  const input = statSync(inputPath, { throwIfNoEntry: false, bigint: true });
  if (!input) throw new Error('inputPath does not exist');
  if (!input.isFile()) throw new Error('inputPath is not a file');
  const output = statSync(outputPath, { throwIfNoEntry: false, bigint: true });
  if (!output) return;
  if (!output.isFile()) throw new Error(`outputPath (${outputPath}) exists and is not a file`);
  if (output.dev === input.dev && output.ino === input.ino) {
    throw new Error(`outputPath (${outputPath}) is the same file as inputPath`);
  }
}

/** Replaces `outputPath` only once all of `chunks` is on disk. */
export async function writeOutputFile(
  outputPath: string,
  chunks: AsyncIterable<Uint8Array>,
): Promise<void> {
  const outputDirectory = dirname(outputPath);
  const temporaryPath = join(outputDirectory, `.${randomUUID()}.partial`);
  await mkdir(outputDirectory, { recursive: true });
  try {
    await writeFile(temporaryPath, chunks);
    await rename(temporaryPath, outputPath);
  } finally {
    await rm(temporaryPath, { force: true });
  }
}
