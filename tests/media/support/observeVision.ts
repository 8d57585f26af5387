import sharp, { type Sharp } from 'sharp';
import { afterAll } from 'vitest';

import type { Size } from '@/domain/geometry';

import { getSamplePath } from './renderFiles';
import type { FrameObservation } from './visionPage';
import { launchBundledSite } from '../../../scripts/browser/launchBundledSite';
import type { RgbImage } from '../../support/images';

const site = await launchBundledSite('tests/media/support/visionPage.ts');
export const visionPage = await site.openPage();
afterAll(() => site[Symbol.asyncDispose]());

export async function loadSample(relativePath: string, dimensionPx: number): Promise<RgbImage> {
  const { data, info } = await sharp(getSamplePath(relativePath))
    .autoOrient()
    .resize(dimensionPx, dimensionPx, { fit: 'inside' })
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { width: info.width, height: info.height, pixels: data };
}

/** Renders `frames` as one stream with background-only on. */
export async function observeFrames(
  frames: RgbImage[],
  frameIntervalMs = 33,
): Promise<FrameObservation[]> {
  const observations: FrameObservation[] = [];
  for (const [index, { width, height, pixels }] of frames.entries()) {
    const image = sharp(pixels, { raw: { width, height, channels: 3 } });
    const png = new Uint8Array(await image.png({ compressionLevel: 1 }).toBuffer());
    const input = { png, timeMs: index * frameIntervalMs };
    observations.push(
      await visionPage.evaluate((frame) => observeFrame(frame.png, frame.timeMs), input),
    );
  }
  return observations;
}

export function resizeMask(mask: Sharp, { width, height }: Size): Promise<Uint8Array> {
  return mask
    .resize(width, height, { fit: 'fill', kernel: 'linear' })
    .extractChannel(0)
    .raw()
    .toBuffer();
}

/** Returns the model's mask at the size of the rendered matte. */
export function getModelMask(observation: FrameObservation): Promise<Uint8Array> {
  const { width, height, values } = observation.result.personMask!;
  return resizeMask(sharp(values, { raw: { width, height, channels: 1 } }), observation);
}

/** Compares two masks that are thresholded at 0.5. */
export function compareMasks(
  first: Uint8Array,
  second: Uint8Array,
): { iou: number; changedFraction: number } {
  const pixelCountByVotes = [0, 0, 0];
  first.forEach((value, index) => pixelCountByVotes[(value >> 7) + (second[index] >> 7)]++);
  const [, changedCount, sharedCount] = pixelCountByVotes;
  return {
    iou: sharedCount / (sharedCount + changedCount),
    changedFraction: changedCount / first.length,
  };
}
