const tests = ['**/__tests__/**'];

/** Imports run one way: these files may not reach into those folders. */
const layer = (files, closedFolders, closedPackages = []) => ({
  files,
  excludedFiles: tests,
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: [
          {
            group: [
              ...closedFolders.flatMap(name => [`./${name}`, `../**/${name}`]),
              ...closedPackages,
            ],
            message: 'Imports run one way. See docs/architecture.md.',
          },
        ],
      },
    ],
  },
});

const outsideApp = ['dev', 'bench', 'server'];
const outsideServer = ['dev', 'bench', 'src'];
const aboveHooks = [...outsideApp, 'navigation', 'screens', 'components'];

module.exports = {
  root: true,
  extends: '@react-native',
  env: {es2022: true},
  ignorePatterns: ['android', 'ios', 'build', 'vendor', '!.*.js'],
  rules: {
    curly: 'error',
    'no-void': ['error', {allowAsStatement: true}],
    'react/react-in-jsx-scope': 'off',
    'react/no-unstable-nested-components': ['error', {allowAsProps: true}],
  },
  overrides: [
    {files: ['*.mjs'], parserOptions: {ecmaVersion: 'latest'}},
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: {
        'no-undef': 'off',
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-non-null-assertion': 'error',
        '@typescript-eslint/no-unused-vars': [
          'error',
          {argsIgnorePattern: '^_', ignoreRestSiblings: true},
        ],
      },
    },
    {
      // Node has these and Hermes does not, so no test would notice them.
      files: ['App.tsx', 'src/**', 'domain/**'],
      excludedFiles: tests,
      rules: {
        'no-restricted-globals': [
          'error',
          'TextDecoder',
          'crypto',
          'structuredClone',
          'document',
          'window',
        ],
        'no-restricted-properties': [
          'error',
          {property: 'toSorted'},
          {object: 'Object', property: 'groupBy'},
          {object: 'Map', property: 'groupBy'},
        ],
      },
    },
    {
      files: ['App.tsx', 'src/**'],
      excludedFiles: [...tests, 'src/theme/**'],
      rules: {
        'no-restricted-syntax': [
          'error',
          {
            selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
            message: 'Colours come from the theme.',
          },
        ],
      },
    },
    layer(['index.js', 'App.tsx', 'src/**'], outsideApp),
    layer(['src/screens/**'], [...outsideApp, 'navigation']),
    layer(['src/components/**'], [...outsideApp, 'navigation', 'screens']),
    layer(['src/hooks/**'], aboveHooks),
    layer(['src/context/**'], [...aboveHooks, 'hooks']),
    layer(
      ['src/services/**', 'src/utils/**'],
      [...aboveHooks, 'hooks', 'context'],
    ),
    layer(
      ['domain/**'],
      [...outsideApp, 'src'],
      ['react', 'react-native', 'node:*'],
    ),
    layer(['server/src/**'], outsideServer),
    layer(['server/src/routes/**'], [...outsideServer, 'db', 'pdf', 'mail']),
    layer(
      ['server/src/services/**'],
      [...outsideServer, 'routes'],
      ['express'],
    ),
    layer(
      ['server/src/{db,pdf,mail}/**'],
      [...outsideServer, 'routes', 'services'],
      ['express'],
    ),
  ],
};
