import { queryClient } from '../api/queryClient';
import { reconcileDraftImages, usePostDrafts } from '../features/compose/postDrafts';
import { resetState } from '../lib/persistedState';
import type { Services } from '../services/types';

/** Removes from the device everything that belongs to the account that signed out. */
export function clearAccountData({ imageFiles }: Services): void {
  resetState(usePostDrafts);
  reconcileDraftImages(imageFiles);
  void queryClient.resetQueries();
}
