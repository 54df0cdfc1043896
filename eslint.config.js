const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const NODE_GLOBALS = { __dirname: 'readonly' };
const TEST_FILES = [
  '**/*.test.{ts,tsx}',
  'src/testing/**',
  'e2e/**',
  'bench/screens/**',
  'integration/**',
  'playwright.config.ts',
];

// A layer may import only the layers after it.
const LAYERS = [
  'screens',
  'components',
  'hooks',
  'context',
  'store',
  'services',
  'database',
  'domain',
];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((higherLayer) => `./src/${higherLayer}`),
}));

module.exports = defineConfig([
  globalIgnores(['dist', 'server', '**/.expo', 'src/services/api/schema.d.ts']),
  expoConfig,
  { files: ['**/*.js'], languageOptions: { globals: NODE_GLOBALS } },
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: {
      curly: ['error', 'multi-line'],
      'import/no-named-as-default': 'off',
      'import/order': [
        'error',
        {
          alphabetize: { order: 'asc' },
          'newlines-between': 'always',
          groups: [
            ['builtin', 'external'],
            ['parent', 'sibling', 'index'],
          ],
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parser: typescriptEslint.parser, parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: ['./src', './index.ts'], from: ['./dev', './src/testing'] },
          ],
        },
      ],
    },
  },
  {
    files: ['src/domain/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: ['react*', '@react*', 'expo', 'expo-*', '@expo/*', 'axios', 'zustand*'] },
      ],
    },
  },
]);
