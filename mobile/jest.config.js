const BABEL_PATTERN = '\\.[jt]sx?$';

// Leaves Node's own fetch in place of Expo's, which needs a phone.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

const projectFor = platform => {
  const { watchPlugins: _unused, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const [transformer, options] = preset.transform[BABEL_PATTERN];
  const babel = {
    ...options,
    configFile: require.resolve('./babel.config.js'),
    plugins: [require.resolve('./tests/support/commonJsPlugin.js')],
  };
  return {
    ...preset,
    displayName: platform,
    testMatch: [`<rootDir>/tests/**/*.test?(.${platform}).ts?(x)`],
    transform: { ...preset.transform, [BABEL_PATTERN]: [transformer, babel] },
    transformIgnorePatterns: preset.transformIgnorePatterns.map(pattern =>
      pattern.replace('(?!(', '(?!(@shopify/flash-list|@maplibre|nativewind|')
    ),
    resolver: '<rootDir>/tests/support/releaseResolver.js',
    moduleNameMapper: { ...preset.moduleNameMapper, '^@/(.*)$': '<rootDir>/src/$1' },
    setupFiles: [
      ...preset.setupFiles,
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/tests/support/installFakes.js',
    ],
    setupFilesAfterEnv: ['<rootDir>/tests/support/setup.ts'],
  };
};

module.exports = { projects: ['ios', 'android'].map(projectFor), testTimeout: 120_000 };
