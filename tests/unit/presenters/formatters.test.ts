import '@/translations/i18n';

import {
  formatAgeAndWeight,
  formatAllergenList,
  formatList,
  formatSeverity,
  joinDetails,
} from '@/presenters/formatters';
import type { Child } from '@/schemas/child';

test.each([
  [[], ''],
  [['milk'], 'milk'],
  [['milk', 'egg', 'soy'], 'milk, egg and soy'],
  [['milk', 'egg', 'milk'], 'milk and egg'],
  [['M&M’s', '<nuts>'], 'M&M’s and <nuts>'],
  [['$t(common.back)', 'egg'], '$t(common.back) and egg'],
])('formats the list %j as %j', (items, expected) => {
  expect(formatList(items)).toBe(expected);
});

test('omits empty details', () => {
  expect(joinDetails('Ada', '', null, false, undefined, 'milk')).toBe('Ada · milk');
});

test('lists common and custom allergens in lower case', () => {
  const text = formatAllergenList([
    { allergenKey: 'treeNuts', customName: null },
    { allergenKey: 'custom', customName: 'Kiwi' },
  ]);

  expect(text).toBe('tree nuts and kiwi');
});

test.each([
  ['mild', 'intolerance', 'Mild intolerance'],
  ['anaphylaxisRisk', 'allergy', 'Anaphylaxis risk'],
] as const)('formats severity=%s and type=%s as %j', (severity, type, expected) => {
  expect(formatSeverity({ severity, type })).toBe(expected);
});

test.each([
  [null, null, ''],
  [null, 16.5, '16.5 kg'],
  ['2027-01-01', null, 'Newborn'],
  ['2026-12-09', null, '1 month'],
  ['2025-01-10', null, '23 months'],
  ['2025-01-09', 12, '2 years · 12 kg'],
])('formats dob=%s and weightKg=%s as %j', (dob, weightKg, expected) => {
  expect(formatAgeAndWeight({ dob, weightKg } as Child, new Date(2027, 0, 9, 12))).toBe(expected);
});
