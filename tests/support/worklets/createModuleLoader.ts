import { existsSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, relative, resolve } from 'node:path';
import { compileFunction } from 'node:vm';

import { transformModule } from './transformModule';
import { ROOT_DIRECTORY } from '../../../scripts/directories';

const requirePackage = createRequire(import.meta.url);

/**
 * Returns a `require` that loads `@/` modules through the app's Babel configuration, as a release
 * build does. `editSource` receives each file with its path in the project.
 */
export function createModuleLoader(
  editSource = (source: string, _path: string) => source,
): <Exports>(specifier: string) => Exports {
  const exportsByPath = new Map<string, object>();

  function loadModule(specifier: string, directory: string): unknown {
    if (!/^(@\/|\.)/.test(specifier)) return requirePackage(specifier);
    const basePath = resolve(directory, specifier.replace(/^@/, `${ROOT_DIRECTORY}/src`));
    const filename = [`${basePath}.ts`, `${basePath}/index.ts`].find((path) => existsSync(path));
    if (!filename) return requirePackage(basePath);

    if (!exportsByPath.has(filename)) {
      const exports = {};
      exportsByPath.set(filename, exports);
      const source = editSource(readFileSync(filename, 'utf8'), relative(ROOT_DIRECTORY, filename));
      compileFunction(transformModule(filename, source), ['exports', 'require'], { filename })(
        exports,
        (dependency: string) => loadModule(dependency, dirname(filename)),
      );
    }
    return exportsByPath.get(filename);
  }

  return <Exports>(specifier: string) => loadModule(specifier, ROOT_DIRECTORY) as Exports;
}
