import type { JSHandle, Page } from '@playwright/test';

import { assertUsablePaths, writeOutputFile } from './jobFiles';
import type { PageResult } from './page/main';
import { parseRenderJob, type RenderJob } from './renderJob';
import { launchBundledSite, type BundledSite } from '../browser/launchBundledSite';

const PAGE_ENTRY_PATH = 'scripts/render/page/main.ts';

/** The DevTools protocol copies each message several times, so a file crosses it in parts. */
const TRANSFER_CHUNK_BYTES = 1 << 16;

export interface JobRunner extends AsyncDisposable {
  /** Validates and runs one job at a time, and returns its output path. A failure writes nothing. */
  runJob(jobInput: unknown): Promise<string>;
}

async function* readChunks(result: JSHandle<PageResult>): AsyncGenerator<Uint8Array> {
  for (let offset = 0; ; offset += TRANSFER_CHUNK_BYTES) {
    const chunk = await result.evaluate(
      ({ bytes }, [start, end]) => bytes?.slice(start, end),
      [offset, offset + TRANSFER_CHUNK_BYTES],
    );
    if (!chunk?.length) return;
    yield chunk;
  }
}

async function renderInPage(page: Page, job: RenderJob): Promise<void> {
  await page.setInputFiles('input', job.inputPath);
  await using result = await page.evaluateHandle((job) => window.renderSelectedFile(job), job);
  const errorMessage = await result.evaluate((value) => value.errorMessage);
  if (errorMessage !== undefined) throw new Error(errorMessage);
  await writeOutputFile(job.outputPath, readChunks(result));
}

/** All jobs share one browser, which the first valid job launches. Paths are relative to `baseDirectory`. */
export function createJobRunner(baseDirectory: string): JobRunner {
  const resources = new AsyncDisposableStack();
  let site: Promise<BundledSite> | undefined;
  let page: Page | undefined;

  return {
    async runJob(jobInput) {
      const job = parseRenderJob(jobInput, baseDirectory);
      assertUsablePaths(job);
      site ??= launchBundledSite(PAGE_ENTRY_PATH).then((value) => resources.use(value));
      // A job that exhausts the tab's memory fails alone.
      page ??= (await (await site).openPage()).once('crash', () => (page = undefined));
      await renderInPage(page, job);
      return job.outputPath;
    },
    [Symbol.asyncDispose]: () => resources.disposeAsync(),
  };
}
