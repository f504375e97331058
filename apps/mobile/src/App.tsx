import type { InitialState } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { queryClient } from './api/queryClient';
import { RootNavigator } from './navigation/RootNavigator';
import { ServicesContext } from './services/context';
import type { Services } from './services/types';
import { useStartup } from './startup/useStartup';

interface AppProps {
  services: Services;
  /** The screens to start on, in place of the Feed. */
  initialState?: InitialState;
}

export function App({ services, initialState }: AppProps): ReactNode {
  const isReady = useStartup(services);
  if (!isReady) {
    return null;
  }

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <QueryClientProvider client={queryClient}>
              <RootNavigator initialState={initialState} />
            </QueryClientProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
