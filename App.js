import { Manrope_500Medium } from '@expo-google-fonts/manrope/500Medium';
import { Manrope_600SemiBold } from '@expo-google-fonts/manrope/600SemiBold';
import { Manrope_700Bold } from '@expo-google-fonts/manrope/700Bold';
import { Manrope_800ExtraBold } from '@expo-google-fonts/manrope/800ExtraBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ToastHost } from './src/components/ToastHost';
import { AppLifecycle } from './src/context/AppLifecycle';
import { PickerViewsContext } from './src/context/PickerViewsContext';
import { ProGateProvider } from './src/context/ProGateContext';
import { ServiceContext, useServiceStartup } from './src/context/ServiceContext';
import { SnapshotProvider } from './src/context/SnapshotContext';
import { RootNavigator } from './src/navigation/RootNavigator';
import { StartupErrorPage } from './src/pages/StartupErrorPage';
import { createThemedStyles, ThemeProvider } from './src/styles/useTheme';

const FONT_FILES = {
  Manrope_500Medium,
  Manrope_600SemiBold,
  Manrope_700Bold,
  Manrope_800ExtraBold,
  ...Ionicons.font,
};

/** `adapters` and `pickerViews` hold every connection to the device; see src/adapters/README.md. */
export function App({ adapters, pickerViews }) {
  return (
    <ThemeProvider>
      <PickerViewsContext value={pickerViews}>
        <AppFrame adapters={adapters} />
      </PickerViewsContext>
    </ThemeProvider>
  );
}

function AppFrame({ adapters }) {
  const styles = useStyles();
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const startup = useServiceStartup(adapters);
  useEffect(() => {
    if (fontError) adapters.logger.logError('fonts', fontError);
  }, [adapters, fontError]);
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar style="auto" />
        {(areFontsLoaded || fontError) && <AppContent adapters={adapters} {...startup} />}
        <ToastHost />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function AppContent({ adapters, context, error, restartServices }) {
  const services = useMemo(() => ({ context, restartServices }), [context, restartServices]);
  const [hasRetried, setHasRetried] = useState(false);

  function renderErrorPage(pageError, retryStartup) {
    return (
      <StartupErrorPage
        adapters={adapters}
        error={pageError}
        hasRetried={hasRetried}
        onRetry={() => {
          setHasRetried(true);
          retryStartup();
        }}
        onRestart={restartServices}
      />
    );
  }

  if (error) return renderErrorPage(error, restartServices);
  if (!context) return null;
  const { logger, queryCache } = context;
  return (
    <ErrorBoundary
      onError={(renderError) => logger.logError('render', renderError)}
      onReset={() => queryCache.client.resetQueries()}
      fallbackRender={(failure) => renderErrorPage(failure.error, failure.resetErrorBoundary)}
    >
      <ServiceContext value={services}>
        <QueryClientProvider client={queryCache.client}>
          <SnapshotProvider>
            <RetryReset setHasRetried={setHasRetried} />
            <AppLifecycle />
            <ProGateProvider>
              <RootNavigator />
            </ProGateProvider>
          </SnapshotProvider>
        </QueryClientProvider>
      </ServiceContext>
    </ErrorBoundary>
  );
}

/** Mounts only once the app runs, so that a later error does not read as a failed Retry. */
function RetryReset({ setHasRetried }) {
  useEffect(() => setHasRetried(false), [setHasRetried]);
  return null;
}

const useStyles = createThemedStyles((colors) => ({
  root: { flex: 1, backgroundColor: colors.background },
}));
