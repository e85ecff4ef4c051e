const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

// A layer may import the layers after it, never those before it.
const APP_LAYERS = [
  ['App.tsx', 'initializeApp.ts'],
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['store'],
  ['api'],
  ['services'],
  ['theme'],
  ['utils'],
];
const TEST_FILES = ['**/*.test.{ts,tsx}', 'frontend/src/test-utils/**'];
const COLOR_PATTERN = '/^(#[0-9a-f]{3,8}$|(rgb|hsl)a?\\()/i';

const NON_PRODUCTION_IMPORTS = [
  { regex: '(^|/)dev(/|$)', message: 'Only dev/ and tests may import dev/.' },
  { regex: '/test-utils(/|$)', message: 'Only tests may import test-utils/.' },
];
const DEVICE_IMPORTS = { regex: '/device(/|$)', message: 'Only entry points may import services/device/.' };

function createLayerConfig(layer, layerIndex) {
  const upperLayerImports = APP_LAYERS.slice(0, layerIndex)
    .flat()
    .map((name) => ({
      regex: `^(\\.\\./)+${name.replace(/\.tsx?$/, '')}(/|$)`,
      allowTypeImports: true,
      message: `${layer[0]} is below ${name} in APP_LAYERS.`,
    }));
  return {
    files: layer.map((name) => (name.includes('.') ? `frontend/src/${name}` : `frontend/src/${name}/**`)),
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { patterns: [...upperLayerImports, ...NON_PRODUCTION_IMPORTS, DEVICE_IMPORTS] },
      ],
    },
  };
}

module.exports = defineConfig([
  globalIgnores(['backend/', '**/dist/', '**/.expo/', '**/generated/', '**/test-results/']),
  expoConfig,
  {
    // The compiler resolves imports; these rules would repeat its work by parsing node_modules.
    rules: {
      'import/default': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...typescriptEslint.configs.recommended.at(-1).rules,
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.(gif|jpg|png|ttf|wav|webp)$'] }],
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  ...APP_LAYERS.map(createLayerConfig),
  {
    files: ['frontend/index.ts'],
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns: NON_PRODUCTION_IMPORTS }] },
  },
  {
    files: ['frontend/src/**/*.{ts,tsx}'],
    ignores: ['frontend/src/theme/**', ...TEST_FILES],
    rules: {
      'no-restricted-globals': ['error', { name: '__DEV__', message: 'Entry points select stand-ins.' }],
      'no-restricted-syntax': [
        'error',
        { selector: `Literal[value=${COLOR_PATTERN}]`, message: 'Colors are defined in theme/.' },
      ],
    },
  },
  {
    // Playwright names the callback of a fixture `use`, which is not a React hook.
    files: ['e2e/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off' },
  },
]);
