import { getSectionIds } from '@/domain/emergency/planSections';
import type { RecordChange } from '@/domain/records/recordChanges';
import { formatPlanSection } from '@/presenters/planSectionText';
import { toKindFields, type AllergyKind } from '@/schemas/allergy';

import { buildAllergy, buildChild } from '../../../dev/fixtures/children';
import { buildActionPlan } from '../../../dev/fixtures/emergency';
import { buildMedicine } from '../../../dev/fixtures/medicines';
import { createDocumentSource, NOW } from '../../support/documentSources';

function createSource(kind: AllergyKind, ...changes: RecordChange[]) {
  return createDocumentSource([
    buildChild('Ada'),
    buildAllergy('ada', 'Rice', toKindFields(kind)),
    ...changes,
  ]);
}

function formatWholePlan(source: ReturnType<typeof createSource>) {
  return JSON.stringify(getSectionIds(source).map(id => formatPlanSection(source, id)));
}

test.each([
  ['immediate', ['severeSteps', 'mildSteps']],
  ['fpies', ['fpiesSevere', 'fpiesMild', 'suddenSigns']],
  ['delayed', ['delayed', 'suddenSigns']],
  ['coeliac', ['digestive', 'suddenSigns']],
  ['intolerance', ['digestive', 'suddenSigns']],
] as const)('a plan for only kind=%s has the sections %j', (kind, expectedIds) => {
  expect(getSectionIds(createSource(kind))).toEqual(expectedIds);
});

test.each([
  ['a quick allergy', buildAllergy('ada', 'egg', { severity: 'mild', confirmed: false })],
  [
    'an anaphylaxis risk',
    buildAllergy('ada', 'egg', { subtype: 'fpies', severity: 'anaphylaxisRisk' }),
  ],
  ['a device', buildMedicine('ada')],
  ['a used device', buildMedicine('ada', { usedAt: NOW.toISOString() })],
])('FPIES with %s has the anaphylaxis sections first', (_description, change) => {
  expect(getSectionIds(createSource('fpies', change))).toEqual([
    'severeSteps',
    'mildSteps',
    'fpiesSevere',
    'fpiesMild',
  ]);
});

describe('missing records keep the anaphylaxis steps', () => {
  const source = createSource('fpies');

  test.each([
    ['medicines', { medicines: undefined }],
    ['unreadable records', { hasUnreadableRecords: true }],
    ['allergies', { profile: { ...source.profile, isAllergyListIncomplete: true } }],
  ])('%s', (_description, fields) => {
    expect(getSectionIds({ ...source, ...fields })[0]).toBe('severeSteps');
  });
});

test('a plan for only FPIES names the food and advises no antihistamine', () => {
  const text = formatWholePlan(createSource('fpies'));

  expect(text).toMatch(/Rice.*say “FPIES”.*do not treat FPIES/);
  expect(text).not.toMatch(/Give the prescribed antihistamine/);
});

test('a mixed plan says to give adrenaline if unsure, not what it does not treat', () => {
  const text = formatWholePlan(createSource('fpies', buildMedicine('ada')));

  expect(text).toMatch(/If unsure, give adrenaline/);
  expect(text).not.toMatch(/do not treat FPIES/);
});

test('a custom step stays on a plan without the anaphylaxis sections', () => {
  const plan = buildActionPlan('ada', { mildSteps: [{ key: null, text: 'Give ondansetron' }] });

  expect(formatWholePlan(createSource('fpies', plan))).toMatch(/Give ondansetron/);
});
