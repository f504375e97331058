import { screen } from '@testing-library/react-native';

import { mockRoute } from '../../../tests/fakeApi';
import { buildPage, buildPost } from '../../../tests/fixtures';
import { renderScreen } from '../../../tests/renderScreen';

it.each([
  ['a removed store', { storeId: 'store-1' }, 'Store removed'],
  [
    "a blocked member's store",
    { storeId: 'store-1', isStoreOwnerBlocked: true },
    "Blocked member's store",
  ],
  ['a deleted author', { author: undefined }, 'Deleted user'],
  [
    'the store of a store post',
    { kind: 'store', storeId: 'store-1', store: { id: 'store-1', name: 'Orbit' } },
    'Orbit',
  ],
])('names %s', async (_name, overrides, expectedText) => {
  mockRoute('GET /posts', buildPage([buildPost(overrides)]));

  await renderScreen('Feed');

  expect(await screen.findByText(expectedText)).toBeVisible();
});
