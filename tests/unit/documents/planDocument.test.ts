import { buildCarerSheet } from '@/documents/carerSheet';
import { buildChefCardDocument } from '@/documents/chefCardDocument';
import { buildPlanDocument } from '@/documents/planDocument';
import { toKindFields } from '@/schemas/allergy';

import { buildAllergy, buildChild } from '../../../dev/fixtures/children';
import { buildActionPlan } from '../../../dev/fixtures/emergency';
import { buildMedicine } from '../../../dev/fixtures/medicines';
import { buildOitPlan } from '../../../dev/fixtures/oit';
import { createDocumentSource } from '../../support/documentSources';
import { rewordSteps } from '../../support/planSteps';

test('each food has its kind, severity and note', () => {
  const source = createDocumentSource([
    buildChild('Ada'),
    buildAllergy('ada', 'milk', {
      ...toKindFields('intolerance'),
      severity: 'mild',
      notes: 'Butter is fine',
    }),
    buildAllergy('ada', 'peanut', { severity: 'anaphylaxisRisk' }),
  ]);

  expect(buildPlanDocument(source).html).toMatch(
    /Peanut.*Allergy, anaphylaxis risk.*Milk.*Intolerance, mild · Butter is fine/s
  );
});

test.each([buildPlanDocument, buildCarerSheet])(
  '%p puts the name and the emergency number in the footer',
  buildDocument => {
    expect(buildDocument(createDocumentSource([buildChild('Ada')])).html).toMatch(
      /@bottom-left \{ content: "Ada · .* · Emergency number: 999"/
    );
  }
);

test('each section heading has the name and the emergency number', () => {
  const { html } = buildPlanDocument(createDocumentSource([buildChild('Ada')]));

  expect(html.match(/<h2>.*?<\/h2>/gs)).toEqual(Array(2).fill(expect.stringMatching(/Ada.*999/s)));
});

test('a French plan never calls an unrecorded medicine "not indicated"', () => {
  const source = createDocumentSource([buildChild('Ada')]);

  expect(buildPlanDocument({ ...source, language: 'fr' }).html).not.toMatch(/indiqué/);
});

test('the injection site is in the wording as well as the drawing', () => {
  const source = createDocumentSource([buildChild('Ada'), buildMedicine('ada')]);

  expect(buildPlanDocument(source).html).toContain('Inject into the outer thigh.');
});

describe('a Spanish plan', () => {
  const severeSteps = rewordSteps({ secondDose: 'Second pen after 10 minutes' });
  const source = createDocumentSource([buildChild('Ada'), buildActionPlan('ada', { severeSteps })]);
  const { html } = buildPlanDocument({ ...source, language: 'es' });

  test('has the English beneath a standard step', () => {
    expect(html).toContain('Administre adrenalina ahora<small lang="en">Give adrenaline now');
  });

  test('has a reworded step as typed, without its standard translation', () => {
    expect(html).toMatch(/Second pen after 10 minutes.*sin traducir/s);
    expect(html).not.toContain('5 minutos');
  });
});

test.each([
  ['es', '2022-09-14', '4 años / 4 years'],
  ['es', '2026-12-01', '1 mes / 1 month'],
  ['fr', '2026-03-01', '10 mois / 10 months'],
  ['fr', '2027-01-02', 'Moins d’un mois / Newborn'],
] as const)('the %s plan of a child born on %s has the age "%s"', (language, dob, expected) => {
  const source = createDocumentSource([buildChild('Ada', { dob })]);

  expect(buildPlanDocument({ ...source, language }).html).toContain(expected);
});

describe('typed markup', () => {
  const text = '"}</style><em>typed';
  const source = createDocumentSource([
    buildChild('Ada', { name: text }),
    buildAllergy('ada', text, { notes: text }),
    buildActionPlan('ada', {
      homeAddress: text,
      doctorInstructions: text,
      suggestedFoods: text,
      carerNotes: text,
    }),
    buildOitPlan({ id: 'oit', childId: 'ada' }, { food: text, clinicRules: text }),
  ]);

  test.each([
    ['carer sheet', buildCarerSheet(source)],
    ['chef card', buildChefCardDocument(source, 'fr')],
  ])('stays text in the %s', (_name, { html }) => {
    expect(html).not.toContain('<em>');
    expect(html.match(/<\/style>/g)).toHaveLength(1);
  });
});
