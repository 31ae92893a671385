import { checkLabel, createLabel, findWarning } from './labelFixtures';
import { createCommonAllergen, createCustomAllergen } from '../foods/createAllergen';

const getTagAllergens = fields => checkLabel(createLabel('', fields), []).otherAllergens;

test.each([
  ['en:celery', 'celery'],
  ['en:gluten', 'gluten'],
  ['en:crustaceans', 'crustaceans'],
  ['en:eggs', 'egg'],
  ['en:fish', 'fish'],
  ['en:lupin', 'lupin'],
  ['en:milk', 'milk'],
  ['en:molluscs', 'molluscs'],
  ['en:mustard', 'mustard'],
  ['en:peanuts', 'peanut'],
  ['en:sesame-seeds', 'sesame'],
  ['en:soybeans', 'soy'],
  ['en:sulphur-dioxide-and-sulphites', 'sulphites'],
  ['en:nuts', 'treeNuts'],
  ['fr:avoine', 'gluten'],
  ['en:fruits-a-coque', 'treeNuts'],
  ['de:hühnereiweiß', 'egg'],
  ['pl:mleko', 'milk'],
])('the allergen tag %s is %s', (tag, key) => {
  expect(getTagAllergens({ allergenTags: [tag] })).toEqual([key]);
});

test('the tag en:none does not clear another tag', () => {
  expect(getTagAllergens({ allergenTags: ['en:none', 'en:milk', 'en:milk'] })).toEqual(['milk']);
});

test('the tag en:none does not replace an ingredient list', () => {
  const label = createLabel('', { allergenTags: ['en:none'] });

  expect(checkLabel(label, [createCommonAllergen('milk')]).verdict).toBe('insufficientData');
});

test('a trace tag is a warning without a cause', () => {
  expect(
    findWarning('Sugar', createCommonAllergen('milk'), { traceTags: ['en:milk'] })
  ).toMatchObject({ level: 'mayContain', reason: 'traceTag', cause: null });
});

test('a gluten tag is a general term for a wheat allergy', () => {
  expect(
    findWarning('', createCustomAllergen('wheat'), { allergenTags: ['en:gluten'] })
  ).toMatchObject({ level: 'mayContain', reason: 'generalTerm' });
});

test('the tree nut tag does not match peanut', () => {
  const fields = { allergenTags: ['en:nuts'] };

  expect(findWarning('Almonds', createCommonAllergen('peanut'), fields)).toBeUndefined();
});

describe('the tree nut tag for a cashew allergy', () => {
  const CASHEW = createCustomAllergen('cashew');

  test('adds nothing when the text names the nuts', () => {
    expect(findWarning('Almonds, salt', CASHEW, { allergenTags: ['en:nuts'] })).toBeUndefined();
  });

  test.each(['Sugar, salt', 'Sugar. May contain almonds.', 'Almonds, sugar and'])(
    'warns when the text is %j',
    text => {
      expect(findWarning(text, CASHEW, { allergenTags: ['en:nuts'] }).level).toBe('mayContain');
    }
  );

  test('always warns as a trace tag', () => {
    expect(findWarning('Almonds', CASHEW, { traceTags: ['en:nuts'] }).reason).toBe('traceTag');
  });
});

test('an ingredient tag warns when the text is in an unsupported language', () => {
  const fields = { language: 'cs', ingredientTags: ['en:pea-protein'] };

  expect(findWarning('Hrachová bílkovina', createCustomAllergen('pea'), fields).reason).toBe('tag');
});

test('the category tags of rice flour are not wheat', () => {
  const ingredientTags = ['en:rice-flour', 'en:flour', 'en:cereal-flour', 'en:cereal'];

  expect(getTagAllergens({ ingredientTags })).toEqual([]);
});
