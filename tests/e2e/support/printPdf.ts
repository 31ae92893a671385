import { test, type Page } from '@playwright/test';

import type { PrintableDocument } from '@/services/emergency';

/** WebKit prints a CSS pixel at 0.8 pt, and Chromium at 0.75 pt. */
export const WEBKIT_SCALE = 0.8 / 0.75;

/** Prints `html` into the test's output directory and returns the page count. */
export async function printPdf(page: Page, { html }: PrintableDocument, scale = 1) {
  await page.setContent(html);
  const path = test.info().outputPath(`scale-${scale.toFixed(2)}.pdf`);
  const pdf = await page.pdf({ path, scale, preferCSSPageSize: true });
  return pdf.toString('latin1').match(/\/Type \/Page\b/g)!.length;
}
