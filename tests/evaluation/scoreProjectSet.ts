import { join } from 'node:path';

import { getIngredientOutcome, getTraceOutcome, type LabelRow } from './scoreLabels';
import { scoreAmounts, scoreLines, scoreSwaps } from './scoreRecipes';
import { scoreWholeLabels } from './scoreWholeLabels';
import { scoreWholeRecipes } from './scoreWholeRecipes';
import { readRows, scoreAllergens, type SetScore } from './scoring';
import developmentTargets from './sets/development/targets.json';
import heldOutTargets from './sets/held-out/targets.json';

const TARGETS_BY_SET = { development: developmentTargets, 'held-out': heldOutTargets };

/** Scores one directory of `sets/`. Each metric's target is the minimum that `npm test` accepts. */
export function scoreProjectSet(directoryName: keyof typeof TARGETS_BY_SET): SetScore[] {
  const directory = join(__dirname, 'sets', directoryName);
  const targets = TARGETS_BY_SET[directoryName];
  const labels = readRows<LabelRow>(directory, 'labels.jsonl');
  return [
    scoreLines(directory, 'lines.jsonl', targets.lines),
    scoreAmounts(directory, 'amounts.jsonl', targets.amounts),
    scoreSwaps(directory, 'swaps.jsonl', targets.swaps),
    scoreWholeRecipes(directory, 'recipes.json', targets.recipes),
    scoreAllergens(
      'labels.jsonl, English',
      labels.filter(row => row.language === 'en').map(getIngredientOutcome),
      targets.englishLabels
    ),
    scoreAllergens(
      'labels.jsonl, fr, de, es, it',
      labels.filter(row => row.language !== 'en').map(getIngredientOutcome),
      targets.otherLabels
    ),
    scoreAllergens('labels.jsonl, traces', labels.map(getTraceOutcome), targets.traces),
    scoreWholeLabels(directory, 'verdicts.jsonl', targets.verdicts),
  ].map(score => ({ ...score, setName: `${directoryName}/${score.setName}` }));
}
