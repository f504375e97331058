import type { Page } from '@playwright/test';

import { enlargeFonts } from './fonts';
import { isCurrentPhone, type Phone, switchPhone } from './phones';
import type { Scene } from './scene';
import { waitUntilStable } from './waits';

interface CaptureTarget {
  language: string;
  scene: Scene;
  phones: Phone[];
}

function listCurrentPhoneFirst(page: Page, phones: Phone[]): Phone[] {
  return [
    ...phones.filter((phone) => isCurrentPhone(page, phone)),
    ...phones.filter((phone) => !isCurrentPhone(page, phone)),
  ];
}

async function captureThemes(
  page: Page,
  { language, scene }: CaptureTarget,
  state: string,
): Promise<void> {
  // Starting with the current theme saves one render of every screen.
  const isDark = await page.evaluate(() => matchMedia('(prefers-color-scheme: dark)').matches);
  const colorSchemes = isDark ? (['dark', 'light'] as const) : (['light', 'dark'] as const);

  for (const colorScheme of colorSchemes) {
    await page.emulateMedia({ colorScheme });
    await waitUntilStable(page);
    if (scene.repeatedStep) {
      await scene.repeatedStep(page);
      await waitUntilStable(page);
    }

    const variant = `${language}-${page.viewportSize()?.width}-${colorScheme}`;
    await page.screenshot({ path: `screenshots/${variant}/${scene.name}.${state}.png` });
  }
}

/** Saves `page` as `state` on each phone, in both themes. */
export async function captureState(
  page: Page,
  target: CaptureTarget,
  state: string,
): Promise<void> {
  for (const phone of listCurrentPhoneFirst(page, target.phones)) {
    await switchPhone(page, phone);
    await captureThemes(page, target, state);
  }
}

export async function captureLargeFont(page: Page, target: CaptureTarget): Promise<void> {
  for (const phone of listCurrentPhoneFirst(page, target.phones)) {
    await switchPhone(page, phone);
    await waitUntilStable(page);
    const restoreFonts = await enlargeFonts(page);
    await captureThemes(page, target, 'large-font');
    await restoreFonts();
  }
}
