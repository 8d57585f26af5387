import { describe, expect, test } from 'vitest';

import { DEFAULT_EFFECT_SETTINGS } from '@/domain/effects';
import { FULL_FRAMING } from '@/domain/geometry';
import type { InferenceService } from '@/services/InferenceService';
import {
  DEFAULT_SESSION_OPTIONS,
  type RenderRequest,
  type RenderService,
} from '@/services/RenderService';

import { createFakeRenderService } from '../../dev/fakes/createFakeRenderService';
import { createPartialFake } from '../support/createPartialFake';
import { loadCpuSkia } from '../support/loadCpuSkia';
import { createRenderFixture } from '../support/worklets/createRenderFixture';

const OUTPUT_SIZE = { width: 4, height: 6 };
const REQUEST: RenderRequest = {
  frame: { width: 2, height: 3, payload: { kind: 'pixels', pixels: new Uint8Array(24).fill(255) } },
  framing: FULL_FRAMING,
  effect: { ...DEFAULT_EFFECT_SETTINGS, intensity: 0 },
  timeMs: 0,
  tilt: { pitchDegrees: 0, rollDegrees: 0 },
  hasWatermark: false,
};

async function createNativeService(): Promise<RenderService> {
  return createRenderFixture(await loadCpuSkia(), createPartialFake<InferenceService>({})).render;
}

describe.each([
  { name: 'fake', createService: async (): Promise<RenderService> => createFakeRenderService() },
  { name: 'native', createService: createNativeService },
])('RenderService: $name', ({ createService }) => {
  test('session calls run in call order, and fail after close', async () => {
    const session = (await createService()).openSession(DEFAULT_SESSION_OPTIONS);
    const [frame, image] = await Promise.all([
      session.renderVideoFrame(REQUEST, OUTPUT_SIZE),
      session.encodeImage(REQUEST, OUTPUT_SIZE, 'jpeg'),
      session.close(),
    ]);
    expect(frame).toMatchObject(OUTPUT_SIZE);
    expect(image.length).toBeGreaterThan(0);
    await expect(session.renderVideoFrame(REQUEST, OUTPUT_SIZE)).rejects.toThrow(/closed|not open/);
  });

  test('getStatus returns the same object while no field changes', async () => {
    const session = (await createService()).openSession(DEFAULT_SESSION_OPTIONS);
    await session.presentFrame(REQUEST);
    const status = session.getStatus();
    await session.presentFrame({ ...REQUEST, timeMs: 100 });
    await session.close();
    expect(status).toMatchObject({ hasFrame: true, error: null });
    expect(session.getStatus()).toBe(status);
  });
});
