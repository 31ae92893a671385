import { FOOD_KEYS } from '@/domain/foods/catalog';
import { getFoodName, isBaseFood } from '@/domain/foods/foodGraph';
import { resolveAllergen } from '@/domain/foods/resolveAllergen';
import { runTimeSlice } from '@/domain/foods/runTimeSlice';
import { ENGLISH_VOCABULARY } from '@/domain/foods/vocabulary/english';
import { VocabularyIndex } from '@/domain/foods/vocabulary/vocabularyIndex';

import { createCustomAllergen } from './createAllergen';

function createObservedIndex() {
  const stemWord = jest.fn(ENGLISH_VOCABULARY.stemWord);
  return { stemWord, index: new VocabularyIndex({ ...ENGLISH_VOCABULARY, stemWord }) };
}

test('a lookup indexes only its own partition', () => {
  const { index, stemWord } = createObservedIndex();

  expect(index.getMeaning('cashew')).toEqual({ type: 'food', key: 'cashew' });
  expect(stemWord.mock.calls.map(([word]) => word)).not.toContain('spinach');
});

test('a lookup in the middle of the preparation finds a later entry', () => {
  const { index } = createObservedIndex();
  index.prepare().next();

  expect(index.getMeaning('spinach')).toEqual({ type: 'food', key: 'spinach' });
});

test('a prepared index does no further indexing', () => {
  const { index, stemWord } = createObservedIndex();
  const steps = index.prepare();
  while (runTimeSlice(steps)) {}
  stemWord.mockClear();

  expect(index.getMeaning('sour cream')).toEqual({ type: 'food', key: 'sourCream' });
  expect(stemWord).not.toHaveBeenCalled();
});

test('an allergy that is only a food name resolves without the index', () => {
  jest.isolateModules(() => {
    const english = jest.requireActual('@/domain/foods/vocabulary/english');
    const getEntries = jest.spyOn(english.ENGLISH_VOCABULARY, 'getEntries');
    const resolver = jest.requireActual('@/domain/foods/resolveAllergen');

    const { foodKeys } = resolver.resolveAllergen(createCustomAllergen('Brazil nuts'));

    expect(foodKeys).toEqual(['brazilNut']);
    expect(getEntries).not.toHaveBeenCalled();
  });
});

test('each food name resolves to the same foods with and without the index', () => {
  for (const name of FOOD_KEYS.filter(isBaseFood).map(getFoodName)) {
    expect(resolveAllergen(createCustomAllergen(name))).toEqual(
      resolveAllergen(createCustomAllergen(`${name} allergy`))
    );
  }
});
