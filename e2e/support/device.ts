import type { Session } from '@degul/api-client';
import type { Browser, Page } from '@playwright/test';

export interface Device {
  page: Page;
  consoleErrors: string[];
}

/** Chromium logs each refused request itself, including those that the app handles. */
const networkLogPattern = /^(Failed to load resource|WebSocket connection to)/;

/** Creates a browser context that stands for one phone, signed in if `session` is given. */
export async function createDevice(
  browser: Browser,
  apiUrl: string,
  session: Session | undefined,
): Promise<Device> {
  const origin = process.env.E2E_PREVIEW_URL ?? '';
  const localStorage = [
    { name: 'apiUrl', value: apiUrl },
    { name: 'session', value: JSON.stringify({ version: 1, state: { session: session ?? null } }) },
  ];
  const context = await browser.newContext({
    baseURL: origin,
    storageState: { cookies: [], origins: [{ origin, localStorage }] },
    permissions: ['clipboard-read', 'clipboard-write'],
  });

  const page = await context.newPage();
  const consoleErrors: string[] = [];
  page.on('pageerror', (error) => consoleErrors.push(error.stack ?? error.message));
  page.on('console', (message) => {
    if (message.type() === 'error' && !networkLogPattern.test(message.text())) {
      consoleErrors.push(message.text());
    }
  });
  return { page, consoleErrors };
}
