import { lightTheme, type Theme } from '@degul/theme';
import { createContext, use } from 'react';

import { createPersistedState } from '../lib/persistedState';

export type ThemePreference = 'system' | 'light' | 'dark';

export const useThemePreference = createPersistedState<{ preference: ThemePreference }>('theme', {
  preference: 'system',
});

export const ThemeContext = createContext(lightTheme);

export function useTheme(): Theme {
  return use(ThemeContext);
}
