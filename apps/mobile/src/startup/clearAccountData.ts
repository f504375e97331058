import { cacheStorageKey } from '../api/persistedCache';
import { discardAllQueries } from '../api/queryClient';
import { closeOverlays } from '../components/overlays/closeOverlays';
import { reconcileDraftImages } from '../features/compose/postDrafts';
import type { Services } from '../services/types';
import { accountStates } from './persistedStates';

/** Removes from the device everything that belongs to the account that signed out. */
export function clearAccountData({ imageFiles, keyValueStorage }: Services): void {
  accountStates.forEach((state) => state.resetState());
  reconcileDraftImages(imageFiles);
  closeOverlays();
  discardAllQueries();
  void keyValueStorage.removeItem(cacheStorageKey);
}
