import { spawnSync } from 'node:child_process';

import type { ESLint } from 'eslint';

const UNSUPPORTED_EXPRESSIONS = [
  '[2, 1].toSorted()',
  '[2, 1]?.toSorted()',
  'Array.fromAsync([])',
  'RegExp.escape("a")',
  '/a/gv',
  'new RegExp("a", "gv")',
  'new RegExp("a", `v`)',
  'RegExp("a", "v")',
  'crypto.randomUUID()',
  'globalThis.crypto.randomUUID()',
  'global.crypto.randomUUID()',
  'new Intl.DisplayNames()',
  'new Intl.ListFormat()',
  'new Intl.Locale("en")',
  'new Intl.PluralRules()',
  'new Intl.RelativeTimeFormat()',
  'new Intl.Segmenter()',
  'new TextDecoder("Shift_JIS")',
  'new TextDecoder("gbk")',
];

const SUPPORTED_EXPRESSIONS = [
  '[2, 1].toReversed()',
  '/v/gu',
  'new RegExp("v", "gu")',
  'new Intl.DateTimeFormat()',
  'new TextDecoder()',
  'new TextDecoder("UTF-8")',
  'new TextDecoder("windows-1252")',
];

const EXPRESSIONS = [...UNSUPPORTED_EXPRESSIONS, ...SUPPORTED_EXPRESSIONS];

// One process lints one expression per line. The .js extension skips the TypeScript program.
const { stdout } = spawnSync(
  process.execPath,
  [
    'node_modules/eslint/bin/eslint.js',
    '--format=json',
    '--parser-options=ecmaVersion:latest',
    '--stdin',
    '--stdin-filename=src/input.js',
  ],
  { encoding: 'utf8', input: EXPRESSIONS.map(expression => `void ${expression};`).join('\n') }
);
const [{ messages }]: [ESLint.LintResult] = JSON.parse(stdout);

function getLintMessages(expression: string) {
  const lineNumber = EXPRESSIONS.indexOf(expression) + 1;
  return messages.filter(({ line }) => line === lineNumber).map(({ message }) => message);
}

test.each(UNSUPPORTED_EXPRESSIONS)('reports %s', expression => {
  expect(getLintMessages(expression)).toEqual([expect.stringContaining('Hermes')]);
});

test.each(SUPPORTED_EXPRESSIONS)('accepts %s', expression => {
  expect(getLintMessages(expression)).toEqual([]);
});
