const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** A layer imports only from the layers after it. */
const LAYERS = ['app', 'features', 'rendering', 'components', 'services', 'data', 'stores', 'lib', 'domain'];
const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

const RESTRICTED_PATHS = [
  { name: 'lucide-react-native', allowTypeImports: true, message: 'Import lucide-react-native/icons/<name>.' },
  { name: 'react-native', importNames: ['Alert', 'Modal'], message: 'Use @/components/overlays.' },
];
const RESTRICTED_PATTERNS = [
  { regex: '^@/features/[^/]+/', message: 'Import another feature through its index.ts.' },
  { regex: '^(\\.\\./)+(dev|test)/', message: 'Production code does not import dev/ or test/.' },
];
const DOMAIN_PATTERN = { regex: '^(react|expo|@shopify|@tanstack)', message: 'src/domain is plain TypeScript.' };

const layerConfigs = LAYERS.map((layer, layerIndex) => {
  const upperLayerPatterns = LAYERS.slice(0, layerIndex).map((upperLayer) => ({
    regex: `^@/${upperLayer}/`,
    message: `src/${layer} does not import src/${upperLayer}.`,
  }));
  const patterns = [...RESTRICTED_PATTERNS, ...upperLayerPatterns, ...(layer === 'domain' ? [DOMAIN_PATTERN] : [])];
  return {
    files: [`src/${layer}/**`],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { paths: RESTRICTED_PATHS, patterns }] },
  };
});

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'build/', 'server/', '**/*.generated.ts', '**/expo-env.d.ts']),
  expoConfig,
  {
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          'newlines-between': 'always',
          alphabetize: { order: 'asc' },
        },
      ],
      // tsc checks these, and they parse every imported package.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/default': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.(png|wasm)$'] }],
    },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  ...layerConfigs,
]);
