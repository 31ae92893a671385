import '@/translations/i18n';

import { createDecimalSchema, formatDecimalInput } from '@/schemas/forms/decimal';

const schema = createDecimalSchema({ min: 0.01, max: 5000, unit: 'mg' });

test.each([
  ['16.5', 16.5],
  ['16,5', 16.5],
  [',5', 0.5],
  ['0,125', 0.125],
  [' 12 MG ', 12],
  ['12mg', 12],
  ['1½', 1.5],
  ['', null],
])('parses %j as %j', (text, expected) => {
  expect(schema.parse(text)).toBe(expected);
});

test.each(['abc', '12 g', '1,2,3', '1 5', 'mg'])('rejects %j as not a number', text => {
  expect(schema.safeParse(text).error?.issues[0]?.message).toBe(
    'Enter a number, such as 12 or 0.5.'
  );
});

test.each(['-1', '0', '5001'])('rejects %j as out of range', text => {
  expect(schema.safeParse(text).error?.issues[0]?.message).toMatch('from 0.01 to 5000 mg');
});

test('reports both interpretations of an ambiguous separator', () => {
  expect(schema.safeParse('1,500').error?.issues[0]?.message).toMatch('1500 or 1.5?');
});

test('formats a value with three decimals so that it parses again', () => {
  expect(schema.parse(formatDecimalInput(1.125))).toBe(1.125);
});
