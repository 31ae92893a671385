import { writeFile } from 'node:fs/promises';

import { test, type Page } from '@playwright/test';
import { PDFDocument } from 'pdf-lib';

import { addPageFooters } from '@/documents/pageFooters';
import type { PrintableDocument } from '@/services/emergency';

/** WebKit prints a CSS pixel at 0.8 pt, and Chromium at 0.75 pt. */
export const WEBKIT_SCALE = 0.8 / 0.75;

/** Prints `document` into the test's output directory and returns the page count. */
export async function printPdf(page: Page, document: PrintableDocument, scale = 1) {
  async function printHtml(html: string) {
    await page.setContent(html);
    return page.pdf({ scale, preferCSSPageSize: true });
  }
  const footerPdf = await printHtml(document.footerHtml);
  const pdf = await addPageFooters(await printHtml(document.html), footerPdf);
  await writeFile(test.info().outputPath(`scale-${scale.toFixed(2)}.pdf`), pdf);
  return (await PDFDocument.load(pdf)).getPageCount();
}
