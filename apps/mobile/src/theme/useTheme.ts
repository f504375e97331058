import { darkTheme, lightTheme, type Theme } from '@degul/theme';
import { useColorScheme } from 'react-native';

import { createPersistedState } from '../lib/persistedState';

export type ThemePreference = 'system' | 'light' | 'dark';

export const useThemePreference = createPersistedState<{ preference: ThemePreference }>('theme', {
  preference: 'system',
});

export function useTheme(): Theme {
  const systemScheme = useColorScheme();
  const { preference } = useThemePreference();

  const scheme = preference === 'system' ? systemScheme : preference;
  return scheme === 'dark' ? darkTheme : lightTheme;
}
