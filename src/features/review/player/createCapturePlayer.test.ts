import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';

import type { Capture } from '@/domain/capture';
import { createSessionOptions } from '@/export/captureRendering';

import { createCapturePlayer, type PlayerInputs } from './createCapturePlayer';
import { openPhotoSource } from './frameSources';
import { createFakeRenderService } from '../../../../dev/fakes/createFakeRenderService';
import { addTestCapture } from '../../../../tests/support/addTestCapture';
import { launchTestStore } from '../../../../tests/support/launchTestStore';

const FRAME_INTERVAL_MS = 100;
const ANIMATED_PHOTO = { type: 'video', trimStartMs: 1000, trimEndMs: 2000, speed: 2 } as const;

async function setUpPlayer(fields?: Partial<Capture>) {
  const app = await launchTestStore();
  const capture = { ...(await addTestCapture(app)), ...fields };
  const render = createFakeRenderService();
  const source = await openPhotoSource(app.services, capture, { width: 90, height: 160 });
  const inputs: PlayerInputs = {
    capture,
    policy: { tier: 'free', isBackgroundOnlyEnabled: true },
    isPlaying: capture.type === 'video',
    isVisible: true,
    showsOriginal: false,
  };
  const onError = vi.fn();
  const player = createCapturePlayer({
    source,
    session: render.openSession(createSessionOptions(capture)),
    initialInputs: inputs,
    onPosition() {},
    onError,
  });
  const [session] = render.sessions;
  return {
    player,
    session,
    source,
    onError,
    media: app.services.media,
    changeInputs: (changes: Partial<PlayerInputs>) => player.setInputs({ ...inputs, ...changes }),
    async collectRequests(durationMs: number) {
      await vi.advanceTimersByTimeAsync(durationMs);
      return session.requests.splice(0);
    },
  };
}

describe('createCapturePlayer', () => {
  beforeEach(() => {
    vi.useFakeTimers();
    vi.stubGlobal('requestAnimationFrame', (callback: () => void) =>
      setTimeout(callback, FRAME_INTERVAL_MS),
    );
  });
  afterEach(() => void vi.useRealTimers());

  test('presents a photo once per change of its inputs', async () => {
    const { changeInputs, collectRequests } = await setUpPlayer();
    expect(await collectRequests(1000)).toMatchObject([
      { effect: { intensity: 70 }, hasWatermark: true },
    ]);

    changeInputs({ showsOriginal: true });
    expect(await collectRequests(1000)).toMatchObject([
      { effect: { intensity: 0 }, hasWatermark: false },
    ]);
  });

  test('loops the trim range at the selected speed', async () => {
    const { collectRequests } = await setUpPlayer(ANIMATED_PHOTO);
    const timesMs = (await collectRequests(700)).map(({ timeMs }) => timeMs);

    expect(timesMs).toEqual([1200, 1400, 1600, 1800, 1200, 1400]);
  });

  test('applies only the last of several seeks within one frame', async () => {
    const { player, source, changeInputs, collectRequests } = await setUpPlayer(ANIMATED_PHOTO);
    changeInputs({ isPlaying: false });
    await collectRequests(1000);
    const seekPlayer = vi.spyOn(source, 'seekPlayer');

    for (const positionMs of [2100, 2200, 2300]) player.seekTo(positionMs);

    expect(await collectRequests(1000)).toMatchObject([{ timeMs: 2300 }]);
    expect(seekPlayer).toHaveBeenCalledExactlyOnceWith(2300);
  });

  test('presents nothing while hidden, and releases everything on close', async () => {
    const { player, session, media, changeInputs, collectRequests } =
      await setUpPlayer(ANIMATED_PHOTO);
    await collectRequests(300);
    changeInputs({ isVisible: false });
    expect(await collectRequests(1000)).toEqual([]);

    await player.close();
    expect([session.isClosed, media.openResourceCount]).toEqual([true, 0]);
  });

  test('reports a decoding error once, and stops', async () => {
    const { session, source, onError, collectRequests } = await setUpPlayer(ANIMATED_PHOTO);
    const error = new Error('decoder failed');
    source.readCurrentFrame = () => Promise.reject(error);
    await collectRequests(1000);

    expect(onError).toHaveBeenCalledExactlyOnceWith(error);
    expect(session.isClosed).toBe(true);
  });
});
