import { listScenes } from './catalog';
import { test } from './fixtures';
import { regularPhone, smallPhone } from './phones';
import { emptyResponses, failRequests, lengthenTexts, stallRequests } from './routes';
import { captureLargeFont, captureState } from './screenshots';
import { waitUntilLoaded } from './waits';

/** Reconnects, which makes the app request its missing data again. */
async function refetchData(page, dataPath) {
  await page.context().setOffline(true);
  const response = page.waitForResponse((other) => dataPath.test(new URL(other.url()).pathname));
  await page.context().setOffline(false);
  await response;
  await waitUntilLoaded(page);
}

function describeScene(language, scene, phones) {
  const target = { language, scene, phones };
  const title = `${scene.name} ${phones.map(({ viewport }) => viewport.width).join(' ')}`;

  test(`${title} with data`, async ({ openScene }) => {
    const page = await openScene(scene, phones[0]);
    await waitUntilLoaded(page);
    await captureState(page, target, 'loaded');
    await captureLargeFont(page, target);

    await page.context().setOffline(true);
    await captureState(page, target, 'offline');
  });

  if (!scene.hasFixedText) {
    test(`${title} with the longest text`, async ({ openScene }) => {
      const page = await openScene(scene, phones[0], lengthenTexts());
      await waitUntilLoaded(page);
      await captureState(page, target, 'longest-text');
    });
  }

  if (scene.dataPath) {
    test(`${title} without data`, async ({ openScene }) => {
      const stalledRoutes = [];
      const stallData = stallRequests(scene.dataPath, (route) => stalledRoutes.push(route));
      const page = await openScene(scene, phones[0], stallData);
      await captureState(page, target, 'loading');

      await page.context().setOffline(true);
      await Promise.all(stalledRoutes.map((route) => route.abort()));
      await waitUntilLoaded(page);
      await captureState(page, target, 'offline-uncached');

      await failRequests(scene.dataPath)(page);
      await refetchData(page, scene.dataPath);
      await captureState(page, target, 'error');

      await emptyResponses(scene.dataPath)(page);
      await refetchData(page, scene.dataPath);
      await captureState(page, target, 'empty');
    });
  }
}

for (const language of ['en', 'ko']) {
  test.describe(language, () => {
    test.use({ locale: language, contextOptions: { reducedMotion: 'reduce' } });

    for (const scene of listScenes(language)) {
      if (scene.hasMap) {
        describeScene(language, scene, [regularPhone]);
        describeScene(language, scene, [smallPhone]);
      } else {
        describeScene(language, scene, [regularPhone, smallPhone]);
      }
    }
  });
}
