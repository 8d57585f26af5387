import type { Request } from '@playwright/test';
import { z } from 'zod';

import { eventSchema, idSchema } from '@/domain/eventSchema';

import { getFakeState, PRO_PRESET } from './support/fakes';
import { waitForOutputFile } from './support/files';
import { expect, test } from './support/fixtures';
import { saveCapture } from './support/reviewSteps';
import {
  enterCamera,
  getButton,
  recordClip,
  returnToCamera,
  selectOption,
  takePhoto,
  trimClip,
} from './support/steps';

/** Every field is an id, a time, an enumeration or a number, so a batch has no room for media. */
const batchSchema = z.strictObject({ installId: idSchema, events: z.array(eventSchema) });
/** The root or a file name, without a query. The static server answers 404 for an unknown file. */
const ASSET_PATH_PATTERN = /^\/([^?]+\.\w+)?$/;

test('capture and export request only app assets, /events and /gates, and send no media', async ({
  page,
  context,
  baseURL,
  openApp,
  backend,
}) => {
  async function classifyRequest(request: Request): Promise<string> {
    const route = `${request.method()} ${request.url()}`;
    if (route === `POST ${backend.url}/events`) {
      return batchSchema.safeParse(request.postDataJSON()).error?.message ?? 'events';
    }
    if (route === `GET ${backend.url}/gates?installId=${backend.events[0].installId}`)
      return 'gates';
    const isAsset = ASSET_PATH_PATTERN.test(route.replace(`GET ${baseURL}`, ''));
    return isAsset && (await request.response())?.status() !== 404 ? 'asset' : route;
  }
  const requests: Request[] = [];
  const socketUrls: string[] = [];
  // A `blob:` URL refers to memory of the page. The context also reports the requests of workers.
  context.on('request', (request) => request.url().startsWith('blob:') || requests.push(request));
  page.on('websocket', (socket) => socketUrls.push(socket.url()));

  await openApp(PRO_PRESET);
  await enterCamera(page);
  await page.getByRole('switch', { name: 'Background only' }).click();
  await takePhoto(page);
  await saveCapture(page);
  await returnToCamera(page);
  await recordClip(page, 1);
  await trimClip(page, 1000);
  await selectOption(page, '2x');
  for (const [index, target] of ['Save', 'Share', 'Stories'].entries()) {
    await getButton(page, target).click();
    await waitForOutputFile(page, index + 1);
  }
  await expect.poll(() => backend.events.filter(({ name }) => name === 'export')).toHaveLength(4);

  const targets = (await getFakeState(page)).outputFiles.map(({ target }) => target);
  expect(targets).toEqual(['library', 'library', 'share-sheet', 'stories']);
  expect(new Set(await Promise.all(requests.map(classifyRequest)))).toEqual(
    new Set(['asset', 'events', 'gates']),
  );
  expect(requests.map((request) => request.url())).toContainEqual(
    expect.stringMatching(/\.tflite$/),
  );
  expect(socketUrls).toEqual([]);
});
