import type { Page, Route } from '@playwright/test';

import type { Scene } from './scenes';

export type SceneState = 'loaded' | 'loading' | 'empty' | 'error' | 'longest-text';

/** The length limit of each text field in a response. */
const maxLengths: Record<string, number> = {
  nickname: 16,
  name: 40,
  text: 300,

  address: 200,
  description: 1000,
  label: 20,
};

export function listStates(scene: Scene): SceneState[] {
  const dataStates: SceneState[] = scene.dataPath ? ['loading', 'empty', 'error'] : [];
  return ['loaded', ...dataStates, 'longest-text'];
}

async function respondWithLongestText(route: Route): Promise<void> {
  const response = await route.fetch();
  const json: unknown = JSON.parse(await response.text(), (key, value: unknown) =>
    typeof value === 'string' ? value.padEnd(maxLengths[key] ?? 0, '아주 긴 이름과 글 ') : value,
  );
  await route.fulfill({ response, json });
}

/** Intercepts the requests that `state` depends on. Call it before the app starts. */
export async function interceptRequests(
  page: Page,
  apiUrl: string,
  scene: Scene,
  state: SceneState,
): Promise<void> {
  await page.route(`${apiUrl}/**`, async (route) => {
    const request = route.request();
    const { pathname } = new URL(request.url());
    const isRead = request.method() === 'GET' && request.resourceType() === 'xhr';
    const isSceneData = isRead && scene.dataPath?.test(pathname) === true;

    if (isRead && state === 'longest-text') {
      await respondWithLongestText(route);
    } else if (isSceneData && state === 'empty') {
      const isSingleItem = /[0-9a-f-]{36}$/.test(pathname);
      await route.fulfill(
        isSingleItem
          ? { status: 404, json: { code: 'not_found' } }
          : { json: { items: [], nextCursor: null } },
      );
    } else if (isSceneData && state === 'error') {
      await route.fulfill({ status: 400, json: { code: 'internal' } });
    } else if (!(isSceneData && state === 'loading')) {
      await route.continue();
    }
  });
}

/** Scales text as a phone's largest supported font setting does. Icons do not scale. */
export async function enlargeFonts(page: Page): Promise<void> {
  await page
    .locator('[dir="auto"]:not([aria-hidden]), span, input, textarea')
    .evaluateAll((elements) => {
      const sizes = elements.map((element) => {
        const { fontSize, lineHeight } = getComputedStyle(element);
        return {
          element,
          fontSize: `calc(${fontSize} * 1.5)`,
          lineHeight: `calc(${lineHeight} * 1.5)`,
        };
      });
      for (const { element, ...style } of sizes) {
        Object.assign(element.style, style);
      }
    });
}
