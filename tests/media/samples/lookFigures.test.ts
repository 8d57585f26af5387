import sharp from 'sharp';
import { beforeAll, describe, expect, test } from 'vitest';

import { LOOKS } from '@/rendering/looks';

import type { RenderJobInput } from '../../../scripts/render/renderJob';
import {
  computeMeanDifference,
  readImageFile,
  getPixel,
  type RgbImage,
} from '../../support/images';
import { createPicture } from '../../support/rendering/testPictures';
import { getFixturePath, getSamplePath, renderFile } from '../support/renderFiles';

const SIZE = { width: 360, height: 540 };
const NOISE_LEVELS = 3;

describe.each(['portrait-dark-skin-afro', 'portrait-light-skin-gray-background'])('%s', (name) => {
  const getPath = (variant: string) => getFixturePath(`${name}-${variant}.png`);
  const uprightImages = new Map<string, RgbImage>();

  async function renderVariant(
    variant: string,
    fields: Partial<RenderJobInput>,
  ): Promise<RgbImage> {
    const outputPath = await renderFile(getPath(variant), 'png', fields);
    return { ...SIZE, pixels: await sharp(outputPath).resize(SIZE).removeAlpha().raw().toBuffer() };
  }

  async function renderUpright(lookId: string): Promise<RgbImage> {
    if (!uprightImages.has(lookId))
      uprightImages.set(lookId, await renderVariant('small', { lookId }));
    return uprightImages.get(lookId)!;
  }

  beforeAll(async () => {
    const { width, height } = SIZE;
    await sharp(getSamplePath(`photos/${name}.jpg`))
      .resize(3 * width, 3 * height)
      .toFile(getPath('large'));
    await sharp(getPath('large')).resize(SIZE).toFile(getPath('small'));
    const image = await readImageFile(getPath('small'));
    const paintSource = (x: number, y: number) =>
      getPixel(image, Math.floor(x * width), Math.floor(y * height));
    for (const seed of [1, 2]) {
      const { payload } = createPicture(SIZE, paintSource, NOISE_LEVELS, seed);
      await sharp(payload, { raw: { ...SIZE, channels: 4 } }).toFile(getPath(`noise-${seed}`));
    }
  });

  test('intensity 0 is within 0.3 of the source', async () => {
    const output = await renderVariant('small', { intensity: 0 });
    expect(
      computeMeanDifference(output, await readImageFile(getPath('small'))),
    ).toBeLessThanOrEqual(0.3);
  });

  test('the same time and randomSeed give identical pixels', async () => {
    const renderPicture = () =>
      renderVariant('small', {
        lookId: 'glitter',
        glowId: 'sparkles',
        timeMs: 1234,
        randomSeed: 7,
      });
    expect(computeMeanDifference(await renderPicture(), await renderPicture())).toBe(0);
  });

  test.for(LOOKS)('$id meets the figures', async ({ id: lookId, index }, { annotate }) => {
    const upright = await renderUpright(lookId);
    const renderTilted = (degrees: number) =>
      renderVariant('small', { lookId, pitchDegrees: degrees, rollDegrees: degrees });
    const measureNoise = async (load: (variant: string) => Promise<RgbImage>) =>
      computeMeanDifference(await load('noise-1'), await load('noise-2'));
    const figures = {
      largeTilt: computeMeanDifference(upright, await renderTilted(20)),
      // The hue wraps between these two poses.
      smallTilt: computeMeanDifference(upright, await renderTilted(-0.25)),
      scale: computeMeanDifference(upright, await renderVariant('large', { lookId })),
      noiseGain:
        (await measureNoise((variant) => renderVariant(variant, { lookId }))) /
        (await measureNoise((variant) => readImageFile(getPath(variant)))),
    };
    await annotate(
      Object.entries(figures)
        .map(([key, value]) => `${key} ${value.toFixed(2)}`)
        .join(', '),
    );

    expect.soft(figures.largeTilt, 'largeTilt').toBeGreaterThanOrEqual(5);
    expect.soft(figures.smallTilt, 'smallTilt').toBeLessThanOrEqual(3);
    expect.soft(figures.scale, 'scale').toBeLessThanOrEqual(2);
    expect.soft(figures.noiseGain, 'noiseGain').toBeLessThanOrEqual(1.5);
    for (const { id } of LOOKS.slice(0, index)) {
      expect
        .soft(computeMeanDifference(upright, await renderUpright(id)), id)
        .toBeGreaterThanOrEqual(8);
    }
  });
});
