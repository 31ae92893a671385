import { analyzeLabel } from './labels';
import { readRows, scoreAllergens, type AllergenOutcome, type SetScore } from './scoring';

export interface LabelRow {
  text: string;
  language: string;
  allergens: string[];
  traces: string[];
}

export function getIngredientOutcome({ text, language, allergens }: LabelRow): AllergenOutcome {
  return { text, expected: allergens, contains: analyzeLabel(text, language).contains };
}

export function getTraceOutcome({ text, language, traces }: LabelRow): AllergenOutcome {
  return { text, expected: traces, contains: analyzeLabel(text, language).traces };
}

export function scoreLabels(corpusDirectory: string): SetScore[] {
  const rows = readRows<LabelRow>(corpusDirectory, 'label-texts.jsonl');
  return [
    scoreAllergens(
      'label-texts.jsonl, English',
      rows.filter(row => row.language === 'en').map(getIngredientOutcome),
      { recall: 0.96, precision: 0.82 }
    ),
    scoreAllergens(
      'label-texts.jsonl, fr, de, es, it',
      rows.filter(row => row.language !== 'en').map(getIngredientOutcome),
      { recall: 0.94, precision: 0.85 }
    ),
    scoreAllergens(
      'may-contain.jsonl',
      readRows<LabelRow>(corpusDirectory, 'may-contain.jsonl').map(getTraceOutcome),
      { recall: 0.97, precision: 0.97 }
    ),
  ];
}
