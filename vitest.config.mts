import { fileURLToPath } from 'node:url';

import { defineConfig } from 'vitest/config';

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
    testTimeout: 60_000,
    hookTimeout: 60_000,
    projects: [
      {
        extends: true,
        test: {
          name: 'unit',
          include: ['{src,dev,config,scripts,modules,tests}/**/*.test.ts'],
          exclude: ['**/node_modules', 'tests/media'],
        },
      },
      { extends: true, test: { name: 'server', include: ['server/**/*.test.ts'] } },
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
