import { expect, type Page } from '@playwright/test';

const quietPeriodMs = 150;

/** Waits until the DOM has not changed for `quietPeriodMs`. */
export async function waitUntilStable(page: Page): Promise<void> {
  await page.evaluate(async (periodMs) => {
    let hasChanged = true;
    const observer = new MutationObserver(() => (hasChanged = true));
    observer.observe(document.body, { subtree: true, childList: true, attributes: true });

    while (hasChanged) {
      hasChanged = false;
      await new Promise(requestAnimationFrame);
      await new Promise((resolve) => setTimeout(resolve, periodMs));
      await new Promise(requestAnimationFrame);
    }
    observer.disconnect();
  }, quietPeriodMs);
}

/** Waits until no skeleton is shown. */
export async function waitUntilLoaded(page: Page): Promise<void> {
  await expect(page.getByRole('progressbar', { name: /^(Loading|불러오는 중)$/ })).toHaveCount(0);
}
