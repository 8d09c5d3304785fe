process.env.TZ = 'Australia/Sydney';

function buildProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [babelTransform] = Object.values(preset.transform).filter((transform) =>
    String(transform).includes('babel-jest'),
  );
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    testMatch: ['**/*.test.{ts,tsx}'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
    transform: { '\\.mjs$': babelTransform },
    transformIgnorePatterns: [
      'node_modules/(?!.*(react-native|expo|nativewind|standard-navigation|@shopify|@gorhom|@rnmapbox))',
      'node_modules/(@react-native/babel-preset|babel-preset-expo|react-native-worklets/plugin)',
    ],
  };
}

module.exports = { projects: ['ios', 'android'].map(buildProject), testTimeout: 120_000 };
