import { describe, expect, test } from 'vitest';

import { DEFAULT_EFFECT_SETTINGS } from '@/domain/effects';
import { FULL_FRAMING } from '@/domain/geometry';
import type { InferenceService } from '@/services/InferenceService';
import {
  DEFAULT_SESSION_OPTIONS,
  type RenderRequest,
  type RenderSession,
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

async function openFakeSession(): Promise<RenderSession> {
  return createFakeRenderService().openSession(DEFAULT_SESSION_OPTIONS);
}

async function openNativeSession(): Promise<RenderSession> {
  const fixture = createRenderFixture(await loadCpuSkia(), createPartialFake<InferenceService>({}));
  const session = fixture.render.openSession(DEFAULT_SESSION_OPTIONS);
  fixture.attachView(session, OUTPUT_SIZE);
  return session;
}

describe.each([
  { name: 'fake', openSession: openFakeSession },
  { name: 'native', openSession: openNativeSession },
])('RenderService: $name', ({ openSession }) => {
  test('session calls run in call order, and fail after close', async () => {
    const session = await openSession();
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
    const session = await openSession();
    await session.presentFrame(REQUEST);
    const status = session.getStatus();
    await session.presentFrame({ ...REQUEST, timeMs: 100 });
    await session.close();
    expect(status).toMatchObject({ hasFrame: true, error: null });
    expect(session.getStatus()).toBe(status);
  });
});
