import { buildClinicReport } from '@/documents/clinicReport';
import { buildPdfFileName } from '@/documents/fileName';
import { buildPlanDocument } from '@/documents/planDocument';

import { buildAllergy, buildChild } from '../../../dev/fixtures/children';
import { buildReaction } from '../../../dev/fixtures/diary';
import { buildActionPlan, buildContact } from '../../../dev/fixtures/emergency';
import { buildDoseLog, buildMedicine } from '../../../dev/fixtures/medicines';
import { buildOitDose, buildOitPlan } from '../../../dev/fixtures/oit';
import { buildFoodTrial, buildLadderStep } from '../../../dev/fixtures/trials';
import { createDocumentSource, NOW } from '../../support/documentSources';

const OIT_PLAN = { id: 'oit', childId: 'ada' };
const LADDER = { id: 'ladder', childId: 'ada' };

describe.each([
  ['the plan', buildPlanDocument],
  ['the clinic report', buildClinicReport],
])('%s', (_name, buildDocument) => {
  test('escapes the name of the child', () => {
    const source = createDocumentSource([buildChild('Ada', { name: '<b>Ada</b> & Co' })]);

    expect(buildDocument(source).html).toContain('<h1>&lt;b&gt;Ada&lt;/b&gt; &amp; Co</h1>');
  });

  test('escapes every other free-text field', () => {
    const text = '<em>typed</em>';
    const source = createDocumentSource([
      buildChild('Ada'),
      buildAllergy('ada', text, { notes: text }),
      buildActionPlan('ada', { prescriber: text, mildSteps: [{ key: null, text }] }),
      buildContact('ada', text, { role: text, phone: text }),
      buildMedicine('ada', { name: text, prescribedDose: text, location: text }),
      buildReaction('ada', { id: 'entry', food: text, outcome: text, symptoms: [text] }),
      buildDoseLog('ada', NOW, { drug: text, amount: text, reactionId: 'entry' }),
      buildFoodTrial(LADDER, text, { kind: 'ladder', notes: text }),
      buildLadderStep(LADDER, 0, text),
      buildOitPlan(OIT_PLAN, { food: text, schedule: text, measuredAmount: text }),
      buildOitDose(OIT_PLAN, NOW.toISOString(), { reaction: text, notes: text }),
    ]);

    const { html } = buildDocument(source);

    expect(html).toContain('&lt;em&gt;typed');
    expect(html).not.toContain('<em>');
  });

  test('includes a notice when isAllergyListIncomplete is true', () => {
    const source = createDocumentSource([buildChild('Ada')]);
    source.profile.isAllergyListIncomplete = true;

    expect(buildDocument(source).html).toContain('This allergy list may be incomplete');
  });

  test.each([
    ['GB', 'A4'],
    ['CA', 'Letter'],
  ])('in region %s has the paper size %s', (regionCode, paperSize) => {
    const source = createDocumentSource([buildChild('Ada')], regionCode);

    expect(buildDocument(source).paperSize).toBe(paperSize);
  });
});

test.each([
  ['Ada', 'Ada-plan-2027-01-09.pdf'],
  ['../Zoë #1?', 'Zoë-1-plan-2027-01-09.pdf'],
  ['美咲', '美咲-plan-2027-01-09.pdf'],
  ['🙂', 'plan-2027-01-09.pdf'],
  ['a'.repeat(120), `${'a'.repeat(40)}-plan-2027-01-09.pdf`],
])('builds the file name for childName=%j', (childName, expected) => {
  expect(buildPdfFileName(childName, 'plan', '2027-01-09')).toBe(expected);
});
