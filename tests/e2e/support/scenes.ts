import { findSeriousViolations, findSmallTouchTargets } from './accessibility';
import type { AppDriver } from './appDriver';
import { saveLayoutScreenshots, saveThemeScreenshots } from './screenshots';
import { expect, sharedPageTest } from './test';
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
  /** Adds the full-height, 320 × 568 and 200% text screenshots. */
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

      if (project.name === 'screenshots') {
        await saveThemeScreenshots(page, name);
        if (scene.isFilled) {
          await saveLayoutScreenshots(page, name);
        }
      } else {
        // Polling lets a fade-in finish, during which the contrast is low.
        await expect.poll(() => findSeriousViolations(page)).toEqual([]);
        expect(await findSmallTouchTargets(page)).toEqual([]);
      }
    });
  }
}
