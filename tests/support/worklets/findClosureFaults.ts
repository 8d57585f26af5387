import { parseSync, traverse } from '@babel/core';

import { createRuntime, type Worklet } from './serialization';

const RUNTIME_GLOBALS = createRuntime('inspection').context!;

function listWorkletFaults({ name, __initData: { code }, __closure = [] }: Worklet): string[] {
  const capturedNames = /\[([^\]]*)\]\s*=\s*this\.__closure/.exec(code)?.[1].split(',') ?? [];
  let globalNames: string[] = [];
  traverse(parseSync(code, { configFile: false })!, {
    Program(path) {
      globalNames = Object.keys(path.scope.globals);
      path.stop();
    },
  });
  return [
    ...capturedNames
      .filter((_, index) => __closure[index] === undefined)
      .map((capturedName) => `${name} captures ${capturedName} before its definition`),
    ...globalNames
      .filter((globalName) => !(globalName in RUNTIME_GLOBALS))
      .map((globalName) => `${name} reads ${globalName}, which the render runtime does not define`),
  ];
}

/** Inspects everything that `root` captures, directly or not, including code that no test runs. */
export function findClosureFaults(root: unknown, visitedValues = new Set<unknown>()): string[] {
  if (visitedValues.has(root) || ArrayBuffer.isView(root)) return [];
  visitedValues.add(root);
  const inspectValues = (values: unknown[] = []) =>
    values.flatMap((value) => findClosureFaults(value, visitedValues));

  if (typeof root === 'object' && root !== null) return inspectValues(Object.values(root));
  if (typeof root !== 'function') return [];
  if (!('__workletHash' in root)) return [`${root.name} has no 'worklet' directive`];
  return [...listWorkletFaults(root as Worklet), ...inspectValues((root as Worklet).__closure)];
}
