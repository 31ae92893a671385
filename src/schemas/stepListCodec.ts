import { STEP_KEYS, type PlanStep, type StepKey, type StepListName } from './actionPlan';
import type { EntryCodec } from './recordDefinition';

const REMOVED_ENTRY = 'removed';
const POSITION_PREFIX = 'position:';
const ADDED_PREFIX = 'added:';

/** `index` counts from the standard step with `anchorKey`, or from the start if that is null. */
interface StepPosition {
  anchorKey: StepKey | null;
  index: number;
}

/** A step that a format 1 release added has no `id`. Its text and repetition identify it. */
export function getAddedStepId(step: PlanStep, steps: PlanStep[]): string {
  return step.id ?? `${steps.filter(({ text }) => text === step.text).indexOf(step)}:${step.text}`;
}

function toEntries(steps: PlanStep[], standardKeys: StepKey[]): Record<string, unknown> {
  const removedKeys = standardKeys.filter(key => !steps.some(step => step.key === key));
  const entries: Record<string, unknown> = Object.fromEntries(
    removedKeys.map(key => [key, REMOVED_ENTRY])
  );
  let position: StepPosition = { anchorKey: null, index: 0 };
  for (const step of steps) {
    if (step.key === null) {
      const id = getAddedStepId(step, steps);
      entries[ADDED_PREFIX + id] = { ...step, id };
      entries[POSITION_PREFIX + id] = position;
      position = { ...position, index: position.index + 1 };
    } else {
      if (step.text !== null) {
        entries[step.key] = step;
      }
      position = { anchorKey: step.key, index: 0 };
    }
  }
  return entries;
}

function fromEntries(entries: Record<string, unknown>, standardKeys: StepKey[]): PlanStep[] {
  const lastPosition: StepPosition = { anchorKey: standardKeys.at(-1) ?? null, index: 0 };
  const addedSteps = Object.keys(entries)
    .filter(name => name.startsWith(ADDED_PREFIX))
    .sort()
    .map(name => entries[name] as PlanStep)
    // A position is missing when one phone removed the step and another reworded it.
    .map(step => ({
      step,
      ...((entries[POSITION_PREFIX + step.id] ?? lastPosition) as StepPosition),
    }))
    .sort((first, second) => first.index - second.index);

  return [null, ...standardKeys].flatMap(key => [
    ...(key === null || entries[key] === REMOVED_ENTRY
      ? []
      : [(entries[key] ?? { key, text: null }) as PlanStep]),
    ...addedSteps.filter(({ anchorKey }) => anchorKey === key).map(({ step }) => step),
  ]);
}

/** Makes each reworded, removed or added step of a list one merge unit. */
export function createStepListCodec(listName: StepListName): EntryCodec {
  const standardKeys = STEP_KEYS.international[listName];
  return {
    toEntries: value => (Array.isArray(value) ? toEntries(value as PlanStep[], standardKeys) : {}),
    fromEntries: entries =>
      Object.keys(entries).length > 0 ? fromEntries(entries, standardKeys) : null,
  };
}
