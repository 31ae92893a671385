import type { Page } from '@playwright/test';

const OUTPUT_DIRECTORY = 'screenshots';
const RENDER_DELAY_MS = 350;

export async function saveScreenshot(page: Page, variantName: string, name: string) {
  await page.mouse.move(0, 0);
  await page.waitForTimeout(RENDER_DELAY_MS);
  await page.screenshot({
    path: `${OUTPUT_DIRECTORY}/${variantName}/${name}.png`,
    animations: 'disabled',
  });
}
