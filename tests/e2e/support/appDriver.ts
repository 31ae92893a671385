import type { Locator, Page } from '@playwright/test';

import { DOUBLE_TAP_TIMEOUT_MS } from '@/components/atomic/doubleTapDetector';

import type { FakeDeviceState } from '../../../dev/fakes/fakeDevice';
import type { DataSet } from '../../../dev/preview/previewController';

type Name = string | RegExp;

/** Operates the preview in one browser page. String names match exactly. */
export class AppDriver {
  constructor(readonly page: Page) {}

  async openApp(dataSet: DataSet, deviceState: Partial<FakeDeviceState> = {}) {
    await this.page.goto('/');
    await this.getButton('I understand').waitFor();
    await this.setDeviceState(deviceState);
    if (dataSet !== 'freshInstall') {
      await this.loadDataSet(dataSet);
    }
  }

  async loadDataSet(dataSet: DataSet) {
    await this.page.evaluate(data => pipkinPreview.loadDataSet(data), dataSet);
    await this.page.getByRole('heading').first().waitFor();
  }

  setDeviceState(changes: Partial<FakeDeviceState>) {
    return this.page.evaluate(state => pipkinPreview.services.device.setState(state), changes);
  }

  getButton(name: Name) {
    return this.page.getByRole('button', { name, exact: true });
  }

  getHeading(name: Name) {
    return this.page.getByRole('heading', { name, exact: true });
  }

  getRadio(name: Name) {
    return this.page.getByRole('radio', { name, exact: true });
  }

  getCheckbox(name: Name) {
    return this.page.getByRole('checkbox', { name, exact: true });
  }

  /** Ignores the hidden screens lower in the stack. */
  getText(text: Name) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  /** Two immediate clicks at one position are a double tap, so the second is retried once. */
  async clickControl(control: Locator) {
    await control.click();
    if (await this.page.evaluate(() => pipkinPreview.isLastClickSuppressed())) {
      await this.page.waitForTimeout(DOUBLE_TAP_TIMEOUT_MS);
      await control.click();
    }
  }

  pressButton(name: Name) {
    return this.clickControl(this.getButton(name));
  }

  selectRadio(name: Name) {
    return this.clickControl(this.getRadio(name));
  }

  toggleCheckbox(name: Name) {
    return this.clickControl(this.getCheckbox(name));
  }

  /** `date` is DD/MM/YYYY. */
  async pickDate(label: Name, date: string) {
    await this.pressButton(label);
    await this.pressButton('Type in date');
    await this.page.getByRole('dialog').getByRole('textbox').fill(date);
    await this.pressButton('Done');
  }

  fillField(name: Name, text: string) {
    return this.page.getByRole('textbox', { name, exact: true }).fill(text);
  }
}
