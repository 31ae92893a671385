const BATCH_SCALES = [0.25, 0.5, 1, 1.5, 2, 3, 4];
/** Above this yield, one more or less changes no amount by enough to measure. */
const MAX_STEPPED_SERVING_COUNT = 12;
const MAX_SERVING_COUNT = 48;

/** Returns the scales that the servings stepper offers, in ascending order. */
export function listScales(servingCount: number | null): number[] {
  return servingCount === null || servingCount > MAX_STEPPED_SERVING_COUNT
    ? BATCH_SCALES
    : Array.from({ length: MAX_SERVING_COUNT }, (_, index) => (index + 1) / servingCount);
}
