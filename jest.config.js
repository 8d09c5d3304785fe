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
      '/node_modules/(?!@?react-native|@?expo|standard-navigation|lucide-react-native|@gorhom)',
      // Babel cannot transform its own plugins.
      '/node_modules/(.*babel|react-native-[a-z]+/plugin/)',
    ],
  };
}

module.exports = { projects: ['ios', 'android'].map(buildProject), testTimeout: 120_000 };
