import { getDefaultPlan } from '@/domain/emergency/actionPlan';
import {
  getDefaultSteps,
  getCustomText,
  getPlanSteps,
  rebaseSteps,
} from '@/domain/emergency/planSteps';

import { rewordSteps } from '../../../support/planSteps';

const PLAN = getDefaultPlan('GB');

describe.each([
  ['northAmerica', 'international'],
  ['international', 'northAmerica'],
] as const)('from template %s to %s', (initialTemplate, template) => {
  const defaultSteps = getDefaultSteps(initialTemplate, 'severeSteps');

  test.each(defaultSteps)('a step added after $key stays after it', anchor => {
    const addedStep = { key: null, text: 'Two puffs' };
    const severeSteps = defaultSteps.flatMap(step => (step === anchor ? [step, addedStep] : step));

    const steps = getPlanSteps({ ...PLAN, template, severeSteps }, 'severeSteps');

    expect(steps[steps.indexOf(addedStep) - 1]).toBe(anchor);
  });
});

test.each([
  ['Hold Ada. Ada’s bag is red.', 'Hold Zoë. Zoë’s bag is red.'],
  ['Call Adam', 'Call Adam'],
])('after a rename from Ada to Zoë, %j reads %j', (text, expected) => {
  expect(getCustomText({ text, childName: 'Ada' }, 'Zoë')).toBe(expected);
});

test('saving keeps a step that another phone reworded while the editor was open', () => {
  const storedPlan = { ...PLAN, severeSteps: rewordSteps({ cpr: 'Remote' }) };

  const steps = rebaseSteps('severeSteps', rewordSteps({ position: 'Local' }), PLAN, storedPlan);

  expect(steps).toEqual(rewordSteps({ position: 'Local', cpr: 'Remote' }));
});
