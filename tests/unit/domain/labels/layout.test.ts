import { findWarning, getVerdict } from './labelFixtures';
import { createCommonAllergen } from '../foods/createAllergen';

const MILK = createCommonAllergen('milk');

describe('a line break', () => {
  test.each([
    'Rice, salt. Keep cool. Not\nsuitable for those with a milk allergy.',
    'Rice, salt. Not\n\nsuitable for milk allergy sufferers.',
    'Rice, salt. Our bakery is not\ndairy free.',
    'Rice, salt. Not 100%\ndairy free.',
    'Rice, salt. Not vegan or\ndairy free.',
    'Rice, salt. Neither egg free nor\ndairy free.',
    "Rice, salt. We don't guarantee\ndairy free.",
    'Rice, salt. Not nut free, egg free or\ndairy free.',
    'Rice, salt. We cannot guarantee that our jam is\ndairy free.',
    'Rice, salt. Not made in a bakery that is\ndairy free.',
    'Rice, salt. Keep dry. May\ncontain milk.',
    'Rice, salt.\nMay contain:\nSoya\nMilk',
    'Rice, salt. May contain egg\nMilk\nSesame',
    'Rice, salt.\nMay contain:\n• Soya\n• Milk',
  ])('keeps the warning of %j', text => {
    expect(getVerdict(text, MILK)).toBe('mayContain');
  });

  test.each([
    'Sugar, ALMONDS\nMILK solids, salt',
    'Sugar, cashews\nbutter, salt',
    'Sugar\nCocoa\nButter\nSalt',
    'Sugar\nRice\nMilk powder',
    'Rice, milk\nFree recipe book inside',
  ])('separates the ingredients of %j', text => {
    expect(getVerdict(text, MILK)).toBe('contains');
  });

  test.each([
    'Water, coconut\ncream, salt',
    'Dairy free\nButter, sugar',
    'Rice, salt. Free from\nmilk.',
    'RICE, SALT. FREE FROM MILK\nKEEP DRY.',
  ])('gives %j two readings', text => {
    expect(findWarning(text, MILK)).toMatchObject({ level: 'possible', reason: 'ambiguousJoin' });
  });

  test.each([
    ['Sugar, cocoa\nbutter, vanilla', 'en'],
    ['Rice, salt. Free from milk\nKeep dry.', 'en'],
    ['Sucre, beurre de\ncacao, sel', 'fr'],
  ])('adds no warning to %j', (text, language) => {
    expect(getVerdict(text, MILK, language)).toBe('noMatch');
  });

  test.each([
    ['Eau, lait de\ncoco, sel', 'fr'],
    ['Lait de\ncoco', 'fr'],
    ['Agua, leche\nde almendras, sal', 'es'],
  ])('beside the connector of %j leaves milk possible', (text, language) => {
    expect(findWarning(text, MILK, { language }).reason).toBe('ambiguousJoin');
  });

  test('after a hyphen does not join a food to an unknown word', () => {
    const text = 'Sugar, sunflower oil, glucose syrup, rice, egg-\nzorbo, sea salt';

    expect(getVerdict(text, createCommonAllergen('egg'))).toBe('contains');
  });

  test('does not make one line the source of the next', () => {
    expect(getVerdict('Sugar\nRice\nLecithin', createCommonAllergen('soy'))).toBe('possible');
  });
});

describe('a missing comma', () => {
  test.each([
    ['Rice. Contains: egg soya milk', 'contains'],
    ['RICE. CONTAINS COCONUT MILK', 'contains'],
    ['Rice. Allergens: almond milk', 'contains'],
    ['Rice. Allergy advice: gluten soya milk', 'contains'],
    ['Rice. Contains the following allergens soy milk', 'contains'],
    ['Rice. Contains wheat products soya milk', 'contains'],
    ['Rice. Soya milk and egg may be present.', 'mayContain'],
    ['Rice. Not nut milk or egg free.', 'mayContain'],
    ['Rice. Not gluten ● milk free', 'mayContain'],
    ['Sugar, rice MILK, salt', 'contains'],
    ['Rice. May contain peanut milk and egg', 'mayContain'],
    ['Rice. Made in a factory that handles soya milk and nuts.', 'mayContain'],
    ['Rice. Made in a factory that handles soya lecithin, milk and egg.', 'mayContain'],
    ['Rice, may contain nuts, soya milk, cocoa 30% minimum', 'contains'],
    ['Rice    Milk    Sugar', 'contains'],
    ['Sugar  rice  milk', 'contains'],
    ['Sugar, BUTTER beans, salt', 'contains'],
    ['Water, SOYA milk, salt', 'noMatch'],
    ['Water, coconut    milk, salt', 'possible'],
    ['Dates (may contain nuts), soya milk, salt', 'noMatch'],
    ['Rice. May contain nut butter.', 'noMatch'],
    ['Water, soya milk, salt', 'noMatch'],
    ['Water, contains 2% or less of: coconut milk, salt', 'noMatch'],
  ])('%j gives %s', (text, verdict) => {
    expect(getVerdict(text, MILK)).toBe(verdict);
  });

  test('two allergens of a warning do not form a compound word', () => {
    expect(getVerdict('Reis. Kann Spuren von SojaMilch enthalten.', MILK, 'de')).toBe('mayContain');
  });
});
