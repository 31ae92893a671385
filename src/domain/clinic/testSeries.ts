import { tokenizeText } from '@/domain/foods/tokenizeText';
import { ENGLISH_VOCABULARY } from '@/domain/foods/vocabulary/english';
import type { TestResult } from '@/schemas/clinic';

/** Comparable results, newest first. */
export type TestSeries = [TestResult, ...TestResult[]];

export interface FoodTests {
  food: string;
  seriesList: TestSeries[];
}

/** Ignores case, spaces and plurals, but not synonyms: egg white and egg yolk are separate tests. */
function normalizeName(name: string): string {
  return (
    tokenizeText(name, ENGLISH_VOCABULARY)
      .map(token => token.value)
      .join('') || name
  );
}

function groupResults(results: TestResult[], getKey: (result: TestResult) => string): TestSeries[] {
  return [...Map.groupBy(results, getKey).values()] as TestSeries[];
}

/** Groups `results`, which must be newest first, by food and then by kind and component. */
export function groupTestResults(results: TestResult[]): FoodTests[] {
  return groupResults(results, result => normalizeName(result.food)).map(foodResults => ({
    food: foodResults[0].food,
    seriesList: groupResults(foodResults, result => result.kind + normalizeName(result.component)),
  }));
}
