import { groupWarningsByKind, resolveWarningReason } from '@/domain/scanner/scanFindings';

import { createCommonAllergen } from '../foods/createAllergen';

const MILK = createCommonAllergen('milk');
const EGG = createCommonAllergen('egg');
const SOY = createCommonAllergen('soy');

test('groups allergens by warning kind, the most serious first', () => {
  const groups = groupWarningsByKind([
    { allergen: MILK, kind: 'maySay' },
    { allergen: EGG, kind: 'contains' },
    { allergen: SOY, kind: 'maySay' },
  ]);

  expect(groups).toEqual([
    { kind: 'contains', allergens: [EGG] },
    { kind: 'maySay', allergens: [MILK, SOY] },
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
