const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

// Each layer may import only from the layers after it.
const LAYERS = [
  ['./app'],
  ['./src/features'],
  ['./src/components/common'],
  ['./src/components/ui', './src/sync'],
  ['./src/api', './src/services'],
  ['./src/theme', './src/lib'],
];
const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: layer,
  from: LAYERS.slice(0, index + 1).flat(),
}));
const TEST_FILES = ['**/*.test.{ts,tsx}', 'src/testing/**'];

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', 'server/.venv', 'src/api/generated', '**/expo-env.d.ts'] },
  expoConfig,
  { settings: { 'import/ignore': ['node_modules'] } },
  {
    files: ['index.tsx', 'app/**', 'src/**'],
    ignores: TEST_FILES,
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: './src/components/ui', from: ['./src/api', './src/sync'] },
            { target: ['./index.tsx', './app', './src'], from: ['./dev', './src/testing'] },
          ],
        },
      ],
      'no-restricted-imports': [
        'error',
        {
          paths: [
            { name: 'date-fns', message: 'Import each function: date-fns/format.' },
            {
              name: 'lucide-react-native',
              message: 'Import each icon: lucide-react-native/icons/inbox.',
              allowTypeImports: true,
            },
          ],
        },
      ],
    },
  },
  { files: TEST_FILES, languageOptions: { globals: globals.jest } },
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
  // Playwright's fixtures call a function named `use`, and must destructure their first parameter.
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' } },
]);
