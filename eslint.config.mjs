import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.{test,spec}.{ts,tsx}', '**/test/**'];

/** Matches an `@/` or relative import of one of `directories`. */
function forbidDirectories(directories, message) {
  return { regex: `^(@/|(\\.\\.?/)+)(${directories.join('|')})/`, message };
}

const DEV_IMPORTS = {
  regex: '^(@pitsplit/dev|(@/)?(\\.\\./)+(dev|e2e))(/|$)',
  message: 'The product never imports dev tooling.',
};
const TEST_IMPORTS = forbidDirectories(['test'], 'Only tests import test helpers.');
const ROUTE_IMPORTS = forbidDirectories(['app'], 'Routes import screens, never the reverse.');
const COMPONENT_IMPORTS = forbidDirectories(['components'], 'lib/ never imports components.');
const ABOVE_API_IMPORTS = forbidDirectories(
  ['(lib/)?(sync|session|queries)'],
  'lib/api is the lowest layer: api <- sync <- session <- queries.',
);
const ABOVE_SYNC_IMPORTS = forbidDirectories(
  ['(lib/)?(session|queries)'],
  'lib/sync imports no higher layer: api <- sync <- session <- queries.',
);
const ABOVE_SESSION_IMPORTS = forbidDirectories(
  ['(lib/)?queries'],
  'lib/session imports no higher layer: api <- sync <- session <- queries.',
);
const SCREEN_IMPORTS = {
  regex: 'Screen$',
  caseSensitive: true,
  message: 'A hook never imports a screen.',
};
const BROWSER_IMPORTS = {
  group: ['react-native-web', 'react-dom'],
  message: 'Browser code belongs in dev/.',
};
const ADAPTED_MODULE_IMPORTS = {
  group: [
    'expo-crypto',
    'expo-file-system',
    'expo-location',
    'expo-network',
    'expo-secure-store',
    'expo-sharing',
    'react-native-maps',
    'react-native-view-shot',
    '@react-native-community/datetimepicker',
  ],
  message: 'Use the adapter from usePlatform().',
};
const SERVER_IMPORTS = {
  group: ['@pitsplit/shared/server'],
  message: 'Only the servers import these rules.',
};
const MOBILE_IMPORTS = [DEV_IMPORTS, TEST_IMPORTS, BROWSER_IMPORTS, ROUTE_IMPORTS, SERVER_IMPORTS];
const LIB_IMPORTS = [...MOBILE_IMPORTS, ADAPTED_MODULE_IMPORTS, COMPONENT_IMPORTS];

