import { symlink, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { chromium, type Page } from '@playwright/test';
import { build } from 'esbuild';

import { getChromiumLaunchOptions } from './chromium';
import { serveDirectory } from './serveDirectory';
import { createTemporaryDirectory, ROOT_DIRECTORY } from '../directories';

const INFERENCE_WORKER_PATH = 'src/platform/web/inference/inference.worker.ts';
const CANVASKIT_PATH = 'node_modules/canvaskit-wasm/bin/full/canvaskit.wasm';
const PAGE_HTML =
  '<!doctype html><link rel="icon" href="data:,"><body><script src="page.js"></script>';

export interface BundledSite extends AsyncDisposable {
  /** Opens a tab in which the entry module has run. */
  openPage(): Promise<Page>;
}

async function buildSite(entryPath: string, outputDirectory: string): Promise<void> {
  await build({
    absWorkingDir: ROOT_DIRECTORY,
    entryPoints: {
      page: entryPath,
      'inference.worker': INFERENCE_WORKER_PATH,
      canvaskit: CANVASKIT_PATH,
    },
    outdir: outputDirectory,
    bundle: true,
    format: 'iife',
    loader: { '.wasm': 'copy' },
    resolveExtensions: ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.js', '.json'],
    // Metro resolves and defines the same for the browser.
    alias: { 'react-native': 'react-native-web' },
    define: { global: 'globalThis', __DEV__: 'false', 'process.env.NODE_ENV': '"production"' },
    // Emscripten modules require these only under Node.
    external: ['fs', 'path', 'worker_threads', 'node:*'],
    logLevel: 'silent',
  });
  await writeFile(join(outputDirectory, 'index.html'), PAGE_HTML);
  await symlink(join(ROOT_DIRECTORY, 'public'), join(outputDirectory, 'public'), 'junction');
}

/** Bundles `entryPath`, which is relative to the project, serves it and launches Chromium. */
export async function launchBundledSite(entryPath: string): Promise<BundledSite> {
  await using resources = new AsyncDisposableStack();
  const directory = resources.use(createTemporaryDirectory());
  await buildSite(entryPath, directory.path);
  const server = resources.use(await serveDirectory(directory.path));
  const browser = resources.use(await chromium.launch(getChromiumLaunchOptions()));
  const ownedResources = resources.move();
  return {
    async openPage() {
      const page = await browser.newPage();
      await page.goto(server.url);
      const [loadError] = await page.pageErrors();
      if (loadError) throw loadError;
      return page;
    },
    [Symbol.asyncDispose]: () => ownedResources.disposeAsync(),
  };
}
