import { setImmediate as flushPromises } from 'node:timers/promises';

import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';

import { DEFAULT_EFFECT_SETTINGS } from '@/domain/effects';
import { selectToast } from '@/features/toast/toastSlice';
import { strings } from '@/ui/strings';

import { captureEdited } from './captureEditsSlice';
import { addAnimatedPhoto, addImportedPhoto, deleteCapture } from './captureThunks';
import { FAKE_URI_PREFIX } from '../../../dev/fakes/createFakeFileService';
import { decodeFakeImage } from '../../../dev/fakes/createFakeRenderService';
import { addTestCapture } from '../../../tests/support/addTestCapture';
import { launchTestCamera } from '../../../tests/support/launchTestCamera';
import { launchTestStore, type TestApp } from '../../../tests/support/launchTestStore';

function editIntensity({ store }: TestApp, captureId: string, intensity: number) {
  const editedEffect = { ...DEFAULT_EFFECT_SETTINGS, intensity };
  store.dispatch(captureEdited({ captureId, edits: { editedEffect } }));
}

async function readThumbnailIntensity({ captureRepository, services }: TestApp, captureId: string) {
  await flushPromises();
  const { thumbUri } = (await captureRepository.getCapture(captureId))!;
  if (thumbUri === null) return null;
  return decodeFakeImage(services.files.contents.get(thumbUri)).effect.intensity;
}

beforeEach(() => {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  vi.spyOn(console, 'warn').mockImplementation(() => {});
});
afterEach(() => void vi.useRealTimers());

describe('captureEdited', () => {
  test('writes consecutive edits once, and renders the thumbnail again', async () => {
    const app = await launchTestStore();
    const { id } = await addTestCapture(app);
    expect(await readThumbnailIntensity(app, id)).toBe(70);
    const updateCapture = vi.spyOn(app.captureRepository, 'updateCapture');

    for (const intensity of [10, 20, 30]) editIntensity(app, id, intensity);
    await vi.advanceTimersByTimeAsync(1000);

    expect(updateCapture).toHaveBeenCalledOnce();
    expect((await app.captureRepository.getCapture(id))?.editedEffect?.intensity).toBe(30);
    expect(await readThumbnailIntensity(app, id)).toBe(30);
  });

  test('writes without a timer when the app leaves the foreground', async () => {
    const app = await launchTestStore();
    const { id } = await addTestCapture(app);
    editIntensity(app, id, 10);
    app.services.appState.setAppState('background');
    await flushPromises();

    expect((await app.captureRepository.getCapture(id))?.editedEffect?.intensity).toBe(10);
  });

  test('reports a failed write', async () => {
    const app = await launchTestStore();
    const { id } = await addTestCapture(app);
    vi.spyOn(app.captureRepository, 'updateCapture').mockRejectedValue(new Error('disk full'));
    editIntensity(app, id, 10);
    await vi.advanceTimersByTimeAsync(1000);

    expect(selectToast(app.store.getState())?.message).toBe(strings.captures.editNotSaved);
  });
});

describe('thumbnails', () => {
  test('renders none in the background, and the missing ones at launch', async () => {
    const app = await launchTestStore();
    app.services.appState.setAppState('background');
    const { id } = await addTestCapture(app);

    expect(await readThumbnailIntensity(app, id)).toBeNull();
    expect(await readThumbnailIntensity(await app.relaunchStore(), id)).toBe(70);
  });

  test('renders that of a new photo after Review has had time to open', async () => {
    const app = await launchTestCamera();
    await app.holdShutter(0);
    const [{ id }] = await app.captureRepository.listCaptures(1);
    expect(await readThumbnailIntensity(app, id)).toBeNull();

    await vi.advanceTimersByTimeAsync(1000);
    expect(await readThumbnailIntensity(app, id)).toBe(70);
  });

  test('includes an edit that is written during rendering', async () => {
    const app = await launchTestStore();
    const decoding = Promise.withResolvers<void>();
    const { decodePhoto } = app.services.media;
    app.services.media.decodePhoto = (...parameters) =>
      decoding.promise.then(() => decodePhoto(...parameters));
    const { id } = await addTestCapture(app);
    await flushPromises();
    editIntensity(app, id, 10);
    await vi.advanceTimersByTimeAsync(1000);
    decoding.resolve();

    expect(await readThumbnailIntensity(app, id)).toBe(10);
  });

  test('continues after a damaged source', async () => {
    const app = await launchTestStore();
    const damaged = await addTestCapture(app, {}, new Uint8Array());
    const intact = await addTestCapture(app);

    expect(await readThumbnailIntensity(app, damaged.id)).toBeNull();
    expect(await readThumbnailIntensity(app, intact.id)).toBe(70);
  });
});

describe('derived captures', () => {
  test('keeps an animated photo whole when its photo is deleted', async () => {
    const app = await launchTestStore();
    const photo = await addTestCapture(app, {}, Uint8Array.of(7));
    const clipId = await app.store.dispatch(addAnimatedPhoto(photo));
    await app.store.dispatch(deleteCapture(photo.id));

    const clip = await app.captureRepository.getCapture(clipId);
    expect(clip).toMatchObject({ type: 'video', sourceType: 'photo', trimEndMs: 4000 });
    expect(app.services.files.contents.get(clip!.sourceUri)).toEqual(Uint8Array.of(7));
    expect(await readThumbnailIntensity(app, clipId)).toBe(70);
  });

  test('leaves no record or file for a rejected import, and releases the picked file', async () => {
    const app = await launchTestStore();
    const file = {
      uri: `${FAKE_URI_PREFIX}missing.jpg`,
      fileName: 'missing.jpg',
      release: vi.fn(),
    };

    await expect(app.store.dispatch(addImportedPhoto(file))).rejects.toMatchObject({
      code: 'media-undecodable',
    });
    expect(await app.captureRepository.listCaptures(1)).toEqual([]);
    expect(app.services.files.contents.size).toBe(0);
    expect(file.release).toHaveBeenCalledOnce();
  });
});
