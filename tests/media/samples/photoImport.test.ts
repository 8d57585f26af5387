import sharp from 'sharp';
import { expect, test } from 'vitest';

import { computeMeanDifference, readImageFile, type RgbImage } from '../../support/images';
import { getSamplePath, listSamples, renderFile } from '../support/renderFiles';

const HEIC_SAMPLE = 'formats/city-skyline.heic';
const SAMPLES = [...listSamples('formats'), ...listSamples('photos')];

function encodeSrgb(linearValue: number): number {
  return linearValue <= 0.0031308 ? 12.92 * linearValue : 1.055 * linearValue ** (1 / 2.4) - 0.055;
}

async function decodeLinearPng(path: string): Promise<RgbImage> {
  const { data, info } = await sharp(path).raw().toBuffer({ resolveWithObject: true });
  const pixels = Uint8Array.from({ length: info.width * info.height * 3 }, (_, index) => {
    const pixelOffset = 4 * Math.floor(index / 3);
    return Math.round(encodeSrgb(data[pixelOffset + (index % 3)] / 255) * data[pixelOffset + 3]);
  });
  return { width: info.width, height: info.height, pixels };
}

/** libvips assumes a print profile for untagged CMYK, and ignores a PNG's gamma of 1. */
function decodeReference(sample: string): Promise<RgbImage> {
  if (sample === 'formats/cmyk.jpg')
    return readImageFile(getSamplePath('formats/baseline-srgb.jpg'));
  if (sample === 'formats/rgba-16-bit-32px.png') return decodeLinearPng(getSamplePath(sample));
  return readImageFile(getSamplePath(sample));
}

test.each(SAMPLES.filter((sample) => sample !== HEIC_SAMPLE))(
  '%s comes out upright and in the right colours',
  async (sample) => {
    const outputPath = await renderFile(getSamplePath(sample), 'png', { intensity: 0 });
    const expected = await decodeReference(sample);
    expect(computeMeanDifference(await readImageFile(outputPath), expected)).toBeLessThan(2);
  },
);

test('a HEIC photo is refused with the cause', async () => {
  await expect(renderFile(getSamplePath(HEIC_SAMPLE), 'jpg')).rejects.toThrow(
    'damaged or in a format that this device cannot open',
  );
});

test.each(SAMPLES.filter((sample) => sample.includes('portrait')))(
  '%s gets the effect at its own size',
  async (sample) => {
    const output = await readImageFile(
      await renderFile(getSamplePath(sample), 'jpg', { glowId: 'sparkles' }),
    );
    const source = await readImageFile(getSamplePath(sample));
    expect(computeMeanDifference(output, source)).toBeGreaterThan(4);
  },
);
