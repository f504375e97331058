import type { Page } from '@playwright/test';

import { waitUntilStable } from './waits';

export interface Phone {
  viewport: { width: number; height: number };
  insets: { top: number; bottom: number };
}

export const regularPhone: Phone = {
  viewport: { width: 390, height: 844 },
  insets: { top: 47, bottom: 34 },
};

export const smallPhone: Phone = {
  viewport: { width: 320, height: 568 },
  insets: { top: 20, bottom: 0 },
};

async function setInsets(page: Page, insets: Phone['insets']): Promise<void> {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
}

/** The insets come last, because the app measures its frame only when they change. */
export async function emulatePhone(page: Page, { viewport, insets }: Phone): Promise<void> {
  await page.setViewportSize(viewport);
  await setInsets(page, insets);
}

export function isCurrentPhone(page: Page, { viewport }: Phone): boolean {
  return page.viewportSize()?.width === viewport.width;
}

/** Moves the running app to `phone`. */
export async function switchPhone(page: Page, phone: Phone): Promise<void> {
  if (isCurrentPhone(page, phone)) {
    return;
  }

  // A sheet measures its bottom padding only on a resize, so that inset must change before it.
  await setInsets(page, { top: 0, bottom: phone.insets.bottom });
  await waitUntilStable(page);
  await emulatePhone(page, phone);
}
