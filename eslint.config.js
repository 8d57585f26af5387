const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TEST_FILES = ['**/*.test.ts', 'e2e/**', 'tests/**'];
const CORE_LAYERS = ['export', 'rendering', 'vision', 'storage', 'analytics', 'ui'];
const BASE_LAYERS = ['services', 'domain'];

/** For each directory of src, the other directories that it may import. */
const ALLOWED_IMPORTS = {
  app: ['features'],
  features: ['store', ...CORE_LAYERS, ...BASE_LAYERS],
  store: ['features', ...CORE_LAYERS, ...BASE_LAYERS],
  export: ['storage', ...BASE_LAYERS],
  rendering: ['vision', ...BASE_LAYERS],
  vision: BASE_LAYERS,
  storage: BASE_LAYERS,
  analytics: ['storage', ...BASE_LAYERS],
  ui: BASE_LAYERS,
  platform: ['rendering', 'vision', ...BASE_LAYERS],
  services: ['domain'],
  domain: [],
};

const layerZones = Object.entries(ALLOWED_IMPORTS).map(([layer, allowedLayers]) => ({
  target: `./src/${layer}`,
  from: './src',
  except: [layer, ...allowedLayers].map((name) => `./${name}`),
  message: `src/${layer} may import only: ${allowedLayers.join(', ') || 'itself'}.`,
}));

/** Expo's configuration does not treat .mts files as TypeScript. */
const includeMtsFiles = (config) =>
  config.files?.includes('**/*.ts') ? { ...config, files: [...config.files, '**/*.mts'] } : config;

/** These slow rules inspect JSX and components, which only .tsx files contain. */
const COMPONENT_RULE_NAMES = expoConfig
  .flatMap(({ rules = {} }) => Object.keys(rules))
  .filter((name) => name.startsWith('react/'));

module.exports = defineConfig([
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    '**/.cache/',
    '{,dev/}{public,ios,android}/',
    'test-results/',
  ]),
  expoConfig.map(includeMtsFiles),
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: {
      eqeqeq: 'error',
      // Playwright requires a destructuring pattern as a fixture's first parameter.
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
      'prefer-const': 'error',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          // In the `dev` workspace, `@/` resolves outside the package and counts as external.
          pathGroupsExcludedImportTypes: ['builtin'],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
      // tsc reports the same faults, and these rules parse every imported package.
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    ignores: ['**/*.tsx'],
    rules: Object.fromEntries(COMPONENT_RULE_NAMES.map((name) => [name, 'off'])),
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': ['error', { checksVoidReturn: false }],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            {
              target: ['./index.ts', './src', './modules', './server'],
              from: ['./dev', './e2e', './tests', './scripts', './benchmarks'],
              message: 'Production code never imports development code.',
            },
            { target: './server', from: './src', except: ['./domain/eventSchema.ts'] },
          ],
        },
      ],
    },
  },
]);
