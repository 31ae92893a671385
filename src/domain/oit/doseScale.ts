const MAX_LINEAR_SECTION_COUNT = 4;
const STEP_MANTISSAS = [1, 2, 4, 5];

/** From this ratio of largest to smallest dose, a linear axis would draw the smallest as zero. */
const MIN_LOGARITHMIC_RATIO = 100;

export interface DoseScale {
  isLogarithmic: boolean;
  /** The doses of the evenly spaced grid lines, ascending from 0. */
  ticks: number[];
  /** Returns the height of `doseMg` in grid sections: `ticks[n]` has the height n. */
  getHeight: (doseMg: number) => number;
}

/** `toPrecision` removes floating-point error such as 0.30000000000000004. */
function createTicks(tickCount: number, getTick: (index: number) => number): number[] {
  return Array.from({ length: tickCount }, (_, index) => Number(getTick(index).toPrecision(6)));
}

function createLinearScale(maxDoseMg: number): DoseScale {
  const minStep = maxDoseMg / MAX_LINEAR_SECTION_COUNT;
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = magnitude * (STEP_MANTISSAS.find(value => value * magnitude >= minStep) ?? 10);
  return {
    isLogarithmic: false,
    ticks: createTicks(Math.ceil(maxDoseMg / step) + 1, index => index * step),
    getHeight: doseMg => doseMg / step,
  };
}

/** The baseline represents 0, one section below the smallest power of ten. */
function createLogarithmicScale(minDoseMg: number, maxDoseMg: number): DoseScale {
  const minExponent = Math.floor(Math.log10(minDoseMg));
  const exponentCount = Math.ceil(Math.log10(maxDoseMg)) - minExponent + 1;
  return {
    isLogarithmic: true,
    ticks: [0, ...createTicks(exponentCount, index => 10 ** (minExponent + index))],
    getHeight: doseMg => (doseMg === 0 ? 0 : Math.log10(doseMg) - minExponent + 1),
  };
}

export function createDoseScale(dosesMg: number[]): DoseScale {
  const positiveDosesMg = [...new Set(dosesMg)].filter(doseMg => doseMg > 0);
  if (positiveDosesMg.length === 0) {
    return createLinearScale(MAX_LINEAR_SECTION_COUNT);
  }
  const minDoseMg = Math.min(...positiveDosesMg);
  const maxDoseMg = Math.max(...positiveDosesMg);
  return maxDoseMg / minDoseMg >= MIN_LOGARITHMIC_RATIO
    ? createLogarithmicScale(minDoseMg, maxDoseMg)
    : createLinearScale(maxDoseMg);
}
