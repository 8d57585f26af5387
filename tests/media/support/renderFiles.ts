import { readdirSync } from 'node:fs';
import { join, resolve } from 'node:path';

import { afterAll } from 'vitest';

import { createTemporaryDirectory } from '../../../scripts/directories';
import { createJobRunner } from '../../../scripts/render/createJobRunner';
import type { RenderJobInput } from '../../../scripts/render/renderJob';

export const FRAME_DURATION_MS = 1000 / 30;

// One directory and one browser per test file.
const temporaryDirectory = createTemporaryDirectory();
const jobRunner = createJobRunner(temporaryDirectory.path);
let outputCount = 0;

afterAll(async () => {
  await jobRunner[Symbol.asyncDispose]();
  temporaryDirectory[Symbol.dispose]();
});

export function getFixturePath(fileName: string): string {
  return join(temporaryDirectory.path, fileName);
}

export function getSamplePath(relativePath: string): string {
  return resolve(process.env.MEDIA_DIRECTORY!, relativePath);
}

/** Returns paths relative to `MEDIA_DIRECTORY`. */
export function listSamples(directory: string): string[] {
  return readdirSync(getSamplePath(directory)).map((fileName) => `${directory}/${fileName}`);
}

/** Runs one job of `npm run render`, by default with `rainbow-sheen`, and returns the output path. */
export function renderFile(
  inputPath: string,
  extension: 'png' | 'jpg' | 'mp4',
  fields: Partial<RenderJobInput> = {},
): Promise<string> {
  const outputPath = `output-${outputCount++}.${extension}`;
  return jobRunner.runJob({ inputPath, outputPath, lookId: 'rainbow-sheen', ...fields });
}
