import { describe, expect, test } from 'vitest';

import { stretchAudio } from './stretchAudio';
import { findOnsetsMs, measureFrequencyHz } from '../../tests/support/audioAnalysis';

const DURATION_SECONDS = 4;

describe.each([
  { speed: 0.5, sampleRate: 48_000, channelCount: 2 },
  { speed: 0.5, sampleRate: 16_000, channelCount: 1 },
  { speed: 2, sampleRate: 44_100, channelCount: 1 },
] as const)(
  '$speed x, $sampleRate Hz, $channelCount channels',
  ({ speed, sampleRate, channelCount }) => {
    async function stretchSignal(getValue: (timeSeconds: number) => number) {
      const samples = Float32Array.from(
        { length: DURATION_SECONDS * sampleRate * channelCount },
        (_, index) => getValue(Math.floor(index / channelCount) / sampleRate),
      );
      const output = await stretchAudio({ sampleRate, channelCount, samples }, speed);
      return output.samples.filter((_, index) => index % output.channelCount === 1);
    }

    test.each([110, 440, 1000, 3000])('a %d Hz tone keeps its pitch', async (frequencyHz) => {
      const samples = await stretchSignal((time) => Math.sin(2 * Math.PI * frequencyHz * time));
      expect(samples).toHaveLength((DURATION_SECONDS * sampleRate) / speed);
      const measuredHz = measureFrequencyHz(
        samples.subarray(sampleRate / 4, -sampleRate / 4),
        sampleRate,
      );
      expect(measuredHz / frequencyHz).toBeCloseTo(1, 2);
    });

    // Frame quantisation takes the rest of the 45 ms that sound and picture may differ by.
    test('beeps stay within 25 ms of their time', async () => {
      const samples = await stretchSignal((time) =>
        time % 0.5 >= 0.2 && time % 0.5 < 0.3 ? Math.sin(6000 * time) : 0,
      );
      const errorsMs = findOnsetsMs(samples, sampleRate, 0.3).map((onsetMs, index) =>
        Math.abs(onsetMs - (200 + 500 * index) / speed),
      );
      expect(errorsMs).toHaveLength(8);
      expect(Math.max(...errorsMs)).toBeLessThan(25);
    });
  },
);

test('stretchAudio stops when the signal is aborted', async () => {
  const audio = { sampleRate: 8000, channelCount: 1, samples: new Float32Array(8000) };
  await expect(stretchAudio(audio, 2, AbortSignal.abort())).rejects.toThrow('aborted');
});
