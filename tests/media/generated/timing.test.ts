import { describe, expect, test } from 'vitest';

import { SPEEDS } from '@/domain/capture';

import { findOnsetsMs, measureFrequencyHz } from '../../support/audioAnalysis';
import {
  ANALYSIS_SAMPLE_RATE,
  decodeFrames,
  decodeMonoAudio,
  generateClip,
  probeClip,
} from '../support/ffmpeg';
import { FRAME_DURATION_MS, getFixturePath, renderFile } from '../support/renderFiles';

const FLASHES = "color=black:64x64:r=30:d=6,drawbox=c=white:t=fill:enable='lt(mod(n,30),6)'";
const BEEPS = "aevalsrc='0.8*sin(2*PI*1000*t)*lt(mod(t,1),0.2)':s=48000:d=6";

function findFlashesMs(path: string): number[] {
  const levels = decodeFrames(path).map((frame) => frame.pixels[0]);
  return findOnsetsMs(levels, 30, 128);
}

describe.each([
  ['tracks that start together', `${FLASHES};${BEEPS}`],
  ['audio that starts late', `${FLASHES};${BEEPS},atrim=start=0.7`],
  ['video that starts late', `${FLASHES},trim=start=0.7;${BEEPS}`],
])('%s', (name, filterGraph) => {
  const inputPath = generateClip(
    getFixturePath(`${name}.mp4`),
    filterGraph,
    '-fps_mode passthrough',
  );

  test.each(SPEEDS)('sound stays within 45 ms of the picture at %dx', async (speed) => {
    const fields = { intensity: 0, trimStartMs: 410, trimEndMs: 5600, speed };
    const outputPath = await renderFile(inputPath, 'mp4', fields);
    const flashesMs = findFlashesMs(outputPath);
    const beepsMs = findOnsetsMs(decodeMonoAudio(outputPath), ANALYSIS_SAMPLE_RATE, 0.2);
    expect([flashesMs.length, beepsMs.length]).toEqual([5, 5]);
    for (const [index, flashMs] of flashesMs.entries()) {
      const expectedMs = (1000 * (index + 1) - fields.trimStartMs) / speed;
      expect(Math.abs(flashMs - expectedMs)).toBeLessThan(FRAME_DURATION_MS);
      expect(Math.abs(beepsMs[index] - flashMs)).toBeLessThan(45);
    }
  });
});

test.each([
  { speed: 0.5, sampleRate: 44_100, channelCount: 1 },
  { speed: 1, sampleRate: 8000, channelCount: 1 },
  { speed: 2, sampleRate: 48_000, channelCount: 2 },
  { speed: 2, sampleRate: 96_000, channelCount: 6 },
] as const)(
  'a tone keeps its pitch within 1% at $speed x, $sampleRate Hz, $channelCount channels',
  async ({ speed, sampleRate, channelCount }) => {
    const inputPath = getFixturePath(`tone-${sampleRate}.mp4`);
    generateClip(
      inputPath,
      'color=s=64x64:d=2;sine=440:d=2',
      `-ar ${sampleRate} -ac ${channelCount}`,
    );
    const outputPath = await renderFile(inputPath, 'mp4', { intensity: 0, speed });
    const margin = ANALYSIS_SAMPLE_RATE / 4;
    const samples = decodeMonoAudio(outputPath).subarray(margin, -margin);
    expect(Math.abs(measureFrequencyHz(samples, ANALYSIS_SAMPLE_RATE) / 440 - 1)).toBeLessThan(
      0.01,
    );
    expect(Math.abs(probeClip(outputPath).durationMs - 2000 / speed)).toBeLessThan(
      FRAME_DURATION_MS,
    );
  },
);

test('2 s at 30 fps and 2 s at 15 fps give 2000 ms at 2x, with the change in the middle', async () => {
  const filterGraph = 'color=black:64x64:r=30:d=2[a];color=white:64x64:r=15:d=2[b];[a][b]concat';
  const inputPath = generateClip(getFixturePath('variable-rate.mp4'), filterGraph, '-fps_mode vfr');
  const outputPath = await renderFile(inputPath, 'mp4', { intensity: 0, speed: 2 });
  expect(Math.abs(probeClip(outputPath).durationMs - 2000)).toBeLessThan(FRAME_DURATION_MS);
  expect(findFlashesMs(outputPath)).toEqual([1000]);
});
