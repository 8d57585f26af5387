import { computePictureSize, type Capture } from '@/domain/capture';
import type { ExportPolicy } from '@/domain/exportPolicy';
import type { Size } from '@/domain/geometry';
import { readRenderRequest, withReaderAndSession } from '@/export/captureSource';
import type { ExportServices } from '@/export/exportServices';

export const FILMSTRIP_FRAME_COUNT = 7;

const FRAME_BOUNDS: Size = { width: 240, height: 240 };

interface FilmstripOptions {
  signal: AbortSignal;
  onFrame: (frameIndex: number, dataUri: string) => void;
}

function createJpegDataUri(bytes: Uint8Array): string {
  const binaryString = Array.from(bytes, (byte) => String.fromCharCode(byte)).join('');
  return `data:image/jpeg;base64,${btoa(binaryString)}`;
}

/** Renders evenly spaced frames of the whole clip with its effect, in memory. */
export function renderFilmstrip(
  services: ExportServices,
  capture: Capture,
  policy: ExportPolicy,
  { signal, onFrame }: FilmstripOptions,
): Promise<void> {
  const outputSize = computePictureSize(capture, FRAME_BOUNDS);
  const plan = { capture, policy, outputSize, hasWatermark: false };
  return withReaderAndSession(services, plan, async (reader, session) => {
    for (let frameIndex = 0; frameIndex < FILMSTRIP_FRAME_COUNT; frameIndex++) {
      const sourceTimeMs = ((frameIndex + 0.5) * (capture.durationMs ?? 0)) / FILMSTRIP_FRAME_COUNT;
      const request = await readRenderRequest(reader, plan, sourceTimeMs);
      const bytes = await session.encodeImage(request, outputSize, 'jpeg');
      if (signal.aborted) return;
      onFrame(frameIndex, createJpegDataUri(bytes));
    }
  });
}
