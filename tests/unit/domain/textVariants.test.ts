import { join } from 'node:path';

import { adaptRecipe, analyzeLabel, checkLabel } from '../../evaluation/engine';
import { readJson, readRows } from '../../evaluation/scoring';

const SET_DIRECTORY = join(__dirname, '../../evaluation/sets/development');

const recipes = readJson(SET_DIRECTORY, 'recipes.json');
const labels = ['labels.jsonl', 'verdicts.jsonl'].flatMap(name => readRows(SET_DIRECTORY, name));

function getRecipeResults(transformText) {
  return recipes.flatMap(recipe => {
    const text = recipe.lines.map(([, lineText]) => lineText).join('\n');
    const { title, lines, steps } = adaptRecipe(transformText(text), recipe.allergies);
    return [
      title !== null,
      ...lines.map(line => `${line.state} ${line.hasUnrecognizedText} ${line.adaptedText}`),
      ...steps.map(step => `${step.hasWarning} ${step.markedSpans.length}`),
    ];
  });
}

function getLabelResults(transformText) {
  return labels.map(({ text, language, allergy = 'celery' }) => {
    const { contains, traces } = analyzeLabel(transformText(text), language);
    return `[${contains}] [${traces}] ${checkLabel(transformText(text), language, allergy).verdict} ${text}`;
  });
}

const expectedRecipeResults = getRecipeResults(text => text);
const expectedLabelResults = getLabelResults(text => text);

describe.each([
  ['CRLF line endings', text => text.replaceAll('\n', '\r\n')],
  ['CR line endings', text => text.replaceAll('\n', '\r')],
  ['a space at the end of each line', text => text.replace(/$/gm, ' ')],
  ['blank lines at both ends', text => `\n \n${text}\n \n\n`],
  ['no-break spaces', text => text.replaceAll(' ', '\u00a0')],
  ['decomposed accents', text => text.normalize('NFD')],
  ['typographic apostrophes', text => text.replaceAll("'", '’')],
  ['non-breaking hyphens', text => text.replace(/\b-\b/g, '\u2011')],
  ['a byte order mark', text => `\ufeff${text}`],
  ['a NUL at the end of each line', text => text.replace(/$/gm, '\0')],
])('text with %s', (_, transformText) => {
  test('gives the same result for each recipe', () => {
    expect(getRecipeResults(transformText)).toEqual(expectedRecipeResults);
  });

  test('gives the same result for each label', () => {
    expect(getLabelResults(transformText)).toEqual(expectedLabelResults);
  });
});
