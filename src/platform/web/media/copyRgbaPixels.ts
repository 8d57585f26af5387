import type { Rect } from '@/rendering/graphics/pictureSpace';

/** The blue level of Y = 16 and Cb = 240 in limited-range BT.709. */
const EXPECTED_BLUE_LEVEL = 237;

let correctionTable: Promise<Uint8ClampedArray> | undefined;

/**
 * Measures the browser's converter, and returns the Cb levels that compensate for it. Chromium's
 * limits the weight of Cb to 2, where BT.709 needs 2.11, and is up to 12 levels off.
 */
async function createCorrectionTable(): Promise<Uint8ClampedArray> {
  const frame = new VideoFrame(Uint8Array.of(16, 16, 16, 16, 240, 128), {
    format: 'I420',
    codedWidth: 2,
    codedHeight: 2,
    timestamp: 0,
    colorSpace: { primaries: 'bt709', transfer: 'iec61966-2-1', matrix: 'bt709', fullRange: false },
  });
  const pixels = new Uint8Array(frame.allocationSize({ format: 'RGBA' }));
  await frame.copyTo(pixels, { format: 'RGBA' }).finally(() => frame.close());
  const gain = EXPECTED_BLUE_LEVEL / pixels[2];
  return new Uint8ClampedArray(256).map((_, level) => 128 + (level - 128) * gain);
}

/** Returns a copy of `rect` of an I420 or NV12 frame. The caller closes it. */
async function correctBlueDifference(frame: VideoFrame, rect: Rect): Promise<VideoFrame> {
  const correctedLevels = await (correctionTable ??= createCorrectionTable());
  const planes = new Uint8Array(frame.allocationSize({ rect }));
  const [, blueLayout, redLayout] = await frame.copyTo(planes, { rect });
  const [endIndex, step] = frame.format === 'NV12' ? [planes.length, 2] : [redLayout.offset, 1];
  for (let index = blueLayout.offset; index < endIndex; index += step) {
    planes[index] = correctedLevels[planes[index]];
  }
  // TypeScript's DOM library lacks `transfer`.
  const options: VideoFrameBufferInit & StructuredSerializeOptions = {
    format: frame.format!,
    codedWidth: rect.width,
    codedHeight: rect.height,
    timestamp: 0,
    colorSpace: frame.colorSpace.toJSON(),
    transfer: [planes.buffer],
  };
  return new VideoFrame(planes, options);
}

/** Writes `rect` of `frame` to `pixels` as sRGB. */
export async function copyRgbaPixels(
  frame: VideoFrame,
  rect: Rect,
  pixels: Uint8ClampedArray,
): Promise<void> {
  const { format, colorSpace } = frame;
  const isLimitedBt709 = colorSpace.matrix === 'bt709' && !colorSpace.fullRange;
  if (!isLimitedBt709 || (format !== 'I420' && format !== 'NV12')) {
    await frame.copyTo(pixels, { format: 'RGBA', rect });
    return;
  }
  const correctedFrame = await correctBlueDifference(frame, rect);
  await correctedFrame.copyTo(pixels, { format: 'RGBA' }).finally(() => correctedFrame.close());
}
