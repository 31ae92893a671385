import { findAllergens, findWarning, getVerdict } from './labelFixtures';
import { createCommonAllergen } from '../foods/createAllergen';

/** Long enough that one unknown word leaves the label readable. */
const LISTS = {
  en: 'Sugar, sunflower oil, glucose syrup, %, citric acid, natural flavouring, rice, sea salt',
  fr: 'Sucre, huile de tournesol, sirop de glucose, %, acide citrique, arôme naturel, riz, sel',
  de: 'Zucker, Sonnenblumenöl, Glukosesirup, %, Citronensäure, natürliches Aroma, Reis, Meersalz',
  es: 'Azúcar, aceite de girasol, jarabe de glucosa, %, ácido cítrico, aroma natural, arroz, sal',
  it: 'Zucchero, olio di girasole, sciroppo di glucosio, %, acido citrico, aroma naturale, riso',
};

const findItemWarning = (language, item, key) =>
  findWarning(LISTS[language].replace('%', item), createCommonAllergen(key), { language });

test.each([
  ['en', 'mi1k', 'milk'],
  ['en', 'rnilk', 'milk'],
  ['fr', "jaune d'?uf", 'egg'],
  ['fr', 's\ufffdsame', 'sesame'],
  ['fr', 'bIé', 'gluten'],
  ['fr', 'fruits à c0que', 'treeNuts'],
  ['de', 'ErdnÃ¼sse', 'peanut'],
  ['it', 'SOlA', 'soy'],
  ['de', 'K?se', 'milk'],
  ['de', 'Schalen früchte', 'treeNuts'],
  ['es', 'frutos de c?scara', 'treeNuts'],
])('%s %j is corrected to %s', (language, item, key) => {
  expect(findItemWarning(language, item, key).level).toBe('contains');
});

test.each([
  ['en', 'm!lk', 'milk'],
  ['en', 'wey powder', 'milk'],
  ['en', 'whole e9g', 'egg'],
  ['en', 'pcanuls', 'peanut'],
  ['en', 'yogrut', 'milk'],
  ['en', 'driedmilkpowder', 'milk'],
  ['en', 'wholeegg', 'egg'],
  ['en', 'condensed mill', 'milk'],
  ['en', 'when powder', 'milk'],
  ['en', 'say lecithin', 'soy'],
  ['en', 'nots and raisins', 'treeNuts'],
  ['en', 'soda flour', 'soy'],
  ['en', 'milt powder', 'milk'],
  ['en', 'whitewine', 'sulphites'],
  ['en', 'mulkpowder', 'milk'],
  ['en', 'salted bitter', 'milk'],
  ['en', 'oil (from say)', 'soy'],
  ['it', 'fiocchi di sola', 'soy'],
  ['de', 'Erdnü.sse', 'peanut'],
  ['de', 'Eesampaste', 'sesame'],
  ['fr', 'bl dur', 'gluten'],
  ['fr', 'scja', 'soy'],
  ['fr', 'fait écrémé', 'milk'],
  ['fr', 'amidon deblé', 'gluten'],
  ['fr', 'amidon de bl', 'gluten'],
  ['fr', 'ama ndcs', 'treeNuts'],
  ['fr', 'fruits à coaue', 'treeNuts'],
  ['fr', 'poudredelaitentier', 'milk'],
  ['de', 'Weizeustärke', 'gluten'],
  ['de', 'Magermilcpulver', 'milk'],
  ['de', 'Maneln', 'treeNuts'],
  ['de', 'El', 'egg'],
  ['de', 'Mancleln', 'treeNuts'],
  ['fr', 'bé dur', 'gluten'],
  ['de', 'Käsc', 'milk'],
  ['en', 'inilk', 'milk'],
  ['en', 'four', 'gluten'],
  ['de', 'Vollkornhaterflocken', 'gluten'],
  ['de', 'Solaöl', 'soy'],
  ['de', 'Erdniisse', 'peanut'],
  ['fr', 'jaune dœut', 'egg'],
  ['es', 'lehce', 'milk'],
  ['es', 'hucvo', 'egg'],
  ['es', 'cacahv3tes', 'peanut'],
  ['de', 'Vollmi lchpulver', 'milk'],
  ['it', 'la7te', 'milk'],
  ['it', 'bumo', 'milk'],
  ['it', 'uovafresche', 'egg'],
  ['it', 'nocclcle', 'treeNuts'],
])('%s %j is a near miss of %s', (language, item, key) => {
  expect(findItemWarning(language, item, key)).toMatchObject({
    level: 'possible',
    reason: 'nearMiss',
  });
});

test.each([
  ['Sugar, fat, salt', 'gluten'],
  ['Sugar, low fat milk', 'gluten'],
  ['Rice. Keep away from light, heat and damp places.', 'gluten'],
  ['Rice. When opened, keep cool.', 'milk'],
  ['Water, colour (E122), preservative (E202)', 'sulphites'],
  ['Beans, cut, salt', 'treeNuts'],
])('the general vocabulary of %j is not a near miss of %s', (text, key) => {
  expect(getVerdict(text, createCommonAllergen(key))).toBe('noMatch');
});

test('a misread denial does not turn a warning into a claim', () => {
  const text = 'Rice, salt. Nol suitable for milk allergy sufferers.';

  expect(getVerdict(text, createCommonAllergen('milk'))).toBe('mayContain');
});

test('a near miss is not one of the allergens that the label lists', () => {
  expect(findAllergens('Sugar, salt, water, peanvts')).toEqual({ contains: [], traces: [] });
});

test('a misspelled tag is possible, not definite', () => {
  const warning = findWarning('Rice', createCommonAllergen('milk'), {
    allergenTags: ['en:mozarela'],
  });

  expect(warning).toMatchObject({ level: 'possible', reason: 'nearMiss' });
});
