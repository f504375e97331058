import { signIn } from '@degul/api-client';
import { type Browser, expect, type Page } from '@playwright/test';

import { createDevice, type Device } from '../support/device';
import type { Scene } from './scenes';
import { interceptRequests, type SceneState } from './states';

/** Waits until the page has stopped changing. */
export async function waitUntilStable(page: Page): Promise<void> {
  let previousContent = '';
  await expect
    .poll(
      async () => {
        await page.evaluate(() => new Promise(requestAnimationFrame));
        const content = await page.content();
        const isUnchanged = content === previousContent;
        previousContent = content;
        return isUnchanged;
      },
      { intervals: [200] },
    )
    .toBe(true);
}

export async function openScene(
  browser: Browser,
  apiUrl: string,
  scene: Scene,
  state: SceneState,
  insets = { top: 0, bottom: 0 },
): Promise<Device> {
  const { login = 'collector', query = '' } = scene;
  const response = login
    ? await signIn({ baseURL: apiUrl, path: { provider: 'regionalA' }, body: { token: login } })
    : undefined;
  const device = await createDevice(browser, apiUrl, response?.data);
  const { page } = device;

  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
  if (state !== 'loaded') {
    await interceptRequests(page, apiUrl, scene, state);
  }
  await page.goto(`/${query}`);
  await page.getByRole('tablist').waitFor();
  for (const step of scene.steps) {
    await step(page);
  }
  if (state !== 'loading') {
    await expect(page.getByRole('progressbar', { name: /^(Loading|불러오는 중)$/ })).toHaveCount(0);
  }
  await waitUntilStable(page);
  return device;
}
