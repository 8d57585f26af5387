import { VideoSample } from 'mediabunny';

const STANDARD_DEFINITION_PRIMARIES: unknown[] = ['smpte170m', 'bt470bg'];
const MIN_HIGH_DEFINITION_LENGTH_PX = 1280;

/**
 * Tags standard-definition video the way players read it: BT.601 unless a matrix is stated, and
 * no gamut conversion, which would tint pure colours. The caller closes the result.
 */
export async function normalizeColorTags(
  sample: VideoSample,
  trackTags: VideoColorSpaceInit,
): Promise<VideoSample> {
  const { format, codedWidth, codedHeight, displayWidth, displayHeight } = sample;
  const isStandardDefinition = trackTags.matrix
    ? STANDARD_DEFINITION_PRIMARIES.includes(trackTags.primaries)
    : Math.max(codedWidth, codedHeight) < MIN_HIGH_DEFINITION_LENGTH_PX;
  if (!isStandardDefinition || !format) return sample.clone();

  const planes = new Uint8Array(sample.allocationSize());
  const layout = await sample.copyTo(planes);
  return new VideoSample(planes, {
    format,
    layout,
    codedWidth,
    codedHeight,
    displayWidth,
    displayHeight,
    timestamp: sample.timestamp,
    rotation: sample.rotation,
    flip: sample.flip,
    colorSpace: {
      primaries: 'bt709',
      transfer: 'bt709',
      matrix: trackTags.matrix ?? 'smpte170m',
      fullRange: sample.colorSpace.fullRange,
    },
  });
}
