import type { Child } from './child';

const KG_PER_LB = 0.45359237;

export type WeightFields = Pick<Child, 'weightKg' | 'weightEntry'>;

export type WeightUnit = NonNullable<Child['weightEntry']>['unit'];

/** Returns the unit and date of the current weight, or null if they are unknown. */
export function getWeightEntry({ weightKg, weightEntry }: WeightFields): Child['weightEntry'] {
  return weightEntry?.weightKg === weightKg ? weightEntry : null;
}

/** Two decimals let `fromKilograms` return a weight in pounds with the decimal that was typed. */
export function toKilograms(weight: number, unit: WeightUnit): number {
  return unit === 'kg' ? weight : Number((weight * KG_PER_LB).toFixed(2));
}

export function fromKilograms(weightKg: number, unit: WeightUnit): number {
  return unit === 'kg' ? weightKg : Number((weightKg / KG_PER_LB).toFixed(1));
}
