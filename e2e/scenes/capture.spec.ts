import { expect } from '@playwright/test';

import { test } from '../support/fixtures';
import { openScene, waitUntilStable } from './openScene';
import { listScenes } from './scenes';
import { enlargeFonts, listStates } from './states';

const phones = [
  { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
];

async function captureBothThemes(page, variant, name) {
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    await waitUntilStable(page);
    await page.screenshot({ path: `screenshots/${variant}-${colorScheme}/${name}.png` });
  }
}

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

          await captureBothThemes(page, variant, `${scene.name}.${state}`);
          if (state === 'loaded') {
            await page.context().setOffline(true);
            await captureBothThemes(page, variant, `${scene.name}.offline`);
            await page.context().setOffline(false);
            await waitUntilStable(page);
            await enlargeFonts(page);
            await captureBothThemes(page, variant, `${scene.name}.large-font`);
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
