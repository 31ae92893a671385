import { checkLabel, createLabel, findAllergens } from './labelFixtures';

test.each([
  ['a name that is wrapped', 'Sugar, cocoa\nbutter, salt', []],
  ['one ingredient on each line', 'sugar\ncoconut\nmilk\noil (palm, shea)', ['milk']],
  ['a hyphenated name', 'Sugar, hazel-\r\nnuts, salt', ['treeNuts']],
  ['a hyphenated name whose half is an allergen', 'Sugar, buck-\nwheat, coco-\nnut', []],
  ['a hyphen between two words', 'Sugar, egg-\nbased glaze', ['egg']],
  ['l for I', 'SUGAR, MlLK, SALT', ['milk']],
  ['I for l', 'sugar, aImonds, barIey', ['treeNuts', 'gluten']],
  ['digits for letters', 'SUGAR, S0YA, M1LK, 5ESAME', ['milk', 'soy', 'sesame']],
  ['rn for m', 'sugar, rnustard', ['mustard']],
  ['a split word', 'sugar, mi lk, se same', ['milk', 'sesame']],
  ['emphasis marks', 'sugar, <b>egg</b>, _milk_powder', ['milk', 'egg']],
  ['an HTML entity', 'sugar, &quot;egg&quot;', ['egg']],
])('reads %s', (_, text, expected) => {
  expect(findAllergens(text).contains).toEqual(expected);
});

test('reads a wrapped warning', () => {
  expect(findAllergens('RICE, SALT. MAY\nCONTAIN MILK,\nEGG AND\nSOYA.').traces).toEqual([
    'milk',
    'egg',
    'soy',
  ]);
});

test('shows the corrected text as one paragraph', () => {
  const { text } = checkLabel(createLabel('SUGAR, SKIM-\nMED MlLK,\nVITAMIN B1, E150d'), []);

  expect(text).toBe('SUGAR, SKIMMED MILK, VITAMIN B1, E150d');
});
