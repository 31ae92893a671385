import '@/translations/i18n';

import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { Provider as StoreProvider } from 'react-redux';

import { useIndexPreparation } from '@/hooks/useIndexPreparation';
import { ServicesContext, useServices } from '@/hooks/useServices';
import { useSetting } from '@/hooks/useSettings';
import { useStartup } from '@/hooks/useStartup';
import { AppNavigator } from '@/navigation/AppNavigator';
import { FamilyProvider } from '@/providers/FamilyProvider';
import { SnackbarProvider } from '@/providers/SnackbarProvider';
import { ThemeProvider } from '@/providers/ThemeProvider';
import { FailureScreen } from '@/screens/failure/FailureScreen';
import type { Services } from '@/services';

function CrashFallback({ resetErrorBoundary }: FallbackProps): ReactNode {
  return (
    <ThemeProvider appearance='system'>
      <FailureScreen kind='crash' onRetry={resetErrorBoundary} />
    </ThemeProvider>
  );
}

function StartedApp(): ReactNode {
  useIndexPreparation();
  return (
    <ThemeProvider appearance={useSetting('appearance')}>
      <FamilyProvider>
        <AppNavigator />
      </FamilyProvider>
    </ThemeProvider>
  );
}

function StartupGate(): ReactNode {
  const services = useServices();
  const { store, hasFailed, retryStartup } = useStartup(services);

  if (!store) {
    return (
      hasFailed && (
        <ThemeProvider appearance='system'>
          <FailureScreen kind='startup' onRetry={retryStartup} />
        </ThemeProvider>
      )
    );
  }
  return (
    <StoreProvider store={store}>
      <ErrorBoundary
        FallbackComponent={CrashFallback}
        onError={error => services.logger.logError('Render', error)}
      >
        <StartedApp />
      </ErrorBoundary>
    </StoreProvider>
  );
}

/** Requires a `SafeAreaProvider` above it. */
export function App({ services }: { services: Services }): ReactNode {
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <KeyboardProvider>
          <SnackbarProvider>
            <StartupGate />
          </SnackbarProvider>
        </KeyboardProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
