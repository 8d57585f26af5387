import { readFileSync, statSync, truncateSync, writeFileSync } from 'node:fs';

import sharp from 'sharp';
import { expect, test } from 'vitest';

import {
  compareImageFiles,
  computeColorError,
  readImageFile,
  getPixel,
} from '../../support/images';
import { generateClip } from '../support/ffmpeg';
import { getFixturePath, renderFile } from '../support/renderFiles';

const UNDECODABLE_MESSAGE = 'damaged or in a format that this device cannot open';
const COLOR = [0xb5, 0x46, 0x3d];

const createImage = (width: number, height: number) =>
  sharp({ create: { width, height, channels: 3, background: '#b5463d' } });

function writeFixture(fileName: string, content: Uint8Array | string): string {
  writeFileSync(getFixturePath(fileName), content);
  return getFixturePath(fileName);
}

test.each(['ФОТО 写真 #1.JPG', 'photo.mp4', 'photo.svg', 'photo'])(
  'a PNG named "%s" is read by its content',
  async (fileName) => {
    const inputPath = writeFixture(fileName, await createImage(3, 1).png().toBuffer());
    const image = await readImageFile(await renderFile(inputPath, 'png', { intensity: 0 }));
    expect([...image.pixels]).toEqual([...COLOR, ...COLOR, ...COLOR]);
  },
);

test('the output carries no EXIF data', async () => {
  const image = createImage(32, 32).withExif({ IFD3: { GPSLatitude: '51/1 30/1 0/1' } });
  const inputPath = writeFixture('location.jpg', await image.jpeg().toBuffer());
  expect((await sharp(inputPath).metadata()).exif).toBeDefined();
  expect((await sharp(await renderFile(inputPath, 'jpg')).metadata()).exif).toBeUndefined();
});

test('a 72 MP photo is turned upright and scaled down as it is decoded', async () => {
  const image = createImage(30_000, 2000)
    .extend({ left: 6000, background: 'white' })
    .withMetadata({ orientation: 6 });
  const inputPath = writeFixture('panorama.jpg', await image.jpeg().toBuffer());
  const output = await readImageFile(await renderFile(inputPath, 'jpg', { intensity: 0 }));
  expect([output.width, output.height]).toEqual([455, 8192]);
  expect(computeColorError(getPixel(output, 454, 0), [255, 255, 255])).toBeLessThanOrEqual(4);
  expect(computeColorError(getPixel(output, 454, 8191), COLOR)).toBeLessThanOrEqual(4);
});

test('an 8544x8544 photo gives the picture of a small copy at 8192x8192', async () => {
  async function renderScene(sidePx: number, intensity: number) {
    const inputPath = getFixturePath(`scene-${sidePx}.jpg`);
    await sharp('dev/fakes/camera/scene.jpg').resize(sidePx, sidePx).toFile(inputPath);
    return readFileSync(await renderFile(inputPath, 'jpg', { intensity }));
  }
  const output = await renderScene(8544, 70);
  expect(await sharp(output).metadata()).toMatchObject({ width: 8192, height: 8192 });
  // Both sides are multiples of this, so scaling shifts neither picture.
  const size = { width: 64, height: 64 };
  expect(await compareImageFiles(output, await renderScene(1024, 70), size)).toBeLessThan(1.5);
  expect(await compareImageFiles(output, await renderScene(1024, 0), size)).toBeGreaterThan(12);
});

test('a photo above 250 MP is refused from its header', async () => {
  const bytes = await createImage(8, 8).png().toBuffer();
  for (const dimensionOffset of [16, 20]) bytes.writeUInt32BE(60_000, dimensionOffset);
  await expect(renderFile(writeFixture('huge.png', bytes), 'jpg')).rejects.toThrow('250 MP');
});

test('a photo above 200 MB is refused from its size', async () => {
  const inputPath = writeFixture('heavy.jpg', await createImage(8, 8).jpeg().toBuffer());
  truncateSync(inputPath, 200_000_001);
  await expect(renderFile(inputPath, 'jpg')).rejects.toThrow('200 MB');
});

test.each(['', 'not an image'])('a file with the content "%s" is refused', async (content) => {
  await expect(renderFile(writeFixture('text.jpg', content), 'jpg')).rejects.toThrow(
    UNDECODABLE_MESSAGE,
  );
});

test.each([
  ['jpg', '-pix_fmt yuvj420p -frames:v 1'],
  ['png', '-pix_fmt rgb24 -frames:v 1'],
  ['mp4', '-movflags faststart'],
] as const)('a truncated %s file is refused', async (extension, options) => {
  const inputPath = generateClip(getFixturePath(`truncated.${extension}`), 'testsrc2=d=2', options);
  truncateSync(inputPath, statSync(inputPath).size >> 1);
  await expect(renderFile(inputPath, extension, { intensity: 0 })).rejects.toThrow(
    UNDECODABLE_MESSAGE,
  );
});

test('a file with only sound is refused', async () => {
  const inputPath = generateClip(getFixturePath('sound.mp4'), 'sine=d=1');
  await expect(renderFile(inputPath, 'mp4')).rejects.toThrow('no video track');
});
