import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { SPEEDS } from './capture';
import { GLOW_IDS, type EffectSettings } from './effects';
import { getExportLockReasons, type ExportPolicy } from './exportPolicy';
import { createTestClip, createTestPhoto } from '../../tests/support/createTestCapture';

const FREE: ExportPolicy = { tier: 'free', isBackgroundOnlyEnabled: true };
const PRO_EFFECT: EffectSettings = {
  lookId: 'opal',
  intensity: 70,
  glowId: 'bokeh',
  backgroundOnly: true,
};

test('getExportLockReasons lists every reason', () => {
  const clip = createTestClip({ editedEffect: PRO_EFFECT, durationMs: 15_000 });
  expect(getExportLockReasons(clip, FREE)).toEqual([
    { kind: 'look', lookId: 'opal' },
    { kind: 'glow', glowId: 'bokeh' },
    { kind: 'background-only' },
    { kind: 'duration' },
  ]);
});

test('an edit to free effects unlocks a clip', () => {
  const clip = createTestClip({
    settings: { ...createTestClip().settings, ...PRO_EFFECT },
    editedEffect: { lookId: 'pearl', intensity: 100, glowId: 'sparkles', backgroundOnly: false },
  });
  expect(getExportLockReasons(clip, FREE)).toEqual([]);
});

test.each(SPEEDS)('a trim range above 8100 ms is locked at %dx', (speed) => {
  const clip = createTestClip({ durationMs: 15_000, trimStartMs: 1000, speed });
  expect(getExportLockReasons({ ...clip, trimEndMs: 9100 }, FREE)).toEqual([]);
  expect(getExportLockReasons({ ...clip, trimEndMs: 9101 }, FREE)).toEqual([{ kind: 'duration' }]);
});

test('photos and Pro exports are never locked', async () => {
  const effects = fc.record({
    lookId: fc.constantFrom('chrome', 'opal'),
    intensity: fc.nat(100),
    glowId: fc.constantFrom(null, ...GLOW_IDS),
    backgroundOnly: fc.boolean(),
  });
  const property = fc.property(effects, fc.nat(15_000), (editedEffect, durationMs) => {
    const clip = createTestClip({ editedEffect, durationMs });
    expect(getExportLockReasons(clip, { ...FREE, tier: 'pro' })).toEqual([]);
    expect(getExportLockReasons(createTestPhoto({ editedEffect }), FREE)).toEqual([]);
  });
  await fc.assert(property, { seed: 1 });
});
