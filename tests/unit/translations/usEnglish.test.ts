import '@/translations/i18n';

import { t } from 'i18next';

import { getRegionDefaults } from '@/domain/emergency/regionDefaults';
import { en } from '@/translations/en';
import { PRIVACY_POLICY } from '@/translations/en/privacyPolicy';
import { usOverrides } from '@/translations/en-US';
import { setEnglishVariant } from '@/translations/englishVariant';

import { findBritishWords, toUsEnglish } from './britishWords';
import { listStrings } from './listStrings';
import appConfig from '../../../app.config';

const BASE_STRINGS = new Map(listStrings(en));

/** Lists the words that a label can use for soy, one of which is "soya". */
const EXEMPT_KEYS = ['handover.hiddenNames.soy'];

beforeEach(() => setEnglishVariant('en-US'));

test.each([
  ['US', 'en-US'],
  ['PR', 'en-US'],
  ['CA', 'en-US'],
  ['GB', 'en-GB'],
  ['AU', 'en-GB'],
  [null, 'en-GB'],
])('the region %s uses %s', (regionCode, expected) => {
  expect(getRegionDefaults(regionCode).englishVariant).toBe(expected);
});

test('no string has a British word or spelling in US English', () => {
  const violations = [...BASE_STRINGS.keys()]
    .filter(key => !EXEMPT_KEYS.includes(key))
    .map(key => ({ key, words: findBritishWords(t(key as never, { skipInterpolation: true })) }))
    .filter(({ words }) => words.length > 0);

  expect(violations).toEqual([]);
});

test('each override equals its base string with only the British terms replaced', () => {
  const expected = Object.keys(usOverrides).map(key => [
    key,
    toUsEnglish(BASE_STRINGS.get(key) ?? ''),
  ]);

  expect(usOverrides).toEqual(Object.fromEntries(expected));
});

test('each override differs from its base string', () => {
  expect(listStrings(usOverrides).filter(([key, text]) => text === BASE_STRINGS.get(key))).toEqual(
    []
  );
});

test('a list with an overridden item keeps its other items', () => {
  const signs = t('plan.signs.northAmerica.severeSteps', { returnObjects: true });

  expect(signs).toEqual(
    en.plan.signs.northAmerica.severeSteps.with(5, {
      label: 'Gut',
      text: 'repeated vomiting, severe diarrhea',
    })
  );
});

test('an explicit request for English returns the variant', () => {
  expect(t('plan.kinds.coeliac', { lng: 'en' })).toBe('Celiac disease');
});

test('British English uses no override', () => {
  setEnglishVariant('en-GB');

  expect(t('plan.kinds.coeliac')).toBe('Coeliac disease');
});

test('the permission texts, which are the same in every region, have no British word', () => {
  const texts = listStrings(appConfig).filter(([key]) =>
    /(Permission|UsageDescription)$/.test(key)
  );

  expect(texts).not.toEqual([]);
  expect(texts.flatMap(([, text]) => findBritishWords(text))).toEqual([]);
});

test('the privacy policy, which is the same in every region, has no British word', () => {
  expect(listStrings(PRIVACY_POLICY).flatMap(([, text]) => findBritishWords(text))).toEqual([]);
});

describe('findBritishWords', () => {
  test.each([
    'organised',
    'Flavours',
    'centre',
    'cancelled',
    'paediatric',
    'nappies',
    'GP',
    'ticked',
  ])('finds "%s"', word => {
    expect(findBritishWords(`One ${word} here.`)).toEqual([word]);
  });

  test('ignores US words and placeholder names', () => {
    expect(findBritishWords('Otherwise exercise, as advised, for four hours: {{expiry}}')).toEqual(
      []
    );
  });
});
