import { readFileSync, writeFileSync } from 'node:fs';

import { expect, test } from 'vitest';

import {
  computeColorError,
  computeMeanDifference,
  readImageFile,
  getPixel,
} from '../../support/images';
import { decodeFrames, generateClip, probeClip } from '../support/ffmpeg';
import { getFixturePath, renderFile } from '../support/renderFiles';

const SCENE = 'testsrc2=192x256:r=30:d=3,gblur=2,eq=saturation=0.3';

/** Sets the track matrix directly, because the ffmpeg option for it differs between versions. */
function tagQuarterTurn(path: string): void {
  const bytes = readFileSync(path);
  const matrixOffset = bytes.lastIndexOf('tkhd') + 44;
  for (const [index, value] of [0, 1, 0, -1, 0].entries()) {
    bytes.writeInt32BE(value << 16, matrixOffset + 4 * index);
  }
  writeFileSync(path, bytes);
}

// Particles depend on earlier frames, which a still does not have, so only frame 0 can match them.
test.each([
  { frameIndex: 0, trimStartMs: 1000, glowId: 'sparkles' },
  { frameIndex: 15, trimStartMs: 2000, glowId: null },
] as const)(
  'exported frame $frameIndex matches a still at $trimStartMs ms',
  async ({ frameIndex, ...stillFields }) => {
    const inputPath = generateClip(getFixturePath(`scene-${frameIndex}.mp4`), SCENE);
    const fields = { ...stillFields, timeMs: 7000, rollDegrees: 25, hasWatermark: true };
    const clipPath = await renderFile(inputPath, 'mp4', { ...fields, trimStartMs: 1000, speed: 2 });
    const frame = decodeFrames(clipPath)[frameIndex];

    async function compareWithStill(changes: object) {
      const stillPath = await renderFile(inputPath, 'png', { ...fields, ...changes });
      return computeMeanDifference(frame, await readImageFile(stillPath));
    }
    const codingError = await compareWithStill({});
    expect(codingError).toBeLessThan(4);
    expect(await compareWithStill({ intensity: 0 })).toBeGreaterThan(3 * codingError);
    expect(await compareWithStill({ rollDegrees: 0 })).toBeGreaterThan(2 * codingError);
  },
);

test.each([
  [650, 650, 650, 650],
  [641, 481, 640, 480],
])(
  '%dx%d gives %dx%d with a clean last row and column',
  async (sourceWidth, sourceHeight, width, height) => {
    const filterGraph = `color=0x808080:d=0.1,scale=${sourceWidth}:${sourceHeight},setsar=1`;
    const inputPath = generateClip(
      getFixturePath(`${sourceWidth}.mp4`),
      filterGraph,
      '-c:v libvpx-vp9',
    );
    const [frame] = decodeFrames(await renderFile(inputPath, 'mp4', { intensity: 0 }));
    expect([frame.width, frame.height]).toEqual([width, height]);
    const lastRow = Array.from({ length: width }, (_, x) => getPixel(frame, x, height - 1));
    const lastColumn = Array.from({ length: height }, (_, y) => getPixel(frame, width - 1, y));
    // OpenH264 pads with black, which rings in the 2x2 corner block, where both edges meet.
    const edgeLevels = [...lastRow.slice(0, -2), ...lastColumn.slice(0, -2)].flat();
    expect(edgeLevels.filter((level) => Math.abs(level - 128) > 4)).toEqual([]);
  },
);

test('a rotated clip comes out upright and without its location', async () => {
  const filterGraph = 'color=black:128x64:d=0.2,drawbox=0:0:32:32:white:fill';
  const inputPath = generateClip(
    getFixturePath('rotated.mp4'),
    filterGraph,
    '-metadata location=+51.5000-000.1200/',
  );
  tagQuarterTurn(inputPath);
  const outputPath = await renderFile(inputPath, 'mp4', { intensity: 0 });
  const [frame] = decodeFrames(outputPath);
  expect([frame.width, frame.height]).toEqual([64, 128]);
  expect(computeColorError(getPixel(frame, 48, 16), [255, 255, 255])).toBeLessThanOrEqual(4);
  expect(probeClip(inputPath).tags).toHaveProperty('location');
  expect(probeClip(outputPath).tags).not.toHaveProperty('location');
});

test('an animated photo moves in every frame and loops without a jump', async () => {
  const inputPath = generateClip(getFixturePath('scene.png'), SCENE, '-pix_fmt rgb24 -frames:v 1');
  const frames = decodeFrames(await renderFile(inputPath, 'mp4', { glowId: 'sparkles' }));
  const [loopDifference, ...differences] = frames.map((frame, index) =>
    computeMeanDifference(frames.at(index - 1)!, frame),
  );
  expect(frames).toHaveLength(120);
  expect(Math.min(...differences)).toBeGreaterThan(0);
  expect(loopDifference).toBeLessThanOrEqual(Math.max(...differences));
});
