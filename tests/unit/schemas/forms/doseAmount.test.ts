import '@/translations/i18n';

import { doseAmountSchema } from '@/schemas/forms/doseAmount';

function getErrorMessage(text: string) {
  return doseAmountSchema.safeParse(text).error?.issues[0]?.message;
}

test.each([
  '',
  '0,5',
  '2,5 ml',
  '0.15mg',
  '2 puffs',
  '1-2 puffs',
  '½ tablet',
  'half a tablet',
  'One spoonful',
  'Junior - 0.15 mg',
])('stores "%s" as typed', text => {
  expect(doseAmountSchema.parse(text)).toBe(text);
});

test.each(['-5', '- 5 ml', '−0,5 mg', '-.5 ml', 'syrup -5 ml', '0', '0,0 ml'])(
  'rejects "%s" as not positive',
  text => {
    expect(getErrorMessage(text)).toBe('The amount must be more than zero.');
  }
);

test.each(['ml', 'Puffs', '-'])('rejects "%s" for having no number', text => {
  expect(getErrorMessage(text)).toMatch(/^Write the amount as a number/);
});
