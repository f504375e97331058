import { expect, type Page, test as base } from '@playwright/test';

import { startApiServer } from './apiServer';
import { type Member, signUpMember } from './members';

interface OpenAppOptions {
  /** Starts the app signed in. */
  member?: Member;
  /** The path and query string of the preview. */
  path?: string;
}

interface Fixtures {
  isSeeded: boolean;
  apiUrl: string;
  createMember: (nickname: string) => Promise<Member>;
  /** Opens the app on a new device. A console error on any of them fails the test. */
  openApp: (options?: OpenAppOptions) => Promise<Page>;
}

/** Chromium logs each refused request itself, including those that the app handles. */
const networkLogPattern = /^(Failed to load resource|WebSocket connection to)/;

export const test = base.extend<Fixtures>({
  isSeeded: [false, { option: true }],

  async apiUrl({ isSeeded }, use) {
    const server = await startApiServer(isSeeded);
    await use(server.url);
    await server.stop();
  },

  async createMember({ apiUrl }, use) {
    await use((nickname) => signUpMember(apiUrl, nickname));
  },

  async openApp({ browser, apiUrl }, use) {
    const origin = process.env.E2E_PREVIEW_URL ?? '';
    const errors: string[] = [];
    const pages: Page[] = [];

    await use(async ({ member, path = '/' } = {}) => {
      const localStorage = [
        { name: 'apiUrl', value: apiUrl },
        {
          name: 'session',
          value: JSON.stringify({ version: 1, state: { session: member?.session ?? null } }),
        },
      ];
      const context = await browser.newContext({
        storageState: { cookies: [], origins: [{ origin, localStorage }] },
        permissions: ['clipboard-read', 'clipboard-write'],
      });
      const page = await context.newPage();
      pages.push(page);
      page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
      page.on('console', (message) => {
        if (message.type() === 'error' && !networkLogPattern.test(message.text())) {
          errors.push(message.text());
        }
      });
      await page.goto(origin + path);
      return page;
    });

    await Promise.all(pages.map((page) => page.context().close()));
    expect(errors, 'console errors').toEqual([]);
  },
});
