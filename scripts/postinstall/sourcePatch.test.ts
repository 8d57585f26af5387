import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { describe, expect, onTestFinished, test } from 'vitest';

import { applySourcePatch } from './sourcePatch';
import { createTemporaryDirectory } from '../directories';

const PATCH = { upstreamIssue: 'a/b#1', filePatterns: ['*.kt'], search: 'old', replacement: 'new' };

function createPackage(source: string): string {
  const directory = createTemporaryDirectory();
  onTestFinished(() => directory[Symbol.dispose]());
  writeFileSync(join(directory.path, 'A.kt'), source);
  return directory.path;
}

describe('applySourcePatch', () => {
  test('replaces every occurrence, and changes nothing the second time', () => {
    const directory = createPackage('old() + old()');
    applySourcePatch(directory, PATCH);
    applySourcePatch(directory, PATCH);
    expect(readFileSync(join(directory, 'A.kt'), 'utf8')).toBe('new() + new()');
  });

  test('names the pattern and the upstream issue when the source no longer matches', () => {
    expect(() => applySourcePatch(createPackage('other()'), PATCH)).toThrow(/\*\.kt.*a\/b#1/);
  });
});
