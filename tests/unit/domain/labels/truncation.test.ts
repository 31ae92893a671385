import { checkLabel, createLabel, getVerdict } from './labelFixtures';
import { createCommonAllergen } from '../foods/createAllergen';

const MILK = createCommonAllergen('milk');
const MUSTARD = createCommonAllergen('mustard');

/** Long enough that one unknown word does not make the text unreadable. */
const INGREDIENT_LISTS = {
  en: 'Ingredients: rice, sugar, sunflower oil, glucose syrup, potato starch, cocoa, water, salt.',
  fr: 'Ingrédients : riz, sucre, huile de tournesol, sirop de glucose, cacao, eau, sel.',
  de: 'Zutaten: Reis, Zucker, Sonnenblumenöl, Glukosesirup, Kakao, Wasser, Speisesalz.',
  es: 'Ingredientes: arroz, azúcar, aceite de girasol, jarabe de glucosa, cacao, agua, sal.',
  it: 'Ingredienti: riso, zucchero, olio di girasole, sciroppo di glucosio, cacao, acqua, sale.',
};

const getInsufficientReason = (text, language = 'en') =>
  checkLabel(createLabel(text, { language }), [MILK]).insufficientReason;

function getEndingVerdict(ending, language) {
  return getVerdict(`${INGREDIENT_LISTS[language]} ${ending}`, MUSTARD, language);
}

/** Returns each prefix of `text` that gives `noMatch` when it follows `precedingText`. */
function findUnflaggedPrefixes(text, language, precedingText = '') {
  return Array.from(text, (_, index) => text.slice(0, index + 1)).filter(
    prefix => getEndingVerdict(precedingText + prefix, language) === 'noMatch'
  );
}

test.each([
  ['Made in a factory that also handles mustard', 'en'],
  ['It can contain mustard', 'en'],
  ['This product is manufactured on shared equipment with mustard', 'en'],
  ['Packed in an environment where we use mustard', 'en'],
  ['Warning: may contain traces of mustard', 'en'],
  ['Not suitable for people with an allergy to mustard', 'en'],
  ['We cannot guarantee the absence of mustard', 'en'],
  ['Allergy advice: contains mustard', 'en'],
  ['Fabriqué dans un atelier qui utilise de la moutarde', 'fr'],
  ['Ce produit peut contenir des traces de moutarde', 'fr'],
  ['Hergestellt in einem Betrieb, der auch Erdnüsse und Senf', 'de'],
  ['Das Produkt kann Spuren von Soja sowie Senf', 'de'],
  ['Elaborado en una fábrica que utiliza mostaza', 'es'],
  ['Este producto puede contener trazas de mostaza', 'es'],
  ['Prodotto in uno stabilimento che utilizza senape', 'it'],
  ['Può contenere tracce di senape', 'it'],
])('no prefix of %j gives noMatch', (warning, language) => {
  expect(findUnflaggedPrefixes(warning, language)).toEqual([]);
});

test.each([
  ['May contain nuts', 'as well as mustard', 'en'],
  ['May contain egg', 'and mustard', 'en'],
  ['Contains soya', 'or mustard', 'en'],
  ['Peut contenir du soja', 'ainsi que de la moutarde', 'fr'],
  ['Puede contener soja', 'así como mostaza', 'es'],
  ['Può contenere soia', 'e senape', 'it'],
])('after %j, no prefix of %j gives noMatch', (warning, continuation, language) => {
  expect(findUnflaggedPrefixes(continuation, language, `${warning} `)).toEqual([]);
});

test.each([
  ['Store in a cool dry place', 'en'],
  ['Made in France', 'en'],
  ['With added vitamin C', 'en'],
  ['May contain soy', 'en'],
  ['May contain milk products', 'en'],
  ['Kann Spuren von Soja enthalten', 'de'],
  ['Puede contener leche y derivados', 'es'],
])('%j is complete without a full stop', (ending, language) => {
  expect(getEndingVerdict(ending, language)).toBe('noMatch');
});

describe('the end of a label', () => {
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
  ])('%j is complete', (text, language) => {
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
  ['Rijst, suiker. Kan sporen van soja', 'nl'],
  ['Rice, sugar, sunflower oil, glucose syrup, citric acid, salt. Kan soja', 'en'],
  ['Arroz, sal. No apto para alérgicos.', 'es'],
  ['Reis, Salz. Für Allergiker nicht geeignet.', 'de'],
])('the incomplete warning of %j gives insufficient data', (text, language) => {
  expect(getVerdict(text, MILK, language)).toBe('insufficientData');
});
