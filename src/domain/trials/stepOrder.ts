import { buildUpdate, type UpdateChange } from '@/domain/records/recordChanges';
import type { LadderStep } from '@/schemas/foodTrial';

/** Two devices can assign the same `order`. The id resolves the tie identically on both. */
export function sortSteps(steps: LadderStep[]): LadderStep[] {
  return [...steps].sort(
    (first, second) => first.order - second.order || (first.id < second.id ? -1 : 1)
  );
}

export function getNextStepOrder(steps: LadderStep[]): number {
  return Math.max(-1, ...steps.map(step => step.order)) + 1;
}

/**
 * Swaps the sorted steps at `index` and `index + 1`. Only those two are updated, unless equal
 * orders require a renumbering.
 */
export function buildStepSwap(steps: LadderStep[], index: number): UpdateChange[] {
  const orders = steps.map(step => step.order);
  const hasEqualOrders = new Set(orders).size < orders.length;
  const swappedSteps = [...steps];
  swappedSteps.splice(index, 2, ...steps.slice(index, index + 2).reverse());

  return swappedSteps.flatMap((step, stepIndex) => {
    const order = hasEqualOrders ? stepIndex : orders[stepIndex];
    return order === step.order ? [] : buildUpdate(step, { order });
  });
}
