import type { Page } from '@playwright/test';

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

export async function emulatePhone(page: Page, { viewport, insets }: Phone): Promise<void> {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.setViewportSize(viewport);
}
