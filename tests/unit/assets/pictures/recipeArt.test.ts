import { getRecipePicture } from '@/assets/pictures/recipeArt';

test.each([
  ['Ada’s birthday cake', 'birthdayCake'],
  ['Pasta salad', 'salad'],
  ['Pizza with green salad', 'pizza'],
  ['BLUEBERRY MUFFINS', 'cupcake'],
  ['Sunday roast chicken', 'chicken'],
  ['Gran’s special', 'genericFood'],
])('the picture of "%s" is %s', (title, expected) => {
  expect(getRecipePicture(title)).toBe(expected);
});
