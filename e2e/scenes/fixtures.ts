import { type Session, signIn } from '@degul/api-client';
import { expect, type Page, test as base } from '@playwright/test';

import { createDevice } from '../support/device';
import { emulatePhone, type Phone } from './phones';
import type { Scene, Step } from './scene';

interface Fixtures {
  /** Opens `scene` on a new device. `stateRoute` takes precedence over the scene's routes. */
  openScene: (scene: Scene, phone: Phone, stateRoute?: Step) => Promise<Page>;
}

async function createSession(baseURL: string, token: string): Promise<Session> {
  return (await signIn({ baseURL, path: { provider: 'regionalA' }, body: { token } })).data;
}

export const test = base.extend<Fixtures>({
  async openScene({ browser }, use) {
    const apiUrl = process.env.E2E_SEEDED_API_URL ?? '';
    const pages: Page[] = [];
    const consoleErrorLists: string[][] = [];

    await use(async (scene, phone, stateRoute) => {
      const { login = 'collector', path = '/', routes = [] } = scene;
      const session = login ? await createSession(apiUrl, login) : undefined;
      const { page, consoleErrors } = await createDevice(browser, apiUrl, session);
      pages.push(page);
      consoleErrorLists.push(scene.logsErrors ? [] : consoleErrors);

      await emulatePhone(page, phone);
      for (const installRoute of routes) {
        await installRoute(page);
      }
      await stateRoute?.(page);

      await page.goto(path);
      await page.getByRole('button').first().waitFor();
      for (const runStep of scene.steps) {
        await runStep(page);
      }
      return page;
    });

    for (const page of pages) {
      await page.unrouteAll({ behavior: 'ignoreErrors' });
      await page.context().close();
    }
    expect(consoleErrorLists.flat()).toEqual([]);
  },
});
