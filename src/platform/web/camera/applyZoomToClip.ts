import {
  BufferSource,
  BufferTarget,
  Conversion,
  Input,
  MP4,
  Mp4OutputFormat,
  Output,
  QUALITY_VERY_HIGH,
  type VideoSample,
} from 'mediabunny';

import { createCanvasContext } from './createCanvasContext';
import { computeZoomedRegion, type ZoomSample } from './zoom';

/** Re-encodes the video track with the zoom that the preview showed. Audio packets are copied. */
export async function applyZoomToClip(
  clipBytes: Uint8Array,
  zoomSamples: readonly ZoomSample[],
): Promise<Uint8Array<ArrayBuffer>> {
  let context: OffscreenCanvasRenderingContext2D | undefined;

  function drawZoomedFrame(frame: VideoSample): OffscreenCanvas {
    const size = { width: frame.displayWidth, height: frame.displayHeight };
    const { zoomFactor } =
      zoomSamples.findLast(({ timeMs }) => timeMs <= frame.timestamp * 1000) ?? zoomSamples[0];
    const { x, y, width, height } = computeZoomedRegion(size, size.width / size.height, zoomFactor);
    context ??= createCanvasContext(size);
    frame.draw(context, x, y, width, height, 0, 0, size.width, size.height);
    return context.canvas;
  }

  const input = new Input({ source: new BufferSource(clipBytes), formats: [MP4] });
  const output = new Output({ target: new BufferTarget(), format: new Mp4OutputFormat() });
  try {
    const video = { process: drawZoomedFrame, quality: QUALITY_VERY_HIGH, keyFrameInterval: 1 };
    const conversion = await Conversion.init({ input, output, video });
    const discardedTrack = conversion.discardedTracks.at(0);
    if (discardedTrack) throw new Error(`Cannot convert a track: ${discardedTrack.reason}`);
    await conversion.execute();
    return new Uint8Array(output.target.buffer!);
  } finally {
    input.dispose();
  }
}
