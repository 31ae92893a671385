import { readHeadedSections } from '@/domain/recipes/extraction/readHeadedSections';

const STEPS = ['Chop the leeks.', 'Add the water.', 'Boil until soft.'];

function readMethod(lines) {
  const method = lines.map(line => `<p>${line}</p>`).join('');
  return readHeadedSections(
    `<h3>Ingredients</h3><p>2 leeks</p><p>1 l water</p><h3>Method</h3>${method}`
  ).steps;
}

test('omits the comments below the steps', () => {
  expect(readMethod([...STEPS, '2 Comments', 'I added cream.'])).toEqual(STEPS);
});

test('keeps the steps below a link to the comments', () => {
  expect(readMethod(['Comments', ...STEPS])).toEqual(expect.arrayContaining(STEPS));
});
