import { darkTheme, lightTheme } from '@degul/theme';
import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { ThemeContext, useThemePreference } from './useTheme';

export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const systemScheme = useColorScheme();
  const { preference } = useThemePreference();
  const scheme = preference === 'system' ? systemScheme : preference;

  return <ThemeContext value={scheme === 'dark' ? darkTheme : lightTheme}>{children}</ThemeContext>;
}
