import { expect } from '@playwright/test';

import { test } from '../support/fixtures';
import { openScene, waitUntilStable } from './openScene';
import { listScenes } from './scenes';
import { listStates } from './states';

const phones = [
  { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
];

function describeVariant(language, { viewport, insets }) {
  const variant = `${language}-${viewport.width}`;

  test.describe(variant, () => {
    test.use({ locale: language, viewport, contextOptions: { reducedMotion: 'reduce' } });

    for (const scene of listScenes(language)) {
      for (const state of listStates(scene)) {
        test(`${scene.name}.${state}`, async ({ browser, seededApiUrl }) => {
          const { page, consoleErrors } = await openScene(
            browser,
            seededApiUrl,
            scene,
            state,
            insets,
          );

          for (const colorScheme of ['light', 'dark']) {
            await page.emulateMedia({ colorScheme });
            await waitUntilStable(page);
            await page.screenshot({
              path: `screenshots/${variant}-${colorScheme}/${scene.name}.${state}.png`,
            });
          }

          expect(consoleErrors).toEqual([]);
          await page.unrouteAll({ behavior: 'ignoreErrors' });
          await page.context().close();
        });
      }
    }
  });
}

for (const language of ['en', 'ko']) {
  phones.forEach((phone) => describeVariant(language, phone));
}
