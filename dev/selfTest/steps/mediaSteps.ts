import { FULL_FRAMING } from '@/domain/geometry';
import { OUTPUT_FRAMES_PER_SECOND } from '@/export/createExportPlan';
import type { PcmAudio, VideoInfo } from '@/services/MediaService';
import type { Services } from '@/services/Services';

import { findOnsetsMs, measureFrequencyHz } from '../../../tests/support/audioAnalysis';
import { loadFixtureUri, readPicture, withFixturePhoto } from '../pictures';
import { checkPatternColors, checkPatternOrientation, PATTERN_SIZE } from '../quadrantPattern';
import { checkNear, type SelfTestStep } from '../selfTestStep';
import type { Picture } from '../signature';
import {
  CLIP_DURATION_MS,
  CUE_TIME_MS,
  SELF_TEST_DIRECTORY,
  TONE_AMPLITUDE,
  TONE_FREQUENCY_HZ,
  writeTestClip,
} from '../testClip';

const CLIP_PATH = `${SELF_TEST_DIRECTORY}/clip.mp4`;
const FRAME_DURATION_MS = Math.ceil(1000 / OUTPUT_FRAMES_PER_SECOND);
const SYNC_TOLERANCE_MS = 45;
const FREQUENCY_TOLERANCE_HZ = 5;
const MIRRORED_QUADRANT_ORDER = '1032';

async function readClipPictures(
  services: Services,
  uri: string,
  timesMs: number[],
): Promise<Picture[]> {
  const { cropRect } = FULL_FRAMING;
  const reader = await services.media.openVideoReader({
    uri,
    cropRect,
    maxDimensionPx: PATTERN_SIZE.height,
  });
  try {
    const pictures = [];
    for (const timeMs of timesMs) {
      pictures.push(await readPicture(services, await reader.readFrame(timeMs)));
    }
    return pictures;
  } finally {
    await reader.close();
  }
}

function checkDuration({ durationMs, hasAudio }: VideoInfo): string {
  if (!hasAudio) throw new Error('hasAudio (false) must be true');
  return checkNear('durationMs', durationMs, CLIP_DURATION_MS, FRAME_DURATION_MS);
}

/** Reads the frames on both sides of the cue, the last frame, and then the first again. */
async function checkSeeking(services: Services, uri: string): Promise<string> {
  const offsetMs = FRAME_DURATION_MS / 2;
  const timesMs = [CUE_TIME_MS - offsetMs, CUE_TIME_MS + offsetMs, CLIP_DURATION_MS, 0];
  const pictures = await readClipPictures(services, uri, timesMs);
  pictures.forEach((picture, index) =>
    checkPatternOrientation(
      picture,
      timesMs[index] < CUE_TIME_MS ? undefined : MIRRORED_QUADRANT_ORDER,
    ),
  );
  return `timesMs ${timesMs.join(', ')}`;
}

function checkSound(audio: PcmAudio | null): string {
  if (!audio) throw new Error('The clip has no audio track');
  const { sampleRate, channelCount } = audio;
  const samples = audio.samples.filter((_, index) => index % channelCount === 0);
  const [onsetMs = NaN] = findOnsetsMs(samples, sampleRate, TONE_AMPLITUDE / 2);
  const steadyTone = samples.subarray(0.6 * samples.length, 0.9 * samples.length);
  const frequencyHz = measureFrequencyHz(steadyTone, sampleRate);
  return [
    checkNear('onsetMs', onsetMs, CUE_TIME_MS, SYNC_TOLERANCE_MS),
    checkNear('frequencyHz', frequencyHz, TONE_FREQUENCY_HZ, FREQUENCY_TOLERANCE_HZ),
  ].join(', ');
}

function listPatternSteps(prefix: string, loadPicture: () => Promise<Picture>): SelfTestStep[] {
  return [
    {
      name: `${prefix}/orientation`,
      run: async () => checkPatternOrientation(await loadPicture()),
    },
    { name: `${prefix}/colour`, run: async () => checkPatternColors(await loadPicture()) },
  ];
}

/** The bundled clip exposes a decoder fault that the same fault in the encoder would cancel. */
export function listMediaSteps(services: Services): SelfTestStep[] {
  const { files, media } = services;
  const getClipUri = () => files.getFileUri(CLIP_PATH);
  const readFirstPicture = async (uri: string) => (await readClipPictures(services, uri, [0]))[0];
  return [
    ...listPatternSteps('photo', () =>
      withFixturePhoto(services, 'sidewaysPhoto', (frame) => readPicture(services, frame)),
    ),
    ...listPatternSteps('bundled-clip', () =>
      loadFixtureUri('sidewaysClip').then(readFirstPicture),
    ),
    {
      name: 'written-clip/encoding',
      run: () => writeTestClip(services, CLIP_PATH, PATTERN_SIZE).then(() => CLIP_PATH),
    },
    ...listPatternSteps('written-clip', () => getClipUri().then(readFirstPicture)),
    {
      name: 'written-clip/duration',
      run: async () => checkDuration(await media.probeVideo(await getClipUri())),
    },
    { name: 'written-clip/seeking', run: async () => checkSeeking(services, await getClipUri()) },
    {
      name: 'written-clip/sound',
      run: async () => checkSound(await media.decodeAudio(await getClipUri(), 0, CLIP_DURATION_MS)),
    },
  ];
}
