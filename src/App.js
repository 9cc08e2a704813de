import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { ErrorBoundary, ToastHost } from './components';
import { AppNavigation } from './navigation/AppNavigation';
import { RuntimeContext } from './runtime/RuntimeContext';
import { createRuntime } from './runtime/createRuntime';
import { ThemeProvider } from './theme';

SplashScreen.preventAutoHideAsync();

/** `services` holds the device adapters: the real ones from src/services, or stand-ins from a dev entry. */
export function App({ services }) {
  const [runtime] = useState(() => createRuntime(services));
  const [isStarted, setIsStarted] = useState(false);

  useEffect(() => {
    runtime.start().finally(() => {
      setIsStarted(true);
      SplashScreen.hide();
    });
    return runtime.stop;
  }, [runtime]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <RuntimeContext value={runtime}>
            <StoreProvider store={runtime.store}>
              <ThemeProvider>
                <ErrorBoundary>{isStarted && <AppNavigation />}</ErrorBoundary>
                <ToastHost />
              </ThemeProvider>
            </StoreProvider>
          </RuntimeContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
