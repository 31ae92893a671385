import { findWarning, getVerdict } from './labelFixtures';
import { createCustomAllergen } from '../foods/createAllergen';

test.each([
  ['Rice, mixed nuts', 'cashew', 'mayContain', 'generalTerm'],
  ['Rice, mixed seeds', 'sesame', 'mayContain', 'generalTerm'],
  ['Rice. May contain nuts.', 'peanut', 'possible', 'ambiguousGroup'],
  ['Rice, spices', 'mustard', 'possible', 'brandDependent'],
  ['Rice, lecithin', 'soy', 'possible', 'unnamedSource'],
  ['Rice, soya flour, lecithin', 'egg', 'possible', 'unnamedSource'],
  ['Rice, soya lecithin, E322', 'egg', 'possible', 'unnamedSource'],
  ['Rice, potato flakes', 'sulphites', 'possible', 'brandDependent'],
  ['Basil, pine seeds', 'tree nuts', 'possible', 'brandDependent'],
  ['Rice, sunflower oil, glucose syrup, zorbo seeds', 'sesame', 'possible', 'brandDependent'],
  ['Pasta: 40%, rice, water', 'wheat', 'contains', 'ingredient'],
  ['Rice. May contain chocolate.', 'milk', 'possible', 'brandDependent'],
  ['Rice, pistachios', 'cashew', 'possible', 'closeRelative'],
  ['Tomatoes, mozarela', 'milk', 'possible', 'nearMiss'],
  ['Tomatoes, vegan cheese', 'milk', 'possible', 'imitation'],
  ['Corn, butter flavour. Dairy free.', 'milk', 'possible', 'flavourName'],
  ['Water, peas. A substitute for butter.', 'milk', 'possible', 'imitation'],
  ['Corn, butter flavour.', 'milk', 'contains', 'ingredient'],
  ['Corn, butter. Dairy free.', 'milk', 'contains', 'ingredient'],
])('%j for a %s allergy is %s (%s)', (text, name, level, reason) => {
  expect(findWarning(text, createCustomAllergen(name))).toMatchObject({ level, reason });
});

test.each([
  ['Beef, breadcrumbs (wheat), salt', 'milk'],
  ['Noodles {wheat flour, water}, salt', 'egg'],
  ['Cracker: wheat flour, palm oil, salt.', 'sesame'],
  ['Chocolate* 20% (cocoa, sugar, zorbo), rice, water', 'milk'],
  ['Chocolate (cocoa, sugar), rice. The chocolate has 50% cocoa solids.', 'milk'],
  ['Rice, dark chocolate. Free from milk.', 'milk'],
  ['Almonds (nuts), salt', 'cashew'],
  ['Coconut, salt. Contains tree nuts (coconut).', 'cashew'],
  ['Sourdough (rice flour, water), salt', 'wheat'],
  ['Sugar, modified starch', 'gluten'],
  ['Sugar, emulsifier: lecithins (sunflower)', 'egg'],
  ['Sugar, soya lecithin (E322)', 'egg'],
  ['Sugar, lecithin. Contains: soy.', 'egg'],
  ['Rice, beef stock (flavour, salt)', 'gluten'],
  ['Rice, chocolate 20%, (cocoa, sugar)', 'milk'],
  ['Dark chocolate. Ingredients: cocoa, sugar', 'milk'],
  ['Cocoa, sugar. Cocoa: 70% minimum in the chocolate.', 'milk'],
])('%j specifies its sub-ingredients, so %s is not inferred', (text, name) => {
  expect(getVerdict(text, createCustomAllergen(name))).toBe('noMatch');
});

test.each([
  ['Dark chocolate (may contain nuts, peanuts and sesame), rice', 'milk'],
  ['Oats (gluten free), stock', 'gluten'],
  ['Chocolate: 20%, rice, sugar', 'milk'],
  ['Rice, chocolate. Sauce ingredients: water, sugar', 'milk'],
  ['Rice, dark chocolate. Lactose free.', 'milk'],
  ['Sausage (contains wheat), rice', 'beef'],
])('%j leaves %s possible', (text, name) => {
  expect(getVerdict(text, createCustomAllergen(name))).toBe('possible');
});
