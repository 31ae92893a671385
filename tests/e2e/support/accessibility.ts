import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { MIN_TOUCH_TARGET } from '@/styles/spacing';

export async function findSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    // This rule concerns scrolling with a hardware keyboard in a browser, not a native scroll view.
    .disableRules('scrollable-region-focusable')
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.failureSummary} ${node.html}`));
}

/**
 * Measures the rendered size, so `hitSlop` does not count: a parent can clip it on a phone. A
 * disabled element, such as the icon of Paper's search bar, is not a touch target.
 */
export function findSmallTouchTargets(page: Page) {
  return page
    .locator('[role=button], [role=radio], [role=checkbox], [role=tab], [role=link]')
    .filter({ visible: true })
    .evaluateAll(
      (elements: HTMLElement[], minSize) =>
        elements
          .filter(element => element.ariaDisabled !== 'true')
          .filter(element => Math.min(element.offsetWidth, element.offsetHeight) < minSize)
          .map(element => element.ariaLabel ?? element.textContent),
      MIN_TOUCH_TARGET
    );
}
