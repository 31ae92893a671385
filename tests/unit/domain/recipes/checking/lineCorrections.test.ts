import { listCorrectableLines, updateLineClasses } from '@/domain/recipes/checking/lineCorrections';

import { checkText } from '../swapFixtures';

const RECIPE_TEXT = 'Leek bake\nServes 4\n2 leeks, 50 g butter\nChop the leeks.\nBake until soft.';

function listClasses(lineClasses = {}) {
  return listCorrectableLines(checkText(RECIPE_TEXT, [], { lineClasses })).map(
    line => line.lineClass
  );
}

test('lists a line with several ingredients once, and the servings without a class', () => {
  expect(listClasses()).toEqual(['title', null, 'ingredient', 'step', 'step']);
});

test('keeps the order of the text after a correction', () => {
  expect(listClasses({ '1:Bake until soft.': 'title' })).toEqual([
    'heading',
    null,
    'ingredient',
    'step',
    'title',
  ]);
});

test('keeps a chosen heading above a step in the method', () => {
  const { steps } = checkText(RECIPE_TEXT, [], { lineClasses: { '1:Chop the leeks.': 'heading' } });

  expect(steps.map(step => step.lineClass)).toEqual(['stepHeading', 'step']);
});

test('replaces an earlier title and keeps the other corrections', () => {
  expect(updateLineClasses({ a: 'title', b: 'step' }, 'c', 'title')).toEqual({
    b: 'step',
    c: 'title',
  });
});

test('removes a correction', () => {
  expect(updateLineClasses({ a: 'step' }, 'a', null)).toEqual({});
});
