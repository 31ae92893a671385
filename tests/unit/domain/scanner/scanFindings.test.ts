import { listScanFindings, resolveWarningReason } from '@/domain/scanner/scanFindings';

import { createCommonAllergen } from '../foods/createAllergen';

const MILK = createCommonAllergen('milk');
const EGG = createCommonAllergen('egg');
const SOY = createCommonAllergen('soy');

test('groups the allergens of a summary by warning level', () => {
  const warnings = [
    { allergen: EGG, level: 'contains' },
    { allergen: MILK, level: 'mayContain' },
    { allergen: SOY, level: 'mayContain' },
  ];

  expect(listScanFindings({ verdict: 'contains', warnings })).toEqual([
    { verdict: 'contains', allergens: [EGG] },
    { verdict: 'mayContain', allergens: [MILK, SOY] },
  ]);
});

test('returns the verdict of a summary without warnings', () => {
  expect(listScanFindings({ verdict: 'insufficientData', warnings: [] })).toEqual([
    { verdict: 'insufficientData', allergens: [] },
  ]);
});

test.each([
  [{ level: 'mayContain', reason: 'brandDependent', cause: 'chocolate' }, 'brandDependent'],
  [{ level: 'mayContain', reason: 'brandDependent', cause: null }, 'relatedTag'],
  [{ level: 'mayContain', reason: 'traceTag', cause: null }, 'traceTag'],
  [{ level: 'contains', reason: 'tag', cause: null }, 'tag'],
] as const)('resolves the reason of %j to %s', (fields, expected) => {
  expect(resolveWarningReason({ allergen: MILK, spans: [], ...fields })).toBe(expected);
});
