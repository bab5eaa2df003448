const untranspiledPackages = [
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
        presets: [
          ['@babel/preset-env', {targets: {node: 'current'}}],
          '@babel/preset-typescript',
        ],
      },
    ],
  },
  transformIgnorePatterns: ['node_modules/(?!p-limit|yocto-queue)'],
};

module.exports = {
  testTimeout: 60_000,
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
      displayName: 'app',
      preset: '@react-native/jest-preset',
      testMatch: ['<rootDir>/__tests__/**/*.test.{ts,tsx}'],
      transformIgnorePatterns: [
        `node_modules/(?!${untranspiledPackages.join('|')})`,
      ],
    },
  ],
};
