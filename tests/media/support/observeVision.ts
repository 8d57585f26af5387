import sharp, { type Sharp } from 'sharp';
import { afterAll } from 'vitest';

import type { EffectSettings } from '@/domain/effects';
import type { Size } from '@/domain/geometry';
import type { ViewDescription } from '@/rendering/engine/engineTypes';

import { getSamplePath } from './renderFiles';
import type { FrameObservation } from './visionPage';
import { launchBundledSite } from '../../../scripts/browser/launchBundledSite';
import { decodeDataUrl, decodeImage, type RgbImage } from '../../support/images';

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

export async function encodePng({
  width,
  height,
  pixels,
}: RgbImage): Promise<Uint8Array<ArrayBuffer>> {
  const image = sharp(pixels, { raw: { width, height, channels: 3 } });
  return new Uint8Array(await image.png({ compressionLevel: 1 }).toBuffer());
}

/** Analyses `frames` as one stream with background-only on. */
export async function observeFrames(
  frames: RgbImage[],
  frameIntervalMs = 33,
): Promise<FrameObservation[]> {
  await using streamHandle = await visionPage.evaluateHandle(() => openObservedStream());
  const observations: FrameObservation[] = [];
  for (const [index, frame] of frames.entries()) {
    const input = { png: await encodePng(frame), timeMs: index * frameIntervalMs };
    observations.push(
      await streamHandle.evaluate(
        (stream, { png, timeMs }) => stream.observeFrame(png, timeMs),
        input,
      ),
    );
  }
  await streamHandle.evaluate((stream) => stream.close());
  return observations;
}

/** Returns what each view shows after the camera has delivered `frame` for `durationMs`. */
export async function renderPreview(
  frame: RgbImage,
  effect: EffectSettings,
  views: ViewDescription[],
  durationMs: number,
): Promise<RgbImage[]> {
  await using streamHandle = await visionPage.evaluateHandle(() => openObservedStream());
  const dataUrls = await streamHandle.evaluate(
    (stream, parameters) => stream.renderPreview(...parameters).finally(stream.close),
    [await encodePng(frame), effect, views, durationMs] as const,
  );
  return Promise.all(dataUrls.map((dataUrl) => decodeImage(decodeDataUrl(dataUrl))));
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
