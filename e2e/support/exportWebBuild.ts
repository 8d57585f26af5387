import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { ROOT_DIRECTORY } from '../../scripts/directories';

const PROJECT_DIRECTORIES = { production: ROOT_DIRECTORY, dev: join(ROOT_DIRECTORY, 'dev') };

export type EntryPoint = keyof typeof PROJECT_DIRECTORIES;

/** Builds an entry point as `npm run build:web` does, and returns the output directory. */
export async function exportWebBuild(entryPoint: EntryPoint): Promise<string> {
  const projectDirectory = PROJECT_DIRECTORIES[entryPoint];
  const outputDirectory = join(projectDirectory, '.cache/web-build');
  const nodeArguments = [
    `--env-file=${join(ROOT_DIRECTORY, 'config/expo.env')}`,
    join(ROOT_DIRECTORY, 'node_modules/expo/bin/cli'),
    ...['export', '--platform', 'web', '--source-maps', '--output-dir', outputDirectory],
  ];
  await promisify(execFile)(process.execPath, nodeArguments, { cwd: projectDirectory });
  return outputDirectory;
}
