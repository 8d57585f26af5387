import { resolve } from 'node:path';

import { expect, test } from 'vitest';

import { parseRenderJob } from './renderJob';

const JOB = { inputPath: 'a.jpg', outputPath: 'output/b.JPG', lookId: 'pearl' };

test('parseRenderJob applies the defaults and resolves paths', () => {
  expect(parseRenderJob(JOB, 'base')).toMatchObject({
    inputPath: resolve('base/a.jpg'),
    outputPath: resolve('base/output/b.JPG'),
    outputFormat: 'jpeg',
    intensity: 70,
    glowId: null,
    hasWatermark: false,
    speed: 1,
  });
});

test.each([
  [{ lookId: undefined }, 'lookId is required'],
  [{ inputPath: undefined }, 'inputPath is required'],
  [{ lookId: 'perl' }, 'lookId ("perl") must be one of rainbow-sheen'],
  [{ intensity: 101 }, 'intensity (101) must be an integer from 0 to 100'],
  [{ intensity: '70' }, 'intensity ("70") must be an integer'],
  [{ speed: 3 }, 'speed (3) must be one of 0.5, 1, 2'],
  [{ trimStartMs: -1 }, 'trimStartMs (-1) must be a number of milliseconds, at least 0'],
  [{ outputPath: 'b.gif' }, 'outputPath ("b.gif") must end in .png, .jpg or .mp4'],
  [{ glow: 'dust' }, 'unknown field glow: the fields are inputPath'],
  [{ contactSheet: 'looks', outputPath: 'b.mp4' }, 'contact sheet must end in .png or .jpg'],
])('parseRenderJob rejects %j', (fields, expectedMessage) => {
  expect(() => parseRenderJob({ ...JOB, ...fields }, '.')).toThrow(expectedMessage);
});

test('parseRenderJob rejects a job that is not an object', () => {
  expect(() => parseRenderJob(null, '.')).toThrow('job (null) must be an object');
});
