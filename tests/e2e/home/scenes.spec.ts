import { buildChild } from '../../../dev/fixtures/children';
import { defineScenes } from '../support/scenes';

defineScenes('home', [
  { name: 'filled', expectedText: 'Swap a recipe', isFilled: true },
  {
    name: 'empty',
    dataSet: { changes: [buildChild('Ada')] },
    expectedText: 'No allergies added yet',
  },
  { name: 'large-family', dataSet: 'largeFamily', expectedText: '7 more', isFilled: true },
]);
