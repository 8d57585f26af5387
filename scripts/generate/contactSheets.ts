import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';

import sharp from 'sharp';

import { createTemporaryDirectory } from '../directories';
import { createJobRunner } from '../render/createJobRunner';

const SCENE_PATH = 'assets/showcase-scene.jpg';
const OUTPUT_DIRECTORY = 'docs/images';
const SHEET_WIDTH_PX = 1400;
const SHEETS = [{ contactSheet: 'looks' }, { contactSheet: 'glows', intensity: 0 }];

async function generateContactSheets(): Promise<void> {
  using directory = createTemporaryDirectory();
  await using jobRunner = createJobRunner(process.cwd());
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  for (const sheet of SHEETS) {
    const fullSizePath = await jobRunner.runJob({
      ...sheet,
      inputPath: SCENE_PATH,
      outputPath: join(directory.path, `${sheet.contactSheet}.png`),
    });
    const outputPath = join(OUTPUT_DIRECTORY, `${sheet.contactSheet}.jpg`);
    await sharp(fullSizePath)
      .resize(SHEET_WIDTH_PX)
      .jpeg({ quality: 76, mozjpeg: true })
      .toFile(outputPath);
    console.log(outputPath);
  }
}

void generateContactSheets();
