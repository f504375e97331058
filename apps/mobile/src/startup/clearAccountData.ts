import { t } from 'i18next';

import { cacheStorageKey } from '../api/persistedCache';
import { discardAllQueries } from '../api/queryClient';
import { useSession } from '../auth/session';
import { closeOverlays } from '../components/overlays/closeOverlays';
import { showToast } from '../components/overlays/toast';
import { discardPostDrafts } from '../features/compose/postDrafts';
import type { Services } from '../services/types';
import { accountStates } from './persistedStates';

/**
 * Removes from the device everything that belongs to the account whose session ended. If it expired,
 * the drafts stay for that member's return. A visitor cannot open them.
 */
export function clearAccountData({ imageFiles, keyValueStorage }: Services): void {
  accountStates.forEach((state) => state.resetState());
  closeOverlays();
  discardAllQueries();
  void keyValueStorage.removeItem(cacheStorageKey);

  if (useSession.getState().expiredUserId) {
    showToast(t('problems.unauthenticated'));
  } else {
    discardPostDrafts(imageFiles);
  }
}

/** Discards the drafts of an expired session when another user signs in. Returns the unsubscribe function. */
export function protectExpiredDrafts({ imageFiles }: Services): () => void {
  return useSession.subscribe(({ session }, { expiredUserId }) => {
    if (session && expiredUserId && session.user.id !== expiredUserId) {
      discardPostDrafts(imageFiles);
    }
  });
}
