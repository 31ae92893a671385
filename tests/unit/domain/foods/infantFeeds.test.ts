import { getAllergens } from './getAllergens';

test.each([
  ['100ml breast milk', [], []],
  ['60 ml expressed breastmilk', [], []],
  ['3 scoops Nutramigen', ['milk'], ['soy', 'fish']],
  ['Aptamil Pepti formula', ['milk'], ['soy', 'fish']],
  ['Neocate LCP infant formula', [], ['soy', 'fish']],
  ['SMA Alfamino milk', [], ['soy', 'fish']],
  ['prescribed formula', [], ['milk', 'soy', 'fish']],
  ['soya formula', ['soy'], ['fish']],
])('%s contains %j and may contain %j', (text, contains, possible) => {
  expect(getAllergens(text)).toEqual({ contains, possible });
});

test.each([
  'Aptamil Comfort',
  'HA formula',
  'lactose-free formula',
  'goat formula',
  'breast milk or formula',
  'chicken breast milk flour',
])('%s contains milk', text => {
  expect(getAllergens(text).contains).toContain('milk');
});
