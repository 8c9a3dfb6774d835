const fs = require('node:fs');
const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

// A directory of src/ imports only from its own layer and the layers below it.
const LAYERS = [
  ['navigations'],
  ['screens'],
  ['components', 'hooks'],
  ['context'],
  ['api'],
  ['services'],
  ['constants', 'styles', 'i18n', 'utils'],
];

const toSourcePath = (directory) => `./src/${directory}`;

const layerZones = LAYERS.slice(1).map((directories, index) => ({
  target: directories.map(toSourcePath),
  from: LAYERS.slice(0, index + 1)
    .flat()
    .map(toSourcePath),
  message: 'Imports in src/ run downward through LAYERS in eslint.config.js.',
}));

const screenZones = fs.readdirSync(`${__dirname}/src/screens`).map((screen) => ({
  target: `./src/screens/${screen}`,
  from: './src/screens',
  except: [`./${screen}`],
  message: 'Move code that two screens share to src/components or src/hooks.',
}));

const productionZone = {
  target: ['./src', './App.tsx', './startApp.tsx', './index.ts'],
  from: ['./dev', './test', './e2e'],
  message: 'Production code must not import development or test code.',
};

module.exports = defineConfig([
  globalIgnores([
    'server',
    'src/api/generated',
    '**/dist',
    '**/.expo',
    'coverage',
    'playwright-report',
    'test-results',
  ]),
  expoConfig,
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    // Parsing every imported package takes minutes, and tsc checks those imports already.
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, ...screenZones, productionZone] },
      ],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}', 'App.tsx', 'startApp.tsx', 'index.ts'],
    languageOptions: {
      parser: typescriptEslint.parser,
      parserOptions: { projectService: true, tsconfigRootDir: __dirname },
    },
    rules: {
      'no-console': 'error',
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
    },
  },
  {
    // Playwright's fixture callback is named `use`, which the rule mistakes for React's hook.
    files: ['e2e/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off' },
  },
]);
