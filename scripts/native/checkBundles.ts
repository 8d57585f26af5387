import assert from 'node:assert/strict';
import { globSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { runCommand } from './commands';
import { createTemporaryDirectory } from '../directories';

const PLATFORMS = ['ios', 'android'];
const HERMES_MAGIC = 0x1f1903c103bc1fc6n;

const DEVELOPMENT_MODULE = /^\/(dev|tests|e2e|scripts|benchmarks)\/|createFake|node_modules\/msw\//;
const BROWSER_MODULE =
  /^\/src\/platform\/web\/|\.web\.[jt]sx?$|node_modules\/(@litertjs|@?mediabunny|canvaskit-wasm|react-dom|react-native-web)\//;
const REQUIRED_MODULES = [
  '/src/platform/loadPlatformServices.native.ts',
  '/modules/media-codec/index.ts',
  '/src/app/index.tsx',
];

interface Bundle {
  name: string;
  byteCount: number;
  /** Relative to the repository's root, with a leading slash. */
  modulePaths: string[];
}

function exportBundles(entryName: string, projectDirectory: string): Bundle[] {
  using outputDirectory = createTemporaryDirectory();
  const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  const outputArguments = ['--output-dir', outputDirectory.path, '--source-maps', 'external'];
  runCommand('expo', ['export', ...platformArguments, ...outputArguments, projectDirectory]);

  return PLATFORMS.map((platform) => {
    const name = `${platform} ${entryName} bundle`;
    const [path] = globSync(join(outputDirectory.path, `_expo/static/js/${platform}/*.hbc`));
    assert.ok(path, `The ${name} is missing`);
    const bytes = readFileSync(path);
    assert.equal(bytes.readBigUInt64LE(), HERMES_MAGIC, `The ${name} is not Hermes bytecode`);
    const sourceMap = JSON.parse(readFileSync(`${path}.map`, 'utf8')) as { sources: string[] };
    return { name, byteCount: bytes.length, modulePaths: sourceMap.sources };
  });
}

function assertNoModules({ name, modulePaths }: Bundle, pattern: RegExp, kind: string): void {
  const paths = modulePaths.filter((path) => pattern.test(path));
  assert.ok(paths.length === 0, [`The ${name} contains ${kind} modules:`, ...paths].join('\n  '));
}

function checkPhoneModules(bundle: Bundle): string {
  assertNoModules(bundle, BROWSER_MODULE, 'browser-only');
  for (const path of REQUIRED_MODULES) {
    assert.ok(bundle.modulePaths.includes(path), `The ${bundle.name} lacks ${path}`);
  }
  return `${bundle.name} ${(bundle.byteCount / 1e6).toFixed(1)} MB`;
}

/** Compiles the production entry point for both platforms, and checks each bundle's modules. */
export function checkBundles(): string {
  const bundles = exportBundles('production', '.');
  for (const bundle of bundles) assertNoModules(bundle, DEVELOPMENT_MODULE, 'development');
  return bundles.map(checkPhoneModules).join(', ');
}

export function checkDevBundles(): string {
  const bundles = exportBundles('dev', 'dev');
  return bundles.map(checkPhoneModules).join(', ');
}
