import { findAllergens, getVerdict } from './labelFixtures';
import { createCommonAllergen } from '../foods/createAllergen';

const MILK = createCommonAllergen('milk');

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
  ['Rice. No milk in the recipe but we cannot guarantee it.', 'en'],
  ['Rice. Does not contain milk, however traces may be present.', 'en'],
  ['Rice. Dairy free recipe. We cannot guarantee this.', 'en'],
  ['Rice. Dairy free and egg free, but cross contamination is possible.', 'en'],
  ['Rice. Made without milk, but in a factory that handles it.', 'en'],
  ["Rice. We don't use milk, but our suppliers do.", 'en'],
  ["Rice. This isn't made with milk, but we can't promise it's milk free.", 'en'],
  ["Rice. We don't use milk, although it is handled by our co-packer.", 'en'],
  ['Riz. Sans lait. Traces possibles.', 'fr'],
  ['Arroz. Sin leche. Puede contener trazas.', 'es'],
])('the retracted claim in %j is a warning', (text, language) => {
  expect(getVerdict(text, MILK, language)).toBe('mayContain');
});

test.each([
  'Dairy free recipe, but made in a factory that handles it and egg.',
  'Dairy free recipe, but made in a factory that handles it\nand egg.',
  'Dairy free recipe. Made in a factory that handles it, as well as egg.',
  'No milk, but packed in a factory that handles egg and it.',
  'Made without milk, but may contain traces of it and of egg.',
  'Free from milk, but our factory handles this along with egg.',
  'No milk, but made in a factory that handles it in addition to egg.',
  'No milk, but made in a factory that handles it (and egg).',
  'No milk, but made in a factory where it is used with egg.',
  'No milk, although it and egg are handled on site.',
  'Dairy free, but we cannot guarantee this because we handle egg.',
  'Dairy free, but traces may be present, and it may contain egg.',
  "We don't use milk, but our suppliers do, and it may contain egg.",
])('%j warns about the claimed food and the named one', text => {
  expect(findAllergens(`Rice. ${text}`)).toEqual({ contains: [], traces: ['milk', 'egg'] });
});

test.each(['treeNuts', 'milk'])('a plural pronoun beside another food warns about %s', key => {
  const text = 'Rice. Nut free recipe, but made in a factory that handles them and milk.';
  expect(getVerdict(text, createCommonAllergen(key))).toBe('mayContain');
});

test.each([
  'Rice. Dairy free, but it may contain nuts.',
  'Rice. Dairy free, but it is processed in a factory that handles nuts.',
  'Rice. Dairy free, but may contain these allergens: nuts.',
  'Rice. Dairy free, but may contain traces of: nuts.',
  'Rice. Dairy free, but may contain traces (nuts).',
  'Rice. Dairy free, but we make it in a factory that handles nuts.',
  'Rice. Dairy free, but made in a factory, which also handles nuts.',
  'Rice. Dairy free, but made on shared equipment with nuts.',
  'Rice. Dairy free, but made in the same factory as nuts.',
  'Rice. Dairy free, but we cannot guarantee it is nut free.',
  'Rice. Dairy free. Made in a factory that handles nuts and packs them.',
  'Rice. Dairy free. Not suitable for those with a nut allergy.',
  'Rice, salt. Dairy free. Not suitable for those\nwith a nut allergy.',
  'Rice. Dairy free. May contain traces of nuts.',
  'Rice, salt. Dairy free. May contain traces\nof nuts.',
  'Rice. Dairy free. Nut traces may be present.',
  'Rice. Dairy free. Cannot guarantee nut free.',
  'Olives. Dairy free. We cannot guarantee that all stones are removed.',
  'Rice. Dairy free but not suitable for children under 3.',
])('the warning in %j does not retract the claim', text => {
  expect(getVerdict(text, MILK)).toBe('noMatch');
});

test.each([
  ['Almost', 'mayContain'],
  ['Virtually', 'mayContain'],
  ['99%', 'mayContain'],
  ['99.9%', 'mayContain'],
  ['100%', 'noMatch'],
])('"%s dairy free" gives %s', (degree, verdict) => {
  expect(getVerdict(`Rice. ${degree} dairy free.`, MILK)).toBe(verdict);
});
