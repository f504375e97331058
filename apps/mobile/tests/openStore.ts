import { mockRoute } from './fakeApi';
import { buildStore, currentUser } from './fixtures';
import { findButton } from './queries';
import { renderScreen } from './renderScreen';

/** Opens Store Detail as a member and waits until the store has loaded. */
export async function openStore(overrides) {
  mockRoute('GET /stores/store-1', buildStore(overrides));
  const app = await renderScreen('StoreDetail', {
    params: { storeId: 'store-1' },
    viewer: currentUser,
  });
  await findButton('Directions');
  return app;
}
