import { execFileSync } from 'node:child_process';

import type { RgbImage } from '../../support/images';

export const ANALYSIS_SAMPLE_RATE = 48_000;

interface ProbedStream {
  codec_type: string;
  codec_name: string;
  width: number;
  height: number;
  duration: string;
}

export interface ProbeResult {
  durationMs: number;
  video: ProbedStream;
  audio: ProbedStream | undefined;
  tags: Record<string, string>;
}

function runTool(command: string, toolArguments: string[]): Buffer {
  return execFileSync(command, ['-v', 'error', ...toolArguments], { maxBuffer: 1 << 30 });
}

/** Encodes the outputs of a filter graph. `outputOptions` is split at spaces. */
export function generateClip(path: string, filterGraph: string, outputOptions = ''): string {
  const options = `-pix_fmt yuv420p -crf 10 ${outputOptions}`.trim().split(' ');
  runTool('ffmpeg', ['-filter_complex', filterGraph, ...options, path]);
  return path;
}

/** Returns the frames of a filter graph. Lossless coding keeps them the same on any core count. */
export function generateFrames(path: string, filterGraph: string): RgbImage[] {
  return decodeFrames(generateClip(path, filterGraph, '-crf 0 -preset ultrafast'));
}

export function probeClip(path: string): ProbeResult {
  const output = runTool('ffprobe', ['-show_format', '-show_streams', '-of', 'json', path]);
  const { format, streams } = JSON.parse(output.toString()) as {
    format: { duration: string; tags: Record<string, string> };
    streams: ProbedStream[];
  };
  return {
    durationMs: Number(format.duration) * 1000,
    video: streams.find((stream) => stream.codec_type === 'video')!,
    audio: streams.find((stream) => stream.codec_type === 'audio'),
    tags: format.tags,
  };
}

/** Decodes with the matrix and range that the file is tagged with. */
export function decodeFrames(path: string, maxFrameCount?: number): RgbImage[] {
  const { width, height } = probeClip(path).video;
  const filter = 'scale=flags=accurate_rnd+full_chroma_int,format=rgb24';
  const limit = maxFrameCount ? ['-frames:v', `${maxFrameCount}`] : [];
  const bytes = runTool('ffmpeg', ['-i', path, '-vf', filter, ...limit, '-f', 'rawvideo', '-']);
  const frameLength = width * height * 3;
  return Array.from({ length: bytes.length / frameLength }, (_, index) => ({
    width,
    height,
    pixels: bytes.subarray(index * frameLength, (index + 1) * frameLength),
  }));
}

export function decodeMonoAudio(path: string): Float32Array {
  const options = `-ac 1 -ar ${ANALYSIS_SAMPLE_RATE} -f f32le -`.split(' ');
  return new Float32Array(new Uint8Array(runTool('ffmpeg', ['-i', path, ...options])).buffer);
}
