import type { Rect } from '@/rendering/graphics/pictureSpace';

const createTable = (convertLevel: (level: number) => number) =>
  new Uint8ClampedArray(256).map((_, level) => convertLevel(level));

const FULL_RANGE_LUMA = createTable((level) => ((level - 16) * 255) / 219);
const FULL_RANGE_CHROMA = createTable((level) => 128 + ((level - 128) * 255) / 224);

function applyTable(levels: Uint8ClampedArray, table: Uint8ClampedArray): void {
  for (let index = 0; index < levels.length; index++) levels[index] = table[levels[index]];
}

/**
 * Writes `rect` of `frame` to `pixels` as sRGB. Chromium's converter, libyuv, limits the blue
 * coefficient to 2. Limited-range BT.709 needs 2.11 and would be up to 12 levels off, so it is
 * first expanded to full range, which needs 1.86.
 */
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
  const planes = new Uint8ClampedArray(frame.allocationSize({ rect }));
  const [, chromaLayout] = await frame.copyTo(planes, { rect });
  applyTable(planes.subarray(0, chromaLayout.offset), FULL_RANGE_LUMA);
  applyTable(planes.subarray(chromaLayout.offset), FULL_RANGE_CHROMA);
  // A copy would evict the encoder's frames from Chromium's pool, which holds one format.
  const options: VideoFrameBufferInit & StructuredSerializeOptions = {
    format,
    codedWidth: rect.width,
    codedHeight: rect.height,
    timestamp: 0,
    colorSpace: { ...colorSpace.toJSON(), fullRange: true },
    transfer: [planes.buffer],
  };
  const fullRangeFrame = new VideoFrame(planes, options);
  await fullRangeFrame.copyTo(pixels, { format: 'RGBA' }).finally(() => fullRangeFrame.close());
}