/** For a file that several calls match, the last call's `patterns` replace the earlier ones. */
function restrictImports(files, patterns, ignores = TEST_FILES) {
  return { files, ignores, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

const COLOR_PATTERN = '/^#[0-9a-f]{3,4}$|#([0-9a-f]{6}|[0-9a-f]{8})\\b|(rgb|hsl)a?\\(/i';
const COLOR_LITERALS = {
  selector: [
    `Literal[value=${COLOR_PATTERN}]`,
    `TemplateElement[value.raw=${COLOR_PATTERN}]`,
    'Literal[value=/^(white|black)$/]',
  ].join(', '),
  message: 'Colours come from lib/theme.',
};
const WEB_CHECKS = {
  selector: 'BinaryExpression[left.property.name="OS"][right.value="web"]',
  message: 'Browser code belongs in dev/.',
};
const DAYJS_CALLS = {
  selector: 'CallExpression[callee.name="dayjs"]',
  message: 'Hermes caches the time zone of Date. Use toLocalTime from lib/dates.',
};
const EMPTY_CATCHES = {
  selector: [
    'CatchClause > BlockStatement[body.length=0]',
    'CallExpression[callee.property.name="catch"] > :function > BlockStatement[body.length=0]',
  ].join(', '),
  message: 'Handle or report the error.',
};
const SQL_STRINGS = {
  selector: [
    'MemberExpression[object.name="sql"][property.name="raw"]',
    'CallExpression[callee.property.name="query"]:not([arguments.0.quasis.0.value.raw=/^listen /i])',
  ].join(', '),
  message: 'Use the query builder. Only LISTEN bypasses Drizzle.',
};
const DIRECT_TRANSACTIONS = {
  selector: 'CallExpression[callee.property.name="transaction"]',
  message: 'Use runInTransaction: on the pool, Drizzle leaks the connection when BEGIN fails.',
};

export default defineConfig(
  globalIgnores([
    '**/{dist,.expo,.cache,coverage,generated}/',
    '**/*.gen.ts',
    '{test-results,playwright-report}/',
    'apps/mobile/{android,ios}/',
  ]),
  { linterOptions: { noInlineConfig: true } },

  js.configs.recommended,
  typescript.configs.recommendedTypeChecked,
  {
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'no-restricted-syntax': ['error', EMPTY_CATCHES],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      '@typescript-eslint/no-misused-promises': [
        'error',
        { checksVoidReturn: { attributes: false } },
      ],
      // Fastify plugins and adapter methods are async by contract, with or without an await.
      '@typescript-eslint/require-await': 'off',
    },
  },
  {
    // No tsconfig includes these files, so they get the rules that need no type information.
    files: [...TEST_FILES, '**/*.{js,mjs}', '**/*.config.{ts,mts}'],
    extends: [typescript.configs.disableTypeChecked],
    languageOptions: { globals: globals.node },
  },

  {
    files: ['apps/mobile/**/*.{ts,tsx}', 'dev/**/*.tsx'],
    extends: [reactHooks.configs.flat.recommended],
  },
  {
    files: ['apps/mobile/**/*.{ts,tsx}'],
    ignores: ['apps/mobile/lib/theme/**', 'apps/mobile/app.config.ts'],
    rules: { 'no-restricted-syntax': ['error', EMPTY_CATCHES, COLOR_LITERALS, WEB_CHECKS] },
  },
  {
    files: ['apps/mobile/{app,components,lib}/**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'apps/mobile/lib/theme/**', 'apps/mobile/lib/dates.ts'],
    rules: {
      'no-restricted-syntax': ['error', EMPTY_CATCHES, COLOR_LITERALS, WEB_CHECKS, DAYJS_CALLS],
    },
  },
  {
    // TypeScript's `lib` setting cannot exclude these.
    files: ['apps/mobile/**/*.{ts,tsx}', 'packages/shared/src/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        ...['Atomics', 'SharedArrayBuffer'].map((name) => ({ name, message: 'Hermes lacks it.' })),
      ],
      'no-restricted-properties': [
        'error',
        ...['PluralRules', 'RelativeTimeFormat', 'DisplayNames', 'Locale'].map((property) => ({
          object: 'Intl',
          property,
          message: 'Hermes lacks it.',
        })),
      ],
    },
  },
  {
    files: ['apps/api/src/**/*.ts'],
    rules: { 'no-restricted-syntax': ['error', EMPTY_CATCHES, SQL_STRINGS, DIRECT_TRANSACTIONS] },
  },
  {
    files: ['apps/api/src/db/client.ts'],
    rules: { 'no-restricted-syntax': ['error', EMPTY_CATCHES, SQL_STRINGS] },
  },

  restrictImports(['{apps,packages}/**/*.{ts,tsx}'], [DEV_IMPORTS], []),
  restrictImports(
    ['packages/shared/src/**/*.ts'],
    [{ regex: '^(?!\\.\\.?/)', message: 'packages/shared has no dependencies.' }],
  ),

  restrictImports(['apps/mobile/**/*.{ts,tsx}'], MOBILE_IMPORTS),
  restrictImports(
    ['apps/mobile/{app,components}/**/*.{ts,tsx}'],
    [...MOBILE_IMPORTS, ADAPTED_MODULE_IMPORTS],
  ),
  restrictImports(
    ['apps/mobile/components/**/use[A-Z]*.{ts,tsx}'],
    [...MOBILE_IMPORTS, ADAPTED_MODULE_IMPORTS, SCREEN_IMPORTS],
  ),
  restrictImports(['apps/mobile/components/platform/**/*.{ts,tsx}'], MOBILE_IMPORTS),
  restrictImports(['apps/mobile/lib/**/*.{ts,tsx}'], LIB_IMPORTS),
  restrictImports(['apps/mobile/lib/api/**/*.{ts,tsx}'], [...LIB_IMPORTS, ABOVE_API_IMPORTS]),
  restrictImports(['apps/mobile/lib/sync/**/*.{ts,tsx}'], [...LIB_IMPORTS, ABOVE_SYNC_IMPORTS]),
  restrictImports(
    ['apps/mobile/lib/session/**/*.{ts,tsx}'],
    [...LIB_IMPORTS, ABOVE_SESSION_IMPORTS],
  ),
  restrictImports(
    ['apps/mobile/lib/platform/native/**/*.{ts,tsx}'],
    [...MOBILE_IMPORTS, COMPONENT_IMPORTS],
  ),

  restrictImports(
    ['apps/api/src/services/**/*.ts'],
    [DEV_IMPORTS, forbidDirectories(['routes'], 'Routes import services, never the reverse.')],
  ),
  restrictImports(
    ['apps/api/src/db/**/*.ts'],
    [DEV_IMPORTS, forbidDirectories(['routes', 'services'], 'db/ imports no route or service.')],
  ),
);
