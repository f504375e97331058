import {
  createStaticNavigation,
  DefaultTheme,
  type getActionFromState,
  type InitialState,
  type NavigationAction,
  StackActions,
} from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';
import { StatusBar } from 'react-native';

import { subscribeToSignOut } from '../auth/session';
import { useServices } from '../services/context';
import { useTheme } from '../theme/useTheme';
import { rootStack } from './routes';

const Navigation = createStaticNavigation(rootStack);

const signedOutState: InitialState = {
  routes: [{ name: 'Tabs', state: { routes: [{ name: 'Me' }] } }],
};

/** A link opens above the current screen, which may hold unsent input. */
function buildLinkAction({ routes }: InitialState): NavigationAction | undefined {
  const route = routes.at(-1);
  return route && route.name !== 'Tabs'
    ? StackActions.push(route.name, route.params)
    : StackActions.popTo('Tabs');
}

export function RootNavigator({ initialState }: { initialState?: InitialState }): ReactNode {
  const { apiUrl } = useServices();
  const { colors, isDark } = useTheme();
  const navigationTheme = {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, background: colors.background },
  };

  // Each sign-out mounts the screens again, because they hold that account's input.
  const [signOutCount, setSignOutCount] = useState(0);
  useEffect(() => subscribeToSignOut(() => setSignOutCount((count) => count + 1)), []);

  return (
    <>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <Navigation
        key={signOutCount}
        theme={navigationTheme}
        initialState={signOutCount > 0 ? signedOutState : initialState}
        linking={{
          enabled: true,
          prefixes: ['degul://', apiUrl],
          config: { initialRouteName: 'Tabs' },
          getActionFromState: buildLinkAction as typeof getActionFromState,
        }}
      />
    </>
  );
}
