import { analyzeLabel } from './engine';
import { readRows, scoreAllergens, type AllergenTargets, type SetScore } from './scoring';

interface LabelRow {
  text: string;
  language: string;
  allergens: string[];
  traces: string[];
}

function getIngredientOutcome({ text, language, allergens }: LabelRow) {
  return { text, expected: allergens, contains: analyzeLabel(text, language).contains };
}

function getTraceOutcome({ text, language, traces }: LabelRow) {
  return { text, expected: traces, contains: analyzeLabel(text, language).traces };
}

export function scoreLabelIngredients(
  directory: string,
  fileName: string,
  targets: Record<'englishLabels' | 'otherLabels', AllergenTargets>
): SetScore[] {
  const rows = readRows<LabelRow>(directory, fileName);
  return [
    scoreAllergens(
      `${fileName}, English`,
      rows.filter(row => row.language === 'en').map(getIngredientOutcome),
      targets.englishLabels
    ),
    scoreAllergens(
      `${fileName}, fr, de, es, it`,
      rows.filter(row => row.language !== 'en').map(getIngredientOutcome),
      targets.otherLabels
    ),
  ];
}

export function scoreLabelTraces(directory: string, fileName: string, targets: AllergenTargets) {
  const rows = readRows<LabelRow>(directory, fileName);
  return scoreAllergens(`${fileName}, traces`, rows.map(getTraceOutcome), targets);
}
