import { resolveChoices, updateChoices } from '@/domain/recipes/swapChoices';

import { swapText } from './swapFixtures';

const [milkLine] = resolveChoices(swapText('200 ml milk', ['milk']), {});
const SOYA_CHOICE = updateChoices({}, milkLine.key, milkLine.line.suggestions[1].ruleId);

function getChosenNames(text, allergies) {
  return resolveChoices(swapText(text, allergies), SOYA_CHOICE).map(
    line => line.chosenSuggestion?.name
  );
}

test('keeps a choice when a line is inserted above it', () => {
  expect(getChosenNames('2 leeks\n200 ml milk', ['milk'])).toEqual([
    undefined,
    'Unsweetened soya drink',
  ]);
});

test('applies a choice to one of two identical lines', () => {
  expect(getChosenNames('200 ml milk\n200 ml milk', ['milk'])).toEqual([
    'Unsweetened soya drink',
    'Oat drink',
  ]);
});

test('falls back to Option 1 when the choice is no longer offered', () => {
  expect(getChosenNames('200 ml milk', ['milk', 'soy'])).toEqual(['Oat drink']);
});
