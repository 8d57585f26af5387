import { FULL_FRAMING, type Size } from '@/domain/geometry';
import { withRenderSession } from '@/export/captureSource';
import { OUTPUT_FRAMES_PER_SECOND } from '@/export/createExportPlan';
import type { PcmAudio, VideoWriter } from '@/services/MediaService';
import type { Services } from '@/services/Services';
import { TEMPORARY_DIRECTORY } from '@/storage/capturePaths';

import { createRequest, SESSION_OPTIONS, withFixturePhoto } from './pictures';

export const SELF_TEST_DIRECTORY = `${TEMPORARY_DIRECTORY}/self-test`;
export const CLIP_DURATION_MS = 1000;
/** From this time on, the picture is mirrored and a tone sounds. */
export const CUE_TIME_MS = 500;
export const TONE_FREQUENCY_HZ = 440;
export const TONE_AMPLITUDE = 0.5;

const SAMPLE_RATE = 48_000;
const FRAME_COUNT = (CLIP_DURATION_MS * OUTPUT_FRAMES_PER_SECOND) / 1000;

function createCueAudio(): PcmAudio {
  const samples = new Float32Array((CLIP_DURATION_MS * SAMPLE_RATE) / 1000);
  for (let index = (CUE_TIME_MS * SAMPLE_RATE) / 1000; index < samples.length; index++) {
    samples[index] =
      TONE_AMPLITUDE * Math.sin((2 * Math.PI * TONE_FREQUENCY_HZ * index) / SAMPLE_RATE);
  }
  return { sampleRate: SAMPLE_RATE, channelCount: 1, samples };
}

function writeFrames(services: Services, writer: VideoWriter, size: Size): Promise<void> {
  return withFixturePhoto(services, 'sidewaysPhoto', (frame) =>
    withRenderSession(services, SESSION_OPTIONS, async (session) => {
      for (let index = 0; index < FRAME_COUNT; index++) {
        const timeMs = (index * 1000) / OUTPUT_FRAMES_PER_SECOND;
        const framing = { ...FULL_FRAMING, isMirrored: timeMs >= CUE_TIME_MS };
        const request = createRequest(frame, { framing });
        await writer.writeFrame(await session.renderVideoFrame(request, size), timeMs);
      }
    }),
  );
}

/** Writes a clip of the quadrant pattern. */
export async function writeTestClip(
  services: Services,
  outputPath: string,
  size: Size,
): Promise<void> {
  const writer = await services.media.openVideoWriter({
    outputPath,
    size,
    framesPerSecond: OUTPUT_FRAMES_PER_SECOND,
    audio: createCueAudio(),
  });
  try {
    await writeFrames(services, writer, size);
    await writer.finish();
  } catch (error) {
    await writer.cancel();
    throw error;
  }
}
