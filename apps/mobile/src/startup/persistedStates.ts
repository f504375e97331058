import { useSearchedPlace } from '../features/map/locationState';
import { useRecentSearches } from '../features/search/recentSearches';
import { useLanguagePreference } from '../i18n/language';
import type { PersistedState } from '../lib/persistedState';
import { useThemePreference } from '../theme/useTheme';

/** State that outlives a sign-out. */
export const deviceStates: PersistedState[] = [useThemePreference, useLanguagePreference];

/** State that is cleared whenever a session ends. */
export const accountStates: PersistedState[] = [useRecentSearches, useSearchedPlace];
