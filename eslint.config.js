const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** Each layer may import only from the layers after it. */
const LAYERS = [
  ['app'],
  ['components'],
  ['hooks'],
  ['services'],
  ['stores'],
  ['adapters'],
  ['utils', 'constants', 'types'],
];

const toPaths = (directories) => directories.map((directory) => `./src/${directory}`);
const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: toPaths(layer),
  from: toPaths(LAYERS.slice(0, index + 1).flat()),
}));

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'server', 'ios', 'android', '**/*.generated.ts']),
  expoConfig,
  {
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: ['./src', './index.tsx'], from: ['./dev', './test', './e2e'] },
            { target: toPaths(LAYERS.slice(0, 5).flat()), from: './src/adapters/native' },
          ],
        },
      ],
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: "ImportDeclaration[importKind='value'][source.value='lucide-react-native']",
          message: 'Import lucide-react-native/icons/<name>: the index adds 2.7 MB to the bundle.',
        },
      ],
      // React Native text is not HTML.
      'react/no-unescaped-entities': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['**/__tests__/**', 'test/**', 'e2e/**'],
    languageOptions: { parserOptions: { project: './tsconfig.json' } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
    },
  },
  { files: ['**/__tests__/**'], rules: { 'import/no-restricted-paths': 'off' } },
  {
    files: ['**/*.config.{js,ts}'],
    languageOptions: { globals: { __dirname: 'readonly' } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
]);
