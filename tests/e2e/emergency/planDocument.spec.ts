import { expect, test } from '@playwright/test';

import { buildPlanDocument } from '@/documents/planDocument';
import { getDefaultSteps } from '@/domain/emergency/planSteps';
import { PLAN_TEMPLATES } from '@/schemas/actionPlan';

import { buildChild } from '../../../dev/fixtures/children';
import { buildActionPlan, buildContact } from '../../../dev/fixtures/emergency';
import { buildFullPlan, createDocumentSource } from '../../support/documentSources';
import { printPdf, WEBKIT_SCALE } from '../support/printPdf';

const A4_CONTENT_SIZE = { width: 719, height: 1048 };

for (const template of PLAN_TEMPLATES) {
  for (const paperSize of ['A4', 'Letter'] as const) {
    test(`a full ${template} plan fits one ${paperSize} page`, async ({ page }) => {
      const source = createDocumentSource(buildFullPlan());
      const printable = buildPlanDocument({
        ...source,
        paperSize,
        plan: { ...source.plan, template },
      });

      expect(
        [source.profile.allergies, source.medicines, source.contacts].map(list => list.length)
      ).toEqual([6, 4, 3]);
      expect(await printPdf(page, printable)).toBe(1);
      expect(await printPdf(page, printable, WEBKIT_SCALE)).toBe(1);
    });
  }
}

test('a longer plan is paginated without clipping', async ({ page }) => {
  const addedSteps = Array.from({ length: 14 }, (_, index) => ({
    key: null,
    text: `Added step ${index} ${'with a long explanation '.repeat(12)}${'w'.repeat(90)}`,
  }));
  const source = createDocumentSource([
    ...buildFullPlan(),
    buildActionPlan('ada', {
      severeSteps: [...getDefaultSteps('international', 'severeSteps'), ...addedSteps],
    }),
    ...Array.from({ length: 12 }, (_, index) => buildContact('ada', `Contact ${index}`)),
  ]);
  await page.setViewportSize(A4_CONTENT_SIZE);

  const pageCount = await printPdf(page, buildPlanDocument(source));

  const { scrollWidth, scrollHeight } = await page.evaluate(() => ({
    scrollWidth: document.body.scrollWidth,
    scrollHeight: document.body.scrollHeight,
  }));
  expect(pageCount).toBeGreaterThan(1);
  expect(scrollWidth).toBeLessThanOrEqual(A4_CONTENT_SIZE.width);
  expect(scrollHeight).toBeLessThanOrEqual(pageCount * A4_CONTENT_SIZE.height);
});

test('markup in a name is escaped', async ({ page }) => {
  const source = createDocumentSource([buildChild('Ada', { name: '<b>Ada</b> & Co' })]);

  await printPdf(page, buildPlanDocument(source));

  await expect(page.getByRole('heading', { level: 1 })).toHaveText('<b>Ada</b> & Co');
  await expect(page.getByText('Lay <b>Ada</b> & Co flat')).toBeVisible();
});
