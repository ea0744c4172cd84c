import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', 'test/**', '*.config.{ts,mts}'];

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', 'data/', 'test-results/']),
  expo,
  {
    rules: {
      // TypeScript and dependency-cruiser check imports, and do it faster.
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: TESTS, extends: [typescript.configs.recommended] },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: {
      parserOptions: {
        project: ['server/tsconfig.json', 'tsconfig.json'],
        tsconfigRootDir: import.meta.dirname,
      },
    },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': 'error',
      // Fastify plugins and Device methods are async by contract.
      '@typescript-eslint/require-await': 'off',
    },
  },
  {
    files: ['App.tsx', 'src/**', 'core/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: ['lucide-react-native', 'date-fns', '@expo-google-fonts/inter'].map((name) => ({
            name,
            allowTypeImports: true,
            message:
              'Import the one module that you need: the root brings the whole package into the bundle.',
          })),
        },
      ],
    },
  },
  {
    // Pages and emails are Preact, which takes HTML's own attribute names and renders each list once.
    files: ['server/**/*.tsx'],
    rules: { 'react/no-unknown-property': 'off', 'react/jsx-key': 'off' },
  },
);
