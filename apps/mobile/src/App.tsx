import type { InitialState } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { queryClient } from './api/queryClient';
import { RealtimeProvider } from './api/realtime/RealtimeProvider';
import { closeOverlays } from './components/overlays/closeOverlays';
import { RootNavigator } from './navigation/RootNavigator';
import { CrashScreen } from './screens/CrashScreen';
import { ServicesContext } from './services/context';
import type { Services } from './services/types';
import { SessionProvider } from './startup/SessionProvider';
import { useStartup } from './startup/useStartup';
import { ThemeProvider } from './theme/ThemeProvider';

interface AppProps {
  services: Services;
  /** The screens to start on, in place of the Feed. */
  initialState?: InitialState;
}

function discardCrashedState(): void {
  closeOverlays();
  queryClient.clear();
}

export function App({ services, initialState }: AppProps): ReactNode {
  const isReady = useStartup(services);
  if (!isReady) {
    return null;
  }

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ThemeProvider>
          <KeyboardProvider>
            <ErrorBoundary
              FallbackComponent={CrashScreen}
              onError={(error) => services.crashReporter.reportError(error)}
              onReset={discardCrashedState}
            >
              <ServicesContext value={services}>
                <QueryClientProvider client={queryClient}>
                  <SessionProvider>
                    <RealtimeProvider>
                      <RootNavigator initialState={initialState} />
                    </RealtimeProvider>
                  </SessionProvider>
                </QueryClientProvider>
              </ServicesContext>
            </ErrorBoundary>
          </KeyboardProvider>
        </ThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
