import { type Session, signIn } from '@degul/api-client';
import { expect, type Page, test as base } from '@playwright/test';

import { startApiServer } from '../support/apiServer';
import { createDevice } from '../support/device';
import { emulatePhone, type Phone } from './phones';
import type { Scene, Step } from './scene';

interface Fixtures {
  /** Opens `scene` on a new device. `stateRoute` takes precedence over the scene's routes. */
  openScene: (scene: Scene, phone: Phone, stateRoute?: Step) => Promise<Page>;
}

interface WorkerFixtures {
  /** A server with the sample community. */
  seededApiUrl: string;
}

async function createSession(baseURL: string, token: string): Promise<Session> {
  return (await signIn({ baseURL, path: { provider: 'regionalA' }, body: { token } })).data;
}

export const test = base.extend<Fixtures, WorkerFixtures>({
  seededApiUrl: [
    async ({}, use) => {
      const server = await startApiServer(true);
      await use(server.url);
      await server.stop();
    },
    { scope: 'worker', timeout: 180_000 },
  ],

  async openScene({ browser, seededApiUrl }, use) {
    const pages: Page[] = [];
    const consoleErrorLists: string[][] = [];

    await use(async (scene, phone, stateRoute) => {
      const { login = 'collector', path = '/', routes = [] } = scene;
      const session = login ? await createSession(seededApiUrl, login) : undefined;
      const { page, consoleErrors } = await createDevice(browser, seededApiUrl, session);
      pages.push(page);
      consoleErrorLists.push(scene.logsErrors ? [] : consoleErrors);

      await emulatePhone(page, phone);
      for (const installRoute of routes) {
        await installRoute(page);
      }
      await stateRoute?.(page);

      await page.goto(path);
      for (const runStep of scene.steps) {
        await runStep(page);
      }
      await page.getByRole('button').first().waitFor();
      return page;
    });

    for (const page of pages) {
      await page.unrouteAll({ behavior: 'ignoreErrors' });
      await page.context().close();
    }
    expect(consoleErrorLists.flat()).toEqual([]);
  },
});
