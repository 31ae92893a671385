import { scoreLabelIngredients, scoreLabelTraces } from './scoreLabels';
import {
  scoreAmounts,
  scoreIngredientNames,
  scoreLines,
  scorePages,
  scoreSwaps,
} from './scoreRecipes';
import type { SetScore } from './scoring';

/** Scores the corpus of real text, which is not in this repository. */
export function scoreCorpus(directory: string): SetScore[] {
  return [
    scoreLines(directory, 'recipe-line-allergens.jsonl', {
      recall: 0.98,
      precision: 0.97,
      flaggedRate: 1,
      recognizedRate: 0.9,
    }),
    scoreLines(directory, 'hard-lines.jsonl', {
      warningRecall: 0.85,
      precision: 0.9,
      flaggedRate: 0.97,
    }),
    scoreIngredientNames(directory, 'ingredient-allergens.jsonl', {
      warningRecall: 0.93,
      precision: 0.95,
      flaggedRate: 0.99,
    }),
    scoreSwaps(directory, 'swap-cases.jsonl', { screening: 1, coverage: 0.95 }),
    scoreAmounts(directory, 'ingredient-lines.jsonl', { accuracy: 0.994 }),
    scorePages(directory, { accuracy: 0.77 }),
    ...scoreLabelIngredients(directory, 'label-texts.jsonl', {
      englishLabels: { recall: 0.96, precision: 0.82 },
      otherLabels: { recall: 0.94, precision: 0.85 },
    }),
    scoreLabelTraces(directory, 'may-contain.jsonl', { recall: 0.97, precision: 0.97 }),
  ];
}
