import { expect, test } from 'vitest';

import { computeColorError, readImageFile, getPixel } from '../../support/images';
import { decodeFrames, generateClip, probeClip } from '../support/ffmpeg';
import { getFixturePath, renderFile } from '../support/renderFiles';

const PATCH_COLORS = [
  [255, 0, 0],
  [128, 128, 128],
  [0xb5, 0x46, 0x3d],
  [40, 180, 60],
  [20, 40, 210],
  [230, 220, 40],
];
const PATCHES =
  PATCH_COLORS.map(
    (color, index) =>
      `color=0x${Buffer.from(color).toString('hex')}:64x64:d=0.2,format=gbrp[p${index}];`,
  ).join('') +
  `${PATCH_COLORS.map((_, index) => `[p${index}]`).join('')}hstack=${PATCH_COLORS.length}`;

const formatTags = (matrix: string, primaries: string, transfer: string) =>
  `-colorspace ${matrix} -color_primaries ${primaries} -color_trc ${transfer}`;

// First in this file, so that it starts a cold browser.
test('the first frame, last frame and still of a white clip are white, also in a second export', async () => {
  const inputPath = generateClip(
    getFixturePath('white.mp4'),
    'color=white:64x64:r=30:d=1;sine=d=1.2',
  );
  const images = [
    ...decodeFrames(await renderFile(inputPath, 'mp4', { intensity: 0 })),
    ...decodeFrames(await renderFile(inputPath, 'mp4', { intensity: 0 })),
    await readImageFile(await renderFile(inputPath, 'jpg', { intensity: 0 })),
  ];
  expect(images).toHaveLength(73);
  for (const { pixels } of images) expect(Math.min(...pixels)).toBeGreaterThan(250);
});

test.each([
  ['BT.709', 'bt709', 'tv', formatTags('bt709', 'bt709', 'bt709')],
  ['full-range sRGB', 'bt709', 'pc', formatTags('bt709', 'bt709', 'iec61966-2-1')],
  ['NTSC', 'bt601', 'tv', formatTags('smpte170m', 'smpte170m', 'smpte170m')],
  ['full-range PAL', 'bt601', 'pc', formatTags('bt470bg', 'bt470bg', 'smpte170m')],
  ['matrix-only BT.601', 'bt601', 'tv', '-colorspace smpte170m'],
  ['untagged standard-definition', 'bt601', 'tv', ''],
])('colours of a %s source stay within 4 levels', async (name, matrix, range, tagOptions) => {
  const filterGraph = `${PATCHES},scale=out_color_matrix=${matrix}:out_range=${range},format=yuv420p`;
  const inputPath = generateClip(
    getFixturePath(`${name}.mp4`),
    filterGraph,
    `-color_range ${range} ${tagOptions}`,
  );
  const outputPath = await renderFile(inputPath, 'mp4', { intensity: 0 });

  expect(probeClip(outputPath).video).toMatchObject({
    pix_fmt: 'yuv420p',
    color_range: 'tv',
    color_space: 'bt709',
    color_primaries: 'bt709',
    color_transfer: 'bt709',
  });
  const frame = decodeFrames(outputPath)[3];
  for (const [index, expectedColor] of PATCH_COLORS.entries()) {
    const color = getPixel(frame, 32 + 64 * index, 32);
    expect.soft(computeColorError(color, expectedColor), `rgb(${color})`).toBeLessThanOrEqual(4);
  }
});

test('a 10-bit HLG source is tone-mapped: highlights stay distinct', async () => {
  // Steps of 25%, 50%, 75% (diffuse white) and 100% of the HLG signal range.
  const steps =
    "color=s=256x64:d=0.2,format=yuv420p10le,geq=lum='64+219*(floor(X/64)+1)':cb=512:cr=512";
  const options = `-c:v libvpx-vp9 -pix_fmt yuv420p10le ${formatTags('bt2020nc', 'bt2020', 'arib-std-b67')}`;
  const inputPath = generateClip(getFixturePath('hlg.webm'), steps, options);
  const [frame] = decodeFrames(await renderFile(inputPath, 'mp4', { intensity: 0 }));
  const [shadow, midtone, diffuseWhite, highlight] = [32, 96, 160, 224].map(
    (x) => getPixel(frame, x, 32)[1],
  );
  expect(shadow).toBeGreaterThan(30);
  expect(midtone).toBeGreaterThan(shadow + 30);
  expect(diffuseWhite).toBeGreaterThan(175);
  expect(highlight).toBeGreaterThan(diffuseWhite + 15);
});
