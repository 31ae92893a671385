import { adaptRecipe } from './engine';
import { readJson, scoreRows, extractWords, type SetScore } from './scoring';

/** `omitted` is a section marker or metadata such as "Serves 4". `markedStep` has a substitute or a warning. */
type LineResult =
  | 'title'
  | 'heading'
  | 'plain'
  | 'unrecognized'
  | 'warned'
  | 'swapped'
  | 'step'
  | 'markedStep'
  | 'omitted';

interface RecipeRow {
  allergies: string[];
  /** The expected result and the text of each pasted line. */
  lines: [LineResult, string][];
}

interface LineOutcome {
  text: string;
  expected: LineResult;
  actual: LineResult;
}

const WARNING_RESULTS: LineResult[] = ['warned', 'swapped', 'markedStep'];

function getLineResult(
  text: string,
  { title, lines, steps }: ReturnType<typeof adaptRecipe>
): LineResult {
  // The engine removes a step's number and a heading's punctuation.
  const normalizeLine = (value: string) =>
    extractWords(value.replace(/^(?:step )?\d+[.):] /i, '')).join(' ');
  const hasText = (item: { text: string }) => normalizeLine(item.text) === normalizeLine(text);
  const step = steps.find(hasText);
  if (step) {
    return step.hasWarning || step.markedSpans.length > 0 ? 'markedStep' : 'step';
  }
  const line = lines.find(hasText);
  if (!line) {
    return title !== null && hasText({ text: title }) ? 'title' : 'omitted';
  }
  if (line.hasWarning) {
    return line.adaptedText === null ? 'warned' : 'swapped';
  }
  if (line.hasUnrecognizedText) {
    return 'unrecognized';
  }
  return line.state === 'heading' ? 'heading' : 'plain';
}

function getLineOutcomes({ allergies, lines }: RecipeRow): LineOutcome[] {
  const recipe = adaptRecipe(lines.map(([, text]) => text).join('\n'), allergies);
  return lines
    .filter(([, text]) => text !== '')
    .map(([expected, text]) => ({ text, expected, actual: getLineResult(text, recipe) }));
}

export function scoreWholeRecipes(
  directory: string,
  fileName: string,
  targets: { accuracy: number; warningRecall: number }
): SetScore {
  const outcomes = readJson<RecipeRow[]>(directory, fileName).flatMap(getLineOutcomes);
  return scoreRows(fileName, outcomes, [
    {
      name: 'accuracy',
      target: targets.accuracy,
      findFailure: ({ text, expected, actual }) =>
        actual === expected ? null : `expected ${expected}, returned ${actual}: "${text}"`,
    },
    {
      name: 'warningRecall',
      target: targets.warningRecall,
      isApplicable: ({ expected }) => WARNING_RESULTS.includes(expected),
      findFailure: ({ text, actual }) =>
        WARNING_RESULTS.includes(actual) ? null : `no warning: "${text}"`,
    },
  ]);
}
