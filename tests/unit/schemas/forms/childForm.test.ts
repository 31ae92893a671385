import '@/translations/i18n';

import { formatWeight } from '@/presenters/formatters';
import { createChildFormSchema, getChildFormValues } from '@/schemas/forms/childForm';
import { getWeightEntry } from '@/schemas/weight';

import { buildChild } from '../../../../dev/fixtures/children';
import { createRecord } from '../../../support/recordFactory';

const TODAY = '2027-01-09';
const WEIGHT_ENTRY = { weightKg: 16.5, unit: 'kg', date: '2026-06-01' };
const ADA = createRecord(buildChild('Ada', { weightKg: 16.5, weightEntry: WEIGHT_ENTRY }));

function parseWeight(text, unit = 'kg') {
  return createChildFormSchema(TODAY, ADA).safeParse({
    ...getChildFormValues('GB', ADA),
    weight: { text, unit },
  });
}

test.each([
  ['52 lb', 'kg', '52 lb (23.6 kg)'],
  ['52LBS.', 'kg', '52 lb (23.6 kg)'],
  ['52', 'lb', '52 lb (23.6 kg)'],
  ['18 lb 8 oz', 'kg', '18.5 lb (8.4 kg)'],
  ['17,5 kilos', 'lb', '17.5 kg'],
])('"%s" with %s selected is %s, dated today', (text, unit, expected) => {
  const { data } = parseWeight(text, unit);

  expect(formatWeight(data)).toBe(expected);
  expect(getWeightEntry(data).date).toBe(TODAY);
});

test.each(['lb', '3 st 5 lb', '900 lb', '0', '18 lb 40 oz'])('rejects "%s"', text => {
  expect(parseWeight(text).error.issues).toMatchObject([{ path: ['weight', 'text'] }]);
});

test.each([
  ['16.5', 'kg'],
  ['36.4', 'lb'],
])('the unchanged weight %s %s keeps its value and date', (text, unit) => {
  expect(parseWeight(text, unit).data).toMatchObject({
    weightKg: 16.5,
    weightEntry: { ...WEIGHT_ENTRY, unit },
  });
});

test('a weight that a format 1 release changed has no date', () => {
  expect(getWeightEntry({ ...ADA, weightKg: 18 })).toBeNull();
});

test('pounds are the default in the United States', () => {
  expect(getChildFormValues('US').weight.unit).toBe('lb');
});
