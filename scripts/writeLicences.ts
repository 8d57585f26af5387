// Writes the notices that the Licences screen shows, from the installed packages.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { dependencies, devDependencies } from '../package.json';

const OUTPUT_PATH = 'assets/licences.json';

/** These are dev dependencies, but the models extracted from them ship in the app. */
const MODEL_PACKAGE_NAMES = Object.keys(devDependencies).filter((name) =>
  name.startsWith('@mediapipe/'),
);

function readLicence(packageName: string) {
  const directory = join('node_modules', packageName);
  const readText = (fileName: string) => readFileSync(join(directory, fileName), 'utf8');
  const manifest: { license: string } = JSON.parse(readText('package.json'));
  const notices = readdirSync(directory, { withFileTypes: true })
    .filter((entry) => entry.isFile() && /^(licen[cs]e|notice)/i.test(entry.name))
    // Licence files are hard-wrapped at a width that no phone has.
    .map(({ name }) =>
      readText(name)
        .replace(/(?<=\S) *\r?\n *(?=\S)/g, ' ')
        .trim(),
    );
  const sourceLine = `Source and terms: npm package ${packageName}`;
  return { packageName, licenceId: manifest.license, text: [...notices, sourceLine].join('\n\n') };
}

const packageNames = [...Object.keys(dependencies), ...MODEL_PACKAGE_NAMES].sort();
writeFileSync(OUTPUT_PATH, JSON.stringify(packageNames.map(readLicence)));
