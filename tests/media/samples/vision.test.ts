import sharp from 'sharp';
import { describe, expect, test } from 'vitest';

import { interpolateLinear } from '@/domain/math';
import type { FaceMesh } from '@/domain/vision';
import { VERTEX_REGIONS } from '@/vision/faceTopology';

import { generateFrames } from '../support/ffmpeg';
import {
  compareMasks,
  getModelMask,
  loadSample,
  observeFrames,
  resizeMask,
  visionPage,
} from '../support/observeVision';
import { getFixturePath, getSamplePath, listSamples } from '../support/renderFiles';

const PHOTOS = listSamples('photos');
const PORTRAITS = PHOTOS.filter((path) => path.includes('portrait-'));
const listPhotos = (directory: string) =>
  listSamples(directory).filter((path) => path.endsWith('.jpg'));

const requestUrls: string[] = [];
visionPage.context().on('request', (request) => requestUrls.push(request.url()));

async function observeSample(path: string, dimensionPx = 640) {
  const [observation] = await observeFrames([await loadSample(path, dimensionPx)]);
  return observation;
}

async function measureIou(path: string, maskSuffix: string) {
  const observation = await observeSample(path, 1024);
  const expected = await resizeMask(
    sharp(getSamplePath(path.replace('.jpg', maskSuffix))),
    observation,
  );
  const renderedIou = compareMasks(observation.matte, expected).iou;
  const modelIou = compareMasks(await getModelMask(observation), expected).iou;
  console.log(`${path}: IoU ${renderedIou.toFixed(3)} as rendered, ${modelIou.toFixed(3)} raw`);
  return { renderedIou, modelIou, isPersonDetected: observation.result.isPersonDetected };
}

/** Landmarks on the silhouette can lie just outside it, so each moves a tenth toward the centre. */
function listSkinPoints({ positions }: FaceMesh): number[][] {
  const points = VERTEX_REGIONS.flatMap((region, vertex) =>
    region === 'skin' ? [[positions[vertex * 2], positions[vertex * 2 + 1]]] : [],
  );
  const center = [0, 1].map(
    (axis) => points.reduce((sum, point) => sum + point[axis], 0) / points.length,
  );
  return points.map((point) =>
    point.map((value, axis) => interpolateLinear(value, center[axis], 0.1)),
  );
}

describe('person mask', () => {
  test.each(listPhotos('masks/model-predicted'))(
    'of %s is at least as good as the raw mask',
    async (path) => {
      const { renderedIou, modelIou, isPersonDetected } = await measureIou(path, '-alpha.png');
      expect(isPersonDetected).toBe(true);
      expect(renderedIou).toBeGreaterThanOrEqual(Math.max(0.92, modelIou));
    },
  );

  // COCO's polygons are too coarse to reward a finer edge.
  test.each(listPhotos('masks'))(
    'of %s is within 0.02 of the raw mask, or absent',
    async (path) => {
      const { renderedIou, modelIou, isPersonDetected } = await measureIou(path, '-mask.png');
      if (isPersonDetected) expect(renderedIou).toBeGreaterThan(modelIou - 0.02);
      else expect(renderedIou).toBe(0);
    },
  );

  test.each(PORTRAITS)(
    'of %s with sensor noise changes under 0.005 of the pixels per frame',
    async (path) => {
      const filterGraph = `movie=${getSamplePath(path)},scale=-2:720,format=yuv420p,loop=5:1,setpts=N/25/TB,noise=alls=8:allf=t`;
      const clipPath = getFixturePath(`noise-${PORTRAITS.indexOf(path)}.mp4`);
      const observations = await observeFrames(generateFrames(clipPath, filterGraph));
      const changedFraction = Math.max(
        ...observations
          .slice(1)
          .map(
            ({ matte }, index) => compareMasks(matte, observations[index].matte).changedFraction,
          ),
      );
      console.log(`${path}: at most ${(changedFraction * 100).toFixed(2)}% of pixels change sides`);
      expect(observations.map(({ result }) => result.isPersonDetected)).toEqual(
        Array(6).fill(true),
      );
      expect(changedFraction).toBeLessThan(0.005);
    },
  );
});

describe('person detection', () => {
  test.each(PORTRAITS)(
    'finds the person and every face in %s, and leaves the skin unchanged',
    async (path) => {
      const { result, matte, width, height } = await observeSample(path);
      expect(result.isPersonDetected).toBe(true);
      expect(result.faces).toHaveLength(path.includes('two-people') ? 2 : 1);
      const levels = listSkinPoints(result.faces[0]).map(
        ([x, y]) => matte[Math.floor(y * height) * width + Math.floor(x * width)],
      );
      expect(Math.min(...levels)).toBe(255);
    },
  );

  test('has at most one false positive in photos without a person', async () => {
    const falsePositives: string[] = [];
    for (const path of PHOTOS.filter((photo) => !PORTRAITS.includes(photo))) {
      const { result, matte } = await observeSample(path);
      expect(result.faces, path).toEqual([]);
      if (result.isPersonDetected) falsePositives.push(path);
      else expect(matte.some(Boolean), `${path} has the effect on the whole frame`).toBe(false);
    }
    console.log(`False positives: ${falsePositives.join(', ')}`);
    expect(falsePositives.length).toBeLessThanOrEqual(1);
  });
});

test('keeps the face and the mask in every frame while a head turns', async () => {
  const filterGraph = `movie=${getSamplePath('clips/person-long-hair-head-turns.mp4')},scale=512:-2`;
  const frames = generateFrames(getFixturePath('head-turns.mp4'), filterGraph);
  const observations = await observeFrames(frames, 1000 / 12);
  const opacities = observations.map(({ result }) => result.faces.map((face) => face.opacity));
  expect(opacities).toEqual(frames.map(() => [1]));
  const ious = observations
    .slice(1)
    .map(({ matte }, index) => compareMasks(matte, observations[index].matte).iou);
  console.log(`Smallest IoU of consecutive mattes: ${Math.min(...ious).toFixed(3)}`);
  expect(Math.min(...ious)).toBeGreaterThan(0.85);
});

test('loads LiteRT and the models only in the worker, and only from the origin', async () => {
  await observeSample(PORTRAITS[0]);
  const mainThreadUrls = await visionPage.evaluate(() =>
    performance.getEntriesByType('resource').map((entry) => entry.name),
  );
  expect(requestUrls.filter((url) => url.endsWith('.tflite'))).toHaveLength(3);
  expect(requestUrls.filter((url) => !url.startsWith(visionPage.url()))).toEqual([]);
  expect(mainThreadUrls.filter((url) => url.includes('/vision/'))).toEqual([]);
});
