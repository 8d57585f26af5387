import { join } from 'node:path';

import { reportCheck, runCommand } from './commands';
import { createTemporaryDirectory } from '../directories';

const SOURCE_DIRECTORIES = ['main', 'test'].map(
  (sourceSet) =>
    `modules/media-codec/android/src/${sourceSet}/java/expo/modules/mediacodec/conversion`,
);

function runKotlinTests(): string {
  using outputDirectory = createTemporaryDirectory();
  const jarPath = join(outputDirectory.path, 'tests.jar');
  runCommand('kotlinc', ['-Werror', '-include-runtime', '-d', jarPath, ...SOURCE_DIRECTORIES]);
  return `frame conversion on the JVM\n${runCommand('java', ['-jar', jarPath]).trimEnd()}`;
}

void reportCheck('kotlin', runKotlinTests);
