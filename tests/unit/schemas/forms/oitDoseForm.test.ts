import '@/translations/i18n';

import { createOitDoseFormSchema, getOitDoseFormValues } from '@/schemas/forms/oitDoseForm';

const now = new Date('2027-03-20T18:00');

test.each([
  ['-5', /^Enter a number from/],
  ['0', /^Enter a number from/],
  ['lots', /^Enter a number, such as/],
  ['1,000', /^Do you mean 1000 or 1/],
])('rejects the amount "%s"', (text, expectedMessage) => {
  const { error } = createOitDoseFormSchema(() => now).safeParse({
    ...getOitDoseFormValues({ takenAt: now.toISOString() }, 120),
    doseMgByStatus: { given: text, partial: '' },
  });

  expect(error?.issues[0]?.message).toMatch(expectedMessage);
});
