const { join } = require('node:path');

const root = join(module.path, '../..');
const ES_MODULES =
  'react-native|@react-native|expo|@expo|jest-expo|standard-navigation|@shopify|lucide|marked|github-slugger|svg-parser|@jsamr|@exodus|@reduxjs|immer|react-redux|axios';

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  rootDir: root,
  roots: ['<rootDir>/apps/mobile', '<rootDir>/test/screens'],
  testMatch: ['**/*.test.tsx'],
  setupFilesAfterEnv: ['<rootDir>/test/screens/setup.ts'],
  transform: {
    '\\.[mc]?[jt]sx?$': [
      'babel-jest',
      { presets: ['babel-preset-expo'], caller: { name: 'metro', bundler: 'metro', platform } },
    ],
  },
  transformIgnorePatterns: [`node_modules/(?!${ES_MODULES})`],
});

module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 180_000, maxWorkers: 2 };
