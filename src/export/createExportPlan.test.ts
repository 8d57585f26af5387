import { assert, expect, test } from 'vitest';

import { SPEEDS, type Capture } from '@/domain/capture';
import { DEFAULT_EFFECT_SETTINGS, type EffectSettings } from '@/domain/effects';
import type { ExportPolicy } from '@/domain/exportPolicy';
import { computeCropRect } from '@/domain/geometry';

import { createExportPlan } from './createExportPlan';
import { createTestClip, createTestPhoto } from '../../tests/support/createTestCapture';

const FREE: ExportPolicy = { tier: 'free', isBackgroundOnlyEnabled: true };
const PRO: ExportPolicy = { ...FREE, tier: 'pro' };

const editEffect = (changes: Partial<EffectSettings>) => ({
  editedEffect: { ...DEFAULT_EFFECT_SETTINGS, ...changes },
});

function planClip(overrides: Partial<Capture>, policy = PRO) {
  const plan = createExportPlan(createTestClip(overrides), policy);
  assert(plan.type === 'video');
  return plan;
}

test('createExportPlan enforces the lock', () => {
  expect(createExportPlan(createTestClip(editEffect({ glowId: 'bokeh' })), FREE)).toEqual({
    type: 'locked',
    lockReasons: [{ kind: 'glow', glowId: 'bokeh' }],
  });
});

test('createExportPlan rejects a trim range shorter than 1000 ms, unless it is the whole clip', () => {
  expect(() => planClip({ trimStartMs: 900, trimEndMs: 1400 })).toThrow('trimEndMs (1400)');
  expect(planClip({ durationMs: 600 }).frameTimings).toHaveLength(18);
});

test('a photo is the visible region at full pixel density, watermarked on the free tier only', () => {
  const sourceSize = { width: 3024, height: 4032 };
  const photo = createTestPhoto({ sourceSize, cropRect: computeCropRect(sourceSize, 390 / 844) });
  const outputSize = { width: 1863, height: 4032 };
  expect(createExportPlan(photo, FREE)).toMatchObject({ outputSize, hasWatermark: true });
  expect(createExportPlan(photo, PRO)).toMatchObject({ outputSize, hasWatermark: false });
});

test.each([
  [650, 650, 650, 650],
  [641, 481, 640, 480],
  [3840, 2160, 1920, 1080],
  [3024, 4032, 1080, 1440],
  [1, 1, 2, 2],
])('a %dx%d source gives a %dx%d video', (width, height, expectedWidth, expectedHeight) => {
  const { outputSize } = planClip({ sourceSize: { width, height } });
  expect(outputSize).toEqual({ width: expectedWidth, height: expectedHeight });
});

test.each(SPEEDS)('reads at %dx keep their cadence when source timestamps jitter', (speed) => {
  const { frameTimings } = planClip({ trimStartMs: 1000, speed });
  const expectedIndices = Array.from(
    { length: 120 / speed },
    (_, index) => 30 + Math.floor(index * speed),
  );
  for (const jitterMs of [-8, 0, 8]) {
    const indices = frameTimings.map(({ readTimeMs }) =>
      Math.floor((readTimeMs + jitterMs) * 0.03),
    );
    expect(indices).toEqual(expectedIndices);
  }
});

test('the key changes with everything that changes the file, and with nothing else', () => {
  const edits: Partial<Capture>[] = [
    {},
    editEffect({ lookId: 'chrome' }),
    editEffect({ intensity: 71 }),
    editEffect({ glowId: 'dust' }),
    editEffect({ backgroundOnly: true }),
    { editedTilt: { pitchDegrees: 0, rollDegrees: 0 } },
    { editedTilt: { pitchDegrees: 0, rollDegrees: 1 } },
    { trimStartMs: 1 },
    { trimEndMs: 4999 },
    { speed: 2 },
  ];
  const keys = [...edits.map((edit) => planClip(edit).key), planClip({}, FREE).key];
  expect(new Set(keys).size).toBe(keys.length);
  expect(planClip({ ...editEffect({}), exportState: 'done', thumbUri: 'a.jpg' }).key).toBe(keys[0]);
});

test('the kill switch turns a background-only clip into an unlocked whole-frame export', () => {
  const policy = { ...FREE, isBackgroundOnlyEnabled: false };
  expect(planClip(editEffect({ backgroundOnly: true }), policy).key).toBe(planClip({}, FREE).key);
});
