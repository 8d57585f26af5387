import type { Page } from '@playwright/test';

import { APP_DIRECTORY_NAME } from '@/platform/web/createWebFileService';

import { getFakeState } from './fakes';
import type { OutputFile } from '../../dev/fakes/fakeState';

function readUri(page: Page, uri: string): Promise<Buffer> {
  return page
    .evaluate(async (url) => new Uint8Array(await (await fetch(url)).arrayBuffer()), uri)
    .then((bytes) => Buffer.from(bytes));
}

/** Waits for the file with `index` among those that were saved or shared since the page loaded. */
export async function waitForOutputFile(
  page: Page,
  index = 0,
): Promise<OutputFile & { bytes: Buffer }> {
  await page.waitForFunction((fileIndex) => fileIndex in devFakes.getState().outputFiles, index, {
    polling: 100,
    timeout: 0,
  });
  const file = (await getFakeState(page)).outputFiles[index];
  return { ...file, bytes: await readUri(page, file.uri) };
}

/** Returns an object URL for each file of the app directory, by `FileService` path. */
function getStoredFileUris(page: Page): Promise<Record<string, string>> {
  return page.evaluate(async (appDirectoryName) => {
    const root = await navigator.storage.getDirectory();
    const appDirectory = await root.getDirectoryHandle(appDirectoryName, { create: true });
    const directories = [{ prefix: '', directory: appDirectory }];
    const urisByPath: Record<string, string> = {};
    for (const { prefix, directory } of directories) {
      // The app can delete an entry during the traversal.
      for (const entry of await Array.fromAsync(directory.values()).catch(() => [])) {
        if (entry.kind === 'directory') {
          directories.push({ prefix: `${prefix}${entry.name}/`, directory: entry });
        } else {
          const file = await entry.getFile().catch(() => null);
          if (file) urisByPath[prefix + entry.name] = URL.createObjectURL(file);
        }
      }
    }
    return urisByPath;
  }, APP_DIRECTORY_NAME);
}

export async function listStoredFiles(page: Page): Promise<string[]> {
  return Object.keys(await getStoredFileUris(page)).sort();
}

export async function readStoredFile(page: Page, path: string): Promise<Buffer> {
  const uri = (await getStoredFileUris(page))[path];
  if (!uri) throw new Error(`No stored file exists at path "${path}"`);
  return readUri(page, uri);
}

/** Returns the unprocessed source file of the only capture. */
export async function readCaptureSource(page: Page): Promise<Buffer> {
  const paths = (await listStoredFiles(page)).filter((path) => path.includes('/source.'));
  if (paths.length !== 1) throw new Error(`Expected 1 source file, found [${paths.join(', ')}]`);
  return readStoredFile(page, paths[0]);
}
