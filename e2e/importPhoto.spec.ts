import sharp from 'sharp';

import { listStoredFiles } from './support/files';
import { expect, test } from './support/fixtures';
import {
  createScenePhoto,
  editEffect,
  importPhoto,
  saveCapture,
  SCENE_PHOTO_SIZE,
} from './support/reviewSteps';
import { getButton, setIntensityToZero } from './support/steps';
import { computeMeanDifference, decodeImage } from '../tests/support/images';

test.beforeEach(({ openApp }) => openApp({}, '/gallery'));

test('a picked photo exports upright and without its location', async ({ page }) => {
  const scene = await createScenePhoto();
  const rotatedJpeg = await sharp(scene)
    .rotate(-90)
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
    .withMetadata({ orientation: 6 })
    .jpeg({ quality: 100, chromaSubsampling: '4:4:4' })
    .toBuffer();

  await importPhoto(page, rotatedJpeg, 'Фото 写真.PNG');
  await editEffect(page, () => setIntensityToZero(page));
  const saved = await saveCapture(page);

  const { width, height, exif } = await sharp(saved).metadata();
  expect({ width, height, exif }).toEqual({ ...SCENE_PHOTO_SIZE, exif: undefined });
  expect(computeMeanDifference(await decodeImage(saved), await decodeImage(scene))).toBeLessThan(3);
});

test('a drop imports each photo, and names each rejected file with its cause', async ({ page }) => {
  const photo = await createScenePhoto();
  const oversizedPhoto = Buffer.from(photo);
  // Width and height in the PNG header: 400 MP.
  for (const offset of [16, 20]) oversizedPhoto.writeUInt32BE(20_000, offset);
  const files = {
    'notes.jpg': Buffer.from('text'),
    'huge.png': oversizedPhoto,
    'scene.png': photo,
  };
  await getButton(page, 'Import photo').waitFor();
  const dataTransfer = await page.evaluateHandle(
    (entries) => {
      const transfer = new DataTransfer();
      for (const { name, bytes } of entries) transfer.items.add(new File([bytes], name));
      return transfer;
    },
    Object.entries(files).map(([name, buffer]) => ({ name, bytes: new Uint8Array(buffer) })),
  );

  await page.getByRole('main').dispatchEvent('dragenter', { dataTransfer });
  await expect(page.getByText('Drop to import')).toBeVisible();
  await page.getByRole('main').dispatchEvent('drop', { dataTransfer });

  await expect(page.getByTestId('gallery-item')).toHaveCount(1);
  await expect(page.getByRole('alert')).toContainText('“notes.jpg” is damaged or in a format');
  await expect(page.getByRole('alert')).toContainText(/“huge.png” is too large.*250 MP/);
  await expect
    .poll(() => listStoredFiles(page))
    .toEqual([expect.stringContaining('/source'), expect.stringContaining('/thumbnail')]);
});
