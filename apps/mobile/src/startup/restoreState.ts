import { useSession } from '../auth/session';
import { reconcileDraftImages, usePostDrafts } from '../features/compose/postDrafts';
import { useLanguagePreference } from '../i18n/language';
import { restorePersistedState } from '../lib/persistedState';
import type { Services } from '../services/types';
import { useThemePreference } from '../theme/useTheme';

export async function restoreState({
  secureStorage,
  keyValueStorage,
  imageFiles,
}: Services): Promise<void> {
  await Promise.all([
    restorePersistedState(useSession, secureStorage),
    restorePersistedState(useThemePreference, keyValueStorage),
    restorePersistedState(useLanguagePreference, keyValueStorage),
    restorePersistedState(usePostDrafts, keyValueStorage),
  ]);
  reconcileDraftImages(imageFiles);
}
