import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { AppContext } from './hooks/appContext';
import { useStartup } from './hooks/useStartup';
import { AppNavigator } from './navigation/AppNavigator';
import { FailureScreen } from './screens/status/FailureScreen';
import { SplashScreen } from './screens/status/SplashScreen';
import type { AppDependencies } from './store/dependencies';
import { colors } from './theme/colors';
import { fontAssets } from './theme/fonts';

interface Props {
  dependencies: AppDependencies;
}

function AppContent({ dependencies }: Props): ReactElement {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const { state, retryStartup } = useStartup(dependencies);
  const isLoading = state.status === 'loading' || (!areFontsLoaded && !fontError);

  useEffect(() => {
    if (!isLoading) dependencies.hideSplashScreen();
  }, [dependencies, isLoading]);

  if (isLoading) return <SplashScreen />;
  if (state.status === 'failed')
    return <FailureScreen cause={state.cause} onRetry={retryStartup} />;
  return (
    <AppContext value={{ dependencies, store: state.store }}>
      <ErrorBoundary
        fallbackRender={({ resetErrorBoundary }) => (
          <FailureScreen cause="renderError" onRetry={resetErrorBoundary} />
        )}
      >
        <AppNavigator />
      </ErrorBoundary>
    </AppContext>
  );
}

export function App({ dependencies }: Props): ReactElement {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <StatusBar style="light" />
          <AppContent dependencies={dependencies} />
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: colors.background } });
