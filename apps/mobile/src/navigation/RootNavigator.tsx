import { createStaticNavigation, DefaultTheme, type InitialState } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StatusBar } from 'react-native';

import { useTheme } from '../theme/useTheme';
import { rootStack } from './routes';

const Navigation = createStaticNavigation(rootStack);

export function RootNavigator({ initialState }: { initialState?: InitialState }): ReactNode {
  const { colors, isDark } = useTheme();
  const navigationTheme = {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, background: colors.background },
  };

  return (
    <>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <Navigation theme={navigationTheme} initialState={initialState} />
    </>
  );
}
