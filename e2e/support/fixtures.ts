import { expect, type Page, test as base } from '@playwright/test';

import { startApiServer } from './apiServer';
import { createDevice, type Device } from './device';
import { type Member, signUpMember } from './members';

interface OpenAppOptions {
  /** Starts the app signed in. */
  member?: Member;
  /** The deep link and query string of the preview. */
  path?: string;
}

interface Fixtures {
  /** A server with an empty database. */
  apiUrl: string;
  createMember: (nickname: string) => Promise<Member>;
  /** Opens the app on a new device. A console error on any of them fails the test. */
  openApp: (options?: OpenAppOptions) => Promise<Page>;
}

export const test = base.extend<Fixtures>({
  async apiUrl({}, use) {
    const server = await startApiServer(false);
    await use(server.url);
    await server.stop();
  },

  async createMember({ apiUrl }, use) {
    await use((nickname) => signUpMember(apiUrl, nickname));
  },

  async openApp({ browser, apiUrl }, use) {
    const devices: Device[] = [];

    await use(async ({ member, path = '/' } = {}) => {
      const device = await createDevice(browser, apiUrl, member?.session);
      devices.push(device);
      await device.page.goto(path);
      return device.page;
    });

    await Promise.all(devices.map(({ page }) => page.context().close()));
    expect(devices.flatMap((device) => device.consoleErrors)).toEqual([]);
  },
});
