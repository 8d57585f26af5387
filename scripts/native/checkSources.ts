import assert from 'node:assert/strict';
import { globSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import {
  findSyntaxErrorLines,
  readNativeInterface,
  readTypeScriptInterface,
} from './moduleInterface';
import { ROOT_DIRECTORY } from '../directories';

const MODULE_DIRECTORY = join(ROOT_DIRECTORY, 'modules/media-codec');
const SOURCE_PATTERNS = [
  ['swift', 'ios/**/*.swift'],
  ['kotlin', 'android/src/**/*.kt'],
] as const;

const readSource = (path: string) => readFileSync(join(MODULE_DIRECTORY, path), 'utf8');

/** Parses every Swift and Kotlin file, and compares their exports with the TypeScript interface. */
export function checkSources(): string {
  const expectedInterface = readTypeScriptInterface(readSource('MediaCodecModule.ts'));
  for (const [language, pattern] of SOURCE_PATTERNS) {
    const paths = globSync(pattern, { cwd: MODULE_DIRECTORY });
    const errorLocations = paths.flatMap((path) =>
      findSyntaxErrorLines(language, readSource(path)).map((line) => `${path}:${line}`),
    );
    assert.ok(errorLocations.length === 0, `Syntax errors at ${errorLocations.join(', ')}`);
    // The key names the language in the printed difference.
    assert.deepEqual(
      { [language]: readNativeInterface(language, paths.map(readSource)) },
      { [language]: expectedInterface },
    );
  }
  const { functions, records } = expectedInterface;
  return `${functions.length} functions and ${records.length} records agree in three languages`;
}
