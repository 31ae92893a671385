import { listLabelItems } from '@/domain/labels/listLabelItems';
import { readLabel } from '@/domain/labels/readLabel';

import { createLabel } from './labelFixtures';

const listItems = text => listLabelItems(readLabel(createLabel(text)));

test('separates the ingredients of a wrapped label from its statements and other text', () => {
  const text = `Rice bar\nIngredients: puffed\nrice 12.5%, chocolate (20%) (sugar, cocoa\nbutter), E330.
    Contains: soya. May contain\nnuts. Store in a cool place.`;

  expect(listItems(text)).toEqual({
    ingredients: ['puffed rice 12.5%', 'chocolate', 'sugar', 'cocoa butter', 'E330'],
    statements: ['Contains: soya', 'May contain nuts'],
  });
});

test('keeps an unknown ingredient on a line of its own', () => {
  expect(listItems('Ingredients\nBrown sugar\nZorbo\nSunflower oil').ingredients).toEqual([
    'Brown sugar',
    'Zorbo',
    'Sunflower oil',
  ]);
});
