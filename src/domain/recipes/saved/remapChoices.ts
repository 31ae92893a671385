import type { LineClasses, SwapChoices } from '@/schemas/recipe';

import { indexLines } from '../parsing/indexLines';
import { parseRecipeText } from '../parsing/parseRecipeText';

/** Groups the keys of the ingredient lines by the foods that they name. */
function groupLineKeys(text: string, lineClasses: LineClasses): Map<string, string[]> {
  const keysByFoods = new Map<string, string[]>();
  for (const [key, { analysis, lineClass }] of indexLines(
    parseRecipeText(text, lineClasses).lines
  )) {
    const foods = [lineClass, ...analysis.matches.map(match => match.key)].join();
    keysByFoods.set(foods, [...(keysByFoods.get(foods) ?? []), key]);
  }
  return keysByFoods;
}

/** Moves each choice to the line of `newText` that has the same foods, whatever its amount. */
export function remapChoices(
  {
    rawText,
    choices,
    lineClasses,
  }: { rawText: string; choices: SwapChoices; lineClasses: LineClasses },
  newText: string
): SwapChoices {
  const newGroups = groupLineKeys(newText, lineClasses);
  const newKeyByOldKey = new Map<string, string | undefined>();
  for (const [foods, oldKeys] of groupLineKeys(rawText, lineClasses)) {
    const newKeys = newGroups.get(foods) ?? [];
    const editedKeys = newKeys.filter(key => !oldKeys.includes(key));
    // Lines that were only reordered keep their keys.
    const isMappedByIndex = newKeys.length === oldKeys.length && editedKeys.length > 0;
    for (const [index, key] of oldKeys.entries()) {
      const matchingKey = newKeys.includes(key) ? key : editedKeys.shift();
      newKeyByOldKey.set(key, isMappedByIndex ? newKeys[index] : matchingKey);
    }
  }
  return Object.fromEntries(
    Object.entries(choices).flatMap(([partKey, choice]) => {
      const [lineKey = ''] = partKey.split('\n');
      const newKey = newKeyByOldKey.get(lineKey);
      return newKey ? [[newKey + partKey.slice(lineKey.length), choice]] : [];
    })
  );
}
