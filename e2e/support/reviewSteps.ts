import { expect, type Locator, type Page } from '@playwright/test';
import sharp from 'sharp';

import { getFakeState } from './fakes';
import { waitForOutputFile } from './files';
import { readCanvases } from './preview';
import { getButton } from './steps';

export const SCENE_PHOTO_SIZE = { width: 192, height: 256 };

/** The fake camera's scene as a small PNG file. Importing it is cheaper than running the preview. */
export function createScenePhoto(): Promise<Buffer> {
  return sharp('dev/fakes/camera/scene.jpg').resize(SCENE_PHOTO_SIZE).png().toBuffer();
}

/** Starts in the Gallery, and ends in Review unless the file is rejected. */
export async function importPhoto(page: Page, buffer: Buffer, name = 'photo.png'): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Import photo').click();
  await (await fileChooser).setFiles({ name, mimeType: 'image/png', buffer });
}

export async function waitForReviewPicture(page: Page): Promise<Locator> {
  const picture = page.getByRole('img', { name: /^Your (photo|clip)/ });
  await expect(picture).toHaveAttribute('aria-busy', 'false');
  return picture;
}

/** Returns the picture that Review shows as a PNG file. */
export async function readReviewPicture(page: Page): Promise<Buffer> {
  const [file] = await readCanvases(await waitForReviewPicture(page));
  return file;
}

export async function editEffect(page: Page, applyEdit: () => Promise<void>): Promise<void> {
  await getButton(page, 'Edit').click();
  await applyEdit();
  await getButton(page, 'Done').click();
}

export async function discardCapture(page: Page): Promise<void> {
  await getButton(page, 'Discard').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Discard' }).click();
}

/** Presses Save in Review, and returns the file that the photo library receives. */
export async function saveCapture(page: Page): Promise<Buffer> {
  const { outputFiles } = await getFakeState(page);
  await getButton(page, 'Save').click();
  return (await waitForOutputFile(page, outputFiles.length)).bytes;
}
