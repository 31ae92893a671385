import { getDefaultSteps } from '@/domain/emergency/planSteps';
import type { RecordChange } from '@/domain/records/recordChanges';
import { formatPlanSection } from '@/presenters/planSectionText';
import type { StepKey } from '@/schemas/actionPlan';

import { buildChild } from '../../../dev/fixtures/children';
import { buildActionPlan } from '../../../dev/fixtures/emergency';
import { buildMedicine } from '../../../dev/fixtures/medicines';
import { createDocumentSource, NOW } from '../../support/documentSources';
import { rewordSteps } from '../../support/planSteps';

function getSevereSection(changes: RecordChange[], regionCode?: string) {
  const source = createDocumentSource([buildChild('Ada'), ...changes], regionCode);
  return formatPlanSection(source, 'severeSteps');
}

function getStep(key: StepKey, changes: RecordChange[], regionCode?: string) {
  return getSevereSection(changes, regionCode).steps.find(step => step.key === key)!;
}

test.each([
  ['GB', ['position', 'adrenaline', 'emergencyCall']],
  ['US', ['adrenaline', 'emergencyCall', 'position']],
])('adrenaline comes before the call in the template for %s', (regionCode, expectedKeys) => {
  const { steps } = getSevereSection([], regionCode);

  expect(steps.slice(0, 3).map(step => step.key)).toEqual(expectedKeys);
});

test.each([
  ['US', '911'],
  ['CA', '911'],
  ['GB', '999'],
  ['AU', '000'],
  ['NZ', '111'],
  ['FR', '112'],
  ['CH', '144'],
  ['BR', '192'],
  ['MX', '911'],
  ['JP', '119'],
  ['CN', '120'],
  ['IL', '101'],
])('the call step for %s names %s', (regionCode, number) => {
  expect(getStep('emergencyCall', [], regionCode).title).toBe(
    `Call ${number} and say “anaphylaxis”`
  );
});

test('only the North American template treats mild signs in two body areas as severe', () => {
  const sign = { label: 'Or mild signs', text: 'in two body areas' };

  expect(getSevereSection([], 'US').signs).toContainEqual(sign);
  expect(getSevereSection([], 'GB').signs).not.toContainEqual(sign);
});

test('the North American template says epinephrine', () => {
  expect(getStep('adrenaline', [buildMedicine('ada')], 'US').title).toBe(
    'Give the epinephrine auto-injector now'
  );
});

describe('a plan with a nasal spray', () => {
  const spray = buildMedicine('ada', { kind: 'nasalSpray', name: 'Spray' });

  test('names the spray in the adrenaline step', () => {
    expect(getStep('adrenaline', [spray]).title).toBe('Give the adrenaline nasal spray now');
  });

  test('contains no instruction to inject', () => {
    expect(JSON.stringify(getSevereSection([spray]))).not.toMatch(/inject|thigh/i);
  });
});

test('a plan with both kinds of device names neither', () => {
  const devices = [buildMedicine('ada'), buildMedicine('ada', { kind: 'nasalSpray' })];

  expect(getStep('adrenaline', devices).title).toBe('Give adrenaline now');
});

test('without a device the step shows the fallback instruction', () => {
  expect(getStep('adrenaline', []).details).toEqual([
    'No device is recorded. Use one if it is at hand.',
  ]);
});

test('medicines that have not loaded are not reported as missing', () => {
  const source = { ...createDocumentSource([buildChild('Ada')]), medicines: undefined };

  expect(formatPlanSection(source, 'severeSteps').steps[1]!.details).toEqual([
    'The medicine list hasn’t loaded. Follow the label.',
  ]);
});

test('a used device is not offered', () => {
  const step = getStep('adrenaline', [buildMedicine('ada', { usedAt: NOW.toISOString() })]);

  expect(step.details).toEqual([expect.stringContaining('marked as used')]);
});

test('an expired device follows the in-date one and is still offered', () => {
  const step = getStep('adrenaline', [
    buildMedicine('ada', { location: 'Car', expiry: '2020-01' }),
    buildMedicine('ada', { location: 'Bag' }),
  ]);

  expect(step.details).toEqual([
    'Auto-injector · 0.15 mg · Bag',
    'Auto-injector · 0.15 mg · Car · Expired: use it if no in-date one is at hand',
  ]);
});

describe('a reworded step', () => {
  const severeSteps = getDefaultSteps('international', 'severeSteps').map(step => ({
    ...step,
    text: 'Own words',
  }));
  const plan = buildActionPlan('ada', { severeSteps });

  test('shows the current dose and location', () => {
    const device = buildMedicine('ada', { prescribedDose: '0.3 mg', location: 'School' });

    expect(getStep('adrenaline', [plan, device]).details).toEqual([
      'Auto-injector · 0.3 mg · School',
    ]);
  });

  test('shows the current emergency number', () => {
    expect(getStep('emergencyCall', [plan], 'AU').details).toContain('Emergency number: 000');
  });

  test('keeps the exceptions to lying flat', () => {
    expect(getStep('position', [plan]).note).toMatch(/breathing is hard.*vomiting.*baby/);
  });
});

test('a phone number in a right-to-left step is isolated as left-to-right', () => {
  const severeSteps = rewordSteps({ emergencyCall: 'להתקשר 020 7946 0958' });

  expect(getStep('emergencyCall', [buildActionPlan('ada', { severeSteps })]).title).toContain(
    '\u2066020 7946 0958\u2069'
  );
});

test('edited steps take the order of a newly chosen template', () => {
  const severeSteps = [
    { key: null, text: 'Shout for help' },
    ...getDefaultSteps('international', 'severeSteps'),
  ];

  const { steps } = getSevereSection([
    buildActionPlan('ada', { severeSteps, template: 'northAmerica' }),
  ]);

  expect(steps.slice(0, 4).map(step => step.key)).toEqual([
    null,
    'adrenaline',
    'emergencyCall',
    'position',
  ]);
});
