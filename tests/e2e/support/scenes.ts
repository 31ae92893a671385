import { findSeriousViolations, findSmallTouchTargets } from './accessibility';
import type { AppDriver } from './appDriver';
import { saveScreenshot } from './screenshots';
import { findSplitWords } from './splitWords';
import { expect, sharedPageTest } from './test';
import { applyVariant, LAYOUT_VARIANTS, NARROWEST_VARIANT, THEME_VARIANTS } from './variants';
import type { FakeDeviceState } from '../../../dev/fakes/fakeDevice';
import type { DataSet } from '../../../dev/preview/previewController';

/** One screen in one state. */
interface Scene {
  name: string;
  /** Defaults to `sampleFamily`. */
  dataSet?: DataSet;
  deviceState?: Partial<FakeDeviceState>;
  navigate?: (app: AppDriver) => Promise<unknown>;
  /** Text that is visible once the scene is reached. */
  expectedText: string | RegExp;
  /** Adds the full-height, 320 × 568 and 200% text variants. */
  isFilled?: boolean;
}

/** Registers a test for each scene: screenshots in the `screenshots` project, an audit otherwise. */
export function defineScenes(feature: string, scenes: Scene[]) {
  for (const scene of scenes) {
    const name = `${feature}-${scene.name}`;

    sharedPageTest(`scene ${name}`, async ({ app }, { project }) => {
      const { page } = app;
      await app.setDeviceState(scene.deviceState ?? {});
      await app.loadDataSet(scene.dataSet ?? 'sampleFamily');
      await scene.navigate?.(app);
      await expect(app.getText(scene.expectedText).first()).toBeVisible();
      // Polling lets text be fitted, which follows its layout.
      const expectWholeWords = (message: string) =>
        expect.poll(() => findSplitWords(page), { message }).toEqual([]);

      if (project.name === 'screenshots') {
        for (const variant of [...THEME_VARIANTS, ...(scene.isFilled ? LAYOUT_VARIANTS : [])]) {
          await applyVariant(page, variant);
          await saveScreenshot(page, variant.name, name);
          await expectWholeWords(variant.name);
        }
      } else {
        // Polling lets a fade-in finish, during which the contrast is low.
        await expect.poll(() => findSeriousViolations(page)).toEqual([]);
        expect(await findSmallTouchTargets(page)).toEqual([]);
        await expectWholeWords('light');
        if (scene.isFilled) {
          await applyVariant(page, NARROWEST_VARIANT);
          await expectWholeWords(NARROWEST_VARIANT.name);
        }
      }
    });
  }
}
