import { restoreCache } from '../api/persistedCache';
import { discardIncompleteSession, useSession } from '../auth/session';
import { reconcileDraftImages, usePostDrafts } from '../features/compose/postDrafts';
import type { Services } from '../services/types';
import { accountStates, deviceStates } from './persistedStates';

export async function restoreState({
  secureStorage,
  keyValueStorage,
  imageFiles,
}: Services): Promise<void> {
  await Promise.all([
    useSession.restoreState(secureStorage),
    ...[usePostDrafts, ...deviceStates, ...accountStates].map((state) =>
      state.restoreState(keyValueStorage),
    ),
  ]);
  discardIncompleteSession();
  if (usePostDrafts.isRestored()) {
    reconcileDraftImages(imageFiles);
  }
  await restoreCache(keyValueStorage);
}
