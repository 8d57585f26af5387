import { expect, test } from 'vitest';

import type { Capture } from '@/domain/capture';
import { DEFAULT_EFFECT_SETTINGS } from '@/domain/effects';
import { computeCropRect } from '@/domain/geometry';
import { createRenderRequest, createSessionOptions } from '@/export/captureRendering';
import { createExportPlan, type ExportPlan } from '@/export/createExportPlan';
import { createRenderEngine } from '@/rendering/engine/createRenderEngine';

import { createTestClip, createTestPhoto } from '../support/createTestCapture';
import { loadCpuSkia } from '../support/loadCpuSkia';
import { createCpuHost } from '../support/rendering/createCpuHost';
import {
  createPicture,
  measureDifference,
  readColor,
  type TestPicture,
} from '../support/rendering/testPictures';

const NO_EFFECT = { ...DEFAULT_EFFECT_SETTINGS, intensity: 0 };
const PRO_POLICY = { tier: 'pro', isBackgroundOnlyEnabled: true } as const;
/** An eighth of 3024x4032 in each direction. */
const SOURCE_SIZE = { width: 378, height: 504 };
const VISIBLE_RECT = computeCropRect(SOURCE_SIZE, 390 / 844);
/** Top left, top right, bottom left and bottom right. */
const MARKER_COLORS = [
  [255, 0, 0],
  [0, 255, 0],
  [0, 0, 255],
  [255, 255, 0],
];

const skia = await loadCpuSkia();

/** Each marker extends 1% of the visible region from its corner. */
const MARKED_SOURCE = createPicture(SOURCE_SIZE, (sourceX, y) => {
  const x = (sourceX - VISIBLE_RECT.x) / VISIBLE_RECT.width;
  const [column, row] = [x > 0.5 ? 1 : 0, y > 0.5 ? 1 : 0];
  const isInMarker = Math.abs(x - column) < 0.01 && Math.abs(y - row) < 0.01;
  return isInMarker ? MARKER_COLORS[2 * row + column] : [0, 0, 0];
});

async function renderExportFrame(capture: Capture, frame: TestPicture): Promise<TestPicture> {
  const editedCapture = { ...capture, editedEffect: NO_EFFECT };
  const plan = createExportPlan(editedCapture, PRO_POLICY) as ExportPlan;
  const { cropRect } = capture;
  const request = createRenderRequest(plan.capture, plan.policy, {
    frame,
    cropRect,
    sourceTimeMs: 0,
  });
  const { commands } = createRenderEngine(createCpuHost(skia), 0);
  commands.openStream(1, createSessionOptions(capture));
  commands.setFrame(1, frame, request.framing);
  const payload = await commands.encodeImage(1, request, plan.outputSize, 'png');
  return { ...plan.outputSize, payload };
}

test.each([
  ['photo', false, [0, 1, 2, 3]],
  ['photo', true, [1, 0, 3, 2]],
  ['clip', true, [1, 0, 3, 2]],
])(
  'a %s with isMirrored %s has the visible corners %j',
  async (type, isMirrored, markerIndices) => {
    const createCapture = type === 'photo' ? createTestPhoto : createTestClip;
    const capture = createCapture({ sourceSize: SOURCE_SIZE, cropRect: VISIBLE_RECT, isMirrored });
    const output = await renderExportFrame(capture, MARKED_SOURCE);
    const cornerColors = [0, output.height - 1].flatMap((row) =>
      [0, output.width - 1].map((column) => readColor(output, column, row)),
    );
    expect(cornerColors).toEqual(markerIndices.map((index) => MARKER_COLORS[index]));
  },
);

test('an 8544x8544 photo is planned at 8192x8192', () => {
  const photo = createTestPhoto({ sourceSize: { width: 8544, height: 8544 } });
  expect(createExportPlan(photo, PRO_POLICY)).toMatchObject({
    outputSize: { width: 8192, height: 8192 },
  });
});

test('a photo taller than a surface exports unchanged', async () => {
  const sourceSize = { width: 3, height: 8192 };
  const source = createPicture(sourceSize, () => [128, 128, 128], 40);
  const output = await renderExportFrame(createTestPhoto({ sourceSize }), source);
  expect(output).toMatchObject(sourceSize);
  expect(measureDifference(output, source)).toBe(0);
});
