import { join } from 'node:path';

import { scoreLabelIngredients, scoreLabelTraces } from './scoreLabels';
import { scoreAmounts, scoreLines, scoreSwaps } from './scoreRecipes';
import { scoreWholeLabels } from './scoreWholeLabels';
import { scoreWholeRecipes } from './scoreWholeRecipes';
import type { SetScore } from './scoring';
import developmentTargets from './sets/development/targets.json';
import heldOutTargets from './sets/held-out/targets.json';

const TARGETS_BY_SET = { development: developmentTargets, 'held-out': heldOutTargets };

/** Scores one directory of `sets/`. Each metric's target is the minimum that `npm test` accepts. */
export function scoreProjectSet(directoryName: keyof typeof TARGETS_BY_SET): SetScore[] {
  const directory = join(__dirname, 'sets', directoryName);
  const targets = TARGETS_BY_SET[directoryName];
  return [
    scoreLines(directory, 'lines.jsonl', targets.lines),
    scoreAmounts(directory, 'amounts.jsonl', targets.amounts),
    scoreSwaps(directory, 'swaps.jsonl', targets.swaps),
    scoreWholeRecipes(directory, 'recipes.json', targets.recipes),
    ...scoreLabelIngredients(directory, 'labels.jsonl', targets),
    scoreLabelTraces(directory, 'labels.jsonl', targets.traces),
    scoreWholeLabels(directory, 'verdicts.jsonl', targets.verdicts),
  ].map(score => ({ ...score, setName: `${directoryName}/${score.setName}` }));
}
