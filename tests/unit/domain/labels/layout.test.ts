import { checkLabel, createLabel, findAllergens, findWarning, getVerdict } from './labelFixtures';
import { createCommonAllergen } from '../foods/createAllergen';

const MILK = createCommonAllergen('milk');

const getInsufficientReason = (text, language = 'en') =>
  checkLabel(createLabel(text, { language }), [MILK]).insufficientReason;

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

describe('a label that is cut off', () => {
  test.each([
    ['Rice. May also contain traces of', 'en'],
    ['Rice. May contain traces of\nBest before end: see lid.', 'en'],
    ['Rice. Contains', 'en'],
    ['Rice, sugar, sunflower oil, glucose syrup, sea salt. May conta', 'en'],
    ['Rice. Allergy advice:', 'en'],
    ['Rice. May contain egg or', 'en'],
    ['Rice. May contain egg,', 'en'],
    ['Rice. May contain egg +', 'en'],
    ['Rice. May contain egg as well as', 'en'],
    ['Rice. Packed in a facility', 'en'],
    ['Rice. Not suitable for people with a', 'en'],
    ['Rice, oil (palm, rapeseed', 'en'],
    ['Rice, oil (palm, rapeseed.', 'en'],
    ['Rice, sugar, salt…', 'en'],
    ['Riz. Contient :', 'fr'],
    ['Reis. Kann Spuren von', 'de'],
    ['Reis. Kann Spuren von Soja', 'de'],
    ['Reis. Das Produkt kann Sesam, Ei', 'de'],
    ['Reis. Könnte Soja\nKühl lagern.', 'de'],
    ['Reis. Spuren von Soja können', 'de'],
    ['Reis. Hergestellt in einem Betrieb, der auch Soja', 'de'],
    ['Rice, sugar, sunflower oil, salt. Kann Spuren von Soja', 'en'],
    ['Rice. Made on shared', 'en'],
    ['Rice. Allergy advice', 'en'],
    ['Rice. Contains the following allergens', 'en'],
    ['Arroz, aceite de girasol, azúcar, cebolla, sal. Podría', 'es'],
    ['Riz. Ne convient pas aux', 'fr'],
    ['Arroz. Puede contener soja y', 'es'],
    ['Riso. Può contenere', 'it'],
  ])('%j is truncated', (text, language) => {
    expect(getInsufficientReason(text, language)).toBe('truncatedText');
  });

  test.each([
    ['Olives, salt. May contain stones.', 'en'],
    ['Rice. Contains naturally occurring sugars.', 'en'],
    ['Rice. Not suitable for children under 36 months', 'en'],
    ['Rice. Made in a nut-free factory', 'en'],
    ['Sugar. May have an adverse effect on activity in children.', 'en'],
    ['Rice, sauce (water, oil (palm, rapeseed).', 'en'],
    ['Rice, vitamin A', 'en'],
    ['Riso, vitamina E', 'it'],
    ['Reis. Kann Spuren von Soja enthalten', 'de'],
    ['Reis. Kann enthalten: Soja', 'de'],
    ['Reis. Enthält Spuren von Soja', 'de'],
    ['Reis. Hergestellt in einem Betrieb, der auch Soja verarbeitet.', 'de'],
    ['Maltit, Kakao. Kann bei übermäßigem Verzehr abführend wirken.', 'de'],
  ])('%j is whole', (text, language) => {
    expect(getInsufficientReason(text, language)).toBeNull();
  });

  test.each([
    'Rice, sugar, water, salt. May contain egg, xqzt.',
    'Rice. May contain egg and other allergens.',
    'Rice. Not suitable for allergy sufferers.',
    'Rice. Other allergens may be present.',
    'Rice. Not allergen free.',
    'Rice. May contain egg and other allergenic ingredients.',
  ])('%j has a statement that cannot be read', text => {
    expect(getInsufficientReason(text)).toBe('unreadableText');
  });
});

test.each([
  ['Rice. Gluten free? Yes Dairy free? No', 'en'],
  ['Rice. Free from milk: No', 'en'],
  ['Rice. Suitable for milk allergy sufferers? No', 'en'],
  ['Rice. Dairy free ✗', 'en'],
  ['Rice. Dairy free: ✗', 'en'],
  ['Rice. Dairy free [ ]', 'en'],
  ['Rice. ☐ Dairy free', 'en'],
  ['Rice. ✗ Free from milk', 'en'],
  ['Rice. [x] Egg free [ ] Dairy free [x] Gluten free', 'en'],
  ['Rice.\nEgg free ☑\nDairy free ☐\nGluten free ☑', 'en'],
  ['Rice.\n- [x] Egg free\n- [ ] Dairy free', 'en'],
  ['Rice. Dairy free - [ ] Egg free - [x]', 'en'],
  ['Rice. Egg free: ☑ Dairy free: ☐ Keep cool', 'en'],
  ['Riz. Sans lait ☐', 'fr'],
  ['Reis. [ ] Milchfrei', 'de'],
  ['Rice. Egg free?: Yes. Dairy free... no', 'en'],
  ['Rice. Dairy free? Not quite', 'en'],
  ['Rice. Egg free? Yes. Dairy free?', 'en'],
  ['Riz. Non garanti sans lait.', 'fr'],
  ['Riso. Non è senza lattosio.', 'it'],
  ['Rice, salt, milk (traces)', 'en'],
  ['Rice. Milk traces possible.', 'en'],
  ['Riz. Sans lait : non', 'fr'],
  ['Rice. Suitable for a dairy free diet: No', 'en'],
  ['Rice. People with a milk allergy should not eat this.', 'en'],
  ['Reis. Nicht für Milchallergiker geeignet.', 'de'],
  ['Rice. Avoid if allergic to milk.', 'en'],
  ['Rice. Risk of milk contamination.', 'en'],
  ['Rice. Made in a dairy free area, but milk used elsewhere.', 'en'],
  ['Reis. Für Milchallergiker nicht geeignet.', 'de'],
  ['Reis. Milchfrei? Nein', 'de'],
])('%j is a warning about milk only', (text, language) => {
  expect(findAllergens(text, language)).toEqual({ contains: [], traces: ['milk'] });
});

test('an empty box denies both adjacent claims when the side of the marks is ambiguous', () => {
  expect(findAllergens('Rice. Egg free ☐ Dairy free').traces).toEqual(['milk', 'egg']);
});

test('a denial reaches a claim of one word across an adverb', () => {
  expect(findAllergens('Reis. Nicht ganz glutenfrei.', 'de').traces).toEqual(['gluten']);
});

test('"no" after a claim can start the next claim', () => {
  expect(getVerdict('Rice. Dairy free. No nuts.', MILK)).toBe('noMatch');
});

test.each([
  ['Rice. Not suitable for coeliacs.', ['gluten']],
  ['Rice. Suitable for coeliacs.', []],
])('%j warns about %j', (text, traces) => {
  expect(findAllergens(text)).toEqual({ contains: [], traces });
});

test.each([
  ['Rijst, suiker. Kan sporen van soja', 'nl'],
  ['Rice, sugar, sunflower oil, glucose syrup, citric acid, salt. Kan soja', 'en'],
  ['Arroz, sal. No apto para alérgicos.', 'es'],
  ['Reis, Salz. Für Allergiker nicht geeignet.', 'de'],
])('the incomplete warning of %j gives insufficient data', (text, language) => {
  expect(getVerdict(text, MILK, language)).toBe('insufficientData');
});
