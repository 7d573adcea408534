import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import { builtinModules } from 'node:module';
import tseslint from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/*.spec.ts', 'mobile-app/{test,queue-tests}/**'];
const PLAIN_JS = ['**/*.{js,mjs,cjs}'];

const SERVER = { regex: '^@server/|(^|/)server/src/', message: 'Share code with the server through core.' };
const APP = { regex: '^@/|(^|/)mobile-app/', message: 'Share code with the app through core.' };
const PLATFORM = {
  regex: `^(node:|(${builtinModules.join('|')})$|react|expo|fastify|kysely|axios)`,
  message: 'Core runs on the server and on the phone, and does no I/O.',
};

const forbidImports = (...patterns) => ({ 'no-restricted-imports': ['error', { patterns }] });

export default defineConfig(
  globalIgnores([
    '**/dist',
    '**/.expo',
    '**/expo-env.d.ts',
    'mobile-app/{android,ios}',
    'bench-results',
    'test-results',
  ]),
  js.configs.recommended,
  tseslint.configs.strictTypeChecked,
  {
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: {
      eqeqeq: 'error',
      // The type checker knows each platform's globals.
      'no-undef': 'off',
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true, allowIIFEs: true },
      ],
      '@typescript-eslint/no-confusing-void-expression': 'off',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
    },
  },

  // Imports run mobile-app → core ← server.
  { files: ['server/**'], rules: forbidImports(APP) },
  { files: ['mobile-app/src/**'], ignores: TESTS, rules: forbidImports(SERVER) },
  {
    files: ['core/**'],
    ignores: TESTS,
    rules: {
      ...forbidImports(SERVER, APP, PLATFORM),
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        ...['process', 'fetch', 'setTimeout', 'setInterval', 'performance', 'crypto', 'window', 'document'],
      ],
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'Take the time as an argument.' },
        { object: 'Math', property: 'random', message: 'Take chance as an argument.' },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'NewExpression[callee.name="Date"][arguments.length=0]',
          message: 'Take the time as an argument.',
        },
      ],
    },
  },

  // Pixel loops index typed arrays within bounds that they work out themselves.
  { files: ['server/src/ocr/**'], rules: { '@typescript-eslint/no-non-null-assertion': 'off' } },

  { files: ['mobile-app/src/**'], extends: [reactHooks.configs.flat.recommended] },

  {
    files: [...TESTS, ...PLAIN_JS],
    extends: [tseslint.configs.disableTypeChecked],
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'off',
      '@typescript-eslint/no-non-null-assertion': 'off',
    },
  },
  // Metro, Babel, Tailwind and Jest load CommonJS.
  {
    files: ['mobile-app/*.js', 'mobile-app/test/**', 'mobile-app/**/*.test.{ts,tsx}'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
