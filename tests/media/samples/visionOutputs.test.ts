import { readFileSync, writeFileSync } from 'node:fs';

import sharp from 'sharp';
import { describe, expect, test } from 'vitest';

import { DEFAULT_EFFECT_SETTINGS, type EffectSettings } from '@/domain/effects';
import { limitSize, type Size } from '@/domain/geometry';
import type { FaceMesh } from '@/domain/vision';

import {
  computeMeanDifference,
  decodeImage,
  readImageFile,
  selectPixels,
  type RgbImage,
} from '../../support/images';
import { decodeFrames, generateClip } from '../support/ffmpeg';
import {
  encodePng,
  loadSample,
  observeFrames,
  renderPreview,
  resizeMask,
} from '../support/observeVision';
import { getFixturePath, getSamplePath, renderFile } from '../support/renderFiles';

const PORTRAITS = ['photos/portrait-dark-skin-afro.jpg', 'photos/portrait-long-straight-hair.jpg'];
const PREVIEW_DURATION_MS = 500;
const MASKED_EFFECT: EffectSettings = {
  lookId: 'foil',
  intensity: 100,
  glowId: 'bokeh',
  backgroundOnly: true,
};

function listPixelsAtLevel(matte: Uint8Array, level: number): number[] {
  return [...matte.keys()].filter((index) => matte[index] === level);
}

function listVertexPixels({ positions }: FaceMesh, { width, height }: Size): number[] {
  return Array.from(
    { length: positions.length / 2 },
    (_, vertex) =>
      Math.floor(positions[vertex * 2 + 1] * height) * width +
      Math.floor(positions[vertex * 2] * width),
  );
}

function comparePixels(first: RgbImage, second: RgbImage, pixelIndices: number[]): number {
  return computeMeanDifference(
    selectPixels(first, pixelIndices),
    selectPixels(second, pixelIndices),
  );
}

/** Returns the mean differences where `matte` is opaque and where it is transparent. */
function compareSides(output: RgbImage, source: RgbImage, matte: Uint8Array) {
  return {
    person: comparePixels(output, source, listPixelsAtLevel(matte, 255)),
    background: comparePixels(output, source, listPixelsAtLevel(matte, 0)),
  };
}

describe.each(PORTRAITS)('%s', (path) => {
  test.each([false, true])(
    'the photo matches the preview with backgroundOnly %s',
    async (backgroundOnly) => {
      const effect = { ...DEFAULT_EFFECT_SETTINGS, lookId: 'chrome', glowId: null, backgroundOnly };
      const frame = await loadSample(path, 1024);
      const view = { viewId: 0, width: frame.width, height: frame.height, tileEffect: null };
      const [preview] = await renderPreview(frame, effect, [view], PREVIEW_DURATION_MS);
      const fields = { ...effect, timeMs: PREVIEW_DURATION_MS };
      const photoPath = await renderFile(getSamplePath(path), 'jpg', fields);
      const photo = await decodeImage(readFileSync(photoPath), preview);

      const [{ result }] = await observeFrames([frame]);
      const pictureDifference = computeMeanDifference(photo, preview);
      const faceDifference = comparePixels(
        photo,
        preview,
        listVertexPixels(result.faces[0], frame),
      );
      console.log(
        `${path}: ${pictureDifference.toFixed(2)} levels, ${faceDifference.toFixed(2)} on the face`,
      );
      expect(pictureDifference).toBeLessThan(2);
      // Most vertices lie on eyelids and lips, where scaling and JPEG alone cause up to 2 levels.
      expect(faceDifference).toBeLessThan(4);
    },
  );

  test('a background-only photo keeps every pixel of the person', async () => {
    const source = await loadSample(path, 640);
    const sourcePath = getFixturePath(`portrait-${PORTRAITS.indexOf(path)}.png`);
    writeFileSync(sourcePath, await encodePng(source));
    const [{ matte }] = await observeFrames([source]);
    const output = await readImageFile(await renderFile(sourcePath, 'png', MASKED_EFFECT));
    const { person, background } = compareSides(output, source, matte);
    expect(person).toBe(0);
    expect(background).toBeGreaterThan(10);
  });

  test('a background-only tile keeps the person, also at intensity 0 in the preview', async () => {
    const frame = await loadSample(path, 640);
    const size = limitSize(frame, { width: 160, height: 160 });
    const noEffect = { ...MASKED_EFFECT, intensity: 0, glowId: null };
    const views = [MASKED_EFFECT, noEffect].map((tileEffect, viewId) => ({
      viewId,
      width: size.width,
      height: size.height,
      tileEffect,
    }));
    const [tile, source] = await renderPreview(frame, noEffect, views, PREVIEW_DURATION_MS);
    const [{ matte, width, height }] = await observeFrames([frame]);
    const tileMatte = await resizeMask(sharp(matte, { raw: { width, height, channels: 1 } }), tile);
    const { person, background } = compareSides(tile, source, tileMatte);
    expect(person).toBeLessThan(0.05);
    expect(background).toBeGreaterThan(10);
  });
});

test('every frame of a background-only clip keeps the person, within the coding error', async () => {
  const filterGraph = `movie=${getSamplePath('clips/person-signing-no-audio.mp4')},trim=0.5:1.6,setpts=PTS-STARTPTS,scale=384:-2`;
  const clipPath = generateClip(getFixturePath('signing.mp4'), filterGraph);
  const sources = decodeFrames(await renderFile(clipPath, 'mp4', { intensity: 0 }));
  const outputs = decodeFrames(await renderFile(clipPath, 'mp4', MASKED_EFFECT));
  const differences = (await observeFrames(sources)).map(({ matte }, index) =>
    compareSides(outputs[index], sources[index], matte),
  );
  const personDifference = Math.max(...differences.map(({ person }) => person));
  console.log(`The person changes by at most ${personDifference.toFixed(2)} levels`);
  expect(personDifference).toBeLessThan(4);
  expect(Math.min(...differences.map(({ background }) => background))).toBeGreaterThan(10);
});
