import { getRecordVariants } from '@/domain/records/fieldValues';
import {
  STEP_KEYS,
  STEP_LIST_NAMES,
  type PlanStep,
  type PlanTemplate,
  type StepKey,
  type StepListName,
} from '@/schemas/actionPlan';
import { createStepListCodec } from '@/schemas/stepListCodec';

import type { PlanFields } from './actionPlan';

const REQUIRED_STEP_KEYS: (StepKey | null)[] = [...STEP_KEYS.international.severeSteps, 'watch'];

/** A required step can be reworded but not removed. */
export function isRequiredStep(key: StepKey | null): boolean {
  return REQUIRED_STEP_KEYS.includes(key);
}

export function getDefaultSteps(template: PlanTemplate, listName: StepListName): PlanStep[] {
  return STEP_KEYS[template][listName].map(key => ({ key, text: null }));
}

/** Standard steps follow `plan.template`. An added step stays after the step that it follows. */
export function getPlanSteps(plan: PlanFields, listName: StepListName): PlanStep[] {
  const storedSteps = plan[listName] ?? getDefaultSteps(plan.template, listName);
  const anchorKeys = storedSteps.map(
    (_, index) => storedSteps.slice(0, index + 1).findLast(step => step.key !== null)?.key
  );
  return [undefined, ...STEP_KEYS[plan.template][listName]].flatMap(key =>
    storedSteps.filter((_, index) => anchorKeys[index] === key)
  );
}

/** `otherVersions` holds the other live wordings, and is absent unless two phones disagree. */
export type LiveStep = PlanStep & { otherVersions?: PlanStep[] };

/** Returns the steps that any live version of the list has, with every live wording of each. */
export function getLiveSteps(plan: PlanFields, listName: StepListName): LiveStep[] {
  const [steps = [], ...otherLists] = getRecordVariants(plan, [listName]).map(
    (variant): LiveStep[] => getPlanSteps(variant, listName)
  );
  for (const [otherIndex, otherStep] of otherLists.flatMap(list => [...list.entries()])) {
    const index = steps.findIndex(({ key, id }) => (key ?? id) === (otherStep.key ?? otherStep.id));
    const step = steps[index];
    if (!step) {
      steps.splice(otherIndex, 0, otherStep);
    } else if (step.text !== otherStep.text) {
      steps[index] = { ...step, otherVersions: [...(step.otherVersions ?? []), otherStep] };
    }
  }
  return steps;
}

/** Returns the anaphylaxis step with `key`, which has the parent's text if it was reworded. */
export function getSevereStep(plan: PlanFields, key: StepKey): LiveStep {
  return getLiveSteps(plan, 'severeSteps').find(step => step.key === key) ?? { key, text: null };
}

/** True when a parent wrote any live wording of `step`. */
export function hasCustomText({
  text,
  otherVersions,
}: Pick<LiveStep, 'text' | 'otherVersions'>): boolean {
  return text !== null || otherVersions !== undefined;
}

/** Returns the steps that a parent reworded or added. */
export function getCustomSteps(plan: PlanFields): LiveStep[] {
  return STEP_LIST_NAMES.flatMap(listName => getLiveSteps(plan, listName)).filter(hasCustomText);
}

/** Returns the parent's `text`, with the name that the child had then replaced by `currentName`. */
export function getCustomText(
  { text, childName }: Pick<PlanStep, 'text' | 'childName'>,
  currentName: string
): string {
  const customText = text ?? '';
  if (!childName) {
    return customText;
  }
  return customText.replaceAll(childName, (match, index: number) => {
    const adjacentCharacters =
      customText.charAt(index - 1) + customText.charAt(index + match.length);
    return /\p{L}/u.test(adjacentCharacters) ? match : currentName;
  });
}

/** Applies the steps in which `editedSteps` differs from `initialPlan` to `storedPlan`. */
export function rebaseSteps(
  listName: StepListName,
  editedSteps: PlanStep[] | null,
  initialPlan: PlanFields,
  storedPlan: PlanFields
): PlanStep[] | null {
  const isEqual = (first: unknown, second: unknown): boolean =>
    JSON.stringify(first) === JSON.stringify(second);
  if (isEqual(initialPlan[listName], storedPlan[listName])) {
    return editedSteps;
  }
  const codec = createStepListCodec(listName);
  const initialEntries = codec.toEntries(initialPlan[listName]);
  const editedEntries = codec.toEntries(editedSteps);
  const isEdited = (name: string): boolean => !isEqual(editedEntries[name], initialEntries[name]);
  const entries = [
    ...Object.entries(codec.toEntries(storedPlan[listName])).filter(([name]) => !isEdited(name)),
    ...Object.entries(editedEntries).filter(([name]) => isEdited(name)),
  ];
  return codec.fromEntries(Object.fromEntries(entries)) as PlanStep[] | null;
}

/** Returns null when `steps` equal the defaults, which are never stored. */
export function toStoredSteps(
  steps: PlanStep[],
  template: PlanTemplate,
  listName: StepListName
): PlanStep[] | null {
  const isUnedited =
    steps.length === STEP_KEYS[template][listName].length &&
    steps.every(step => step.text === null);
  return isUnedited ? null : steps;
}
