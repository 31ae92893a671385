import { expect, test } from '@playwright/test';

import { buildCarerSheet } from '@/documents/carerSheet';
import { buildChefCardDocument } from '@/documents/chefCardDocument';
import { buildPlanDocument } from '@/documents/planDocument';
import { getRegionDefaults } from '@/domain/emergency/regionDefaults';
import { COMMON_ALLERGEN_KEYS } from '@/schemas/allergenKeys';
import { toKindFields } from '@/schemas/allergy';
import { CHEF_CARD_LANGUAGES } from '@/schemas/languages';
import { setEnglishVariant } from '@/translations/englishVariant';

import { BAKED_FORM, buildAllergy, buildChild } from '../../../dev/fixtures/children';
import { buildActionPlan, buildContact } from '../../../dev/fixtures/emergency';
import { buildMedicine } from '../../../dev/fixtures/medicines';
import { buildOitPlan } from '../../../dev/fixtures/oit';
import { buildFullPlan, createDocumentSource } from '../../support/documentSources';
import { rewordSteps } from '../../support/planSteps';
import { printPdf, WEBKIT_SCALE } from '../support/printPdf';

const PIXELS_PER_MM = 96 / 25.4;

const FAMILIES = {
  small: [
    buildChild('Ada'),
    buildAllergy('ada', 'peanut'),
    buildAllergy('ada', 'sesame', { severity: 'mild' }),
    buildMedicine('ada'),
    buildContact('ada', 'Mum'),
    buildContact('ada', 'Dad'),
  ],
  full: [
    ...buildFullPlan(),
    buildOitPlan({ id: 'oit', childId: 'ada' }, { restHours: 2, clinicRules: 'No dose when ill.' }),
  ],
  'long-name': [
    buildChild('Ada', { name: 'Adaeze-Wilhelmina Featherstonehaugh-Okoe' }),
    buildAllergy('ada', 'milk', { toleratedForms: [BAKED_FORM] }),
    buildAllergy('ada', 'Quinoa', {
      ...toKindFields('intolerance'),
      severity: 'mild',
      notes: 'A spoonful is fine',
    }),
    buildMedicine('ada', { kind: 'nasalSpray', name: 'Spray', prescribedDose: '1 mg' }),
    buildContact('ada', 'Mum'),
  ],
  rtl: [
    buildChild('Ada', { name: 'נועה כהן', weightKg: 15, dob: '2023-02-01' }),
    buildAllergy('ada', 'treeNuts'),
    buildMedicine('ada', { name: 'אפיפן', location: 'תיק הגן' }),
    buildContact('ada', 'שרה', { role: 'אמא', phone: '020 7946 0958' }),
    buildContact('ada', 'ليلى حسن', { phone: '+44 20 7946 0111' }),
    buildActionPlan('ada', {
      homeAddress: 'הרצל 12, חיפה',
      doctorInstructions: 'Two puffs of the inhaler after adrenaline.\nBring both pens.',
      severeSteps: rewordSteps({ hospital: 'Stay with her.\nלהתקשר 020 7946 0958' }),
    }),
  ],
  fpies: [
    buildChild('Ada'),
    buildAllergy('ada', 'Rice', toKindFields('fpies')),
    buildAllergy('ada', 'gluten', toKindFields('coeliac')),
    buildContact('ada', 'Mum'),
  ],
};

for (const regionCode of ['GB', 'US']) {
  const { englishVariant, paperSize, template } = getRegionDefaults(regionCode);

  for (const [familyName, changes] of Object.entries(FAMILIES)) {
    const storedSource = createDocumentSource(changes, regionCode);
    const source = { ...storedSource, plan: { ...storedSource.plan, template } };

    test.describe(`${englishVariant}, ${paperSize}, ${familyName}`, () => {
      test.beforeEach(() => setEnglishVariant(englishVariant));
      test.afterEach(() => setEnglishVariant('en-GB'));

      test('the plan has one page', async ({ page }) => {
        const printable = buildPlanDocument(source);

        expect(await printPdf(page, printable)).toBe(1);
        expect(await printPdf(page, printable, WEBKIT_SCALE)).toBe(1);
      });

      test('the carer sheet has two pages', async ({ page }) => {
        const printable = buildCarerSheet(source);

        expect(await printPdf(page, printable)).toBe(2);
        expect(await printPdf(page, printable, WEBKIT_SCALE)).toBe(2);
      });

      test('the chef cards have one page', async ({ page }) => {
        expect(await printPdf(page, buildChefCardDocument(source, 'es'))).toBe(1);
      });

      for (const language of ['es', 'fr'] as const) {
        test(`the ${language} plan has at most two pages`, async ({ page }) => {
          const printable = buildPlanDocument({ ...source, language, emergencyNumber: '112' });

          expect(await printPdf(page, printable)).toBeLessThanOrEqual(2);
        });
      }
    });
  }
}

test('a plan with a photo and three medicines has one Letter page on iOS', async ({ page }) => {
  const source = createDocumentSource(
    [
      buildChild('Ada', { photoNames: ['ada.portrait.jpg'] }),
      buildAllergy('ada', 'egg'),
      buildMedicine('ada', { location: 'Bag' }),
      buildMedicine('ada', { location: 'Car' }),
      buildMedicine('ada', { kind: 'antihistamine' }),
    ],
    'US'
  );

  expect(await printPdf(page, buildPlanDocument(source), WEBKIT_SCALE)).toBe(1);
});

test('a plan with every kind of reaction has two pages', async ({ page }) => {
  const otherAllergies = [
    buildAllergy('ada', 'Rice', toKindFields('fpies')),
    buildAllergy('ada', 'soy', toKindFields('delayed')),
    buildAllergy('ada', 'gluten', toKindFields('coeliac')),
  ];
  const source = createDocumentSource([...FAMILIES.rtl, ...otherAllergies]);

  expect(await printPdf(page, buildPlanDocument(source))).toBe(2);
});

test('a carer sheet with all 14 allergens has two Letter pages', async ({ page }) => {
  const source = createDocumentSource(
    [
      buildChild('Ada'),
      ...COMMON_ALLERGEN_KEYS.map(key => buildAllergy('ada', key)),
      buildMedicine('ada'),
      buildContact('ada', 'Mum'),
    ],
    'US'
  );

  expect(await printPdf(page, buildCarerSheet(source))).toBe(2);
});

for (const language of CHEF_CARD_LANGUAGES) {
  test(`a ${language} chef card with six foods has the size of a bank card`, async ({ page }) => {
    await printPdf(page, buildChefCardDocument(createDocumentSource(FAMILIES.full), language));

    const box = (await page.locator('.side').first().boundingBox())!;

    expect([box.width, box.height].map(size => Math.round(size / PIXELS_PER_MM))).toEqual([85, 54]);
  });
}

test('a number after a right-to-left name is drawn left to right', async ({ page }) => {
  await page.setContent(buildPlanDocument(createDocumentSource(FAMILIES.rtl)).html);

  const offsets = await page.getByText('020 7946 0958', { exact: true }).evaluate(element =>
    [0, 4, 9].map(index => {
      const range = document.createRange();
      range.setStart(element.firstChild!, index);
      range.setEnd(element.firstChild!, index + 1);
      return range.getBoundingClientRect().left;
    })
  );

  expect(offsets).toEqual(offsets.toSorted((first, second) => first - second));
});

test('a step keeps its line breaks', async ({ page }) => {
  await page.setContent(buildPlanDocument(createDocumentSource(FAMILIES.rtl)).html);

  const lines = (await page.getByText('Stay with her.').innerText()).split('\n');

  expect(lines).toHaveLength(2);
});
