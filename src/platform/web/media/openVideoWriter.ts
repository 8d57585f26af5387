import {
  AudioSample,
  AudioSampleSource,
  BufferTarget,
  canEncodeAudio,
  Mp4OutputFormat,
  Output,
  Quality,
  VideoSample,
  VideoSampleSource,
} from 'mediabunny';

import type { FileService } from '@/services/FileService';
import type { PcmAudio, VideoWriter, VideoWriterOptions } from '@/services/MediaService';
import type { FrameHandle } from '@/services/RenderService';

/** About 12 Mbit/s at 1080p: glitter and smooth gradients need more than camera footage. */
const BITS_PER_PIXEL = 0.2;
const MIN_VIDEO_BITRATE = 1_500_000;
const AUDIO_QUALITY = new Quality({ bitrate: 128_000 });

/** The encoder converts to and tags the frame's colour space, which a canvas fixes to sRGB. */
function createVideoFrame({ payload, width, height }: FrameHandle): VideoFrame {
  const readPixels = payload as () => Uint8ClampedArray;
  return new VideoFrame(readPixels(), {
    format: 'RGBX',
    codedWidth: width,
    codedHeight: height,
    timestamp: 0,
    colorSpace: { primaries: 'bt709', transfer: 'bt709', matrix: 'bt709', fullRange: false },
  });
}

export function createVideoSource({
  size,
  framesPerSecond,
}: Pick<VideoWriterOptions, 'size' | 'framesPerSecond'>): VideoSampleSource {
  const scaledBitrate = Math.round(size.width * size.height * framesPerSecond * BITS_PER_PIXEL);
  const quality = new Quality({ bitrate: Math.max(MIN_VIDEO_BITRATE, scaledBitrate) });
  return new VideoSampleSource({ codec: 'avc', quality });
}

export async function createAudioSource(
  audio: Omit<PcmAudio, 'samples'>,
): Promise<AudioSampleSource> {
  // At lower rates, the padding of the last AAC packet outlasts a video frame.
  const sampleRate = audio.sampleRate === 44_100 ? audio.sampleRate : 48_000;
  const configuration = {
    sampleRate,
    numberOfChannels: audio.channelCount,
    quality: AUDIO_QUALITY,
  };
  // Chromium on Linux and Firefox have no AAC encoder.
  if (!(await canEncodeAudio('aac', configuration))) {
    (await import('@mediabunny/aac-encoder')).registerAacEncoder();
  }
  return new AudioSampleSource({ codec: 'aac', quality: AUDIO_QUALITY, transform: { sampleRate } });
}

async function encodeAudio(source: AudioSampleSource, audio: PcmAudio): Promise<void> {
  const { sampleRate, channelCount, samples } = audio;
  const samplesPerSecond = sampleRate * channelCount;
  for (let timestamp = 0; timestamp * samplesPerSecond < samples.length; timestamp++) {
    const data = samples.slice(timestamp * samplesPerSecond, (timestamp + 1) * samplesPerSecond);
    const sample = new AudioSample({
      data,
      format: 'f32',
      numberOfChannels: channelCount,
      sampleRate,
      timestamp,
    });
    await source.add(sample).finally(() => sample.close());
  }
}

export async function openVideoWriter(
  files: FileService,
  options: VideoWriterOptions,
): Promise<VideoWriter> {
  const { outputPath, framesPerSecond, audio } = options;
  const output = new Output({ format: new Mp4OutputFormat(), target: new BufferTarget() });
  const videoSource = createVideoSource(options);
  output.addVideoTrack(videoSource, { frameRate: framesPerSecond });
  const audioSource = audio && (await createAudioSource(audio));
  if (audioSource) output.addAudioTrack(audioSource);
  await output.start();

  // Audio encodes on its own thread while frames are rendered. `finish` reports its failure.
  const audioEncoding = audioSource && encodeAudio(audioSource, audio);
  audioEncoding?.catch(() => undefined);

  return {
    async writeFrame(frame, timeMs) {
      const sample = new VideoSample(createVideoFrame(frame), {
        timestamp: timeMs / 1000,
        duration: 1 / framesPerSecond,
      });
      await videoSource.add(sample).finally(() => sample.close());
    },
    async finish() {
      await audioEncoding;
      await output.finalize();
      await files.writeFile(outputPath, new Uint8Array(output.target.buffer!));
    },
    cancel: () => output.cancel(),
  };
}
