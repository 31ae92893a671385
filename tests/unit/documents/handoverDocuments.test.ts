import { buildCarerSheet, type CarerSheetSource } from '@/documents/carerSheet';
import { buildChefCardDocument } from '@/documents/chefCardDocument';
import { buildPlanDocument } from '@/documents/planDocument';
import { toConservativeAllergies } from '@/domain/children/conservativeAllergies';
import type { RecordChange } from '@/domain/records/recordChanges';
import { formatPartyMessage } from '@/presenters/handoverText';
import { toKindFields } from '@/schemas/allergy';
import { setEnglishVariant } from '@/translations/englishVariant';

import { buildAllergy, buildChild } from '../../../dev/fixtures/children';
import { buildActionPlan } from '../../../dev/fixtures/emergency';
import { buildMedicine } from '../../../dev/fixtures/medicines';
import { buildOitPlan } from '../../../dev/fixtures/oit';
import { createDocumentSource, NOW } from '../../support/documentSources';

const RENDERERS = {
  plan: (source: CarerSheetSource) => buildPlanDocument(source).html,
  'translated plan': (source: CarerSheetSource) =>
    buildPlanDocument({ ...source, language: 'es' }).html,
  'carer sheet': (source: CarerSheetSource) =>
    buildCarerSheet(source).html.split('<div class="plan')[0]!,
  'chef card': (source: CarerSheetSource) => buildChefCardDocument(source, 'fr').html,
  'party message': formatPartyMessage,
};

function createSource(...changes: RecordChange[]) {
  return createDocumentSource([buildChild('Ada'), ...changes]);
}

/** Returns `record` with `fields` as another phone's live values. */
function addConflict<T extends object>(record: T, fields: Partial<T>): T {
  const options = [{ changeTag: 'other', updatedAt: NOW.toISOString(), fields }];
  return { ...record, conflicts: [{ unitKey: Object.keys(fields).join(), options }] };
}

describe.each(Object.entries(RENDERERS))('the %s', (_name, renderText) => {
  test('lists an unconfirmed allergy', () => {
    const source = createSource(buildAllergy('ada', 'lupin', { confirmed: false }));

    expect(renderText(source)).toContain('Lupin');
  });

  test('lists a free-text allergy as typed', () => {
    expect(renderText(createSource(buildAllergy('ada', 'Zorblax')))).toContain('Zorblax');
  });

  test('omits an outgrown allergy', () => {
    const source = createSource(
      buildAllergy('ada', 'egg'),
      buildAllergy('ada', 'lupin', { outgrownDate: '2026-11-03' })
    );

    expect(renderText(source)).not.toContain('Lupin');
  });

  test('lists both foods of a disputed allergy at its stronger severity', () => {
    const source = createSource(
      buildAllergy('ada', 'lupin', { ...toKindFields('intolerance'), severity: 'mild' })
    );
    source.profile.allergies = toConservativeAllergies([
      addConflict(source.profile.allergies[0]!, {
        allergenKey: 'celery',
        severity: 'anaphylaxisRisk',
      }),
    ]);

    const text = renderText(source);

    expect(text).toMatch(/Lupin.*Celery/s);
    expect(text).toMatch(/anaphylaxis risk|life-threatening/);
  });

  test('says that the allergy list is incomplete', () => {
    const source = createSource(buildAllergy('ada', 'egg'));
    source.profile.isAllergyListIncomplete = true;

    expect(renderText(source)).toContain('may be incomplete');
  });
});

describe.each(['carer sheet', 'party message'] as const)('the %s', name => {
  test('gives the stricter of two disputed "may contain" rules', () => {
    const source = createSource(
      buildAllergy('ada', 'egg'),
      buildActionPlan('ada', { mayContainRule: 'allow' })
    );
    source.plan = addConflict(source.plan, { mayContainRule: 'avoid' });

    expect(RENDERERS[name](source)).toContain('one of these foods, don’t give it');
  });

  test.each([
    ['Rice cakes, cheese sticks', true],
    ['Dairy-free yogurt\nCheddar', true],
    ['Apple slices and yogurt', true],
    ['Dairy-free yogurt, oat milk, apple', false],
  ])('with a milk allergy and suggestedFoods=%j has a warning: %s', (suggestedFoods, expected) => {
    const source = createSource(
      buildAllergy('ada', 'milk'),
      buildActionPlan('ada', { suggestedFoods })
    );

    expect(RENDERERS[name](source).includes('usually contain milk')).toBe(expected);
  });
});

test('the carer sheet gives the longer of two disputed rest times', () => {
  const source = createSource(buildOitPlan({ id: 'oit', childId: 'ada' }, { restHours: 1 }));
  source.oitPlans = [addConflict(source.oitPlans[0]!, { restHours: 3 })];

  expect(buildCarerSheet(source).html).toContain('Rest for 3 hours');
});

test('the plan gives both disputed locations of a device', () => {
  const source = createSource(buildMedicine('ada', { location: 'Bag' }));
  source.medicines = [addConflict(source.medicines[0]!, { location: 'Car' })];

  expect(buildPlanDocument(source).html).toContain('Bag or Car');
});

test('the plan gives both disputed instructions of the doctor', () => {
  const source = createSource(buildActionPlan('ada', { doctorInstructions: 'Two puffs' }));
  source.plan = addConflict(source.plan, { doctorInstructions: 'Six puffs' });

  expect(buildPlanDocument(source).html).toMatch(/Two phones differ.*Two puffs.*Six puffs/s);
});

test.each(['plan', 'carer sheet'] as const)('the %s gives both disputed addresses', name => {
  const source = createSource(buildActionPlan('ada', { homeAddress: '1 Old Road' }));
  source.plan = addConflict(source.plan, { homeAddress: '2 New Road' });

  expect(RENDERERS[name](source)).toContain('1 Old Road or 2 New Road');
});

describe.each([
  ['en-GB', 'international', 'adrenaline'],
  ['en-GB', 'northAmerica', 'epinephrine'],
  ['en-US', 'international', 'epinephrine'],
  ['en-US', 'northAmerica', 'epinephrine'],
] as const)('in %s with template=%s', (variant, template, expected) => {
  beforeEach(() => setEnglishVariant(variant));
  afterEach(() => setEnglishVariant('en-GB'));

  test(`the only English drug name in any output is ${expected}`, () => {
    const source = createSource(
      buildAllergy('ada', 'egg'),
      buildAllergy('ada', 'Rice', toKindFields('fpies')),
      buildMedicine('ada'),
      buildActionPlan('ada', { template })
    );

    const text = Object.values(RENDERERS)
      .map(renderText => renderText(source))
      .join();

    expect(new Set(text.match(/adrenaline|epinephrine/gi))).toEqual(new Set([expected]));
  });
});

test('the last block of the carer sheet has the name and the emergency number', () => {
  expect(RENDERERS['carer sheet'](createSource())).toMatch(/class="reaction".*Ada.*999/s);
});

test('the header of the carer sheet has the emergency number', () => {
  expect(RENDERERS['carer sheet'](createSource())).toMatch(/<header>.*999.*<\/header>/s);
});
