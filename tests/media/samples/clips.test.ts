import { expect, test } from 'vitest';

import { SPEEDS } from '@/domain/capture';
import { getErrorMessage } from '@/domain/errors';

import { computeMeanDifference } from '../../support/images';
import { decodeFrames, decodeMonoAudio, probeClip } from '../support/ffmpeg';
import { FRAME_DURATION_MS, getSamplePath, renderFile } from '../support/renderFiles';

const SPEECH_PATH = getSamplePath('clips/person-talking-speech-240p.mp4');

function measureLevelDb(path: string): number {
  const samples = decodeMonoAudio(path);
  return 10 * Math.log10(samples.reduce((sum, value) => sum + value * value, 0) / samples.length);
}

test.each(SPEEDS)('a clip with speech exports at %dx with sound and effect', async (speed) => {
  const outputPath = await renderFile(SPEECH_PATH, 'mp4', { speed, trimEndMs: 4000 * speed });
  const { durationMs, video, audio } = probeClip(outputPath);
  expect(Math.abs(durationMs - 4000)).toBeLessThan(FRAME_DURATION_MS);
  expect(video).toMatchObject({
    codec_name: 'h264',
    width: 320,
    height: 240,
    r_frame_rate: '30/1',
  });
  expect(audio).toMatchObject({ codec_name: 'aac' });
  expect(Math.abs(measureLevelDb(outputPath) - measureLevelDb(SPEECH_PATH))).toBeLessThan(6);
  const [[outputFrame], [sourceFrame]] = [outputPath, SPEECH_PATH].map((path) =>
    decodeFrames(path, 1),
  );
  expect(computeMeanDifference(outputFrame, sourceFrame)).toBeGreaterThan(6);
});

test.each([
  'person-long-hair-head-turns.mp4',
  'person-signing-no-audio.mp4',
  'person-talking-speech-240p.mp4',
  'phone-dog-1080p-vfr.mp4',
])('%s keeps its size, duration and tracks', async (fileName) => {
  const inputPath = getSamplePath(`clips/${fileName}`);
  const input = probeClip(inputPath);
  const output = probeClip(await renderFile(inputPath, 'mp4', { intensity: 0, speed: 2 }));
  expect(output.video).toMatchObject({ width: input.video.width, height: input.video.height });
  expect(Math.abs(output.durationMs - input.durationMs / 2)).toBeLessThan(FRAME_DURATION_MS);
  expect(output.audio?.codec_name).toBe(input.audio?.codec_name);
});

// Chromium decodes HEVC only where the hardware does.
test.each(['phone-hevc-hlg-color-chart.mp4', 'phone-hevc-dolby-vision-rotate-90.mov'])(
  '%s is converted to BT.709, or refused by name',
  async (fileName) => {
    const outcome = await renderFile(getSamplePath(`clips/${fileName}`), 'mp4').then(
      (outputPath) => probeClip(outputPath).video,
      getErrorMessage,
    );
    expect(outcome).toBeOneOf([
      expect.objectContaining({ color_transfer: 'bt709' }),
      expect.stringContaining('no decoder for HDR HEVC video'),
    ]);
  },
);
