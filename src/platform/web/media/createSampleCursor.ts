import type { VideoSample, VideoSampleSink } from 'mediabunny';

export interface SampleCursor {
  /** The cursor owns the result, which is valid until the next call. */
  readSample(timeSeconds: number): Promise<VideoSample>;
  close(): Promise<void>;
}

/** Finds the sample on display at a time. It holds the next one too, as durations can be absent. */
export function createSampleCursor(sink: VideoSampleSink): SampleCursor {
  let samples: AsyncGenerator<VideoSample, void> | undefined;
  let currentSample: VideoSample | undefined;
  let nextSample: VideoSample | undefined;
  let positionSeconds = Infinity;

  const readNextSample = async () => (await samples?.next())?.value ?? undefined;

  async function closeSamples() {
    currentSample?.close();
    nextSample?.close();
    await samples?.return();
  }

  async function readSample(timeSeconds: number): Promise<VideoSample> {
    if (timeSeconds < positionSeconds) {
      await closeSamples();
      samples = sink.samples(timeSeconds);
      currentSample = await readNextSample();
      nextSample = await readNextSample();
    }
    positionSeconds = timeSeconds;
    while (nextSample && nextSample.timestamp <= timeSeconds) {
      currentSample?.close();
      currentSample = nextSample;
      nextSample = await readNextSample();
    }
    if (!currentSample) throw new Error(`no frame could be decoded at ${timeSeconds.toFixed(2)} s`);
    return currentSample;
  }

  return { readSample, close: closeSamples };
}
