import { hash, randomUUID } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { transformSync, type TransformCaller } from '@babel/core';

import { ROOT_DIRECTORY } from '../../../scripts/directories';

const METRO_CALLER = { name: 'metro', platform: 'ios', engine: 'hermes' } as TransformCaller;
const CACHE_DIRECTORY = join(ROOT_DIRECTORY, '.cache/worklets');
const TOOLCHAIN_HASHES = ['babel.config.js', 'package-lock.json'].map((fileName) =>
  hash('sha256', readFileSync(join(ROOT_DIRECTORY, fileName))),
);

/** Returns a release build's Babel output. Test files share it on disk, because it takes seconds. */
export function transformModule(filename: string, source: string): string {
  const options = { filename, cwd: ROOT_DIRECTORY, envName: 'production', caller: METRO_CALLER };
  const cacheKey = hash('sha256', JSON.stringify([TOOLCHAIN_HASHES, options, source]));
  const cachePath = join(CACHE_DIRECTORY, cacheKey);
  if (!existsSync(cachePath)) {
    // A concurrent test file must not read a partial entry.
    const temporaryPath = join(CACHE_DIRECTORY, randomUUID());
    mkdirSync(CACHE_DIRECTORY, { recursive: true });
    writeFileSync(temporaryPath, transformSync(source, options)!.code!);
    renameSync(temporaryPath, cachePath);
  }
  return readFileSync(cachePath, 'utf8');
}
