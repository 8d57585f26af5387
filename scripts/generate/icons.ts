import { join } from 'node:path';

import sharp from 'sharp';

import { type ArtworkOptions, createArtworkSvg } from './iconArtwork';
import { ROOT_DIRECTORY } from '../directories';

const OUTPUT_DIRECTORY = join(ROOT_DIRECTORY, 'assets/icons');

const ICONS: Record<string, ArtworkOptions & { sizePx: number }> = {
  'icon.png': { style: 'icon', symbolScale: 0.66, sizePx: 1024 },
  // A launcher shows the middle two thirds of an adaptive icon.
  'adaptive-icon.png': { style: 'icon', symbolScale: 0.44, sizePx: 432 },
  'monochrome-icon.png': { style: 'monochrome', symbolScale: 0.44, sizePx: 432 },
  'splash.png': { style: 'symbol', symbolScale: 0.98, sizePx: 512 },
  'favicon.png': { style: 'tile', symbolScale: 0.78, sizePx: 96 },
};

async function generateIcons(): Promise<void> {
  for (const [fileName, { sizePx, ...options }] of Object.entries(ICONS)) {
    const image = sharp(Buffer.from(createArtworkSvg(options, sizePx)));
    // The App Store rejects an icon with an alpha channel.
    if (options.style === 'icon') image.removeAlpha();
    await image
      .png({ compressionLevel: 9, adaptiveFiltering: true })
      .toFile(join(OUTPUT_DIRECTORY, fileName));
  }
}

void generateIcons();
