import { expect } from '@playwright/test';

import { getButton } from '../support/actions';
import { createStore, uploadPhoto } from '../support/content';
import { test } from '../support/fixtures';

test.use({ viewport: { width: 1280, height: 900 } });

test('a wide window lays the app out at the width of a phone', async ({
  createMember,
  openApp,
}) => {
  const owner = await createMember('owner');
  const store = await createStore(owner, { images: [await uploadPhoto(owner)] });

  const page = await openApp({ path: `/s/${store.id}` });

  await expect(getButton(page, 'Photo 1 of 1')).toHaveCSS('width', '390px');
});
