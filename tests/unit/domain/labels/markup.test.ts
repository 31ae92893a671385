import { checkLabel, createLabel, getVerdict } from './labelFixtures';
import { createCommonAllergen } from '../foods/createAllergen';

const MILK = createCommonAllergen('milk');

test.each([
  ['Rice_milk_sugar', 'en'],
  ['Sugar__cocoa__butter', 'en'],
  ['Rice_ milk_ sugar_', 'en'],
  ['Sugar _ coconut _ cream', 'en'],
  ['_soya_ _milk_', 'en'],
  ['_soya_milk_sugar_', 'en'],
  ['Sugar, rice _milk_', 'en'],
  ['Sugar, <b>soya</b> <b>milk</b>', 'en'],
  ['Dairy free_butter_salt', 'en'],
  ['Rice® milk®', 'en'],
  ['Cocoa® butter®', 'en'],
  ['Oats™ milk™ salt', 'en'],
  ['"Rice" "Milk" "Sugar"', 'en'],
  ['Reis_Milch_Zucker', 'de'],
  ['Reis® Milch®', 'de'],
])('the marks of %j separate milk from the item before it', (text, language) => {
  expect(getVerdict(text, MILK, language)).toBe('contains');
});

test.each([
  ['Water, _soya_ milk', 'en', 'Water, soya milk'],
  ['Water, <b>oat</b> milk', 'en', 'Water, oat milk'],
  ['Water, wheat _gluten_', 'en', 'Water, wheat gluten'],
  ['Water, <b>soy</b>beans', 'en', 'Water, soybeans'],
  ['Water, _soya_lecithin', 'en', 'Water, soya lecithin'],
  ['Agua, harina de_trigo_', 'es', 'Agua, harina de trigo'],
  ['Wasser, Hart_weizen_grieß', 'de', 'Wasser, Hartweizengrieß'],
  ['Wasser, _Hafer_milch', 'de', 'Wasser, Hafermilch'],
])('the emphasis of %j is removed', (text, language, expectedText) => {
  expect(checkLabel(createLabel(text, { language }), [MILK])).toMatchObject({
    text: expectedText,
    verdict: 'noMatch',
  });
});
