import { expect } from 'vitest';

import type { Capture } from '@/domain/capture';

import type { TestApp } from '../../support/launchTestStore';

/** Asserts that every file is complete, and that the files are exactly those that `captures` name. */
export function expectConsistentStorage({ services }: TestApp, captures: Capture[]): void {
  const referencedPaths = captures
    .flatMap(({ sourceUri, thumbUri, lastExportUri }) => [sourceUri, thumbUri, lastExportUri])
    .filter((path) => path !== null);
  const existingPaths = [...services.files.contents.keys()];
  expect(existingPaths.sort()).toEqual(referencedPaths.sort());
  expect(existingPaths.filter((path) => services.files.contents.get(path)?.length === 0)).toEqual(
    [],
  );
  expect(captures.filter(({ exportState }) => exportState === 'exporting')).toEqual([]);
}
