// Writes the input files of the device self-test. Needs ffmpeg on PATH.
import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

import {
  BufferSource,
  Conversion,
  FilePathTarget,
  Input,
  MP4,
  Mp4OutputFormat,
  Output,
} from 'mediabunny';
import sharp from 'sharp';

import { PATTERN_SIZE, QUADRANT_COLORS } from '../../dev/selfTest/quadrantPattern';
import { ROOT_DIRECTORY } from '../directories';

const EXIF_ROTATE_CLOCKWISE = 6;

const getFixturePath = (name: string) => join(ROOT_DIRECTORY, 'dev/selfTest/fixtures', name);

function encodeClip(png: Buffer): Buffer {
  const options = `-v error -framerate 30 -i - -vf loop=5:1,scale=out_color_matrix=bt709
    -pix_fmt yuv420p -c:v libx264 -bf 0 -colorspace bt709 -color_primaries bt709 -color_trc bt709
    -f mp4 -movflags frag_keyframe+empty_moov -`;
  return execFileSync('ffmpeg', options.split(/\s+/), { input: png });
}

async function writeRotatedClip(clip: Buffer, outputPath: string): Promise<void> {
  const conversion = await Conversion.init({
    input: new Input({ source: new BufferSource(clip), formats: [MP4] }),
    output: new Output({ target: new FilePathTarget(outputPath), format: new Mp4OutputFormat() }),
    video: { rotate: 90 },
  });
  await conversion.execute();
}

/** Phone cameras store portrait pictures sideways, with a rotation in the metadata. */
function drawSidewaysPattern(): Promise<Buffer> {
  return sharp(Buffer.from(QUADRANT_COLORS.flat()), { raw: { width: 2, height: 2, channels: 3 } })
    .rotate(-90)
    .resize(PATTERN_SIZE.height, PATTERN_SIZE.width, { fit: 'fill', kernel: 'nearest' })
    .png()
    .toBuffer();
}

async function generateFixtures(): Promise<void> {
  await sharp(getFixturePath('portrait.svg')).toFile(getFixturePath('portrait.jpg'));

  const pattern = await drawSidewaysPattern();
  await sharp(pattern)
    .withMetadata({ orientation: EXIF_ROTATE_CLOCKWISE })
    .toFile(getFixturePath('sideways-photo.jpg'));

  await writeRotatedClip(encodeClip(pattern), getFixturePath('sideways-clip.mp4'));
}

void generateFixtures();
