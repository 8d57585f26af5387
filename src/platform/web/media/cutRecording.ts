import { BufferTarget, Conversion, Mp4OutputFormat, Output } from 'mediabunny';

import { readTracks, withInput } from './clipInput';

/** Copies the first `durationMs` of a MediaRecorder file, which has no index, to a seekable MP4. */
export function cutRecording(blob: Blob, durationMs: number): Promise<Uint8Array<ArrayBuffer>> {
  return withInput(blob, async (input) => {
    const { originSeconds } = await readTracks(input);
    const output = new Output({ format: new Mp4OutputFormat(), target: new BufferTarget() });
    const conversion = await Conversion.init({
      input,
      output,
      trim: { start: originSeconds, end: originSeconds + durationMs / 1000 },
    });
    await conversion.execute();
    return new Uint8Array(output.target.buffer!);
  });
}
