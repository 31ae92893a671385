import { expect, test } from '@playwright/test';

import { buildClinicReport } from '@/documents/clinicReport';

import { createSampleClinicRecords } from '../../../dev/fixtures/clinic';
import { createSampleReactions } from '../../../dev/fixtures/diary';
import { createSampleOitPlans } from '../../../dev/fixtures/oit';
import { createSampleTrials } from '../../../dev/fixtures/trials';
import { buildFullPlan, createDocumentSource, NOW } from '../../support/documentSources';
import { printPdf } from '../support/printPdf';

test('the clinic report prints with its photos decoded', async ({ page }) => {
  const samples = [
    createSampleReactions(NOW),
    createSampleTrials(NOW),
    createSampleClinicRecords(NOW),
  ];
  const oitChanges = createSampleOitPlans(NOW).changes.map(change => ({
    ...change,
    childId: 'ada',
  }));
  const source = createDocumentSource([
    ...buildFullPlan(),
    ...oitChanges,
    ...samples.flatMap(sample => sample.changes),
  ]);

  await printPdf(page, buildClinicReport(source));

  const widths = await page
    .locator('article img')
    .evaluateAll((images: HTMLImageElement[]) => images.map(image => image.naturalWidth));
  expect(widths).toEqual([400, 400]);
});
