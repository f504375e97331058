import { expect } from '@playwright/test';

import { listScenes } from '../scenes/catalog';
import { test } from '../scenes/fixtures';
import { smallPhone } from '../scenes/phones';
import { waitUntilLoaded, waitUntilStable } from '../scenes/waits';

const controlRoles = ['button', 'link', 'tab', 'checkbox', 'radio', 'textbox', 'searchbox'];

function listFaultyControls(controls) {
  return controls
    .map((control) => ({
      label: control.ariaLabel,
      width: control.offsetWidth,
      height: control.offsetHeight,
    }))
    .filter(({ label, width, height }) => !label || width < 44 || height < 44);
}

test.use({ contextOptions: { reducedMotion: 'reduce' } });

for (const scene of listScenes('en')) {
  test(`every control of ${scene.name} has a label and a 44-point target`, async ({
    openScene,
  }) => {
    const page = await openScene(scene, smallPhone);
    await waitUntilLoaded(page);
    await scene.repeatedStep?.(page);
    await waitUntilStable(page);

    for (const role of controlRoles) {
      expect(await page.getByRole(role).evaluateAll(listFaultyControls)).toEqual([]);
    }
  });
}
