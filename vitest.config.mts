import { fileURLToPath } from 'node:url';

import { defineConfig } from 'vitest/config';

/** These mock a module of the renderer, so each file needs its own module instances. */
const RENDERING_TESTS = [
  'src/rendering/**/*.test.ts',
  'tests/faults/{recordedTilt,releasedAppData}.test.ts',
];

export default defineConfig({
  plugins: [
    {
      // The counterpart of babel-plugin-inline-import.
      name: 'inline-sql',
      transform: (source, path) =>
        path.endsWith('.sql') ? `export default ${JSON.stringify(source)}` : undefined,
    },
  ],
  resolve: { alias: { '@': fileURLToPath(new URL('src', import.meta.url)) } },
  test: {
    // The default leaves one core idle, which is half of a small CI machine.
    maxWorkers: '100%',
    restoreMocks: true,
    unstubEnvs: true,
    unstubGlobals: true,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    projects: [
      {
        extends: true,
        test: {
          name: 'unit',
          include: ['{src,dev,config,scripts,modules,tests}/**/*.test.ts'],
          exclude: ['**/node_modules', ...RENDERING_TESTS, 'tests/media'],
          // Most files take less time than importing their modules again would.
          isolate: false,
        },
      },
      { extends: true, test: { name: 'rendering', include: RENDERING_TESTS } },
      { extends: true, test: { name: 'server', include: ['server/**/*.test.ts'], isolate: false } },
      {
        extends: true,
        test: {
          name: 'media',
          include: [`tests/media/${process.env.MEDIA_DIRECTORY ? '*' : 'generated'}/*.test.ts`],
          globalSetup: 'tests/media/support/reportSampleDirectory.ts',
          fileParallelism: false,
          testTimeout: 600_000,
          hookTimeout: 1_200_000,
        },
      },
    ],
  },
});
