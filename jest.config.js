// Not UTC, so that a day which passes through UTC fails a test.
process.env.TZ = 'Europe/Berlin';

/** Jest runs CommonJS, so packages that ship anything else go through Babel. */
const allPackagesBut = names => [`node_modules/(?!${names.join('|')})`];

const serverPackages = [
  'p-limit',
  'yocto-queue',
  'pdfkit/node_modules',
  '@noble',
  'fontkit',
  'brotli',
  'dfa',
  'linebreak',
  'unicode-(properties|trie)',
];

const appPackages = [
  '@?react-native',
  '@react-navigation',
  '@rneui',
  '@wuba',
  'echarts',
  'zrender',
  'uuid',
  'standard-navigation',
];

const forNode = {
  testEnvironment: 'node',
  transform: {
    '\\.[jt]s$': [
      'babel-jest',
      {
        configFile: false,
        plugins: ['transform-import-meta'],
        presets: [
          ['@babel/preset-env', {targets: {node: 'current'}}],
          '@babel/preset-typescript',
        ],
      },
    ],
  },
  transformIgnorePatterns: allPackagesBut(serverPackages),
};

module.exports = {
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1GB',
  projects: [
    {
      ...forNode,
      displayName: 'domain',
      testMatch: ['<rootDir>/domain/__tests__/**/*.test.ts'],
    },
    {
      ...forNode,
      displayName: 'server',
      testMatch: ['<rootDir>/server/__tests__/**/*.test.ts'],
    },
    {
      ...forNode,
      displayName: 'dev',
      testMatch: ['<rootDir>/dev/__tests__/**/*.test.ts'],
    },
    {
      displayName: 'app',
      preset: '@react-native/jest-preset',
      globalSetup: '<rootDir>/__tests__/setup/startSharedServer.js',
      globalTeardown: '<rootDir>/__tests__/setup/stopSharedServer.js',
      setupFiles: ['<rootDir>/__tests__/setup/nativeModules.js'],
      testMatch: ['<rootDir>/__tests__/**/*.test.{ts,tsx}'],
      transformIgnorePatterns: allPackagesBut(appPackages),
    },
  ],
};
