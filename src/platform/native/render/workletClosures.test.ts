import { expect, test } from 'vitest';

import { createModuleLoader } from '../../../../tests/support/worklets/createModuleLoader';
import { findClosureFaults } from '../../../../tests/support/worklets/findClosureFaults';

/** Its closure reaches the engine, every pass and each entry of the look and glow registries. */
const RENDER_THREAD_MODULE = '@/platform/native/render/createRenderThread';

function findFaultsAfterEdit(editedPath: string, editSource: (source: string) => string) {
  const requireModule = createModuleLoader((source, path) =>
    path === editedPath ? editSource(source) : source,
  );
  return findClosureFaults(requireModule(RENDER_THREAD_MODULE));
}

test('everything that the render runtime can reach is a worklet or defined data', () => {
  expect(findClosureFaults(createModuleLoader()(RENDER_THREAD_MODULE))).toEqual([]);
});

test.each([
  { path: 'src/domain/math.ts', functionName: 'clampValue' },
  { path: 'src/rendering/glows/sparkles.ts', functionName: 'createSprites' },
])('findClosureFaults reports a directive that is removed from $path', ({ path, functionName }) => {
  const faults = findFaultsAfterEdit(path, (source) => source.replaceAll("'worklet';", ''));
  expect(faults).toContain(`${functionName} has no 'worklet' directive`);
});

test('findClosureFaults reports a function that is captured before its definition', () => {
  const faults = findFaultsAfterEdit(
    'src/domain/math.ts',
    (source) =>
      `${source.replace("'worklet';", "'worklet'; validateLater();")}
      function validateLater() { 'worklet'; }`,
  );
  expect(faults).toEqual(['clampValue captures validateLater before its definition']);
});

test('findClosureFaults reports a global that only the React Native runtime has', () => {
  const faults = findFaultsAfterEdit('src/domain/math.ts', (source) =>
    source.replace("'worklet';", "'worklet'; setTimeout(() => {});"),
  );
  expect(faults).toEqual(['clampValue reads setTimeout, which the render runtime does not define']);
});
