import { getVerdict } from './labelFixtures';
import { createCommonAllergen } from '../foods/createAllergen';

const MUSTARD = createCommonAllergen('mustard');

/** Long enough that one unknown word does not make the text unreadable. */
const INGREDIENT_LISTS = {
  en: 'Ingredients: rice, sugar, sunflower oil, glucose syrup, potato starch, cocoa, water, salt.',
  fr: 'Ingrédients : riz, sucre, huile de tournesol, sirop de glucose, cacao, eau, sel.',
  de: 'Zutaten: Reis, Zucker, Sonnenblumenöl, Glukosesirup, Kakao, Wasser, Speisesalz.',
  es: 'Ingredientes: arroz, azúcar, aceite de girasol, jarabe de glucosa, cacao, agua, sal.',
  it: 'Ingredienti: riso, zucchero, olio di girasole, sciroppo di glucosio, cacao, acqua, sale.',
};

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
