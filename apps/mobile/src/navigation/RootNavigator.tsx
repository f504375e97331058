import {
  createStaticNavigation,
  DefaultTheme,
  type InitialState,
  StackActions,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';
import { StatusBar } from 'react-native';

import { subscribeToSignOut } from '../auth/session';
import { closeSheet } from '../components/overlays/sheetState';
import { useServices } from '../services/context';
import { useTheme } from '../theme/useTheme';
import { rootStack } from './routes';

const Navigation = createStaticNavigation(rootStack);

export function RootNavigator({ initialState }: { initialState?: InitialState }): ReactNode {
  const { apiUrl } = useServices();
  const { colors, isDark } = useTheme();
  const navigationRef = useNavigationContainerRef();
  const navigationTheme = {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, background: colors.background },
  };

  // The screens above the tabs may hold the content of an account that has signed out.
  useEffect(
    () =>
      subscribeToSignOut(() => {
        closeSheet();
        navigationRef.dispatch(StackActions.popTo('Tabs'));
      }),
    [navigationRef],
  );

  return (
    <>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <Navigation
        ref={navigationRef}
        theme={navigationTheme}
        initialState={initialState}
        linking={{
          enabled: true,
          prefixes: ['degul://', apiUrl],
          config: { initialRouteName: 'Tabs' },
        }}
      />
    </>
  );
}
