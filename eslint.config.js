const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');

/** A directory may import from its own row and from the rows below it. */
const LAYERS = [
  ['tests'],
  ['dev'],
  ['src/adapters'],
  ['src/navigation', 'src/providers'],
  ['src/screens'],
  ['src/components/organisms'],
  ['src/components/templates'],
  ['src/components/dialogs'],
  ['src/components/molecules'],
  ['src/components/atomic'],
  ['src/hooks'],
  ['src/store'],
  ['src/sync'],
  ['src/database'],
  ['src/documents'],
  ['src/presenters'],
  ['src/translations', 'src/styles', 'src/assets'],
  ['src/services'],
  ['src/domain'],
  ['src/schemas'],
];

const layerZones = LAYERS.slice(1).map((target, index) => ({
  target,
  from: LAYERS.slice(0, index + 1).flat(),
}));

const presentationalZone = {
  target: ['atomic', 'molecules', 'dialogs', 'templates'].map(name => `src/components/${name}`),
  from: ['src/store', 'src/hooks/useRecords.ts', 'src/hooks/useFamily.ts'],
  message: 'Components below organisms take props and read no records.',
};

const dateFnsRootImport = { name: 'date-fns', message: 'Import each function by its path.' };

const HERMES_MESSAGE =
  'Hermes does not implement this. It passes tsc and Jest, and fails on a device.';

const UNSUPPORTED_INTL_MEMBERS = [
  'DisplayNames',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
];

const UNSUPPORTED_PROPERTIES = [
  { property: 'toSorted' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'RegExp', property: 'escape' },
  ...UNSUPPORTED_INTL_MEMBERS.map(property => ({ object: 'Intl', property })),
];

const SUPPORTED_ENCODING_PATTERN =
  /^(utf-?8|utf-16(le|be)?|windows-125[12]|iso-8859-[12]|latin[12])$/i;

const UNSUPPORTED_SYNTAX_SELECTORS = [
  'Literal[regex.flags=/v/]',
  '[callee.name="RegExp"]:matches([arguments.1.value=/v/], [arguments.1.quasis.0.value.raw=/v/])',
  `[callee.name="TextDecoder"] > Literal:first-child[value!=${SUPPORTED_ENCODING_PATTERN}]`,
];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'ios', 'android', 'screenshots', 'test-results']),
  expoConfig,
  prettierConfig,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'prefer-const': 'error',
      'import/no-restricted-paths': ['error', { zones: [...layerZones, presentationalZone] }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: [],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      // These rules parse every imported package, and tsc reports the same errors.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.js'],
    rules: { 'expo/no-dynamic-env-var': 'off' },
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['{src,dev,modules}/**/*.{ts,tsx}', 'index.tsx'],
    languageOptions: {
      parserOptions: { project: 'tsconfig.source.json', tsconfigRootDir: __dirname },
    },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': [
        'error',
        { checksVoidReturn: { properties: false } },
      ],
      '@typescript-eslint/no-namespace': 'error',
    },
  },
  {
    files: ['{src,modules}/**/*.{js,ts,tsx}', 'index.tsx'],
    rules: {
      'no-restricted-globals': [
        'error',
        {
          globals: [{ name: 'crypto', message: HERMES_MESSAGE }],
          checkGlobalObject: true,
          globalObjects: ['global'],
        },
      ],
      'no-restricted-properties': [
        'error',
        ...UNSUPPORTED_PROPERTIES.map(entry => ({ ...entry, message: HERMES_MESSAGE })),
      ],
      'no-restricted-syntax': [
        'error',
        ...UNSUPPORTED_SYNTAX_SELECTORS.map(selector => ({ selector, message: HERMES_MESSAGE })),
      ],
    },
  },
  {
    files: ['tests/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "ExpressionStatement > CallExpression[callee.object.name='fc'][callee.property.name='assert']",
          message:
            'fc.assert returns a promise. Without await, the test passes when the property fails.',
        },
      ],
    },
  },
  {
    files: ['src/**'],
    rules: {
      'no-console': 'error',
      'no-restricted-imports': ['error', { paths: [dateFnsRootImport] }],
    },
  },
  {
    files: ['src/{domain,schemas}/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: [dateFnsRootImport], patterns: [{ regex: '^@?(react|expo)' }] },
      ],
    },
  },
]);
