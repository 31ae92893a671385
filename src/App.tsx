import '@/translations/i18n';

import { useEffect, type ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { Provider as StoreProvider } from 'react-redux';

import { ServicesContext, useServices } from '@/hooks/useServices';
import { useSetting } from '@/hooks/useSettings';
import { useStartup } from '@/hooks/useStartup';
import { AppNavigator } from '@/navigation/AppNavigator';
import { Stack } from '@/navigation/stack';
import { FamilyProvider } from '@/providers/FamilyProvider';
import { SnackbarProvider } from '@/providers/SnackbarProvider';
import { ThemeProvider } from '@/providers/ThemeProvider';
import { RECORD_DEFINITIONS } from '@/schemas/records';
import { FailureScreen } from '@/screens/failure/FailureScreen';
import type { Services } from '@/services';
import { rootReducer } from '@/store/rootReducer';

function CrashFallback({ resetErrorBoundary }: FallbackProps): ReactNode {
  return (
    <ThemeProvider appearance='system'>
      <FailureScreen kind='crash' onRetry={resetErrorBoundary} />
    </ThemeProvider>
  );
}

function StartedApp(): ReactNode {
  return (
    <ThemeProvider appearance={useSetting('appearance')}>
      <FamilyProvider>
        <AppNavigator />
      </FamilyProvider>
    </ThemeProvider>
  );
}

/** A module is evaluated on first use. Every launch needs these, so they load while the database opens. */
function preloadModules(): void {
  void [RECORD_DEFINITIONS, rootReducer, Stack];
}

function StartupGate(): ReactNode {
  const services = useServices();
  const { store, hasFailed, retryStartup } = useStartup(services);
  useEffect(() => preloadModules(), []);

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
      <KeyboardProvider>
        <SnackbarProvider>
          <StartupGate />
        </SnackbarProvider>
      </KeyboardProvider>
    </ServicesContext>
  );
}
