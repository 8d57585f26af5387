import { join } from 'node:path';

import { reportCheck, runCommand, withTemporaryDirectory } from './commands';

const SOURCE_DIRECTORIES = ['main', 'test'].map(
  (sourceSet) =>
    `modules/media-codec/android/src/${sourceSet}/java/expo/modules/mediacodec/conversion`,
);

function runKotlinTests(outputDirectory: string): string {
  const jarPath = join(outputDirectory, 'tests.jar');
  runCommand('kotlinc', ['-Werror', '-include-runtime', '-d', jarPath, ...SOURCE_DIRECTORIES]);
  return `frame conversion on the JVM\n${runCommand('java', ['-jar', jarPath]).trimEnd()}`;
}

void reportCheck('kotlin', () => withTemporaryDirectory(runKotlinTests));
