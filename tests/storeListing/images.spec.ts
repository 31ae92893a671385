import type { Browser } from '@playwright/test';

import { radius } from '@/styles/spacing';

import { SLIDES, type Slide } from './slides';
import {
  renderFeatureGraphic,
  renderIcon,
  renderSlide,
  type Capture,
  type Size,
} from './templates';
import type { AppDriver } from '../e2e/support/appDriver';
import { expect, test } from '../e2e/support/test';

const OUTPUT_DIRECTORY = 'store-listing/en';
const JPEG_QUALITY = 80;
const PROGRESS_TEXT_PATTERN = /^(Loading|Looking).*…$/;
const RENDER_DELAY_MS = 1000;
// A fixed date keeps an image unchanged until its screen changes.
const CLOCK_DATE = '2027-05-12';
const CLOCK_TIME = '16:30';

/** Google Play rejects the iPhone size, which is more than twice as high as it is wide. */
const DEVICES = [
  {
    name: 'phone',
    options: { viewport: { width: 390, height: 844 }, deviceScaleFactor: 3 },
    imageSizes: { ios: { width: 1290, height: 2796 }, android: { width: 1080, height: 1920 } },
    slides: SLIDES,
  },
  {
    name: 'tablet',
    options: { viewport: { width: 834, height: 1194 }, deviceScaleFactor: 2, hasTouch: true },
    imageSizes: { ios: { width: 2064, height: 2752 }, android: { width: 1440, height: 2560 } },
    slides: SLIDES.slice(0, 4),
  },
];

function findCardBox(element: Element, cardRadius: number) {
  let card = element;
  while (getComputedStyle(card).borderRadius !== `${cardRadius}px`) {
    card = card.parentElement!;
  }
  return card.getBoundingClientRect().toJSON();
}

async function captureSlide(app: AppDriver, slide: Slide): Promise<Capture> {
  const { page } = app;
  await page.emulateMedia({ colorScheme: slide.isDark ? 'dark' : 'light' });
  await app.openApp('sampleFamily', {
    clockOffsetMs: Date.parse(`${CLOCK_DATE}T${CLOCK_TIME}`) - Date.now(),
  });
  await slide.navigate?.(app);
  const expectedText = app.getText(slide.expectedText).first();
  await expect(expectedText).toBeVisible();
  await expect(app.getText(PROGRESS_TEXT_PATTERN)).toHaveCount(0);
  await page.mouse.move(0, 0);
  await page.waitForTimeout(RENDER_DELAY_MS);

  return {
    ...page.viewportSize()!,
    png: await page.screenshot({ animations: 'disabled' }),
    clockText: CLOCK_TIME,
    isDark: slide.isDark,
    calloutBox: slide.hasCallout
      ? await expectedText.evaluate(findCardBox, radius.card)
      : undefined,
  };
}

async function saveImage(browser: Browser, fileName: string, size: Size, html: string) {
  const page = await browser.newPage({ viewport: size, deviceScaleFactor: 1 });
  await page.setContent(html);
  await page.screenshot({
    path: `${OUTPUT_DIRECTORY}/${fileName}`,
    quality: fileName.endsWith('.jpg') ? JPEG_QUALITY : undefined,
  });
  await page.close();
}

for (const device of DEVICES) {
  test.describe(device.name, () => {
    test.use(device.options);

    for (const [index, slide] of device.slides.entries()) {
      test(slide.name, async ({ app, browser }) => {
        const capture = await captureSlide(app, slide);

        for (const [platform, size] of Object.entries(device.imageSizes)) {
          const fileName = `${device.name}/${platform}/${index + 1}-${slide.name}.jpg`;
          await saveImage(browser, fileName, size, renderSlide(slide, capture, size));
        }
      });
    }
  });
}

test.describe('Google Play', () => {
  test.use({ deviceScaleFactor: 2 });

  test('feature graphic', async ({ app, browser }) => {
    const html = renderFeatureGraphic(await captureSlide(app, SLIDES[0]!));

    await saveImage(browser, 'feature-graphic.jpg', { width: 1024, height: 500 }, html);
  });

  test('icon', ({ browser }) =>
    saveImage(browser, 'icon.png', { width: 512, height: 512 }, renderIcon()));
});
