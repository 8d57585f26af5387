// Writes the notices that the Licences screen shows, from the installed packages.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { dependencies, devDependencies } from '../../package.json';

const OUTPUT_PATH = 'assets/licences.json';

/** Apache-2.0 requires a copy of its text, which several packages leave out. */
const APACHE_LICENCE_PATH = 'scripts/postinstall/Apache-2.0.txt';

const EXTRA_NOTICES: Partial<Record<string, string>> = {
  '@mediabunny/aac-encoder':
    'Browser build only. Embeds the AAC encoder of FFmpeg (ffmpeg.org) under the LGPL 2.1.',
  '@mediapipe/face_detection': 'Face detection model. Copyright Google LLC.',
  '@mediapipe/face_mesh': 'Face landmark model and mesh. Copyright Google LLC.',
  '@mediapipe/selfie_segmentation':
    'Person segmentation model. Copyright Google LLC. Modified: a custom operator is replaced with its built-in equivalent.',
};

/** Licence files are hard-wrapped at a width that no phone has. */
function readUnwrappedText(path: string): string {
  return readFileSync(path, 'utf8')
    .replace(/(?<=\S) *\r?\n *(?=\S)/g, ' ')
    .trim();
}

function readLicence(packageName: string) {
  const directory = join('node_modules', packageName);
  const licenceId: string = JSON.parse(
    readFileSync(join(directory, 'package.json'), 'utf8'),
  ).license;
  const paths = readdirSync(directory, { withFileTypes: true })
    .filter((entry) => entry.isFile() && /^(licen[cs]e|notice)/i.test(entry.name))
    .map((entry) => join(directory, entry.name));
  if (paths.length === 0 && licenceId === 'Apache-2.0') paths.push(APACHE_LICENCE_PATH);
  const paragraphs = [
    `Source: npm package ${packageName}. ${EXTRA_NOTICES[packageName] ?? ''}`,
    ...paths.map(readUnwrappedText),
  ];
  return { packageName, licenceId, text: paragraphs.join('\n\n') };
}

// The model packages are dev dependencies, but the models extracted from them ship in the app.
const modelPackageNames = Object.keys(devDependencies).filter((name) =>
  name.startsWith('@mediapipe/'),
);
const packageNames = [...Object.keys(dependencies), ...modelPackageNames].sort();
writeFileSync(OUTPUT_PATH, JSON.stringify(packageNames.map(readLicence)));
