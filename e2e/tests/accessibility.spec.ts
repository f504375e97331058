import { expect } from '@playwright/test';

import { openScene } from '../scenes/openScene';
import { listScenes } from '../scenes/scenes';
import { test } from '../support/fixtures';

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

test.use({ viewport: { width: 320, height: 568 }, contextOptions: { reducedMotion: 'reduce' } });

for (const scene of listScenes('en')) {
  test(`every control of ${scene.name} has a label and a 44-point target`, async ({
    browser,
    seededApiUrl,
  }) => {
    const { page, consoleErrors } = await openScene(browser, seededApiUrl, scene, 'loaded');

    for (const role of controlRoles) {
      expect(await page.getByRole(role).evaluateAll(listFaultyControls)).toEqual([]);
    }
    expect(consoleErrors).toEqual([]);
    await page.context().close();
  });
}
